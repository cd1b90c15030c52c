import { joinShop } from '@retail/core/sync';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { StandaloneScreen } from '../../components/StandaloneScreen';
import { usePlatform } from '../../hooks/usePlatform';
import { useShop } from '../../hooks/useSession';
import { JoinFromFileScreen } from './files/JoinFromFileScreen';
import { PairingFields, PairingFooter } from './PairingFields';
import { usePairingForm } from './usePairingForm';
import { useSyncState } from './useSync';

export function JoinFormScreen({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['sync', 'changeFiles']);
  const { shop } = useShop();
  const { localNetwork } = usePlatform();
  const pairingForm = usePairingForm((input) => joinShop(shop, localNetwork, input), onClose);
  // A phone that is joining over Wi-Fi, or was removed, has data that a file must not replace.
  const canUseFile = useSyncState().role?.type === 'off' && !pairingForm.isPending;
  const [isUsingFile, setIsUsingFile] = useState(false);
  if (isUsingFile) return <JoinFromFileScreen onBack={() => setIsUsingFile(false)} onJoin={onClose} />;
  return (
    <StandaloneScreen
      name="ConnectToHost"
      title={t('join.title')}
      onBack={onClose}
      footer={<PairingFooter {...pairingForm} />}
    >
      <PairingFields {...pairingForm} />
      {canUseFile && (
        <Button
          variant="text"
          icon="truck-outline"
          label={t('changeFiles:join.open')}
          onPress={() => setIsUsingFile(true)}
        />
      )}
    </StandaloneScreen>
  );
}
