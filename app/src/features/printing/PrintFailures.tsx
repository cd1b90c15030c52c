import { BusinessRuleError } from '@retail/core/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button, type ButtonProps } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useAppNavigation } from '../../navigation/screenDefinition';
import { useColors } from '../../theme/useColors';
import type { PrintFailure } from './PrintJobStore';
import { SharePdfButton } from './SharePdfButton';
import { usePrintJobState, usePrintJobStore, useStartPrintJob } from './usePrintJobs';

/** The button that opens the setting which resolves `error`. Null if there is none. */
export function useErrorAction(error: unknown): Pick<ButtonProps, 'label' | 'onPress'> | null {
  const { t } = useTranslation('printing', { keyPrefix: 'failure' });
  const navigation = useAppNavigation();
  const code = error instanceof BusinessRuleError ? error.code : null;
  if (code === 'bluetoothDenied') return { label: t('openSettings'), onPress: () => void Linking.openSettings() };
  if (code !== 'printerNotChosen') return null;
  return { label: t('choosePrinter'), onPress: () => navigation.navigate('PrinterSettings') };
}

/** Opens when the job with this key has failed. */
export function PrintFailureSheet({ jobKey }: { jobKey: string }): ReactElement | null {
  const { t } = useTranslation(['printing', 'common']);
  const getErrorMessage = useErrorMessage();
  const store = usePrintJobStore();
  const startPrintJob = useStartPrintJob();
  const failure = usePrintJobState().failures.find(({ job }) => job.key === jobKey);
  const errorAction = useErrorAction(failure?.error);
  if (!failure) return null;

  const { job, error } = failure;
  const dismissFailure = (): void => store.dismissFailure(jobKey);
  const buttons = (
    <>
      {errorAction && <Button {...errorAction} />}
      <Button
        variant={errorAction ? 'tonal' : 'primary'}
        icon="printer-outline"
        label={t('common:retry')}
        onPress={() => startPrintJob(job)}
      />
      {job.createPdf && <SharePdfButton createPdf={job.createPdf} onShared={dismissFailure} />}
    </>
  );
  return (
    <Sheet title={t('failure.title', { name: job.name })} onDismiss={dismissFailure} footer={buttons}>
      <Text>{getErrorMessage(error)}</Text>
    </Sheet>
  );
}

/** Reports the latest failed job without blocking the screen. Pressing it opens its sheet, and closing dismisses all. */
export function PrintFailureBanner(): ReactElement | null {
  const { t } = useTranslation(['printing', 'common']);
  const colors = useColors();
  const getErrorMessage = useErrorMessage();
  const store = usePrintJobStore();
  const startPrintJob = useStartPrintJob();
  const [openedFailure, setOpenedFailure] = useState<PrintFailure | null>(null);
  const { failures } = usePrintJobState();
  const failure = failures.at(-1);
  if (!failure) return null;

  function dismissFailures(): void {
    for (const { job } of failures) store.dismissFailure(job.key);
  }

  const buttons = (
    <>
      <IconButton icon="refresh" color="primary" label={t('common:retry')} onPress={() => startPrintJob(failure.job)} />
      <IconButton icon="close" label={t('common:dismiss')} onPress={dismissFailures} />
    </>
  );
  return (
    <Card style={{ paddingVertical: 0, paddingEnd: 0, borderWidth: 0, backgroundColor: colors.warningContainer }}>
      <ListRow
        boldTitle
        title={t('failure.title', { name: failure.job.name })}
        trailing={buttons}
        onPress={() => setOpenedFailure(failure)}
      >
        <Text variant="caption" color="warning" numberOfLines={2}>
          {getErrorMessage(failure.error)}
        </Text>
        {failures.length > 1 && (
          <Text variant="caption">{t('failure.otherCount', { otherCount: failures.length - 1 })}</Text>
        )}
      </ListRow>
      {openedFailure === failure && <PrintFailureSheet jobKey={failure.job.key} />}
    </Card>
  );
}
