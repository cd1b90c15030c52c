import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/format/useFormat';
import { RepairButton } from '../RepairButton';
import { ReviewCard, type EntryCardProps } from '../ReviewCard';
import { useDocumentLink } from '../useDocumentLink';

export function OutdatedCashCountCard({ entry }: EntryCardProps<'outdatedCashCount'>): ReactElement {
  const { t } = useTranslation('review', { keyPrefix: 'outdatedCashCount' });
  const { formatDate, formatMoney, getAccountName } = useFormat();
  const buildLink = useDocumentLink();
  const { count, drift } = entry;
  const values = {
    accountName: getAccountName(entry.account),
    userName: count.userName,
    date: formatDate(entry.businessDate),
    amount: formatMoney(Math.abs(drift), entry.currency),
  };
  return (
    <ReviewCard
      entry={entry}
      icon="cash-register"
      title={t('title')}
      message={t(drift < 0 ? 'belowMessage' : 'aboveMessage', values)}
      links={[buildLink(count)]}
    >
      <RepairButton entry={entry} label={t('action')} hint={t('hint')} />
    </ReviewCard>
  );
}
