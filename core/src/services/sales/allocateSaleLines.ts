import { compact, groupBy, sumBy, uniqBy } from 'es-toolkit';
import {
  BusinessRuleError,
  isTrackedBatch,
  mergeBatches,
  subtractBatches,
  sumQuantities,
  type BatchQuantity,
  type RefusalFigure,
} from '../../domain';
import { allocateItemLines, keepOriginalBatches, listOriginalBatches } from '../../domain/sales';
import { loadBatchesByItem, loadStoppedLots } from '../batches';
import { buildQuantityFigure, listExpiryFigures, type CommandContext } from '../framework';
import type { InvoiceContext } from '../invoices';
import type { SaleLine } from './priceSale';
import { requireLineApproval } from './saleApprovals';

interface LineShortfall {
  line: SaleLine;
  shortfallThousandths: number;
}

/** For each item that is short, the stock that its lines could take, and what the sale leaves of that. */
function listShortfallFigures(results: readonly LineShortfall[]): RefusalFigure[] {
  const shortResults = results.filter((result) => result.shortfallThousandths > 0);
  return uniqBy(shortResults, ({ line }) => line.item.id).map(({ line: { item } }) => {
    const itemResults = results.filter(({ line }) => line.item.id === item.id);
    const shortfall = sumBy(itemResults, (result) => result.shortfallThousandths);
    const before = sumBy(itemResults, ({ line }) => line.quantityThousandths) - shortfall;
    return buildQuantityFigure('stock', item.units[0].name, { name: item.name, before, value: -shortfall });
  });
}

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
    const originalBatches = listOriginalBatches(original, { itemId, warehouseId });
    const entries = keepOriginalBatches(originalBatches, itemLines);
    for (const { line, keptBatches } of entries) allocations[line.index] = keptBatches;
    const keptBatches = entries.flatMap((entry) => entry.keptBatches);
    const itemResults = allocateItemLines(
      subtractBatches(batchesByItem.get(itemId) ?? [], keptBatches),
      entries.map(({ line }) => line).filter((line) => line.quantityThousandths > 0),
      { saleDate: businessDate, stoppedLots: stoppedLotsByItem[itemId] },
    );
    // Naming the lot of goods that the original sold without one takes no more stock.
    const unnamedBatches = subtractBatches(originalBatches, keptBatches).filter((batch) => !isTrackedBatch(batch));
    const isCovered = sumBy(itemResults, (result) => result.shortfallThousandths) <= sumQuantities(unnamedBatches);
    return isCovered ? itemResults.map((result) => ({ ...result, shortfallThousandths: 0 })) : itemResults;
  });
  for (const { line, stoppedLotNumber } of results) {
    if (stoppedLotNumber)
      throw new BusinessRuleError('lotStopped', { itemName: line.item.name, lotNumber: stoppedLotNumber });
  }

  const expiredResults = results.filter((result) => result.includesExpired);
  const shortLines = results.filter((result) => result.shortfallThousandths > 0).map((result) => result.line);
  const expiredLines = expiredResults.map((result) => result.line);
  const expiryFigures = expiredResults.flatMap(({ line, allocations }) =>
    listExpiryFigures(line.item.name, compact([line.chosenBatch, ...allocations]), businessDate),
  );
  requireLineApproval(context, 'insufficientStock', shortLines, listShortfallFigures(results));
  requireLineApproval(context, 'expiredStock', expiredLines, expiryFigures);

  for (const { line, allocations: newBatches } of results)
    allocations[line.index] = mergeBatches([...(allocations[line.index] ?? []), ...newBatches]);
  return allocations;
}
