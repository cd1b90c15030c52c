import { sortBy } from 'es-toolkit';
import {
  allocateBatches,
  parseQuantity,
  subtractBatches,
  type BatchIdentity,
  type IsoDate,
  type ResolvedLine,
} from '../../domain';
import { loadBatchesByItem, requireApproval, type CommandContext } from '../shared';

export interface SaleLine extends ResolvedLine {
  chosenBatch?: BatchIdentity | null;
}

/** Returns `lines` with their batch allocations. Selling expired stock or more than the stock needs approval. */
export async function allocateSaleLines(
  context: CommandContext,
  lines: readonly SaleLine[],
  { warehouseId, businessDate }: { warehouseId: string; businessDate: IsoDate },
): Promise<SaleLine[]> {
  const batchesByItem = await loadBatchesByItem(
    context.db,
    warehouseId,
    lines.map((line) => line.item.id),
  );
  const allocatedLines = lines.map((line, index) => ({ ...line, index }));
  const expiredItemNames = new Set<string>();
  const shortItemNames = new Set<string>();

  // Lines with a chosen batch go first, so that automatic allocation does not use up that batch.
  for (const line of sortBy(allocatedLines, [({ chosenBatch }) => (chosenBatch ? 0 : 1)])) {
    const quantityThousandths = parseQuantity(line.quantity, line.unit.factor, `lines.${line.index}.quantity`);
    if (line.item.isService) continue;
    const batches = batchesByItem.get(line.item.id) ?? [];
    const result = allocateBatches(batches, {
      quantityThousandths,
      saleDate: businessDate,
      chosenBatch: line.chosenBatch,
    });
    line.allocations = result.allocations;
    batchesByItem.set(line.item.id, subtractBatches(batches, result.allocations));
    if (result.includesExpired) expiredItemNames.add(line.item.name);
    if (result.shortfallThousandths > 0) shortItemNames.add(line.item.name);
  }

  if (shortItemNames.size > 0)
    requireApproval(context, 'insufficientStock', { itemNames: [...shortItemNames].join(' · ') });
  if (expiredItemNames.size > 0)
    requireApproval(context, 'expiredStock', { itemNames: [...expiredItemNames].join(' · ') });
  return allocatedLines;
}
