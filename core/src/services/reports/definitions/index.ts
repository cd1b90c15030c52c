import type { ReportName } from '../../../domain/reports';
import type { ReportDefinition } from '../reportDefinition';
import { payablesAging, receivablesAging } from './aging';
import { balanceSheet } from './balanceSheet';
import { cashAndBank } from './cashAndBank';
import { cashBook } from './cashBook';
import { expenses } from './expenses';
import { journal } from './journal';
import { profitAndLoss } from './profitAndLoss';
import { purchases } from './purchases';
import { salesByCashier, salesByCustomer, salesByDay, salesByGroup, salesByItem } from './sales';
import { shifts } from './shifts';
import { shortages, slowMovingStock, stockValuation } from './stock';
import { taxByMonth, taxByRate } from './tax';
import { trialBalance } from './trialBalance';

export const REPORT_DEFINITIONS: Record<ReportName, ReportDefinition> = {
  'profit-and-loss': profitAndLoss,
  expenses,
  'sales-by-day': salesByDay,
  'sales-by-item': salesByItem,
  'sales-by-group': salesByGroup,
  'sales-by-customer': salesByCustomer,
  'sales-by-cashier': salesByCashier,
  purchases,
  'receivables-aging': receivablesAging,
  'payables-aging': payablesAging,
  'cash-and-bank': cashAndBank,
  'cash-book': cashBook,
  shifts,
  'stock-valuation': stockValuation,
  shortages,
  'slow-moving-stock': slowMovingStock,
  tax: taxByRate,
  'tax-by-month': taxByMonth,
  'trial-balance': trialBalance,
  'balance-sheet': balanceSheet,
  journal,
};
