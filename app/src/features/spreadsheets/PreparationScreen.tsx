import type { TableKind } from '@retail/core/formats/spreadsheets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useAppNavigation } from '../../navigation/screenDefinition';
import { ImportProgress } from './ImportProgress';
import { useImportFilePicker } from './useImportFilePicker';
import type { JobQuery } from './useImportPreview';

interface PreparationScreenProps {
  kind: TableKind;
  fileName: string;
  stage: 'reading' | 'checking';
  job: JobQuery<unknown>;
  /** Resets the sheet and column options. Undefined while none is set. */
  onReset?: () => void;
}

/** Shows the progress or the error of `job`. */
export function PreparationScreen({ kind, fileName, stage, job, onReset }: PreparationScreenProps): ReactElement {
  const { t } = useTranslation('spreadsheets');
  const navigation = useAppNavigation();
  const getErrorMessage = useErrorMessage();
  const pickFile = useImportFilePicker(kind, 'replace');
  const { error } = job.query;
  const title = t(`${kind}.import`);

  if (!error) {
    const progress = (
      <ImportProgress label={t(`run.${stage}`)} fraction={job.fraction} onStop={() => navigation.goBack()} />
    );
    return (
      <Screen title={title} footer={progress}>
        <EmptyState icon="table" title={fileName} />
      </Screen>
    );
  }
  const action = <Button label={t(onReset ? 'refusal.reset' : 'refusal.pickFile')} onPress={onReset ?? pickFile} />;
  return (
    <Screen title={title} footer={action}>
      <EmptyState icon="alert-outline" tone="error" title={t('refusal.title')} message={getErrorMessage(error)} />
    </Screen>
  );
}
