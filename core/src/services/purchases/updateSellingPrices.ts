import { groupBy, isEqual } from 'es-toolkit';
import { applySellingPrices } from '../../domain/purchases';
import { auditPriceChanges } from '../items';
import { requirePermission, saveMasterRecord, type CommandContext, type RecordLookup } from '../shared';
import type { ParsedPurchaseLine } from './purchaseInput';

/** Saves and audits the selling prices entered on a purchase's lines. */
export async function updateSellingPrices(
  context: CommandContext,
  lines: readonly ParsedPurchaseLine[],
  getItem: RecordLookup<'item'>,
): Promise<void> {
  for (const [itemId, itemLines] of Object.entries(groupBy(lines, (line) => line.itemId))) {
    const item = getItem(itemId);
    const repricedItem = applySellingPrices(
      item,
      itemLines.flatMap((line) => line.sellingPrices),
    );
    if (isEqual(repricedItem, item)) continue;
    requirePermission(context.user, 'items.manage');
    await auditPriceChanges(context, item, await saveMasterRecord(context, 'item', repricedItem));
  }
}
