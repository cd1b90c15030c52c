import { getLocalDateTime, getToday } from '../../domain';
import { MAX_CLOCK_SKEW_MS, type TimeSource, type TrustedDate } from '../../domain/clock';
import { assessDeviceDate, runWrite, saveLocalValue, TRUSTED_DATE_ID, type Shop } from '../framework';
import { acceptToday } from './acceptToday';
import { checkDeviceDate } from './checkDeviceDate';

/** Returns whether `time`, just read from another clock, agrees with this one. If so, it confirms the device's date. */
export async function compareClock(shop: Shop, time: number): Promise<boolean> {
  if (Math.abs(time - shop.platform.clock.now()) > MAX_CLOCK_SKEW_MS) return false;
  const problem = await checkDeviceDate(shop);
  if (problem && problem.confirmer !== 'nobody') await runWrite(shop, acceptToday);
  return true;
}

/** Stops this device's writes until its date changes or is confirmed, because the clock of `source` shows `time`. */
export async function disputeDeviceDate(shop: Shop, source: TimeSource, time: number): Promise<void> {
  const { clock } = shop.platform;
  const deviceDate = getToday(clock);
  const referenceDate = getLocalDateTime(clock, time).date;
  const { trusted } = await assessDeviceDate({ platform: shop.platform, db: shop.database.reader });
  const isConfirmed = trusted?.date === deviceDate && trusted.isConfirmed;
  if (isConfirmed || referenceDate === deviceDate || trusted?.dispute?.deviceDate === deviceDate) return;
  const value: TrustedDate = { date: referenceDate, ...trusted, dispute: { source, referenceDate, deviceDate } };
  await runWrite(shop, (context) => saveLocalValue(context, TRUSTED_DATE_ID, value));
}
