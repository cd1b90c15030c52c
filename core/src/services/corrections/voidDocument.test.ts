import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { addItem, addSale, addUser, addVoid, readAccountTotals, readBatches } from '../../../test/fixtures';
import { addReturn } from '../../../test/returnFixtures';
import { closeTestShift, openTestShift } from '../../../test/shiftFixtures';
import { createTestSession } from '../../../test/testShop';
import { findVoidDetails } from '../documents';
import { defineCommand, getMasterRecord, writeDocument } from '../framework';
import { listAuditEvents } from '../users';
import { voidDocument } from './voidDocument';

const lockPeriod = defineCommand({
  permission: 'anyUser',
  inputSchema: z.string(),
  run: (context, lockDate) => writeDocument(context, 'periodLock', { closedThrough: null, lockDate }),
});

/** A shop on 16 April, with a sale of the day before. */
async function createShop() {
  const session = await createTestSession();
  const { id: itemId } = await addItem(session, { cost: '600', openingQuantity: '5' });
  const sale = await addSale(session, [{ itemId, quantity: '2' }]);
  session.platform.clock.setLocalTime('2027-04-16T10:00');
  return { session, itemId, sale };
}

it('cancels the effects on the original date', async () => {
  const { session, sale } = await createShop();

  await addVoid(session, sale.id);

  expect(await readAccountTotals(session, { from: '2027-04-15', to: '2027-04-15' })).toMatchObject({
    sales: 0,
    cashRegister: 0,
    costOfGoodsSold: 0,
  });
});

it('restores the stock', async () => {
  const { session, itemId, sale } = await createShop();

  await addVoid(session, sale.id);

  expect(await readBatches(session, itemId)).toMatchObject([{ quantityThousandths: 5000 }]);
});

it('records the reason, the user and the time', async () => {
  const { session, sale } = await createShop();

  await addVoid(await addUser(session, 'manager', { name: 'Huda' }), sale.id);

  expect(await findVoidDetails(session, sale.id)).toEqual({
    reason: 'Entered twice',
    replacement: null,
    userName: 'Huda',
    postedAt: Date.parse('2027-04-16T07:00Z'),
  });
});

it('needs a reason', async () => {
  const { session, sale } = await createShop();

  await expect(voidDocument(session, { id: 'void', documentId: sale.id, reason: ' ' })).rejects.toMatchObject({
    issues: [{ field: 'reason', code: 'required' }],
  });
});

it('is refused in a locked period', async () => {
  const { session, sale } = await createShop();
  await lockPeriod(session, '2027-04-15');

  await expect(addVoid(session, sale.id)).rejects.toMatchObject({ code: 'periodLocked' });
});

it('is refused while a return references the invoice', async () => {
  const { session, sale } = await createShop();
  await addReturn(session, sale, ['1']);

  await expect(addVoid(session, sale.id)).rejects.toMatchObject({
    code: 'voidBlockedByDocument',
    parameters: { number: 'M-R-1' },
  });
});

it('is allowed once that return is voided', async () => {
  const { session, sale } = await createShop();
  await addVoid(session, (await addReturn(session, sale, ['1'])).id);

  expect(await addVoid(session, sale.id)).toMatchObject({ target: { number: 'M-S-1' } });
});

it('is refused a second time', async () => {
  const { session, sale } = await createShop();
  await addVoid(session, sale.id);

  await expect(addVoid(session, sale.id)).rejects.toMatchObject({ code: 'alreadyVoided' });
});

it('cannot itself be voided', async () => {
  const { session, sale } = await createShop();
  const { id } = await addVoid(session, sale.id);

  await expect(addVoid(session, id)).rejects.toMatchObject({ code: 'notVoidable' });
});

describe('by a cashier', () => {
  const REQUEST = { code: 'voidingOwnSale', parameters: { number: 'M-S-2', total: '1,000', currency: 'IQD' } };

  async function createCashierSale() {
    const { session: owner, itemId, sale: ownerSale } = await createShop();
    const cashier = await addUser(owner, 'cashier');
    const shift = await openTestShift(cashier, '2000');
    return { owner, ownerSale, cashier, shift, sale: await addSale(cashier, [{ itemId, quantity: '1' }]) };
  }

  async function voidWithApproval(cashier, documentId: string) {
    const manager = await addUser(cashier, 'manager', { name: 'Huda' });
    const user = await getMasterRecord(manager.database.reader, 'user', manager.userId);
    return voidDocument(cashier, { id: 'void', documentId, reason: 'Wrong item' }, [{ ...REQUEST, user }]);
  }

  it("needs a manager's approval", async () => {
    const { cashier, sale } = await createCashierSale();

    await expect(addVoid(cashier, sale.id)).rejects.toMatchObject(REQUEST);
  });

  it("is posted under the cashier's name once approved", async () => {
    const { cashier, sale } = await createCashierSale();

    await voidWithApproval(cashier, sale.id);

    expect(await findVoidDetails(cashier, sale.id)).toMatchObject({ userName: 'Test cashier' });
  });

  it('audits the approval against the sale', async () => {
    const { owner, cashier, sale } = await createCashierSale();

    await voidWithApproval(cashier, sale.id);

    const [latestApproval] = (await listAuditEvents(owner, { event: 'approval' })).rows;
    expect(latestApproval).toMatchObject({ subject: 'M-S-2', details: { approverName: 'Huda' } });
  });

  it("is refused for another user's sale, even a visible one", async () => {
    const { owner, ownerSale } = await createCashierSale();
    const seller = await addUser(owner, 'cashier', { permissions: ['sales.create', 'documents.viewAll'] });

    await expect(voidWithApproval(seller, ownerSale.id)).rejects.toMatchObject({ code: 'permissionDenied' });
  });

  it('is refused for their own return', async () => {
    const { cashier, sale } = await createCashierSale();
    const { id } = await addReturn(cashier, sale, ['1']);

    await expect(voidWithApproval(cashier, id)).rejects.toMatchObject({ code: 'permissionDenied' });
  });

  it('is refused after the shift has closed', async () => {
    const { cashier, shift, sale } = await createCashierSale();
    await closeTestShift(cashier, shift.id, '3000');

    await expect(voidWithApproval(cashier, sale.id)).rejects.toMatchObject({ code: 'permissionDenied' });
  });
});
