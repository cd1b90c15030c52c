import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useAppNavigation } from '../../../navigation/screenDefinition';
import { ReviewCard, type EntryCardProps } from '../ReviewCard';

export function DuplicatePartyCard({ entry }: EntryCardProps<'duplicateParty'>): ReactElement {
  const { t } = useTranslation('merges', { keyPrefix: 'review' });
  const navigation = useAppNavigation();
  const { partyId, partyName, otherPartyId, otherPartyName, hasSameName } = entry;
  return (
    <ReviewCard
      entry={entry}
      icon="account-multiple-outline"
      title={t('partyTitle')}
      message={hasSameName ? t('sameName', { name: partyName }) : t('samePhone', { partyName, otherPartyName })}
      dismissalLabel={t('areDifferent')}
    >
      <Button
        grow
        variant="tonal"
        label={t('action')}
        onPress={() => navigation.navigate('PartyMerge', { sourceId: partyId, targetId: otherPartyId })}
      />
    </ReviewCard>
  );
}
