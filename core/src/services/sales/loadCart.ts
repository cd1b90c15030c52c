import { fromStoredCart, type Cart, type StoredCart } from '../../domain/sales';
import { redactItemCost } from '../items';
import { loadMasterRecords, type ServiceContext } from '../framework';

export async function loadCart({ db, user }: ServiceContext, stored: StoredCart): Promise<Cart> {
  const itemIds = stored.lines.map((line) => line.itemId);
  const getItem = await loadMasterRecords(db, 'item', itemIds);
  return fromStoredCart(stored, (itemId) => redactItemCost(user, getItem(itemId)));
}
