import { sortBy } from 'es-toolkit';
import { ROLES, type User } from '../../domain';
import { defineQuery, getMasterRecord, listMasterRecords } from '../framework';

/** Active users first, then by role. */
export const listUsers = defineQuery({
  permission: 'users.manage',
  run: async ({ db }): Promise<User[]> =>
    sortBy(await listMasterRecords(db, 'user'), [
      ({ isActive }) => !isActive,
      ({ role }) => ROLES.indexOf(role),
      'name',
    ]),
});

export const getUser = defineQuery({
  permission: 'users.manage',
  run: ({ db }, userId: string): Promise<User> => getMasterRecord(db, 'user', userId),
});
