import { concatenateBytes } from './concatenateBytes';
import type { Bitmap } from './bitmap';

const ESC = 0x1b;
const GS = 0x1d;

export const ESC_POS_COMMANDS = {
  /** ESC @ */
  initialize: Uint8Array.of(ESC, 0x40),
  /** ESC d: four lines move the last row past the tear bar. */
  feedToTearBar: Uint8Array.of(ESC, 0x64, 4),
  /** GS V 66: feeds to the cutter and cuts partially. */
  cutPaper: Uint8Array.of(GS, 0x56, 66, 0),
  /** ESC p: a pulse of 100 ms on pin 2. */
  openCashDrawer: Uint8Array.of(ESC, 0x70, 0, 50, 250),
  /** GS FF */
  feedToNextLabel: Uint8Array.of(GS, 0x0c),
};

// Some printers ignore the high byte of the row count.
const MAX_RASTER_ROW_COUNT = 255;

/**
 * Encodes a bitmap as GS v 0 commands. A blank row is sent as one byte, since Bluetooth throughput limits the speed.
 */
export function encodeRaster({ width, height, bytes }: Bitmap): Uint8Array {
  const getRows = (start: number, end: number) => bytes.subarray((start * width) / 8, (end * width) / 8);
  const isBlankRow = (index: number) => getRows(index, index + 1).every((byte) => byte === 0);
  const parts: Uint8Array[] = [];
  let start = 0;
  while (start < height) {
    const isBlank = isBlankRow(start);
    const maxRowCount = Math.min(MAX_RASTER_ROW_COUNT, height - start);
    let rowCount = 1;
    while (rowCount < maxRowCount && isBlankRow(start + rowCount) === isBlank) rowCount++;
    const rows = isBlank ? new Uint8Array(rowCount) : getRows(start, start + rowCount);
    parts.push(Uint8Array.of(GS, 0x76, 0x30, 0, rows.length / rowCount, 0, rowCount, 0), rows);
    start += rowCount;
  }
  return concatenateBytes(parts);
}
