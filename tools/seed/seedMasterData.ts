import { appendCheckDigit, roundToIncrement, type Item, type Party } from '@retail/core/domain';
import {
  createId,
  defineCommand,
  type Command,
  type CommandContext,
  type Session,
} from '@retail/core/services/framework';
import { itemInputSchema, writeItem, type ItemInput } from '@retail/core/services/items';
import { partyInputSchema, writeParty, type PartyInput } from '@retail/core/services/parties';
import { range } from 'es-toolkit';
import type { z } from 'zod';
import { BRANDS, FAMILY_NAMES, FATHER_NAMES, GIVEN_NAMES, PRODUCTS, type Product } from './groceryCatalog';
import type { Random } from './random';
import type { ShopProfile } from './shopProfiles';

export interface SeededItem {
  item: Item;
  product: Product;
  supplier: Party;
}

export const CARTON_UNIT_ID = 'carton';
const FIRST_BARCODE_DIGITS = 628_100_000_000;

/** Runs the body of a save command for many inputs in one transaction. */
function defineBulkCommand<Schema extends z.ZodType, Result>(
  schema: Schema,
  write: (context: CommandContext, input: z.output<Schema>) => Promise<Result>,
): Command<z.input<Schema>[], Result[]> {
  return defineCommand({
    permission: 'settings.manage',
    inputSchema: schema.array(),
    async run(context, inputs) {
      const results: Result[] = [];
      for (const input of inputs) results.push(await write(context, input));
      return results;
    },
  });
}

function getCyclicElement<Element>(elements: readonly Element[], index: number): Element {
  return elements[Math.floor(index) % elements.length] as Element;
}

export function seedParties(
  session: Session,
  random: Random,
  profile: ShopProfile,
  partyCount: number,
): Promise<Party[]> {
  const inputs = range(partyCount).map((index): PartyInput => {
    const isSupplier = index % 10 === 0;
    const familyName = getCyclicElement(FAMILY_NAMES, index);
    return {
      id: createId(session.platform),
      type: isSupplier ? 'supplier' : 'customer',
      name: isSupplier
        ? `شركة ${getCyclicElement(BRANDS, index / 10)} - ${getCyclicElement(GIVEN_NAMES, index)} ${familyName}`
        : `${getCyclicElement(GIVEN_NAMES, index)} ${getCyclicElement(FATHER_NAMES, index)} ${familyName}`,
      currency: profile.hasForeignCustomers && !isSupplier && index % 3 === 1 ? 'USD' : 'IQD',
      priceTier: index % 7 === 0 ? 'wholesale' : 'retail',
      phone: `0770${random.nextInteger(1_000_000, 9_999_999)}`,
    };
  });
  return defineBulkCommand(partyInputSchema, writeParty)(session, inputs);
}

interface ItemSeedOptions {
  itemCount: number;
  suppliers: Party[];
  groupIdByName: Map<string, string>;
}

export async function seedItems(session: Session, random: Random, options: ItemSeedOptions): Promise<SeededItem[]> {
  const inputs = range(options.itemCount).map((index): ItemInput => {
    const product = getCyclicElement(PRODUCTS, index);
    const variantNumber = Math.floor(index / PRODUCTS.length / BRANDS.length);
    const price = roundToIncrement(Math.round((product.price * random.nextInteger(85, 130)) / 100), 250);
    return {
      id: createId(session.platform),
      name: `${product.name} ${getCyclicElement(BRANDS, index / PRODUCTS.length)}${variantNumber > 0 ? ` حجم ${variantNumber}` : ''}`,
      groupId: options.groupIdByName.get(product.groupName),
      baseUnitName: product.unitName,
      retailPrice: String(price),
      wholesalePrice: String((price * 9) / 10),
      cost: String(Math.round((price * random.nextInteger(70, 84)) / 100)),
      minimumStock: '3',
      barcodes: [appendCheckDigit(String(FIRST_BARCODE_DIGITS + index))],
      otherUnits:
        product.cartonSize > 1 ? [{ id: CARTON_UNIT_ID, name: 'كرتون', factor: String(product.cartonSize) }] : [],
    };
  });
  const items = await defineBulkCommand(itemInputSchema, writeItem)(session, inputs);
  return items.map((item, index) => ({
    item,
    product: getCyclicElement(PRODUCTS, index),
    supplier: getCyclicElement(options.suppliers, index / PRODUCTS.length),
  }));
}
