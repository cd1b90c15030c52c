import { sql } from 'kysely';
import { getToday } from '../../domain';
import { buildVisibilityFilter, defineQuery } from '../framework';
import type { DailySales } from './homeSummary';

/** The user's own sales of today that they may open. For a cashier, these are the sales of the open shift. */
export const getOwnVisibleSales = defineQuery({
  permission: 'sales.create',
  async run(context): Promise<DailySales> {
    const date = getToday(context.platform.clock);
    const { rows } = await sql<Omit<DailySales, 'date'>>`
      SELECT count(*) AS invoiceCount, coalesce(sum(baseTotal), 0) AS baseTotal FROM documents
      WHERE userId = ${context.user.id} AND type = 'sale' AND businessDate = ${date} AND status = 'effective'
        AND ${await buildVisibilityFilter(context)}`.execute(context.db);
    return { date, invoiceCount: 0, baseTotal: 0, ...rows[0] };
  },
});
