import Big from 'big.js';
import { isEqual, omit } from 'es-toolkit';
import type { BatchIdentity } from '../batches';
import { BusinessRuleError } from '../errors';
import { applyOriginalItem, MAX_INVOICE_LINE_COUNT, type Invoice, type SellingPriceContext } from '../invoices';
import { getItemUnit, type Item, type ItemUnit } from '../masterData';
import type { StoredCart, StoredCartLine } from './storedCart';

// Every function returns unchanged lines by reference, so that React does not render their rows again.

export interface CartLine extends Omit<StoredCartLine, 'itemId' | 'unitId' | 'unitFactor'> {
  /** Unique within the cart. */
  key: number;
  item: Item;
  unit: ItemUnit;
}

/** A document that a cart posts. */
export type CartDocument = Extract<Invoice, { type: 'sale' | 'quote' }>;

export interface Cart extends Omit<StoredCart, 'lines' | 'reissue'> {
  /** The most recently added line is last. */
  lines: CartLine[];
  /** The document that the cart corrects. */
  original?: CartDocument;
}

export interface CartAddition {
  item: Item;
  unitId: string;
  batch?: BatchIdentity | null;
  /** Defaults to one. */
  quantity?: string | null;
}

/** The shop settings that a cart's amounts depend on. */
export interface CartSettings extends Pick<SellingPriceContext, 'getCurrency'> {
  baseCurrency: string;
  vatRate: string;
  pricesIncludeVat: boolean;
}

export function createCart(id: string, currency: string): Cart {
  return {
    id,
    lines: [],
    party: null,
    priceTier: 'retail',
    currency,
    warehouseId: null,
    businessDate: null,
    discount: null,
    note: '',
    quote: null,
  };
}

/** Creates a line with a `quantity` of 0 and a key that is unique in `cart`. It does not add the line. */
export function createCartLine(cart: Cart, { unitId, batch, ...addition }: CartAddition): CartLine {
  const item = applyOriginalItem(addition.item, cart.original);
  return {
    key: Math.max(-1, ...cart.lines.map(({ key }) => key)) + 1,
    item,
    unit: getItemUnit(item, unitId),
    quantity: '0',
    customPrice: null,
    discount: null,
    chosenBatch: batch ? { lotNumber: batch.lotNumber, expiryDate: batch.expiryDate } : null,
  };
}

/** Appends `line`, and removes any existing line with the same `key`. */
export function appendCartLine(cart: Cart, line: CartLine): Cart {
  const otherLines = cart.lines.filter(({ key }) => key !== line.key);
  if (otherLines.length >= MAX_INVOICE_LINE_COUNT) throw new BusinessRuleError('tooManyLines');
  return { ...cart, lines: [...otherLines, line] };
}

/** Increments the line with the same item, unit and batch, or creates one, and moves it to the end. */
export function addCartLine(cart: Cart, addition: CartAddition): Cart {
  const newLine = createCartLine(cart, addition);
  const line =
    cart.lines.find(
      ({ item, unit, chosenBatch }) =>
        item.id === newLine.item.id && unit.id === newLine.unit.id && isEqual(chosenBatch, newLine.chosenBatch),
    ) ?? newLine;
  return appendCartLine(cart, { ...line, quantity: new Big(line.quantity).plus(addition.quantity ?? 1).toFixed() });
}

export function replaceCartLine(cart: Cart, newLine: CartLine): Cart {
  return { ...cart, lines: cart.lines.map((line) => (line.key === newLine.key ? newLine : line)) };
}

/**
 * Removing the only line also clears the discount and date, so that the next sale does not inherit them. A cart that
 * converts or corrects a document keeps them, since the user is replacing that line.
 */
export function removeCartLine(cart: Cart, key: number): Cart {
  const lines = cart.lines.filter((line) => line.key !== key);
  const isAbandoned = lines.length === 0 && !cart.quote && !cart.original;
  return isAbandoned ? { ...cart, lines, discount: null, businessDate: null } : { ...cart, lines };
}

/** Removes the line when its quantity would not stay above zero. */
export function stepCartLine(cart: Cart, key: number, step: 1 | -1): Cart {
  const line = cart.lines.find((candidate) => candidate.key === key);
  if (!line) return cart;
  const quantity = new Big(line.quantity).plus(step);
  return quantity.gt(0) ? replaceCartLine(cart, { ...line, quantity: quantity.toFixed() }) : removeCartLine(cart, key);
}

/** The quantity of an item over all its lines, in base units. */
export function getCartBaseQuantity(cart: Cart, itemId: string): string {
  return cart.lines
    .filter((line) => line.item.id === itemId)
    .reduce((sum, line) => sum.plus(new Big(line.quantity).times(line.unit.factor)), new Big(0))
    .toFixed();
}

export function canDecrementQuantity(line: CartLine): boolean {
  return new Big(line.quantity).gt(1);
}

function toStoredLine({ item, unit, quantity, customPrice, discount, chosenBatch }: CartLine): StoredCartLine {
  return { itemId: item.id, unitId: unit.id, unitFactor: unit.factor, quantity, customPrice, discount, chosenBatch };
}

/** A line whose unit was removed from the item becomes the same quantity in base units, at the list price. */
function fromStoredLine(stored: StoredCartLine, item: Item, key: number): CartLine {
  const { unitId, unitFactor, quantity, customPrice, discount, chosenBatch } = stored;
  const line = { key, item, discount, chosenBatch };
  const unit = item.units.find(({ id }) => id === unitId);
  if (unit) return { ...line, unit, quantity, customPrice };
  return { ...line, unit: item.units[0], quantity: new Big(quantity).times(unitFactor).toFixed(), customPrice: null };
}

export function toStoredCart({ original, ...cart }: Cart): StoredCart {
  return { ...cart, lines: cart.lines.map(toStoredLine), reissue: original && { saleId: original.id } };
}

/** `original` is the document of `stored.reissue`. */
export function fromStoredCart(stored: StoredCart, getItem: (itemId: string) => Item, original?: CartDocument): Cart {
  const lines = stored.lines.map((line, index) =>
    fromStoredLine(line, applyOriginalItem(getItem(line.itemId), original), index),
  );
  return { ...omit(stored, ['reissue']), lines, original };
}

/** Replaces the items that have changed since they were added. Returns `cart` itself when none has. */
export function refreshCartItems(cart: Cart, items: readonly Item[]): Cart {
  const itemById = new Map(items.map((item) => [item.id, applyOriginalItem(item, cart.original)]));
  const lines = cart.lines.map((line) => {
    const item = itemById.get(line.item.id) ?? line.item;
    return isEqual(item, line.item) ? line : fromStoredLine(toStoredLine(line), item, line.key);
  });
  return lines.every((line, index) => line === cart.lines[index]) ? cart : { ...cart, lines };
}
