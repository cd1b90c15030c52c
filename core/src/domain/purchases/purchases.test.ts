import { describe, expect, it } from 'vitest';
import {
  addDraftLine,
  buildDraftPricing,
  calculateDraftTotals,
  calculateLandedCost,
  calculateLastPayment,
  calculateMarginPercent,
  convertDraftAmounts,
  draftLineSchema,
  purchaseDraftSchema,
  suggestPurchasePrice,
} from '.';

const IQD = { id: 'IQD', decimals: 0, exchangeRate: { foreign: '1', base: '1' }, cashIncrement: 250 };
const USD = { id: 'USD', decimals: 2, exchangeRate: { foreign: '1', base: '1500' }, cashIncrement: 1 };
const LINE = draftLineSchema.parse({ itemId: 'water', quantity: '10', unitPrice: '6000' });
const ITEM = { taxClass: 'standard', cost: '400' };

function createDraft(fields = {}) {
  return purchaseDraftSchema.parse({ id: 'draft', lines: [LINE], ...fields });
}

function createPricing(draft = createDraft()) {
  return buildDraftPricing(draft, { currencies: [IQD, USD], baseCurrency: IQD, settings: { vatRate: '15' } });
}

function calculateTotals(fields) {
  const draft = createDraft(fields);
  return calculateDraftTotals(draft, createPricing(draft), new Map([['water', ITEM]]));
}

describe('calculateDraftTotals', () => {
  it('adds VAT to the total', () => {
    expect(calculateTotals({}).totals).toMatchObject({ vat: 9000, total: 69_000 });
  });

  it('adds freight without VAT', () => {
    expect(calculateTotals({ freight: '١٠٠٠' }).totals).toMatchObject({ vat: 9000, total: 70_000 });
  });

  it('counts a line with an invalid quantity as zero', () => {
    expect(calculateTotals({ lines: [LINE, { ...LINE, quantity: '1..' }] }).totals).toMatchObject({ subtotal: 60_000 });
  });

  it('reports the field of the line whose discount exceeds its amount', () => {
    const lines = [LINE, { ...LINE, discount: { kind: 'percent', value: '101' } }];

    expect(calculateTotals({ lines }).error).toMatchObject({ field: 'lines.1.discount.value' });
  });

  it('gives the landed cost as net plus freight, over the paid and bonus quantity', () => {
    const { totals } = calculateTotals({ lines: [{ ...LINE, bonusQuantity: '2' }], freight: '1200' });

    expect(calculateLandedCost(totals, 0, IQD)).toBe('5100');
  });
});

it('rounds the cash that settles the remainder after a dollar payment', () => {
  const draft = createDraft({ payments: [{ method: 'cash', currency: 'USD', amount: '10' }, { method: 'cash' }] });

  expect(calculateLastPayment(draft, createPricing(draft), 22_350)).toBe(7250);
});

describe('suggestPurchasePrice', () => {
  it('excludes VAT from a VAT-inclusive last price', () => {
    const lastPurchase = {
      unitPrice: '6900',
      unitFactor: '12',
      currency: 'IQD',
      pricesIncludeVat: true,
      vatRate: '15',
    };

    expect(suggestPurchasePrice(ITEM, { factor: '1' }, lastPurchase, createPricing())).toBe('500');
  });

  it("falls back to the item's cost", () => {
    expect(suggestPurchasePrice(ITEM, { factor: '12' }, null, createPricing())).toBe('4800');
  });
});

it.each([
  ['1500', '33.3'],
  ['800', '-25'],
  ['0', null],
])('calculates the margin of a price of %s over a cost of 1000 as %s', (price, expected) => {
  expect(calculateMarginPercent(price, '1000')).toBe(expected);
});

describe('addDraftLine', () => {
  it('adds to the quantity of the same batch', () => {
    const { lines } = addDraftLine([{ ...LINE, expiryDate: '6.2028' }], {
      ...LINE,
      quantity: '1',
      expiryDate: '2028-06-30',
    });

    expect(lines).toMatchObject([{ quantity: '11' }]);
  });

  it('appends another lot of the same item', () => {
    expect(addDraftLine([{ ...LINE, lotNumber: 'A' }], LINE).lineIndex).toBe(1);
  });
});

describe('convertDraftAmounts', () => {
  const draft = createDraft({ freight: '1000', discount: { kind: 'percent', value: '5' } });

  it('converts prices and amounts', () => {
    expect(convertDraftAmounts(draft, IQD, USD)).toMatchObject({ lines: [{ unitPrice: '4' }], freight: '0.67' });
  });

  it('leaves a percentage discount unchanged', () => {
    expect(convertDraftAmounts(draft, IQD, USD).discount).toEqual({ kind: 'percent', value: '5' });
  });
});
