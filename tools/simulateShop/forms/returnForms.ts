import { addReturnScan, type PostedDocument } from '@retail/core/domain';
import {
  getReturnDraft,
  postPurchaseReturn,
  postSaleReturn,
  type ReturnDraft,
  type ReturnInput,
} from '@retail/core/services/invoices';
import { getItems } from '@retail/core/services/items';
import { NO_LOT } from '../model/catalog';
import { getBankId, type Invoice } from '../model/invoices';
import type { GoodsReturn } from '../model/returns';
import { createDocumentId, getSalesClerk, typeQuantity } from '../staff/clerks';
import type { Form } from '../staff/form';
import { UnknownGoodsError } from '../staff/paperwork';
import type { Clerk, Paper } from '../staff/simulation';
import { editChangedFields, queryForm, submitForm } from './corrections';

export interface ReturnEntry extends GoodsReturn {
  invoice: Pick<Paper<Invoice>, 'documentId' | 'entry'>;
}

type ReturnValues = Omit<ReturnInput, 'id'>;

function typeHeader({ date, refundMethod: method, invoice }: ReturnEntry): Partial<ReturnValues> {
  const { currency, warehouseId } = invoice.entry;
  return {
    businessDate: date,
    warehouseId,
    refund: { method, currency, accountId: method === 'bank' ? getBankId(currency) : null },
  };
}

/** Clears the form's rows, and scans the returned packs. */
async function scanGoods({ session }: Clerk, draft: ReturnDraft, entry: ReturnEntry): Promise<ReturnValues['lines']> {
  const line = entry.invoice.entry.lines[entry.lineIndex];
  if (!line) throw new Error(`Unknown invoice line: lineIndex=${entry.lineIndex}`);
  const quantity = typeQuantity(entry.quantityThousandths);
  const batch = line.lot === NO_LOT ? null : line.lot;
  const scans = (await getItems(session, [line.itemId])).map((item) => ({ item, unitId: 'base', batch, quantity }));
  const blankRows = draft.input.lines.map((row) => ({ ...row, quantity: '', usesBaseUnit: false }));
  const result = addReturnScan(draft.invoice.lines, blankRows, scans);
  if ('refusal' in result) throw new UnknownGoodsError(`The return form refuses a scan: refusal=${result.refusal}`);
  return result.values;
}

function defineReturnForm(name: string, command: typeof postSaleReturn): Form<ReturnEntry> {
  function postReturn(clerk: Clerk, values: ReturnValues): Promise<PostedDocument> {
    return submitForm(clerk, command, { ...values, id: createDocumentId(clerk) });
  }

  return {
    name,
    canBeLate: true,
    // The form offers only what has not been returned yet.
    canBeRepeated: false,
    getPartyId: ({ invoice }) => invoice.entry.partyId,
    typos: {
      quantity: (entry) => (entry.quantityThousandths > 1000 ? { ...entry, quantityThousandths: 1000 } : null),
      refund: (entry) => {
        if (entry.refundMethod === 'credit') return null;
        return { ...entry, refundMethod: entry.refundMethod === 'cash' ? 'bank' : 'cash' };
      },
    },
    async post(clerk, entry) {
      const draft = await getReturnDraft(clerk.session, { invoiceId: entry.invoice.documentId });
      return postReturn(clerk, { ...draft.input, ...typeHeader(entry), lines: await scanGoods(clerk, draft, entry) });
    },
    async correct(clerk, documentId, posted, actual) {
      const source = { invoiceId: actual.invoice.documentId, reissuedId: documentId };
      const draft = await queryForm(clerk, getReturnDraft, source);
      const values = editChangedFields(draft.input, typeHeader(posted), typeHeader(actual));
      if (posted.quantityThousandths === actual.quantityThousandths) return postReturn(clerk, values);
      return postReturn(clerk, { ...values, lines: await scanGoods(clerk, draft, actual) });
    },
  };
}

export const saleReturnForm = { ...defineReturnForm('sale return', postSaleReturn), getClerk: getSalesClerk };
export const purchaseReturnForm = defineReturnForm('purchase return', postPurchaseReturn);
