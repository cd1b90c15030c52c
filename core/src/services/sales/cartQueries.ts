import type { Db } from '../../database';
import { getToday } from '../../domain';
import { buildReissue, copyInvoiceToCart, storedCartSchema, type Cart } from '../../domain/sales';
import {
  createId,
  defineQuery,
  findDocument,
  findShiftRefusal,
  getMasterRecord,
  getVisibleDocument,
  type StoredDocument,
} from '../framework';
import { isSaleHeld } from './heldSales';
import { loadCart } from './loadCart';
import { findConversionRefusal, convertToShopVatBasis } from './quotes';

/**
 * Returns the cart of an autosave, or null if it was posted or held just before the process ended. Posting a cart
 * under a used ID would return the earlier document and lose the new sale.
 */
export const restoreCart = defineQuery({
  permission: 'sales.create',
  async run(context, autosave: unknown): Promise<Cart | null> {
    const { data: stored } = storedCartSchema.safeParse(autosave);
    if (!stored || (await findDocument(context.db, stored.id)) || (await isSaleHeld(context.db, stored.id)))
      return null;
    return loadCart(context, stored);
  },
});

/** The quote that a cart made from `document` converts. Throws for an effective quote that is already converted. */
async function findCartQuote(db: Db, { document, status }: StoredDocument<'sale' | 'quote'>): Promise<Cart['quote']> {
  // A sale's `source` is the quote that it converted, which can be converted again once the sale is voided.
  const quote = document.type === 'quote' ? document : document.source;
  if (!quote) return null;
  const refusal = await findConversionRefusal(db, quote.id);
  if (!refusal) return { id: quote.id, number: quote.number };
  if (document.type === 'quote' && status === 'effective') throw refusal;
  return null;
}

/** A new cart that converts a quote, or copies a sale or a voided quote. */
export const getCartFromDocument = defineQuery({
  permission: 'sales.create',
  async run(context, documentId: string): Promise<Cart> {
    const { db, platform } = context;
    const stored = await getVisibleDocument(context, documentId, ['sale', 'quote']);
    const { document, status } = stored;
    const quote = await findCartQuote(db, stored);
    const currency = await getMasterRecord(db, 'currency', document.currency);
    const reissue = document.type === 'sale' && status === 'voided' ? buildReissue(document) : undefined;
    // A void cancels a sale on its own date, so its replacement belongs to that date too.
    const businessDate = reissue && document.businessDate < getToday(platform.clock) ? document.businessDate : null;
    const fields = { id: createId(platform), quote, businessDate, reissue };
    return loadCart(context, copyInvoiceToCart(await convertToShopVatBasis(db, document), currency, fields));
  },
});

/** True if the user must open a shift before taking cash. */
export const checkShiftRequired = defineQuery({
  permission: 'sales.create',
  run: async (context) => (await findShiftRefusal(context)) !== null,
});
