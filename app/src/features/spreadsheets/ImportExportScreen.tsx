import type { TableKind } from '@retail/core/formats/spreadsheets';
import { EXPORT_PERMISSIONS, IMPORT_PERMISSIONS } from '@retail/core/services/spreadsheets';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useCommand } from '../../hooks/useCommand';
import { usePermission } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/screenDefinition';
import { usePlatform } from '../../platform/appPlatform';
import { InvoiceExchangeSection } from '../b2b/InvoiceExchangeSection';
import { ActivationGate } from '../licensing/ActivationGate';
import { SendTableSheet, type TableContentName } from './SendTableSheet';

function TableSection({ kind }: { kind: TableKind }): ReactElement {
  const { t } = useTranslation('spreadsheets');
  const navigation = useAppNavigation();
  const { filePicker } = usePlatform();
  const canImport = usePermission(IMPORT_PERMISSIONS[kind]);
  const canExport = usePermission(EXPORT_PERMISSIONS[kind]);
  const [content, setContent] = useState<TableContentName | null>(null);
  const { runCommand: pickFile } = useCommand(() => filePicker.pickDocument('any'), {
    onSuccess: (file) => file && navigation.navigate('SpreadsheetImport', { kind, file }),
  });

  return (
    <Section title={t(`kinds.${kind}`)}>
      <CardList>
        {canImport && (
          <ListRow
            icon="file-import-outline"
            title={t(`${kind}.import`)}
            subtitle={t(`${kind}.importHint`)}
            showsChevron
            onPress={() => pickFile(undefined)}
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
