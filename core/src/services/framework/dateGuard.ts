import { loadMasterData, type Db } from '../../database';
import { BusinessRuleError, dateSchema, getToday, SHOP_SETTINGS_ID } from '../../domain';
import {
  findBuildDateProblem,
  findDateProblem,
  getUptimeOrigin,
  trustedDateSchema,
  type DateProblem,
  type TrustedDate,
} from '../../domain/clock';
import type { WriteContext } from './context';
import { findLocalValue, saveLocalValue } from './localData';

export const TRUSTED_DATE_ID = 'lastPostingDate';

/** Schema version 2 stored only the date. */
const storedValueSchema = trustedDateSchema.or(dateSchema.transform((date): TrustedDate => ({ date })));

export interface DateAssessment {
  trusted: TrustedDate | null;
  problem: DateProblem | null;
}

async function hasShop(db: Db): Promise<boolean> {
  return (await loadMasterData(db, [SHOP_SETTINGS_ID])).get(SHOP_SETTINGS_ID) !== undefined;
}

export async function assessDeviceDate({
  db,
  platform: { clock, buildDate },
}: Pick<WriteContext, 'db' | 'platform'>): Promise<DateAssessment> {
  const trusted = await findLocalValue(db, TRUSTED_DATE_ID, storedValueSchema);
  const problem = findDateProblem(clock, trusted);
  if (problem || trusted || !buildDate || (await hasShop(db))) return { trusted, problem };
  return { trusted, problem: findBuildDateProblem(clock, buildDate) };
}

/** Makes today the trusted date, in place of `trusted`. */
export function trustToday(
  context: WriteContext,
  trusted: TrustedDate | null,
  fields: Pick<TrustedDate, 'isConfirmed'> = {},
): Promise<void> {
  const { clock } = context.platform;
  const date = getToday(clock);
  const previousDate = [trusted?.date, trusted?.previousDate].find((earlier) => earlier && earlier < date);
  const value: TrustedDate = { date, previousDate, uptimeOrigin: getUptimeOrigin(clock), ...fields };
  return saveLocalValue(context, TRUSTED_DATE_ID, value);
}

/** Refuses while the device's date is implausible. The first call on a new day makes that day the trusted date. */
export async function requirePlausibleDate(context: WriteContext): Promise<void> {
  const { trusted, problem } = await assessDeviceDate(context);
  if (problem) throw new BusinessRuleError('deviceDateImplausible', { today: problem.today });
  if (trusted?.date !== getToday(context.platform.clock)) await trustToday(context, trusted);
}
