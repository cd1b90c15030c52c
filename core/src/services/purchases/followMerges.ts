import type { Db } from '../../database';
import { followItemMerges, getKeptId } from '../framework';

interface PurchaseFields {
  partyId: string | null;
  lines: { itemId: string; unitId: string; sellingPrices: unknown[] }[];
}

/** `purchase` with the supplier and the items that merges have kept. New selling prices of a merged item are dropped. */
export async function followPurchaseMerges<Purchase extends PurchaseFields>(
  db: Db,
  purchase: Purchase,
): Promise<Purchase> {
  const lines = await followItemMerges(db, purchase.lines);
  return {
    ...purchase,
    partyId: purchase.partyId && (await getKeptId(db, purchase.partyId)),
    lines: lines.map((line, index) => (line === purchase.lines[index] ? line : { ...line, sellingPrices: [] })),
  };
}
