import { sql } from 'kysely';
import { getToday, SALE_INVOICE_TYPES } from '../../domain';
import { buildVisibilityFilter, defineQuery } from '../framework';
import type { DailySales } from './homeSummary';

/** The user's own sales of today that they may open. For a cashier, these are the sales of the open shift. */
export const getOwnVisibleSales = defineQuery({
  permission: 'sales.create',
  async run(context): Promise<DailySales> {
    const date = getToday(context.platform.clock);
    const totals = await context.db
      .selectFrom('documents')
      .select((builder) => [
        builder.fn.countAll<number>().as('invoiceCount'),
        builder.fn.coalesce(builder.fn.sum<number>('baseTotal'), builder.lit(0)).as('baseTotal'),
      ])
      .where('userId', '=', context.user.id)
      .where('type', 'in', SALE_INVOICE_TYPES)
      .where('businessDate', '=', date)
      .where('status', '=', sql.lit('effective'))
      .where(await buildVisibilityFilter(context, SALE_INVOICE_TYPES))
      .executeTakeFirstOrThrow();
    return { date, ...totals };
  },
});
