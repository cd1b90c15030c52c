import { beforeEach, expect, it } from 'vitest';
import { addItem, addSale, runApproved } from '../../../test/fixtures';
import { addReturn, buildUnlinkedReturnInput } from '../../../test/returnFixtures';
import { createTestSession } from '../../../test/testShop';
import { createCurrency, updateCurrency } from '../currencies';
import { postUnlinkedSaleReturn } from './postReturn';

const YESTERDAY_IN_DOLLARS = { currency: 'USD', businessDate: '2027-04-16' };
let session;
let lines;

beforeEach(async () => {
  session = await createTestSession();
  lines = [{ itemId: (await addItem(session)).id, quantity: '1', unitPrice: '10' }];
  await createCurrency(session, { id: 'USD', decimals: 2, exchangeRate: { foreign: '1', base: '1500' } });
  session.platform.clock.setLocalTime('2027-04-17T10:00');
  await updateCurrency(session, { id: 'USD', decimals: 2, exchangeRate: { foreign: '1', base: '1450' } });
});

it('values a back-dated sale at the rate of its date', async () => {
  expect((await addSale(session, lines, YESTERDAY_IN_DOLLARS)).baseTotal).toBe(15_000);
});

it('values a back-dated return without an invoice at the rate of its date', async () => {
  const input = buildUnlinkedReturnInput(session, lines, YESTERDAY_IN_DOLLARS);

  expect((await runApproved(postUnlinkedSaleReturn, session, input)).baseTotal).toBe(15_000);
});

it("converts a back-dated return's refund at the rate of its date", async () => {
  const businessDate = '2027-04-16';
  const sale = await addSale(session, [{ ...lines[0], unitPrice: '15000' }], { businessDate });

  const { payments } = await addReturn(session, sale, ['1'], {
    businessDate,
    refund: { method: 'cash', currency: 'USD' },
  });

  expect(payments).toMatchObject([{ currency: 'USD', amount: 1000 }]);
});
