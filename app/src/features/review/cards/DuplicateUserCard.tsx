import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useAppNavigation } from '../../../navigation/screenDefinition';
import { ReviewCard, type EntryCardProps } from '../ReviewCard';

export function DuplicateUserCard({ entry }: EntryCardProps<'duplicateUser'>): ReactElement {
  const { t } = useTranslation('merges', { keyPrefix: 'review' });
  const navigation = useAppNavigation();
  const { userId, userName, otherUserId } = entry;
  const openUser = (id: string): void => navigation.navigate('UserDetail', { userId: id });
  return (
    <ReviewCard
      entry={entry}
      icon="account-key-outline"
      title={t('userTitle')}
      message={t('userMessage', { userName })}
      links={[{ label: t('openOlderUser'), icon: 'account-outline', onPress: () => openUser(otherUserId) }]}
      dismissalLabel={t('areDifferent')}
    >
      <Button grow variant="tonal" label={t('userAction')} onPress={() => openUser(userId)} />
    </ReviewCard>
  );
}
