import { describe, expect, it } from 'vitest';
import { correctSale, correctWith, editFirstLine } from '../../../../test/correctionFixtures';
import { addChequeEvent, addDebtParty, CHEQUE_INPUT } from '../../../../test/debtFixtures';
import { addBankAccount, addVoid, readAccountTotals, readBatches } from '../../../../test/fixtures';
import { addReturn } from '../../../../test/returnFixtures';
import { repairOnBothDevices, workOffline } from '../../../../test/reviewEntryFixtures';
import { createSyncedShop } from '../../../../test/syncedShop';
import { clearCheque } from '../../cheques';
import { postReceipt } from '../../debts';
import { listReviewEntries, previewReviewRepair } from '../reviewEntries';

/** The host changes a cash sale of 4 at 1,000 while the client takes `quantity` of them back. */
async function changeReturnedSale(changeSale, quantity = '4') {
  const shop = await createSyncedShop();
  const sale = await shop.sellItem(shop.host, '4');
  await workOffline(
    shop,
    (host) => changeSale(host, sale.id),
    (client) => addReturn(client, sale, [quantity]),
  );
  return { ...shop, sale };
}

function editLine(fields) {
  return (session, saleId) => correctSale(session, saleId, { editCart: editFirstLine(fields) });
}

describe('a sale that one device voids while another takes it back', () => {
  it('is listed with its return', async () => {
    const { client } = await changeReturnedSale(addVoid);

    expect(await listReviewEntries(client)).toMatchObject([
      { kind: 'outdatedSource', source: { number: 'M-S-1' }, replacement: null, dependents: [{ number: 'A-R-1' }] },
    ]);
  });

  it('previews the stock and the cash of its repair', async () => {
    const { host } = await changeReturnedSale(addVoid);
    const [entry] = await listReviewEntries(host);

    expect(await previewReviewRepair(host, entry)).toMatchObject({
      voided: [{ number: 'A-R-1' }],
      stock: [{ quantityThousandths: -4000 }],
      money: [{ amount: 4000 }],
    });
  });

  it('leaves 10 in stock and no cash after its repair', async () => {
    const shop = await changeReturnedSale(addVoid);

    await repairOnBothDevices(shop);

    expect(await readBatches(shop.host, shop.item.id)).toMatchObject([{ quantityThousandths: 10_000 }]);
    expect((await readAccountTotals(shop.host)).cashRegister).toBe(0);
    expect(await listReviewEntries(shop.host)).toEqual([]);
  });

  it('is no longer listed after the sale is issued again', async () => {
    const { host, sale } = await changeReturnedSale(addVoid);

    await correctSale(host, sale.id);

    expect(await listReviewEntries(host)).toEqual([]);
  });
});

describe('a sale that one device corrects while another takes some back', () => {
  it.each([{ quantity: '2' }, { customPrice: { value: '800', currency: 'IQD' } }])(
    'is listed if the correction sets %o',
    async (fields) => {
      const { host } = await changeReturnedSale(editLine(fields), '3');

      expect(await listReviewEntries(host)).toMatchObject([
        { kind: 'outdatedSource', replacement: { number: 'M-S-2' } },
      ]);
    },
  );

  it('is not listed if the correction still covers the return', async () => {
    const { host } = await changeReturnedSale(editLine({ quantity: '5' }), '3');

    expect(await listReviewEntries(host)).toEqual([]);
  });
});

describe('a cheque that one device clears', () => {
  /** The host changes the receipt of a cheque of 500, which paid a debt of 500. */
  async function changeClearedCheque(changeReceipt) {
    const shop = await createSyncedShop();
    const { partyId, addOpeningBalance, addReceipt } = await addDebtParty(shop.host);
    const { id: accountId } = await addBankAccount(shop.host);
    await addOpeningBalance('500');
    const { id: chequeId } = await addReceipt('500', CHEQUE_INPUT);
    await workOffline(
      shop,
      (host) => changeReceipt(host, chequeId, partyId),
      (client) => addChequeEvent(client, clearCheque, chequeId, { accountId }),
    );
    return shop;
  }

  it('loses its clearance in the repair, if another device voided it', async () => {
    const shop = await changeClearedCheque(addVoid);

    await repairOnBothDevices(shop);

    expect(await readAccountTotals(shop.host)).toMatchObject({ bank: 0, chequesReceivable: 0, receivable: 500 });
  });

  it('is cleared for its new amount in the repair, if another device corrected it', async () => {
    const shop = await changeClearedCheque((host, chequeId, partyId) =>
      correctWith(host, chequeId, postReceipt, { ...CHEQUE_INPUT, partyId, amount: '400' }),
    );

    await repairOnBothDevices(shop);

    expect(await readAccountTotals(shop.host)).toMatchObject({ bank: 400, chequesReceivable: 0, receivable: 100 });
    expect(await listReviewEntries(shop.host)).toEqual([]);
  });
});
