import { compact, intersection } from 'es-toolkit';
import { z } from 'zod';
import { BusinessRuleError, getToday } from '../../domain';
import { acceptDeviceDate } from '../deviceDate';
import type { CorePlatform } from '../../platform';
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
import { backupPasswordField, listPasswordCandidates, newBackupPasswordField } from './passwordFields';
import { ensureRecoveryCode, listRecoveryCodes } from './recoveryCodes';
import { isMistypedRecoveryCode } from './recoveryCodeText';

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

/** The password that the owner chose on this device instead of the recovery code. */
export async function findBackupPassword(shop: Shop): Promise<string | null> {
  return findReadableEntry(shop.platform, await getStorageKey(shop));
}

function getCodeStorageKey(businessId: string): string {
  return `recoveryCode.${businessId}`;
}

/** The copy of the recovery code that opens this device's backups when its database is damaged. */
export function findStoredRecoveryCode(platform: CorePlatform, businessId: string): Promise<string | null> {
  return findReadableEntry(platform, getCodeStorageKey(businessId));
}

export function removeStoredRecoveryCode(platform: CorePlatform, businessId: string): Promise<void> {
  return platform.secureStorage.removeItem(getCodeStorageKey(businessId));
}

/** What encrypts this device's next backup: its own password, or else the shop's recovery code. */
export async function getBackupPassword(shop: Shop): Promise<string> {
  const password = await findBackupPassword(shop);
  if (password !== null) return password;
  const { code } = await ensureRecoveryCode(shop);
  const { businessId } = await getShopSettings(shop.database.reader);
  await shop.platform.secureStorage.setItem(getCodeStorageKey(businessId), code);
  return code;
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

/** Takes a recovery code or this device's password. Wrong ones count towards the PIN lockout. Returns the owner's ID. */
export async function resetOwnerPin(shop: Shop, input: OwnerPinResetInput): Promise<string> {
  const { password, newPin } = parseInput(pinResetInputSchema, input);
  const session = await findOwnerSession(shop);
  const codes = (await listRecoveryCodes(shop.database.reader)).filter(({ isDeleted }) => !isDeleted);
  const validPasswords = compact([await findBackupPassword(shop), ...codes.map(({ code }) => code)]);
  if (!session || validPasswords.length === 0) throw new BusinessRuleError('pinResetUnavailable');

  const user = await getMasterRecord(shop.database.reader, 'user', session.userId);
  const isCorrect = intersection(listPasswordCandidates(password), validPasswords).length > 0;
  await enforceAttemptLimit(shop, user, isCorrect);
  if (!isCorrect) {
    const code = isMistypedRecoveryCode(password) ? 'recoveryCodeMistyped' : 'wrongBackupPassword';
    throw new BusinessRuleError(code, {}, 'password');
  }

  await runWrite(shop, async (context) => {
    // Confirming the date needs the forgotten PIN. The date screen offers this reset as its alternative.
    await acceptDeviceDate(context, getToday(shop.platform.clock), user);
    await savePin(context, user.id, newPin);
    const details = { method: 'backupPassword' } as const;
    await writeAuditEvent({ ...context, user }, { event: 'pinReset', subject: user.name, details });
  });
  return user.id;
}
