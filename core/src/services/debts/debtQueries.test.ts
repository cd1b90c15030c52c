import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import {
  getDebtTotals,
  getPartyDebts,
  getStatementSummary,
  listDebts,
  listSettleableItems,
  listStatementRows,
  offsetPartyDebts,
} from '.';
import { addDebtParty } from '../../../test/debtFixtures';
import { addCurrency, addUser, readAccountTotals } from '../../../test/fixtures';
import { createTestSession } from '../../../test/testShop';
import { ALL_DATES } from '../../domain';
import { getParty } from '../parties';

async function createShop(party = {}) {
  const shop = await addDebtParty(await createTestSession(), party);
  return { ...shop, request: { partyId: shop.partyId, currency: 'IQD', range: ALL_DATES } };
}

describe('opening balances', () => {
  it('ages a debt from its original date', async () => {
    const shop = await createShop();

    await shop.addOpeningBalance('500', { originalDate: '2026-11-01' });

    expect(await shop.readAging()).toMatchObject([{ balance: 500, buckets: { over90Days: 500 } }]);
  });

  it('posts a debt to a supplier against opening equity', async () => {
    const shop = await createShop({ type: 'supplier' });

    await shop.addOpeningBalance('500', { direction: 'out' });

    expect(await readAccountTotals(shop.session)).toMatchObject({ payable: -500, openingEquity: 500 });
  });
});

describe('the list of debts', () => {
  it('lists an overdue debtor before a larger debt that is not due', async () => {
    const ali = await createShop();
    const huda = await addDebtParty(ali.session, { name: 'Huda' });
    await ali.addCreditSale('900', { dueDate: '2027-05-01' });
    await huda.addOpeningBalance('100', { originalDate: '2027-04-01' });

    expect((await listDebts(ali.session, { direction: 'in' })).rows).toMatchObject([
      { partyName: 'Huda', amount: 100, overdue: 100 },
      { partyName: 'Ali', amount: 900, overdue: 0 },
    ]);
  });

  it('dates a debt by its oldest invoice that is still unpaid', async () => {
    const shop = await createShop();
    await shop.addCreditSale('100', { businessDate: '2027-01-05' });
    await shop.addCreditSale('200', { businessDate: '2027-03-05' });

    await shop.addReceipt('100');

    expect((await listDebts(shop.session, { direction: 'in' })).rows).toMatchObject([{ dueDate: '2027-03-05' }]);
  });

  it('finds a debtor by name', async () => {
    const ali = await createShop();
    await ali.addOpeningBalance('100');
    await (await addDebtParty(ali.session, { name: 'أحمد' })).addOpeningBalance('200');

    const { rows } = await listDebts(ali.session, { direction: 'in', searchText: 'احمد' });

    expect(rows).toMatchObject([{ amount: 200 }]);
  });

  it('lists a debt whose party has not synced, without a name', async () => {
    const shop = await createShop();
    const openingBalance = await shop.addOpeningBalance('100');
    const otherShop = await createTestSession();

    await otherShop.database.runTransaction((transaction) => transaction.write('posted_documents', [openingBalance]));

    expect((await listDebts(otherShop, { direction: 'in' })).rows).toMatchObject([{ partyName: '', amount: 100 }]);
  });

  it('continues on the next page', async () => {
    const session = await createTestSession();
    await Promise.all(range(51).map(async () => (await addDebtParty(session)).addOpeningBalance('10')));
    const { nextCursor: cursor } = await listDebts(session, { direction: 'in' });

    expect(await listDebts(session, { direction: 'in', cursor })).toMatchObject({
      rows: [{ amount: 10 }],
      nextCursor: null,
    });
  });

  it('totals the debts and their overdue parts', async () => {
    const ali = await createShop();
    await ali.addCreditPurchase('900', { dueDate: '2027-05-01' });
    await ali.addCreditPurchase('50', { businessDate: '2027-04-01', dueDate: '2027-04-10' });
    await (
      await addDebtParty(ali.session)
    ).addCreditPurchase('100', { businessDate: '2027-04-01', dueDate: '2027-04-01' });

    expect(await getDebtTotals(ali.session, 'out')).toEqual([{ currency: 'IQD', amount: 1050, overdue: 150 }]);
  });

  it('lists a customer who is also a supplier on the side of their net balance', async () => {
    const shop = await createShop();
    await shop.addCreditSale('100');
    await shop.addCreditPurchase('300');

    expect((await listDebts(shop.session, { direction: 'in' })).rows).toEqual([]);
    expect((await listDebts(shop.session, { direction: 'out' })).rows).toMatchObject([{ amount: 200 }]);
  });
});

describe('statements', () => {
  /** A sale in March, three documents from 1 to 10 April, which is the period, and a later receipt. */
  async function createPeriodStatement() {
    const shop = await createShop();
    await shop.addCreditSale('100', { businessDate: '2027-03-20' });
    await shop.addCreditSale('500', { businessDate: '2027-04-02' });
    await shop.addCreditPurchase('70', { businessDate: '2027-04-03' });
    await shop.addReceipt('200', { businessDate: '2027-04-05' });
    await shop.addReceipt('30');
    return { session: shop.session, request: { ...shop.request, range: { from: '2027-04-01', to: '2027-04-10' } } };
  }

  it("starts the running balance from the period's opening balance", async () => {
    const { session, request } = await createPeriodStatement();

    expect((await listStatementRows(session, request)).rows).toMatchObject([
      { number: 'M-S-2', amount: 500, balance: 600 },
      { number: 'M-P-1', amount: -70, balance: 530 },
      { number: 'M-RV-1', amount: -200, balance: 330 },
    ]);
  });

  it("sums the period's debits and credits", async () => {
    const { session, request } = await createPeriodStatement();

    expect(await getStatementSummary(session, request)).toEqual({
      openingBalance: 100,
      debit: 500,
      credit: 270,
      closingBalance: 330,
    });
  });

  it('omits other currencies', async () => {
    const shop = await createShop();
    await addCurrency(shop.session);
    await shop.addCreditSale('100');
    await shop.addCreditSale('7', { currency: 'USD' });

    expect((await listStatementRows(shop.session, shop.request)).rows).toMatchObject([{ balance: 100 }]);
  });

  it('omits an offset, which leaves the balance unchanged', async () => {
    const shop = await createShop();
    await shop.addCreditSale('100');
    await shop.addCreditPurchase('60');
    await offsetPartyDebts(shop.session, shop.partyId);

    expect((await listStatementRows(shop.session, shop.request)).rows).toMatchObject([
      { balance: 100 },
      { balance: 40 },
    ]);
  });

  it('continues the balance on the next page', async () => {
    const shop = await createShop();
    await Promise.all(range(51).map(() => shop.addOpeningBalance('10')));
    const { nextCursor } = await listStatementRows(shop.session, shop.request);

    const page = await listStatementRows(shop.session, { ...shop.request, cursor: nextCursor });

    expect(page).toMatchObject({ rows: [{ number: 'M-OB-51', balance: 510 }], nextCursor: null });
  });
});

describe('a user with only debts.collect', () => {
  async function createCollector() {
    const { session, request } = await createShop({ type: 'supplier' });
    return { request, collector: await addUser(session, 'cashier', { permissions: ['debts.collect'] }) };
  }

  it('is refused the payables', async () => {
    const { collector } = await createCollector();

    await expect(listDebts(collector, { direction: 'out' })).rejects.toMatchObject({ code: 'permissionDenied' });
  });

  it("is refused a supplier's statement", async () => {
    const { collector, request } = await createCollector();

    await expect(listStatementRows(collector, request)).rejects.toMatchObject({ code: 'permissionDenied' });
  });

  it("is refused a supplier's open items", async () => {
    const { collector, request } = await createCollector();

    await expect(listSettleableItems(collector, { ...request, direction: 'in' })).rejects.toMatchObject({
      code: 'permissionDenied',
    });
  });
});

describe('a cashier', () => {
  async function createSupplierDebt() {
    const { session, partyId, addCreditPurchase } = await createShop({ type: 'supplier' });
    await addCreditPurchase('300');
    return { partyId, cashier: await addUser(session, 'cashier') };
  }

  it('gets a supplier without balances', async () => {
    const { cashier, partyId } = await createSupplierDebt();

    expect((await getParty(cashier, partyId)).balances).toEqual([]);
  });

  it("is refused a supplier's aging", async () => {
    const { cashier, partyId } = await createSupplierDebt();

    await expect(getPartyDebts(cashier, partyId)).rejects.toMatchObject({ code: 'permissionDenied' });
  });
});
