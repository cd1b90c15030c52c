import { ApiError, type LicenseResponse } from '@retail/common/api';
import type { Selectable, Transaction } from 'kysely';
import type { Database, Tables } from '../database/tables';
import type { Dependencies } from '../dependencies';
import { addDays } from '../time';
import type { Session } from './sessions';

type License = Omit<LicenseResponse, 'usage' | 'payment'>;

/** Returns the account's ID. A new account gets a licence in the state `trial`. */
export function findOrCreateAccount(
  { database, settings }: Pick<Dependencies, 'database' | 'settings'>,
  email: string,
): Promise<string> {
  return database.transaction().execute(async (transaction) => {
    const { id } = await transaction
      .insertInto('accounts')
      .values({ email })
      .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
      .returning('id')
      .executeTakeFirstOrThrow();
    await transaction
      .insertInto('licenses')
      .values({ accountId: id, deviceLimit: settings.DEVICE_LIMIT })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return id;
  });
}

export async function getLicense(database: Database, { accountId, deviceId }: Session): Promise<License> {
  const license = await database
    .selectFrom('licenses')
    .leftJoin('devices', (join) =>
      join.onRef('devices.accountId', '=', 'licenses.accountId').on('deviceId', '=', deviceId),
    )
    .select(['state', 'activatedAt', 'expiresAt', 'deviceCount', 'deviceLimit', 'deviceId'])
    .where('licenses.accountId', '=', accountId)
    .executeTakeFirstOrThrow();
  return {
    accountId,
    state: license.expiresAt && license.expiresAt <= new Date() ? 'expired' : license.state,
    activatedAt: license.activatedAt?.toISOString() ?? null,
    expiresAt: license.expiresAt?.toISOString() ?? null,
    deviceCount: license.deviceCount,
    deviceLimit: license.deviceLimit,
    isDeviceRegistered: license.deviceId !== null,
    serverTime: new Date().toISOString(),
  };
}

export async function requireActiveLicense(database: Database, session: Session): Promise<void> {
  const license = await getLicense(database, session);
  if (license.state !== 'active') throw new ApiError('licenseRequired');
  if (!license.isDeviceRegistered) throw new ApiError('deviceLimitReached', { limit: license.deviceLimit });
}

/** Serializes changes to the account's licence and devices until `transaction` ends. */
export function lockLicense(
  transaction: Transaction<Tables>,
  accountId: string,
): Promise<Selectable<Tables['licenses']>> {
  return transaction
    .selectFrom('licenses')
    .selectAll()
    .where('accountId', '=', accountId)
    .forUpdate()
    .executeTakeFirstOrThrow();
}

/** Activates the licence for `dayCount` days from now, or from its `expiresAt` if that is later. */
export async function extendLicense(
  transaction: Transaction<Tables>,
  accountId: string,
  dayCount: number,
): Promise<void> {
  const { activatedAt, expiresAt } = await lockLicense(transaction, accountId);
  const now = new Date();
  const periodStart = expiresAt && expiresAt > now ? expiresAt : now;
  await transaction
    .updateTable('licenses')
    .set({ state: 'active', activatedAt: activatedAt ?? now, expiresAt: addDays(periodStart, dayCount) })
    .where('accountId', '=', accountId)
    .execute();
}
