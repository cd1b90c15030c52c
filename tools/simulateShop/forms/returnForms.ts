import { getReturnDraft, postPurchaseReturn, postSaleReturn, type ReturnInput } from '@retail/core/services/invoices';
import { getBankId, type Invoice } from '../model/invoices';
import type { GoodsReturn } from '../model/returns';
import { createDocumentId, runCommand, typeQuantity } from '../staff/clerks';
import type { Form, PostedDocument } from '../staff/paperwork';
import type { Clerk, Paper } from '../staff/simulation';
import { editChangedFields } from './editChangedFields';
import { voidOriginal } from './legacy';

export interface ReturnEntry extends GoodsReturn {
  invoice: Paper<Invoice>;
}

type ReturnValues = Omit<ReturnInput, 'id'>;

function typeReturn(draft: ReturnValues, entry: ReturnEntry): Partial<ReturnValues> {
  const { date, lineIndex, quantityThousandths, refundMethod: method } = entry;
  const { currency, warehouseId } = entry.invoice.entry;
  const quantity = typeQuantity(quantityThousandths);
  return {
    businessDate: date,
    warehouseId,
    lines: draft.lines.map((line) =>
      line.sourceLineIndex === lineIndex ? { ...line, quantity, usesBaseUnit: true } : line,
    ),
    refund: { method, currency, accountId: method === 'bank' ? getBankId(currency) : null },
  };
}

function defineReturnForm(name: string, command: typeof postSaleReturn): Form<ReturnEntry> {
  function postReturn(clerk: Clerk, values: ReturnValues): Promise<PostedDocument> {
    return runCommand(clerk, command, { ...values, id: createDocumentId(clerk) });
  }

  return {
    name,
    isAtCounter: command === postSaleReturn,
    hasDate: true,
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
      const { input } = await getReturnDraft(clerk.session, { invoiceId: entry.invoice.documentId });
      return postReturn(clerk, { ...input, ...typeReturn(input, entry) });
    },
    async correct(clerk, documentId, posted, actual) {
      await voidOriginal(clerk, documentId);
      const source = { invoiceId: actual.invoice.documentId, reissuedId: documentId };
      const { input } = await getReturnDraft(clerk.session, source);
      return postReturn(clerk, editChangedFields(input, typeReturn(input, posted), typeReturn(input, actual)));
    },
  };
}

export const saleReturnForm = defineReturnForm('sale return', postSaleReturn);
export const purchaseReturnForm = defineReturnForm('purchase return', postPurchaseReturn);
