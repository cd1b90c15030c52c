import { countDaysBetween, getToday, type IsoDate } from '@retail/core/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../hooks/usePlatform';
import { useSessionState } from '../hooks/useSession';
import { Badge } from './Badge';

/** Renders nothing unless `expiryDate` has passed or lies within the shop's near-expiry days. */
export function ExpiryBadge({ expiryDate }: { expiryDate: IsoDate | null }): ReactElement | null {
  const { t } = useTranslation('items');
  const { clock } = usePlatform();
  const { settings } = useSessionState();
  if (expiryDate === null) return null;
  const dayCount = countDaysBetween(getToday(clock), expiryDate);
  if (dayCount > settings.nearExpiryDays) return null;
  if (dayCount < 0) return <Badge tone="error" label={t('expired')} />;
  return <Badge tone="warning" label={dayCount === 0 ? t('expiresToday') : t('expiresIn', { count: dayCount })} />;
}
