import type { RowError } from '@retail/core/formats/spreadsheets';
import { IMPORT_NOTICES, type ChangeSummary, type ImportPreview } from '@retail/core/services/spreadsheets';
import { countBy, groupBy } from 'es-toolkit';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Badge';
import { ChipGroup } from '../../components/Chip';
import { EmptyState } from '../../components/States';
import { Text } from '../../components/Text';
import { VirtualList } from '../../components/VirtualList';
import { ChangeRow, ErrorRow } from './PreviewRows';

const TABS = ['errors', 'create', 'update', 'none'] as const;
type Tab = (typeof TABS)[number];
const MAX_LISTED_ROW_COUNT = 12;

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
  const rowNumbers = rows.slice(0, MAX_LISTED_ROW_COUNT).join(' · ') + (rows.length > MAX_LISTED_ROW_COUNT ? ' …' : '');
  return (
    <Text variant="caption" color="secondaryText">
      {t('preview.skippedRows', { rowNumbers })}
    </Text>
  );
}

/** What an import would do, below `children`. `preview` is null while a question is open. */
export function PreviewList({
  preview,
  children,
}: {
  preview: ImportPreview | null;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation('spreadsheets', { keyPrefix: 'preview' });
  const [chosenTab, setChosenTab] = useState<Tab>();
  const rowsByTab = useMemo<Partial<Record<Tab, (ChangeSummary | RowError)[]>>>(
    () => (preview ? { ...groupBy(preview.changes, ({ action }) => action), errors: preview.errors } : {}),
    [preview],
  );
  const tabs = TABS.filter((candidate) => rowsByTab[candidate]?.length);
  const tab = tabs.find((candidate) => candidate === chosenTab) ?? tabs[0];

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
              label: t(`tabs.${value}`, { rowCount: rowsByTab[value]?.length }),
            }))}
            value={tab}
            onChange={setChosenTab}
          />
        </>
      )}
    </>
  );
  return (
    <VirtualList
      header={header}
      rows={(tab && rowsByTab[tab]) ?? []}
      getKey={(_row, index) => `${tab}:${index}`}
      renderRow={(row) =>
        'code' in row ? preview && <ErrorRow error={row} layout={preview.layout} /> : <ChangeRow change={row} />
      }
      emptyState={preview && <EmptyState icon="table" title={t('empty')} />}
    />
  );
}
