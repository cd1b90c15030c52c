import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/Screen';
import { EmptyState } from '../../../components/States';

/** Replaces the Backup and Sync screens while an archive is open, since an archive has no device state. */
export function ArchiveNoticeScreen({ title }: { title: string }): ReactElement {
  const { t } = useTranslation('backup');
  return (
    <Screen title={title}>
      <EmptyState icon="archive-outline" title={t('archive.unavailable')} />
    </Screen>
  );
}
