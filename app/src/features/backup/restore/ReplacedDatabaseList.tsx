import { deleteReplacedDatabase, listReplacedDatabases, type ReplacedDatabase } from '@retail/core/services/backup';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { useTimestampFormat } from '../../../hooks/format/useTimestampFormat';
import { useCommand } from '../../../hooks/useCommand';
import { useDialogs } from '../../../hooks/useDialogs';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { useAppNavigation } from '../../../navigation/screenDefinition';

function ReplacedDatabaseRow({ database }: { database: ReplacedDatabase }): ReactElement {
  const { t } = useTranslation(['backup', 'common']);
  const navigation = useAppNavigation();
  const { requestConfirmation } = useDialogs();
  const deleteCommand = useCommand(deleteReplacedDatabase);
  const formatTimestamp = useTimestampFormat();
  const time = formatTimestamp(database.replacedAt);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('undo.delete', { time }),
      message: t('undo.deleteMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteCommand.runCommand(database.fileName);
  }

  return (
    <ListRow
      icon="undo"
      title={database.businessName}
      subtitle={t('undo.row', { time })}
      onPress={() => navigation.navigate('UndoRestore', database)}
      trailing={
        <IconButton
          icon="trash-can-outline"
          color="secondaryText"
          label={t('undo.delete', { time })}
          onPress={() => void confirmDeletion()}
        />
      }
    />
  );
}

export function ReplacedDatabaseList(): ReactElement | null {
  const { t } = useTranslation('backup');
  const { data: databases = [] } = useServiceQuery(listReplacedDatabases, undefined);
  if (databases.length === 0) return null;
  return (
    <Section title={t('undo.section')}>
      <CardList>
        {databases.map((database) => (
          <ReplacedDatabaseRow key={database.fileName} database={database} />
        ))}
      </CardList>
    </Section>
  );
}
