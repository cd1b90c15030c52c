import { groupBy, isEqual } from 'es-toolkit';
import type { Db } from '../../database';
import type { Item } from '../../domain';
import { applySellingPrices } from '../../domain/purchases';
import { auditPriceChanges, checkPriceLimit } from '../items';
import {
  getMasterRecord,
  loadMasterRecords,
  requirePermission,
  saveMasterRecord,
  type CommandContext,
} from '../framework';
import type { ParsedPurchaseLine } from './purchaseInput';

async function checkSellingPriceLimits(db: Db, item: Item, line: ParsedPurchaseLine, lineIndex: number): Promise<void> {
  for (const [index, prices] of line.sellingPrices.entries()) {
    const currency = await getMasterRecord(db, 'currency', item.priceCurrency);
    for (const name of ['retailPrice', 'wholesalePrice'] as const)
      checkPriceLimit(prices[name], currency, `lines.${lineIndex}.sellingPrices.${index}.${name}`);
  }
}

/** Saves and audits the selling prices entered on a purchase's lines. */
export async function updateSellingPrices(
  context: CommandContext,
  lines: readonly ParsedPurchaseLine[],
): Promise<void> {
  const itemIds = lines.map((line) => line.itemId);
  const getItem = await loadMasterRecords(context.db, 'item', itemIds);
  for (const [index, line] of lines.entries())
    await checkSellingPriceLimits(context.db, getItem(line.itemId), line, index);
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
