import { describe, expect, it } from 'vitest';
import { addExpense, getCashRegisterId, readMoneyBalance, runWithNewId } from '../../../../test/accountFixtures';
import { correctSale, editFirstLine } from '../../../../test/correctionFixtures';
import { readAccountTotals } from '../../../../test/fixtures';
import { repairOnBothDevices, workOffline } from '../../../../test/reviewEntryFixtures';
import { createSyncedShop } from '../../../../test/syncedShop';
import { getVatPosition, postOpeningVat, postVatSettlement } from '../../accounts';
import { authorizeUser, runWrite, writeDocument } from '../../framework';
import { listReviewEntries } from '../reviewEntries';

const PERIOD_END = '2027-04-15';

function payVat(amount: number) {
  return async (session) => {
    const input = { periodEnd: PERIOD_END, accountId: await getCashRegisterId(session), amount: String(amount) };
    return runWithNewId(postVatSettlement, session, input);
  };
}

/** As schema version 2 stored it: with the `deduplicationKey` of the first settlement. */
function payKeyedVat(amount: number) {
  return async (session) => {
    const { user } = await authorizeUser(session, 'anyUser');
    const account = { id: await getCashRegisterId(session), type: 'cashRegister', name: '' };
    return runWrite(session, (context) =>
      writeDocument({ ...context, user }, 'vatSettlement', {
        deduplicationKey: 'vatSettlement:000001',
        previousId: null,
        periodEnd: PERIOD_END,
        outputVat: amount,
        inputVat: 0,
        movement: { account, currency: 'IQD', amount: -amount, baseAmount: -amount },
      }),
    );
  };
}

/** VAT of 100,000 is due. */
async function payOnBothDevices(payOnHost, payOnClient) {
  const shop = await createSyncedShop();
  await runWithNewId(postOpeningVat, shop.host, { direction: 'payable', amount: '100000' });
  await workOffline(shop, payOnHost, payOnClient);
  return shop;
}

async function readVatDue(session) {
  return (await getVatPosition(session, PERIOD_END)).vatDue;
}

describe('VAT that two devices pay', () => {
  it('counts both payments, and lists nothing', async () => {
    const { host } = await payOnBothDevices(payVat(60_000), payVat(30_000));

    expect(await readVatDue(host)).toBe(10_000);
    expect(await listReviewEntries(host)).toEqual([]);
  });

  it('keeps both VAT accounts right', async () => {
    const shop = await createSyncedShop();
    await addExpense(shop.host, { amount: '11500', vatRate: '15' });
    await runWithNewId(postOpeningVat, shop.host, { direction: 'payable', amount: '6000' });
    await workOffline(shop, payVat(3000), payVat(1000));

    expect(await readAccountTotals(shop.host)).toMatchObject({ outputVat: -2000, inputVat: 1500 });
  });

  it('is listed as entered twice if the amounts are equal', async () => {
    const { host } = await payOnBothDevices(payVat(100_000), payVat(100_000));

    expect(await listReviewEntries(host)).toMatchObject([{ kind: 'repeatedEntry', repeat: { number: 'A-V-1' } }]);
  });
});

describe('a VAT payment that schema version 2 dropped', () => {
  it('stays dropped, and is listed', async () => {
    const { host } = await payOnBothDevices(payKeyedVat(60_000), payKeyedVat(30_000));

    expect(await readVatDue(host)).toBe(40_000);
    expect(await listReviewEntries(host)).toMatchObject([{ kind: 'droppedPayment', payment: { total: 30_000 } }]);
  });

  it('counts once after its repair', async () => {
    const shop = await payOnBothDevices(payKeyedVat(60_000), payKeyedVat(30_000));

    await repairOnBothDevices(shop);

    expect(await readVatDue(shop.host)).toBe(10_000);
    expect(await readMoneyBalance(shop.client)).toBe(-30_000);
    expect(await listReviewEntries(shop.host)).toEqual([]);
  });
});

describe('the refund of an overruled correction', () => {
  /** On the day after the host's cash sale of 4 at 1,000, both devices correct it to 3. The client refunds 1,000. */
  async function correctOnBothDevices(hostAnswer) {
    const shop = await createSyncedShop();
    const sale = await shop.sellItem(shop.host, '4');
    for (const { platform } of [shop.host, shop.client]) platform.clock.setLocalTime('2027-04-16T09:00');
    const correctWithAnswer = (moneyAnswer) => (session) =>
      correctSale(session, sale.id, { editCart: editFirstLine({ quantity: '3' }), moneyAnswer });
    await workOffline(shop, correctWithAnswer(hostAnswer), correctWithAnswer('settledNow'));
    return shop;
  }

  it('moves to the register that paid it after its repair', async () => {
    const shop = await correctOnBothDevices('recordedWrongly');

    await repairOnBothDevices(shop);

    expect([await readMoneyBalance(shop.host), await readMoneyBalance(shop.client)]).toEqual([4000, -1000]);
    expect(await listReviewEntries(shop.host)).toEqual([]);
  });

  it('is a correction difference after its repair, if both devices paid it', async () => {
    const shop = await correctOnBothDevices('settledNow');

    await repairOnBothDevices(shop);

    expect(await readAccountTotals(shop.host)).toMatchObject({ cashRegister: 2000, correctionDifferences: 1000 });
    expect(await listReviewEntries(shop.host)).toEqual([]);
  });
});
