import { describe, expect, it } from 'vitest';
import { loadPastAging } from '.';
import { addChequeEvent, addDebtParty, CHEQUE_INPUT } from '../../../test/debtFixtures';
import { addCurrency } from '../../../test/fixtures';
import { createTestSession } from '../../../test/testShop';
import { bounceCheque } from '../cheques';

async function createShop() {
  const shop = await addDebtParty(await createTestSession());
  return { ...shop, readMarchAging: () => loadPastAging(shop.session.database.reader, '2027-03-31') };
}

describe('aging at the end of March', () => {
  it('includes a debt that was paid in April', async () => {
    const shop = await createShop();
    await shop.addCreditSale('500', { businessDate: '2027-03-05' });
    await shop.addReceipt('200', { businessDate: '2027-03-31' });
    await shop.addReceipt('300');

    expect(await shop.readMarchAging()).toMatchObject([{ balance: 300, buckets: { days0To30: 300 } }]);
  });

  it("omits April's invoices and advances", async () => {
    const shop = await createShop();
    await shop.addCreditSale('500');
    await shop.addReceipt('800');

    expect(await shop.readMarchAging()).toEqual([]);
  });

  it("omits April's invoice that was paid in April", async () => {
    const shop = await createShop();
    await shop.addCreditSale('500', { businessDate: '2027-03-05' });
    const sale = await shop.addCreditSale('200');
    await shop.addReceipt('200', { chosenItemIds: [sale.id] });

    expect(await shop.readMarchAging()).toMatchObject([{ buckets: { notDue: 0, days0To30: 500 } }]);
  });

  it('shows an advance that settled an invoice in April', async () => {
    const shop = await createShop();
    await shop.addReceipt('200', { businessDate: '2027-03-20' });
    await shop.addCreditSale('500');

    expect(await shop.readMarchAging()).toMatchObject([{ balance: -200 }]);
  });

  it('omits a debt whose cheque bounced in April', async () => {
    const shop = await createShop();
    await shop.addCreditSale('500', { businessDate: '2027-03-05' });
    const cheque = await shop.addReceipt('500', { ...CHEQUE_INPUT, businessDate: '2027-03-20' });
    await addChequeEvent(shop.session, bounceCheque, cheque.id);

    expect(await shop.readMarchAging()).toEqual([]);
  });

  it("values a foreign debt at its invoice's rate", async () => {
    const shop = await createShop();
    await addCurrency(shop.session);
    await shop.addCreditSale('100', { currency: 'USD', businessDate: '2027-01-05' });
    await shop.addReceipt('100', { currency: 'USD', exchangeRate: { foreign: '1', base: '1450' } });

    expect(await shop.readMarchAging()).toMatchObject([{ baseBalance: 150_000, buckets: { days61To90: 10_000 } }]);
  });
});
