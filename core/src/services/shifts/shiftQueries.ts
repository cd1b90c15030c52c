import { compact, pick } from 'es-toolkit';
import { expressionBuilder } from 'kysely';
import { buildBranchFilter, type Tables } from '../../database';
import {
  BusinessRuleError,
  hasPermission,
  listBlindCounts,
  type BlindCount,
  type BranchSelection,
  type CashCount,
  type DocumentOf,
  type ShiftReport,
} from '../../domain';
import { loadDocumentsByType, type PeriodPageRequest } from '../documents';
import {
  applyCashAdjustments,
  defineQuery,
  getCurrentDevice,
  listMasterRecords,
  loadCashAdjustments,
  type Page,
  type ServiceContext,
} from '../framework';
import type { CurrencyBalance } from '../ledger';
import { loadBranch } from '../warehouses';
import { loadBlindCounts, needsBlindCount } from './blindCount';
import { buildShiftReport } from './buildShiftReport';
import { getCashBalances } from './cashCounts';
import {
  canCloseShift,
  canViewShift,
  findCurrentOpening,
  findShiftClosing,
  getClosableOpening,
  getShiftOpening,
  hasOpenedShift,
  loadShiftClosings,
} from './shiftRecords';

export const VIEW_SHIFTS = ['shifts.operate', 'documents.viewAll'] as const;

export interface Shift {
  opening: DocumentOf<'shiftOpen'>;
  closing: DocumentOf<'shiftClose'> | null;
  /** The closing's counts, after the corrections and late documents that explain their differences. */
  restatedCounts: CashCount[];
}

export interface ShiftDetail extends Shift {
  /** The stored report of a closed shift, or the current one of an open shift. */
  report: ShiftReport;
  blindCounts: BlindCount[];
  canClose: boolean;
}

export interface OpenShiftSummary extends Pick<
  DocumentOf<'shiftOpen'>,
  'id' | 'number' | 'userId' | 'userName' | 'postedAt'
> {
  canView: boolean;
}

export interface CashRegisterState {
  /** Empty while the open shift awaits the user's blind count. */
  balances: CurrencyBalance[];
  openShift: OpenShiftSummary | null;
  isFirstFloat: boolean;
}

export interface ExpectedCash extends Pick<OpenShiftSummary, 'number' | 'userName'> {
  currencies: string[];
  /** Null until the user's blind count. */
  balances: CurrencyBalance[] | null;
  canViewReport: boolean;
}

async function findOpenShiftSummary(context: ServiceContext, deviceId: string): Promise<OpenShiftSummary | null> {
  const opening = await findCurrentOpening(context.db, deviceId);
  if (!opening) return null;
  const canView = canViewShift(context.user, opening) && !(await needsBlindCount(context, opening.id));
  return { ...pick(opening, ['id', 'number', 'userId', 'userName', 'postedAt']), canView };
}

/** This device's cash and open shift. */
export const getCashRegisterState = defineQuery({
  permission: VIEW_SHIFTS,
  async run(context): Promise<CashRegisterState> {
    const { db, deviceId } = context;
    const openShift = await findOpenShiftSummary(context, deviceId);
    const isCashHidden = openShift && (await needsBlindCount(context, openShift.id));
    return {
      balances: isCashHidden ? [] : await getCashBalances(db, (await getCurrentDevice(context)).cashRegisterId),
      openShift,
      isFirstFloat: !(await hasOpenedShift(db, deviceId)),
    };
  },
});

/** Refuses another user's shift without `documents.viewAll`, and an open shift before the user's blind count. */
export async function loadShiftDetail(context: ServiceContext, shiftId: string): Promise<ShiftDetail> {
  const { db, user } = context;
  const opening = await getShiftOpening(db, shiftId);
  if (!canViewShift(user, opening)) throw new BusinessRuleError('permissionDenied');
  const closing = await findShiftClosing(db, shiftId);
  if (closing) {
    const adjustments = await loadCashAdjustments(db, [closing.id]);
    const restatedCounts = closing.counts.map((count) => applyCashAdjustments(count, adjustments[closing.id]));
    const blindCounts = listBlindCounts(closing);
    return { opening, closing, restatedCounts, report: closing.report, blindCounts, canClose: false };
  }
  if (await needsBlindCount(context, shiftId)) throw new BusinessRuleError('shiftNotCounted');
  return {
    opening,
    closing,
    restatedCounts: [],
    report: await buildShiftReport(db, opening),
    blindCounts: await loadBlindCounts(db, shiftId),
    canClose: await canCloseShift(context, opening),
  };
}

export const getShift = defineQuery({ permission: VIEW_SHIFTS, run: loadShiftDetail });

/** The expected cash of an open shift, and whether the user may read its report after closing it. */
export const getExpectedCash = defineQuery({
  permission: 'shifts.operate',
  async run(context, shiftId: string): Promise<ExpectedCash> {
    const opening = await getClosableOpening(context, shiftId);
    const balances = await getCashBalances(context.db, opening.cashRegisterId);
    return {
      ...pick(opening, ['number', 'userName']),
      currencies: balances.map(({ currency }) => currency),
      balances: (await needsBlindCount(context, shiftId)) ? null : balances,
      canViewReport: canViewShift(context.user, opening),
    };
  },
});

/** Newest first. A user without `documents.viewAll` gets only the shifts that they opened. */
export async function loadShifts(
  { db, user }: ServiceContext,
  request: PeriodPageRequest & BranchSelection,
): Promise<Page<Shift>> {
  const builder = expressionBuilder<Tables, 'documents'>();
  const conditions = hasPermission(user, 'documents.viewAll') ? [] : [builder('userId', '=', user.id)];
  const isInBranch = buildBranchFilter(await loadBranch(db, request.branchId));
  const { rows: openings, nextCursor } = await loadDocumentsByType(db, 'shiftOpen', request, [
    ...conditions,
    isInBranch,
  ]);
  const closings = await loadShiftClosings(
    db,
    openings.map(({ id }) => id),
  );
  const adjustments = await loadCashAdjustments(
    db,
    [...closings.values()].map(({ id }) => id),
  );
  const rows = openings.map((opening) => {
    const closing = closings.get(opening.id) ?? null;
    const restatedCounts = closing?.counts.map((count) => applyCashAdjustments(count, adjustments[closing.id])) ?? [];
    return { opening, closing, restatedCounts };
  });
  return { rows, nextCursor };
}

export const listShifts = defineQuery({ permission: VIEW_SHIFTS, run: loadShifts });

/** The shifts that revoked devices left open. */
export const listRevokedDeviceShifts = defineQuery({
  permission: 'overrides.approve',
  async run(context): Promise<OpenShiftSummary[]> {
    const devices = await listMasterRecords(context.db, 'device', { includeDeleted: true });
    const revokedDevices = devices.filter(({ id, isRevoked }) => isRevoked && id !== context.deviceId);
    return compact(await Promise.all(revokedDevices.map(({ id }) => findOpenShiftSummary(context, id))));
  },
});
