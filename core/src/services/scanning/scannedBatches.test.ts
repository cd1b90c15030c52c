import { expect, it } from 'vitest';
import { addItem, addPurchase, buildSaleInput } from '../../../test/fixtures';
import { createTestSession } from '../../../test/testShop';
import { postSale } from '../sales';
import { setLotStopped } from '../stock';
import { resolveScan } from './resolveScan';

/** Lot V31, expiring on 2028-06-15. */
const PACK_TEXT = '01095011015300031728061510V31';
const OTHER_BATCH = { lotNumber: 'OTHER', expiryDate: '2027-12-31' };

/** Two pieces of each of `batches`, and of one other batch that expires first. */
async function createShop(...batches: { lotNumber?: string; expiryDate?: string }[]) {
  const session = await createTestSession();
  const { id: itemId } = await addItem(session, { barcodes: ['9501101530003'] });
  const lines = [OTHER_BATCH, ...batches].map((batch) => ({ ...batch, itemId, quantity: '2', unitPrice: '500' }));
  await addPurchase(session, lines);
  return { session, itemId };
}

/** Sells without any approval, and returns the allocations. */
async function sellScannedPack({ session, itemId }, text = PACK_TEXT, quantity = '1') {
  const chosenBatch = (await resolveScan(session, text)).selections[0].batch;
  const sale = await postSale(session, buildSaleInput(session, [{ itemId, quantity, chosenBatch }]));
  return sale.lines[0].allocations;
}

it('sells from a batch that was recorded with only its lot', async () => {
  expect(await sellScannedPack(await createShop({ lotNumber: 'v31' }))).toEqual([
    { lotNumber: 'V31', expiryDate: null, quantityThousandths: 1000 },
  ]);
});

it('sells from a batch that was recorded with only its expiry', async () => {
  expect(await sellScannedPack(await createShop({ expiryDate: '06/28' }))).toEqual([
    { lotNumber: '', expiryDate: '2028-06-30', quantityThousandths: 1000 },
  ]);
});

it('continues from the complete batch into a partly recorded one', async () => {
  const shop = await createShop({ lotNumber: 'V31' }, { lotNumber: 'V31', expiryDate: '06/28' });

  expect(await sellScannedPack(shop, PACK_TEXT, '3')).toEqual([
    { lotNumber: 'V31', expiryDate: '2028-06-30', quantityThousandths: 2000 },
    { lotNumber: 'V31', expiryDate: null, quantityThousandths: 1000 },
  ]);
});

it('finds a partly recorded lot in a code whose separator was dropped', async () => {
  const shop = await createShop({ lotNumber: 'PB2117' });

  expect(await sellScannedPack(shop, '01095011015300031728063010PB211721SN98765432')).toMatchObject([
    { lotNumber: 'PB2117' },
  ]);
});

it('does not sell another lot of the same expiry', async () => {
  const shop = await createShop({ lotNumber: 'V32', expiryDate: '06/28' });

  await expect(sellScannedPack(shop)).rejects.toMatchObject({ code: 'insufficientStock' });
});

it('notices an expired pack whose batch was recorded without an expiry', async () => {
  const shop = await createShop({ lotNumber: 'V31' });

  await expect(sellScannedPack(shop, '01095011015300031727013110V31')).rejects.toMatchObject({ code: 'expiredStock' });
});

it('refuses a pack of a stopped lot whose batch was recorded without a lot', async () => {
  const shop = await createShop({ expiryDate: '06/28' });
  await setLotStopped(shop.session, { itemId: shop.itemId, lotNumber: 'V31', isStopped: true });

  await expect(sellScannedPack(shop)).rejects.toMatchObject({ code: 'lotStopped' });
});
