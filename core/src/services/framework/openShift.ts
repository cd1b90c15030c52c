import { sql } from 'kysely';
import type { Db, DocumentRow } from '../../database';
import { BusinessRuleError, type ErrorCode } from '../../domain';
import type { ServiceContext } from './context';

export type OpenShift = Pick<DocumentRow, 'id' | 'userId' | 'postedAt'>;

export async function findOpenShift(db: Db, deviceId: string): Promise<OpenShift | null> {
  const { rows } = await sql<OpenShift>`
    SELECT * FROM (
      SELECT id, userId, postedAt FROM documents WHERE type = 'shiftOpen' AND deviceId = ${deviceId}
      ORDER BY hlc DESC LIMIT 1
    ) AS shift
    WHERE NOT EXISTS (SELECT 1 FROM documents WHERE referenceId = shift.id AND type = 'shiftClose')`.execute(db);
  return rows[0] ?? null;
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
