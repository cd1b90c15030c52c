import { BusinessRuleError, getToday } from '../../domain';
import type { DateProblem } from '../../domain/clock';
import { assessDeviceDate, runWrite, type Shop } from '../framework';
import { acceptToday } from './acceptToday';

/** Null if the date is plausible. It then becomes the trusted one, so days without a write are not taken for a jump. */
export async function checkDeviceDate(shop: Shop): Promise<DateProblem | null> {
  const { platform, database } = shop;
  const { trusted, problem } = await assessDeviceDate({ platform, db: database.reader });
  if (!problem && trusted?.date !== getToday(platform.clock)) await runWrite(shop, acceptToday);
  return problem;
}

/** The guard of a write that is not a record, such as a backup file. */
export async function requirePlausibleDeviceDate(shop: Shop): Promise<void> {
  const problem = await checkDeviceDate(shop);
  if (problem) throw new BusinessRuleError('deviceDateImplausible', { today: problem.today });
}
