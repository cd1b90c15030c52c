import { previewRevaluation } from '@retail/core/services/accounts';
import { sumBy } from 'es-toolkit';
import { DOLLAR } from '../model/catalog';
import { typeDollarRate } from '../staff/clerks';
import type { Clerk } from '../staff/simulation';

/** The gain that a revaluation at the rate of `date` would post. */
export async function previewExchangeGain({ simulation, session }: Clerk, date: string): Promise<number> {
  const exchangeRate = typeDollarRate(simulation, date);
  const lines = await previewRevaluation(session, { currency: DOLLAR, businessDate: date, exchangeRate });
  return sumBy(lines, ({ marketValue, carryingValue }) => marketValue - carryingValue);
}
