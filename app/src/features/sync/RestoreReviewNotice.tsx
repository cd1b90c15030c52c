import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Badge';
import { Button } from '../../components/Button';
import { usePermission } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/screenDefinition';
import { hasSyncError } from './SyncRunner';
import { useSyncState } from './useSync';

/** Shown while sync waits for the owner to review what it would change in restored data. */
export function RestoreReviewNotice(): ReactElement | null {
  const { t } = useTranslation(['sync', 'errors']);
  const navigation = useAppNavigation();
  const canManage = usePermission('sync.manage');
  if (!hasSyncError(useSyncState().status, 'restoreReviewRequired')) return null;
  return (
    <Banner tone="warning" message={t('errors:restoreReviewRequired')}>
      {canManage && (
        <Button variant="text" label={t('review.open')} onPress={() => navigation.navigate('RestoreReview')} />
      )}
    </Banner>
  );
}
