import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useAppNavigation } from '../../navigation/screenDefinition';
import { DraftList } from './DraftList';
import { useDraftDeletion } from './useDraftDeletion';

export function PurchaseDraftsScreen(): ReactElement {
  const { t } = useTranslation('purchases');
  const navigation = useAppNavigation();
  const deleteDraft = useDraftDeletion();
  return (
    <Screen
      title={t('drafts.title')}
      scrolls={false}
      footer={<Button icon="plus" label={t('posted.new')} onPress={() => navigation.navigate('Purchase')} />}
    >
      <DraftList onSelect={(draftId) => navigation.navigate('Purchase', { draftId })} onDelete={deleteDraft} />
    </Screen>
  );
}
