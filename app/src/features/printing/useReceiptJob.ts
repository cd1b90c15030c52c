import { getDocumentEffects, type PostedDocument } from '@retail/core/domain';
import {
  createDocumentPdf,
  getPrinterSettings,
  openCashDrawer,
  printReceipt,
  type PrintSource,
} from '@retail/core/services/printing';
import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../hooks/useDialogs';
import { useDocumentName } from '../documents';
import type { PrintJob } from './PrintJobStore';
import { usePrintContext } from './usePrintContext';
import { useStartPrintJob } from './usePrintJobs';

/** An invoice, a quote, a voucher, or the report of the shift with this ID. */
export type PrintedDocument = PostedDocument | { type: 'shiftReport'; id: string };

function isCashDocument(document: PrintedDocument): boolean {
  if (document.type === 'shiftReport') return false;
  const lines = getDocumentEffects(document.type).buildJournalLines?.(document) ?? [];
  return lines.some(({ account }) => account === 'cashRegister');
}

/** Returns the function that builds a document's job. */
export function useReceiptJob(): (document: PrintedDocument, options?: { movesCash: boolean }) => Required<PrintJob> {
  const { t } = useTranslation('shifts');
  const getDocumentName = useDocumentName();
  return (document, options) => {
    const isShift = document.type === 'shiftReport';
    const source: PrintSource = { kind: isShift ? 'shift' : 'document', id: document.id };
    return {
      key: document.id,
      name: isShift ? t('report') : getDocumentName(document),
      // A retry does not open the cash drawer, since the cash was handled at the first attempt.
      run: (context, { isRetry }) => printReceipt(context, { ...source, movesCash: options?.movesCash && !isRetry }),
      createPdf: (context) => createDocumentPdf(context, source),
    };
  };
}

/**
 * Returns the function to call with a document that was just posted. In the background, it prints if the user asked or
 * printing is automatic, and opens the cash drawer.
 */
export function usePostingPrint(): (document: PrintedDocument, options?: { isRequested: boolean }) => void {
  const { t } = useTranslation('printing');
  const { showError, showToast } = useDialogs();
  const context = usePrintContext();
  const buildReceiptJob = useReceiptJob();
  const startPrintJob = useStartPrintJob();

  async function printOrOpenDrawer(document: PrintedDocument, isRequested: boolean): Promise<void> {
    const { printer, isAutomatic } = (await getPrinterSettings(context.session)).receipt;
    const movesCash = isCashDocument(document);
    if (isRequested || (printer && isAutomatic)) startPrintJob(buildReceiptJob(document, { movesCash }));
    else if (movesCash) await openCashDrawer(context).catch(() => showToast(t('drawerFailed')));
  }

  return (document, options) => void printOrOpenDrawer(document, options?.isRequested ?? false).catch(showError);
}
