import { range } from 'es-toolkit';
import { buildBranchFilter } from '../../database';
import {
  addCalendarDays,
  getToday,
  hasPermission,
  SALE_INVOICE_TYPES,
  type Branch,
  type BranchSelection,
  type IsoDate,
} from '../../domain';
import { defineQuery, type ServiceContext } from '../framework';
import { loadBranch } from '../warehouses';

const PREVIOUS_DAY_COUNT = 6;

export interface DailySales {
  date: IsoDate;
  invoiceCount: number;
  /** The total of the sale invoices, VAT included. */
  baseTotal: number;
}

export interface HomeSummary {
  today: DailySales;
  /** The six days before today, oldest first. */
  previousDays: DailySales[];
  hasItems: boolean;
  hasSales: boolean;
}

async function getRecentSales(
  { db, user, platform }: ServiceContext,
  branch: Branch | null,
): Promise<Pick<HomeSummary, 'today' | 'previousDays'>> {
  const today = getToday(platform.clock);
  const rows = await db
    .selectFrom('daily_document_totals')
    .select(({ fn }) => [
      'businessDate as date',
      fn.sum<number>('documentCount').as('invoiceCount'),
      fn.sum<number>('baseTotal').as('baseTotal'),
    ])
    .where('businessDate', '>=', addCalendarDays(today, -PREVIOUS_DAY_COUNT))
    .where('businessDate', '<=', today)
    .where('type', 'in', SALE_INVOICE_TYPES)
    .where(buildBranchFilter(branch))
    .$if(!hasPermission(user, 'documents.viewAll'), (query) => query.where('userId', '=', user.id))
    .groupBy('businessDate')
    .execute();
  const getDailySales = (date: IsoDate): DailySales =>
    rows.find((row) => row.date === date) ?? { date, invoiceCount: 0, baseTotal: 0 };
  return {
    today: getDailySales(today),
    previousDays: range(-PREVIOUS_DAY_COUNT, 0).map((dayOffset) => getDailySales(addCalendarDays(today, dayOffset))),
  };
}

/** A user without `documents.viewAll` gets the totals of their own sales. */
export const getHomeSummary = defineQuery({
  permission: 'anyUser',
  async run(context, selection: BranchSelection | void): Promise<HomeSummary> {
    const { db } = context;
    const item = await db.selectFrom('items').select('id').where('isDeleted', '=', 0).limit(1).executeTakeFirst();
    const sale = await db
      .selectFrom('documents')
      .select('type')
      .where('type', 'in', SALE_INVOICE_TYPES)
      .limit(1)
      .executeTakeFirst();
    const branch = await loadBranch(db, selection?.branchId);
    return { ...(await getRecentSales(context, branch)), hasItems: !!item, hasSales: !!sale };
  },
});
