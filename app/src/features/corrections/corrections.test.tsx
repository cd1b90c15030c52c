import { addItem, addParty, addSale, readAccountTotals } from '@retail/core/test/fixtures';
import { addCount, buildEntry } from '@retail/core/test/stockFixtures';
import { screen } from '@testing-library/react-native';
import { approveCorrection, openCorrection } from '../../../test/support/documentInteractions';
import { expectValue, fillField, openDrawerEntry, pressButton, TEXT_OPTIONS } from '../../../test/support/interactions';
import { createAppSession, launchUnlockedApp } from '../../../test/support/launchApp';
import { addToCart, expectCartTotal } from '../../../test/support/saleInteractions';

const TODAY = { from: '2027-04-16', to: '2027-04-16' };

let session;
let itemId;

beforeEach(async () => {
  session = await createAppSession();
  itemId = (await addItem(session, { retailPrice: '10000', cost: '6000', openingQuantity: '20' })).id;
});

/** Sells 10 at 10% off yesterday, and opens the list of invoices. */
async function openYesterdaysSale(input = {}) {
  const lines = [{ itemId, quantity: '10', discount: { kind: 'percent', value: '10' } }];
  await addSale(session, lines, input);
  session.platform.clock.advanceBy(86_400_000);
  await launchUnlockedApp(session);
  await openDrawerEntry('Invoices');
}

async function previewEightPieces() {
  await openCorrection('Sale M-S-1');
  await pressButton(/^Discount 10%/);
  await fillField('Quantity', '8');
  await pressButton('Done');
  await pressButton('Pay');
  await pressButton('Preview the correction');
  await screen.findByText('What will change');
}

it('shows before and after, and the effect on stock and cash', async () => {
  await openYesterdaysSale();

  await previewEightPieces();

  await screen.findByLabelText(/90,000.*72,000/);
  await expectValue('Stock', '+2');
  await expectValue('Cash register M', '−18,000');
});

it('books a difference that is handed back on today', async () => {
  await openYesterdaysSale();
  await previewEightPieces();

  await pressButton('I hand it back now');
  await pressButton('Approve the correction');

  await screen.findByText(/^Replaces /);
  expect(await readAccountTotals(session, TODAY)).toMatchObject({ cashRegister: -18_000 });
});

it('books nothing on today for a difference that was never received', async () => {
  await openYesterdaysSale();
  await previewEightPieces();

  await pressButton('I never received it');
  await pressButton('Approve the correction');

  await screen.findByText(/^Replaces /);
  expect(await readAccountTotals(session, TODAY)).toMatchObject({ cashRegister: 0 });
});

it('voids nothing if the user goes back and discards the correction', async () => {
  await openYesterdaysSale();
  await previewEightPieces();

  await pressButton('Back');
  await pressButton('Back');
  await pressButton('Back');
  await pressButton('Discard changes');

  await screen.findByText('By Omar');
  expect(await readAccountTotals(session)).toMatchObject({ sales: -90_000 });
});

it('returns to the list with one step back, however often a sale is corrected', async () => {
  await openYesterdaysSale();
  await openCorrection('Sale M-S-1');
  await pressButton('Pay');
  await approveCorrection();
  await pressButton('More actions');
  await pressButton('Correct');
  await pressButton('Pay');
  await approveCorrection();

  await pressButton('Back');

  await screen.findByText('Sale M-S-2', TEXT_OPTIONS);
  expect(screen.getByText('Sale M-S-3', TEXT_OPTIONS)).toBeOnTheScreen();
});

it("links the replacement's screen to the original's, and back", async () => {
  await openYesterdaysSale();
  await openCorrection('Sale M-S-1');
  await pressButton('Pay');
  await approveCorrection();

  await pressButton('Open M-S-1');
  await pressButton('Open M-S-2');

  await screen.findByText(/^Replaces M-S-1/, TEXT_OPTIONS);
});

it('keeps the cash and credit parts of a sale', async () => {
  const payments = [{ method: 'cash', amount: '5000' }, { method: 'credit' }];
  await openYesterdaysSale({ partyId: (await addParty(session)).id, payments });
  await openCorrection('Sale M-S-1');

  await pressButton('Pay');
  await approveCorrection();

  expect(await readAccountTotals(session)).toMatchObject({ cashRegister: 5000, receivable: 85_000 });
});

it("leaves the corrected sale out of the customer's previous balance", async () => {
  const credit = { partyId: (await addParty(session)).id, payments: [{ method: 'credit' as const }] };
  const lines = [{ itemId, quantity: '3' }];
  await addSale(session, lines, credit);
  await openYesterdaysSale(credit);
  await openCorrection('Sale M-S-2');

  await pressButton('Pay');

  await expectValue('Balance before this sale', '30,000 IQD');
});

it('leaves the sale in progress alone', async () => {
  await openYesterdaysSale();
  await openDrawerEntry('Sale');
  await addToCart('Water');
  await openDrawerEntry('Invoices');
  await openCorrection('Sale M-S-1');
  await pressButton('Pay');
  await approveCorrection();

  await pressButton('Back');
  await openDrawerEntry('Sale');

  await expectCartTotal('10,000');
});

it('shows the effect of a plain void', async () => {
  await openYesterdaysSale();
  await pressButton('Sale M-S-1');
  await screen.findByText('By Omar');

  await pressButton('More actions');
  await pressButton('Void');

  await expectValue('Stock', '+10');
  await expectValue('Cash register M', '−90,000');
});

it('corrects a counted quantity at the time of the count', async () => {
  await addCount(session, itemId, [buildEntry('2')]);
  await addSale(session, [{ itemId, quantity: '1' }]);
  await launchUnlockedApp(session);
  await openDrawerEntry('Stock control');
  await pressButton('Stock documents');
  await openCorrection('Stock count M-C-1');

  await pressButton('Water');
  await fillField('Quantity (piece)', '20');
  await pressButton('Save quantity');
  await pressButton(/^Review/);
  await approveCorrection();

  expect(await readAccountTotals(session)).toMatchObject({ stockLosses: 0, inventory: 114_000 });
});
