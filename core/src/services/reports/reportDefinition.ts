import type { DateRange, IsoDate, ShopSettings } from '../../domain';
import type { ColumnKey, Report, ReportRow, ReportSelection } from '../../domain/reports';
import type { ReportTranslator } from '../../formats/i18n';
import type { Page, PageRequest, ServiceContext } from '../framework';

export interface ReportContext extends ServiceContext, ReportSelection {
  today: IsoDate;
  t: ReportTranslator;
  settings: ShopSettings;
}

export type ReportSummary = Pick<Report, 'headline' | 'chart'>;

/** A figure that is cheap to read for any period. It supplies the headline, its change and the chart. */
export interface Trend {
  getLabel: (t: ReportTranslator) => string;
  loadAmount: (context: ReportContext, range: DateRange) => Promise<number>;
  isRiseFavorable: boolean;
}

export interface RowSearch extends PageRequest {
  searchText?: string;
}

export interface ReportDefinition {
  columns: readonly [ColumnKey, ...ColumnKey[]];
  /** Defaults to the first column. */
  titleColumn?: ColumnKey;
  valueColumn?: ColumnKey;
  rowCurrencyColumns?: readonly ColumnKey[];
  /** Rows can be matched by ID with those of the previous period. */
  isComparable?: boolean;
  /** It can read many rows, so it runs on a snapshot. */
  usesSnapshot?: boolean;
  /** A later date than today is read as today. */
  excludesFuture?: boolean;
  trend?: Trend;
  /** A report has `loadPage` if the catalog marks it as paged, and `loadContent` otherwise. */
  loadContent?: (context: ReportContext) => Promise<ReportSummary & { rows: ReportRow[] }>;
  loadPage?: (context: ReportContext, search: RowSearch) => Promise<Page<ReportRow>>;
}
