import { sortBy } from 'es-toolkit';
import { allocateBatches, subtractBatches, type BatchQuantity, type IsoDate } from '../../domain';
import { loadBatchesByItem, type CommandContext } from '../shared';
import type { SaleLine } from './priceSale';
import { requireLineApproval } from './saleApprovals';

/** Returns each line's batch allocations. Selling expired stock or more than the stock needs approval. */
export async function allocateSaleLines(
  context: CommandContext,
  lines: readonly SaleLine[],
  { warehouseId, businessDate }: { warehouseId: string; businessDate: IsoDate },
): Promise<BatchQuantity[][]> {
  const stockedLines = lines.filter((line) => !line.item.isService);
  const itemIds = stockedLines.map((line) => line.item.id);
  const batchesByItem = await loadBatchesByItem(context.db, warehouseId, itemIds);
  const allocationsByLine = new Map<SaleLine, BatchQuantity[]>();
  const expiredLines: SaleLine[] = [];
  const shortLines: SaleLine[] = [];

  // Lines with a chosen batch go first, so that automatic allocation does not use up that batch.
  for (const line of sortBy(stockedLines, [({ chosenBatch }) => (chosenBatch ? 0 : 1)])) {
    const { item, quantityThousandths, chosenBatch } = line;
    const batches = batchesByItem.get(item.id) ?? [];
    const result = allocateBatches(batches, { quantityThousandths, saleDate: businessDate, chosenBatch });
    allocationsByLine.set(line, result.allocations);
    batchesByItem.set(item.id, subtractBatches(batches, result.allocations));
    if (result.includesExpired) expiredLines.push(line);
    if (result.shortfallThousandths > 0) shortLines.push(line);
  }

  requireLineApproval(context, 'insufficientStock', shortLines);
  requireLineApproval(context, 'expiredStock', expiredLines);
  return lines.map((line) => allocationsByLine.get(line) ?? []);
}
