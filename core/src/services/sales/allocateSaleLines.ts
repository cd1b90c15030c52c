import { groupBy } from 'es-toolkit';
import { BusinessRuleError, type BatchQuantity, type IsoDate } from '../../domain';
import { allocateItemLines } from '../../domain/sales';
import { loadBatchesByItem, loadStoppedLots } from '../batches';
import type { CommandContext } from '../framework';
import type { SaleLine } from './priceSale';
import { requireLineApproval } from './saleApprovals';

/** Returns each line's batch allocations. Refuses a stopped lot. Expired stock or more than the stock needs approval. */
export async function allocateSaleLines(
  context: CommandContext,
  lines: readonly SaleLine[],
  { warehouseId, businessDate }: { warehouseId: string; businessDate: IsoDate },
): Promise<BatchQuantity[][]> {
  const stockedLines = lines.filter((line) => !line.item.isService);
  const linesByItem = groupBy(stockedLines, (line) => line.item.id);
  const batchesByItem = await loadBatchesByItem(context.db, warehouseId, Object.keys(linesByItem));
  const stoppedLotsByItem = await loadStoppedLots(context.db);
  const results = Object.entries(linesByItem).flatMap(([itemId, itemLines]) =>
    allocateItemLines(batchesByItem.get(itemId) ?? [], itemLines, {
      saleDate: businessDate,
      stoppedLots: stoppedLotsByItem[itemId],
    }),
  );
  for (const { line, stoppedLotNumber } of results) {
    if (stoppedLotNumber)
      throw new BusinessRuleError('lotStopped', { itemName: line.item.name, lotNumber: stoppedLotNumber });
  }

  const shortLines = results.filter((result) => result.shortfallThousandths > 0).map((result) => result.line);
  const expiredLines = results.filter((result) => result.includesExpired).map((result) => result.line);
  requireLineApproval(context, 'insufficientStock', shortLines);
  requireLineApproval(context, 'expiredStock', expiredLines);

  const allocationsByLine = new Map(results.map(({ line, allocations }) => [line, allocations]));
  return lines.map((line) => allocationsByLine.get(line) ?? []);
}
