import type { GuideArticle } from '../article';
import { accounts } from './accounts';
import { activation } from './activation';
import { approvals } from './approvals';
import { assistant } from './assistant';
import { backup } from './backup';
import { branches } from './branches';
import { cashDifference } from './cashDifference';
import { changeFiles } from './changeFiles';
import { cheques } from './cheques';
import { currencies } from './currencies';
import { debts } from './debts';
import { deviceDate } from './deviceDate';
import { expenses } from './expenses';
import { expiry } from './expiry';
import { firstRun } from './firstRun';
import { fiscalYears } from './fiscalYears';
import { forgottenPin } from './forgottenPin';
import { home } from './home';
import { importExport } from './importExport';
import { invoiceMistake } from './invoiceMistake';
import { invoiceReading } from './invoiceReading';
import { invoices } from './invoices';
import { batchCorrection, costCorrection, smallerUnit } from './itemCorrections';
import { items } from './items';
import { labels } from './labels';
import { lostPhone } from './lostPhone';
import { lotRecall } from './lotRecall';
import { openingBalances } from './openingBalances';
import { ownerBox } from './ownerBox';
import { merging } from './merging';
import { parties } from './parties';
import { pinLock } from './pinLock';
import { prices } from './prices';
import { printing } from './printing';
import { profiles } from './profiles';
import { profitAndCash } from './profitAndCash';
import { purchase } from './purchase';
import { reports } from './reports';
import { returns } from './returns';
import { sale } from './sale';
import { salePayment } from './salePayment';
import { settings } from './settings';
import { shift } from './shift';
import { shortages } from './shortages';
import { startupProblems } from './startupProblems';
import { stockCount } from './stockCount';
import { sync } from './sync';
import { syncProblems } from './syncProblems';
import { users } from './users';
import { vat } from './vat';
import { vouchers } from './vouchers';
import { warehouses } from './warehouses';

/** In reading order. Each article has its own file, with both languages. */
export const GUIDE_SECTIONS = [
  { name: 'gettingStarted', articles: [firstRun, home, openingBalances, pinLock, forgottenPin, settings, assistant] },
  {
    name: 'selling',
    articles: [sale, salePayment, invoices, invoiceMistake, returns, shift, cashDifference, printing],
  },
  {
    name: 'stock',
    articles: [
      items,
      smallerUnit,
      costCorrection,
      prices,
      labels,
      purchase,
      invoiceReading,
      shortages,
      expiry,
      batchCorrection,
      lotRecall,
      stockCount,
      warehouses,
      branches,
    ],
  },
  { name: 'money', articles: [parties, merging, debts, vouchers, cheques, expenses, accounts, ownerBox, currencies] },
  { name: 'reports', articles: [reports, profitAndCash, vat, fiscalYears] },
  {
    name: 'administration',
    articles: [
      users,
      approvals,
      backup,
      lostPhone,
      startupProblems,
      deviceDate,
      sync,
      changeFiles,
      syncProblems,
      importExport,
      profiles,
      activation,
    ],
  },
] as const;

export const GUIDE_ARTICLES: readonly GuideArticle[] = GUIDE_SECTIONS.flatMap(({ articles }) => articles);
