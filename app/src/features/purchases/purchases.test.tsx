import { getItems } from '@retail/core/services/items';
import { getParty } from '@retail/core/services/parties';
import { listPurchaseDrafts, openPurchase } from '@retail/core/services/purchases';
import { addAccountOpening } from '@retail/core/test/accountFixtures';
import {
  addCurrency,
  addItem,
  addParty,
  addPurchase,
  readAccountTotals,
  readBatches,
} from '@retail/core/test/fixtures';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { approveCorrection } from '../../../test/support/documentInteractions';
import {
  expectValue,
  fillField,
  openDrawerEntry,
  pressButton,
  scanBarcode,
  TEXT_OPTIONS,
  toggleSwitch,
} from '../../../test/support/interactions';
import { createAppSession, launchUnlockedApp } from '../../../test/support/launchApp';

async function createShop(setup = {}) {
  const session = await createAppSession(setup);
  await addAccountOpening(session, { amount: '1000000' });
  const item = await addItem(session, {
    barcodes: ['6291041500213'],
    otherUnits: [{ id: 'carton', name: 'carton', factor: '12' }],
  });
  const supplier = await addParty(session, { name: 'Baghdad Foods', type: 'supplier' });
  return { session, item, supplier };
}

async function addDollars(session) {
  await addCurrency(session);
  await addAccountOpening(session, { currency: 'USD', amount: '100' });
}

async function openPurchaseScreen(session) {
  await launchUnlockedApp(session);
  await openDrawerEntry('Purchase');
}

async function selectWater() {
  await fillField('Item name or barcode', 'Wat');
  await pressButton('Water');
}

async function enterLine(quantity, price) {
  await selectWater();
  await fillField('Quantity', quantity);
  await fillField('Purchase price', price);
}

async function savePurchase() {
  await pressButton('Save purchase');
  await screen.findByText('View invoice');
}

async function payInCash() {
  await pressButton('Done');
  await pressButton('Payment');
  await savePurchase();
}

it('receives cartons into a lot with a month-only expiry', async () => {
  const { session, item } = await createShop();
  await openPurchaseScreen(session);

  await enterLine('2', '6000');
  await pressButton('carton');
  await fillField('Lot number', 'L7');
  await fillField('Expiry date', '2.2028');
  await payInCash();

  expect(await readBatches(session, item.id)).toEqual([
    { lotNumber: 'L7', expiryDate: '2028-02-29', quantityThousandths: 24_000 },
  ]);
});

it('starts an item that is found by name in the unit of its last purchase', async () => {
  const { session, item } = await createShop();
  await addPurchase(session, [{ itemId: item.id, unitId: 'carton', quantity: '1', unitPrice: '6000' }]);
  await openPurchaseScreen(session);

  await selectWater();
  await payInCash();

  expect(await readBatches(session, item.id)).toMatchObject([{ quantityThousandths: 24_000 }]);
});

it('marks a line of a perishable item that has no expiry date', async () => {
  const { session, item } = await createShop();
  await addPurchase(session, [{ itemId: item.id, quantity: '1', unitPrice: '500', expiryDate: '2028-01-31' }]);
  await openPurchaseScreen(session);

  await selectWater();
  await pressButton('Done');

  expect(await screen.findByText('No expiry date')).toBeOnTheScreen();
});

it('splits a payment over dollars, dinars and credit', async () => {
  const { session, supplier } = await createShop();
  await addDollars(session);
  await openPurchaseScreen(session);
  await pressButton('Choose supplier');
  await pressButton('Baghdad Foods');
  await enterLine('100', '500');
  await pressButton('Done');

  await pressButton('Payment');
  await pressButton('Split');
  await pressButton('USD');
  await fillField('Amount paid', '10');
  await pressButton('Add another payment');
  await fillField('Amount paid', '5000');
  await expectValue('Owed to the supplier', '30,000');
  await savePurchase();

  expect((await getParty(session, supplier.id)).balances).toEqual([{ currency: 'IQD', amount: -30_000 }]);
});

it('asks for the supplier of a credit purchase at its field', async () => {
  await openPurchaseScreen((await createShop()).session);
  await enterLine('1', '500');
  await pressButton('Done');
  await pressButton('Payment');

  await pressButton('Credit');
  await pressButton('Save purchase');

  expect(await screen.findByRole('alert')).toHaveTextContent('Choose whose account the credit goes on.');
});

it('reopens a line that has no price instead of the payment', async () => {
  await openPurchaseScreen((await createShop()).session);
  await enterLine('3', '');
  await pressButton('Close');

  await pressButton('Payment');

  expect(await screen.findByRole('alert')).toHaveTextContent('Fill in this field.');
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('3');
});

it('restores a half-typed line after a restart', async () => {
  const { session } = await createShop();
  await openPurchaseScreen(session);
  await enterLine('7', '500');
  await waitFor(async () => expect((await openPurchase(session, {})).lines).toMatchObject([{ unitPrice: '500' }]));

  await screen.unmount();
  await openPurchaseScreen(session);

  await expectValue('Water', '3,500');
});

it('replaces a saved draft with its posted purchase', async () => {
  const { session } = await createShop();
  await openPurchaseScreen(session);
  await enterLine('7', '500');
  await pressButton('Done');
  await pressButton('More actions');
  await pressButton('Save draft');
  await screen.findByText('Enter the goods that arrived');

  await pressButton('Purchase drafts');
  await pressButton('No supplier');
  await pressButton('Payment');
  await savePurchase();

  expect(await readAccountTotals(session)).toMatchObject({ inventory: 3500 });
  expect(await listPurchaseDrafts(session, {})).toEqual([]);
});

it('prefills the last price in the chosen unit', async () => {
  const { session, item } = await createShop();
  await addPurchase(session, [{ itemId: item.id, unitId: 'carton', quantity: '1', unitPrice: '5000' }]);
  await openPurchaseScreen(session);

  await selectWater();
  await screen.findByText(/Last price: 5,000 IQD per carton/);
  await pressButton('carton');

  expect(screen.getByLabelText('Purchase price')).toHaveDisplayValue('5000');
});

async function enterWholesalePrice(session, price) {
  await openPurchaseScreen(session);
  await enterLine('10', '900');
  await pressButton('Selling prices and margin');
  await fillField('Wholesale', price);
}

it('shows the margin of a new selling price', async () => {
  await enterWholesalePrice((await createShop()).session, '13500');

  expect(await screen.findByText('Margin 20%', TEXT_OPTIONS)).toBeOnTheScreen();
});

it('saves a new selling price with the purchase', async () => {
  const { session, item } = await createShop();
  await enterWholesalePrice(session, '13500');

  await payInCash();

  expect(await getItems(session, [item.id])).toMatchObject([
    { units: [{ retailPrice: '1000' }, { wholesalePrice: '13500' }] },
  ]);
});

it('adds freight to VAT-inclusive prices', async () => {
  const { session } = await createShop({ vatRate: '15' });
  await openPurchaseScreen(session);
  await enterLine('10', '1150');
  await pressButton('Done');

  await pressButton('Discount and charges');
  await fillField('Freight', '2000');
  await toggleSwitch('Prices include VAT');
  await expectValue('Total', '13,500 IQD');
  await payInCash();

  expect(await readAccountTotals(session)).toMatchObject({ inventory: 12_000, inputVat: 1500 });
});

it("posts a dollar invoice at the invoice's own rate", async () => {
  const { session } = await createShop();
  await addDollars(session);
  await openPurchaseScreen(session);
  await enterLine('10', '1500');
  await pressButton('Done');

  await fireEvent.press(screen.getByLabelText('IQD'));
  await pressButton('US dollar');
  await pressButton('Convert the amounts');
  await expectValue('Water', '10.00');
  await pressButton('Number and date');
  await toggleSwitch('Another exchange rate for this invoice');
  await fillField('Iraqi dinar', '1450');
  await payInCash();

  expect(await readAccountTotals(session)).toMatchObject({ inventory: 14_500 });
});

it('keeps the currency when the conversion question is dismissed', async () => {
  const { session } = await createShop();
  await addDollars(session);
  await openPurchaseScreen(session);
  await enterLine('10', '1500');
  await pressButton('Done');

  await fireEvent.press(screen.getByLabelText('IQD'));
  await pressButton('US dollar');
  await pressButton('Close');
  await pressButton('Number and date');
  await payInCash();

  expect(await readAccountTotals(session)).toMatchObject({ inventory: 15_000 });
});

it('fills the item, lot and expiry from a GS1 scan', async () => {
  await openPurchaseScreen((await createShop()).session);
  await pressButton('Scan barcode');

  await scanBarcode('01062910415002131728063010AB12');

  expect(await screen.findByLabelText('Lot number')).toHaveDisplayValue('AB12');
  expect(screen.getByLabelText('Expiry date')).toHaveDisplayValue('2028-06-30');
});

it('posts the next purchase as a second invoice', async () => {
  const { session } = await createShop();
  await openPurchaseScreen(session);
  await enterLine('2', '500');
  await payInCash();

  await pressButton('New purchase');
  await enterLine('3', '500');
  await payInCash();

  expect(await readAccountTotals(session)).toMatchObject({ inventory: 2500 });
});

it('corrects a quantity', async () => {
  const { session } = await createShop();
  await openPurchaseScreen(session);
  await enterLine('20', '500');
  await payInCash();
  await pressButton('View invoice');

  await pressButton('More actions');
  await pressButton('Correct');
  await pressButton('20 piece × 500');
  await fillField('Quantity', '2');
  await pressButton('Done');
  await pressButton('Payment');
  await approveCorrection();

  expect(await readAccountTotals(session)).toMatchObject({ inventory: 1000, cashRegister: 999_000 });
});

it('creates the first bank account while paying', async () => {
  const { session } = await createShop();
  await openPurchaseScreen(session);
  await enterLine('2', '500');
  await pressButton('Done');
  await pressButton('Payment');

  await pressButton('Bank');
  await fillField('Account name', 'Rafidain');
  await pressButton('Add the account');
  await screen.findByText('Rafidain');
  await pressButton('Save purchase');
  await pressButton('Continue anyway');
  await screen.findByText('View invoice');

  expect(await readAccountTotals(session)).toMatchObject({ bank: -1000 });
});
