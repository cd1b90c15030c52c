import JsBarcode from 'jsbarcode';
import { encode } from 'uqr';
import { hasValidCheckDigit } from '../../domain';
import type { Shape, Size } from './drawing';
import type { Rectangle } from './skiaApi';

/** A barcode or a QR code with its quiet zone, measured in modules. A barcode is one module high. */
export interface CodeSymbol extends Size {
  darkRuns: Rectangle[];
}

const QUIET_ZONE = '0'.repeat(10);
const GTIN_FORMAT_BY_LENGTH: Record<number, string> = { 8: 'EAN8', 12: 'UPC', 13: 'EAN13' };

/** Each row has a `1` for a dark module and a `0` for a light one. */
function parseModuleRows(rows: string[]): CodeSymbol {
  const darkRuns = rows.flatMap((row, y) =>
    [...row.matchAll(/1+/g)].map((run) => ({ x: run.index, y, width: run[0].length, height: 1 })),
  );
  return { width: rows[0]?.length ?? 0, height: rows.length, darkRuns };
}

export function isEncodableBarcode(text: string): boolean {
  return /^[ -~]+$/.test(text);
}

/** EAN or UPC for a valid GTIN, and Code 128 for any other text. */
export function encodeBarcode(text: string): CodeSymbol {
  const format = (hasValidCheckDigit(text) && GTIN_FORMAT_BY_LENGTH[text.length]) || 'CODE128';
  const result = { encodings: [] as { data: string }[] };
  JsBarcode(result, text, { format, flat: true });
  return parseModuleRows([QUIET_ZONE + result.encodings.map(({ data }) => data).join('') + QUIET_ZONE]);
}

export function encodeQrCode(text: string): CodeSymbol {
  return parseModuleRows(encode(text, { ecc: 'M', border: 4 }).data.map((row) => row.map(Number).join('')));
}

/** Centres the symbol in `width`. `moduleSize` must be whole dots, or the bars would print unevenly. */
export function buildSymbolShapes(
  symbol: CodeSymbol,
  moduleSize: Size,
  { y, width }: { y: number; width: number },
): Shape[] {
  const x = Math.floor((width - symbol.width * moduleSize.width) / 2);
  return symbol.darkRuns.map((run) => ({
    kind: 'rectangle',
    x: x + run.x * moduleSize.width,
    y: y + run.y * moduleSize.height,
    width: run.width * moduleSize.width,
    height: moduleSize.height,
  }));
}

export function fitModuleWidth(symbol: CodeSymbol, width: number, maxModuleWidth: number): number {
  return Math.min(maxModuleWidth, Math.floor(width / symbol.width));
}
