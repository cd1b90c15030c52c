import { describe, expect, it } from 'vitest';
import { createArabicPage, createPage, createRecognizedPage, markAsRecognized } from '../../../test/textPages';
import { readTextLayer } from './readTextLayer';

const HEADER = 'Item        Qty    Price     Amount';

function readImageText(text, shopCurrency = undefined) {
  return readTextLayer([createRecognizedPage(text)], shopCurrency);
}

describe('misread numbers', () => {
  it('uses the alternative that makes a line add up, and marks it', () => {
    const { lines } = readImageText(`${HEADER}\nRice        2      {2|3}8.50     77.00`);

    expect(lines).toMatchObject([{ qty: 2, unitPrice: 38.5, doubtfulFields: ['unitPrice'] }]);
  });

  it('does not mark an uncertain number that adds up', () => {
    const { lines } = readImageText(`${HEADER}\nRice        2      {3|2}8.50     77.00`);

    expect(lines[0].doubtfulFields).toBeUndefined();
  });

  it('marks an uncertain name', () => {
    const { lines } = readImageText(`${HEADER}\nRi{c|s}e        2      38.50     77.00`);

    expect(lines).toMatchObject([{ name: 'Rice', doubtfulFields: ['name'] }]);
  });

  it('restores a lost decimal point', () => {
    const { lines } = readImageText(`${HEADER}\nRice        3      695       20.85`);

    expect(lines).toMatchObject([{ qty: 3, unitPrice: 6.95 }]);
  });

  it('restores the points of a price and its amount if the total shows that both were lost', () => {
    const { lines } = readImageText(`${HEADER}\nRice        2      695       1390\nTotal                        13.90`);

    expect(lines).toMatchObject([{ qty: 2, unitPrice: 6.95 }]);
  });

  it('derives a missed quantity', () => {
    const { lines } = readImageText(`${HEADER}\nRice               7.50      30.00`);

    expect(lines).toMatchObject([{ qty: 4, doubtfulFields: ['qty'] }]);
  });

  it('lets the total choose between two corrections', () => {
    const { lines } = readImageText(
      `${HEADER}\nRice        1      {2|3}5.00     35.00\nTotal                        25.00`,
    );

    expect(lines).toMatchObject([{ unitPrice: 25 }]);
  });

  it('does not change the numbers of a PDF', () => {
    const { lines } = readTextLayer([createPage(`${HEADER}\nRice        2      28.50     77.00`)]);

    expect(lines).toMatchObject([{ unitPrice: 28.5, lineTotal: 77 }]);
  });

  it('keeps a line whose name was missed', () => {
    const { lines } = readImageText(
      `${HEADER}\nRice        2      7.50      15.00\n            3      4.00      12.00`,
    );

    expect(lines[1]).toMatchObject({ name: '?', qty: 3, doubtfulFields: ['name'] });
  });
});

describe('separators', () => {
  it.each([
    { price: '1,234,50', shopCurrency: undefined, expected: 1234.5 },
    { price: '57 50', shopCurrency: undefined, expected: 57.5 },
    { price: '12,500', shopCurrency: 'KWD', expected: 12.5 },
    { price: '12.500', shopCurrency: 'IQD', expected: 12_500 },
    { price: '0,750', shopCurrency: undefined, expected: 0.75 },
    { price: '4,097750', shopCurrency: 'IQD', expected: 4_097_750 },
  ])('reads $price as $expected in a shop with $shopCurrency', ({ price, shopCurrency, expected }) => {
    const { lines } = readImageText(`${HEADER}\nRice        1      ${price.padEnd(10)}${price}`, shopCurrency);

    expect(lines).toMatchObject([{ unitPrice: expected }]);
  });
});

describe('misread labels', () => {
  function readArabicImage(rows) {
    return readTextLayer([markAsRecognized(createArabicPage(rows))]);
  }

  it('corrects a heading', () => {
    const { lines } = readArabicImage([
      ['الصنف', 'التعبنة', 'الكمية', 'السعر', 'المبلغ'],
      ['رز', '24', '2', '7.50', '15.00'],
    ]);

    expect(lines).toMatchObject([{ packSize: 24 }]);
  });

  it('finds a header whose «م» was read as a digit', () => {
    const { lines } = readArabicImage([
      ['5', 'الصنف', 'الكمية', 'السعر', 'الضريبة', 'المبلغ'],
      ['1', 'رز', '20', '86.00', '258.00', '1,978.00'],
    ]);

    expect(lines).toMatchObject([{ qty: 20, unitPrice: 86 }]);
  });

  it('does not turn a name into a similar heading', () => {
    const { lines } = readArabicImage([
      ['الصنف', 'المبلغ'],
      ['السكر', '15.00'],
    ]);

    expect(lines).toMatchObject([{ name: 'السكر' }]);
  });

  it('prefers an alternative to a year in the future', () => {
    expect(readImageText('Date: 20{9|2}6/05/22').date).toBe('2026-05-22');
  });

  it('marks an uncertain invoice number', () => {
    expect(readImageText('Invoice No: 44{7|1}1')).toMatchObject({ invoiceNo: '4471', doubtfulFields: ['invoiceNo'] });
  });
});
