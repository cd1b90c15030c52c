import { BusinessRuleError, getToday } from '../../domain';
import { buildReissue, copyInvoiceToCart, storedCartSchema, type Cart } from '../../domain/sales';
import {
  createId,
  defineQuery,
  findDocument,
  getMasterRecord,
  getVisibleDocument,
  requireCashierShift,
} from '../framework';
import { isSaleHeld } from './heldSales';
import { loadCart } from './loadCart';
import { findConversionRefusal, restateForShop } from './quotes';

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

/** A new cart that converts a quote, or copies a sale or a voided quote. */
export const getCartFromDocument = defineQuery({
  permission: 'sales.create',
  async run(context, documentId: string): Promise<Cart> {
    const { db, platform } = context;
    const { document, status } = await getVisibleDocument(context, documentId, ['sale', 'quote']);
    // The copy of a voided sale converts that sale's quote again.
    const source = document.type === 'quote' ? document : document.source;
    const refusal = source && (await findConversionRefusal(db, source.id));
    if (refusal && document.type === 'quote' && status === 'effective') throw refusal;

    const quote = source && !refusal ? { id: source.id, number: source.number } : null;
    const currency = await getMasterRecord(db, 'currency', document.currency);
    const reissue = document.type === 'sale' && status === 'voided' ? buildReissue(document) : undefined;
    // A void cancels a sale on its own date, so its replacement belongs to that date too.
    const businessDate = reissue && document.businessDate < getToday(platform.clock) ? document.businessDate : null;
    const fields = { id: createId(platform), quote, businessDate, reissue };
    return loadCart(context, copyInvoiceToCart(await restateForShop(db, document), currency, fields));
  },
});

/** True if the user must open a shift before taking cash. */
export const checkShiftRequired = defineQuery({
  permission: 'sales.create',
  async run(context): Promise<boolean> {
    try {
      await requireCashierShift(context);
      return false;
    } catch (error) {
      if (error instanceof BusinessRuleError) return true;
      throw error;
    }
  },
});
