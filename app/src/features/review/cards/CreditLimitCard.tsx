import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useFormat } from '../../../hooks/format/useFormat';
import { useAppNavigation } from '../../../navigation/screenDefinition';
import { ReviewCard, type EntryCardProps } from '../ReviewCard';

export function CreditLimitCard({ entry }: EntryCardProps<'creditLimit'>): ReactElement {
  const { t } = useTranslation('review', { keyPrefix: 'creditLimit' });
  const navigation = useAppNavigation();
  const { formatMoney } = useFormat();
  const { partyId, partyName, currency } = entry;
  const values = {
    partyName,
    debt: formatMoney(entry.debt, currency),
    creditLimit: formatMoney(entry.creditLimit, currency),
  };
  return (
    <ReviewCard
      entry={entry}
      icon="account-alert-outline"
      title={t('title')}
      message={t('message', values)}
      links={[
        { label: t('editLimit'), icon: 'pencil-outline', onPress: () => navigation.navigate('PartyForm', { partyId }) },
      ]}
    >
      <Button
        grow
        variant="tonal"
        label={t('action')}
        onPress={() => navigation.navigate('PartyDetail', { partyId })}
      />
    </ReviewCard>
  );
}
