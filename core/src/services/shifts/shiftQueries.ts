import { compact, pick } from 'es-toolkit';
import {
  ALL_DATES,
  BusinessRuleError,
  hasPermission,
  type DateRange,
  type DocumentOf,
  type ShiftReport,
} from '../../domain';
import {
  buildCursorFilter,
  buildPage,
  defineQuery,
  getCurrentDevice,
  listMasterRecords,
  PAGE_SIZE,
  type CurrencyBalance,
  type Page,
  type PageRequest,
  type ServiceContext,
} from '../shared';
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
} from './shiftRecords';

export const VIEW_SHIFTS = ['shifts.operate', 'documents.viewAll'] as const;

export interface Shift {
  opening: DocumentOf<'shiftOpen'>;
  closing: DocumentOf<'shiftClose'> | null;
}

export interface ShiftDetail extends Shift {
  /** Stored once the shift is closed, and live until then. */
  report: ShiftReport;
  canClose: boolean;
}

export interface OpenShiftSummary extends Pick<
  DocumentOf<'shiftOpen'>,
  'id' | 'number' | 'userId' | 'userName' | 'postedAt'
> {
  canView: boolean;
}

export interface CashRegisterState {
  balances: CurrencyBalance[];
  openShift: OpenShiftSummary | null;
  isFirstFloat: boolean;
}

export interface ExpectedCash {
  balances: CurrencyBalance[];
  canViewReport: boolean;
}

async function findOpenShiftSummary({ db, user }: ServiceContext, deviceId: string): Promise<OpenShiftSummary | null> {
  const opening = await findCurrentOpening(db, deviceId);
  if (!opening) return null;
  return { ...pick(opening, ['id', 'number', 'userId', 'userName', 'postedAt']), canView: canViewShift(user, opening) };
}

/** This device's cash and open shift. */
export const getCashRegisterState = defineQuery({
  permission: VIEW_SHIFTS,
  async run(context): Promise<CashRegisterState> {
    const { db, deviceId } = context;
    return {
      balances: await getCashBalances(db, (await getCurrentDevice(context)).cashRegisterId),
      openShift: await findOpenShiftSummary(context, deviceId),
      isFirstFloat: !(await hasOpenedShift(db, deviceId)),
    };
  },
});

export const getShift = defineQuery({
  permission: VIEW_SHIFTS,
  async run(context, shiftId: string): Promise<ShiftDetail> {
    const { db, user } = context;
    const opening = await getShiftOpening(db, shiftId);
    if (!canViewShift(user, opening)) throw new BusinessRuleError('permissionDenied');
    const closing = await findShiftClosing(db, shiftId);
    if (closing) return { opening, closing, report: closing.report, canClose: false };
    return {
      opening,
      closing,
      report: await buildShiftReport(db, opening),
      canClose: await canCloseShift(context, opening),
    };
  },
});

/** The cash that closing the shift expects, and whether the user may read its report afterwards. */
export const getExpectedCash = defineQuery({
  permission: 'shifts.operate',
  async run(context, shiftId: string): Promise<ExpectedCash> {
    const opening = await getClosableOpening(context, shiftId);
    return {
      balances: await getCashBalances(context.db, opening.cashRegisterId),
      canViewReport: canViewShift(context.user, opening),
    };
  },
});

/** Newest first. A user without `documents.viewAll` gets only the shifts that they opened. */
export const listShifts = defineQuery({
  permission: VIEW_SHIFTS,
  async run({ db, user }, { cursor, range = ALL_DATES }: PageRequest & { range?: DateRange }): Promise<Page<Shift>> {
    const rows = await db
      .selectFrom('documents')
      .innerJoin('posted_documents', 'posted_documents.id', 'documents.id')
      .select('data')
      .where('type', '=', 'shiftOpen')
      .where('businessDate', '>=', range.from)
      .where('businessDate', '<=', range.to)
      .$if(!hasPermission(user, 'documents.viewAll'), (query) => query.where('userId', '=', user.id))
      .where(buildCursorFilter(['businessDate', 'hlc', 'documents.id'], '<', cursor))
      .orderBy('businessDate', 'desc')
      .orderBy('hlc', 'desc')
      .orderBy('documents.id', 'desc')
      .limit(PAGE_SIZE)
      .execute();
    const shifts = await Promise.all(
      rows.map(async ({ data }) => {
        const opening = JSON.parse(data) as DocumentOf<'shiftOpen'>;
        return { opening, closing: await findShiftClosing(db, opening.id) };
      }),
    );
    return buildPage(shifts, ({ opening }) => [opening.businessDate, opening.hlc, opening.id]);
  },
});

/** The shifts that revoked devices left open. */
export const listRevokedDeviceShifts = defineQuery({
  permission: 'overrides.approve',
  async run(context): Promise<OpenShiftSummary[]> {
    const devices = await listMasterRecords(context.db, 'device', { includeDeleted: true });
    const revokedDevices = devices.filter(({ id, isRevoked }) => isRevoked && id !== context.deviceId);
    return compact(await Promise.all(revokedDevices.map(({ id }) => findOpenShiftSummary(context, id))));
  },
});
