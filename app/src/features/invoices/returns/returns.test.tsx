import { listUnfinishedReturns } from '@retail/core/services/invoices';
import { addItem, addParty, addPurchase, addSale, addUser } from '@retail/core/test/fixtures';
import { addReturn } from '@retail/core/test/returnFixtures';
import { openTestShift } from '@retail/core/test/shiftFixtures';
import { screen, waitFor } from '@testing-library/react-native';
import { approveCorrection } from '../../../../test/support/documentInteractions';
import {
  expectValue,
  fillField,
  openDrawerEntry,
  pressButton,
  scanBarcode,
  TEXT_OPTIONS,
} from '../../../../test/support/interactions';
import { createAppSession, launchUnlockedApp } from '../../../../test/support/launchApp';
import { scanWithKeyboard } from '../../../../test/support/saleInteractions';

async function createShop() {
  const session = await createAppSession();
  const item = await addItem(session, {
    barcodes: ['55555'],
    otherUnits: [{ id: 'carton', name: 'carton', factor: '12' }],
  });
  return { session, lines: [{ itemId: item.id, unitId: 'carton', quantity: '2', unitPrice: '9000' }] };
}

async function openSaleReturn(session) {
  await launchUnlockedApp(session);
  await openDrawerEntry('Returns');
  await fillField('Invoice number', '1');
  await pressButton('Sale M-S-1');
  await screen.findByText('Return everything');
}

it("lets a cashier return part of a carton from yesterday's scanned receipt", async () => {
  const { session, lines } = await createShop();
  await addSale(session, lines, { businessDate: '2027-04-14' });
  const cashier = await addUser(session, 'cashier', { pin: '5678' });
  await openTestShift(cashier, '18000');
  await launchUnlockedApp(cashier, '5678');
  await openDrawerEntry('Returns');

  await pressButton('Scan barcode');
  await scanBarcode('M-S-1');
  await pressButton('Sale M-S-1');
  await fillField('Returned quantity of Water', '5');
  await pressButton('piece');
  await expectValue('Return total', '3,750 IQD');
  await pressButton('Save return');

  await expectValue('Total', '3,750 IQD');
});

it("deducts a whole returned purchase from the supplier's debt", async () => {
  const { session, lines } = await createShop();
  await addPurchase(session, lines, { partyId: (await addParty(session)).id, payments: [{ method: 'credit' }] });
  await launchUnlockedApp(session);
  await openDrawerEntry('Returns');

  await fillField('Invoice number', 'p1');
  await pressButton('Purchase M-P-1');
  await pressButton('Return everything');
  await pressButton('Save return');

  await expectValue('Original invoice', 'M-P-1');
  await expectValue("Deducted from the invoice's debt", '18,000');
});

it('returns the lot that the camera scans', async () => {
  const session = await createAppSession();
  const { id: itemId } = await addItem(session, { barcodes: ['9501101530003'] });
  await addPurchase(session, [
    { itemId, quantity: '5', unitPrice: '500', lotNumber: 'AAA' },
    { itemId, quantity: '5', unitPrice: '700', lotNumber: 'BBB' },
  ]);
  await launchUnlockedApp(session);
  await openDrawerEntry('Returns');
  await fillField('Invoice number', 'p1');
  await pressButton('Purchase M-P-1');
  await screen.findByText('Lot BBB', TEXT_OPTIONS);

  await pressButton('Scan barcode');
  await scanBarcode('01095011015300031728063010BBB');

  await expectValue('Return total', '700 IQD');
});

it('corrects a return of the whole invoice', async () => {
  const { session, lines } = await createShop();
  await addReturn(session, await addSale(session, lines), ['2']);
  await launchUnlockedApp(session);
  await openDrawerEntry('Returns');
  await pressButton('Sale return M-R-1');

  await pressButton('More actions');
  await pressButton('Correct');
  await screen.findByDisplayValue('2');
  await fillField('Returned quantity of Water', '1');
  await approveCorrection();

  await expectValue('Total', '9,000 IQD');
});

it('posts a return without an invoice once it is approved', async () => {
  const { session } = await createShop();
  await openTestShift(session, '5000');
  await launchUnlockedApp(session);
  await openDrawerEntry('Returns');

  await pressButton('Return without an invoice');
  await pressButton('Add an item');
  await pressButton('Water');
  await fillField('Price', '900');
  await pressButton('Save return');
  await pressButton('Continue anyway');

  await expectValue('Total', '900 IQD');
});

it("finds an invoice by a keyboard scanner's scan, with no field touched", async () => {
  const { session, lines } = await createShop();
  await addSale(session, lines);
  await launchUnlockedApp(session);
  await openDrawerEntry('Returns');

  await scanWithKeyboard('M-S-1');

  await expectValue('Sale M-S-1', '18,000');
});

describe('the quantity of a returned line', () => {
  beforeEach(async () => {
    const { session, lines } = await createShop();
    await addSale(session, lines);
    await openSaleReturn(session);
  });

  it('increases by one unit with its button', async () => {
    await pressButton('One more Water');

    await expectValue('Return total', '9,000 IQD');
    expect(screen.getByLabelText('Returned quantity of Water')).toHaveDisplayValue('1');
  });

  it('increases by the scanned unit', async () => {
    await scanWithKeyboard('55555');

    await expectValue('Return total', '750 IQD');
  });
});

describe('a return that a restart interrupted', () => {
  async function restartApp(session) {
    await screen.unmount();
    await launchUnlockedApp(session);
    await openDrawerEntry('Returns');
  }

  async function interruptInvoiceReturn() {
    const { session, lines } = await createShop();
    await addSale(session, lines);
    await openSaleReturn(session);
    await fillField('Returned quantity of Water', '1');
    await waitFor(async () => expect(await listUnfinishedReturns(session)).toHaveLength(1));
    await restartApp(session);
  }

  it('continues with its quantities', async () => {
    await interruptInvoiceReturn();

    await pressButton('From invoice M-S-1');

    await expectValue('Return total', '9,000 IQD');
  });

  it('is deleted when it is discarded', async () => {
    await interruptInvoiceReturn();
    await pressButton('Unfinished return');
    await screen.findByText('Return total');

    await pressButton('Back');
    await pressButton(/^Discard/);

    await screen.findByText('Find the invoice');
    await waitFor(() => expect(screen.queryByText('Unfinished return')).toBeNull());
  });

  it('continues with its items when it has no invoice', async () => {
    const { session } = await createShop();
    await launchUnlockedApp(session);
    await openDrawerEntry('Returns');
    await pressButton('Return without an invoice');
    await pressButton('Add an item');
    await pressButton('Water');
    await waitFor(async () => expect(await listUnfinishedReturns(session)).toHaveLength(1));

    await restartApp(session);
    await pressButton('Unfinished return');

    await expectValue('Return total', '1,000 IQD');
  });
});
