import { addItem, addUser } from '@retail/core/test/fixtures';
import { screen } from '@testing-library/react-native';
import { openDrawerEntry } from '../../../test/support/interactions';
import { createAppSession, launchUnlockedApp } from '../../../test/support/launchApp';
import { expectCartTotal, scanWithKeyboard } from '../../../test/support/saleInteractions';

const BARCODE = '6281000000014';

async function launchWithItem() {
  const session = await createAppSession();
  await addItem(session, { barcodes: [BARCODE] });
  await launchUnlockedApp(session);
}

it('starts a sale with the item that is scanned on Home', async () => {
  await launchWithItem();

  await scanWithKeyboard(BARCODE);

  await expectCartTotal('1,000');
});

it('adds a scan on Home to the sale in progress', async () => {
  await launchWithItem();
  await scanWithKeyboard(BARCODE);
  await expectCartTotal('1,000');
  await openDrawerEntry('Home');

  await scanWithKeyboard(BARCODE);

  await expectCartTotal('2,000');
});

it('accepts no scan on Home from a user who may not sell', async () => {
  const accountant = await addUser(await createAppSession(), 'accountant', { pin: '5678' });

  await launchUnlockedApp(accountant, '5678');

  expect(screen.queryByTestId('hiddenScannerInput', { includeHiddenElements: true })).toBeNull();
});
