import { BusinessRuleError } from '@retail/core/domain';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Banner } from '../../components/Badge';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import { useAppNavigation } from '../../navigation/screenDefinition';
import { SharePdfButton } from './SharePdfButton';
import { usePrintJobState, usePrintJobStore, useStartPrintJob } from './usePrintJobs';

/** The way to the setting that caused `error`, if there is one. */
export function RemedyButton({ error }: { error: unknown }): ReactElement | null {
  const { t } = useTranslation('printing', { keyPrefix: 'failure' });
  const navigation = useAppNavigation();
  const code = error instanceof BusinessRuleError ? error.code : null;
  if (code === 'bluetoothDenied') {
    return <Button variant="text" label={t('openSettings')} onPress={() => void Linking.openSettings()} />;
  }
  if (code !== 'printerNotChosen') return null;
  return <Button variant="text" label={t('choosePrinter')} onPress={() => navigation.navigate('PrinterSettings')} />;
}

/** Opens when the job with this key has failed. */
export function PrintFailureSheet({ jobKey }: { jobKey: string }): ReactElement | null {
  const { t } = useTranslation(['printing', 'common']);
  const getErrorMessage = useErrorMessage();
  const store = usePrintJobStore();
  const startPrintJob = useStartPrintJob();
  const failure = usePrintJobState().failures.find(({ job }) => job.key === jobKey);
  if (!failure) return null;

  const { job, error } = failure;
  const dismissFailure = (): void => store.dismissFailure(jobKey);
  const buttons = (
    <>
      <Button icon="printer-outline" label={t('common:retry')} onPress={() => startPrintJob(job)} />
      {job.createPdf && <SharePdfButton createPdf={job.createPdf} onShared={dismissFailure} />}
      <RemedyButton error={error} />
    </>
  );
  return (
    <Sheet title={t('failure.title', { name: job.name })} onDismiss={dismissFailure} footer={buttons}>
      <Text>{getErrorMessage(error)}</Text>
    </Sheet>
  );
}

/** Reports failed jobs without blocking the screen. Retrying and closing apply to all of them. */
export function PrintFailureBanner(): ReactElement | null {
  const { t } = useTranslation(['printing', 'common']);
  const getErrorMessage = useErrorMessage();
  const store = usePrintJobStore();
  const startPrintJob = useStartPrintJob();
  const { failures } = usePrintJobState();
  const latestFailure = failures.at(-1);
  if (!latestFailure) return null;

  const { key, name, createPdf } = latestFailure.job;
  const messageLines = compact([
    t('failure.title', { name }),
    getErrorMessage(latestFailure.error),
    failures.length > 1 && t('failure.otherCount', { otherCount: failures.length - 1 }),
  ]);
  return (
    <Banner tone="warning" message={messageLines.join('\n')}>
      <Row wrap justify="space-between" style={{ gap: 0 }}>
        <Button
          variant="text"
          label={t('common:retry')}
          onPress={() => failures.forEach(({ job }) => startPrintJob(job))}
        />
        {createPdf && (
          <SharePdfButton variant="text" createPdf={createPdf} onShared={() => store.dismissFailure(key)} />
        )}
        <RemedyButton error={latestFailure.error} />
        <IconButton
          icon="close"
          label={t('common:close')}
          onPress={() => failures.forEach(({ job }) => store.dismissFailure(job.key))}
        />
      </Row>
    </Banner>
  );
}
