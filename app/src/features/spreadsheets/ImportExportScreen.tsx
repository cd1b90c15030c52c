import type { TableKind } from '@retail/core/formats/spreadsheets';
import { EXPORT_PERMISSIONS, IMPORT_PERMISSIONS } from '@retail/core/services/spreadsheets';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { usePermission } from '../../hooks/useSession';
import { InvoiceExchangeSection } from '../b2b';
import { ActivationGate } from '../licensing';
import { SendTableSheet, type TableContentName } from './SendTableSheet';
import { useImportFilePicker } from './useImportFilePicker';

function TableSection({ kind }: { kind: TableKind }): ReactElement {
  const { t } = useTranslation('spreadsheets');
  const canImport = usePermission(IMPORT_PERMISSIONS[kind]);
  const canExport = usePermission(EXPORT_PERMISSIONS[kind]);
  const [content, setContent] = useState<TableContentName | null>(null);
  const pickFile = useImportFilePicker(kind, 'push');

  return (
    <Section title={t(`kinds.${kind}`)}>
      <CardList>
        {canImport && (
          <ListRow
            icon="file-import-outline"
            title={t(`${kind}.import`)}
            subtitle={t(`${kind}.importHint`)}
            showsChevron
            onPress={pickFile}
          />
        )}
        <ListRow
          icon="table"
          title={t(`${kind}.template`)}
          subtitle={t('templateHint')}
          showsChevron
          onPress={() => setContent('template')}
        />
        {canExport && (
          <ListRow
            icon="file-export-outline"
            title={t(`${kind}.export`)}
            subtitle={t('exportHint')}
            showsChevron
            onPress={() => setContent('export')}
          />
        )}
      </CardList>
      {content && <SendTableSheet kind={kind} content={content} onDismiss={() => setContent(null)} />}
    </Section>
  );
}

export function ImportExportScreen(): ReactElement {
  const { t } = useTranslation('spreadsheets');
  return (
    <Screen title={t('title')}>
      <ActivationGate>
        <TableSection kind="items" />
        <TableSection kind="parties" />
        <InvoiceExchangeSection />
      </ActivationGate>
    </Screen>
  );
}
