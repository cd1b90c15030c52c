import { isEqual } from 'es-toolkit';
import type { z } from 'zod';
import { idSchema, noteField } from '../../domain';
import { defineCommand, findDocument, postDocument } from '../framework';
import { approveOtherShift } from './approveOtherShift';
import { consumeBlindCounts, needsBlindCount, shiftCountInputSchema } from './blindCount';
import { buildShiftReport } from './buildShiftReport';
import { buildCashCounts } from './cashCounts';
import { getClosableOpening } from './shiftRecords';
import { buildShiftScope } from './shiftScope';

const closeShiftInputSchema = shiftCountInputSchema.extend({ id: idSchema, note: noteField });
export type CloseShiftInput = z.input<typeof closeShiftInputSchema>;

/**
 * Stores the count and the shift's report. Repeating it posts once. It returns only the counts, because a cashier
 * who closes another user's shift may not read that report; `getShift` returns it to those who may.
 */
export const closeShift = defineCommand({
  permission: 'shifts.operate',
  inputSchema: closeShiftInputSchema,
  async run(context, { id, shiftId, counts: countInputs, note }) {
    const { db } = context;
    const stored = await findDocument(db, id, ['shiftClose']);
    if (stored) return stored.document.counts;
    const opening = await getClosableOpening(context, shiftId);
    const counts = await buildCashCounts(db, opening.cashRegisterId, countInputs);
    const showsExpected = !(await needsBlindCount(context, shiftId));
    const approverName = await approveOtherShift(context, 'closingOtherShift', { opening, counts, showsExpected });
    const blindCounts = (await consumeBlindCounts(context, shiftId)).filter(
      (blindCount) => !isEqual(blindCount.counts, counts) || blindCount.countedBy?.id !== opening.userId,
    );
    const closing = await postDocument(context, 'shiftClose', {
      id,
      // Two offline managers can both close a revoked device's shift.
      deduplicationKey: `shiftClose:${shiftId}`,
      closedShiftId: shiftId,
      cashRegisterId: opening.cashRegisterId,
      counts,
      blindCounts,
      approverName,
      report: await buildShiftReport(db, opening),
      scope: await buildShiftScope(db, opening),
      note,
    });
    return closing.counts;
  },
});
