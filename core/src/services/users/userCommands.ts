import { normalizeSearchText } from '@retail/common/text';
import { z } from 'zod';
import type { Db } from '../../database';
import {
  BusinessRuleError,
  idSchema,
  nameField,
  ROLE_DEFAULTS,
  ROLES,
  type AuditDetails,
  type User,
} from '../../domain';
import {
  defineCommand,
  findMasterRecord,
  getMasterRecord,
  listMasterRecords,
  saveMasterRecord,
  writeAuditEvent,
  type CommandContext,
} from '../framework';
import { savePin } from '../startup';
import { newPinSchema } from './pinCommands';

const userInputSchema = z.object({ id: idSchema, name: nameField, role: z.enum(ROLES, 'required') });
export type UserInput = z.input<typeof userInputSchema>;

async function listOtherUsers(db: Db, userId: string): Promise<User[]> {
  return (await listMasterRecords(db, 'user')).filter(({ id }) => id !== userId);
}

/** Documents and the lock screen identify a user by name alone. */
async function requireUniqueName(db: Db, { id, name }: UserInput): Promise<void> {
  const otherUsers = await listOtherUsers(db, id);
  if (otherUsers.some((user) => normalizeSearchText(user.name) === normalizeSearchText(name)))
    throw new BusinessRuleError('userNameTaken', {}, 'name');
}

/** Refuses if no active owner would remain without the user `userId`. */
async function requireAnotherOwner(db: Db, userId: string): Promise<void> {
  const otherUsers = await listOtherUsers(db, userId);
  if (!otherUsers.some(({ role, isActive }) => role === 'owner' && isActive))
    throw new BusinessRuleError('lastOwner', {}, 'role');
}

function auditUserChange(
  context: CommandContext,
  userName: string,
  details: AuditDetails<'userChange'>,
): Promise<void> {
  return writeAuditEvent(context, { event: 'userChange', subject: userName, details });
}

/** Creates a user with the default permissions of their role. Repeating it returns that user. */
export const createUser = defineCommand({
  permission: 'users.manage',
  inputSchema: userInputSchema.and(newPinSchema),
  async run(context, input): Promise<User> {
    const { id, name, role } = input;
    const existingUser = await findMasterRecord(context.db, 'user', id);
    if (existingUser) return existingUser;

    await requireUniqueName(context.db, input);
    const user = await saveMasterRecord(context, 'user', { id, name, role, ...ROLE_DEFAULTS[role], isActive: true });
    await savePin(context, id, input.newPin);
    await auditUserChange(context, name, { change: 'created', role });
    return user;
  },
});

/** A new role replaces the user's permissions with that role's defaults. */
export const updateUser = defineCommand({
  permission: 'users.manage',
  inputSchema: userInputSchema,
  loadCurrentInput: ({ db }, { id }) => getMasterRecord(db, 'user', id),
  async run(context, input): Promise<User> {
    const { id, name, role } = input;
    const user = await getMasterRecord(context.db, 'user', id);
    if (name !== user.name) {
      await requireUniqueName(context.db, input);
      await auditUserChange(context, name, { change: 'renamed', oldName: user.name });
    }
    if (role === user.role) return saveMasterRecord(context, 'user', { ...user, name });

    await requireAnotherOwner(context.db, id);
    await auditUserChange(context, name, { change: 'roleChanged', oldRole: user.role, role });
    return saveMasterRecord(context, 'user', { ...user, name, role, ...ROLE_DEFAULTS[role] });
  },
});

export const setUserActive = defineCommand({
  permission: 'users.manage',
  inputSchema: z.object({ userId: idSchema, isActive: z.boolean() }),
  async run(context, { userId, isActive }) {
    const user = await getMasterRecord(context.db, 'user', userId);
    if (user.isActive === isActive) return;
    await requireAnotherOwner(context.db, userId);
    await saveMasterRecord(context, 'user', { ...user, isActive });
    await auditUserChange(context, user.name, { change: isActive ? 'enabled' : 'disabled' });
  },
});
