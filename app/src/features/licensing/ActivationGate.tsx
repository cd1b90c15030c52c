import { hasGracePeriodEnded, type LicenseStatus } from '@retail/core/domain/licensing';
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

function ActivationPrompt({ status }: { status: LicenseStatus }): ReactElement {
  const { t } = useTranslation('licensing');
  const navigation = useAppNavigation();
  const canActivate = usePermission('license.manage');
  const needsCheck = hasGracePeriodEnded(status);
  const promptMessage = t(canActivate ? 'gate.ownerMessage' : 'gate.staffMessage');
  return (
    <EmptyState
      icon="key-outline"
      title={t(needsCheck ? 'status.graceEnded' : 'gate.title')}
      message={needsCheck ? t('status.checkNow') : promptMessage}
    >
      {canActivate && (
        <Button
          variant="tonal"
          label={t(needsCheck ? 'payment.check' : 'gate.activate')}
          onPress={() => navigation.navigate('Activation')}
        />
      )}
    </EmptyState>
  );
}

/** Renders `children` if the licence is active, and otherwise a prompt to activate. Use it inside `Screen`. */
export function ActivationGate({ children }: { children: ReactNode }): ReactElement {
  const query = useServiceQuery(getLicenseStatus, undefined);
  return (
    <QueryView query={query}>
      {(status) => (status.state === 'active' ? children : <ActivationPrompt status={status} />)}
    </QueryView>
  );
}
