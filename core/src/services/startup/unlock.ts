import { z } from 'zod';
import type { Db } from '../../database';
import { BusinessRuleError, getPinCredentialId, hasPermission, type AccessRule, type User } from '../../domain';
import type { Clock } from '../../platform';
import {
  assessDeviceDate,
  findLocalValue,
  getMasterRecord,
  listMasterRecords,
  parseInput,
  requirePermission,
  runWrite,
  saveLocalValue,
  writeAuditEvent,
  type Shop,
  type WriteContext,
} from '../framework';
import { hashPin, pinField } from './pin';

const MAX_FAILURE_COUNT = 5;
const LOCKOUT_DURATION_MS = 60_000;
const LOCKOUT_STATE_ID = 'pinLockout';

// Failures are counted per user, so signing in as oneself does not reset the attempts on another user's PIN.
const lockoutStateSchema = z.object({ failureCounts: z.record(z.string(), z.int()), lockedAt: z.int().nullable() });
type LockoutState = z.infer<typeof lockoutStateSchema>;

const credentialsSchema = z.object({ userId: z.string(), pin: pinField });

export type UserChoice = Pick<User, 'id' | 'name' | 'role'>;

async function getLockoutState(db: Db): Promise<LockoutState> {
  return (await findLocalValue(db, LOCKOUT_STATE_ID, lockoutStateSchema)) ?? { failureCounts: {}, lockedAt: null };
}

/** Moves a `lockedAt` that is in the future to now, so a clock set back neither skips a lockout nor extends it. */
async function clampLockoutStart(context: WriteContext): Promise<LockoutState> {
  const state = await getLockoutState(context.db);
  const now = context.platform.clock.now();
  if (state.lockedAt === null || state.lockedAt <= now) return state;
  const clampedState = { ...state, lockedAt: now };
  await saveLocalValue(context, LOCKOUT_STATE_ID, clampedState);
  return clampedState;
}

function calculateRemainingSeconds({ lockedAt }: LockoutState, clock: Clock): number {
  if (lockedAt === null) return 0;
  return Math.max(0, Math.ceil((lockedAt + LOCKOUT_DURATION_MS - clock.now()) / 1000));
}

/** Seconds until a PIN can be tried again, or 0. */
export async function getLockoutSeconds(shop: Shop): Promise<number> {
  return calculateRemainingSeconds(await runWrite(shop, clampLockoutStart), shop.platform.clock);
}

/** The active users who satisfy `rule`, for the lock screen and the approval dialog. */
export async function listUserChoices(shop: Shop, rule: AccessRule = 'anyUser'): Promise<UserChoice[]> {
  const users = await listMasterRecords(shop.database.reader, 'user');
  return users
    .filter((user) => user.isActive && hasPermission(user, rule))
    .map(({ id, name, role }) => ({ id, name, role }));
}

/** Returns the lockout instead of throwing it, so that the failure count commits. */
async function recordAttempt(context: WriteContext, user: User, isCorrect: boolean): Promise<BusinessRuleError | null> {
  const state = await clampLockoutStart(context);
  const seconds = calculateRemainingSeconds(state, context.platform.clock);
  if (seconds > 0) return new BusinessRuleError('pinLockedOut', { seconds });

  const { failureCounts } = state;
  const failureCount = isCorrect ? 0 : (failureCounts[user.id] ?? 0) + 1;
  const isLockedOut = failureCount >= MAX_FAILURE_COUNT;
  await saveLocalValue(context, LOCKOUT_STATE_ID, {
    failureCounts: { ...failureCounts, [user.id]: isLockedOut ? 0 : failureCount },
    lockedAt: isLockedOut ? context.platform.clock.now() : null,
  });
  if (!isLockedOut) return null;
  // On an implausible date the audit event would be refused, and roll the lockout back with it.
  if (!(await assessDeviceDate(context)).problem)
    await writeAuditEvent({ ...context, user }, { event: 'lockout', subject: user.name, details: {} });
  return new BusinessRuleError('pinLockedOut', { seconds: LOCKOUT_DURATION_MS / 1000 });
}

/** Counts an attempt to prove `user`'s identity, and throws during a lockout even if the attempt is correct. */
export async function enforceAttemptLimit(shop: Shop, user: User, isCorrect: boolean): Promise<void> {
  const lockout = await runWrite(shop, (context) => recordAttempt(context, user, isCorrect));
  if (lockout) throw lockout;
}

/** Returns the user if the PIN is theirs. Five failures lock all PIN entry on this device for 60 seconds. */
export async function verifyPin(shop: Shop, credentials: z.input<typeof credentialsSchema>): Promise<User> {
  const { userId, pin } = parseInput(credentialsSchema, credentials);
  const user = await getMasterRecord(shop.database.reader, 'user', userId);
  requirePermission(user, 'anyUser');
  const credential = await getMasterRecord(shop.database.reader, 'pinCredential', getPinCredentialId(userId));
  const isCorrect = (await hashPin(shop.platform.crypto, pin, credential)) === credential.hash;
  await enforceAttemptLimit(shop, user, isCorrect);
  if (!isCorrect) throw new BusinessRuleError('wrongPin', {}, 'pin');
  return user;
}
