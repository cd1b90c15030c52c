import { updatePrinterSettings } from '@retail/core/services/printing';
import { TEST_PRINTER } from '@retail/core/test/fakePrinting';
import { addItem, addPurchase, addSale, readAccountTotals } from '@retail/core/test/fixtures';
import { openTestShift } from '@retail/core/test/shiftFixtures';
import { screen, waitFor } from '@testing-library/react-native';
import { fillField, openDrawerEntry, pressButton, toggleSwitch } from '../../../test/support/interactions';
import { createAppSession, launchUnlockedApp } from '../../../test/support/launchApp';
import { addToCart, completeSale, expectCartTotal, setWindowWidth } from '../../../test/support/saleInteractions';

let session;
let transport;
let water;

beforeEach(async () => {
  setWindowWidth(390);
  session = await createAppSession();
  transport = session.platform.printing.transport;
  water = await addItem(session);
  await openTestShift(session, '10000');
  await addPurchase(session, [{ itemId: water.id, quantity: '12', unitPrice: '500' }]);
});

function choosePrinters(receiptSettings = {}) {
  return updatePrinterSettings(session, {
    receipt: { printer: TEST_PRINTER, ...receiptSettings },
    label: { printer: TEST_PRINTER },
  });
}

async function openPayment() {
  await launchUnlockedApp(session);
  await pressButton('New sale');
  await addToCart('Water');
  await pressButton('Pay');
}

async function expectJobs(expectedJobs: object[]) {
  await waitFor(() => expect(transport.jobs).toHaveLength(expectedJobs.length));
  expect(transport.jobs).toMatchObject(expectedJobs);
}

async function expectSharedPdf(name: string) {
  const { sentFiles } = session.platform.sharing;
  await waitFor(() => expect(sentFiles.map((file) => [file.name, file.mimeType])).toEqual([[name, 'application/pdf']]));
}

it('prints a test page on a discovered printer with the chosen options', async () => {
  await launchUnlockedApp(session);
  await openDrawerEntry('Settings');
  await pressButton('Printers');

  await pressButton('Choose the receipt printer');
  await pressButton('MTP-2');
  await pressButton('80 mm');
  await toggleSwitch('Cut the paper');
  await screen.findByRole('switch', { name: 'Cut the paper', checked: true });
  await pressButton('Print a test page');

  await expectJobs([{ printerId: 'printer-1', cutCount: 1, printouts: [{ width: 576 }] }]);
});

describe('a sale', () => {
  it('sends its receipt and the cash drawer pulse in one job', async () => {
    await choosePrinters({ opensCashDrawer: true });
    await openPayment();

    await pressButton('Save and print');

    await expectJobs([{ drawerPulseCount: 1, printouts: [{ width: 384 }] }]);
  });

  it('only opens the drawer when it is saved without printing', async () => {
    await choosePrinters({ opensCashDrawer: true });
    await openPayment();

    await completeSale();

    await expectJobs([{ drawerPulseCount: 1, printouts: [] }]);
  });

  it('can start while the printer is still busy', async () => {
    await choosePrinters();
    transport.sendJob = () => new Promise(() => {});
    await openPayment();

    await pressButton('Save and print');
    await screen.findByText('Ready to sell');
    await addToCart('Water');

    await expectCartTotal('1,000');
  });

  it('is posted once when its print fails and is retried', async () => {
    await choosePrinters({ opensCashDrawer: true });
    transport.failureCode = 'printerUnreachable';
    await openPayment();
    await pressButton('Save and print');
    await screen.findByText(/The printer does not answer/);

    transport.failureCode = null;
    await pressButton('Try again');

    await expectJobs([{ drawerPulseCount: 0, printouts: [{ width: 384 }] }]);
    expect((await readAccountTotals(session)).sales).toBe(-1000);
  });

  it('is shared as a PDF when there is no printer', async () => {
    await openPayment();
    await pressButton('Save and print');

    await pressButton(/No printer has been chosen/);
    await screen.findByText('Choose a printer');
    await pressButton('Share as PDF');

    await expectSharedPdf('Sales invoice M-S-1.pdf');
  });
});

it('offers a PDF of an invoice when Bluetooth is denied', async () => {
  await choosePrinters();
  await addSale(session, [{ itemId: water.id, quantity: '1' }]);
  transport.failureCode = 'bluetoothDenied';
  await launchUnlockedApp(session);
  await openDrawerEntry('Invoices');
  await pressButton(/M-S-1/);

  await pressButton('Print');
  await screen.findByText('Open phone settings');
  await pressButton('Share as PDF');

  await expectSharedPdf('Sales invoice M-S-1.pdf');
});

it('prints the report of a closed shift automatically', async () => {
  await choosePrinters({ isAutomatic: true });
  await launchUnlockedApp(session);
  await openDrawerEntry('Shift');

  await pressButton('Count cash and close');
  await fillField('Counted cash', '4000');
  await pressButton('Close shift');

  await expectJobs([{ printouts: [{ width: 384 }] }]);
});

describe("an item's labels", () => {
  beforeEach(async () => {
    await choosePrinters();
    await launchUnlockedApp(session);
    await openDrawerEntry('Items');
    await pressButton('Water');
    await pressButton('Print labels');
    await screen.findByLabelText('Label of Water');
    await pressButton('Create internal barcodes');
    await waitFor(() => expect(screen.queryByText('No barcode')).toBeNull());
  });

  it('give the item an internal barcode', async () => {
    await pressButton('Back');

    expect(await screen.findByText(/8001300001/)).toBeVisible();
  });

  it('are printed in the entered count', async () => {
    await fillField('Labels of Water', '٥');
    await pressButton('Print labels (5)');

    await expectJobs([{ printouts: [{ width: 320, height: 240, copyCount: 5 }] }]);
  });
});

it('prints a label for each piece of a purchase', async () => {
  await choosePrinters();
  await launchUnlockedApp(session);
  await openDrawerEntry('Invoices');
  await pressButton(/M-P-1/);

  await pressButton('More actions');
  await pressButton('Print labels');
  await pressButton('Print labels (12)');

  await expectJobs([{ printouts: [{ copyCount: 12 }] }]);
});
