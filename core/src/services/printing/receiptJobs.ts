import { buildDocumentPage } from '../../formats/html';
import { encodeReceipt, ESC_POS_COMMANDS, type PrintableDocument } from '../../formats/printing';
import { loadPrintable, type PrintSource } from './printableDocuments';
import { createPdf, loadPageSetup, requirePrinter, type PrintContext } from './printContext';
import { getPrinterSettings } from './printerSettings';
import { isReprint, recordPrint } from './printHistory';
import { loadRasterizer } from './printingAdapters';

export interface ReceiptRequest extends PrintSource {
  /** True for a cash document that was just posted. The drawer then opens if `opensCashDrawer` is set. */
  movesCash?: boolean;
}

/** Every receipt of a document after the first has the `copy` mark. A failed job does not count as printed. */
export async function printReceipt(context: PrintContext, request: ReceiptRequest): Promise<void> {
  const { session, adapters } = context;
  const { receipt: settings } = await getPrinterSettings(session);
  const printer = requirePrinter(settings);
  const original = await loadPrintable(context, request);
  const copy: PrintableDocument = { ...original, marks: [...original.marks, 'copy'] };
  const isDocument = request.kind === 'document';
  const includesOriginal = !isDocument || !(await isReprint(session, request.id));
  const rasterizer = await loadRasterizer(adapters);

  function* generateCommands(): Generator<Uint8Array> {
    if (request.movesCash && settings.opensCashDrawer) yield ESC_POS_COMMANDS.openCashDrawer;
    for (let index = 0; index < settings.copyCount; index++) {
      yield* encodeReceipt(index === 0 && includesOriginal ? original : copy, settings, rasterizer);
    }
  }

  await adapters.transport.sendJob(printer.id, generateCommands());
  if (isDocument && includesOriginal) await recordPrint(session, request.id);
}

/**
 * Opens the drawer without printing a receipt. Does nothing unless a printer is chosen and `opensCashDrawer` is set.
 */
export async function openCashDrawer({ session, adapters }: PrintContext): Promise<void> {
  const { printer, opensCashDrawer } = (await getPrinterSettings(session)).receipt;
  if (printer && opensCashDrawer) await adapters.transport.sendJob(printer.id, [ESC_POS_COMMANDS.openCashDrawer]);
}

export async function printTestPage(context: PrintContext): Promise<void> {
  const { session, adapters } = context;
  const { receipt: settings } = await getPrinterSettings(session);
  const printer = requirePrinter(settings);
  const { letterhead, format } = await loadPageSetup(context);
  const { t, language } = format;
  const page: PrintableDocument = {
    language,
    letterhead,
    title: t('titles.testPage'),
    number: null,
    marks: [],
    fields: [
      { label: t('date'), value: format.formatInstant(session.platform.clock.now()) },
      { label: t('testPage.printer'), value: printer.name },
      { label: t('testPage.paperWidth'), value: String(settings.paperWidthMm) },
    ],
    lines: [],
    sections: [],
    note: t('testPage.note'),
    barcode: 'TEST-1234',
  };
  await adapters.transport.sendJob(printer.id, encodeReceipt(page, settings, await loadRasterizer(adapters)));
}

export async function createDocumentPdf(context: PrintContext, source: PrintSource): Promise<string> {
  return createPdf(context, buildDocumentPage(await loadPrintable(context, source)));
}
