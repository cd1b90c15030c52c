import { saveItemGroup, setItemActive } from '@retail/core/services/items';
import { resolveScan } from '@retail/core/services/scanning';
import { addCurrency, addItem, addPurchase, addSale } from '@retail/core/test/fixtures';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  expectValue,
  fillField,
  openDrawerEntry,
  pressButton,
  scanBarcode,
  toggleSwitch,
} from '../../../test/support/interactions';
import { createAppSession, launchUnlockedApp } from '../../../test/support/launchApp';

let session;
beforeEach(async () => {
  session = await createAppSession();
});

async function openItems() {
  await launchUnlockedApp(session);
  await openDrawerEntry('Items');
}

async function startNewItem(name: string, retailPrice: string) {
  await openItems();
  await pressButton('New item');
  await fillField('Name', name);
  await fillField('Retail price', retailPrice);
}

async function chooseAction(label: string) {
  await pressButton('More actions');
  await pressButton(label);
}

describe('item form', () => {
  it('saves opening stock in a lot', async () => {
    await startNewItem('Milk', '1750');

    await fillField('Cost', '1300');
    await fillField('Quantity on hand', '٥');
    await pressButton('More details');
    await fillField('Lot number', 'L-7');
    await fillField('Expiry date', '24/4/2027');
    await pressButton('Save');
    await pressButton('Milk');

    await expectValue('L-7', '5');
    await expectValue('L-7', 'Expires in 9 days');
  });

  it('saves a service priced in a foreign currency', async () => {
    await addCurrency(session);
    await startNewItem('Repair', '12.5');

    await pressButton('More details');
    await pressButton(/dollar/i);
    await pressButton('Keep the numbers');
    await toggleSwitch('Service');
    await pressButton('Save');

    await expectValue('Repair', 'Service');
    await expectValue('Repair', '12.50 USD');
  });

  it('creates a group from its picker', async () => {
    await startNewItem('Milk', '1750');

    await pressButton('Group');
    await pressButton('New group');
    await fillField('Group name', 'Dairy');
    await pressButton('Save');
    await screen.findByText('Dairy');
    await pressButton('Save');
    await pressButton('Milk');

    await expectValue('Group', 'Dairy');
  });

  it('names the item that already has a scanned barcode', async () => {
    await addItem(session, { barcodes: ['9501101530003'] });
    await startNewItem('Milk', '1750');

    await pressButton('Scan barcode');
    await scanBarcode('01095011015300031728061510AB1');
    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(/belongs to Water/);
  });

  it('keeps the other units when one is removed', async () => {
    const otherUnits = [
      { id: 'pack', name: 'pack', factor: '6' },
      { id: 'carton', name: 'carton', factor: '12', barcodes: ['555'] },
    ];
    await addItem(session, { otherUnits });
    await openItems();
    await pressButton('Water');
    await pressButton('Edit');

    await fireEvent.press((await screen.findAllByLabelText('Remove unit'))[0]);
    await pressButton('Save');

    await expectValue('carton (12 piece)', '555');
    await waitFor(() => expect(screen.queryByText('pack (6 piece)')).toBeNull());
    expect(await resolveScan(session, '555')).toMatchObject({ selections: [{ unitId: 'carton' }] });
  });
});

describe('an item with moves', () => {
  beforeEach(async () => {
    const { id: itemId } = await addItem(session, {
      barcodes: ['555'],
      otherUnits: [{ id: 'carton', name: 'carton', factor: '12' }],
    });
    await addPurchase(session, [
      { itemId, quantity: '2', unitPrice: '700', lotNumber: 'A', expiryDate: '2027-04-14' },
      { itemId, quantity: '44', unitPrice: '700', lotNumber: 'B', expiryDate: '2027-12-31' },
    ]);
    await addSale(session, [{ itemId, quantity: '3' }]);
    await openItems();
    await pressButton('Scan barcode');
    await scanBarcode('555');
    await screen.findByText('Available to sell');
  });

  it('leaves the expired batch out of the sellable quantity', async () => {
    await expectValue('A', 'Expired');
    await expectValue('Available to sell', '41');
    await expectValue('Available to sell', 'piece (3 carton and 5 piece)');
  });

  it('opens a document from the list of movements', async () => {
    await pressButton('All movements');

    await pressButton('Balance 43');

    await expectValue('Total', '3,000 IQD');
  });

  it('leaves the item list when it is deactivated', async () => {
    await chooseAction('Deactivate');
    await pressButton('Deactivate');
    await screen.findByText('Inactive');

    await pressButton('Back');

    expect(await screen.findByText('No items yet')).toBeVisible();
  });
});

it('reactivates an item from the list of inactive items', async () => {
  await setItemActive(session, { itemId: (await addItem(session)).id, isActive: false });
  await openItems();
  await chooseAction('Inactive items');
  await pressButton('Water');
  await screen.findByText('Available to sell');
  await screen.findByText('Inactive');

  await chooseAction('Reactivate');

  await waitFor(() => expect(screen.queryByText('Inactive')).toBeNull());
});

it('deletes an item without moves', async () => {
  await addItem(session);
  await openItems();
  await pressButton('Water');

  await chooseAction('Delete');
  await pressButton('Delete');

  expect(await screen.findByText('No items yet')).toBeVisible();
});

describe('a group', () => {
  beforeEach(async () => {
    await saveItemGroup(session, { id: 'dairy', name: 'Dairy' });
    await addItem(session, { name: 'Milk', groupId: 'dairy', retailPrice: '1750' });
    await openItems();
    await pressButton('Dairy');
  });

  it('is renamed', async () => {
    await chooseAction('Groups');

    await pressButton('Dairy');
    await fillField('Group name', 'Chilled');
    await pressButton('Save');

    await expectValue('Chilled', '1 item');
  });

  it('is deleted without its items', async () => {
    await chooseAction('Groups');

    await pressButton('Delete Dairy');
    await pressButton('Delete');
    await screen.findByText('No groups yet');
    await pressButton('Back');

    await expectValue('Milk', '1,750');
  });

  it('gets the previewed prices', async () => {
    await chooseAction('Change prices');
    await fillField('Percentage', '10');
    await fillField('Round to the nearest', '250');
    await pressButton('Preview');
    await expectValue('piece · Retail', '2,000');

    await pressButton('Apply new prices');

    await expectValue('0 piece', '2,000');
  });
});
