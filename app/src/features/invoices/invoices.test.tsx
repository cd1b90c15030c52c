import { saveLockDate } from '@retail/core/services/fiscalYears';
import { postQuote } from '@retail/core/services/sales';
import { addCurrency, addItem, addParty, addSale, buildSaleInput } from '@retail/core/test/fixtures';
import { addReturn } from '@retail/core/test/returnFixtures';
import { screen, waitFor } from '@testing-library/react-native';
import {
  expectValue,
  fillField,
  listVisibleTexts,
  openDrawerEntry,
  pressButton,
} from '../../../test/support/interactions';
import { createAppSession, launchUnlockedApp } from '../../../test/support/launchApp';

async function createShop(setup = {}) {
  const session = await createAppSession(setup);
  const item = await addItem(session, { retailPrice: '3600' });
  const party = await addParty(session, { name: 'Ali' });
  return {
    session,
    lines: [{ itemId: item.id, quantity: '2' }],
    credit: { partyId: party.id, payments: [{ method: 'credit' }] },
  };
}

async function openInvoices(session) {
  await launchUnlockedApp(session);
  await openDrawerEntry('Invoices');
}

async function expectListedSales(expectedNames: string[]) {
  await waitFor(() => expect(listVisibleTexts().filter((text) => text.startsWith('Sale M'))).toEqual(expectedNames));
}

it('shows the discount, VAT, rounding and change of a receipt', async () => {
  const { session, lines } = await createShop({ vatRate: '5' });
  await addCurrency(session, { id: 'IQD', decimals: 0, exchangeRate: { foreign: '1', base: '1' }, cashIncrement: 250 });
  await addSale(session, lines, {
    discount: { kind: 'amount', value: '200' },
    payments: [{ method: 'cash', amount: '10000' }],
  });
  await openInvoices(session);

  await pressButton('Sale M-S-1');

  await expectValue('Water', '2 piece × 3,600');
  await expectValue('Discount', '−200');
  await expectValue('VAT 5%', '350');
  await expectValue('Total', '7,350 IQD');
  await expectValue('Cash rounding', '−100');
  await expectValue('Change', '2,750');
});

it('filters the list by status', async () => {
  const { session, lines, credit } = await createShop();
  await addSale(session, lines);
  await addSale(session, lines, credit);
  await openInvoices(session);

  await pressButton('Status');
  await pressButton('Unpaid');

  await expectListedSales(['Sale M-S-2']);
});

it('filters the list by typed dates', async () => {
  const { session, lines } = await createShop();
  await addSale(session, lines, { businessDate: '2027-03-10' });
  await addSale(session, lines);
  await openInvoices(session);

  await pressButton('Date');
  await fillField('From', '1/3/2027');
  await fillField('To', '10/3/2027');
  await pressButton('Show this period');

  await expectListedSales(['Sale M-S-1']);
});

it('shows who voided an invoice, when and why', async () => {
  const { session, lines } = await createShop();
  await addSale(session, lines);
  await openInvoices(session);
  await pressButton('Sale M-S-1');

  await pressButton('More actions');
  await pressButton('Void');
  await fillField('Reason', 'Wrong customer');
  await pressButton('Void document');

  expect(await screen.findByText('Voided by Omar, Today 9:00 AM. Reason: Wrong customer')).toBeVisible();
});

it('opens the return that prevents a void', async () => {
  const { session, lines } = await createShop();
  await addReturn(session, await addSale(session, lines), ['1']);
  await openInvoices(session);
  await pressButton('Sale M-S-1');

  await pressButton('More actions');
  await pressButton('Void');
  await pressButton('Open M-R-1');

  await expectValue('Original invoice', 'M-S-1');
});

it('links a converted quote to its sale instead of offering conversion', async () => {
  const { session, lines } = await createShop();
  const quote = await postQuote(session, buildSaleInput(session, lines));
  await addSale(session, lines, { quoteId: quote.id });
  await openInvoices(session);

  await pressButton('Quote M-Q-1');

  await screen.findByText('Converted to');
  await expectListedSales(['Sale M-S-1']);
  expect(screen.queryByText('Convert to a sale')).toBeNull();
});

it("opens an invoice from its party's screen", async () => {
  const { session, lines, credit } = await createShop();
  await addSale(session, lines, credit);
  await launchUnlockedApp(session);
  await openDrawerEntry('Customers and suppliers');
  await pressButton('Ali');

  await pressButton('Sale M-S-1');

  await expectValue('Still owed', '7,200');
});

it('shows the period lock instead of the void form for a sale in a locked period', async () => {
  const { session, lines } = await createShop();
  await addSale(session, lines, { businessDate: '2027-04-10' });
  await saveLockDate(session, { lockDate: '2027-04-12' });
  await openInvoices(session);
  await pressButton('Sale M-S-1');
  await screen.findByText('Return items');

  await pressButton('More actions');
  await pressButton('Void');

  expect(await screen.findByText(/Correct it with a return/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Reason')).toBeNull();
});
