import { expect, it } from 'vitest';
import { calculateLicenseStatus } from './license';

const trialStartedAt = Date.parse('2027-01-01T09:00Z');
const LICENSE = { state: 'active', expiresAt: '2027-12-01T00:00:00.000Z', verifiedAt: Date.parse('2027-03-01T09:00Z') };

function getStatus(license, time: string) {
  return calculateLicenseStatus(license, { trialStartedAt, now: Date.parse(time) });
}

it('starts the trial with 30 days', () => {
  expect(getStatus(null, '2027-01-01T09:01Z')).toEqual({ state: 'trial', remainingDays: 30 });
});

it('ends the trial after 30 days', () => {
  expect(getStatus(null, '2027-01-31T09:00Z')).toEqual({ state: 'expired', reason: 'trialEnded' });
});

it('continues the trial of an account that has not paid', () => {
  expect(getStatus({ ...LICENSE, state: 'trial' }, '2027-01-31T08:59Z')).toEqual({ state: 'trial', remainingDays: 1 });
});

it('stays active on the last day of the offline grace period', () => {
  expect(getStatus(LICENSE, '2027-03-31T08:59Z')).toMatchObject({ state: 'active', remainingOfflineDays: 1 });
});

it('expires 30 days after the last verification', () => {
  expect(getStatus(LICENSE, '2027-03-31T09:00Z')).toEqual({ state: 'expired', reason: 'graceEnded' });
});

it('does not extend the grace period when the clock is set back', () => {
  expect(getStatus(LICENSE, '2026-03-01T09:00Z')).toEqual({ state: 'expired', reason: 'graceEnded' });
});

it('expires with the subscription, even within the grace period', () => {
  const license = { ...LICENSE, expiresAt: '2027-03-05T00:00:00.000Z' };

  expect(getStatus(license, '2027-03-06T09:00Z')).toEqual({ state: 'expired', reason: 'licenseEnded' });
});
