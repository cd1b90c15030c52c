import { describe, expect, it } from 'vitest';
import { createShopWithBatches, SIXTY_LOTS } from '../../../test/batchShopFixtures';
import { addParty, addPurchase, addSale, addVoid, runApproved } from '../../../test/fixtures';
import { addReturn, buildUnlinkedReturnInput } from '../../../test/returnFixtures';
import { addCount, buildEntry } from '../../../test/stockFixtures';
import { postUnlinkedSaleReturn } from '../invoices';
import { searchLots, traceLot } from '.';
import { findLotPeriod } from './lotPeriod';

describe('recall', () => {
  it('finds a sold-out lot by a prefix in another case and other digits', async () => {
    const { session, itemId } = await createShopWithBatches([{ lotNumber: 'AB123' }]);
    await addSale(session, [{ itemId, quantity: '10' }]);

    const { rows } = await searchLots(session, { searchText: 'ab١٢' });

    expect(rows).toMatchObject([{ lotNumber: 'AB123', itemName: 'Water', quantityThousandths: 0 }]);
  });

  it('pages lots', async () => {
    const { session } = await createShopWithBatches(SIXTY_LOTS);
    const { nextCursor } = await searchLots(session, { searchText: 'l' });

    expect((await searchLots(session, { searchText: 'l', cursor: nextCursor })).rows).toHaveLength(10);
  });

  /** Lot A: 10 bought from Baghdad Foods, then 2 and 3 sold to Huda, and 1 sold without a customer. */
  async function traceSoldLot() {
    const { session, itemId } = await createShopWithBatches([{ lotNumber: 'OTHER' }]);
    const supplier = await addParty(session, { name: 'Baghdad Foods' });
    const customer = await addParty(session, { name: 'Huda', phone: '07701234567' });
    const line = { itemId, quantity: '10', unitPrice: '500', lotNumber: 'A', expiryDate: '2027-06-30' };
    await addPurchase(session, [line], { partyId: supplier.id });
    await addSale(session, [{ itemId, quantity: '2' }], { partyId: customer.id });
    await addSale(session, [{ itemId, quantity: '3' }], { partyId: customer.id });
    await addSale(session, [{ itemId, quantity: '1' }]);
    return traceLot(session, { itemId, lotNumber: 'A' });
  }

  it('traces a lot to its supplier', async () => {
    expect((await traceSoldLot()).suppliers).toMatchObject([{ name: 'Baghdad Foods', quantityThousandths: 10_000 }]);
  });

  it('traces a lot to its customers', async () => {
    expect((await traceSoldLot()).customers).toMatchObject([
      { name: 'Huda', phone: '07701234567', quantityThousandths: 5000 },
      { partyId: null, quantityThousandths: 1000 },
    ]);
  });

  it('traces a lot to its remaining stock', async () => {
    expect((await traceSoldLot()).remainingBatches).toMatchObject([{ quantityThousandths: 4000 }]);
  });

  it('links a customer to their latest invoice, not to a later return', async () => {
    const { session, itemId } = await createShopWithBatches([{ lotNumber: 'A' }]);
    const firstSale = await addSale(session, [{ itemId, quantity: '3' }]);
    await addSale(session, [{ itemId, quantity: '2' }], { id: 'latest' });
    await addReturn(session, firstSale, ['1']);

    expect((await traceLot(session, { itemId, lotNumber: 'A' })).customers).toMatchObject([{ documentId: 'latest' }]);
  });

  it('lists a customer who has only a return of the lot', async () => {
    const { session, itemId } = await createShopWithBatches([{ lotNumber: 'A' }]);
    const input = buildUnlinkedReturnInput(session, [{ itemId, quantity: '2', unitPrice: '900', lotNumber: 'A' }]);
    await runApproved(postUnlinkedSaleReturn, session, { ...input, id: 'return' });

    expect((await traceLot(session, { itemId, lotNumber: 'A' })).customers).toMatchObject([
      { documentId: 'return', quantityThousandths: 0, returnedThousandths: 2000 },
    ]);
  });

  it('sums the returns of a customer separately from their sales', async () => {
    const { session, itemId } = await createShopWithBatches([{ lotNumber: 'A' }]);
    await addReturn(session, await addSale(session, [{ itemId, quantity: '3' }]), ['1']);

    const { customers } = await traceLot(session, { itemId, lotNumber: 'A' });

    expect(customers).toMatchObject([{ quantityThousandths: 3000, returnedThousandths: 1000 }]);
  });

  it('includes a sale two years after the receipt', async () => {
    const { session, itemId } = await createShopWithBatches([{ lotNumber: 'A' }]);
    session.platform.clock.setLocalTime('2029-04-15T09:00');
    await addSale(session, [{ itemId, quantity: '3' }]);

    const { customers } = await traceLot(session, { itemId, lotNumber: 'A' });

    expect(customers).toMatchObject([{ quantityThousandths: 3000 }]);
  });

  it('includes a sale that precedes the entry of its purchase', async () => {
    const { session, itemId } = await createShopWithBatches([{ lotNumber: 'OTHER' }]);
    await addSale(session, [{ itemId, quantity: '3', chosenBatch: { lotNumber: 'A', expiryDate: null } }]);
    session.platform.clock.setLocalTime('2027-05-15T09:00');
    await addPurchase(session, [{ itemId, quantity: '10', unitPrice: '500', lotNumber: 'A' }]);

    const { customers } = await traceLot(session, { itemId, lotNumber: 'A' });

    expect(customers).toMatchObject([{ quantityThousandths: 3000 }]);
  });

  it('limits the period of a lot to the first range that contains its sale and its count', async () => {
    const { session, itemId } = await createShopWithBatches([{ lotNumber: 'A' }]);
    await addSale(session, [{ itemId, quantity: '3' }]);
    session.platform.clock.setLocalTime('2027-04-21T09:00');
    await addCount(session, itemId, [buildEntry('5', { lotNumber: 'A' })]);

    const period = await findLotPeriod(session.database.reader, { itemId, lotNumber: 'A' }, 5000);

    expect(period).toEqual({ from: '2027-03-30', to: '2027-05-01' });
  });

  it('omits a voided sale', async () => {
    const { session, itemId } = await createShopWithBatches([{ lotNumber: 'A' }]);
    await addVoid(session, (await addSale(session, [{ itemId, quantity: '1' }])).id);

    expect(await traceLot(session, { itemId, lotNumber: 'A' })).toMatchObject({ customers: [] });
  });
});
