import { expect, it } from 'vitest';
import { findTextBeforeScan } from './keyboardScan';

const GTIN = '4006381333931';

function buildChanges(keys: string, { prefix = '', startAt = 0, intervalMs = 10 } = {}) {
  return [...keys].map((_key, index) => ({
    previousText: prefix + keys.slice(0, index),
    text: prefix + keys.slice(0, index + 1),
    changedAt: startAt + index * intervalMs,
  }));
}

it('finds the typed text that a scan follows', () => {
  const changes = [...buildChanges('10', { intervalMs: 200 }), ...buildChanges(GTIN, { prefix: '10', startAt: 900 })];

  expect(findTextBeforeScan(changes, 1030)).toBe('10');
});

it('finds the selected text that a scan replaced when the second key is delayed', () => {
  const changes = [
    { previousText: '2', text: '4', changedAt: 0 },
    ...buildChanges(GTIN.slice(1), { prefix: '4', startAt: 300 }),
  ];

  expect(findTextBeforeScan(changes, 420)).toBe('2');
});

it('keeps a zero that was typed after a prefilled digit', () => {
  const changes = [...buildChanges('0', { prefix: '1' }), ...buildChanges(GTIN, { prefix: '10', startAt: 900 })];

  expect(findTextBeforeScan(changes, 1030)).toBe('10');
});

it('recognizes a UPC-E', () => {
  expect(findTextBeforeScan(buildChanges('06543217'), 80)).toBe('');
});

it('recognizes a GS1 barcode', () => {
  expect(findTextBeforeScan(buildChanges(`010${GTIN}10AB1`), 210)).toBe('');
});

it('recognizes an EAN-13 whose keys are all delayed', () => {
  expect(findTextBeforeScan(buildChanges(GTIN, { intervalMs: 200 }), 2600)).toBe('');
});

it('ignores a typed amount that is also a valid EAN-8', () => {
  expect(findTextBeforeScan(buildChanges('96385074', { intervalMs: 200 }), 1600)).toBeNull();
});

it('ignores a pasted barcode', () => {
  expect(findTextBeforeScan([{ previousText: '', text: GTIN, changedAt: 0 }], 0)).toBeNull();
});

it('ignores fast digits with a wrong check digit', () => {
  expect(findTextBeforeScan(buildChanges('25000000'), 80)).toBeNull();
});
