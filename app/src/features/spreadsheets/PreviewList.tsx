import type { RowError } from '@retail/core/formats/spreadsheets';
import { IMPORT_NOTICES, type ChangeSummary, type ImportPreview } from '@retail/core/services/spreadsheets';
import { countBy, groupBy } from 'es-toolkit';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Badge';
import { ChipGroup } from '../../components/Chip';
import { SearchInput } from '../../components/SearchInput';
import { EmptyState } from '../../components/States';
import { Text } from '../../components/Text';
import { VirtualList } from '../../components/VirtualList';
import { useRowSearch } from '../../hooks/useRowSearch';
import { ChangeRow, ErrorRow } from './PreviewRows';

const TABS = ['errors', 'create', 'update', 'none'] as const;
type Tab = (typeof TABS)[number];
const NO_ROWS: never[] = [];
const MAX_LISTED_ROW_COUNT = 6;
const MAX_UNSEARCHED_ROW_COUNT = 12;

function getRowText(row: ChangeSummary | RowError): string {
  return 'code' in row ? `${row.row} ${row.parameters.value ?? ''}` : `${row.row} ${row.name}`;
}

export function ImportNotices({ changes }: Pick<ImportPreview, 'changes'>): ReactNode {
  const { t } = useTranslation('spreadsheets');
  const countByNotice = useMemo(() => countBy(changes, ({ notice }) => notice ?? 'none'), [changes]);
  return IMPORT_NOTICES.filter((notice) => countByNotice[notice]).map((notice) => (
    <Banner key={notice} tone="warning" message={t(`notices.${notice}`, { recordCount: countByNotice[notice] })} />
  ));
}

function SkippedRows({ rows }: { rows: number[] }): ReactNode {
  const { t } = useTranslation('spreadsheets');
  if (rows.length === 0) return null;
  const rowNames = rows.slice(0, MAX_LISTED_ROW_COUNT).map((row) => t('row', { row }));
  if (rows.length > MAX_LISTED_ROW_COUNT) rowNames.push('…');
  return (
    <Text variant="caption" color="secondaryText">
      {t('preview.skippedRows', { rowNames: rowNames.join(' · ') })}
    </Text>
  );
}

/** The rows of `preview` by action, below `children`. `preview` is null while a question is open. */
export function PreviewList({
  preview,
  children,
}: {
  preview: ImportPreview | null;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation(['spreadsheets', 'common']);
  const [searchText, setSearchText] = useState('');
  const [chosenTab, setChosenTab] = useState<Tab>();
  const rowsByTab = useMemo<Partial<Record<Tab, (ChangeSummary | RowError)[]>>>(
    () => (preview ? { ...groupBy(preview.changes, ({ action }) => action), errors: preview.errors } : {}),
    [preview],
  );
  const tabs = TABS.filter((candidate) => rowsByTab[candidate]?.length);
  const tab = tabs.find((candidate) => candidate === chosenTab) ?? tabs[0];
  const rows = (tab && rowsByTab[tab]) ?? NO_ROWS;
  const matchingRows = useRowSearch(rows, searchText, getRowText);

  const header = (
    <>
      {children}
      {preview && (
        <>
          <ImportNotices changes={preview.changes} />
          <SkippedRows rows={preview.skippedRows} />
          <ChipGroup
            options={tabs.map((value) => ({
              value,
              label: t(`preview.tabs.${value}`, { rowCount: rowsByTab[value]?.length }),
            }))}
            value={tab}
            onChange={setChosenTab}
          />
          {(searchText !== '' || rows.length > MAX_UNSEARCHED_ROW_COUNT) && (
            <SearchInput placeholder={t('common:search')} value={searchText} onChangeText={setSearchText} />
          )}
        </>
      )}
    </>
  );
  return (
    <VirtualList
      header={header}
      rows={matchingRows}
      getKey={(_row, index) => `${tab}:${index}`}
      renderRow={(row) =>
        'code' in row ? preview && <ErrorRow error={row} layout={preview.layout} /> : <ChangeRow change={row} />
      }
      emptyState={
        preview && <EmptyState icon="table" title={t(searchText === '' ? 'preview.empty' : 'common:noResults')} />
      }
    />
  );
}
