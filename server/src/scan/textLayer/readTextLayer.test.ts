import { matchPrintedTotal, scanResponseSchema } from '@retail/common/api';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createArabicPage, createPage } from '../../../test/textPages';
import { readTextLayer } from './readTextLayer';

const TABLE = `
  Item          Qty    Price    Amount
  Rice 5kg       10     7.50     75.00
  Tea             5     5.00     25.00
`;

function readText(...pageTexts) {
  return readTextLayer(pageTexts.map((text) => createPage(text)));
}

function readNames(...pageTexts) {
  return readText(...pageTexts).lines.map(({ name }) => name);
}

describe('lines', () => {
  it('reads a right-to-left table with Arabic digits', () => {
    const page = createArabicPage([
      ['م', 'اسم الصنف', 'الوحدة', 'رقم التشغيلة', 'تاريخ الصلاحية', 'الكمية', 'بونص', 'السعر', 'الإجمالي'],
      ['١', 'بنادول Extra أقراص', 'علبة', 'B27', '٢٠٢٨/٠٢', '١٢٠', '٦', '١٨٫٥٠', '٢٬٢٢٠٫٠٠'],
    ]);

    expect(readTextLayer([page]).lines).toMatchObject([
      {
        name: 'بنادول Extra أقراص',
        unit: 'علبة',
        lotNo: 'B27',
        expiry: '2028-02-29',
        qty: 120,
        bonusQty: 6,
        unitPrice: 18.5,
        lineTotal: 2220,
      },
    ]);
  });

  it('chooses the price column that gives the amount', () => {
    const page = createArabicPage([
      ['الصنف', 'الكمية', 'سعر الصيدلي', 'سعر الجمهور', 'القيمة'],
      ['شراب سعال', '4', '20.00', '25.00', '80.00'],
    ]);

    expect(readTextLayer([page]).lines).toMatchObject([{ unitPrice: 20 }]);
  });

  it.each([
    { variant: 'rates', discount: '10%  ', vat: '15%  ' },
    { variant: 'rates without a sign', discount: '10   ', vat: '15   ' },
    { variant: 'amounts', discount: '20.00', vat: '27.00' },
  ])('reads a discount and VAT printed as $variant', ({ discount, vat }) => {
    const { lines } = readText(`
      Item    Qty    Price    Disc.    VAT      Total incl. VAT
      Oil     4      50.00    ${discount}    ${vat}    207.00`);

    expect(lines).toMatchObject([{ unitPrice: 45, listPrice: 50, discount: 20, lineTotal: 180, vatRate: 15 }]);
  });

  it('finds a table without a header, with decimal commas', () => {
    const { lines } = readText(`
      1    Flour    1.250,00    2    2.500,00
      2    Salt         0,75    8        6,00`);

    expect(lines).toMatchObject([
      { name: 'Flour', qty: 2, unitPrice: 1250 },
      { name: 'Salt', qty: 8, unitPrice: 0.75 },
    ]);
  });

  it('reads a table without a quantity column with quantities of 1, until its total row', () => {
    const { lines } = readText(`
      Description     Amount
      Shelf repair     80.00
      Total            80.00
      Paid             50.00`);

    expect(lines).toMatchObject([{ name: 'Shelf repair', qty: 1, unitPrice: 80 }]);
  });

  it('keeps a line that does not add up as printed', () => {
    expect(readText(TABLE.replace('25.00', '52.00')).lines[1]).toMatchObject({ qty: 5, unitPrice: 5, lineTotal: 52 });
  });

  it('continues after a page total on a page without a header', () => {
    const names = readNames(`${TABLE}  Page total                    100.00`, '  Total 5W-40     2    30.00     60.00');

    expect(names).toEqual(['Rice 5kg', 'Tea', 'Total 5W-40']);
  });

  it('reads a lot and an expiry from a note under the name', () => {
    const { lines } = readText(`
      Item                         Qty    Price    Amount
      Amoxicillin oral syrup        10     7.50     75.00
      Batch: Lx7 Exp: 03/2029`);

    expect(lines).toMatchObject([{ name: 'Amoxicillin oral syrup', lotNo: 'Lx7', expiry: '2029-03-31' }]);
  });

  it('reads a lot and an expiry that share a column', () => {
    const { lines } = readText(`
      Item      Batch / Expiry    Qty    Price    Amount
      Syrup     LT-2026-           10     7.50     75.00
                0091
                04/01/2028`);

    expect(lines).toMatchObject([{ lotNo: 'LT-2026-0091', expiry: '2028-01-04' }]);
  });

  it('reads 10+2 as a quantity and a bonus', () => {
    expect(readText(TABLE.replace('  10', '10+2')).lines[0]).toMatchObject({ qty: 10, bonusQty: 2 });
  });

  it.each(['FOC         -', '4.00     0.00'])('reads free goods printed as "%s"', (amounts) => {
    expect(readText(`${TABLE}  Milk            2     ${amounts}`).lines[2]).toMatchObject({ qty: 2, unitPrice: 0 });
  });

  it('does not read a pack size as a quantity and a price', () => {
    const { lines } = readText(`
      Item    Qty    Packing     Price    Amount
      Oil     4      12 x 400    20.00     80.00`);

    expect(lines).toMatchObject([{ qty: 4, unitPrice: 20 }]);
  });

  it('compounds two discount rates', () => {
    const { lines } = readText(`
      Item    Qty    Price    Disc 1 %    Disc 2 %    Net
      Oil     4      20.00    10          5           68.40`);

    expect(lines).toMatchObject([{ qty: 4, unitPrice: 17.1 }]);
  });

  it("reads 7.500 by the shop's currency if the invoice names none", () => {
    const page = createPage(`
      Item    Qty    Price    Amount
      Oil     10     7.500    75.000`);

    expect(readTextLayer([page], 'IQD').lines).toMatchObject([{ unitPrice: 7500 }]);
  });

  it('reads a receipt that prints quantity × price under each name', () => {
    const { lines } = readText(`
      Receipt

      Basmati rice 5kg
      2 × 34.50          69.00
      Tea bags
      3 × 11.50          34.50`);

    expect(lines).toMatchObject([
      { name: 'Basmati rice 5kg', qty: 2, unitPrice: 34.5 },
      { name: 'Tea bags', qty: 3, unitPrice: 11.5 },
    ]);
  });
});

describe('returned goods', () => {
  it('reads a negative line', () => {
    expect(readText(`${TABLE}  Milk           -2     4.00     -8.00`).returnedLines).toMatchObject([
      { name: 'Milk', qty: 2, lineTotal: 8 },
    ]);
  });

  it('reads the lines under a heading of returns', () => {
    expect(
      readText(`${TABLE}\n\n\n  Returns\n\n\n\n  Milk            2     4.00      8.00`).returnedLines,
    ).toMatchObject([{ name: 'Milk' }]);
  });

  it('reads every line of a credit note as returned', () => {
    expect(readText(`Credit note no: CN-4\n${TABLE}`)).toMatchObject({
      lines: [],
      returnedLines: [{ name: 'Rice 5kg' }, { name: 'Tea' }],
    });
  });

  it("reads a credit note's number instead of the original invoice's", () => {
    expect(readText(`Original invoice no: A-9\nCredit note no: CN-4\n${TABLE}`).invoiceNo).toBe('CN-4');
  });

  it('ignores a mention of credit notes below the lines', () => {
    expect(readText(`${TABLE}\n\n\nCredit note requests within 7 days`).returnedLines).toEqual([]);
  });
});

describe('names', () => {
  it('joins a name that wraps below its numbers', () => {
    const names = readNames(`
      Item                  Qty    Price    Amount
      Extra virgin olive      2     9.00     18.00
      oil 750 ml
      Tea                     5     5.00     25.00`);

    expect(names).toEqual(['Extra virgin olive oil 750 ml', 'Tea']);
  });

  it('joins a name that is centred around its numbers', () => {
    const names = readNames(`
      Item                  Qty    Price    Amount
      Tea                     5     5.00     25.00
      Extra virgin olive
^                             2     9.00     18.00
^     oil 750 ml`);

    expect(names).toEqual(['Tea', 'Extra virgin olive oil 750 ml']);
  });

  it('takes the name above the numbers on a receipt', () => {
    const names = readNames(`
      Item    Qty    Unit price    Amount
      Extra virgin olive oil 750 ml
                2          9.00     18.00
      Tea
                5          5.00     25.00`);

    expect(names).toEqual(['Extra virgin olive oil 750 ml', 'Tea']);
  });

  it('removes row numbers that touch the names', () => {
    expect(readNames(TABLE.replace('  Rice', '1 Rice').replace('  Tea', '2 Tea'))).toEqual(['Rice 5kg', 'Tea']);
  });
});

describe('number, date and supplier', () => {
  it.each([
    { heading: 'Tax No: 3001\nInvoice No.: Gs/26/0193', expected: 'Gs/26/0193' },
    { heading: 'Invoice number    Customer\nA-0007            551', expected: 'A-0007' },
    { heading: '# INV-17', expected: 'INV-17' },
    { heading: 'INV-17', expected: 'INV-17' },
    { heading: 'Phone No. 0770123', expected: null },
  ])('reads the number $expected from $heading', ({ heading, expected }) => {
    expect(readText(`${heading}\n${TABLE}`).invoiceNo).toBe(expected);
  });

  it.each([
    { heading: 'Due date: 03/07/2026\nDate: 03/06/2026', expected: '2026-06-03' },
    { heading: 'Due date: 03/21/2026\nDate: 03/06/2026', expected: '2026-03-06' },
    { heading: 'Currency: USD\nDate: 03/06/2026', expected: '2026-03-06' },
  ])('reads the date $expected from $heading', ({ heading, expected }) => {
    expect(readText(`${heading}\n${TABLE}`).date).toBe(expected);
  });

  it('reads an Arabic letterhead', () => {
    const page = createArabicPage([
      ['العميل', 'مؤسسة الأمل'],
      ['مذخر الرافدين'],
      ['رقم القائمة: 8841', '5 تشرين الأول 2026', 'دينار عراقي'],
    ]);

    expect(readTextLayer([page])).toMatchObject({
      invoiceNo: '8841',
      date: '2026-10-05',
      supplierName: 'مذخر الرافدين',
      currency: 'IQD',
    });
  });
});

describe('totals', () => {
  it('reads the discount, the VAT and the total', () => {
    const scan = readText(`${TABLE}
      Subtotal         100.00
      Discount         -20.00
      VAT 15%           12.00
      Total             92.00`);

    expect(scan).toMatchObject({ discount: 20, vat: 12, total: 92 });
  });

  it.each(['خصم من المنبع', 'ضريبة الخصم والإضافة', 'الخصم تحت حساب الضريبة', 'خصم أ.ت.ص', 'ضريبة الاستقطاع'])(
    'reads %s as withheld tax',
    (label) => {
      const page = createArabicPage([
        ['الصنف', 'الكمية', 'السعر', 'القيمة'],
        ['أرز', '10', '10.00', '100.00'],
        ['المجموع', '100.00'],
        ['الضريبة', '14.00'],
        [label, '1.00'],
        ['الصافي', '113.00'],
      ]);

      expect(readTextLayer([page])).toMatchObject({ discount: null, vat: 14, withheldTax: 1, total: 114 });
    },
  );

  it('distinguishes a discount from withheld tax', () => {
    const scan = readText(`${TABLE}
      Subtotal                     100.00
      Discount                     -20.00
      VAT 15%                       12.00
      Withholding tax 5%            -4.00
      Total after withholding tax   88.00`);

    expect(scan).toMatchObject({ discount: 20, vat: 12, withheldTax: 4, total: 92 });
  });

  it('keeps a total that is printed before the withheld tax', () => {
    const scan = readText(`${TABLE}
      VAT 15%           15.00
      Total            115.00
      WHT 1%             1.00`);

    expect(scan).toMatchObject({ vat: 15, withheldTax: 1, total: 115 });
  });

  it('reads a delivery charge', () => {
    const scan = readText(`${TABLE}
      Subtotal         100.00
      Delivery           9.00
      Total            109.00`);

    expect(scan).toMatchObject({ freight: 9, total: 109 });
  });

  it('excludes the previous balance from the total', () => {
    const scan = readText(`${TABLE}
      Net total           100.00
      Previous balance    450.00
      Grand total         550.00`);

    expect(scan.total).toBe(100);
  });

  it('does not read the subtotal as the total when a charge has an unknown label', () => {
    const scan = readText(`${TABLE}
      Subtotal         100.00
      Sundries           9.00
      Total            109.00`);

    expect(matchPrintedTotal(scan)).toBeNull();
  });
});

it('returns a valid response for arbitrary cells', () => {
  const cell = fc.oneof(
    fc.constantFrom('Item', 'Qty', 'Price', 'Total', 'VAT', 'الخصم', 'Tea', '', '0', '1', '-2', '2.50', '5', '150%'),
    fc.string({ unit: 'grapheme', maxLength: 4 }),
  );
  const header = fc.shuffledSubarray(['Item', 'Qty', 'Price', 'Total', 'VAT', 'Discount'], { minLength: 3 });

  fc.assert(
    fc.property(
      header,
      fc.array(fc.array(cell, { minLength: 3, maxLength: 6 }), { maxLength: 6 }),
      (headings, rows) => {
        scanResponseSchema.parse(readTextLayer([createArabicPage([headings, ...rows])]));
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});
