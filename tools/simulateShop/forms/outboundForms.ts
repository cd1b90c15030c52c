import type { PostedDocument } from '@retail/core/domain';
import {
  getOutboundDefaults,
  parseOutboundLine,
  postStockTransfer,
  postWriteOff,
  type OutboundLine,
} from '@retail/core/services/stock';
import { isEqual } from 'es-toolkit';
import type { LotQuantity } from '../model/RealShop';
import { createDocumentId } from '../staff/clerks';
import type { Form } from '../staff/form';
import type { Clerk } from '../staff/simulation';
import { queryForm, submitForm } from './corrections';
import { typeBatch } from './itemFields';
import { receiveTransfer } from './transferReceipt';

export interface OutboundEntry extends LotQuantity {
  itemId: string;
  warehouseId: string;
  /** Null for a write-off. */
  targetWarehouseId: string | null;
}

function typeLine(clerk: Clerk, entry: OutboundEntry): Promise<OutboundLine> {
  const { itemId, warehouseId } = entry;
  return queryForm(clerk, parseOutboundLine, { itemId, warehouseId, batches: [typeBatch(entry)] });
}

async function postLines(clerk: Clerk, entry: OutboundEntry, lines: OutboundLine[]): Promise<PostedDocument> {
  const { warehouseId, targetWarehouseId } = entry;
  const input = { id: createDocumentId(clerk), warehouseId, lines };
  if (targetWarehouseId === null) return submitForm(clerk, postWriteOff, { ...input, reason: 'damaged' });
  const transfer = await submitForm(clerk, postStockTransfer, { ...input, targetWarehouseId });
  await receiveTransfer(clerk, transfer);
  return transfer;
}

function defineOutboundForm(name: string, type: 'stockTransfer' | 'writeOff'): Form<OutboundEntry> {
  return {
    name,
    canBeLate: false,
    // The form refuses more than the stock.
    canBeRepeated: false,
    typos: {
      quantity: (entry) => (entry.quantityThousandths > 1000 ? { ...entry, quantityThousandths: 1000 } : null),
    },
    post: async (clerk, entry) => postLines(clerk, entry, [await typeLine(clerk, entry)]),
    async correct(clerk, documentId, posted, actual) {
      const { lines } = await getOutboundDefaults(clerk.session, { type, sourceDocumentId: documentId });
      return postLines(clerk, actual, isEqual(posted, actual) ? lines : [await typeLine(clerk, actual)]);
    },
  };
}

export const stockTransferForm = defineOutboundForm('stock transfer', 'stockTransfer');
export const writeOffForm = defineOutboundForm('write-off', 'writeOff');
