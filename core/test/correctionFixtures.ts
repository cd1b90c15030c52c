import type { MoneyAnswer, PostedDocument } from '../src/domain';
import type { PurchaseDraft } from '../src/domain/purchases';
import { buildCheckoutTerms, type Cart, type CartSettings, type Tender } from '../src/domain/sales';
import { buildCorrectionInput, correctDocument, type CorrectionInput } from '../src/services/corrections';
import { createId, getShopSettings, listMasterRecords, type Command, type Session } from '../src/services/framework';
import { listCurrenciesOnDate } from '../src/services/invoices';
import { openPurchase, postPurchase } from '../src/services/purchases';
import { buildCheckoutInput, getCorrectionCart, postSale } from '../src/services/sales';
import { runApproved } from './fixtures';

export async function loadCartSettings(session: Session): Promise<CartSettings> {
  const currencies = await listMasterRecords(session.database.reader, 'currency', { includeDeleted: true });
  function getCurrency(code: string) {
    const currency = currencies.find(({ id }) => id === code);
    if (!currency) throw new Error(`Unknown currency: code=${code}`);
    return currency;
  }
  return { ...(await getShopSettings(session.database.reader)), getCurrency };
}

export interface SaleEdits {
  editCart?: (cart: Cart, settings: CartSettings) => Cart;
  editTenders?: (tenders: Tender[]) => Tender[];
  moneyAnswer?: MoneyAnswer;
}

/** The correction that the sale and payment screens build after these edits. */
export async function buildSaleCorrection(session: Session, documentId: string, edits: SaleEdits = {}) {
  const { editCart = (cart) => cart, editTenders = (tenders) => tenders, moneyAnswer } = edits;
  const settings = await loadCartSettings(session);
  const cart = editCart(await getCorrectionCart(session, documentId), settings);
  const currencies = await listCurrenciesOnDate(session, cart.businessDate);
  const { payable, originalTenders } = buildCheckoutTerms(cart, settings, currencies);
  const input = buildCheckoutInput(cart, settings, { payable, tenders: editTenders(originalTenders) });
  return buildCorrectionInput({ documentId, command: postSale, input, moneyAnswer });
}

export function addCorrection(session: Session, correction: CorrectionInput) {
  return runApproved(correctDocument, session, correction);
}

export async function correctSale(session: Session, documentId: string, edits?: SaleEdits) {
  return addCorrection(session, await buildSaleCorrection(session, documentId, edits));
}

/** An `editCart` that changes the fields of the first line. */
export function editFirstLine(fields: Partial<Cart['lines'][number]>) {
  return (cart: Cart): Cart => ({
    ...cart,
    lines: cart.lines.map((line, index) => (index === 0 ? { ...line, ...fields } : line)),
  });
}

export async function correctPurchase(session: Session, documentId: string, edit = (draft: PurchaseDraft) => draft) {
  const input = edit(await openPurchase(session, { sourceDocumentId: documentId }));
  return addCorrection(session, buildCorrectionInput({ documentId, command: postPurchase, input }));
}

/** Corrects a document whose form has the `values`, under a new ID. */
export function correctWith<Input extends { id: string }>(
  session: Session,
  documentId: string,
  command: Command<Input, PostedDocument>,
  values: Omit<NoInfer<Input>, 'id'>,
) {
  const input = { ...values, id: createId(session.platform) } as Input;
  return addCorrection(session, buildCorrectionInput({ documentId, command, input }));
}
