import { sql } from 'kysely';
import type { Db, DocumentRow } from '../../database';
import { BusinessRuleError } from '../../domain';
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

/** Call before moving money in the cash register: a cashier needs a shift of their own. */
export async function requireCashierShift({ db, deviceId, user }: ServiceContext): Promise<void> {
  if (user.role !== 'cashier') return;
  const shift = await findOpenShift(db, deviceId);
  if (!shift) throw new BusinessRuleError('shiftRequired');
  if (shift.userId !== user.id) throw new BusinessRuleError('shiftOfAnotherUser');
}
