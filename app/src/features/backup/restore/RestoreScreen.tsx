import type { ReactElement } from 'react';
import { useSession, useSessionState, useShop } from '../../../hooks/useSession';
import type { ScreenProps } from '../../../navigation/screenDefinition';
import { RestoreFlow } from './RestoreFlow';

export function RestoreScreen({ navigation }: ScreenProps<'Restore'>): ReactElement {
  const session = useSession();
  const { businessId } = useSessionState().settings;
  const { reopenShop } = useShop();
  return (
    <RestoreFlow currentBusiness={{ session, businessId }} onRestore={reopenShop} onBack={() => navigation.goBack()} />
  );
}
