import { getTranslator } from '../i18n';
import { isolateUserText } from '../userText';
import { BandBuilder } from './BandBuilder';
import type { Drawing, Rasterizer, TextStyle } from './drawing';
import { encodeRaster, ESC_POS_COMMANDS } from './escPos';
import { listLetterheadDetails, type PrintableDocument, type PrintLine, type PrintSection } from './printableDocument';
import { getTextDirection } from './printFormat';

export const PAPER_WIDTHS_MM = [58, 80] as const;
export type PaperWidthMm = (typeof PAPER_WIDTHS_MM)[number];
const PRINTABLE_DOTS: Record<PaperWidthMm, number> = { 58: 384, 80: 576 };

const STYLES = {
  businessName: { fontSize: 32, isBold: true, align: 'center' },
  title: { fontSize: 26, isBold: true, align: 'center' },
  centered: { fontSize: 21, align: 'center' },
  body: { fontSize: 22 },
  detail: { fontSize: 20 },
  bold: { fontSize: 22, isBold: true },
  total: { fontSize: 30, isBold: true },
} satisfies Record<string, TextStyle>;

export interface ReceiptOptions {
  paperWidthMm: PaperWidthMm;
  cutsPaper: boolean;
}

function* generateHeader(document: PrintableDocument, builder: BandBuilder): Generator<Drawing> {
  const { letterhead, language, number } = document;
  const t = getTranslator(language, 'printText');
  const logo = letterhead.logoUri && builder.buildLogo(letterhead.logoUri);
  if (logo) yield logo;
  yield builder.buildText(isolateUserText(letterhead.businessName), STYLES.businessName);
  for (const detail of listLetterheadDetails(letterhead, language)) yield builder.buildText(detail, STYLES.centered);
  yield builder.buildRule('solid');
  yield builder.buildText(document.title, STYLES.title);
  for (const mark of document.marks) yield builder.buildText(`— ${t(`marks.${mark}`)} —`, STYLES.title);
  if (number) yield builder.buildPair(t('number'), number, STYLES.body, STYLES.bold);
  for (const { label, value } of document.fields) yield builder.buildPair(label, value, STYLES.body);
}

function* generateLine(line: PrintLine, builder: BandBuilder): Generator<Drawing> {
  yield builder.buildText(line.name, STYLES.bold);
  yield builder.buildAmount(`${line.quantity} × ${line.unitPrice}`, line.amount, STYLES.body, STYLES.bold);
  for (const detail of line.details) yield builder.buildText(detail, STYLES.detail);
  yield builder.buildSpace(4);
}

function* generateSection({ title, rows }: PrintSection, builder: BandBuilder): Generator<Drawing> {
  yield builder.buildRule('dashed');
  if (title) yield builder.buildText(title, { ...STYLES.bold, align: 'center' });
  for (const { label, value, emphasis } of rows) yield builder.buildAmount(label, value, STYLES[emphasis ?? 'body']);
}

function* generateBands(document: PrintableDocument, builder: BandBuilder): Generator<Drawing> {
  const { lines, note, signatureLabel, qrText, barcode, letterhead } = document;
  yield* generateHeader(document, builder);
  if (lines.length > 0) yield builder.buildRule('dashed');
  for (const line of lines) yield* generateLine(line, builder);
  for (const section of document.sections) yield* generateSection(section, builder);
  if (note) yield* [builder.buildRule('dashed'), builder.buildText(isolateUserText(note), STYLES.body)];
  if (signatureLabel) {
    yield* [builder.buildRule('dashed'), builder.buildText(signatureLabel, STYLES.detail), builder.buildSpace(48)];
  }
  yield builder.buildRule('solid');
  if (qrText) yield builder.buildQrCode(qrText);
  if (barcode) yield builder.buildBarcode(barcode);
  if (letterhead.footer) yield builder.buildText(isolateUserText(letterhead.footer), STYLES.centered);
}

/**
 * Yields ESC/POS commands. A band is laid out and drawn only when it is requested, so memory does not grow with length.
 */
export function* encodeReceipt(
  document: PrintableDocument,
  { paperWidthMm, cutsPaper }: ReceiptOptions,
  rasterizer: Rasterizer,
): Generator<Uint8Array> {
  const builder = new BandBuilder(rasterizer, PRINTABLE_DOTS[paperWidthMm], getTextDirection(document.language));
  yield ESC_POS_COMMANDS.initialize;
  for (const band of generateBands(document, builder)) yield encodeRaster(rasterizer.drawBitmap(band));
  yield ESC_POS_COMMANDS.feedToTearBar;
  if (cutsPaper) yield ESC_POS_COMMANDS.cutPaper;
}
