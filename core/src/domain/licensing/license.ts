import { licenseResponseSchema } from '@retail/common/api';
import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

const TRIAL_DAYS = 30;
const OFFLINE_GRACE_DAYS = 30;

/** The server's last response. `verifiedAt` is the device's time when it was received. */
export const cachedLicenseSchema = licenseResponseSchema
  .pick({ accountId: true, state: true, activatedAt: true, expiresAt: true })
  .extend({ verifiedAt: z.int() });
export type CachedLicense = z.infer<typeof cachedLicenseSchema>;

export type LicenseStatus =
  | { state: 'trial'; remainingDays: number }
  | { state: 'active'; expiresAt: number | null; remainingOfflineDays: number }
  | { state: 'expired'; reason: 'trialEnded' | 'licenseEnded' | 'graceEnded' };

export function hasGracePeriodEnded(status: LicenseStatus): boolean {
  return status.state === 'expired' && status.reason === 'graceEnded';
}

function countRemainingDays(periodDays: number, elapsedMs: number): number {
  // A clock that was set back must not extend the period.
  return Math.ceil(periodDays - Math.abs(elapsedMs) / millisecondsInDay);
}

export function calculateLicenseStatus(
  license: CachedLicense | null,
  { trialStartedAt, now }: { trialStartedAt: number; now: number },
): LicenseStatus {
  if (!license || license.state === 'trial') {
    const remainingDays = countRemainingDays(TRIAL_DAYS, now - trialStartedAt);
    return remainingDays > 0 ? { state: 'trial', remainingDays } : { state: 'expired', reason: 'trialEnded' };
  }
  const expiresAt = license.expiresAt === null ? null : Date.parse(license.expiresAt);
  if (license.state === 'expired' || (expiresAt !== null && expiresAt <= now))
    return { state: 'expired', reason: 'licenseEnded' };

  const remainingOfflineDays = countRemainingDays(OFFLINE_GRACE_DAYS, now - license.verifiedAt);
  return remainingOfflineDays > 0
    ? { state: 'active', expiresAt, remainingOfflineDays }
    : { state: 'expired', reason: 'graceEnded' };
}
