import { getLicenseStatus } from '@retail/core/services/licensing';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { QueryView } from '../../components/QueryView';
import { EmptyState } from '../../components/States';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { usePermission } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/screenDefinition';

/** False while the licence loads. */
export function useIsActivated(): boolean {
  return useServiceQuery(getLicenseStatus, undefined).data?.state === 'active';
}

function ActivationInvitation(): ReactElement {
  const { t } = useTranslation('licensing');
  const navigation = useAppNavigation();
  const canActivate = usePermission('license.manage');
  return (
    <EmptyState
      icon="key-outline"
      title={t('gate.title')}
      message={t(canActivate ? 'gate.ownerMessage' : 'gate.staffMessage')}
    >
      {canActivate && (
        <Button variant="tonal" label={t('gate.activate')} onPress={() => navigation.navigate('Activation')} />
      )}
    </EmptyState>
  );
}

/** Renders its children in the activated version, and otherwise an invitation to activate. Use it inside `Screen`. */
export function ActivationGate({ children }: { children: ReactNode }): ReactElement {
  const query = useServiceQuery(getLicenseStatus, undefined);
  return (
    <QueryView query={query}>{({ state }) => (state === 'active' ? children : <ActivationInvitation />)}</QueryView>
  );
}
