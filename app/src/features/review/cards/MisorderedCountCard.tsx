import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useAppNavigation } from '../../../navigation/screenDefinition';
import { ReviewCard, type EntryCardProps } from '../ReviewCard';
import { useDocumentLink } from '../useDocumentLink';

export function MisorderedCountCard({ entry }: EntryCardProps<'misorderedCount'>): ReactElement {
  const { t } = useTranslation('review', { keyPrefix: 'misorderedCount' });
  const navigation = useAppNavigation();
  const { documentId, number, businessDate, itemName, itemCount } = entry;
  const link = useDocumentLink()({ id: documentId, number });
  return (
    <ReviewCard
      entry={entry}
      icon="clock-alert-outline"
      title={t('title')}
      message={t('message', { businessDate, itemName, itemCount })}
      links={[link]}
    >
      <Button grow variant="tonal" label={t('action')} onPress={() => navigation.navigate('StockCount')} />
    </ReviewCard>
  );
}
