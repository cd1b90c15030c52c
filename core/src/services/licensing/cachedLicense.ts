import { compact, minBy } from 'es-toolkit';
import type { Db } from '../../database';
import { BusinessRuleError } from '../../domain';
import {
  cachedLicenseSchema,
  calculateLicenseStatus,
  type CachedLicense,
  type LicenseStatus,
} from '../../domain/licensing';
import {
  defineQuery,
  getFeatureSetting,
  getShopSettings,
  runWrite,
  saveFeatureSetting,
  type ServiceContext,
  type Shop,
} from '../framework';
import { findSecureValue, saveSecureValue } from './secureValues';

// The licence has two copies: the synced one reaches paired devices, and the one in secure storage reaches the other
// businesses on this phone.
const LICENSE_KEY = 'license';

type LicenseContext = Pick<ServiceContext, 'db' | 'platform'>;

function findSyncedLicense(db: Db): Promise<CachedLicense | null> {
  return getFeatureSetting(db, LICENSE_KEY, cachedLicenseSchema.nullable().default(null));
}

async function readLicenseStatus({ db, platform }: LicenseContext): Promise<LicenseStatus> {
  const copies = compact([
    await findSyncedLicense(db),
    await findSecureValue(platform, LICENSE_KEY, cachedLicenseSchema),
  ]);
  const now = platform.clock.now();
  // The `verifiedAt` closest to now, not the latest: one from a clock that is ahead would end the grace period here.
  const license = minBy(copies, ({ verifiedAt }) => Math.abs(now - verifiedAt)) ?? null;
  return calculateLicenseStatus(license, { trialStartedAt: (await getShopSettings(db)).createdAt, now });
}

export async function storeLicense(shop: Shop, license: CachedLicense): Promise<void> {
  await saveSecureValue(shop.platform, LICENSE_KEY, license);
  await runWrite(shop, (context) => saveFeatureSetting(context, LICENSE_KEY, license));
}

export async function isActivated(context: LicenseContext): Promise<boolean> {
  return (await readLicenseStatus(context)).state === 'active';
}

/** Guards business profiles, file import and export, and AI. */
export async function requireActivation(context: LicenseContext): Promise<void> {
  if (!(await isActivated(context))) throw new BusinessRuleError('activationRequired');
}

export const getLicenseStatus = defineQuery({ permission: 'anyUser', run: (context) => readLicenseStatus(context) });
