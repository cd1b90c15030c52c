import { ApiError, createScanLine, createScanResponse } from '@retail/common/api';
import { createInvoiceReview, listInvoiceReviews } from '@retail/core/services/invoiceReading';
import { addItem, addParty, addPurchase } from '@retail/core/test/fixtures';
import { signInToFakeServer, THREE_LINE_SCAN } from '@retail/core/test/licenseFixtures';
import { screen, waitFor } from '@testing-library/react-native';
import { expectValue, fillField, openDrawerEntry, pressButton, TEXT_OPTIONS } from '../../../test/support/interactions';
import { createAppSession, launchUnlockedApp } from '../../../test/support/launchApp';

const MISREAD_SCAN = createScanResponse({
  invoiceNo: 'INV-9',
  lines: [createScanLine({ name: 'Water', qty: 3, unitPrice: 500, lineTotal: 4000 })],
  total: 4000,
});

/** Uploads a PDF in an activated shop that has the item Water. */
async function uploadInvoice(scan) {
  const session = await createAppSession();
  await signInToFakeServer(session, { scan });
  await addItem(session);
  session.platform.filePicker.queueFiles({ name: 'invoice.pdf', bytes: Uint8Array.of(1) });
  await launchUnlockedApp(session);
  await openDrawerEntry('Read an invoice');
  await pressButton('PDF file');
  await pressButton('Read the invoice');
  return session;
}

it('asks for manual entry when no line is read', async () => {
  await uploadInvoice(() => createScanResponse());

  expect(await screen.findByText('Could not read invoice; enter manually')).toBeOnTheScreen();
});

it('retries an upload after a busy error', async () => {
  await uploadInvoice(jest.fn().mockRejectedValueOnce(new ApiError('busy')).mockResolvedValue(THREE_LINE_SCAN));

  await pressButton('Try again');

  await expectValue('Milk powder', '72,000');
});

it('keeps the file of an upload that is cancelled in progress', async () => {
  await uploadInvoice(({ signal, onUploadProgress }) => {
    onUploadProgress(0.4);
    return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
  });
  await screen.findByText('Uploading 40%');

  await pressButton('Cancel');

  expect(await screen.findByText('Read the invoice')).toBeOnTheScreen();
  expect(screen.getByText('invoice.pdf')).toBeOnTheScreen();
});

it('removes the amount warnings when the misread quantity is corrected', async () => {
  await uploadInvoice(() => MISREAD_SCAN);
  await screen.findByText('The invoice’s total is 4,000, but the lines come to 1,500.');

  await pressButton('The invoice says 4,000');
  await fillField('Quantity', '8');
  await pressButton('Done');

  await expectValue('Water', '4,000');
  expect(screen.queryByText(/The invoice says|The invoice’s total/)).toBeNull();
});

it('restores an edited review after a restart', async () => {
  const session = await uploadInvoice(() => THREE_LINE_SCAN);
  await pressButton('Rice 5kg');
  await pressButton('Remove line');
  await waitFor(async () => expect((await listInvoiceReviews(session))[0].draft.lines).toHaveLength(2));

  await screen.unmount();
  await launchUnlockedApp(session);
  await openDrawerEntry('Read an invoice');
  await pressButton('Tigris Foods');

  await expectValue('Milk powder', '72,000');
  expect(screen.queryByText('Rice 5kg')).toBeNull();
});

it('saves a draft that opens in the purchase screen', async () => {
  await uploadInvoice(() => MISREAD_SCAN);

  await pressButton('Save draft');
  await pressButton(/INV-9/);

  await expectValue('Water', '1,500');
});

async function openCreditNote(session, supplier) {
  await createInvoiceReview(session, {
    isCreditNote: true,
    supplier,
    lines: [{ name: 'Water', quantity: '2', unitPrice: '500' }],
  });
  await launchUnlockedApp(session);
  await openDrawerEntry('Read an invoice');
  await pressButton('Ali');
}

it('posts a credit note as a return', async () => {
  const session = await createAppSession();
  await addItem(session, { cost: '500', openingQuantity: '5' });
  const supplier = await addParty(session);
  await openCreditNote(session, supplier);

  await pressButton('Save return');
  await screen.findByText('Supplier');
  await pressButton('Save return');
  await pressButton('Continue anyway');

  expect(await screen.findByText(/Return M-D-1 saved/, TEXT_OPTIONS)).toBeOnTheScreen();
});

it('links a credit note to the purchase that the user chooses', async () => {
  const session = await createAppSession();
  const supplier = await addParty(session);
  await addPurchase(session, [{ itemId: (await addItem(session)).id, quantity: '5', unitPrice: '500' }], {
    partyId: supplier.id,
  });
  await openCreditNote(session, supplier);

  await pressButton('Return without a purchase');
  await pressButton(/M-P-1/);

  expect(await screen.findByText('Return against M-P-1', TEXT_OPTIONS)).toBeOnTheScreen();
});

it('deducts a returned line from the total', async () => {
  await uploadInvoice(() => ({
    ...THREE_LINE_SCAN,
    returnedLines: [createScanLine({ name: 'Water', qty: 2, unitPrice: 500 })],
  }));

  expect(await screen.findByText('218,000', TEXT_OPTIONS)).toBeOnTheScreen();
});

it('offers the gallery when the camera is not allowed', async () => {
  const session = await createAppSession();
  await signInToFakeServer(session);
  session.platform.camera.requestPermission.mockResolvedValue(false);
  await launchUnlockedApp(session);
  await openDrawerEntry('Read an invoice');

  await pressButton('Take a photo');

  expect(await screen.findByText(/The camera is not allowed. Choose from the gallery/)).toBeOnTheScreen();
});
