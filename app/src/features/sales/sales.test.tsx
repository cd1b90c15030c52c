import { createCurrency, updateCurrency } from '@retail/core/services/currencies';
import { runWrite, saveMasterRecord } from '@retail/core/services/framework';
import { addCurrency, addItem, addParty, addUser, readAccountTotals } from '@retail/core/test/fixtures';
import { openTestShift } from '@retail/core/test/shiftFixtures';
import { OWNER_PIN } from '@retail/core/test/testShop';
import { fireEvent, screen } from '@testing-library/react-native';
import { sql } from 'kysely';
import {
  expectValue,
  fillField,
  openDrawerEntry,
  pressButton,
  pressKeys,
  scanBarcode,
} from '../../../test/support/interactions';
import { createAppSession, launchUnlockedApp, unlockApp } from '../../../test/support/launchApp';
import {
  addToCart,
  completeSale,
  expectCartTotal,
  scanWithKeyboard,
  setWindowWidth,
} from '../../../test/support/saleInteractions';

const CASHIER_PIN = '5678';
let session;
let water;

beforeEach(async () => {
  setWindowWidth(390);
  session = await createAppSession();
  water = await addItem(session, { retailPrice: '7500', wholesalePrice: '7000', cost: '6000', openingQuantity: '2' });
});

/** Opens the sale screen with one piece of water in the cart. */
async function startSale(seller = session, pin = OWNER_PIN) {
  await launchUnlockedApp(seller, pin);
  await openDrawerEntry('Sale');
  await addToCart('Water');
}

async function chooseAction(name: string) {
  await pressButton('More actions');
  await pressButton(name);
}

function readSaleRow() {
  return session.database.reader.selectFrom('documents').selectAll().where('type', '=', 'sale').executeTakeFirst();
}

describe('cart', () => {
  it('applies a line discount and an invoice discount', async () => {
    await startSale();

    await pressButton('Water');
    await fillField('Discount', '500');
    await pressButton('Done');
    await pressButton('Add discount');
    await pressButton('%');
    await fillField('Discount', '10');
    await pressButton('Done');

    await expectCartTotal('6,300');
  });

  it('shows an error at a zero quantity', async () => {
    await startSale();
    await pressButton('Water');

    await fillField('Quantity', '0');
    await pressButton('Done');

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter a number above zero.');
  });

  it('warns of a shortage on the line', async () => {
    await startSale();

    await pressButton('One more Water');
    await pressButton('One more Water');

    expect(await screen.findByText('Only 2 piece left')).toBeVisible();
  });

  it('shows the expiry of a scanned lot on its line', async () => {
    const opening = { cost: '1', openingQuantity: '5', openingLotNumber: 'AB1', openingExpiryDate: '2027-04-24' };
    await addItem(session, { name: 'Aspirin', barcodes: ['9501101530003'], ...opening });
    await startSale();

    await pressButton('Scan barcode');
    await scanBarcode('01095011015300031727042410AB1');

    await expectValue('Lot AB1', 'Expires in 9 days');
  });

  it('marks an expired lot in the lot picker', async () => {
    const opening = { cost: '1', openingQuantity: '5', openingLotNumber: 'AB1', openingExpiryDate: '2027-01-31' };
    await addItem(session, { name: 'Aspirin', ...opening });
    await startSale();
    await addToCart('Aspirin');

    await pressButton('Aspirin');
    await pressButton('Lot');

    await expectValue('Lot AB1 · Expiry 2027-01-31', 'Expired');
  });

  it("reprices at the customer's tier", async () => {
    await addParty(session, { priceTier: 'wholesale' });
    await startSale();

    await pressButton('Cash customer');
    await pressButton('Ali');

    await expectCartTotal('7,000');
  });

  it('adds an item from the grid beside it on a tablet', async () => {
    setWindowWidth(1024);
    await launchUnlockedApp(session);
    await openDrawerEntry('Sale');

    await pressButton('Water');

    expect(await screen.findByLabelText('One more Water')).toBeVisible();
  });

  it('survives locking the app', async () => {
    await startSale();

    await openDrawerEntry('Home');
    await pressButton('Lock');
    await unlockApp('Omar', OWNER_PIN);
    await openDrawerEntry('Sale');

    await expectCartTotal('7,500');
  });

  it('survives a restart of the app', async () => {
    await startSale();
    await expectCartTotal('7,500');

    await screen.unmount();
    await launchUnlockedApp(session);
    await openDrawerEntry('Sale');

    await expectCartTotal('7,500');
  });
});

describe('payment', () => {
  it('shows the change after the sale', async () => {
    await startSale();
    await pressButton('Pay');

    await pressButton('10,000');
    await completeSale();

    await expectValue('Change', '2,500');
  });

  it('posts once on a double tap', async () => {
    await startSale();
    await pressButton('Pay');
    const button = await screen.findByLabelText('Save');

    await fireEvent.press(button);
    await fireEvent.press(button);

    await expectValue('Sale M-S-1', '7,500 IQD');
    expect((await readAccountTotals(session)).cashRegister).toBe(7500);
  });

  it('keeps the cart when the write fails', async () => {
    const trigger = sql`CREATE TRIGGER fail_write BEFORE INSERT ON documents BEGIN SELECT RAISE(ABORT, 'disk full'); END`;
    await runWrite(session, ({ db }) => trigger.execute(db));
    await startSale();
    await pressButton('Pay');

    await pressButton('Save');
    await screen.findByText('That did not go through');
    await pressButton('OK');
    await pressButton('Back');

    await expectCartTotal('7,500');
  });

  it('posts the shown total when the price changes during payment', async () => {
    await startSale();
    await pressButton('Pay');
    const units = [{ ...water.units[0], retailPrice: '9000' }];
    await runWrite(session, (context) => saveMasterRecord(context, 'item', { ...water, units }));

    await completeSale();

    await expectValue('Sale M-S-1', '7,500 IQD');
  });

  it('creates the first bank account for a card payment', async () => {
    await startSale();
    await pressButton('Pay');

    await pressButton('Card');
    await fillField('Account name', 'Rafidain');
    await pressButton('Add the account');
    await completeSale();

    expect((await readAccountTotals(session)).bank).toBe(7500);
  });

  it('sells on credit with a due date counted from an earlier sale date', async () => {
    await addParty(session);
    await startSale();
    await chooseAction('Date and note');
    await fillField('Date', '10/4/2027');
    await pressButton('Done');
    await pressButton('Pay');

    await pressButton('Credit');
    await pressButton('Customer');
    await pressButton('Ali');
    await pressButton('Due date');
    await pressButton('In a week');
    await pressButton('Save');
    await pressButton('Continue');
    await screen.findByText('Ready to sell');

    expect(await readSaleRow()).toMatchObject({ title: 'Ali', businessDate: '2027-04-10', dueDate: '2027-04-17' });
  });

  it('accepts dollars for a back-dated sale at the rate of its date', async () => {
    await createCurrency(session, { id: 'USD', decimals: 2, exchangeRate: { foreign: '1', base: '1500' } });
    session.platform.clock.setLocalTime('2027-04-17T10:00');
    await updateCurrency(session, { id: 'USD', decimals: 2, exchangeRate: { foreign: '1', base: '1450' } });
    await startSale();
    await chooseAction('Date and note');
    await fillField('Date', '16/4/2027');
    await pressButton('Done');
    await pressButton('Pay');

    await pressButton('USD');
    await pressKeys('20');
    await completeSale();

    await expectValue('Change', '22,500');
  });

  it('gives change for dollars in dinars', async () => {
    await addCurrency(session);
    await startSale();
    await pressButton('Pay');

    await pressButton(/^(USD|\$)$/);
    await pressKeys('20');
    await completeSale();

    await expectValue('Change', '22,500');
  });
});

describe('a keyboard scan', () => {
  beforeEach(async () => {
    await addItem(session, { name: 'Gum', barcodes: ['55555'], retailPrice: '250' });
    await startSale();
  });

  it('while a sheet is open is added when the sheet closes', async () => {
    const input = screen.getByLabelText('Item name or barcode');
    await pressButton('Cash customer');

    await fireEvent.changeText(input, '55555');
    await fireEvent(input, 'submitEditing');
    await screen.findByText(/^Scanned/);
    await pressButton('Close');

    await expectCartTotal('7,750');
  });

  it('during payment is added to the cart after going back', async () => {
    await pressButton('Pay');

    await scanWithKeyboard('55555');
    await pressButton('Back');

    await expectCartTotal('7,750');
  });

  it('during payment starts the next sale after saving', async () => {
    await pressButton('Pay');

    await scanWithKeyboard('55555');
    await pressButton('Save');

    await expectCartTotal('250');
  });
});

describe('a cashier', () => {
  it('opens a shift from the payment screen and completes the same sale', async () => {
    await startSale(await addUser(session, 'cashier', { pin: CASHIER_PIN }), CASHIER_PIN);
    await pressButton('Pay');
    await pressButton('Save');

    await pressButton('Go to the shift');
    await fillField('Opening float', '0');
    await pressButton('Open shift');
    await completeSale();

    await expectValue('Sale M-S-1', '7,500 IQD');
  });

  it("sells at another price with a manager's PIN", async () => {
    const cashier = await addUser(session, 'cashier', { pin: CASHIER_PIN });
    await openTestShift(cashier);
    await startSale(cashier, CASHIER_PIN);
    await pressButton('Water');
    await fillField('Price', '6500');
    await pressButton('Done');
    await pressButton('Pay');

    await pressButton('Save');
    await screen.findByText('Manager approval');
    await pressKeys(OWNER_PIN);
    await pressButton(/^(Approve|Confirm)$/);

    await expectValue('Sale M-S-1', '6,500 IQD');
  });
});

describe('held sales and quotes', () => {
  it('holds the current sale when a held one is resumed', async () => {
    await startSale();
    await pressButton('One more Water');
    await pressButton('Hold the sale');
    await expectCartTotal('0');
    await addToCart('Water');

    await pressButton('Held: 1');
    await pressButton('15,000 IQD');

    await expectCartTotal('15,000');
    await chooseAction('Held sales');
    await expectValue('Cash customer', '7,500 IQD');
  });

  it('discards a held sale', async () => {
    await startSale();
    await pressButton('Hold the sale');
    await pressButton('Held: 1');

    await pressButton('Discard the held sale');
    await pressButton('Delete');

    expect(await screen.findByText('No held sales')).toBeOnTheScreen();
  });

  it('converts a quote after holding the sale in progress', async () => {
    await startSale();
    await pressButton('One more Water');
    await chooseAction('Save as a quote');
    await expectValue('Quote M-Q-1', '15,000 IQD');
    await addToCart('Water');
    await openDrawerEntry('Invoices');
    await pressButton(/M-Q-1/);

    await pressButton(/^Convert/);
    await pressButton('Hold it and continue');
    await screen.findByText('Held: 1');
    await expectCartTotal('15,000');
    await pressButton('Pay');
    await completeSale();

    expect(await readSaleRow()).toMatchObject({ total: 15_000, referenceId: expect.any(String) });
  });
});
