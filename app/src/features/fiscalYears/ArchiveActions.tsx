import { BACKUP_MIME_TYPE } from '@retail/core/services/backup';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Badge';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useDialogs } from '../../hooks/useDialogs';
import { usePlatform } from '../../hooks/usePlatform';
import { useAppNavigation } from '../../navigation/screenDefinition';

interface ArchiveActionsProps {
  /** Null if this device has no archive of the year. */
  path: string | null;
  onWrite: () => void;
}

export function ArchiveActions({ path, onWrite }: ArchiveActionsProps): ReactElement {
  const { t } = useTranslation('fiscalYears');
  const navigation = useAppNavigation();
  const { sharing } = usePlatform();
  const { showError } = useDialogs();

  if (path === null) {
    return (
      <Banner tone="warning" message={t('archiveMissing')}>
        <Button variant="text" label={t('writeArchive')} onPress={onWrite} />
      </Banner>
    );
  }
  const file = { path, mimeType: BACKUP_MIME_TYPE };
  return (
    <CardList>
      <ListRow
        icon="archive-eye-outline"
        title={t('viewArchive')}
        showsChevron
        onPress={() => navigation.navigate('OpenArchive', { path })}
      />
      <ListRow
        icon="share-variant-outline"
        title={t('shareArchive')}
        onPress={() => void sharing.shareFile(file).catch(showError)}
      />
      <ListRow
        icon="folder-outline"
        title={t('saveArchive')}
        onPress={() => void sharing.saveFile(file).catch(showError)}
      />
    </CardList>
  );
}
