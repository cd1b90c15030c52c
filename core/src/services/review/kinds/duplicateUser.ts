import { normalizeSearchText } from '@retail/common/text';
import { listMasterRecords } from '../../framework';
import type { KeyedEntry, ReviewKind } from '../reviewKind';

interface DuplicateUser extends KeyedEntry {
  /** The newer user, since IDs sort by creation time. */
  userId: string;
  userName: string;
  otherUserId: string;
}

/** Two active users have the same name, which is all that documents and the lock screen show of them. */
export const duplicateUser: ReviewKind<DuplicateUser> = {
  needsSeveralDevices: true,
  async listEntries({ db }) {
    const users = (await listMasterRecords(db, 'user')).filter(({ isActive }) => isActive);
    return users.flatMap(({ id, name }, index) => {
      const other = users.slice(0, index).find((user) => normalizeSearchText(user.name) === normalizeSearchText(name));
      return other ? { key: `${id}:${other.id}`, userId: id, userName: name, otherUserId: other.id } : [];
    });
  },
};
