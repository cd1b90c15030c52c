import { sortBy } from 'es-toolkit';
import { z } from 'zod';
import type { Db } from '../../database';
import { idSchema } from '../../domain';
import { storedCartSchema, type Cart } from '../../domain/sales';
import {
  defineCommand,
  defineQuery,
  findDocument,
  findLocalValue,
  HELD_SALE_ID_PREFIX,
  listLocalValues,
  removeLocalValue,
  saveLocalValue,
} from '../framework';
import { loadCart } from './loadCart';

const storedHeldSaleSchema = z.object({ cart: storedCartSchema, heldAt: z.int(), userName: z.string() });

export interface HeldSale extends Omit<z.infer<typeof storedHeldSaleSchema>, 'cart'> {
  cart: Cart;
}

export async function isSaleHeld(db: Db, cartId: string): Promise<boolean> {
  return (await findLocalValue(db, HELD_SALE_ID_PREFIX + cartId, z.unknown())) !== null;
}

/** A held sale takes no number and reserves no stock. Any seller on this device can resume it. */
export const holdSale = defineCommand({
  permission: 'sales.create',
  inputSchema: storedCartSchema,
  run(context, cart) {
    const heldSale = { cart, heldAt: context.platform.clock.now(), userName: context.user.name };
    return saveLocalValue(context, HELD_SALE_ID_PREFIX + cart.id, heldSale);
  },
});

export const removeHeldSale = defineCommand({
  permission: 'sales.create',
  inputSchema: idSchema,
  run: (context, cartId) => removeLocalValue(context, HELD_SALE_ID_PREFIX + cartId),
});

/** Oldest first. */
export const listHeldSales = defineQuery({
  permission: 'sales.create',
  async run(context): Promise<HeldSale[]> {
    const heldSales: HeldSale[] = [];
    for (const stored of await listLocalValues(context.db, HELD_SALE_ID_PREFIX, storedHeldSaleSchema)) {
      const isPosted = (await findDocument(context.db, stored.cart.id)) !== null;
      if (!isPosted) heldSales.push({ ...stored, cart: await loadCart(context, stored.cart) });
    }
    return sortBy(heldSales, ['heldAt']);
  },
});
