import { z } from 'zod';
import type { Db } from '../../database';
import { blindCountSchema, hasPermission, idSchema, type BlindCount } from '../../domain';
import {
  defineCommand,
  findLocalValue,
  removeLocalValue,
  saveLocalValue,
  type CommandContext,
  type ServiceContext,
} from '../framework';
import { buildCashCounts, countInputSchema } from './cashCounts';
import { getClosableOpening } from './shiftRecords';

/**
 * A user with none of these must count the cash before seeing the expected amount. Otherwise they could keep a surplus,
 * or enter that amount without counting.
 */
export const VIEW_EXPECTED_CASH = ['documents.viewAll', 'accounts.manage', 'overrides.approve'] as const;

const BLIND_COUNT_ID_PREFIX = 'blindCount:';

export const shiftCountInputSchema = z.object({ shiftId: idSchema, counts: z.array(countInputSchema) });

function findBlindCount(db: Db, shiftId: string): Promise<BlindCount | null> {
  return findLocalValue(db, BLIND_COUNT_ID_PREFIX + shiftId, blindCountSchema);
}

/** True if the user must count the cash of the open shift `shiftId` before seeing its amounts. */
export async function needsBlindCount({ db, user }: ServiceContext, shiftId: string): Promise<boolean> {
  return !hasPermission(user, VIEW_EXPECTED_CASH) && !(await findBlindCount(db, shiftId));
}

/** Returns the shift's blind count and removes it from the device. */
export async function consumeBlindCount(context: CommandContext, shiftId: string): Promise<BlindCount | null> {
  const blindCount = await findBlindCount(context.db, shiftId);
  if (blindCount) await removeLocalValue(context, BLIND_COUNT_ID_PREFIX + shiftId);
  return blindCount;
}

/**
 * Stores the first count of a shift, after which its amounts are visible. Repeating it returns that count unchanged.
 */
export const recordBlindCount = defineCommand({
  permission: 'shifts.operate',
  inputSchema: shiftCountInputSchema,
  async run(context, input) {
    const { db, platform } = context;
    const { id: shiftId, cashRegisterId } = await getClosableOpening(context, input.shiftId);
    const stored = await findBlindCount(db, shiftId);
    if (stored) return stored.counts;
    const counts = await buildCashCounts(db, cashRegisterId, input.counts);
    await saveLocalValue(context, BLIND_COUNT_ID_PREFIX + shiftId, { countedAt: platform.clock.now(), counts });
    return counts;
  },
});
