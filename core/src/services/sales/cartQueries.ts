import type { Db } from '../../database';
import { copyInvoiceToCart, storedCartSchema, type Cart } from '../../domain/sales';
import {
  createId,
  defineQuery,
  findDocument,
  findShiftRefusal,
  getMasterRecord,
  getVisibleDocument,
  type StoredDocument,
} from '../framework';
import { restateDocument } from '../items';
import { isSaleHeld } from './heldSales';
import { loadCart } from './loadCart';
import { findConversionRefusal, getConvertibleQuote } from './quotes';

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

/** A new cart that converts a quote. */
export const getQuoteCart = defineQuery({
  permission: 'sales.create',
  async run(context, quoteId: string): Promise<Cart> {
    const { db, platform } = context;
    await getVisibleDocument(context, quoteId, ['quote']);
    const quote = await getConvertibleQuote(db, quoteId);
    const fields = { id: createId(platform), quote: { id: quote.id, number: quote.number }, businessDate: null };
    return loadCart(context, copyInvoiceToCart(quote, await getMasterRecord(db, 'currency', quote.currency), fields));
  },
});

/** The quote that `sale` converted. Null if another sale has converted it since the void of `sale`. */
async function findConvertedQuote(
  db: Db,
  { document, status }: StoredDocument<'sale' | 'quote'>,
): Promise<Cart['quote']> {
  const { source } = document;
  if (!source || (status === 'voided' && (await findConversionRefusal(db, source.id)))) return null;
  return { id: source.id, number: source.number };
}

/** A cart that would post a sale or a quote again as it is. `correctDocument` posts it. */
export const getCorrectionCart = defineQuery({
  permission: 'sales.create',
  async run(context, documentId: string): Promise<Cart> {
    const { db, platform } = context;
    const stored = await getVisibleDocument(context, documentId, ['sale', 'quote']);
    const document = await restateDocument(db, stored.document);
    const cart = copyInvoiceToCart(document, await getMasterRecord(db, 'currency', document.currency), {
      id: createId(platform),
      quote: await findConvertedQuote(db, stored),
      businessDate: document.businessDate,
      reissue: { saleId: document.id },
    });
    return loadCart(context, cart);
  },
});

/** True if the user must open a shift before selling. */
export const checkShiftRequired = defineQuery({
  permission: 'sales.create',
  run: async (context) => (await findShiftRefusal(context)) !== null,
});
