import ReceiptPrinterEncoder from '@point-of-sale/receipt-printer-encoder';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { packBitmap } from './bitmap';
import { encodeRaster } from './escPos';
import { encodeTsplLabel } from './tspl';

function createPixels(greyLevels: number[]) {
  return Uint8ClampedArray.from(greyLevels.flatMap((level) => [level, level, level, 255]));
}

it.each([
  { width: 384, height: 32 },
  { width: 576, height: 248 },
])('encodes the same raster bytes as receipt-printer-encoder: $width×$height', ({ width, height }) => {
  const data = createPixels(fc.sample(fc.constantFrom(0, 255), { seed: 7, numRuns: width * height }));
  const encoder = new ReceiptPrinterEncoder({ language: 'esc-pos', imageMode: 'raster', columns: 48 });
  const expectedJob = encoder.image({ data, width, height }, width, height, 'threshold').encode();

  const raster = encodeRaster(packBitmap(data, { width, height, isDithered: false }));

  expect(raster).toHaveLength(8 + (width * height) / 8);
  expect(Buffer.from(expectedJob).includes(Buffer.from(raster))).toBe(true);
});

it('splits a raster after 255 rows', () => {
  const raster = encodeRaster({ width: 8, height: 257, bytes: new Uint8Array(257).fill(9) });

  expect([...raster.subarray(8 + 255)]).toEqual([0x1d, 0x76, 0x30, 0, 1, 0, 2, 0, 9, 9]);
});

it('sends blank rows one byte wide', () => {
  const raster = encodeRaster({ width: 16, height: 3, bytes: Uint8Array.of(0, 0, 0, 0, 0, 9) });

  expect([...raster]).toEqual([...[0x1d, 0x76, 0x30, 0, 1, 0, 2, 0, 0, 0], ...[0x1d, 0x76, 0x30, 0, 2, 0, 1, 0, 0, 9]]);
});

it('dithers mid-grey into alternating dots', () => {
  const { bytes } = packBitmap(createPixels(Array(16).fill(128)), { width: 8, height: 2, isDithered: true });

  expect([...bytes]).toEqual([0b01010101, 0b10101010]);
});

it('encodes a TSPL label with 0 for black', () => {
  const job = encodeTsplLabel({ width: 8, height: 8, bytes: new Uint8Array(8).fill(0xf0) }, 3);

  expect(Buffer.from(job).toString('latin1')).toBe(
    `SIZE 1 mm,1 mm\r\nGAP 2 mm,0 mm\r\nDIRECTION 1\r\nCLS\r\nBITMAP 0,0,1,8,0,${'\x0f'.repeat(8)}\r\nPRINT 1,3\r\n`,
  );
});
