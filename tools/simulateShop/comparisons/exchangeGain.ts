import { previewRevaluation } from '@retail/core/services/accounts';
import { sumBy } from 'es-toolkit';
import { DOLLAR } from '../model/catalog';
import { typeDollarRate } from '../staff/clerks';
import type { Clerk } from '../staff/simulation';

/**
 * The model values dollars at the rate of `date`, which the books do only on the date of a revaluation. On another date,
 * this is the gain that the revaluation screen previews.
 */
export async function getUnbookedExchangeGain({ simulation, session }: Clerk, date: string): Promise<number> {
  if (simulation.revaluationDates.includes(date)) return 0;
  const exchangeRate = typeDollarRate(simulation, date);
  const lines = await previewRevaluation(session, { currency: DOLLAR, businessDate: date, exchangeRate });
  return sumBy(lines, ({ marketValue, carryingValue }) => marketValue - carryingValue);
}
