import { ALL_DATES } from '@retail/core/domain';
import { listDocuments } from '@retail/core/services/documents';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { Text } from '../../components/Text';
import { PagedList } from '../../components/VirtualList';
import { useFormat } from '../../hooks/format/useFormat';
import { usePagedQuery } from '../../hooks/useServiceQuery';
import { useSessionState } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/screenDefinition';
import { DocumentRow } from './DocumentRow';

export function DocumentListScreen({ route }: ScreenProps<'DocumentList'>): ReactElement {
  const { t } = useTranslation('documents');
  const { title, ...search } = route.params;
  const { from, to } = search.range ?? ALL_DATES;
  const { getWarehouseName } = useFormat();
  const branch = useSessionState().branches.find(({ id }) => id === search.branchId);
  return (
    <Screen title={title} scrolls={false}>
      {branch && <Badge label={getWarehouseName(branch)} />}
      {from !== ALL_DATES.from && (
        <Text variant="caption" color="secondaryText">
          {t('periods.range', { from, to })}
        </Text>
      )}
      <PagedList
        query={usePagedQuery(listDocuments, search)}
        getKey={(row, index) => `${row.id}:${index}`}
        renderRow={(row) => <DocumentRow row={row} />}
        emptyState={<EmptyState icon="file-document-outline" title={t('emptyTitle')} message={t('emptyMessage')} />}
      />
    </Screen>
  );
}
