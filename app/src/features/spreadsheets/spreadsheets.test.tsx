import { addItem } from '@retail/core/test/fixtures';
import { activateTestShop } from '@retail/core/test/licenseFixtures';
import { encodeLines } from '@retail/core/test/spreadsheetFixtures';
import { screen, waitFor } from '@testing-library/react-native';
import { expectValue, openDrawerEntry, pressButton } from '../../../test/support/interactions';
import { createAppSession, launchUnlockedApp } from '../../../test/support/launchApp';

async function openImportAndExport() {
  const session = await createAppSession();
  await activateTestShop(session);
  await addItem(session);
  await launchUnlockedApp(session);
  await openDrawerEntry('Import and export');
  return session.platform;
}

async function pickFile(buttonName: string, ...lines: string[]) {
  const { filePicker } = await openImportAndExport();
  filePicker.queueFiles({ name: 'list.csv', bytes: encodeLines(...lines) });
  await pressButton(buttonName);
}

it('lists an invalid row with its error', async () => {
  await pickFile('Import items', 'Name,Price', 'Tea,2500', 'Rice,free');

  await expectValue('Row 3 · Price', '“free” is not a number. Write the number alone.');
});

it('imports the valid rows of a file that has errors', async () => {
  await pickFile('Import items', 'Name,Price', 'Tea,2500', 'Rice,free');

  await pressButton('Import the valid ones (1)');
  await pressButton('Done');
  await openDrawerEntry('Items');

  expect(await screen.findByText(/Tea/)).toBeOnTheScreen();
});

it('asks how to read an ambiguous number', async () => {
  await pickFile('Import items', 'Name,Price', 'Tea,2.500');

  await pressButton('Comma for decimals, point for thousands');

  await expectValue('Tea', '2,500');
});

it('imports a column that the user assigns', async () => {
  await pickFile('Import items', 'Name,Shelf', 'Water,1250');

  await pressButton('Columns of the file');
  await pressButton('Shelf');
  await pressButton('Retail price');
  await pressButton('Done');

  await expectValue('Row 2 · Retail price', '1,250');
});

it('previews balances for the party type that the user selects', async () => {
  await pickFile('Import customers and suppliers', 'Name,Balance', 'Ali,50000');

  await pressButton('Customer');

  await expectValue('Ali', 'Owes us 50,000 IQD');
});

it('shows an error for a file that is not a spreadsheet', async () => {
  await pickFile('Import items', '%PDF-1.7');

  expect(await screen.findByText(/not a spreadsheet/)).toBeOnTheScreen();
});

it('offers another file after a refusal', async () => {
  const { filePicker } = await openImportAndExport();
  filePicker.queueFiles({ name: 'list.pdf', bytes: encodeLines('%PDF-1.7') });
  await pressButton('Import items');
  filePicker.queueFiles({ name: 'list.csv', bytes: encodeLines('Name,Price', 'Tea,2500') });

  await pressButton('Choose another file');

  await expectValue('Tea', '2,500');
});

it('shares an export that imports back unchanged', async () => {
  const { sharing, filePicker } = await openImportAndExport();

  await pressButton('Export items');
  await pressButton('Share the file');
  await waitFor(() => expect(sharing.sentFiles).toMatchObject([{ name: 'Items 2027-04-15.xlsx' }]));
  filePicker.queueFiles(sharing.sentFiles[0]);
  await pressButton('Import items');

  expect(await screen.findByLabelText('Unchanged (1)')).toBeOnTheScreen();
});
