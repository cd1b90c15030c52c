import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { useDialogs } from '../../hooks/useDialogs';
import { PrintFailureSheet } from './PrintFailures';
import type { PrintJob } from './PrintJobStore';
import { SharePdfButton } from './SharePdfButton';
import { usePrintJobState, useStartPrintJob } from './usePrintJobs';
import { useReceiptJob, type PrintedDocument } from './useReceiptJob';

/** Its screen must also render a `PrintFailureSheet` or a `PrintFailureBanner`. */
export function PrintButton({
  job,
  ...buttonProps
}: { job: PrintJob } & Pick<ButtonProps, 'label' | 'variant' | 'grow' | 'disabled'>): ReactElement {
  const startPrintJob = useStartPrintJob();
  const isPending = usePrintJobState().pendingKeys.includes(job.key);
  return <Button {...buttonProps} icon="printer-outline" isPending={isPending} onPress={() => startPrintJob(job)} />;
}

/** The header buttons that print and share an invoice, a quote, a voucher or a shift's report. */
export function PrintActions({ document }: { document: PrintedDocument }): ReactElement {
  const { t } = useTranslation('printing');
  const { showToast } = useDialogs();
  const startPrintJob = useStartPrintJob();
  const job = useReceiptJob()(document);
  const isPending = usePrintJobState().pendingKeys.includes(job.key);

  function printDocument(): void {
    showToast(t('printing'));
    startPrintJob(job);
  }

  return (
    <>
      <IconButton icon="printer-outline" label={t('print')} disabled={isPending} onPress={printDocument} />
      <SharePdfButton isCompact createPdf={job.createPdf} />
      <PrintFailureSheet jobKey={job.key} />
    </>
  );
}
