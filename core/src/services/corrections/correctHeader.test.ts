import { beforeEach, describe, expect, it } from 'vitest';
import { correctPurchase, correctSale } from '../../../test/correctionFixtures';
import { addItem, addParty, addPurchase, addSale } from '../../../test/fixtures';
import { createTestSession } from '../../../test/testShop';
import { editCartDetails, setCartParty, type Cart } from '../../domain/sales';
import { createCurrency, updateCurrency } from '../currencies';

const ON_CREDIT = { payments: [{ method: 'credit' as const }] };

let session, lines, weeklyParty, monthlyParty;

beforeEach(async () => {
  session = await createTestSession();
  lines = [
    { itemId: (await addItem(session, { cost: '600', openingQuantity: '9' })).id, quantity: '1', unitPrice: '10' },
  ];
  weeklyParty = await addParty(session, { name: 'Karim', paymentTermDays: '7' });
  monthlyParty = await addParty(session, { name: 'Huda', paymentTermDays: '30' });
});

function setDate(businessDate: string, today: string) {
  return { editCart: (cart: Cart) => editCartDetails(cart, { businessDate, note: '' }, today) };
}

describe('a due date from payment terms', () => {
  it('follows the corrected customer', async () => {
    const sale = await addSale(session, lines, { ...ON_CREDIT, partyId: weeklyParty.id });

    const replacement = await correctSale(session, sale.id, { editCart: (cart) => setCartParty(cart, monthlyParty) });

    expect(replacement).toMatchObject({ dueDate: '2027-05-15' });
  });

  it("follows a purchase's corrected date, also past the old due date", async () => {
    const purchase = await addPurchase(session, lines, {
      ...ON_CREDIT,
      partyId: weeklyParty.id,
      businessDate: '2027-04-01',
    });

    const replacement = await correctPurchase(session, purchase.id, (draft) => ({
      ...draft,
      businessDate: '2027-04-14',
    }));

    expect(replacement).toMatchObject({ dueDate: '2027-04-21' });
  });
});

it('keeps an entered due date when the customer is corrected', async () => {
  const sale = await addSale(session, lines, { ...ON_CREDIT, partyId: weeklyParty.id, dueDate: '2027-04-20' });

  const replacement = await correctSale(session, sale.id, { editCart: (cart) => setCartParty(cart, monthlyParty) });

  expect(replacement).toMatchObject({ dueDate: '2027-04-20' });
});

describe('after the dollar fell from 1,500 to 1,400 today', () => {
  function setRate(base: string) {
    return updateCurrency(session, { id: 'USD', decimals: 2, exchangeRate: { foreign: '1', base } });
  }

  beforeEach(async () => {
    await createCurrency(session, { id: 'USD', decimals: 2, exchangeRate: { foreign: '1', base: '1500' } });
    session.platform.clock.setLocalTime('2027-04-16T09:00');
    await setRate('1400');
  });

  it("a sale in dollars that is corrected from yesterday to today takes today's rate", async () => {
    const sale = await addSale(session, lines, { currency: 'USD', businessDate: '2027-04-15' });

    const replacement = await correctSale(session, sale.id, setDate('2027-04-16', '2027-04-16'));

    expect([sale, replacement]).toMatchObject([{ baseTotal: 15_000 }, { baseTotal: 14_000 }]);
  });

  it('so does the change for a payment in dollars', async () => {
    const payments = [{ method: 'cash' as const, currency: 'USD', amount: '10', changeCurrency: 'IQD' }];
    const sale = await addSale(session, [{ ...lines[0], unitPrice: '9000' }], { payments, businessDate: '2027-04-15' });

    const replacement = await correctSale(session, sale.id, setDate('2027-04-16', '2027-04-16'));

    expect(replacement).toMatchObject({ payments: [{ amount: 1000, baseAmount: 14_000 }, { amount: -5000 }] });
  });

  it('a sale of today keeps its rate when its details are saved again', async () => {
    const sale = await addSale(session, lines, { currency: 'USD' });
    await setRate('1300');

    const replacement = await correctSale(session, sale.id, setDate('2027-04-16', '2027-04-16'));

    expect(replacement).toMatchObject({ baseTotal: 14_000 });
  });
});
