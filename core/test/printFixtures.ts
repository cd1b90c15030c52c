import type { Language } from '@retail/common/api';
import { removeDirectionMarks } from '@retail/common/text';
import {
  BarcodeFormat,
  BinaryBitmap,
  DecodeHintType,
  HybridBinarizer,
  MultiFormatReader,
  RGBLuminanceSource,
} from '@zxing/library';
import sharp from 'sharp';
import type { PrintableDocument } from '../src/formats/printing';
import { updatePrinterSettings, type PrinterSettingsChange } from '../src/services/printing';
import { getShopSettings, runWrite, saveMasterRecord, type Session } from '../src/services/framework';
import type { ShopSettings } from '../src/domain';
import { loadCanvasKitSkia } from './canvasKit';
import { createFakePrinting, TEST_PRINTER } from './fakePrinting';
import type { Printout } from './printerDecoder';

/** A print context with `TEST_PRINTER` as both printers. `jobs` lists the decoded print jobs. */
export async function createPrintContext(
  session: Session,
  { language = 'en', receipt, label }: PrinterSettingsChange & { language?: Language } = {},
) {
  const adapters = createFakePrinting(session.platform.files, loadCanvasKitSkia);
  await updatePrinterSettings(session, {
    receipt: { printer: TEST_PRINTER, ...receipt },
    label: { printer: TEST_PRINTER, ...label },
  });
  return { session, adapters, locale: { language }, jobs: adapters.transport.jobs };
}

export function updateShopSettings(session: Session, changes: Partial<ShopSettings>) {
  return runWrite(session, async (context) =>
    saveMasterRecord(context, 'shopSettings', { ...(await getShopSettings(context.db)), ...changes }),
  );
}

/** Each row of the document's sections as `label: value`. */
export function listSectionRows({ sections }: PrintableDocument) {
  return sections.flatMap(({ rows }) => rows.map(({ label, value }) => removeDirectionMarks(`${label}: ${value}`)));
}

export function encodePng({ width, height, pixels }: Printout) {
  return sharp(pixels, { raw: { width, height, channels: 1 } })
    .png()
    .toBuffer();
}

/** Reads a code of this format from the printout's PNG. Throws if there is none. */
export async function scanPrintout(printout: Printout, format: keyof typeof BarcodeFormat) {
  const pixels = await sharp(await encodePng(printout))
    .greyscale()
    .raw()
    .toBuffer();
  const source = new RGBLuminanceSource(new Uint8ClampedArray(pixels), printout.width, printout.height);
  const hints = new Map<DecodeHintType, unknown>([
    [DecodeHintType.POSSIBLE_FORMATS, [BarcodeFormat[format]]],
    [DecodeHintType.TRY_HARDER, true],
  ]);
  return new MultiFormatReader().decode(new BinaryBitmap(new HybridBinarizer(source)), hints).getText();
}
