import { hasPermission, type AccessRule, type User } from '../masterData';

export const REPORT_SECTIONS = ['profit', 'sales', 'money', 'stock', 'accounting'] as const;
export type ReportSection = (typeof REPORT_SECTIONS)[number];

/** `period` covers a date range, `asOf` shows balances at the end of a date, and `current` takes no date. */
export type ReportDateMode = 'period' | 'asOf' | 'current';

interface CatalogEntry {
  section: ReportSection;
  dateMode: ReportDateMode;
  /** Needed in addition to `reports.view`. */
  permission?: AccessRule;
  /** The row count grows with the number of documents, so rows are read page by page. */
  isPaged?: boolean;
  /** It can be limited to one branch. */
  hasBranches?: boolean;
}

const CATALOG = {
  'profit-and-loss': { section: 'profit', dateMode: 'period', permission: 'costs.view', hasBranches: true },
  expenses: { section: 'profit', dateMode: 'period', hasBranches: true },
  'sales-by-day': { section: 'sales', dateMode: 'period', hasBranches: true },
  'sales-by-item': { section: 'sales', dateMode: 'period', hasBranches: true },
  'sales-by-group': { section: 'sales', dateMode: 'period', hasBranches: true },
  'sales-by-customer': { section: 'sales', dateMode: 'period', hasBranches: true },
  'sales-by-cashier': { section: 'sales', dateMode: 'period', hasBranches: true },
  purchases: {
    section: 'sales',
    dateMode: 'period',
    permission: ['purchases.manage', 'costs.view'],
    hasBranches: true,
  },
  'receivables-aging': { section: 'money', dateMode: 'asOf' },
  'payables-aging': { section: 'money', dateMode: 'asOf' },
  'cash-and-bank': { section: 'money', dateMode: 'period', hasBranches: true },
  'cash-book': { section: 'money', dateMode: 'period', isPaged: true, hasBranches: true },
  shifts: {
    section: 'money',
    dateMode: 'period',
    permission: ['shifts.operate', 'documents.viewAll'],
    hasBranches: true,
  },
  'stock-valuation': { section: 'stock', dateMode: 'asOf', permission: 'costs.view', hasBranches: true },
  shortages: { section: 'stock', dateMode: 'current', hasBranches: true },
  'slow-moving-stock': { section: 'stock', dateMode: 'current', hasBranches: true },
  tax: { section: 'accounting', dateMode: 'period' },
  'tax-by-month': { section: 'accounting', dateMode: 'period' },
  'trial-balance': { section: 'accounting', dateMode: 'period', permission: 'costs.view' },
  'balance-sheet': { section: 'accounting', dateMode: 'asOf', permission: 'costs.view' },
  journal: { section: 'accounting', dateMode: 'period', permission: 'costs.view', isPaged: true },
} satisfies Record<string, CatalogEntry>;

export type ReportName = keyof typeof CATALOG;
export const REPORT_CATALOG: Record<ReportName, CatalogEntry> = CATALOG;
export const REPORT_NAMES = Object.keys(CATALOG) as ReportName[];

export function canViewReport(user: User, name: ReportName): boolean {
  const { permission = 'anyUser' } = REPORT_CATALOG[name];
  return user.isActive && hasPermission(user, 'reports.view') && hasPermission(user, permission);
}
