import { expect, it } from 'vitest';
import { addDebtParty } from '../../../test/debtFixtures';
import { createTestSession } from '../../../test/testShop';
import { saveLockDate } from '../fiscalYears';
import { getStatementSummary } from '.';

async function createShop() {
  return addDebtParty(await createTestSession());
}

it('is in the statement from its own date', async () => {
  const { session, partyId, addOpeningBalance, addCreditSale, addReceipt } = await createShop();
  await addOpeningBalance('100000', { originalDate: '2026-09-01' });
  await addCreditSale('100000', { businessDate: '2026-11-05' });
  await addReceipt('110000', { businessDate: '2026-12-20' });

  const range = { from: '2026-01-01', to: '2026-12-20' };

  expect(await getStatementSummary(session, { partyId, currency: 'IQD', range })).toMatchObject({
    closingBalance: 90_000,
  });
});

it('is booked on the first open date if its own is locked', async () => {
  const { session, addOpeningBalance } = await createShop();
  await saveLockDate(session, { lockDate: '2026-12-31' });

  expect(await addOpeningBalance('1000', { originalDate: '2026-09-01' })).toMatchObject({
    businessDate: '2027-01-01',
    originalDate: '2026-09-01',
  });
});

it('is booked today if it is not due yet', async () => {
  const { addOpeningBalance } = await createShop();

  expect(await addOpeningBalance('1000', { originalDate: '2027-06-01' })).toMatchObject({ businessDate: '2027-04-15' });
});
