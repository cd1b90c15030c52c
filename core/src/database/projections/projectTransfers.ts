import { differenceBy, uniq } from 'es-toolkit';
import { applyTransferVersion, getFirstVersionId, type PostedDocument, type TransferReceipt } from '../../domain';
import { loadTransferReceipts, loadTransferVersions } from '../transfers';
import { flushTotals } from './ledgerTotals';
import type { ProjectionBatch } from './ProjectionBatch';
import { projectStockMoves } from './projectStockMoves';
import type { Sign, TotalsBuffer } from './TotalsBuffer';

type DocumentChanges = Record<'added' | 'removed', PostedDocument[]>;

/** The ID of the first version of the transfer that `document` sends into transit or receives. */
function findTransferId(document: PostedDocument): string | null {
  if (document.type === 'transferReceipt') return document.transfer.id;
  return document.type === 'stockTransfer' && document.needsReceipt ? getFirstVersionId(document) : null;
}

function addOpenTransfer(totals: TotalsBuffer, document: PostedDocument, sign: Sign): void {
  const transferId = findTransferId(document);
  const documentCount = document.type === 'transferReceipt' ? -1 : 1;
  if (transferId !== null) totals.addRow('open_transfers', sign, { transferId, documentCount });
}

function isReceipt(document: PostedDocument): document is TransferReceipt {
  return document.type === 'transferReceipt';
}

/**
 * A receipt's moves depend on the version of its transfer that counts. This removes the stored moves of each receipt that
 * `changes` affect, and returns the changes that remain for `projectStockMoves`. For a plain sale it runs no statement.
 */
export async function projectTransfers(batch: ProjectionBatch, changes: DocumentChanges): Promise<DocumentChanges> {
  const { db, totals } = batch;
  const { added, removed } = changes;
  for (const document of added) addOpenTransfer(totals, document, 1);
  for (const document of removed) addOpenTransfer(totals, document, -1);

  const outdatedReceipts: TransferReceipt[] = [];
  const currentReceipts: TransferReceipt[] = [];
  for (const transferId of uniq([...added, ...removed].flatMap((document) => findTransferId(document) ?? []))) {
    const { versions, effectiveVersion } = await loadTransferVersions(db, transferId);
    const receipts = await loadTransferReceipts(db, transferId);
    const removedReceipts = removed.filter(isReceipt).filter(({ transfer }) => transfer.id === transferId);
    // The stored moves can be those of any version. Listing all finds their items and their earliest time.
    for (const receipt of [...differenceBy(receipts, added, ({ id }) => id), ...removedReceipts])
      outdatedReceipts.push(...[null, ...versions].map((version) => applyTransferVersion(receipt, version)));
    const sentVersion = effectiveVersion?.needsReceipt ? effectiveVersion : null;
    currentReceipts.push(...receipts.map((receipt) => applyTransferVersion(receipt, sentVersion)));
  }
  if (outdatedReceipts.length > 0) {
    await projectStockMoves(batch, { added: [], removed: outdatedReceipts });
    await flushTotals(batch);
  }
  return {
    added: [...added.filter((document) => !isReceipt(document)), ...currentReceipts],
    removed: removed.filter((document) => !isReceipt(document)),
  };
}
