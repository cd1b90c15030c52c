import { clearRestoredPinTime, findRestoredPinTime } from '@retail/core/services/backup';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useTimestampFormat } from '../../../hooks/format/useTimestampFormat';
import { useShop } from '../../../hooks/useSession';

/** Which PIN applies after a restore, or null. The lock screen calls `dismiss` when someone unlocks. */
export function useRestoredPinNotice(): { message: string; dismiss: () => void } | null {
  const { t } = useTranslation('backup');
  const { shop } = useShop();
  const formatTimestamp = useTimestampFormat();
  const { data: pinTime } = useQuery({ queryKey: ['restoredPinTime'], queryFn: () => findRestoredPinTime(shop) });
  if (!pinTime) return null;
  return {
    message: t('restore.pinNotice', { time: formatTimestamp(pinTime) }),
    dismiss: () => void clearRestoredPinTime(shop).catch(console.error),
  };
}
