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

describe('draft totals', () => {
  it('add VAT and freight', () => {
    expect(calculateTotals({ freight: '١٠٠٠' }).totals).toMatchObject({ vat: 9000, total: 70_000 });
  });

  it('count an unfinished line as zero', () => {
    expect(calculateTotals({ lines: [LINE, { ...LINE, quantity: '1..' }] }).totals).toMatchObject({ subtotal: 60_000 });
  });

  it('name the line whose discount exceeds its amount', () => {
    const lines = [LINE, { ...LINE, discount: { kind: 'percent', value: '101' } }];

    expect(calculateTotals({ lines }).error).toMatchObject({ field: 'lines.1.discount.value' });
  });

  it('give a landed cost with bonus and freight and without VAT', () => {
    const { totals } = calculateTotals({ lines: [{ ...LINE, bonusQuantity: '2' }], freight: '1200' });

    expect(calculateLandedCost(totals, 0, IQD)).toBe('5100');
  });
});

it('rounds the cash that settles the rest after a dollar payment', () => {
  const draft = createDraft({ payments: [{ method: 'cash', currency: 'USD', amount: '10' }, { method: 'cash' }] });

  expect(calculateLastPayment(draft, createPricing(draft), 22_350)).toBe(7250);
});

describe('the suggested price', () => {
  it('takes VAT out of an inclusive last price', () => {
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
])('gives a price of %s at a cost of 1000 a margin of %s', (price, expected) => {
  expect(calculateMarginPercent(price, '1000')).toBe(expected);
});

describe('adding a line', () => {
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

it('converts prices and amounts but not percentages', () => {
  const draft = createDraft({ freight: '1000', discount: { kind: 'percent', value: '5' } });

  expect(convertDraftAmounts(draft, IQD, USD)).toMatchObject({
    lines: [{ unitPrice: '4' }],
    freight: '0.67',
    discount: { value: '5' },
  });
});
