import { removeDirectionMarks } from '@retail/common/text';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  addCurrency,
  addItem,
  addParty,
  addPurchase,
  addSale,
  addUser,
  addVoid,
  buildSaleInput,
  runApproved,
} from '../../../test/fixtures';
import { createPrintContext, listSectionRows, updateShopSettings } from '../../../test/printFixtures';
import { addReturn } from '../../../test/returnFixtures';
import { closeTestShift, openTestShift } from '../../../test/shiftFixtures';
import { createTestSession } from '../../../test/testShop';
import { postReceipt } from '../debts';
import { postQuote } from '../sales';
import { createId } from '../framework';
import { recordBlindCount } from '../shifts';
import { loadPrintable } from './printableDocuments';
import { saveSaudiQrSetting } from './printerSettings';

let session;
let context;
let water;
let party;

beforeEach(async () => {
  session = await createTestSession();
  context = await createPrintContext(session);
  water = await addItem(session);
  party = await addParty(session);
});

function sellWater(quantity: string, input = {}) {
  return addSale(session, [{ itemId: water.id, quantity }], input);
}

function sellOnCredit(quantity: string) {
  return sellWater(quantity, { partyId: party.id, payments: [{ method: 'credit' }] });
}

function loadDocument({ id }) {
  return loadPrintable(context, { kind: 'document', id });
}

async function listRows(document) {
  return listSectionRows(await loadDocument(document));
}

describe('an invoice', () => {
  it('shows the tendered cash and the change', async () => {
    const sale = await sellWater('3', { payments: [{ method: 'cash', amount: '5000' }] });

    expect(await listRows(sale)).toEqual(['Total: 3,000 IQD', 'Cash: 5,000', 'Change: 2,000']);
  });

  it('adds VAT on the taxable lines above the total', async () => {
    await updateShopSettings(session, { vatRate: '15', pricesIncludeVat: false });
    const bread = await addItem(session, { name: 'Bread', retailPrice: '500', taxClass: 'exempt' });
    const sale = await addSale(session, [
      { itemId: water.id, quantity: '10' },
      { itemId: bread.id, quantity: '1' },
    ]);

    expect(await listRows(sale)).toEqual([
      'Subtotal: 10,500',
      'Taxable amount: 10,000',
      'VAT 15%: 1,500',
      'Total: 12,000 IQD',
      'Cash: 12,000',
    ]);
  });

  it('shows included VAT below the total', async () => {
    await updateShopSettings(session, { vatRate: '25', pricesIncludeVat: true });

    expect(await listRows(await sellWater('1'))).toEqual([
      'Total: 1,000 IQD',
      'Taxable amount: 800',
      'Includes VAT 25%: 200',
      'Cash: 1,000',
    ]);
  });

  it('lists the lot and expiry date of a line', async () => {
    await addPurchase(session, [
      { itemId: water.id, quantity: '5', unitPrice: '500', lotNumber: 'L-7', expiryDate: '2028-01-31' },
    ]);

    const { lines } = await loadDocument(await sellWater('1'));

    expect(lines[0].details.map(removeDirectionMarks)).toEqual(['Lot L-7 Exp.\u00A02028-01-31']);
  });

  it('is marked once it is voided', async () => {
    const sale = await sellWater('1');
    await addVoid(session, sale.id);

    expect((await loadDocument(sale)).marks).toEqual(['voided']);
  });

  it('is refused to a cashier who may not see it', async () => {
    const sale = await sellWater('1');
    context.session = await addUser(session, 'cashier');

    await expect(loadDocument(sale)).rejects.toMatchObject({ code: 'permissionDenied' });
  });
});

describe("the customer's balance", () => {
  it('ignores documents that were posted after the invoice', async () => {
    await sellOnCredit('2');
    const sale = await sellOnCredit('3');
    await sellOnCredit('7');

    expect((await listRows(sale)).slice(-2)).toEqual([
      'Previous balance (you owe): 2,000 IQD',
      'New balance (you owe): 5,000 IQD',
    ]);
  });

  it('decreases with a return', async () => {
    const saleReturn = await addReturn(session, await sellOnCredit('3'), ['1']);

    expect((await listRows(saleReturn)).slice(-2)).toEqual([
      'Previous balance (you owe): 3,000 IQD',
      'New balance (you owe): 2,000 IQD',
    ]);
  });

  it('is omitted from a quote', async () => {
    await sellOnCredit('2');
    const quote = await postQuote(
      session,
      buildSaleInput(session, [{ itemId: water.id, quantity: '1' }], { partyId: party.id }),
    );

    expect(await listRows(quote)).toEqual(['Total: 1,000 IQD']);
  });

  it('becomes a credit on a voucher that overpays in another currency', async () => {
    await addCurrency(session);
    await sellOnCredit('10');
    const voucher = await runApproved(postReceipt, session, {
      id: createId(session.platform),
      partyId: party.id,
      amount: '10',
      currency: 'USD',
      debtCurrency: 'IQD',
    });

    expect(await listRows(voucher)).toEqual([
      'Amount: 10.00 USD',
      'Counted as: 15,000 IQD',
      'Previous balance (you owe): 10,000 IQD',
      'New balance (in your favour): 5,000 IQD',
    ]);
  });
});

describe('the Saudi QR code', () => {
  it('needs a tax number', async () => {
    await expect(saveSaudiQrSetting(session, true)).rejects.toMatchObject({ code: 'qrNeedsTaxNumber' });
  });

  it('is off by default', async () => {
    await updateShopSettings(session, { taxNumber: '310122393500003' });

    expect((await loadDocument(await sellWater('1'))).qrText).toBeUndefined();
  });

  it('has the business date of a back-dated sale', async () => {
    await updateShopSettings(session, { taxNumber: '310122393500003' });
    await saveSaudiQrSetting(session, true);

    const { qrText } = await loadDocument(await sellWater('1', { businessDate: '2027-04-10' }));

    expect(atob(qrText)).toContain('2027-04-10T');
  });
});

it("prints a closed shift's report", async () => {
  const shift = await openTestShift(session, '10000');
  await sellWater('3');
  await sellOnCredit('2');
  await closeTestShift(session, shift.id, '12500');

  expect(listSectionRows(await loadPrintable(context, { kind: 'shift', id: shift.id }))).toEqual([
    'Invoices: 2',
    'Cash: 3,000',
    'Card or bank: 0',
    'On credit: 2,000',
    'Total sales: 5,000',
    'Opening cash: 10,000',
    'Sale (1): 3,000',
    'Expected cash: 13,000',
    'Counted cash: 12,500',
    'Cash short: −500',
  ]);
});

it("reports a cashier's first count when the shift closed with another", async () => {
  const cashier = await addUser(session, 'cashier');
  const { id } = await openTestShift(cashier, '10000');
  await recordBlindCount(cashier, { shiftId: id, counts: [{ currency: 'IQD', counted: '15000' }] });
  await closeTestShift(cashier, id, '10000');

  expect(listSectionRows(await loadPrintable(context, { kind: 'shift', id }))).toContain(
    'First count · Test cashier: 15,000',
  );
});

it("omits a supplier's balance from the voucher of a user who only collects debts", async () => {
  const { id: partyId } = await addParty(session, { type: 'supplier' });
  const cashier = await addUser(session, 'cashier', { permissions: ['shifts.operate', 'debts.collect'] });
  await openTestShift(cashier);
  const { id } = await postReceipt(cashier, { id: createId(session.platform), partyId, amount: '500' });

  const rows = listSectionRows(await loadPrintable({ ...context, session: cashier }, { kind: 'document', id }));

  expect(rows).toEqual(['Amount: 500 IQD']);
});
