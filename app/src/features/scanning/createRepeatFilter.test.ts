import { createRepeatFilter } from './createRepeatFilter';

it('reports a barcode once while it stays in view', () => {
  const isNewScan = createRepeatFilter();

  expect([0, 600, 1200, 1800].map((instant) => isNewScan('A', instant))).toEqual([true, false, false, false]);
});

it('reports a barcode again after it left the view', () => {
  const isNewScan = createRepeatFilter();

  expect([0, 1000].map((instant) => isNewScan('A', instant))).toEqual([true, true]);
});

it('reports each of two barcodes in view once', () => {
  const isNewScan = createRepeatFilter();

  expect(['A', 'B', 'A', 'B'].map((text) => isNewScan(text, 0))).toEqual([true, true, false, false]);
});
