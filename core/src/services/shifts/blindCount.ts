import { pick } from 'es-toolkit';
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
import { approveOtherShift } from './approveOtherShift';
import { buildCashCounts, countInputSchema } from './cashCounts';
import { getClosableOpening } from './shiftRecords';

/**
 * A user with none of these must count the cash before seeing the expected amount. Otherwise they could keep a surplus,
 * or enter that amount without counting.
 */
export const VIEW_EXPECTED_CASH = ['documents.viewAll', 'accounts.manage', 'overrides.approve'] as const;

const BLIND_COUNT_ID_PREFIX = 'blindCount:';

export const shiftCountInputSchema = z.object({ shiftId: idSchema, counts: z.array(countInputSchema) });

/** An earlier release stored one count for a shift. */
const storedCountsSchema = z.union([z.array(blindCountSchema), blindCountSchema.transform((count) => [count])]);

/** The blind counts of the open shift `shiftId`, at most one for each user. Only its own device has them. */
export async function loadBlindCounts(db: Db, shiftId: string): Promise<BlindCount[]> {
  return (await findLocalValue(db, BLIND_COUNT_ID_PREFIX + shiftId, storedCountsSchema)) ?? [];
}

/** True if the user must count the cash of the open shift `shiftId` before seeing its amounts. */
export async function needsBlindCount({ db, user }: ServiceContext, shiftId: string): Promise<boolean> {
  if (hasPermission(user, VIEW_EXPECTED_CASH)) return false;
  return !(await loadBlindCounts(db, shiftId)).some(({ countedBy }) => countedBy?.id === user.id);
}

/** Returns the shift's blind counts and removes them from the device. */
export async function consumeBlindCounts(context: CommandContext, shiftId: string): Promise<BlindCount[]> {
  const blindCounts = await loadBlindCounts(context.db, shiftId);
  if (blindCounts.length > 0) await removeLocalValue(context, BLIND_COUNT_ID_PREFIX + shiftId);
  return blindCounts;
}

/**
 * Stores the user's first count of a shift, after which they see its amounts. Repeating it returns that count unchanged.
 */
export const recordBlindCount = defineCommand({
  permission: 'shifts.operate',
  inputSchema: shiftCountInputSchema,
  async run(context, input) {
    const { db, platform, user } = context;
    const opening = await getClosableOpening(context, input.shiftId);
    const blindCounts = await loadBlindCounts(db, opening.id);
    const stored = blindCounts.find(({ countedBy }) => countedBy?.id === user.id);
    if (stored) return stored.counts;

    const counts = await buildCashCounts(db, opening.cashRegisterId, input.counts);
    const approverName = await approveOtherShift(context, 'countingOtherShift', {
      opening,
      counts,
      showsExpected: false,
    });
    const blindCount = { countedAt: platform.clock.now(), counts, countedBy: pick(user, ['id', 'name']), approverName };
    await saveLocalValue(context, BLIND_COUNT_ID_PREFIX + opening.id, [...blindCounts, blindCount]);
    return counts;
  },
});
