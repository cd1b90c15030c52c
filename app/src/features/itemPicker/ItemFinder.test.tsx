import { runWrite, saveMasterRecord } from '@retail/core/services/framework';
import { saveItemGroup } from '@retail/core/services/items';
import { addItem, addUser } from '@retail/core/test/fixtures';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import {
  expectValue,
  fillField,
  listVisibleTexts,
  openDrawerEntry,
  pressButton,
  scanBarcode,
  toggleSwitch,
} from '../../../test/support/interactions';
import { createAppSession, launchUnlockedApp } from '../../../test/support/launchApp';
import { setWindowWidth } from '../../../test/support/saleInteractions';

const SEARCH_LABEL = 'Item name or barcode';

let session;
let water;
beforeEach(async () => {
  setWindowWidth(390);
  session = await createAppSession();
  water = await addItem(session, {
    barcodes: ['11111'],
    otherUnits: [{ id: 'carton', name: 'carton', factor: '12', barcodes: ['22222'] }],
  });
});

async function openSaleScreen(userSession = session) {
  await launchUnlockedApp(userSession);
  await openDrawerEntry('Sale');
}

async function submitSearch(text: string) {
  await fillField(SEARCH_LABEL, text);
  await fireEvent(screen.getByLabelText(SEARCH_LABEL), 'submitEditing');
}

async function expectVisibleText(text: string) {
  await waitFor(() => expect(listVisibleTexts()).toContain(text));
}

it('separates a keyboard scan that arrives before the previous one is cleared', async () => {
  await openSaleScreen();

  await submitSearch('٢٢٢٢٢');
  await submitSearch('٢٢٢٢٢١١١١١');

  await expectVisibleText('13,000');
  expect(listVisibleTexts().filter((text) => text.includes('×'))).toEqual(['carton × 12,000', 'piece × 1,000']);
});

describe("keys in a line's quantity", () => {
  const GTIN = '96385074';

  async function typeQuantity(keyIntervalMs: number) {
    await openSaleScreen();
    await submitSearch('11111');
    await pressButton('Water');
    const input = await screen.findByLabelText('Quantity');
    for (let length = 1; length <= GTIN.length; length++) {
      session.platform.clock.advanceBy(keyIntervalMs);
      await fireEvent.changeText(input, GTIN.slice(0, length));
    }
    await fireEvent(input, 'submitEditing');
  }

  it('are undone when a scanner types a barcode', async () => {
    await typeQuantity(10);

    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('1');
  });

  it('are kept when a person types the same digits', async () => {
    await typeQuantity(200);

    await expectVisibleText('96,385,074,000');
  });
});

it('adds the unit to which an unknown barcode is linked', async () => {
  await openSaleScreen();
  await submitSearch('33333');

  await pressButton('Link to an existing item');
  await pressButton('Water');
  await pressButton('carton');

  await expectVisibleText('carton × 12,000');
});

it('keeps a submitted name as a search', async () => {
  await openSaleScreen();

  await submitSearch('Wat');
  await pressButton('Water');

  await expectVisibleText('piece × 1,000');
});

it("adds an item each time its barcode enters the camera's view", async () => {
  await openSaleScreen();
  await pressButton('Scan barcode');

  await scanBarcode('11111');
  await scanBarcode('11111');
  session.platform.clock.advanceBy(1000);
  await scanBarcode('11111');
  await scanBarcode('22222');

  await expectVisibleText('14,000');
});

it('stops the camera in the background', async () => {
  await openSaleScreen();
  await pressButton('Scan barcode');
  await screen.findByTestId('camera');
  const [, onAppStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall;

  onAppStateChange('background');

  await waitFor(() => expect(screen.queryByTestId('camera')).toBeNull());
});

describe('when the camera is denied', () => {
  beforeEach(async () => {
    session.platform.camera.requestPermission.mockResolvedValue(false);
    await openSaleScreen();
    await pressButton('Scan barcode');
  });

  it('accepts a typed barcode', async () => {
    await fillField('Type the barcode', '22222');
    await pressButton('Confirm');

    await expectVisibleText('carton × 12,000');
  });

  it('opens the system settings', async () => {
    await pressButton('Open phone settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

it('creates and selects the item of an unknown barcode', async () => {
  await openSaleScreen();

  await submitSearch('9501101530003');
  await fillField('Name', 'Dates');
  await fillField('Retail price', '3500');
  await fillField('Cost', '2500');
  await fillField('Quantity on hand', '10');
  await pressButton('Save');

  await expectValue('Dates', 'piece × 3,500');
});

it('creates and selects the item of an unknown name', async () => {
  await openSaleScreen();

  await fillField(SEARCH_LABEL, 'Dates');
  await pressButton('New item');
  await fillField('Retail price', '3500');
  await pressButton('Save');

  await expectValue('Dates', 'piece × 3,500');
});

it('tells a cashier that a barcode is unknown', async () => {
  await openSaleScreen(await addUser(session, 'cashier', { pin: '1234' }));

  await submitSearch('99999');

  await expectVisibleText('No item has the barcode 99999. Search by name, or ask a manager to add it.');
});

it('queues later scans while an ambiguous barcode is unresolved', async () => {
  const units = [{ ...water.units[0], name: 'bottle' }];
  await runWrite(session, (context) =>
    saveMasterRecord(context, 'item', { ...water, id: 'juice', name: 'Juice', units }),
  );
  await openSaleScreen();
  const input = await screen.findByLabelText(SEARCH_LABEL);

  await submitSearch('11111');
  await fireEvent.changeText(input, '22222');
  await fireEvent(input, 'submitEditing');
  await pressButton('Juice');

  await expectVisibleText('13,000');
  expect(listVisibleTexts().filter((text) => text.includes('×'))).toEqual(['bottle × 1,000', 'carton × 12,000']);
});

it('selects an item from the grid of a group', async () => {
  await saveItemGroup(session, { id: 'dairy', name: 'Dairy' });
  await addItem(session, { name: 'Milk', groupId: 'dairy', retailPrice: '1750' });
  await openSaleScreen();

  await pressButton('Browse groups');
  await pressButton('Dairy');
  await waitFor(() => expect(screen.queryByText('Water')).toBeNull());
  await pressButton('Milk');
  await pressButton('Back to the list');

  await expectValue('Milk', 'piece × 1,750');
});

it('sells the weight on a scale label with the saved layout', async () => {
  await addItem(session, { name: 'Cheese', baseUnitName: 'kg', retailPrice: '8000', barcodes: ['123'] });
  await launchUnlockedApp(session);
  await openDrawerEntry('Settings');
  await pressButton('Scale labels');
  await toggleSwitch('Read scale labels');
  await fillField('The barcode starts with', '27');
  await expectValue('Example', '2700123012505');
  await pressButton('Save');
  await screen.findByLabelText('Menu');

  await openDrawerEntry('Sale');
  await submitSearch('2700123012505');

  await expectVisibleText('10,000');
});
