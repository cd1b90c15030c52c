import { describe, expect, it } from 'vitest';
import { correctSale, editFirstLine } from '../../../test/correctionFixtures';
import { addChequeEvent, addDebtParty, CHEQUE_INPUT, createDebtFixtures } from '../../../test/debtFixtures';
import { addItem, addParty, addPurchase, addSale, addUser, addVoid } from '../../../test/fixtures';
import { addPartyMerge, addUndo, exchangeData } from '../../../test/mergeFixtures';
import { APRIL, readCells } from '../../../test/reportFixtures';
import { addReturn } from '../../../test/returnFixtures';
import { addDevice, readCollection } from '../../../test/secondDevice';
import { createTestSession } from '../../../test/testShop';
import { verifyLedger } from '../../database';
import { bounceCheque } from '../cheques';
import { getStatementSummary } from '../debts';
import { listDocuments } from '../documents';
import type { Session } from '../framework';
import { getParty, searchParties } from '../parties';
import { previewPartyMerge, previewUndoMerge } from '.';

/** Ali owes 10,000 on M-S-1, and his duplicate Abu Hasan owes 4,000 on M-S-2. */
async function createShop() {
  const session = await createTestSession();
  const kept = await addDebtParty(session, { name: 'Ali', type: 'customer' });
  const duplicate = await addDebtParty(session, { name: 'Abu Hasan', type: 'customer', phone: '07701234567' });
  await kept.addCreditSale('10000');
  const sale = await duplicate.addCreditSale('4000');
  return { session, kept, duplicate, sale, merge: () => addPartyMerge(session, duplicate.partyId, kept.partyId) };
}

async function readBalances(session: Session, searchText = '') {
  const { rows } = await searchParties(session, { searchText });
  return Object.fromEntries(rows.map(({ party, balances }) => [party.name, balances[0]?.amount ?? 0]));
}

describe('mergeParties', () => {
  it('previews both balances and their sum', async () => {
    const { session, kept, duplicate } = await createShop();

    const preview = await previewPartyMerge(session, { sourceId: duplicate.partyId, targetId: kept.partyId });

    expect(preview).toMatchObject({
      source: { balances: [{ amount: 4_000 }] },
      target: { balances: [{ amount: 10_000 }] },
      merged: { party: { name: 'Ali', phone: '07701234567' }, balances: [{ amount: 14_000 }], documentCount: 2 },
    });
  });

  it('leaves one party with both debts and both invoices', async () => {
    const { session, kept, merge } = await createShop();

    await merge();

    expect(await readBalances(session)).toEqual({ Ali: 14_000 });
    expect(await kept.readOpenAmounts()).toEqual({ 'M-S-1': 10_000, 'M-S-2': 4_000 });
    expect((await listDocuments(session, { partyId: kept.partyId })).rows).toHaveLength(2);
    expect(await verifyLedger(session.database)).toEqual([]);
  });

  it('has one statement and one aging', async () => {
    const { session, kept, duplicate, merge } = await createShop();
    await duplicate.addReceipt('1000');

    await merge();

    const statement = await getStatementSummary(session, { partyId: kept.partyId, currency: 'IQD', range: APRIL });
    expect(statement).toMatchObject({ debit: 14_000, credit: 1_000, closingBalance: 13_000 });
    expect(await kept.readAging()).toMatchObject([{ partyName: 'Ali', buckets: { days0To30: 13_000 } }]);
  });

  it('changes no posted document', async () => {
    const { session, merge } = await createShop();
    const documents = await readCollection(session, 'posted_documents');

    await merge();

    expect((await readCollection(session, 'posted_documents')).slice(0, -1)).toEqual(documents);
  });

  it('finds the kept party by the name and the ID of the duplicate', async () => {
    const { session, duplicate, merge } = await createShop();

    await merge();

    expect(await readBalances(session, 'hasan')).toEqual({ Ali: 14_000 });
    expect((await getParty(session, duplicate.partyId)).party.name).toBe('Ali');
  });

  it('reports the sales and the cost of both under one customer', async () => {
    const { session, duplicate, merge } = await createShop();
    const { id: itemId } = await addItem(session);
    await addPurchase(session, [{ itemId, quantity: '10', unitPrice: '600' }]);
    await addSale(session, [{ itemId, quantity: '2' }], { partyId: duplicate.partyId });

    await merge();

    expect((await readCells(session, 'sales-by-customer', ['customer', 'netSales', 'profit']))[0]).toEqual([
      'Ali',
      16_000,
      14_800,
    ]);
    expect(await verifyLedger(session.database)).toEqual([]);
  });

  it('settles the invoices of one with the advance of the other', async () => {
    const { kept, duplicate, merge } = await createShop();
    await duplicate.addReceipt('7000');

    await merge();

    expect(await kept.readOpenAmounts()).toEqual({ 'M-S-1': 7_000 });
  });

  it('reopens the debts under the kept party when a cheque of the duplicate bounces', async () => {
    const { session, duplicate, merge } = await createShop();
    const cheque = await duplicate.addReceipt('4000', CHEQUE_INPUT);
    await merge();

    await addChequeEvent(session, bounceCheque, cheque.id);

    expect(await readBalances(session)).toEqual({ Ali: 14_000 });
    expect(await verifyLedger(session.database)).toEqual([]);
  });

  it('posts a sale that still names the duplicate to the kept party', async () => {
    const { kept, duplicate, merge } = await createShop();
    await merge();

    expect((await duplicate.addCreditSale('500')).party?.id).toBe(kept.partyId);
  });

  it('voids an invoice of the duplicate', async () => {
    const { session, sale, merge } = await createShop();
    await merge();

    await addVoid(session, sale.id);

    expect(await readBalances(session)).toEqual({ Ali: 10_000 });
  });

  it('makes a customer and a supplier one party with both roles', async () => {
    const { session, kept } = await createShop();
    const supplier = await addParty(session, { name: 'Ali Trading', type: 'supplier' });

    await addPartyMerge(session, supplier.id, kept.partyId);

    expect((await getParty(session, kept.partyId)).party.type).toBe('both');
  });

  it('refuses a party that is merged away', async () => {
    const { session, kept, duplicate, merge } = await createShop();
    await merge();

    await expect(addPartyMerge(session, kept.partyId, duplicate.partyId)).rejects.toMatchObject({
      code: 'alreadyMerged',
    });
  });

  it('refuses a cashier', async () => {
    const { session, kept, duplicate } = await createShop();

    const merge = addPartyMerge(await addUser(session, 'cashier'), duplicate.partyId, kept.partyId);

    await expect(merge).rejects.toMatchObject({ code: 'permissionDenied' });
  });
});

describe('on two devices', () => {
  it('counts what an offline device posts to the duplicate', async () => {
    const { session, duplicate, merge } = await createShop();
    const offline = await addDevice(session);
    await merge();
    await createDebtFixtures(offline, duplicate.partyId).addReceipt('1500');

    await exchangeData(session, offline);

    expect([await readBalances(session), await readBalances(offline)]).toEqual([{ Ali: 12_500 }, { Ali: 12_500 }]);
    expect([await verifyLedger(session.database), await verifyLedger(offline.database)]).toEqual([[], []]);
  });

  it('keeps the target of the earlier of two opposite merges', async () => {
    const { session, kept, duplicate, merge } = await createShop();
    const offline = await addDevice(session);
    await merge();
    offline.platform.clock.advanceBy(60_000);
    await addPartyMerge(offline, kept.partyId, duplicate.partyId);

    await exchangeData(session, offline);

    expect([await readBalances(session), await readBalances(offline)]).toEqual([{ Ali: 14_000 }, { Ali: 14_000 }]);
    expect(await verifyLedger(offline.database)).toEqual([]);
  });

  it('follows a chain of merges to its end', async () => {
    const { session, kept, merge } = await createShop();
    const last = await addParty(session, { name: 'Ali Hasan' });
    const offline = await addDevice(session);
    await merge();
    await addPartyMerge(offline, kept.partyId, last.id);

    await exchangeData(session, offline);

    expect(await readBalances(offline)).toEqual({ 'Ali Hasan': 14_000 });
    expect(await verifyLedger(offline.database)).toEqual([]);
  });

  it('undoes at once a merge that both devices posted', async () => {
    const { session, kept, duplicate, merge } = await createShop();
    const offline = await addDevice(session);
    const { id: mergeId } = await merge();
    await addPartyMerge(offline, duplicate.partyId, kept.partyId);
    await exchangeData(session, offline);

    await addUndo(session, mergeId);

    expect(await readBalances(session)).toEqual({ Ali: 10_000, 'Abu Hasan': 4_000 });
  });
});

describe('undoMerge', () => {
  it('previews the two balances, and changes nothing', async () => {
    const { session, merge } = await createShop();

    const preview = await previewUndoMerge(session, (await merge()).id);

    expect(preview.after).toMatchObject([{ balances: [{ amount: 10_000 }] }, { balances: [{ amount: 4_000 }] }]);
    expect(await readBalances(session)).toEqual({ Ali: 14_000 });
  });

  it('gives back the advance that the merge had allocated', async () => {
    const { session, kept, duplicate, merge } = await createShop();
    await duplicate.addReceipt('7000');

    await addUndo(session, (await merge()).id);

    expect(await kept.readOpenAmounts()).toEqual({ 'M-S-1': 10_000 });
    expect(await duplicate.readOpenAmounts()).toEqual({ 'M-RV-1': -3_000 });
    expect(await verifyLedger(session.database)).toEqual([]);
  });

  it('removes the phone number that the kept party took', async () => {
    const { session, kept, merge } = await createShop();

    await addUndo(session, (await merge()).id);

    expect((await getParty(session, kept.partyId)).party.phone).toBe('');
  });

  it('leaves a receipt from after the merge with the kept party, and reopens the invoice that it paid', async () => {
    const { session, kept, duplicate, merge } = await createShop();
    const { id: mergeId } = await merge();
    await kept.addReceipt('14000');

    await addUndo(session, mergeId);

    expect(await readBalances(session)).toEqual({ Ali: -4_000, 'Abu Hasan': 4_000 });
    expect(await duplicate.readOpenAmounts()).toEqual({ 'M-S-2': 4_000 });
    expect(await verifyLedger(session.database)).toEqual([]);
  });

  it('gives the duplicate the return of its invoice', async () => {
    const { session, sale, merge } = await createShop();
    const { id: mergeId } = await merge();
    await addReturn(session, sale, ['0.5']);
    expect(await readBalances(session)).toEqual({ Ali: 12_000 });

    await addUndo(session, mergeId);

    expect(await readBalances(session)).toEqual({ Ali: 10_000, 'Abu Hasan': 2_000 });
  });

  it('gives the duplicate the correction of its invoice', async () => {
    const { session, sale, merge } = await createShop();
    const { id: mergeId } = await merge();
    await correctSale(session, sale.id, { editCart: editFirstLine({ quantity: '2' }) });
    expect(await readBalances(session)).toEqual({ Ali: 18_000 });

    await addUndo(session, mergeId);

    expect(await readBalances(session)).toEqual({ Ali: 10_000, 'Abu Hasan': 8_000 });
    expect(await verifyLedger(session.database)).toEqual([]);
  });
});
