import { ApiError, type LicenseResponse } from '@retail/common/api';
import type { Dependencies } from '../dependencies';

const LIMIT_SETTINGS = { scans: 'MONTHLY_SCAN_LIMIT', chats: 'MONTHLY_CHAT_LIMIT' } as const;

export type QuotaName = keyof typeof LIMIT_SETTINGS;

export async function getUsage(
  { database, settings }: Dependencies,
  accountId: string,
): Promise<LicenseResponse['usage']> {
  const month = getCurrentMonth();
  const usage = await database
    .selectFrom('aiUsage')
    .selectAll()
    .where((builder) => builder.and({ accountId, month }))
    .executeTakeFirst();
  return {
    month,
    scans: { used: usage?.scans ?? 0, limit: settings.MONTHLY_SCAN_LIMIT },
    chats: { used: usage?.chats ?? 0, limit: settings.MONTHLY_CHAT_LIMIT },
  };
}

/**
 * Counts a call before it runs, so that concurrent calls cannot exceed the limit. Returns the function that undoes it.
 */
export async function reserveQuota(
  { database, settings }: Dependencies,
  accountId: string,
  quotaName: QuotaName,
): Promise<() => Promise<void>> {
  const limit = settings[LIMIT_SETTINGS[quotaName]];
  const key = { accountId, month: getCurrentMonth() };
  const usageUpdate = database.updateTable('aiUsage').where((builder) => builder.and(key));

  await database
    .insertInto('aiUsage')
    .values(key)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const { numUpdatedRows } = await usageUpdate
    .set(quotaName, (builder) => builder(quotaName, '+', 1))
    .where(quotaName, '<', limit)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) throw new ApiError('quotaExceeded', { limit });

  return async () => {
    await usageUpdate.set(quotaName, (builder) => builder(quotaName, '-', 1)).execute();
  };
}

function getCurrentMonth(): string {
  return new Date().toISOString().slice(0, 'YYYY-MM'.length);
}
