import { z } from 'zod';
import type { Db } from '../../database';
import { BusinessRuleError, idSchema, type MasterRecordOf } from '../../domain';
import { getKeptId, getMasterRecord } from '../framework';

export const mergeInputSchema = z.object({
  id: idSchema,
  /** The duplicate. */
  sourceId: idSchema,
  /** The record that is kept. */
  targetId: idSchema,
});
export type MergePair = Omit<z.infer<typeof mergeInputSchema>, 'id'>;

/** Refuses a record that another device has merged away since the user chose it, and a deleted target. */
export async function loadMergedPair<Kind extends 'party' | 'item'>(
  db: Db,
  kind: Kind,
  { sourceId, targetId }: MergePair,
): Promise<Record<'source' | 'target', MasterRecordOf<Kind>>> {
  if (sourceId === targetId) throw new BusinessRuleError('mergeWithItself');
  const source: MasterRecordOf<'party' | 'item'> = await getMasterRecord(db, kind, sourceId);
  const target: MasterRecordOf<'party' | 'item'> = await getMasterRecord(db, kind, targetId);
  for (const { id, name } of [source, target]) {
    if ((await getKeptId(db, id)) !== id) throw new BusinessRuleError('alreadyMerged', { name });
  }
  if (target.isDeleted) throw new BusinessRuleError('mergeTargetDeleted', { name: target.name });
  return { source, target } as Record<'source' | 'target', MasterRecordOf<Kind>>;
}
