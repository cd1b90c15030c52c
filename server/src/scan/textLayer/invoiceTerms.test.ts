import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createArabicPage, createPage } from '../../../test/textPages';
import { readTextLayer } from './readTextLayer';

const TABLE_ROWS = [
  ['الصنف', 'الكمية', 'السعر', 'الإجمالي'],
  ['رز', '10', '100.00', '1,000.00'],
];

function readText(text) {
  return readTextLayer([createPage(text)]);
}

function readArabic(...rows) {
  return readTextLayer([createArabicPage(rows)]);
}

describe('the supplier', () => {
  it('is not a column heading', () => {
    expect(readArabic(...TABLE_ROWS).supplierName).toBeNull();
  });

  it('is not an unknown column heading', () => {
    expect(readText('Artikl    Nb    Tarif    TTC\nRice      2     7.50     15.00').supplierName).toBeNull();
  });

  it('is a letterhead without a company word', () => {
    expect(readArabic(['أولاد رجب'], ['التاريخ', '2026/05/22'], ...TABLE_ROWS).supplierName).toBe('أولاد رجب');
  });
});

describe('a discount', () => {
  it('is read before «المبلغ بعد الخصم»', () => {
    const scan = readArabic(
      ...TABLE_ROWS,
      ['المجموع', '1,000.00'],
      ['قيمة الخصم (12%)', '120.00'],
      ['المبلغ بعد الخصم', '880.00'],
    );

    expect(scan).toMatchObject({ discount: 120, total: 880 });
  });

  it('is calculated from a rate without an amount', () => {
    const scan = readArabic(...TABLE_ROWS, ['المجموع', '1,000.00'], ['الخصم', '12%'], ['الصافي', '880.00']);

    expect(scan).toMatchObject({ discount: 120, total: 880 });
  });
});

describe('packaging', () => {
  it.each([
    { heading: 'التعبئة', text: '24', expected: { unit: null, packSize: 24 } },
    { heading: 'التعبئة', text: '1×24', expected: { unit: null, packSize: 24 } },
    { heading: 'التعبئة', text: 'كرتون', expected: { unit: 'كرتون', packSize: undefined } },
    { heading: 'الوحدة', text: 'كرتون 24', expected: { unit: 'كرتون', packSize: 24 } },
    { heading: 'العبوة', text: '500 مل', expected: { unit: '500 مل', packSize: undefined } },
  ])('is $expected for $text under $heading', ({ heading, text, expected }) => {
    const [{ unit, packSize }] = readArabic(
      ['الصنف', heading, 'الكمية', 'السعر', 'المبلغ'],
      ['عصير', text, '2', '30,000', '60,000'],
    ).lines;

    expect({ unit, packSize }).toEqual(expected);
  });

  it("multiplies a piece's price if the quantity counts cartons", () => {
    const { lines } = readArabic(
      ['الصنف', 'التعبئة', 'الكمية', 'السعر', 'المبلغ'],
      ['عصير', '24', '2', '1,250', '60,000'],
    );

    expect(lines).toMatchObject([{ qty: 2, packSize: 24, unitPrice: 30_000 }]);
  });
});

describe('the date', () => {
  beforeEach(() => void vi.setSystemTime('2027-01-11'));
  afterEach(() => void vi.useRealTimers());

  it.each([
    { text: '05-01-27', date: '2027-01-05', alternativeDate: '2027-05-01' },
    { text: '27-01-05', date: '2027-01-05', alternativeDate: undefined },
    { text: '25-03-26', date: '2026-03-25', alternativeDate: '2025-03-26' },
    { text: '27.01.05', date: '2005-01-27', alternativeDate: undefined },
    { text: '03/04/2026', date: '2026-04-03', alternativeDate: '2026-03-04' },
    { text: '03/04/2026    Due: 25/04/2026', date: '2026-04-03', alternativeDate: undefined },
    { text: '2026/04/03', date: '2026-04-03', alternativeDate: undefined },
  ])('$text is $date or $alternativeDate', ({ text, ...expected }) => {
    const { date, alternativeDate } = readText(`Date: ${text}`);

    expect({ date, alternativeDate }).toEqual(expected);
  });
});

describe('the terms of payment', () => {
  it.each(['طريقة الدفع: آجل', 'قائمة بيع آجلة', 'غير مدفوعة'])('are credit for %s', (text) => {
    expect(readArabic([text]).isUnpaid).toBe(true);
  });

  it.each(['طريقة الدفع: نقدي', 'نقدي / آجل', 'من أجل خدمتكم'])('are not credit for %s', (text) => {
    expect(readArabic([text]).isUnpaid).toBeUndefined();
  });

  it.each([
    { text: 'Payment: Credit', expected: true },
    { text: 'Payment: Credit card', expected: undefined },
  ])('give isUnpaid=$expected for $text', ({ text, expected }) => {
    expect(readText(text).isUnpaid).toBe(expected);
  });
});

describe('a short document', () => {
  it('has one line without headings or a product', () => {
    const { lines } = readText('Rice 5kg     2     15.00\nTotal              15.00');

    expect(lines).toMatchObject([{ name: 'Rice 5kg', qty: 2, unitPrice: 7.5 }]);
  });

  it('has no line if the amount is not its total', () => {
    expect(readText('Rice 5kg     2     15.00\nTotal              99.00').lines).toEqual([]);
  });

  it.each([
    { variant: 'no headings', table: 'Rice      -2    7.50    -15.00', expected: { qty: 2, unitPrice: 7.5 } },
    {
      variant: 'only an amount',
      table: 'Description    Amount\nRice           -15.00',
      expected: { qty: 1, unitPrice: 15 },
    },
    {
      variant: 'a discount as its line',
      table: 'Description    Qty    Price     Amount\nDiscount       1      -15.00    -15.00',
      expected: { qty: 1, unitPrice: 15 },
    },
  ])('is a credit note with $variant', ({ table, expected }) => {
    expect(readText(`Credit Note\n${table}`).returnedLines).toMatchObject([expected]);
  });

  it('is a credit note with a reason instead of an item', () => {
    const { returnedLines } = readArabic(
      ['إشعار دائن'],
      ['السبب', 'المبلغ'],
      ['فرق سعر', '15,000'],
      ['المجموع', '15,000'],
    );

    expect(returnedLines).toMatchObject([{ name: 'فرق سعر', qty: 1, unitPrice: 15_000 }]);
  });
});
