import { beforeEach, expect, it } from 'vitest';
import { addItem, addParty, addSale, addUser, buildSaleInput, readAccountTotals } from '../../../test/fixtures';
import { createActivatedSession, encodeLines, importFile, previewFile } from '../../../test/spreadsheetFixtures';
import { listMasterRecords } from '../framework';
import { postQuote } from '../sales';

const BALANCE_FILE = encodeLines('الاسم,النوع,مدين,دائن', 'علي,زبون,50000,', 'مذخر النور,مورد,,80000');
const SUPPLIER_FILE = encodeLines('Supplier,Balance', 'Baghdad Foods,80000');
let session;

beforeEach(async () => {
  session = await createActivatedSession();
});

function listParties() {
  return listMasterRecords(session.database.reader, 'party');
}

it('posts opening balances once when the file is imported twice', async () => {
  await importFile(session, 'parties', BALANCE_FILE);
  await importFile(session, 'parties', BALANCE_FILE);

  expect(await readAccountTotals(session)).toMatchObject({ receivable: 50_000, payable: -80_000 });
});

it("asks which side a supplier's balance is on", async () => {
  expect((await importFile(session, 'parties', SUPPLIER_FILE)).errors).toMatchObject([{ code: 'rowBalanceAmbiguous' }]);
});

it("posts a supplier's balance on the chosen side", async () => {
  await importFile(session, 'parties', SUPPLIER_FILE, { conventions: { balance: ['credit'] } });

  expect((await readAccountTotals(session)).payable).toBe(-80_000);
});

it('prefers the balance to the turnover beside it', async () => {
  await importFile(session, 'parties', encodeLines('Customer,Debit,Credit,Balance', 'Ali,9000,4000,7000'));

  expect((await readAccountTotals(session)).receivable).toBe(7000);
});

it('takes the side of an unsigned balance from the debit and credit beside it', async () => {
  await importFile(session, 'parties', encodeLines('Supplier,Debit,Credit,Balance', 'Ali,4000,9000,5000'));

  expect((await readAccountTotals(session)).payable).toBe(-5000);
});

it('creates two parties for one name with different phones', async () => {
  await importFile(session, 'parties', encodeLines('Customer,Phone', 'Ali,07701111111', 'Ali,07702222222'));

  expect(await listParties()).toHaveLength(2);
});

it('keeps a stored phone whose leading zero the spreadsheet dropped', async () => {
  await addParty(session, { phone: '07701111111' });

  await importFile(session, 'parties', encodeLines('Name,Phone', 'Ali,7701111111'));

  expect(await listParties()).toMatchObject([{ phone: '07701111111' }]);
});

it('gives the type both to a supplier who appears in a list of customers', async () => {
  await addParty(session, { type: 'supplier', address: 'Basra' });

  await importFile(session, 'parties', encodeLines('Customer,Address', 'Ali,'));

  expect(await listParties()).toMatchObject([{ type: 'both', address: 'Basra' }]);
});

it('omits the balances of a user who cannot post them', async () => {
  const clerk = await addUser(session, 'cashier', { permissions: ['files.exchange', 'parties.manage'] });

  const { changes } = await importFile(clerk, 'parties', BALANCE_FILE);

  expect(changes[0].notice).toBe('openingNotPermitted');
  expect((await readAccountTotals(session)).receivable).toBe(0);
});

it('keeps the payment terms of a party that it updates', async () => {
  await addParty(session, { paymentTermDays: '30' });

  await importFile(session, 'parties', encodeLines('Name,Address', 'Ali,Karrada'));

  expect(await listParties()).toMatchObject([{ address: 'Karrada', paymentTermDays: 30 }]);
});

it('updates a party whose only change is its payment terms', async () => {
  await addParty(session, { paymentTermDays: '30' });

  await importFile(session, 'parties', encodeLines('الاسم,أيام السداد', 'Ali,٤٥'));

  expect(await listParties()).toMatchObject([{ paymentTermDays: 45 }]);
});

it.each(['1.5', '366', '-1', '2 months'])('rejects a row with payment terms of %s', async (text) => {
  const file = encodeLines('Customer,Payment terms (days)', `Ali,${text}`);

  const { errors } = await previewFile(session, 'parties', file);

  expect(errors).toMatchObject([{ row: 2, field: 'paymentTermDays', code: 'invalidPaymentTerm' }]);
});

it('posts no opening balance for a party that has a sale', async () => {
  const [item, party] = [await addItem(session), await addParty(session)];
  await addSale(session, [{ itemId: item.id, quantity: '1' }], { partyId: party.id });

  const { changes } = await importFile(session, 'parties', encodeLines('Name,Address,Owes us', 'Ali,Karrada,5000'));

  expect(changes).toMatchObject([{ notice: 'balanceHasHistory', openingBalances: [] }]);
});

it('posts the opening balance of a party whose only document has no ledger effects', async () => {
  const [item, party] = [await addItem(session), await addParty(session)];
  await postQuote(session, buildSaleInput(session, [{ itemId: item.id, quantity: '1' }], { partyId: party.id }));

  await importFile(session, 'parties', encodeLines('Name,Owes us', 'Ali,5000'));

  expect((await readAccountTotals(session)).receivable).toBe(5000);
});

it("books a balance on the file's date, without a question for each row", async () => {
  await importFile(session, 'parties', encodeLines('Customer,Debit,Date', 'Ali,50000,2019-09-01'));

  expect(await readAccountTotals(session, { from: '2019-09-01', to: '2019-09-01' })).toMatchObject({
    receivable: 50_000,
  });
});
