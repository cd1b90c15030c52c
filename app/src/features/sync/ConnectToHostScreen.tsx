import { pairWithHost } from '@retail/core/sync';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { useDialogs } from '../../hooks/useDialogs';
import { usePlatform } from '../../hooks/usePlatform';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/screenDefinition';
import { PairingFields, PairingFooter } from './PairingFields';
import { usePairingForm } from './usePairingForm';

export function ConnectToHostScreen({ navigation }: ScreenProps<'ConnectToHost'>): ReactElement {
  const { t } = useTranslation('sync');
  const session = useSession();
  const { localNetwork } = usePlatform();
  const { showToast } = useDialogs();
  const pairingForm = usePairingForm(
    (input) => pairWithHost(session, localNetwork, input),
    () => {
      showToast(t('join.connected'));
      navigation.goBack();
    },
  );
  return (
    <Screen title={t('actions.connect')} footer={<PairingFooter {...pairingForm} />}>
      <PairingFields {...pairingForm} />
    </Screen>
  );
}
