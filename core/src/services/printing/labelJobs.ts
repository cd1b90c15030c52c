import { sumBy } from 'es-toolkit';
import { BusinessRuleError, formatDecimal, getToday } from '../../domain';
import { buildLabelSheet } from '../../formats/html';
import { getTranslator } from '../../formats/i18n';
import {
  encodeLabels,
  layOutLabel,
  type ItemLabel,
  type LabelMedia,
  type LabelOrder,
  type PrintFormat,
} from '../../formats/printing';
import type { LabelCandidate } from './labelCandidates';
import { createPdf, loadPageSetup, requirePrinter, type PrintContext } from './printContext';
import { getPrinterSettings } from './printerSettings';
import { loadRasterizer } from './printingAdapters';

const MAX_PDF_LABEL_COUNT = 1000;

export interface LabelSelection {
  candidate: LabelCandidate;
  count: number;
}

function buildLabel(
  { name, unitName, price, currency, barcode, expiryDate }: LabelCandidate,
  format: PrintFormat,
): ItemLabel {
  const priceText = `${format.formatPrice(price, currency)} ${format.getCurrencySymbol(currency)}`;
  return { language: format.language, name, unitName, price: priceText, barcode, expiryDate };
}

async function loadOrders(context: PrintContext, selections: readonly LabelSelection[]): Promise<LabelOrder[]> {
  const { format } = await loadPageSetup(context);
  return selections
    .filter(({ count }) => count > 0)
    .map(({ candidate, count }) => ({ label: buildLabel(candidate, format), count }));
}

async function sendOrders({ session, adapters }: PrintContext, orders: readonly LabelOrder[]): Promise<void> {
  const { label: settings } = await getPrinterSettings(session);
  const printer = requirePrinter(settings);
  await adapters.transport.sendJob(printer.id, encodeLabels(orders, settings, await loadRasterizer(adapters)));
}

export async function printLabels(context: PrintContext, selections: readonly LabelSelection[]): Promise<void> {
  await sendOrders(context, await loadOrders(context, selections));
}

export function printTestLabel(context: PrintContext): Promise<void> {
  const { language } = context.locale;
  const name = getTranslator(language, 'printText')('testPage.itemName');
  const expiryDate = getToday(context.session.platform.clock);
  return sendOrders(context, [
    { label: { language, name, unitName: null, price: '1,250', barcode: '1234567890', expiryDate }, count: 1 },
  ]);
}

/** Returns the data URI of a PNG. */
export async function drawLabelPreview(
  context: PrintContext,
  candidate: LabelCandidate,
  media: LabelMedia,
): Promise<string> {
  const { format } = await loadPageSetup(context);
  const rasterizer = await loadRasterizer(context.adapters);
  return rasterizer.drawPngUri(layOutLabel(buildLabel(candidate, format), media, rasterizer));
}

export async function createLabelsPdf(context: PrintContext, selections: readonly LabelSelection[]): Promise<string> {
  if (sumBy(selections, ({ count }) => count) > MAX_PDF_LABEL_COUNT) {
    throw new BusinessRuleError('tooManyPdfLabels', { limit: formatDecimal(String(MAX_PDF_LABEL_COUNT)) });
  }
  const sheet = { orders: await loadOrders(context, selections), language: context.locale.language };
  const { label: media } = await getPrinterSettings(context.session);
  return createPdf(context, buildLabelSheet(sheet, media, await loadRasterizer(context.adapters)));
}
