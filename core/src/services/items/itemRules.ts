import { foldSearchText, normalizeSearchText } from '@retail/common/text';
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

export function isSameName(a: string, b: string): boolean {
  return normalizeSearchText(a) === normalizeSearchText(b);
}

export function checkPriceLimit(price: string | null, currency: CurrencyScale, field: string): void {
  checkAmountLimit(toMinorUnits(price ?? 0, currency), field);
}

export function requireValidUnits(
  units: Item['units'],
  priceCurrency: CurrencyScale,
  getFieldPath = getUnitFieldPath,
): void {
  const names = units.map((unit) => normalizeSearchText(unit.name));
  for (const [unitIndex, unit] of units.entries()) {
    const getPath = (fieldName: string): string => getFieldPath(unitIndex, fieldName);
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
 * The stock is a number of base units, so another name for that unit changes what the stock is: 4 boxes would become 4
 * strips. Refuses to swap it with another unit, and asks before any other change of its name.
 */
export async function checkBaseUnitName(context: CommandContext, previous: Item, units: Item['units']): Promise<void> {
  const oldUnitName = previous.units[0].name;
  const newUnitName = units[0].name;
  if (isSameName(oldUnitName, newUnitName)) return;
  const balance = await context.db
    .selectFrom('item_balances')
    .select('balanceThousandths')
    .where('itemId', '=', previous.id)
    .executeTakeFirst();
  if (!balance) return;
  const parameters = { quantity: formatQuantity(balance.balanceThousandths), oldUnitName, newUnitName };
  const isSwap =
    units.some(({ name }) => isSameName(name, oldUnitName)) ||
    previous.units.some(({ name }) => isSameName(name, newUnitName));
  if (isSwap) throw new BusinessRuleError('baseUnitSwapped', parameters, 'baseUnitName');
  requireConfirmation(context, 'baseUnitChanged', parameters);
}

/** Asks before `item` takes a name that another item has. */
export async function confirmRepeatedItemName(context: CommandContext, id: string, name: string): Promise<void> {
  const otherItem = await context.db
    .selectFrom('items')
    .select(['name', 'isActive'])
    .where('searchText', '=', foldSearchText(name))
    .where('isDeleted', '=', 0)
    .where('id', '<>', id)
    .executeTakeFirst();
  if (!otherItem) return;
  requireConfirmation(context, otherItem.isActive ? 'itemNameRepeated' : 'inactiveItemNameRepeated', {
    itemName: otherItem.name,
  });
}
