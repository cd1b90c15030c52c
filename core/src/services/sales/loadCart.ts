import { pick } from 'es-toolkit';
import type { Db } from '../../database';
import { redactDocumentCosts } from '../../domain';
import { fromStoredCart, type Cart, type StoredCart } from '../../domain/sales';
import { omitDefaultDueDate } from '../invoices';
import { redactItemCost, restateDocument } from '../items';
import {
  findDocument,
  followItemMerges,
  getKeptId,
  getKeptRecord,
  loadMasterRecords,
  type ServiceContext,
} from '../framework';

/** `cart` with the customer and the items that merges have kept. */
async function followMerges(db: Db, cart: StoredCart): Promise<StoredCart> {
  const lines = await followItemMerges(db, cart.lines);
  const isPartyMerged = cart.party && (await getKeptId(db, cart.party.id)) !== cart.party.id;
  if (!cart.party || !isPartyMerged) return { ...cart, lines };
  return { ...cart, lines, party: pick(await getKeptRecord(db, 'party', cart.party.id), ['id', 'name']) };
}

export async function loadCart({ db, user }: ServiceContext, storedCart: StoredCart): Promise<Cart> {
  const stored = await followMerges(db, storedCart);
  const itemIds = stored.lines.map((line) => line.itemId);
  const getItem = await loadMasterRecords(db, 'item', itemIds);
  const corrected = stored.reissue && (await findDocument(db, stored.reissue.saleId, ['sale', 'quote']));
  const restated = corrected && (await omitDefaultDueDate(db, await restateDocument(db, corrected.document)));
  const original = restated ? redactDocumentCosts(user, restated) : undefined;
  return fromStoredCart(stored, (itemId) => redactItemCost(user, getItem(itemId)), original);
}
