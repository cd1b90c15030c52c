import { listDeletedRecords, undeleteRecord, type DeletedRecord } from '@retail/core/services/deletedRecords';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SearchableList } from '../../components/SearchableList';
import { EmptyState } from '../../components/States';
import { useCommand } from '../../hooks/useCommand';
import { useDialogs } from '../../hooks/useDialogs';
import { useServiceQuery } from '../../hooks/useServiceQuery';

function DeletedRecordRow({ record }: { record: DeletedRecord }): ReactElement {
  const { t } = useTranslation('backup', { keyPrefix: 'deleted' });
  const { showToast } = useDialogs();
  const { runCommand } = useCommand(undeleteRecord, {
    onSuccess: () => showToast(t('undeleted', { name: record.name })),
  });
  return (
    <ListRow
      title={record.name}
      boldTitle
      subtitle={t(`kinds.${record.kind}`)}
      trailing={<Button variant="text" label={t('undelete')} onPress={() => runCommand(record)} />}
    />
  );
}

export function DeletedRecordsScreen(): ReactElement {
  const { t } = useTranslation('backup', { keyPrefix: 'deleted' });
  const query = useServiceQuery(listDeletedRecords, undefined);
  return (
    <Screen title={t('title')} scrolls={false}>
      <SearchableList
        query={query}
        getSearchText={({ name }) => name}
        getKey={({ id }) => id}
        renderRow={(record) => <DeletedRecordRow record={record} />}
        emptyState={<EmptyState icon="delete-restore" title={t('emptyTitle')} message={t('emptyMessage')} />}
      />
    </Screen>
  );
}
