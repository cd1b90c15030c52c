import { joinShop } from '@retail/core/sync';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StandaloneScreen } from '../../components/StandaloneScreen';
import { usePlatform } from '../../hooks/usePlatform';
import { useShop } from '../../hooks/useSession';
import { PairingFields, PairingFooter } from './PairingFields';
import { usePairingForm } from './usePairingForm';

export function JoinFormScreen({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('sync');
  const { shop } = useShop();
  const { localNetwork } = usePlatform();
  const pairingForm = usePairingForm((input) => joinShop(shop, localNetwork, input), onClose);
  return (
    <StandaloneScreen
      name="ConnectToHost"
      title={t('join.title')}
      onBack={onClose}
      footer={<PairingFooter {...pairingForm} />}
    >
      <PairingFields {...pairingForm} />
    </StandaloneScreen>
  );
}
