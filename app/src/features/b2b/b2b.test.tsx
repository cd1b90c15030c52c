import { addItem, addSale } from '@retail/core/test/fixtures';
import { activateTestShop } from '@retail/core/test/licenseFixtures';
import { screen, waitFor } from '@testing-library/react-native';
import { SAMPLE_UBL_INVOICE } from '../../../../common/test/sampleUblInvoice';
import { openDrawerEntry, pressButton } from '../../../test/support/interactions';
import { createAppSession, launchUnlockedApp } from '../../../test/support/launchApp';

async function createActivatedApp() {
  const session = await createAppSession({ baseCurrency: 'SAR', vatRate: '15' });
  await activateTestShop(session);
  return session;
}

async function pickInvoiceFile(text: string) {
  const session = await createActivatedApp();
  session.platform.filePicker.queueFiles({ name: 'invoice.xml', bytes: new TextEncoder().encode(text) });
  await launchUnlockedApp(session);
  await openDrawerEntry('Import and export');
  await pressButton("Import a supplier's invoice");
}

it("opens a supplier's file for review", async () => {
  await pickInvoiceFile(SAMPLE_UBL_INVOICE);

  expect(await screen.findByText(/شاش طبي/)).toBeOnTheScreen();
});

it('shows an error for a truncated file', async () => {
  await pickInvoiceFile(SAMPLE_UBL_INVOICE.slice(0, 500));

  expect(await screen.findByText(/it is incomplete/)).toBeOnTheScreen();
});

it('shares a sale as a file', async () => {
  const session = await createActivatedApp();
  await addSale(session, [{ itemId: (await addItem(session)).id, quantity: '1' }]);
  await launchUnlockedApp(session);

  await openDrawerEntry('Invoices');
  await pressButton(/M-S-1/);
  await pressButton('More actions');
  await pressButton('Send as a file to a merchant');

  await waitFor(() => expect(session.platform.sharing.sentFiles).toMatchObject([{ name: 'Al Noor M-S-1.xml' }]));
});
