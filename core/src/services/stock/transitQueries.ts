import { pick } from 'es-toolkit';
import { loadOpenTransfers, loadTransferReceipts, type StockTransfer } from '../../database';
import { getFirstVersionId, hasPermission, type DocumentLink, type StockDocument } from '../../domain';
import { defineQuery, type ServiceContext } from '../framework';
import { canReceiveHere, RECEIVE_TRANSFERS } from './transitRules';

export interface OpenTransfer extends Pick<
  StockTransfer,
  'id' | 'number' | 'businessDate' | 'warehouseId' | 'targetWarehouseId'
> {
  itemCount: number;
  /** True if this device receives it. */
  isIncoming: boolean;
}

export interface TransitState {
  /** Null while the goods are in transit. */
  receipt: DocumentLink | null;
  isIncoming: boolean;
}

/** The transfers in transit, oldest first. Without `stock.manage`, only those that this device receives. */
export const listOpenTransfers = defineQuery({
  permission: RECEIVE_TRANSFERS,
  async run(context): Promise<OpenTransfer[]> {
    const transfers: OpenTransfer[] = [];
    for (const transfer of await loadOpenTransfers(context.db)) {
      const header = pick(transfer, ['id', 'number', 'businessDate', 'warehouseId', 'targetWarehouseId']);
      transfers.push({
        ...header,
        itemCount: transfer.lines.length,
        isIncoming: await canReceiveHere(context, transfer),
      });
    }
    return transfers.filter(({ isIncoming }) => isIncoming || hasPermission(context.user, 'stock.manage'));
  },
});

/** Null unless `document` is a transfer that needs a receipt. */
export async function findTransitState(context: ServiceContext, document: StockDocument): Promise<TransitState | null> {
  if (document.type !== 'stockTransfer' || !document.needsReceipt) return null;
  const [receipt] = await loadTransferReceipts(context.db, getFirstVersionId(document));
  return {
    receipt: receipt ? pick(receipt, ['id', 'number']) : null,
    isIncoming: await canReceiveHere(context, document),
  };
}
