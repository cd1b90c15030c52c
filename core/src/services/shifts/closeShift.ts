import { z } from 'zod';
import { idSchema, noteField } from '../../domain';
import { defineCommand, findDocument, postDocument } from '../shared';
import { buildShiftReport } from './buildShiftReport';
import { buildCashCounts, countInputSchema } from './cashCounts';
import { getClosableOpening } from './shiftRecords';

const closeShiftInputSchema = z.object({
  id: idSchema,
  shiftId: idSchema,
  counts: z.array(countInputSchema),
  note: noteField,
});
export type CloseShiftInput = z.input<typeof closeShiftInputSchema>;

/**
 * Stores the count and the shift's report. Repeating it posts once. It returns only the counts, because a cashier
 * who closes another user's shift may not read that report; `getShift` returns it to those who may.
 */
export const closeShift = defineCommand({
  permission: 'shifts.operate',
  inputSchema: closeShiftInputSchema,
  async run(context, { id, shiftId, counts, note }) {
    const { db } = context;
    const stored = await findDocument(db, id, ['shiftClose']);
    if (stored) return stored.document.counts;
    const opening = await getClosableOpening(context, shiftId);
    const closing = await postDocument(context, 'shiftClose', {
      id,
      // Two offline managers can both close a revoked device's shift.
      deduplicationKey: `shiftClose:${shiftId}`,
      closedShiftId: shiftId,
      cashRegisterId: opening.cashRegisterId,
      counts: await buildCashCounts(db, opening.cashRegisterId, counts),
      report: await buildShiftReport(db, opening),
      note,
    });
    return closing.counts;
  },
});
