import type { Sheet } from '@retail/core/formats/spreadsheets';
import type { ImportPreview, ImportResult } from '@retail/core/services/spreadsheets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Badge';
import { EmptyState } from '../../components/States';
import { VirtualList } from '../../components/VirtualList';
import { ImportNotices } from './PreviewList';
import { ErrorRow } from './PreviewRows';
import { RejectedRowsButton } from './RejectedRowsButton';

interface ImportOutcomeProps {
  fileName: string;
  sheets: Sheet[];
  preview: ImportPreview;
  result: ImportResult;
}

export function ImportOutcome({ fileName, sheets, preview, result }: ImportOutcomeProps): ReactElement {
  const { t } = useTranslation('spreadsheets', { keyPrefix: 'outcome' });
  const { savedCount, isComplete } = result;
  const errors = [...result.errors, ...preview.errors];
  const header = (
    <>
      {isComplete ? (
        <EmptyState icon="check" title={t('complete')} message={t('savedCount', { savedCount })} />
      ) : (
        <EmptyState icon="pause" tone="warning" title={t('stopped')} message={t('resume', { savedCount })} />
      )}
      <ImportNotices changes={preview.changes} />
      {errors.length > 0 && <Banner tone="error" message={t('correctErrors')} />}
      <RejectedRowsButton fileName={fileName} rejected={{ ...preview, sheets, errors }} />
    </>
  );
  return (
    <VirtualList
      header={header}
      rows={errors}
      getKey={(_error, index) => String(index)}
      renderRow={(error) => <ErrorRow error={error} layout={preview.layout} />}
      emptyState={null}
    />
  );
}
