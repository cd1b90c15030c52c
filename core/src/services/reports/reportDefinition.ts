import type { Branch, DateRange, IsoDate, ShopSettings } from '../../domain';
import type { ColumnKey, Report, ReportRow, ReportSelection } from '../../domain/reports';
import type { ReportTranslator } from '../../formats/i18n';
import type { Cursor, Page, PageRequest, ServiceContext } from '../framework';

export interface ReportContext extends ServiceContext, ReportSelection {
  today: IsoDate;
  t: ReportTranslator;
  settings: ShopSettings;
  /** Null for the whole shop. */
  branch: Branch | null;
}

export type ReportSummary = Pick<Report, 'headline' | 'chart'>;

/** An amount that is cheap to read for any period. It supplies the headline, its change and the chart. */
export interface Trend {
  getLabel: (t: ReportTranslator) => string;
  /** Names a negative amount that is not a loss, such as reclaimable VAT. The headline then shows its magnitude. */
  getOppositeLabel?: (t: ReportTranslator) => string;
  loadAmount: (context: ReportContext, range: DateRange) => Promise<number>;
  isRiseFavorable: boolean;
}

export interface ReportCursor {
  sortKey: Cursor;
  /** In the cash book, the book of the page's last row. */
  bookId?: string;
  /** In the cash book, the balance after the page's last row. */
  runningBalance?: number;
}

export interface RowSearch extends PageRequest<ReportCursor> {
  searchText?: string;
}

export interface ReportDefinition {
  columns: readonly [ColumnKey, ...ColumnKey[]];
  /** Defaults to the first column. */
  titleColumn?: ColumnKey;
  valueColumn?: ColumnKey;
  /** Those of `columns` that only the report of a branch has. */
  branchColumns?: readonly ColumnKey[];
  rowCurrencyColumns?: readonly ColumnKey[];
  /** True if a row has the same `id` in every period, so that it can be compared with the previous period's. */
  isComparable?: boolean;
  /** It can read many rows, so it runs on a snapshot. */
  usesSnapshot?: boolean;
  /** True if a `range` that ends after today is replaced with today. */
  excludesFuture?: boolean;
  /** Set if its figures are wrong while an item lacks a cost: one sold in the period, or any. */
  costSource?: 'sales' | 'stock';
  trend?: Trend;
  /** A report has `loadPage` if the catalog marks it as paged, and `loadContent` otherwise. */
  loadContent?: (context: ReportContext) => Promise<ReportSummary & { rows: ReportRow[] }>;
  loadPage?: (context: ReportContext, search: RowSearch) => Promise<Page<ReportRow, ReportCursor>>;
}
