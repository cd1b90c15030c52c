import { listMasterRecords, type Session, type Shop } from '../framework';

/** The session for work that no signed-in user starts. Null until the shop has an owner. */
export async function findOwnerSession(shop: Shop): Promise<Session | null> {
  const users = await listMasterRecords(shop.database.reader, 'user');
  const owner = users.find((user) => user.role === 'owner' && user.isActive);
  return owner ? { ...shop, userId: owner.id } : null;
}
