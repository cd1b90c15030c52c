import { joinShop } from '@retail/core/sync';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { ScreenLayout } from '../../components/ScreenLayout';
import { useShop } from '../../hooks/useSession';
import { usePlatform } from '../../platform/appPlatform';
import { PairingFields, PairingFooter } from './PairingFields';
import { usePairingForm } from './usePairingForm';

export function JoinFormScreen({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const { shop } = useShop();
  const { localNetwork } = usePlatform();
  const pairingForm = usePairingForm((input) => joinShop(shop, localNetwork, input), onClose);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <ScreenLayout
      title={t('join.title')}
      navigationButton={<IconButton icon="arrow-left" label={t('common:back')} onPress={onClose} />}
      footer={<PairingFooter {...pairingForm} />}
    >
      <PairingFields {...pairingForm} />
    </ScreenLayout>
  );
}
