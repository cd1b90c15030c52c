import { checkDeviceDate } from '@retail/core/services/deviceDate';
import type { Shop } from '@retail/core/services/framework';
import { findDeviceId, findOwnerSession, openShop } from '@retail/core/services/startup';
import { getSyncRole, isRemovedRole } from '@retail/core/services/sync';
import { Mutex } from 'async-mutex';
import { AbortError } from 'es-toolkit';
import { AppState } from 'react-native';
import { accountsJobs } from '../features/accounts';
import { backupJobs } from '../features/backup';
import { chequesJobs } from '../features/cheques';
import { expensesJobs } from '../features/expenses';
import { licensingJobs } from '../features/licensing';
import { reportsJobs } from '../features/reports';
import { loadPreferences } from '../hooks/usePreferences';
import { createI18n } from '../i18n/createI18n';
import type { AppPlatform } from '../platform/appPlatform';

const jobMutex = new Mutex();
let foregroundShop: Shop | null = null;

function runJobs(platform: AppPlatform, shop: Shop): Promise<void> {
  return jobMutex.runExclusive(async () => {
    const session = await findOwnerSession(shop);
    if (!session || isRemovedRole(await getSyncRole(shop.database.reader))) return;
    if (await checkDeviceDate(shop)) return;
    const i18n = createI18n((await loadPreferences(platform.secureStorage)).language);
    // Documents post before the reports that include them. The licence check is last because it waits for the network.
    for (const runJob of [
      ...expensesJobs,
      ...accountsJobs,
      ...chequesJobs,
      ...reportsJobs,
      ...backupJobs,
      ...licensingJobs,
    ]) {
      // A failed job is still due at the next run, and must not stop the others.
      await runJob({ session, platform, i18n }).catch(console.error);
    }
  });
}

/** Runs the jobs while the UI has `shop` open. The returned function resolves when `shop` can be closed. */
export function startForegroundJobs(platform: AppPlatform, shop: Shop): () => Promise<void> {
  foregroundShop = shop;
  let lastRun = runJobs(platform, shop).catch(console.error);
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') lastRun = runJobs(platform, shop).catch(console.error);
  });
  return () => {
    subscription.remove();
    foregroundShop = null;
    return lastRun;
  };
}

/**
 * Null if the projections need a rebuild, which can hold the write lock for minutes and is left to the UI. Only a
 * rebuild calls the progress listener, so throwing from it aborts exactly that case.
 */
async function openShopUnlessOutdated(platform: AppPlatform): Promise<Shop | null> {
  try {
    return await openShop(platform, undefined, () => {
      throw new AbortError();
    });
  } catch (error) {
    if (error instanceof AbortError) return null;
    throw error;
  }
}

/** The system's periodic task. It can start while the UI is running, or without it. */
export async function runBackgroundJobs(platform: AppPlatform): Promise<void> {
  if (foregroundShop) return runJobs(platform, foregroundShop);
  // Android can start a new or overdue task during a launch. Opening the shop beside the UI would hold the write lock
  // through a migration, and at the first launch would create a second database key.
  if (AppState.currentState === 'active' || !(await findDeviceId(platform))) return;
  const shop = await openShopUnlessOutdated(platform);
  if (shop) await runJobs(platform, shop).finally(() => shop.database.close());
}
