import type { BackupStatus } from '@retail/core/services/backup';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';

interface DirectoryRowProps {
  directory: BackupStatus['externalDirectory'];
  onPress: () => void;
  trailing?: ReactNode;
}

/** The directory that receives each backup, or the offer to choose one. */
export function DirectoryRow({ directory, onPress, trailing }: DirectoryRowProps): ReactElement {
  const { t } = useTranslation('backup', { keyPrefix: 'directory' });
  if (!directory)
    return (
      <ListRow icon="folder-plus-outline" title={t('choose')} subtitle={t('hint')} showsChevron onPress={onPress} />
    );
  const { name, hasFailed, isRemote } = directory;
  const successText = t(isRemote ? 'remoteHint' : 'localHint');
  return (
    <ListRow
      icon={hasFailed ? 'folder-alert-outline' : 'folder-check-outline'}
      iconColor={hasFailed ? 'error' : 'primary'}
      title={name || t('unnamed')}
      boldTitle
      subtitle={hasFailed ? t('failedHint') : successText}
      onPress={onPress}
      trailing={trailing}
    />
  );
}
