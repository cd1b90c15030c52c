import { z } from 'zod';
import type { Db } from '../../database';
import { batchQuantitySchema, idSchema, writeOffReasonSchema } from '../../domain';
import { AUTOSAVE_ID_PREFIX, defineCommand, findDocument, findLocalValue, saveLocalValue } from '../framework';

// Transfers and write-offs are outbound documents: they take chosen batches out of one warehouse.

const outboundTypeSchema = z.enum(['stockTransfer', 'writeOff']);
export type OutboundType = z.infer<typeof outboundTypeSchema>;

/** The form values of both types. Each posting command ignores the field of the other. */
const outboundDraftSchema = z.object({
  id: idSchema,
  warehouseId: idSchema,
  lines: z.array(
    z.object({ itemId: idSchema, itemName: z.string(), unitName: z.string(), batches: z.array(batchQuantitySchema) }),
  ),
  note: z.string(),
  reason: writeOffReasonSchema,
  targetWarehouseId: z.string(),
});
export type OutboundDraft = z.infer<typeof outboundDraftSchema>;
export type OutboundLine = OutboundDraft['lines'][number];

/** Keeps this device's unfinished form of `type` across process death. */
export const saveOutboundDraft = defineCommand({
  permission: 'stock.manage',
  inputSchema: z.object({ type: outboundTypeSchema, draft: outboundDraftSchema }),
  run: (context, { type, draft }) => saveLocalValue(context, AUTOSAVE_ID_PREFIX + type, draft),
});

/** Null once the draft is posted or has no lines. */
export async function findOutboundDraft(db: Db, type: OutboundType): Promise<OutboundDraft | null> {
  const draft = await findLocalValue(db, AUTOSAVE_ID_PREFIX + type, outboundDraftSchema);
  return draft && draft.lines.length > 0 && !(await findDocument(db, draft.id)) ? draft : null;
}
