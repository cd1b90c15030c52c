import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useFormat } from '../../../hooks/format/useFormat';
import { useAppNavigation } from '../../../navigation/screenDefinition';
import { ReviewCard, type EntryCardProps } from '../ReviewCard';
import { useDocumentLink } from '../useDocumentLink';

export function ExcessPaymentCard({ entry }: EntryCardProps<'excessPayment'>): ReactElement {
  const { t } = useTranslation('review', { keyPrefix: 'excessPayment' });
  const navigation = useAppNavigation();
  const { formatMoney } = useFormat();
  const buildLink = useDocumentLink();
  const { documentId, number, partyId } = entry;
  return (
    <ReviewCard
      entry={entry}
      icon="cash-multiple"
      title={t(entry.isVoided ? 'voidedTitle' : 'title')}
      message={t(entry.isVoided ? 'voidedMessage' : 'message', {
        number,
        amount: formatMoney(entry.amount, entry.currency),
      })}
      links={[buildLink({ id: documentId, number })]}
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
