import { z } from 'zod';
import { BusinessRuleError } from '../../domain';
import {
  authorizeUser,
  getMasterRecord,
  getShopSettings,
  parseInput,
  runWrite,
  writeAuditEvent,
  type Session,
  type Shop,
} from '../framework';
import { enforceAttemptLimit, findOwnerSession, findReadableEntry, pinField, savePin, verifyPin } from '../startup';
import { newPinSchema } from '../users';
import { backupPasswordField, newBackupPasswordField } from './passwordFields';

const passwordInputSchema = z
  .object({ password: newBackupPasswordField, passwordConfirmation: backupPasswordField, pin: pinField })
  .refine((input) => input.password === input.passwordConfirmation, {
    path: ['passwordConfirmation'],
    error: 'backupPasswordMismatch',
  });
export type BackupPasswordInput = z.input<typeof passwordInputSchema>;

const pinResetInputSchema = z.object({ password: backupPasswordField }).and(newPinSchema);
export type OwnerPinResetInput = z.input<typeof pinResetInputSchema>;

/** Includes the business ID: the iOS keychain can still hold the entry of an earlier installation's `shop.db`. */
async function getStorageKey({ database }: Shop): Promise<string> {
  return `backupPassword.${database.fileName}.${(await getShopSettings(database.reader)).businessId}`;
}

export async function findBackupPassword(shop: Shop): Promise<string | null> {
  return findReadableEntry(shop.platform, await getStorageKey(shop));
}

export async function getBackupPassword(shop: Shop): Promise<string> {
  const password = await findBackupPassword(shop);
  if (password === null) throw new BusinessRuleError('backupPasswordRequired');
  return password;
}

export async function storeBackupPassword(shop: Shop, password: string): Promise<void> {
  await shop.platform.secureStorage.setItem(await getStorageKey(shop), backupPasswordField.parse(password));
}

/** For services that work on files, and so run outside the transaction of `defineCommand`. */
export async function requireBackupPermission(session: Session): Promise<void> {
  await authorizeUser(session, 'backup.manage');
}

export async function confirmOwnerPin(session: Session, pin: string): Promise<void> {
  await requireBackupPermission(session);
  await verifyPin(session, { userId: session.userId, pin });
}

/** Needs the owner's PIN, because the password can reset that PIN. Existing backups keep their old password. */
export async function setBackupPassword(session: Session, input: BackupPasswordInput): Promise<void> {
  const { password, pin } = parseInput(passwordInputSchema, input);
  await confirmOwnerPin(session, pin);
  await storeBackupPassword(session, password);
}

/** Wrong passwords count towards the same lockout as the owner's wrong PINs. Returns the owner's ID. */
export async function resetOwnerPin(shop: Shop, input: OwnerPinResetInput): Promise<string> {
  const { password, newPin } = parseInput(pinResetInputSchema, input);
  const session = await findOwnerSession(shop);
  const storedPassword = await findBackupPassword(shop);
  if (!session || storedPassword === null) throw new BusinessRuleError('pinResetUnavailable');

  const user = await getMasterRecord(shop.database.reader, 'user', session.userId);
  const isCorrect = password === storedPassword;
  await enforceAttemptLimit(shop, user, isCorrect);
  if (!isCorrect) throw new BusinessRuleError('wrongBackupPassword', {}, 'password');

  await runWrite(shop, async (context) => {
    await savePin(context, user.id, newPin);
    const details = { method: 'backupPassword' } as const;
    await writeAuditEvent({ ...context, user }, { event: 'pinReset', subject: user.name, details });
  });
  return user.id;
}
