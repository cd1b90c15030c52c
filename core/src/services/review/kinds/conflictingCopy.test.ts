import { describe, expect, it } from 'vitest';
import { addAccountOpening } from '../../../../test/accountFixtures';
import { addChequeEvent, addDebtParty, CHEQUE_INPUT } from '../../../../test/debtFixtures';
import { addBankAccount, addVoid, readAccountTotals } from '../../../../test/fixtures';
import { repairOnBothDevices, workOffline } from '../../../../test/reviewEntryFixtures';
import { createSyncedShop } from '../../../../test/syncedShop';
import { bounceCheque, clearCheque } from '../../cheques';
import { listReviewEntries } from '../reviewEntries';

describe('a cheque with an outcome on each device', () => {
  async function createShopWithCheque() {
    const shop = await createSyncedShop();
    const { addReceipt, addPayment } = await addDebtParty(shop.host);
    const { id: chequeId } = await addReceipt('500', CHEQUE_INPUT);
    return {
      ...shop,
      endorse: () => addPayment('500', { method: 'endorsement', endorsedChequeId: chequeId }),
      bounce: (session) => addChequeEvent(session, bounceCheque, chequeId),
      clearInNewBank: async (session) =>
        addChequeEvent(session, clearCheque, chequeId, { accountId: (await addBankAccount(session)).id }),
    };
  }

  it('is listed when its bounce lost to an endorsement', async () => {
    const shop = await createShopWithCheque();

    await workOffline(shop, shop.endorse, shop.bounce);

    expect(await listReviewEntries(shop.host)).toMatchObject([
      { kind: 'conflictingCopy', dropped: { number: 'A-CH-1' }, counted: { number: 'M-PV-1' } },
    ]);
  });

  it('is listed when it cleared in two banks', async () => {
    const shop = await createShopWithCheque();

    await workOffline(shop, shop.clearInNewBank);

    expect(await listReviewEntries(shop.host)).toMatchObject([{ kind: 'conflictingCopy', isCheque: true }]);
  });

  it('is not listed when both devices recorded a bounce', async () => {
    const shop = await createShopWithCheque();

    await workOffline(shop, shop.bounce);

    expect(await listReviewEntries(shop.host)).toEqual([]);
  });

  it('is no longer listed when the losing outcome is voided', async () => {
    const shop = await createShopWithCheque();
    await workOffline(shop, shop.endorse, shop.bounce);
    const [{ dropped }] = await listReviewEntries(shop.host);

    await addVoid(shop.host, dropped.id);

    expect(await listReviewEntries(shop.host)).toEqual([]);
  });

  it('has the later outcome after its repair', async () => {
    const shop = await createShopWithCheque();
    await workOffline(shop, shop.bounce, shop.clearInNewBank);

    await repairOnBothDevices(shop);

    expect(await readAccountTotals(shop.host)).toMatchObject({ bank: 500, chequesReceivable: 0, receivable: -500 });
  });
});

it("counts the later of a bank account's two opening balances after its repair", async () => {
  const shop = await createSyncedShop();
  const { id: accountId } = await addBankAccount(shop.host);
  await workOffline(
    shop,
    (host) => addAccountOpening(host, { accountId, amount: '1000' }),
    (client) => addAccountOpening(client, { accountId, amount: '1200' }),
  );

  await repairOnBothDevices(shop);

  expect((await readAccountTotals(shop.host)).bank).toBe(1200);
});
