import type { PartyReadOptions, Sheet, TableKind } from '@retail/core/formats/spreadsheets';
import type { ImportResult } from '@retail/core/services/spreadsheets';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Badge';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { QueryScreen } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ErrorState, LoadingState } from '../../components/States';
import { useAppNavigation, type ScreenProps } from '../../navigation/screenDefinition';
import { ColumnsSheet } from './ColumnsSheet';
import { ImportFooter } from './ImportFooter';
import { ImportOutcome } from './ImportOutcome';
import { findQuestion, ImportQuestion } from './ImportQuestion';
import { PreviewList } from './PreviewList';
import { useImportPreview, useSheets } from './useImportPreview';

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
  const [result, setResult] = useState<ImportResult | null>(null);
  const { data: preview, error, isFetching, refetch } = useImportPreview(kind, sheets, options);
  const title = t(`${kind}.import`);

  if (!preview) {
    const retryPreview = (): unknown => (Object.keys(options).length > 0 ? setOptions({}) : refetch());
    return (
      <Screen title={title}>{error ? <ErrorState error={error} onRetry={retryPreview} /> : <LoadingState />}</Screen>
    );
  }
  if (result) {
    return (
      <Screen
        title={title}
        scrolls={false}
        footer={<Button label={t('common:done')} onPress={() => navigation.goBack()} />}
      >
        <ImportOutcome preview={preview} result={result} />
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
  return (
    <Screen
      title={title}
      scrolls={false}
      footer={
        <ImportFooter
          plan={plan}
          isReady={!question && !isFetching}
          hasErrors={errors.length > 0}
          onFinish={setResult}
        />
      }
    >
      <PreviewList preview={question ? null : preview}>
        <CardList>
          <ListRow
            icon="table-edit"
            title={t('columns.title')}
            boldTitle
            subtitle={sheets.length > 1 ? `${fileName} · ${layout.sheetName}` : fileName}
            showsChevron
            onPress={() => setShowsColumns(true)}
          />
        </CardList>
        {question && <ImportQuestion {...settings} error={question} onOpenColumns={() => setShowsColumns(true)} />}
        {!question && ignoredHeaders.length > 0 && (
          <Banner message={t('columns.ignored', { headers: ignoredHeaders.join(' · ') })} />
        )}
      </PreviewList>
      {showsColumns && <ColumnsSheet {...settings} onDismiss={() => setShowsColumns(false)} />}
    </Screen>
  );
}

export function SpreadsheetImportScreen({ route }: ScreenProps<'SpreadsheetImport'>): ReactElement {
  const { t } = useTranslation('spreadsheets');
  const { kind, file } = route.params;
  return (
    <QueryScreen title={t(`${kind}.import`)} query={useSheets(file)}>
      {(sheets) => <ImportEditor kind={kind} fileName={file.name} sheets={sheets} />}
    </QueryScreen>
  );
}
