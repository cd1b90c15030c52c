import { addItem, addPurchase } from './fixtures';
import { createTestSession } from './testShop';

export async function createShopWithBatches(batches: { lotNumber?: string; expiryDate?: string }[]) {
  const session = await createTestSession();
  const { id: itemId } = await addItem(session);
  await addPurchase(
    session,
    batches.map((batch) => ({ itemId, quantity: '10', unitPrice: '500', ...batch })),
  );
  return { session, itemId };
}

export const SIXTY_LOTS = Array.from({ length: 60 }, (_, index) => ({
  lotNumber: `L${index}`,
  expiryDate: '2027-04-20',
}));
