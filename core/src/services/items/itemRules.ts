import { normalizeSearchText } from '@retail/common/text';
import { toSqlList, type Db } from '../../database';
import {
  BusinessRuleError,
  checkAmountLimit,
  formatQuantity,
  getBarcodeKey,
  parseQuantity,
  toMinorUnits,
  type CurrencyScale,
  type Item,
} from '../../domain';
import { requireConfirmation, type CommandContext } from '../framework';

/** The path in `ItemInput` of a field of `units[unitIndex]`. */
function getUnitFieldPath(unitIndex: number, fieldName: string): string {
  return unitIndex === 0 ? fieldName : `otherUnits.${unitIndex - 1}.${fieldName}`;
}

export function checkPriceLimit(price: string | null, currency: CurrencyScale, field: string): void {
  checkAmountLimit(toMinorUnits(price ?? 0, currency), field);
}

export function requireValidUnits(units: Item['units'], priceCurrency: CurrencyScale): void {
  const names = units.map((unit) => normalizeSearchText(unit.name));
  for (const [unitIndex, unit] of units.entries()) {
    const getPath = (fieldName: string): string => getUnitFieldPath(unitIndex, fieldName);
    if (names.indexOf(normalizeSearchText(unit.name)) < unitIndex) {
      throw new BusinessRuleError('unitNameRepeated', {}, getPath('name'));
    }
    if (unitIndex > 0 && parseQuantity('1', unit.factor, getPath('factor')) === 1000) {
      throw new BusinessRuleError('unitFactorIsOne', {}, getPath('factor'));
    }
    checkPriceLimit(unit.retailPrice, priceCurrency, getPath('retailPrice'));
    checkPriceLimit(unit.wholesalePrice, priceCurrency, getPath('wholesalePrice'));
  }
}

export async function requireUniqueBarcodes(db: Db, itemId: string, units: Item['units']): Promise<void> {
  const usedKeys = new Set<string>();
  for (const [unitIndex, unit] of units.entries()) {
    const field = getUnitFieldPath(unitIndex, 'barcodes');
    const keys = unit.barcodes.map(getBarcodeKey);
    if (keys.some((key) => usedKeys.has(key))) throw new BusinessRuleError('barcodeRepeated', {}, field);
    for (const key of keys) usedKeys.add(key);
    const otherItem = await db
      .selectFrom('item_barcodes')
      .innerJoin('items', 'items.id', 'itemId')
      .select('name')
      .where('barcodeKey', 'in', toSqlList(keys))
      .where('itemId', '<>', itemId)
      .executeTakeFirst();
    if (otherItem) throw new BusinessRuleError('barcodeInUse', { itemName: otherItem.name }, field);
  }
}

/**
 * Asks when the base unit of a stocked item is renamed and a unit is added. The user probably means a smaller base unit
 * ("carton" becomes "piece"), but the stock keeps its number: 5 cartons become 5 pieces.
 */
export async function confirmBaseUnitChange(
  context: CommandContext,
  previous: Item,
  units: Item['units'],
): Promise<void> {
  const oldUnitName = previous.units[0].name;
  const newUnitName = units[0].name;
  if (oldUnitName === newUnitName || units.length <= previous.units.length) return;
  const balance = await context.db
    .selectFrom('item_balances')
    .select('balanceThousandths')
    .where('itemId', '=', previous.id)
    .executeTakeFirst();
  if (!balance?.balanceThousandths) return;
  const quantity = formatQuantity(balance.balanceThousandths);
  requireConfirmation(context, 'baseUnitChanged', { quantity, oldUnitName, newUnitName });
}
