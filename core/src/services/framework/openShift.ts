import { omit } from 'es-toolkit';
import { sql } from 'kysely';
import type { Db, DocumentRow } from '../../database';
import { BusinessRuleError, type ErrorCode } from '../../domain';
import type { ServiceContext } from './context';

export type OpenShift = Pick<DocumentRow, 'id' | 'userId' | 'postedAt'>;

export async function findOpenShift(db: Db, deviceId: string): Promise<OpenShift | null> {
  // The types are literals: SQLite uses the partial index `shifts_by_device` for a bound value only after planning twice.
  const closing = db
    .selectFrom('documents as closing')
    .select('closing.id')
    .where('closing.referenceId', '=', sql.ref<string>('documents.id'))
    .where('closing.type', '=', sql.lit('shiftClose'));
  const lastShift = await db
    .selectFrom('documents')
    .select(['id', 'userId', 'postedAt', closing.as('closingId')])
    .where('type', '=', sql.lit('shiftOpen'))
    .where('deviceId', '=', deviceId)
    .orderBy('hlc', 'desc')
    .limit(sql.lit(1))
    .executeTakeFirst();
  return lastShift?.closingId === null ? omit(lastShift, ['closingId']) : null;
}

/** The reason why the user may not move cash, or null. A cashier needs an open shift of their own. */
export async function findShiftRefusal({ db, deviceId, user }: ServiceContext): Promise<ErrorCode | null> {
  if (user.role !== 'cashier') return null;
  const shift = await findOpenShift(db, deviceId);
  if (!shift) return 'shiftRequired';
  return shift.userId === user.id ? null : 'shiftOfAnotherUser';
}

/** Call before moving money in the cash register. */
export async function requireCashierShift(context: ServiceContext): Promise<void> {
  const errorCode = await findShiftRefusal(context);
  if (errorCode) throw new BusinessRuleError(errorCode);
}
