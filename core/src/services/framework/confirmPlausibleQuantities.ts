import { formatQuantity, sumQuantities, type StockMove } from '../../domain';
import { requireConfirmation } from './authorization';
import type { CommandContext } from './context';
import { getMasterRecord } from './masterData';

/** A million base units. A barcode has eight digits or more, of which the first can be 0. */
const MIN_LARGE_QUANTITY_THOUSANDTHS = 10 ** 9;
/** A shop that counts an item in grams is not asked about a quantity up to this multiple of its stock. */
const MAX_PLAUSIBLE_STOCK_MULTIPLE = 10;

export function isLargeQuantity(quantityThousandths: number): boolean {
  return Math.abs(quantityThousandths) >= MIN_LARGE_QUANTITY_THOUSANDTHS;
}

/** Requires a confirmation of a quantity that is probably a barcode. Call it before the quantity is in stock. */
export async function confirmPlausibleQuantity(
  context: CommandContext,
  itemId: string,
  quantityThousandths: number,
): Promise<void> {
  if (!isLargeQuantity(quantityThousandths)) return;
  const { db } = context;
  const balance = await db
    .selectFrom('item_balances')
    .select('balanceThousandths')
    .where('itemId', '=', itemId)
    .executeTakeFirst();
  if (quantityThousandths <= (balance?.balanceThousandths ?? 0) * MAX_PLAUSIBLE_STOCK_MULTIPLE) return;
  const { name, units } = await getMasterRecord(db, 'item', itemId);
  const quantity = formatQuantity(quantityThousandths);
  requireConfirmation(context, 'quantityImplausible', { itemName: name, quantity, unitName: units[0].name });
}

/** Skips the moves of a count, whose lines are confirmed as they are entered. */
export async function confirmPlausibleQuantities(context: CommandContext, moves: readonly StockMove[]): Promise<void> {
  for (const { kind, itemId, quantityThousandths, countedBatches } of moves) {
    if (kind === 'count') continue;
    const enteredThousandths = countedBatches ? sumQuantities(countedBatches) : Math.abs(quantityThousandths);
    await confirmPlausibleQuantity(context, itemId, enteredThousandths);
  }
}
