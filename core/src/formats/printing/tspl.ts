import type { Bitmap } from './bitmap';
import { concatenateBytes } from './concatenateBytes';
import { DOTS_PER_MM } from './drawing';

/** Prints `copyCount` labels of the bitmap's size. */
export function encodeTsplLabel({ width, height, bytes }: Bitmap, copyCount: number): Uint8Array {
  const encoder = new TextEncoder();
  const header = [
    `SIZE ${width / DOTS_PER_MM} mm,${height / DOTS_PER_MM} mm`,
    'GAP 2 mm,0 mm',
    'DIRECTION 1',
    'CLS',
    `BITMAP 0,0,${width / 8},${height},0,`,
  ];
  return concatenateBytes([
    encoder.encode(header.join('\r\n')),
    // In TSPL, 0 is black.
    bytes.map((byte) => ~byte),
    encoder.encode(`\r\nPRINT 1,${copyCount}\r\n`),
  ]);
}
