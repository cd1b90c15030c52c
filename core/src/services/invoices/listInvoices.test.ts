import { expect, it } from 'vitest';
import { addChequeEvent, CHEQUE_INPUT, createDebtFixtures } from '../../../test/debtFixtures';
import { addItem, addParty, addPurchase, addSale, addUser, addVoid } from '../../../test/fixtures';
import { closeTestShift, openTestShift } from '../../../test/shiftFixtures';
import { createTestSession } from '../../../test/testShop';
import { ALL_DATES } from '../../domain';
import { bounceCheque } from '../cheques';
import { listInvoices } from '.';

/** M-S-1 is paid, M-S-2 overdue, M-S-3 not yet due, M-S-4 voided and by the manager, and M-P-1 unpaid. */
async function createShop() {
  const session = await createTestSession();
  const manager = await addUser(session, 'manager');
  const { id: itemId } = await addItem(session, { isService: true });
  const { id: partyId } = await addParty(session);
  const lines = [{ itemId, quantity: '1', unitPrice: '1000' }];
  const credit = { partyId, payments: [{ method: 'credit' }] };
  await addSale(session, lines);
  await addSale(session, lines, { ...credit, businessDate: '2027-04-01', dueDate: '2027-04-14' });
  await addSale(session, lines, { ...credit, businessDate: '2027-04-02', dueDate: '2027-04-15' });
  await addVoid(session, (await addSale(manager, lines, credit)).id);
  await addPurchase(session, lines, { ...credit, externalNumber: 'INV-77' });
  return { session, manager, partyId, lines, credit };
}

async function listNumbers(session, search) {
  return (await listInvoices(session, search)).rows.map((row) => row.number);
}

it.each([
  { search: {}, expectedNumbers: ['M-P-1', 'M-S-4', 'M-S-1', 'M-S-3', 'M-S-2'] },
  { search: { type: 'purchase' }, expectedNumbers: ['M-P-1'] },
  { search: { status: 'paid' }, expectedNumbers: ['M-S-1'] },
  { search: { status: 'unpaid' }, expectedNumbers: ['M-P-1', 'M-S-3', 'M-S-2'] },
  { search: { status: 'overdue' }, expectedNumbers: ['M-S-2'] },
  { search: { status: 'voided' }, expectedNumbers: ['M-S-4'] },
  { search: { range: { from: '2027-04-02', to: '2027-04-14' } }, expectedNumbers: ['M-S-3'] },
  { search: { status: 'unpaid', range: { from: '2027-04-01', to: '2027-04-01' } }, expectedNumbers: ['M-S-2'] },
  { search: { searchText: '1' }, expectedNumbers: ['M-P-1', 'M-S-1'] },
  { search: { searchText: 's-١' }, expectedNumbers: ['M-S-1'] },
  { search: { searchText: ' M-S-3 ', status: 'unpaid' }, expectedNumbers: ['M-S-3'] },
  { search: { searchText: 'inv-77' }, expectedNumbers: ['M-P-1'] },
  { search: { searchText: "علي '%" }, expectedNumbers: [] },
])('filters by $search', async ({ search, expectedNumbers }) => {
  const { session } = await createShop();

  expect(await listNumbers(session, search)).toEqual(expectedNumbers);
});

it('filters by party', async () => {
  const { session, partyId } = await createShop();

  expect(await listNumbers(session, { partyId, type: 'sale' })).toEqual(['M-S-4', 'M-S-3', 'M-S-2']);
});

it('filters unpaid invoices by party', async () => {
  const { session, lines, credit } = await createShop();
  const { id: partyId } = await addParty(session, { name: 'Huda' });
  await addSale(session, lines, { ...credit, partyId });

  expect((await listInvoices(session, { partyId, status: 'unpaid' })).rows).toMatchObject([
    { number: 'M-S-5', openAmount: 1000 },
  ]);
});

it('filters unpaid invoices by user', async () => {
  const { session, manager, lines, credit } = await createShop();
  await addSale(manager, lines, credit);

  expect(await listNumbers(session, { userId: manager.userId, status: 'unpaid' })).toEqual(['M-S-5']);
});

it('lowers the open amounts by a receipt', async () => {
  const { session, partyId } = await createShop();

  await createDebtFixtures(session, partyId).addReceipt('1400');

  expect((await listInvoices(session, { type: 'sale', status: 'unpaid' })).rows).toMatchObject([
    { number: 'M-S-3', openAmount: 600 },
  ]);
});

it('lists an invoice as unpaid again after its cheque bounces', async () => {
  const { session, partyId } = await createShop();
  const cheque = await createDebtFixtures(session, partyId).addReceipt('2000', CHEQUE_INPUT);

  await addChequeEvent(session, bounceCheque, cheque.id);

  expect(await listNumbers(session, { type: 'sale', status: 'unpaid' })).toEqual(['M-S-3', 'M-S-2']);
});

it('filters by user', async () => {
  const { session, manager } = await createShop();

  expect(await listNumbers(session, { userId: manager.userId })).toEqual(['M-S-4']);
});

it("lists only a cashier's own invoices of the open shift", async () => {
  const { session, lines } = await createShop();
  const cashier = await addUser(session, 'cashier');
  const shift = await openTestShift(cashier, '1000');
  await addSale(cashier, lines);
  await closeTestShift(cashier, shift.id, '2000');
  await openTestShift(cashier, '2000');
  await addSale(cashier, lines);
  await addSale(session, lines);

  expect(await listNumbers(cashier, {})).toEqual(['M-S-6']);
});

it.each([
  { status: undefined, expectedNumbers: ['M-S-4', 'M-S-1', 'M-S-3', 'M-S-2'] },
  { status: 'unpaid', expectedNumbers: ['M-S-3', 'M-S-2'] },
])('continues on a second page with status $status', async ({ status, expectedNumbers }) => {
  const { session, lines, credit } = await createShop();
  for (let count = 0; count < 49; count++) await addSale(session, lines, credit);

  const { nextCursor } = await listInvoices(session, { status, range: ALL_DATES });

  expect(await listNumbers(session, { status, range: ALL_DATES, cursor: nextCursor })).toEqual(expectedNumbers);
});
