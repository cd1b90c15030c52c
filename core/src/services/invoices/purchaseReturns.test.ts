import { expect, it } from 'vitest';
import {
  addItem,
  addParty,
  addPurchase,
  addSale,
  addUser,
  readAccountTotals,
  readBatches,
  runApproved,
} from '../../../test/fixtures';
import { addReturn, buildReturnInput, buildUnlinkedReturnInput } from '../../../test/returnFixtures';
import { createTestSession } from '../../../test/testShop';
import { getReturnDraft, getUnlinkedReturnDraft, postPurchaseReturn, postUnlinkedPurchaseReturn } from '.';

async function createShop() {
  const session = await createTestSession();
  const { id: itemId } = await addItem(session);
  const { id: partyId } = await addParty(session);
  const buyOnCredit = (line, input = {}) =>
    addPurchase(session, [{ itemId, quantity: '10', ...line }], {
      partyId,
      payments: [{ method: 'credit' }],
      ...input,
    });
  return { session, itemId, buyOnCredit };
}

it('removes goods at their purchase cost', async () => {
  const { session, buyOnCredit } = await createShop();
  await buyOnCredit({ unitPrice: '1000' });
  const purchase = await buyOnCredit({ unitPrice: '2000' });

  await addReturn(session, purchase, ['5']);

  expect(await readAccountTotals(session)).toMatchObject({ inventory: 20_000, costOfGoodsSold: 0 });
});

it('reduces the payable by the purchase price', async () => {
  const { session, buyOnCredit } = await createShop();
  await buyOnCredit({ unitPrice: '1000' });
  const purchase = await buyOnCredit({ unitPrice: '2000' });

  await addReturn(session, purchase, ['5']);

  expect(await readAccountTotals(session)).toMatchObject({ payable: -20_000 });
});

it('spreads the refund over bonus goods', async () => {
  const { session, buyOnCredit } = await createShop();
  const purchase = await buyOnCredit({ unitPrice: '6000', bonusQuantity: '2' });

  const returns = [await addReturn(session, purchase, ['1']), await addReturn(session, purchase, ['11'])];

  expect(returns).toMatchObject([
    { number: 'M-D-1', total: 5000 },
    { number: 'M-D-2', total: 55_000 },
  ]);
});

it('shows the refund for one unit in the draft of a line with bonus goods', async () => {
  const { session, buyOnCredit } = await createShop();
  const purchase = await buyOnCredit({ unitPrice: '6000', bonusQuantity: '2' });

  const { invoice } = await getReturnDraft(session, { invoiceId: purchase.id });

  expect(invoice.lines).toMatchObject([{ unitPrice: '5000' }]);
});

it('moves the freight of returned goods to cost of goods sold', async () => {
  const { session, buyOnCredit } = await createShop();
  const purchase = await buyOnCredit({ unitPrice: '1000' }, { freight: '2000' });

  await addReturn(session, purchase, ['5']);

  expect(await readAccountTotals(session)).toMatchObject({ payable: -7000, inventory: 6000, costOfGoodsSold: 1000 });
});

it('needs approval to return more than is left of the batch', async () => {
  const { session, itemId, buyOnCredit } = await createShop();
  const purchase = await buyOnCredit({ unitPrice: '500', lotNumber: 'A', expiryDate: '2027-05-31' });
  await buyOnCredit({ unitPrice: '500' });
  await addSale(session, [{ itemId, quantity: '8' }]);

  await expect(postPurchaseReturn(session, buildReturnInput(session, purchase, ['3']))).rejects.toMatchObject({
    name: 'ApprovalRequiredError',
    code: 'returnExceedsStock',
    figures: [{ label: 'stock', name: 'Water', before: '2', value: '-1' }],
  });
});

it('does not show a purchase to a user who may only return sales', async () => {
  const { session, buyOnCredit } = await createShop();
  const { id: invoiceId } = await buyOnCredit({ unitPrice: '500' });

  await expect(getReturnDraft(await addUser(session, 'cashier'), { invoiceId })).rejects.toMatchObject({
    code: 'permissionDenied',
  });
});

it('removes goods without an invoice at the average cost', async () => {
  const { session, itemId, buyOnCredit } = await createShop();
  await buyOnCredit({ unitPrice: '1000' });
  await buyOnCredit({ unitPrice: '2000' });

  await runApproved(
    postUnlinkedPurchaseReturn,
    session,
    buildUnlinkedReturnInput(session, [{ itemId, quantity: '2', unitPrice: '1200' }]),
  );

  expect(await readAccountTotals(session)).toMatchObject({
    cashRegister: 2400,
    inventory: 27_000,
    costOfGoodsSold: 600,
  });
});

it('removes goods without an invoice from the batch that is named, in any digits', async () => {
  const { session, itemId, buyOnCredit } = await createShop();
  const batch = { lotNumber: 'B12', expiryDate: '2027-06-30' };
  await buyOnCredit({ unitPrice: '1000', lotNumber: 'A', expiryDate: '2027-05-31' });
  await buyOnCredit({ unitPrice: '1000', ...batch });

  await runApproved(
    postUnlinkedPurchaseReturn,
    session,
    buildUnlinkedReturnInput(session, [{ itemId, quantity: '10', unitPrice: '1000', ...batch, lotNumber: 'B١٢' }]),
  );

  expect(await readBatches(session, itemId)).toMatchObject([{ lotNumber: 'A', quantityThousandths: 10_000 }]);
});

it('removes expired goods first when no batch is named', async () => {
  const { session, itemId, buyOnCredit } = await createShop();
  await buyOnCredit({ unitPrice: '1000', lotNumber: 'VALID', expiryDate: '2027-05-31' });
  await buyOnCredit({ unitPrice: '1000', lotNumber: 'EXPIRED', expiryDate: '2027-03-31' });
  const input = buildUnlinkedReturnInput(session, [{ itemId, quantity: '10', unitPrice: '1000' }]);

  await runApproved(postUnlinkedPurchaseReturn, session, input);

  expect(await readBatches(session, itemId)).toMatchObject([{ lotNumber: 'VALID', quantityThousandths: 10_000 }]);
});

it('starts a draft without an invoice from a batch', async () => {
  const { session, itemId } = await createShop();
  const batch = { itemId, warehouseId: 'basement', lotNumber: 'A', expiryDate: null, quantityThousandths: 2500 };

  expect(await getUnlinkedReturnDraft(session, { batch })).toMatchObject({
    warehouseId: 'basement',
    lines: [{ itemId, lotNumber: 'A', quantity: '2.5' }],
  });
});

it("applies the VAT rate and the VAT-inclusive prices of a supplier's credit note", async () => {
  const { session, itemId } = await createShop();
  const lines = [{ itemId, quantity: '1', unitPrice: '1050', vatRate: '5' }];
  const input = buildUnlinkedReturnInput(session, lines, { pricesIncludeVat: true });

  expect(await runApproved(postUnlinkedPurchaseReturn, session, input)).toMatchObject({ net: 1000, vat: 50 });
});

it("stores the number of a supplier's credit note", async () => {
  const { session, itemId } = await createShop();
  const lines = [{ itemId, quantity: '1', unitPrice: '1050' }];
  const input = buildUnlinkedReturnInput(session, lines, { externalNumber: 'CN-7' });

  expect(await runApproved(postUnlinkedPurchaseReturn, session, input)).toMatchObject({ externalNumber: 'CN-7' });
});

it('reissues a credit note with its discounts and freight', async () => {
  const { session, itemId } = await createShop();
  const discount = { kind: 'amount', value: '100' };
  const lines = [{ itemId, quantity: '1', unitPrice: '1000', vatRate: '5', discount }];
  const input = buildUnlinkedReturnInput(session, lines, { discount, freight: '30' });
  await runApproved(postUnlinkedPurchaseReturn, session, input);

  const draft = await getUnlinkedReturnDraft(session, { reissuedId: input.id });
  const copy = await runApproved(postUnlinkedPurchaseReturn, session, buildUnlinkedReturnInput(session, [], draft));

  expect(copy).toMatchObject({ net: 800, vat: 40, total: 870 });
});
