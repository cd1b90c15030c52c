import { sql } from 'kysely';
import { loadDocuments, toSqlList, type Db } from '../../database';
import { BusinessRuleError, hasPermission, type DocumentOf, type User } from '../../domain';
import { findOpenShift, getDocument, getMasterRecord, listMasterRecords, type ServiceContext } from '../framework';

export async function getShiftOpening(db: Db, shiftId: string): Promise<DocumentOf<'shiftOpen'>> {
  return (await getDocument(db, shiftId, ['shiftOpen'])).document;
}

/** The closing document of each closed shift, by shift ID. */
export async function loadShiftClosings(
  db: Db,
  shiftIds: readonly string[],
): Promise<Map<string, DocumentOf<'shiftClose'>>> {
  const query = db
    .selectFrom('documents')
    .where('referenceId', 'in', toSqlList(shiftIds))
    .where('type', '=', sql.lit('shiftClose'))
    .where('status', '=', sql.lit('effective'));
  const closings = await loadDocuments(query, ['shiftClose']);
  return new Map(closings.map((closing) => [closing.closedShiftId, closing]));
}

export async function findShiftClosing(db: Db, shiftId: string): Promise<DocumentOf<'shiftClose'> | null> {
  return (await loadShiftClosings(db, [shiftId])).get(shiftId) ?? null;
}

/** The opening document of the device's open shift. */
export async function findCurrentOpening(db: Db, deviceId: string): Promise<DocumentOf<'shiftOpen'> | null> {
  const shift = await findOpenShift(db, deviceId);
  return shift && getShiftOpening(db, shift.id);
}

/**
 * True if any device with the same `cashRegisterId` has opened a shift. A restore can give a new device an old
 * register.
 */
export async function hasOpenedShift(db: Db, deviceId: string): Promise<boolean> {
  const { cashRegisterId } = await getMasterRecord(db, 'device', deviceId);
  const devices = await listMasterRecords(db, 'device');
  const deviceIds = devices.filter((device) => device.cashRegisterId === cashRegisterId).map(({ id }) => id);
  const opening = await db
    .selectFrom('documents')
    .select('deviceId')
    .where('type', '=', sql.lit('shiftOpen'))
    .where('deviceId', 'in', toSqlList(deviceIds))
    .limit(sql.lit(1))
    .executeTakeFirst();
  return opening !== undefined;
}

export function canViewShift(user: User, opening: Pick<DocumentOf<'shiftOpen'>, 'userId'>): boolean {
  return opening.userId === user.id || hasPermission(user, 'documents.viewAll');
}

/** Cash is counted at its own device. Only when that device is revoked can a manager count it from another one. */
export async function canCloseShift(context: ServiceContext, opening: DocumentOf<'shiftOpen'>): Promise<boolean> {
  const { db, user, deviceId } = context;
  if (!hasPermission(user, 'shifts.operate')) return false;
  if (opening.deviceId === deviceId) return true;
  return hasPermission(user, 'overrides.approve') && (await getMasterRecord(db, 'device', opening.deviceId)).isRevoked;
}

export async function getClosableOpening(context: ServiceContext, shiftId: string): Promise<DocumentOf<'shiftOpen'>> {
  const opening = await getShiftOpening(context.db, shiftId);
  if (!(await canCloseShift(context, opening))) throw new BusinessRuleError('shiftOnAnotherDevice');
  if (await findShiftClosing(context.db, shiftId)) throw new BusinessRuleError('shiftAlreadyClosed');
  return opening;
}
