import { expect, it } from 'vitest';
import { IQD, USD } from '../../../test/cartFixtures';
import { settleInvoice } from './settleInvoice';

function settleTotal(total: number, parts: object[], currency = IQD) {
  const cashPart = { method: 'cash', accountId: 'register', currency, amount: null };
  return settleInvoice({ total, currency, baseCurrency: IQD, parts: parts.map((part) => ({ ...cashPart, ...part })) });
}

it('rounds a total of 7,350 to 7,250 in cash', () => {
  expect(settleTotal(7350, [{ amount: 10_000 }])).toMatchObject({
    payments: [{ amount: 7250, rounding: -100 }],
    credits: [],
    baseRounding: 100,
  });
});

it('calculates change from the rounded total', () => {
  expect(settleTotal(7350, [{ amount: 10_000 }]).payments).toMatchObject([{ change: 2750 }]);
});

it('does not round a card payment', () => {
  expect(settleTotal(7350, [{ method: 'bank' }])).toMatchObject({ payments: [{ amount: 7350 }], baseRounding: 0 });
});

it('does not round cash when credit settles the remainder', () => {
  expect(settleTotal(7350, [{ amount: 5100 }, { method: 'credit' }])).toMatchObject({
    payments: [{ amount: 5100, rounding: 0 }],
    credits: [{ amount: 2250 }],
  });
});

it('settles one invoice in two currencies', () => {
  expect(settleTotal(22_350, [{ currency: USD, amount: 1000 }, {}]).payments).toMatchObject([
    { currency: 'USD', amount: 1000, settledAmount: 15_000 },
    { currency: 'IQD', amount: 7250, settledAmount: 7350 },
  ]);
});

it('gives change in the tendered currency by default', () => {
  expect(settleTotal(22_350, [{ currency: USD, amount: 2000 }]).payments).toMatchObject([
    { currency: 'USD', amount: 1490, change: 510 },
  ]);
});

it('gives rounded change for foreign cash in the chosen currency', () => {
  expect(settleTotal(22_350, [{ currency: USD, amount: 2000, changeCurrency: IQD }])).toMatchObject({
    payments: [
      { currency: 'USD', amount: 2000, change: 0, baseAmount: 30_000 },
      { currency: 'IQD', amount: -7750, change: 7750, baseAmount: -7750 },
    ],
    baseRounding: 100,
  });
});

it('gives change for a foreign invoice in the base currency', () => {
  expect(settleTotal(1450, [{ amount: 2000, changeCurrency: IQD }], USD)).toMatchObject({
    payments: [
      { currency: 'USD', amount: 2000 },
      { currency: 'IQD', amount: -8250 },
    ],
    baseRounding: 0,
  });
});

it('refuses cash below the amount due', () => {
  expect(() => settleTotal(7350, [{ amount: 7000 }])).toThrow(/paymentsBelowTotal.*"difference":"250"/);
});

it('refuses a card payment above the total', () => {
  expect(() => settleTotal(7350, [{ method: 'bank', amount: 8000 }])).toThrow(/paymentsAboveTotal/);
});
