import { groupBy, isEqual } from 'es-toolkit';
import type { Item, ItemUnit } from '../../domain';
import { auditPriceChanges } from '../items';
import { requirePermission, saveMasterRecord, type CommandContext, type RecordLookup } from '../shared';
import type { ParsedPurchaseLine } from './purchaseInput';

function applyPrices(unit: ItemUnit, sellingPrices: ParsedPurchaseLine['sellingPrices']): ItemUnit {
  const updatedUnit = { ...unit };
  for (const prices of sellingPrices.filter(({ unitId }) => unitId === unit.id)) {
    updatedUnit.retailPrice = prices.retailPrice ?? updatedUnit.retailPrice;
    updatedUnit.wholesalePrice = prices.wholesalePrice ?? updatedUnit.wholesalePrice;
  }
  return updatedUnit;
}

/** Saves and audits the selling prices entered on a purchase's lines. Of two lines of one item, the later one wins. */
export async function updateSellingPrices(
  context: CommandContext,
  lines: readonly ParsedPurchaseLine[],
  getItem: RecordLookup<'item'>,
): Promise<void> {
  for (const [itemId, itemLines] of Object.entries(groupBy(lines, (line) => line.itemId))) {
    const item = getItem(itemId);
    const sellingPrices = itemLines.flatMap((line) => line.sellingPrices);
    const units = item.units.map((unit) => applyPrices(unit, sellingPrices)) as Item['units'];
    if (isEqual(units, item.units)) continue;
    requirePermission(context.user, 'items.manage');
    await auditPriceChanges(context, item, await saveMasterRecord(context, 'item', { ...item, units }));
  }
}
