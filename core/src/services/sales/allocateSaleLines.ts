import { groupBy } from 'es-toolkit';
import { BusinessRuleError, mergeBatches, subtractBatches, type BatchQuantity } from '../../domain';
import { allocateItemLines, keepOriginalBatches, listOriginalBatches } from '../../domain/sales';
import { loadBatchesByItem, loadStoppedLots } from '../batches';
import type { CommandContext } from '../framework';
import type { InvoiceContext } from '../invoices';
import type { SaleLine } from './priceSale';
import { requireLineApproval } from './saleApprovals';

/**
 * Returns each line's batch allocations. Refuses a stopped lot. Expired stock or more than the stock needs approval. In a
 * correction, this applies only to what a line takes beyond the original's batches.
 */
export async function allocateSaleLines(
  context: CommandContext,
  lines: readonly SaleLine[],
  { fields: { warehouseId, businessDate }, original }: InvoiceContext,
): Promise<BatchQuantity[][]> {
  const stockedLines = lines.map((line, index) => ({ ...line, index })).filter((line) => !line.item.isService);
  const linesByItem = groupBy(stockedLines, (line) => line.item.id);
  const batchesByItem = await loadBatchesByItem(context.db, warehouseId, Object.keys(linesByItem));
  const stoppedLotsByItem = await loadStoppedLots(context.db);
  const allocations = lines.map((): BatchQuantity[] => []);
  const results = Object.entries(linesByItem).flatMap(([itemId, itemLines]) => {
    const entries = keepOriginalBatches(listOriginalBatches(original, { itemId, warehouseId }), itemLines);
    for (const { line, keptBatches } of entries) allocations[line.index] = keptBatches;
    const keptBatches = entries.flatMap((entry) => entry.keptBatches);
    return allocateItemLines(
      subtractBatches(batchesByItem.get(itemId) ?? [], keptBatches),
      entries.map(({ line }) => line).filter((line) => line.quantityThousandths > 0),
      { saleDate: businessDate, stoppedLots: stoppedLotsByItem[itemId] },
    );
  });
  for (const { line, stoppedLotNumber } of results) {
    if (stoppedLotNumber)
      throw new BusinessRuleError('lotStopped', { itemName: line.item.name, lotNumber: stoppedLotNumber });
  }

  const shortLines = results.filter((result) => result.shortfallThousandths > 0).map((result) => result.line);
  const expiredLines = results.filter((result) => result.includesExpired).map((result) => result.line);
  requireLineApproval(context, 'insufficientStock', shortLines);
  requireLineApproval(context, 'expiredStock', expiredLines);

  for (const { line, allocations: newBatches } of results)
    allocations[line.index] = mergeBatches([...(allocations[line.index] ?? []), ...newBatches]);
  return allocations;
}
