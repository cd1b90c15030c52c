import { sumBy, uniq } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { allocateUblTotal, convertUblInvoice, readUblFile } from '.';
import { SAMPLE_UBL_INVOICE as XML } from '../../../../common/test/sampleUblInvoice';
import { calculateInvoiceTotals, calculatePercentage, catchBusinessRuleError, toMajorUnits } from '../../domain';
import { supplierInvoiceSchema } from '../../domain/invoiceReading';

const CURRENCY = { decimals: 2 };
const SAMPLE = readUblFile(Buffer.from(XML));

/** `lines` and `adjustments` have a signed `amount` in minor units and a `vatRate`. */
function buildInvoice(lines, adjustments = [], vatRounding = 0) {
  const toText = (amount) => toMajorUnits(amount, CURRENCY);
  const parts = [...lines, ...adjustments];
  const rates = uniq(parts.map(({ vatRate }) => vatRate)).map((vatRate) => {
    const net = sumBy(parts, (part) => (part.vatRate === vatRate ? part.amount : 0));
    return { vatRate, net, vat: calculatePercentage(net, vatRate) + vatRounding };
  });
  return {
    ...SAMPLE,
    lines: lines.map(({ amount, vatRate }) => ({ ...SAMPLE.lines[0], netAmount: toText(amount), vatRate })),
    allowanceCharges: adjustments.map(({ amount, vatRate }) => ({
      isCharge: amount > 0,
      amount: toText(Math.abs(amount)),
      vatRate,
    })),
    taxSubtotals: rates.map(({ vatRate, net, vat }) => ({
      vatRate,
      taxableAmount: toText(net),
      taxAmount: toText(vat),
    })),
    totals: {
      ...SAMPLE.totals,
      allowanceAmount: toText(sumBy(adjustments, ({ amount }) => Math.max(-amount, 0))),
      chargeAmount: toText(sumBy(adjustments, ({ amount }) => Math.max(amount, 0))),
      taxAmount: toText(sumBy(rates, ({ vat }) => vat)),
      taxInclusiveAmount: toText(sumBy(rates, ({ net, vat }) => net + vat)),
    },
  };
}

function calculatePostedTotals(invoice) {
  const { lines, reversedLines, pricesIncludeVat } = allocateUblTotal(invoice, CURRENCY);
  const [main, reversed] = [lines, reversedLines].map((documentLines) => {
    const pricedLines = documentLines.map(({ amount, vatRate }) => ({
      quantity: '1',
      unitPrice: toMajorUnits(amount, CURRENCY),
      vatRate,
    }));
    return calculateInvoiceTotals({ lines: pricedLines, pricesIncludeVat, currency: CURRENCY });
  });
  return { total: main.total - reversed.total, vat: main.vat - reversed.vat };
}

it('distributes an allowance over the lines of its VAT rate', () => {
  const invoice = buildInvoice(
    [
      { amount: 3000, vatRate: '15' },
      { amount: 1000, vatRate: '15' },
      { amount: 5000, vatRate: '5' },
    ],
    [{ amount: -400, vatRate: '15' }],
  );

  expect(allocateUblTotal(invoice, CURRENCY).lines.map(({ amount }) => amount)).toEqual([2700, 900, 5000]);
});

it('imports a charge without VAT as freight', () => {
  const invoice = buildInvoice([{ amount: 3000, vatRate: '15' }], [{ amount: 500, vatRate: '0' }]);

  expect(convertUblInvoice(invoice, CURRENCY, 'en').adjustments).toEqual([{ isCharge: true, amount: '5' }]);
});

it('keeps the total of a supplier who rounds VAT another way', () => {
  expect(calculatePostedTotals(buildInvoice([{ amount: 1003, vatRate: '15' }], [], 1)).total).toBe(1154);
});

it('charges no VAT on the rounding that a total includes', () => {
  const invoice = buildInvoice([{ amount: 1000, vatRate: '15' }]);
  const totals = { ...invoice.totals, taxInclusiveAmount: '12', roundingAmount: '0.5' };

  expect(calculatePostedTotals({ ...invoice, totals })).toEqual({ total: 1200, vat: 150 });
});

it('imports a negative invoice as a return', () => {
  expect(allocateUblTotal(buildInvoice([{ amount: -1000, vatRate: '15' }]), CURRENCY)).toMatchObject({
    isReturn: true,
    total: 1150,
  });
});

describe('an invoice with a returned line and an allowance', () => {
  const invoice = buildInvoice(
    [
      { amount: 3000, vatRate: '15' },
      { amount: -1000, vatRate: '15' },
    ],
    [{ amount: -200, vatRate: '15' }],
  );

  it('lists the returned line as reversed, with its own amount', () => {
    expect(allocateUblTotal(invoice, CURRENCY).reversedLines).toMatchObject([{ amount: 1000 }]);
  });

  it('deducts the allowance from the other line', () => {
    expect(allocateUblTotal(invoice, CURRENCY)).toMatchObject({ lines: [{ amount: 2800 }], total: 2070 });
  });
});

it('refuses a prepayment invoice', () => {
  expect(() => allocateUblTotal(readUblFile(Buffer.from(XML.replace('>380<', '>386<'))), CURRENCY)).toThrow(
    'ublAdvanceInvoice',
  );
});

it("keeps the supplier's total for any mix of positive and negative lines", () => {
  const line = fc.record({
    amount: fc.integer({ min: -100_000, max: 100_000 }),
    vatRate: fc.constantFrom('0', '5', '15'),
  });

  fc.assert(
    fc.property(fc.array(line, { minLength: 1 }), (lines) => {
      const invoice = buildInvoice(lines);

      expect(toMajorUnits(calculatePostedTotals(invoice).total, CURRENCY)).toBe(
        invoice.totals.taxInclusiveAmount.replace('-', ''),
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});

it('refuses a total that differs from the sum of its lines, charges and VAT', () => {
  expect(() =>
    allocateUblTotal({ ...SAMPLE, totals: { ...SAMPLE.totals, taxInclusiveAmount: '920' } }, CURRENCY),
  ).toThrow('ublTotalsDiffer');
});

it("keeps the supplier's total and VAT for any rates, allowances and charges", () => {
  const vatRate = fc.constantFrom('0', '5', '15', '17.5');
  const lines = fc.array(fc.record({ amount: fc.integer({ min: 1000, max: 10 ** 9 }), vatRate }), { minLength: 1 });
  const charges = fc.array(fc.record({ amount: fc.nat(5000), vatRate }));

  fc.assert(
    fc.property(lines, charges, fc.nat(1000), (invoiceLines, invoiceCharges, allowance) => {
      const invoice = buildInvoice(invoiceLines, [...invoiceCharges, { ...invoiceLines[0], amount: -allowance }]);

      const { total, vat } = calculatePostedTotals(invoice);

      expect(invoice.totals).toMatchObject({
        taxInclusiveAmount: toMajorUnits(total, CURRENCY),
        taxAmount: toMajorUnits(vat, CURRENCY),
      });
    }),
    { seed: 1, numRuns: 300 },
  );
});

it('returns a valid review or throws BusinessRuleError for mutated values', () => {
  const tokens = XML.split(/(?<=>)([\d.]+)(?=<)/);
  const valueIndex = fc.nat((tokens.length - 3) / 2).map((index) => 2 * index + 1);
  const value = fc.constantFrom('', '0', '-1', '-100', '0.001', '90', '12', '9'.repeat(30));

  fc.assert(
    fc.property(fc.array(fc.tuple(valueIndex, value), { maxLength: 4 }), (entries) => {
      const valueByIndex = new Map(entries);
      const bytes = Buffer.from(tokens.map((token, index) => valueByIndex.get(index) ?? token).join(''));

      expect(() =>
        catchBusinessRuleError(() =>
          supplierInvoiceSchema.parse(convertUblInvoice(readUblFile(bytes), CURRENCY, 'en')),
        ),
      ).not.toThrow();
    }),
    { seed: 1, numRuns: 300 },
  );
});
