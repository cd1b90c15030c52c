import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useAppNavigation } from '../../../navigation/screenDefinition';
import { ReviewCard, type EntryCardProps } from '../ReviewCard';

export function MismatchedDecimalsCard({ entry }: EntryCardProps<'mismatchedDecimals'>): ReactElement {
  const { t } = useTranslation('review', { keyPrefix: 'mismatchedDecimals' });
  const navigation = useAppNavigation();
  const { currency, deviceCode, example } = entry;
  return (
    <ReviewCard
      entry={entry}
      icon="decimal"
      title={t('title')}
      message={t('message', { currency, deviceCode, ...example })}
    >
      <Button grow variant="tonal" label={t('action')} onPress={() => navigation.navigate('Invoices')} />
    </ReviewCard>
  );
}
