import { redactDocumentCosts } from '../../domain';
import { fromStoredCart, type Cart, type StoredCart } from '../../domain/sales';
import { redactItemCost, restateDocument } from '../items';
import { findDocument, loadMasterRecords, type ServiceContext } from '../framework';

export async function loadCart({ db, user }: ServiceContext, stored: StoredCart): Promise<Cart> {
  const itemIds = stored.lines.map((line) => line.itemId);
  const getItem = await loadMasterRecords(db, 'item', itemIds);
  const corrected = stored.reissue && (await findDocument(db, stored.reissue.saleId, ['sale', 'quote']));
  const original = corrected ? redactDocumentCosts(user, await restateDocument(db, corrected.document)) : undefined;
  return fromStoredCart(stored, (itemId) => redactItemCost(user, getItem(itemId)), original);
}
