import { sql } from 'kysely';
import type { Currency, RateChange } from '../../domain';
import {
  buildCursorFilter,
  buildPage,
  defineQuery,
  getMasterRecord,
  PAGE_SIZE,
  type Page,
  type PageRequest,
} from '../framework';
import { hasStoredAmounts } from './currencyUsage';

export interface CurrencyDetail {
  currency: Currency;
  hasFixedDecimals: boolean;
}

export const getCurrencyDetail = defineQuery({
  permission: 'currencies.manage',
  async run({ db }, code: string): Promise<CurrencyDetail> {
    return {
      currency: await getMasterRecord(db, 'currency', code),
      hasFixedDecimals: await hasStoredAmounts(db, code),
    };
  },
});

/** A currency's rate history, latest first. */
export const listRateChanges = defineQuery({
  permission: 'currencies.manage',
  async run({ db }, { currency, cursor }: PageRequest & { currency: string }): Promise<Page<RateChange>> {
    const { rows } = await sql<{ data: string }>`
      SELECT data, data ->> 'hlc' AS hlc FROM master_data
      WHERE kind = 'rateChange' AND data ->> 'currency' = ${currency} AND ${buildCursorFilter(['hlc', 'id'], '<', cursor)}
      ORDER BY hlc DESC, id DESC LIMIT ${PAGE_SIZE}`.execute(db);
    const changes = rows.map((row) => JSON.parse(row.data) as RateChange);
    return buildPage(changes, ({ hlc, id }) => [hlc, id]);
  },
});
