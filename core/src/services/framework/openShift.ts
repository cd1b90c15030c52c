import { omit } from 'es-toolkit';
import { sql } from 'kysely';
import { precompileQuery, type Db, type DocumentRow, type ParameterBinder } from '../../database';
import { BusinessRuleError, type ErrorCode } from '../../domain';
import type { ServiceContext } from './context';

export type OpenShift = Pick<DocumentRow, 'id' | 'userId' | 'postedAt'>;

// The types are literals: SQLite uses the partial index `shifts_by_device` for a bound value only after planning twice.
const selectLastShift = precompileQuery((db, bind: ParameterBinder<{ deviceId: string }>) =>
  db
    .selectFrom('documents as opening')
    .select((builder) => [
      'id',
      'userId',
      'postedAt',
      builder
        .selectFrom('documents as closing')
        .select('closing.id')
        .whereRef('closing.referenceId', '=', 'opening.id')
        .where('closing.type', '=', sql.lit('shiftClose'))
        .as('closingId'),
    ])
    .where('type', '=', sql.lit('shiftOpen'))
    .where('deviceId', '=', bind.value('deviceId'))
    .orderBy('hlc', 'desc')
    .limit(sql.lit(1)),
);

export async function findOpenShift(db: Db, deviceId: string): Promise<OpenShift | null> {
  const [lastShift] = await selectLastShift(db, { deviceId });
  if (!lastShift || lastShift.closingId !== null) return null;
  return omit(lastShift, ['closingId']);
}

/** The reason why the user may not sell or move cash, or null. A cashier needs an open shift of their own. */
export async function findShiftRefusal({ db, deviceId, user }: ServiceContext): Promise<ErrorCode | null> {
  if (user.role !== 'cashier') return null;
  const shift = await findOpenShift(db, deviceId);
  if (!shift) return 'shiftRequired';
  return shift.userId === user.id ? null : 'shiftOfAnotherUser';
}

/** Call before a sale, its return, or moving money in the cash register. */
export async function requireCashierShift(context: ServiceContext): Promise<void> {
  const errorCode = await findShiftRefusal(context);
  if (errorCode) throw new BusinessRuleError(errorCode);
}
