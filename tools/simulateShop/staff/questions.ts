import type { ErrorCode } from '@retail/core/domain';
import type { Clerk } from './simulation';

function isPaperworkOutstanding({ simulation }: Clerk): boolean {
  const { papers, conflicts, hasUnsyncedChanges } = simulation;
  return hasUnsyncedChanges || conflicts.length > 0 || papers.some(({ isOutstanding }) => isOutstanding);
}

function hasSeveralDevices({ simulation }: Clerk): boolean {
  return simulation.devices.length > 1;
}

function isCashier({ simulation, user }: Clerk): boolean {
  return simulation.cashiers.includes(user);
}

function isInOthersShift({ device, user }: Clerk): boolean {
  return device.shift?.cashier !== user;
}

/** When the app has a reason to ask for each confirmation or approval. The staff then give it. */
const QUESTION_REASONS: Partial<Record<ErrorCode, (clerk: Clerk) => boolean>> = {
  statementShortfall: () => true,
  recurrenceResumed: () => true,
  debtInOtherCurrency: () => true,
  enteredCostWrong: () => true,
  cashCountedSince: () => true,
  partyNameRepeated: hasSeveralDevices,
  itemNameRepeated: hasSeveralDevices,
  countMayIncludeGoods: () => true,
  backdating: isCashier,
  priceOverridden: isCashier,
  discountAboveLimit: isCashier,
  correctingOwnSale: isCashier,
  voidingOwnSale: isCashier,
  cardSaleRefundedInCash: () => true,
  countingOtherShift: isInOthersShift,
  closingOtherShift: isInOthersShift,
  // The real shop never runs short, so only paperwork that is missing, wrong or unsynced explains these.
  insufficientStock: isPaperworkOutstanding,
  expiredStock: isPaperworkOutstanding,
  returnExceedsStock: isPaperworkOutstanding,
  insufficientCash: isPaperworkOutstanding,
  bankOverdrawn: isPaperworkOutstanding,
  chequeNumberRepeated: isPaperworkOutstanding,
  voucherRateChanged: isPaperworkOutstanding,
  dateImplausible: isPaperworkOutstanding,
  openingIncludesMoney: isPaperworkOutstanding,
  dateBeforeOpening: isPaperworkOutstanding,
  floatOver: isPaperworkOutstanding,
  floatShort: isPaperworkOutstanding,
  unusualExchange: isPaperworkOutstanding,
};

export function isQuestionExpected(clerk: Clerk, code: ErrorCode): boolean {
  return QUESTION_REASONS[code]?.(clerk) ?? false;
}
