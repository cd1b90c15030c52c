import { createJsonFieldSelector } from '../../database';
import type { Currency, RateChange } from '../../domain';
import {
  buildCursorFilter,
  buildPage,
  defineQuery,
  getMasterRecord,
  PAGE_LIMIT,
  type Page,
  type PageRequest,
} from '../framework';
import { hasStoredAmounts } from './currencyUsage';

const selectRateChangeField = createJsonFieldSelector<RateChange>('data');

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
    const rows = await db
      .selectFrom('master_data')
      .select(['data', selectRateChangeField('hlc').as('hlc')])
      .where('kind', '=', 'rateChange')
      .where(selectRateChangeField('currency'), '=', currency)
      .where(buildCursorFilter(['hlc', 'id'], '<', cursor))
      .orderBy('hlc', 'desc')
      .orderBy('id', 'desc')
      .limit(PAGE_LIMIT)
      .execute();
    const changes = rows.map((row) => JSON.parse(row.data) as RateChange);
    return buildPage(changes, ({ hlc, id }) => [hlc, id]);
  },
});
