import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { SignedOutScreen } from '../../components/SignedOutScreen';
import { EmptyState } from '../../components/States';
import { useShop } from '../../hooks/useSession';
import { RestoreFlow } from '../backup';
import { BusinessSwitcher } from '../profiles';
import { useSyncControls } from './useSync';

/** Replaces the whole shop. Pairing needs the owner on the main device, and a restore needs the recovery code. */
export function RemovedDeviceScreen(): ReactElement {
  const { t } = useTranslation(['sync', 'common', 'backup', 'profiles']);
  const { shop, reopenShop } = useShop();
  const { openJoinForm } = useSyncControls();
  const [isRestoring, setIsRestoring] = useState(false);

  if (isRestoring) return <RestoreFlow onRestore={reopenShop} onBack={() => setIsRestoring(false)} />;
  return (
    <SignedOutScreen
      name="RemovedDevice"
      title={t('common:appName')}
      footer={
        <>
          <Button icon="link-variant" label={t('removed.reconnect')} onPress={openJoinForm} />
          <Button variant="text" label={t('backup:restore.title')} onPress={() => setIsRestoring(true)} />
        </>
      }
    >
      <EmptyState icon="cellphone-remove" tone="warning" title={t('removed.title')} message={t('removed.message')}>
        <BusinessSwitcher label={t('profiles:switch')} currentShop={shop} onSwitch={reopenShop} />
      </EmptyState>
    </SignedOutScreen>
  );
}
