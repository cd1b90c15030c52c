import type { LocalBackup } from '@retail/core/services/backup';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useId, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Badge';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { StandaloneScreen } from '../../components/StandaloneScreen';
import { EmptyState } from '../../components/States';
import { useTimestampFormat } from '../../hooks/format/useTimestampFormat';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { usePlatform } from '../../hooks/usePlatform';

interface BackupFileStepProps {
  name: 'Restore' | 'OpenArchive';
  title: string;
  listBackups: () => Promise<LocalBackup[]>;
  onSelect: (path: string) => void;
  onBack: () => void;
}

/** Selects a backup on this phone, or any file in the system's picker. */
export function BackupFileStep({ name, title, listBackups, onSelect, onBack }: BackupFileStepProps): ReactElement {
  const { t } = useTranslation('backup', { keyPrefix: 'file' });
  const { filePicker } = usePlatform();
  const formatTimestamp = useTimestampFormat();
  const getErrorMessage = useErrorMessage();
  const { data: backups = [] } = useQuery({ queryKey: [useId()], queryFn: listBackups });
  const pickFileCommand = useMutation({
    mutationFn: () => filePicker.pickDocument('any'),
    onSuccess: (file) => file && onSelect(file.path),
    gcTime: 0,
  });

  return (
    <StandaloneScreen
      name={name}
      title={title}
      onBack={onBack}
      footer={
        <>
          {pickFileCommand.error && <Banner tone="error" message={getErrorMessage(pickFileCommand.error)} />}
          <Button
            icon="folder-outline"
            label={t('choose')}
            onPress={pickFileCommand.mutate}
            isPending={pickFileCommand.isPending}
            disabled={pickFileCommand.isPending}
          />
        </>
      }
    >
      {backups.length > 0 && (
        <Section title={t('localBackups')}>
          <CardList>
            {backups.map(({ path, createdAt }) => (
              <ListRow
                key={path}
                icon="history"
                title={formatTimestamp(createdAt)}
                showsChevron
                onPress={() => onSelect(path)}
              />
            ))}
          </CardList>
        </Section>
      )}
      <EmptyState
        icon="file-lock-outline"
        title={t(backups.length > 0 ? 'chooseOtherTitle' : 'chooseTitle')}
        message={t('chooseHint')}
      />
    </StandaloneScreen>
  );
}
