import { beforeEach, describe, expect, it } from 'vitest';
import { addAccountOpening } from '../../../test/accountFixtures';
import {
  addCurrency,
  addItem,
  addParty,
  addPurchase,
  addUser,
  addVoid,
  readAccountTotals,
  readBatches,
} from '../../../test/fixtures';
import { createTestSession } from '../../../test/testShop';
import { getItems } from '../items';
import { createId, runWrite, saveMasterRecord } from '../framework';
import { findLastPurchase, listPerishableItemIds, postPurchase } from '.';

let session;
let item;
let line;

beforeEach(async () => {
  session = await createTestSession({ vatRate: '15' });
  await addAccountOpening(session, { amount: '1000000' });
  item = await addItem(session);
  line = { itemId: item.id, quantity: '10', unitPrice: '6000' };
});

function postUnconfirmed(input, userSession = session) {
  return postPurchase(userSession, {
    id: createId(session.platform),
    lines: [line],
    payments: [{ method: 'cash' }],
    ...input,
  });
}

describe('amounts', () => {
  it('adds bonus goods to the quantity and not to the cost', async () => {
    await addPurchase(session, [{ ...line, bonusQuantity: '2' }]);

    expect(await readBatches(session, item.id)).toMatchObject([{ quantityThousandths: 12_000 }]);
    expect(await readAccountTotals(session)).toMatchObject({ inventory: 60_000 });
  });

  it('reads Arabic digits', async () => {
    const purchase = await addPurchase(session, [{ ...line, quantity: '٢٫٥', unitPrice: '١٥٠٠', lotNumber: '١٢' }]);

    expect(purchase.lines).toMatchObject([{ net: 3750, allocations: [{ lotNumber: '12' }] }]);
  });

  it('distributes freight into cost by line value', async () => {
    const purchase = await addPurchase(session, [line, { ...line, unitPrice: '2000' }], { freight: '4000' });

    expect(purchase.lines).toMatchObject([{ baseCost: 63_000 }, { baseCost: 21_000 }]);
  });

  it('takes VAT out of inclusive prices', async () => {
    await addPurchase(session, [{ ...line, unitPrice: '1150' }], { pricesIncludeVat: true });

    expect(await readAccountTotals(session)).toMatchObject({ inventory: 10_000, inputVat: 1500 });
  });

  it('books no VAT for a supplier who charges none', async () => {
    expect(await addPurchase(session, [line], { chargesVat: false })).toMatchObject({ vat: 0, total: 60_000 });
  });

  it('needs the amount of a part payment', async () => {
    const input = { partyId: (await addParty(session)).id, payments: [{ method: 'cash' }, { method: 'credit' }] };

    await expect(postUnconfirmed(input)).rejects.toMatchObject({ code: 'required', field: 'payments.0.amount' });
  });

  it('names the line of a unit that no longer exists', async () => {
    await expect(postUnconfirmed({ lines: [line, { ...line, unitId: 'carton' }] })).rejects.toMatchObject({
      field: 'lines.1.unitId',
    });
  });
});

describe('a deleted record', () => {
  it('is refused as the supplier', async () => {
    const party = await addParty(session);
    await runWrite(session, (context) => saveMasterRecord(context, 'party', { ...party, isDeleted: true }));

    await expect(postUnconfirmed({ partyId: party.id })).rejects.toMatchObject({ code: 'partyDeleted' });
  });

  it('is refused as the warehouse', async () => {
    await runWrite(session, (context) =>
      saveMasterRecord(context, 'warehouse', { id: 'old', name: 'Old', isDeleted: true }),
    );

    await expect(postUnconfirmed({ warehouseId: 'old' })).rejects.toMatchObject({ field: 'warehouseId' });
  });

  it('is refused as an item', async () => {
    await runWrite(session, (context) => saveMasterRecord(context, 'item', { ...item, isDeleted: true }));

    await expect(postUnconfirmed({})).rejects.toMatchObject({ code: 'purchasedItemDeleted', field: 'lines.0.itemId' });
  });
});

describe('warnings', () => {
  it('asks before receiving expired goods', async () => {
    await expect(postUnconfirmed({ lines: [{ ...line, expiryDate: '2027-04-14' }] })).rejects.toMatchObject({
      name: 'ConfirmationRequiredError',
      code: 'receivingExpiredGoods',
      figures: [{ label: 'expiryDate', name: 'Water', value: '2027-04-14' }],
    });
  });

  it('receives goods on their expiry date', async () => {
    expect(await postUnconfirmed({ lines: [{ ...line, expiryDate: '2027-04-15' }] })).toMatchObject({
      number: 'M-P-1',
    });
  });

  it('finds a repeated supplier number in another case and script', async () => {
    const partyId = (await addParty(session)).id;
    await addPurchase(session, [line], { partyId, externalNumber: 'INV-44' });

    await expect(postUnconfirmed({ partyId, externalNumber: 'inv-٤٤' })).rejects.toMatchObject({
      code: 'supplierNumberRepeated',
      parameters: { number: 'M-P-1' },
    });
  });

  it("accepts another supplier's number", async () => {
    await addPurchase(session, [line], { partyId: (await addParty(session)).id, externalNumber: '44' });

    expect(await postUnconfirmed({ externalNumber: '44' })).toMatchObject({ number: 'M-P-2' });
  });

  it('accepts the number of a voided purchase', async () => {
    await addVoid(session, (await addPurchase(session, [line], { externalNumber: '44' })).id);

    expect(await postUnconfirmed({ externalNumber: '44' })).toMatchObject({ number: 'M-P-2' });
  });
});

describe('selling prices', () => {
  const sellingPrices = [{ unitId: 'base', retailPrice: '7500' }];

  it('are audited', async () => {
    await addPurchase(session, [{ ...line, sellingPrices }]);

    const auditRows = session.database.reader.selectFrom('documents').select('title').where('type', '=', 'audit');
    expect(await auditRows.execute()).toEqual([{ title: 'Water' }]);
  });

  it('stay unchanged when the purchase is refused', async () => {
    const input = { lines: [{ ...line, sellingPrices }], businessDate: '2030-01-01' };

    await expect(postUnconfirmed(input)).rejects.toMatchObject({ code: 'futureDate' });

    expect(await getItems(session, [item.id])).toMatchObject([{ units: [{ retailPrice: '1000' }] }]);
  });

  it('need items.manage', async () => {
    const buyer = await addUser(session, 'manager', { permissions: ['purchases.manage'] });

    await expect(postUnconfirmed({ lines: [{ ...line, sellingPrices }] }, buyer)).rejects.toMatchObject({
      code: 'permissionDenied',
    });
  });
});

describe('the last purchase', () => {
  beforeEach(async () => {
    await addPurchase(session, [line]);
  });

  it('is not a back-dated one', async () => {
    await addPurchase(session, [{ ...line, unitPrice: '5000' }], { businessDate: '2027-04-01' });

    expect(await findLastPurchase(session, item.id)).toMatchObject({ unitPrice: '6000' });
  });

  it('is not a voided one', async () => {
    await addVoid(session, (await addPurchase(session, [{ ...line, unitPrice: '5000' }])).id);

    expect(await findLastPurchase(session, item.id)).toMatchObject({ unitPrice: '6000' });
  });

  it('skips a line of free goods', async () => {
    await addPurchase(session, [
      { ...line, unitPrice: '0' },
      { ...line, unitPrice: '6500' },
    ]);

    expect(await findLastPurchase(session, item.id)).toMatchObject({ unitPrice: '6500' });
  });

  it('is hidden without costs.view', async () => {
    const buyer = await addUser(session, 'manager', { permissions: ['purchases.manage'] });

    expect(await findLastPurchase(buyer, item.id)).toBeNull();
  });
});

it('refuses a selling price above the amount limit', async () => {
  const sellingPrices = [{ unitId: item.units[0].id, retailPrice: '1000000000000000' }];

  await expect(postUnconfirmed({ lines: [{ ...line, sellingPrices }] })).rejects.toMatchObject({
    code: 'amountTooLarge',
    field: 'lines.0.sellingPrices.0.retailPrice',
  });
});

it('lists only an item that was bought with an expiry date as perishable', async () => {
  await addItem(session, { id: 'milk', name: 'Milk' });
  await addPurchase(session, [line, { ...line, itemId: 'milk', expiryDate: '2027-06-30' }]);

  expect(await listPerishableItemIds(session, [item.id, 'milk'])).toEqual(['milk']);
});

it('values a back-dated purchase at the exchange rate of its date', async () => {
  await addCurrency(session);
  const exchangeRate = { foreign: '1', base: '1400' };
  const rateChange = {
    id: 'march',
    currency: 'USD',
    exchangeRate,
    changedAt: Date.parse('2027-03-01'),
    userName: 'Ali',
  };
  await runWrite(session, (context) => saveMasterRecord(context, 'rateChange', rateChange));

  const purchase = await addPurchase(session, [line], { currency: 'USD', businessDate: '2027-03-10' });

  expect(purchase.exchangeRate).toEqual({ foreign: '1', base: '1400' });
});
