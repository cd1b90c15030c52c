import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/Screen';
import { EmptyState } from '../../../components/States';

/** Replaces a screen about the device's own state, which an archive does not contain. */
export function ArchiveNoticeScreen({ title }: { title: string }): ReactElement {
  const { t } = useTranslation('backup');
  return (
    <Screen title={title}>
      <EmptyState icon="archive-outline" title={t('archive.unavailable')} />
    </Screen>
  );
}
