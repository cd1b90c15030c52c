import { setItemActive } from '@retail/core/services/items';
import { addCountScan, postWriteOff, saveCountLine } from '@retail/core/services/stock';
import { addItem, addParty, addPurchase, addSale, readAccountTotals, readBatches } from '@retail/core/test/fixtures';
import { addCount, addCountDraft, addWarehouse, buildEntry, buildOutboundInput } from '@retail/core/test/stockFixtures';
import { screen, waitFor } from '@testing-library/react-native';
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

const BARCODE = '9501101530003';
const LOT = { lotNumber: 'AB1', expiryDate: '2027-06-15' };
const GS1_CODE = `010${BARCODE}1727061510AB1`;

/** Ten pieces of one lot, bought from Baghdad Foods at 500. */
async function createStockedShop(batch = LOT) {
  const session = await createAppSession();
  const { id: itemId } = await addItem(session, {
    barcodes: [BARCODE],
    otherUnits: [{ id: 'pack', name: 'pack', factor: '4' }],
  });
  const { id: partyId } = await addParty(session, { name: 'Baghdad Foods' });
  await addPurchase(session, [{ itemId, quantity: '10', unitPrice: '500', ...batch }], { partyId });
  return { session, itemId };
}

async function openOperation(session, name: string) {
  await launchUnlockedApp(session);
  await openDrawerEntry('Stock control');
  await pressButton(name);
}

async function openAlertList(session, name: string) {
  await launchUnlockedApp(session);
  await openDrawerEntry('Stock alerts');
  await pressButton(name);
}

async function openItemAction(session, name: string) {
  await launchUnlockedApp(session);
  await openDrawerEntry('Items');
  await pressButton('Water');
  await screen.findByLabelText('Edit');
  await pressButton('More actions');
  await pressButton(name);
}

/** The fake converter writes the page's HTML. Returns its text with one space between cells. */
async function readSharedPdfText(session) {
  const { sentFiles } = session.platform.sharing;
  await waitFor(() => expect(sentFiles).toHaveLength(1));
  return TEXT_OPTIONS.normalizer(Buffer.from(sentFiles[0].bytes).toString()).replace(/(<[^>]*>|\s)+/g, ' ');
}

async function enterOutboundLine(unitName: string, quantity: string) {
  await fillField('Item name or barcode', 'Wat');
  await pressButton('Water');
  await fillField(`Quantity (${unitName})`, quantity);
  await pressButton('Done');
}

it('adds a batch as opening stock and keeps the current one', async () => {
  const { session, itemId } = await createStockedShop();
  await openItemAction(session, 'Opening stock');

  await pressButton('Add a lot');
  await fillField('Quantity (pack)', '2');
  await fillField('Cost of one piece', '400');
  await pressButton('Save');

  await screen.findByText('Saved');
  expect(await readBatches(session, itemId)).toHaveLength(2);
  expect(await readAccountTotals(session)).toMatchObject({ openingEquity: -3200 });
});

it('posts the difference of a counted item', async () => {
  const { session } = await createStockedShop();
  await openOperation(session, 'Stock count');
  await pressButton('Start counting');

  await pressButton('Water');
  await fillField('Quantity (pack)', '1');
  await screen.findByText('Total: 6 piece');
  await pressButton('Save quantity');
  await pressButton('Review differences');
  await expectValue('Water', '−4');
  await pressButton('Post count');

  await expectValue('Change in stock value', '−2,000 IQD');
});

it("shows the difference while an item is counted from the item's page", async () => {
  const { session } = await createStockedShop();
  await openItemAction(session, 'Count this item');
  await pressButton('Start counting');

  await fillField('Quantity (piece)', '10');

  expect(await screen.findByText('Over by 8 piece')).toBeOnTheScreen();
});

it('adds a scan to the line of a resumed count', async () => {
  const { session, itemId } = await createStockedShop();
  await addCountDraft(session);
  await saveCountLine(session, { itemId, batches: [buildEntry('7', LOT)] });
  await openOperation(session, 'In progress');

  await toggleSwitch('Each scan adds one');
  await pressButton('Scan barcode');
  await scanBarcode(BARCODE);

  await expectValue('Water', '8');
});

it('resumes counting by scan after the count was left', async () => {
  const { session, itemId } = await createStockedShop();
  await addCountDraft(session);
  await addCountScan(session, { itemId, quantity: '4' });
  await openOperation(session, 'In progress');

  await pressButton('Scan barcode');
  await scanBarcode(BARCODE);

  await expectValue('Water', '5');
});

it('lists a scanned lot that is not in stock in the count sheet', async () => {
  const { session } = await createStockedShop({ ...LOT, lotNumber: 'OLD' });
  await addCountDraft(session);
  await openOperation(session, 'In progress');

  await pressButton('Scan barcode');
  await scanBarcode(GS1_CODE);

  expect(await screen.findByLabelText('Lot number')).toHaveDisplayValue('AB1');
});

it('writes off a batch from the expired list', async () => {
  const { session } = await createStockedShop({ ...LOT, expiryDate: '2027-04-14' });
  await openAlertList(session, 'Expired');

  await pressButton('Write off Water');
  await pressButton('Save write-off');

  await expectValue('Change in stock value', '−5,000 IQD');
  await expectValue('Reason', 'Expired');
});

it('returns what remains of an expiring batch against its purchase', async () => {
  const { session, itemId } = await createStockedShop({ ...LOT, expiryDate: '2027-04-30' });
  await addSale(session, [{ itemId, quantity: '3' }]);
  await openAlertList(session, 'Near expiry');

  await pressButton('Water');
  await pressButton('Return to supplier');

  await expectValue('Return total', '3,500 IQD');
});

it('returns an expiring batch against both of its purchases', async () => {
  const batch = { ...LOT, expiryDate: '2027-04-30' };
  const { session, itemId } = await createStockedShop(batch);
  await addPurchase(session, [{ itemId, quantity: '4', unitPrice: '600', ...batch }]);
  await openAlertList(session, 'Near expiry');

  await pressButton('Water');
  await pressButton('Return to supplier');
  await pressButton('Save return');

  await screen.findByText('Returns saved: M-D-1, M-D-2', TEXT_OPTIONS);
  expect(await readBatches(session, itemId)).toEqual([]);
});

it('writes off a scanned pack of a deactivated item whose batch has only a lot', async () => {
  const { session, itemId } = await createStockedShop({ ...LOT, expiryDate: '' });
  await setItemActive(session, { itemId, isActive: false });
  await openOperation(session, 'Write off stock');

  await pressButton('Scan barcode');
  await scanBarcode(GS1_CODE);
  await pressButton('Done');
  await pressButton('Save write-off');

  await expectValue('Change in stock value', '−500 IQD');
});

it("lists a warehouse's stock with its value", async () => {
  await openOperation((await createStockedShop()).session, 'Warehouse stock');

  await screen.findByText('Water');
  await expectValue('Stock value at cost', '5,000 IQD');
});

it('shows an error at a quantity that exceeds its batch', async () => {
  const { session } = await createStockedShop();
  await openOperation(session, 'Write off stock');

  await enterOutboundLine('piece', '11');

  expect(await screen.findByRole('alert')).toHaveTextContent(/has only 10 piece/);
});

it('keeps an unfinished write-off', async () => {
  const { session } = await createStockedShop();
  await openOperation(session, 'Write off stock');
  await enterOutboundLine('piece', '3');
  await expectValue('Water', '3');

  await pressButton('Back');
  await pressButton('Write off stock');

  await expectValue('Water', '3');
});

it('corrects a write-off', async () => {
  const { session, itemId } = await createStockedShop();
  await postWriteOff(session, { ...buildOutboundInput(session, itemId, 3000, LOT), reason: 'lost' });
  await openOperation(session, 'Stock documents');
  await pressButton(/M-W-1/);

  await pressButton('More actions');
  await pressButton('Correct');
  await screen.findByLabelText('Preview the correction');
  await pressButton('Water');
  await fillField('Quantity (piece)', '2');
  await pressButton('Done');
  await expectValue('Water', '2');
  await approveCorrection();

  await expectValue('Change in stock value', '−1,000 IQD');
});

it('transfers a batch to a second warehouse', async () => {
  const { session } = await createStockedShop();
  await addWarehouse(session);
  await openOperation(session, 'Transfer stock');

  await enterOutboundLine('pack', '1');
  await pressButton('Save transfer');

  await screen.findByText(/M-T-1/, TEXT_OPTIONS);
  await expectValue('To', 'Basement');
  await expectValue('Water', '4');
});

it('makes a new warehouse the default of this device', async () => {
  await launchUnlockedApp(await createAppSession());
  await openDrawerEntry('Settings');
  await pressButton('Warehouses');

  await pressButton('New warehouse');
  await fillField('Name', 'Basement');
  await pressButton('Save');
  await pressButton('Basement');
  await pressButton('Use on this device');

  await expectValue('Basement', 'Used by this device');
});

it('extends the near-expiry period from its list', async () => {
  const { session } = await createStockedShop();
  await openAlertList(session, 'Near expiry');

  await pressButton('Expires within 30 days');
  await fillField('Days before expiry', '90');
  await pressButton('Save');

  await expectValue('Water', 'Lot AB1 · Expiry 2027-06-15');
});

it('opens a reorder suggestion as a purchase draft', async () => {
  const { session, itemId } = await createStockedShop();
  await addSale(session, [{ itemId, quantity: '10' }]);
  await openAlertList(session, 'Reorder suggestions');

  await pressButton('Baghdad Foods');
  await expectValue('Water', '5');
  await pressButton('Open as a purchase draft');

  expect(await screen.findAllByText(/2,500/)).not.toHaveLength(0);
});

it("shares a supplier's order as a PDF", async () => {
  const { session, itemId } = await createStockedShop();
  await addSale(session, [{ itemId, quantity: '10' }]);
  await openAlertList(session, 'Reorder suggestions');
  await pressButton('Baghdad Foods');

  await pressButton('Share as PDF');

  expect(await readSharedPdfText(session)).toContain('Item Unit Quantity Water piece 5');
});

it('shares a count as a PDF with the difference of each batch', async () => {
  const { session, itemId } = await createStockedShop();
  await addCount(session, itemId, [buildEntry('4', { lotNumber: 'NEW' })]);
  await openOperation(session, 'Stock documents');
  await pressButton(/M-C-1/);

  await pressButton('Share as PDF');

  expect(await readSharedPdfText(session)).toContain('Water NEW piece 4 +4 Water AB1 2027-06-15 piece 0 −10');
});

it('traces a scanned lot that sold out to its customer', async () => {
  const { session, itemId } = await createStockedShop();
  const { id: partyId } = await addParty(session, { name: 'Huda', phone: '07701234567' });
  await addSale(session, [{ itemId, quantity: '10' }], { partyId });
  await openOperation(session, 'Trace a lot');

  await pressButton('Scan the lot');
  await scanBarcode(GS1_CODE);
  await pressButton('Water');

  await expectValue('Huda', '07701234567\n2027-04-15');
});

it('writes off what remains of a traced lot', async () => {
  const { session } = await createStockedShop();
  await openOperation(session, 'Trace a lot');
  await fillField('Lot number', 'ab1');
  await pressButton('Water');

  await pressButton('Write off');
  await pressButton('Done');
  await pressButton('Save write-off');

  await expectValue('Change in stock value', '−5,000 IQD');
});
