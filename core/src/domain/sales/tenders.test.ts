import { describe, expect, it } from 'vitest';
import { IQD, USD } from '../../../test/cartFixtures';
import { appendAmountKey, findRemainderTender, listQuickAmounts, selectSplitTenders } from './tenders';

it.each([
  { text: '', key: '000', currency: IQD, expected: '0' },
  { text: '0', key: '5', currency: IQD, expected: '5' },
  { text: '', key: '.', currency: USD, expected: '0.' },
  { text: '1.5', key: '.', currency: USD, expected: '1.5' },
  { text: '1.25', key: '5', currency: USD, expected: '1.25' },
  { text: '999999999999', key: '000', currency: IQD, expected: '999999999999' },
])('returns $expected for the text $text and the key $key', ({ text, key, currency, expected }) => {
  expect(appendAmountKey(text, key, currency)).toBe(expected);
});

it.each([
  { due: 32_250, expected: [35_000, 40_000, 50_000] },
  { due: 5000, expected: [10_000, 20_000, 25_000] },
  { due: 14_500, expected: [15_000, 20_000, 25_000] },
  { due: 78_500, expected: [80_000, 100_000] },
  { due: 0, expected: [] },
])('suggests the cash amounts $expected for an amount due of $due', ({ due, expected }) => {
  expect(listQuickAmounts(due, 'IQD')).toEqual(expected);
});

describe('split payment', () => {
  const payable = { total: 10_000, currency: IQD, baseCurrency: IQD };
  const createTender = (method: string, amountText = '') => ({ method, accountId: '', currency: IQD, amountText });
  const cash = createTender('cash', '6000');
  const bank = createTender('bank');
  const credit = createTender('credit');

  it('assigns the remainder to credit for a known customer', () => {
    expect(findRemainderTender([cash, bank, credit], cash, true)).toBe(credit);
  });

  it('assigns the remainder to the card without a customer', () => {
    expect(findRemainderTender([cash, bank, credit], cash, false)).toBe(bank);
  });

  it('assigns the remainder to the selected tender', () => {
    expect(findRemainderTender([cash, bank, credit], bank, true)).toBe(bank);
  });

  it('omits the remainder when the entered amounts cover the total', () => {
    const fullCash = createTender('cash', '20000');

    expect(selectSplitTenders(payable, [fullCash, bank, credit], credit)).toEqual([fullCash]);
  });
});
