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

/** GS v 0 commands. */
export function encodeRaster({ width, height, bytes }: Bitmap): Uint8Array {
  const rowByteCount = width / 8;
  const parts: Uint8Array[] = [];
  for (let rowIndex = 0; rowIndex < height; rowIndex += MAX_RASTER_ROW_COUNT) {
    const rowCount = Math.min(MAX_RASTER_ROW_COUNT, height - rowIndex);
    parts.push(
      Uint8Array.of(GS, 0x76, 0x30, 0, rowByteCount, 0, rowCount, 0),
      bytes.subarray(rowIndex * rowByteCount, (rowIndex + rowCount) * rowByteCount),
    );
  }
  return concatenateBytes(parts);
}
