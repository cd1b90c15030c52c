import type { PartyReadOptions, Sheet, TableKind } from '@retail/core/formats/spreadsheets';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Badge';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useAppNavigation, type ScreenProps } from '../../navigation/screenDefinition';
import { ColumnsSheet } from './ColumnsSheet';
import { ImportOutcome } from './ImportOutcome';
import { ImportProgress } from './ImportProgress';
import { findQuestion, ImportQuestion } from './ImportQuestion';
import { PreparationScreen } from './PreparationScreen';
import { PreviewList } from './PreviewList';
import { RejectedRowsButton } from './RejectedRowsButton';
import { useImportPreview, useSheets } from './useImportPreview';
import { useImportRun } from './useImportRun';

function ImportEditor({
  kind,
  fileName,
  sheets,
}: {
  kind: TableKind;
  fileName: string;
  sheets: Sheet[];
}): ReactElement {
  const { t } = useTranslation(['spreadsheets', 'common']);
  const navigation = useAppNavigation();
  const [options, setOptions] = useState<PartyReadOptions>({});
  const [showsColumns, setShowsColumns] = useState(false);
  const { result, isRunning, processedCount, startImport, stopImport } = useImportRun();
  const previewJob = useImportPreview(kind, sheets, options);
  const { data: preview, isFetching } = previewJob.query;
  const title = t(`${kind}.import`);

  if (!preview) {
    const resetOptions = Object.keys(options).length > 0 ? () => setOptions({}) : undefined;
    return (
      <PreparationScreen kind={kind} fileName={fileName} stage="checking" job={previewJob} onReset={resetOptions} />
    );
  }
  if (result) {
    return (
      <Screen
        title={title}
        scrolls={false}
        footer={<Button label={t('common:done')} onPress={() => navigation.goBack()} />}
      >
        <ImportOutcome fileName={fileName} sheets={sheets} preview={preview} result={result} />
      </Screen>
    );
  }

  const { layout, plan, errors } = preview;
  const question = findQuestion(errors);
  const settings = { layout, sheets, options, onChange: setOptions };
  const usedIndexes = Object.values(layout.mapping);
  const ignoredHeaders = layout.columns
    .filter(({ sample }, index) => sample && !usedIndexes.includes(index))
    .map(({ header, letter }) => header || letter);

  function renderFooter(): ReactElement {
    const totalCount = plan.entries.length;
    if (isFetching)
      return (
        <ImportProgress label={t('run.checking')} fraction={previewJob.fraction} onStop={() => navigation.goBack()} />
      );
    if (isRunning) {
      const label = t('run.progress', { processedCount, totalCount });
      return <ImportProgress label={label} fraction={processedCount / totalCount} onStop={stopImport} />;
    }
    const canStart = !question && totalCount > 0;
    const label = t(errors.length > 0 ? 'run.startValid' : 'run.startAll', { totalCount });
    return <Button label={canStart ? label : t('run.start')} disabled={!canStart} onPress={() => startImport(plan)} />;
  }

  return (
    <Screen title={title} scrolls={false} footer={renderFooter()}>
      <PreviewList preview={question ? null : preview}>
        <CardList>
          <ListRow
            icon="table-edit"
            title={t('columns.title')}
            boldTitle
            subtitle={sheets.length > 1 ? `${fileName} · ${layout.sheetName}` : fileName}
            showsChevron={!isRunning}
            onPress={isRunning ? undefined : () => setShowsColumns(true)}
          />
        </CardList>
        {question && <ImportQuestion {...settings} error={question} onOpenColumns={() => setShowsColumns(true)} />}
        {!question && ignoredHeaders.length > 0 && (
          <Banner message={t('columns.ignored', { headers: ignoredHeaders.join(' · ') })} />
        )}
        {!question && !isRunning && <RejectedRowsButton fileName={fileName} rejected={{ ...preview, sheets }} />}
      </PreviewList>
      {showsColumns && <ColumnsSheet {...settings} onDismiss={() => setShowsColumns(false)} />}
    </Screen>
  );
}

export function SpreadsheetImportScreen({ route }: ScreenProps<'SpreadsheetImport'>): ReactElement {
  const { kind, file } = route.params;
  // The extension is removed, because bidirectional reordering would misplace it in an Arabic name.
  const fileName = file.name.replace(/\.\w+$/, '');
  const sheetsJob = useSheets(file);
  const sheets = sheetsJob.query.data;
  if (!sheets) return <PreparationScreen kind={kind} fileName={fileName} stage="reading" job={sheetsJob} />;
  return <ImportEditor kind={kind} fileName={fileName} sheets={sheets} />;
}
