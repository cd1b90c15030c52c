import { expect, it } from 'vitest';
import { runWithNewId, setUsdRate } from '../../../test/accountFixtures';
import { addDebtParty } from '../../../test/debtFixtures';
import { addCurrency, addUser, addVoid, readAccountTotals } from '../../../test/fixtures';
import { addDevice, copyMissingData } from '../../../test/secondDevice';
import { createTestSession } from '../../../test/testShop';
import type { Session } from '../framework';
import { getParty } from '../parties';
import { getPartyDebts, postCurrencyOffset } from '.';

/** Ali owes `debt` IQD, and has an advance of 100 USD that he paid at 1,500. The rate is now 1,520. */
async function createShop(debt: string) {
  const shop = await addDebtParty(await createTestSession());
  await addCurrency(shop.session);
  await shop.addCreditSale(debt);
  await shop.addReceipt('100', { currency: 'USD' });
  await setUsdRate(shop.session, '1520');
  return shop;
}

async function readDraft(session: Session, partyId: string) {
  return (await getPartyDebts(session, partyId)).currencyOffset;
}

async function postDraftOffset(session: Session, partyId: string) {
  return runWithNewId(postCurrencyOffset, session, await readDraft(session, partyId));
}

async function readBalances(session: Session, partyId: string) {
  return (await getParty(session, partyId)).balances;
}

it('clears the dollars against a larger dinar debt', async () => {
  const { session, partyId } = await createShop('200000');

  await postDraftOffset(session, partyId);

  expect(await readBalances(session, partyId)).toEqual([{ currency: 'IQD', amount: 48_000 }]);
});

it('posts the change of rate since the advance as an exchange loss', async () => {
  const { session, partyId } = await createShop('200000');

  await postDraftOffset(session, partyId);

  expect(await readAccountTotals(session)).toMatchObject({ receivable: 48_000, exchangeDifferences: 2000 });
});

it('clears a smaller dinar debt exactly, without an approval of the rounding', async () => {
  const { session, partyId } = await createShop('10000');
  const clerk = await addUser(session, 'cashier', { permissions: ['debts.pay'] });

  await postCurrencyOffset(clerk, { id: 'offset', ...(await readDraft(clerk, partyId)) });

  expect(await readBalances(session, partyId)).toEqual([{ currency: 'USD', amount: -9342 }]);
});

it('refuses more than a balance', async () => {
  const { session, partyId } = await createShop('200000');
  const input = { id: 'offset', ...(await readDraft(session, partyId)), creditAmount: '100.01' };

  await expect(postCurrencyOffset(session, input)).rejects.toMatchObject({
    code: 'offsetAboveBalance',
    field: 'creditAmount',
  });
});

it("requires a confirmation of amounts far from the shop's rate", async () => {
  const { session, partyId } = await createShop('200000');
  const input = { id: 'offset', ...(await readDraft(session, partyId)), debtAmount: '15200' };

  await expect(postCurrencyOffset(session, input)).rejects.toMatchObject({ code: 'voucherRateChanged' });
});

it('restores both balances when it is voided', async () => {
  const { session, partyId } = await createShop('200000');

  await addVoid(session, (await postDraftOffset(session, partyId)).id);

  expect(await readBalances(session, partyId)).toEqual([
    { currency: 'IQD', amount: 200_000 },
    { currency: 'USD', amount: -10_000 },
  ]);
});

it('counts once when two offline devices post it', async () => {
  const { session, partyId } = await createShop('200000');
  const otherDevice = await addDevice(session);
  await postDraftOffset(session, partyId);
  await postDraftOffset(otherDevice, partyId);

  await copyMissingData(otherDevice, session);

  expect(await readBalances(session, partyId)).toEqual([{ currency: 'IQD', amount: 48_000 }]);
});
