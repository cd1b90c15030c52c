import type { DocumentType } from '../documents';
import type { LedgerAccount, TaxCategory } from '../ledger';
import type { DateRange } from '../values';
import type { ReportName } from './catalog';
import type { ColumnKey, ColumnType } from './columns';

export const REPORT_LANGUAGES = ['ar', 'en'] as const;
export type ReportLanguage = (typeof REPORT_LANGUAGES)[number];

export interface ReportSelection {
  name: ReportName;
  /** A report whose `dateMode` is `asOf` uses only `to`, and `current` ignores the range. */
  range: DateRange;
  /** Limits `sales-by-item` to one group. An empty string selects the items without a group. */
  groupId?: string;
  /** Limits `cash-book` to one currency of one cash register or bank account. */
  book?: { accountId: string; currency: string };
  /** Limits a report that `hasBranches` to one branch. */
  branchId?: string;
}

export interface ReportRequest extends ReportSelection {
  language: ReportLanguage;
  /** Adds each row's value in the previous period, where the report `isComparable`. */
  includesComparison?: boolean;
}

export interface DrillDownFilter {
  range: DateRange;
  types?: DocumentType[];
  account?: LedgerAccount;
  subledgerId?: string;
  taxCategory?: TaxCategory;
  /** Null selects the documents without a party. */
  partyId?: string | null;
  userId?: string;
  itemId?: string;
  branchId?: string;
}

export type DrillDownTarget =
  | { kind: 'documents'; filter: DrillDownFilter }
  | { kind: 'report'; selection: ReportSelection }
  | { kind: 'document'; documentId: string }
  | { kind: 'item'; itemId: string }
  | { kind: 'party'; partyId: string; currency?: string }
  | { kind: 'shift'; shiftId: string };

export type ReportCells = Partial<Record<ColumnKey, string | number>>;

export interface ReportRow {
  /** Unique within the report, and equal for the same row in another period. */
  id: string;
  cells: ReportCells;
  emphasis?: 'heading' | 'subtotal' | 'total';
  /** Data files always have the row. The screen and the PDF omit it if all its numbers are zero. */
  isOptional?: boolean;
  target?: DrillDownTarget;
}

export interface ReportColumn {
  key: ColumnKey;
  label: string;
  type: ColumnType;
  /** The amount is in the currency that the row's `currency` cell names. Other amounts are in the base currency. */
  usesRowCurrency: boolean;
}

/** The report's main total, in the base currency. */
export interface ReportHeadline {
  label: string;
  amount: number;
  change?: { percentTenths: number; previousPeriodName: string; isFavorable: boolean };
}

export interface ReportChartBar {
  label: string;
  /** The period's year, where `label` alone would be ambiguous. */
  caption?: string;
  amount: number;
  isHighlighted: boolean;
  /** A negative `amount` is drawn as a loss, unless this is true. */
  isNeverLoss?: boolean;
}

/** The complete input of a renderer. Every label is already in `language`. */
export interface Report {
  name: ReportName;
  title: string;
  businessName: string;
  /** Set if the report is limited to one branch. */
  branchName?: string;
  language: ReportLanguage;
  range: DateRange;
  baseCurrency: string;
  decimalsByCurrency: Record<string, number>;
  columns: ReportColumn[];
  /** The column that names a row. */
  titleColumn: ColumnKey;
  /** The column that a narrow layout shows beside the row's title. */
  valueColumn?: ColumnKey;
  /** Empty in a paged report. */
  rows: ReportRow[];
  isComparable: boolean;
  headline?: ReportHeadline;
  /** Set if the figures include goods without a cost. `salesRange` selects their items in `listMissingCosts`. */
  missingCosts?: { warning: string; salesRange?: DateRange };
  chart?: ReportChartBar[];
}
