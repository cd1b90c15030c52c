import { groupBy } from 'es-toolkit';
import { INVOICE_TYPES, RETURN_TYPES, type InvoiceLine } from '../invoices';
import { rescaleFactor } from '../items';
import type { RecordMerge } from '../ledger';
import { listItemIds, listPartyIds, mapPartyIds } from './namedRecords';
import { hasDocumentType, type PostedDocument } from './postedDocument';

// Commands work with the records that merges have kept. A document that continues another one is stored with the records
// that the other one states, so that it stays with them in their counts, and if the merge is undone.

interface ItemHolder {
  itemId: string;
  unitScale?: number;
}

/** The ID of the document that `document` returns, receives, replaces, voids the goods of, or is a cheque event of. */
export function findContinuedId(document: PostedDocument): string | undefined {
  if (hasDocumentType(document, RETURN_TYPES) && document.source) return document.source.id;
  if (document.type === 'transferReceipt') return document.transfer.id;
  if (document.type === 'void') return document.stockCountAdjustments && document.target.id;
  if ('cheque' in document && 'id' in document.cheque) return document.cheque.id;
  return document.replaces?.id;
}

/** `holder` with the same quantities under the merged item. It is unchanged if no whole `unitScale` expresses them. */
function stateMergedItem<Holder extends ItemHolder>(holder: Holder, merge: RecordMerge | undefined): Holder {
  if (merge?.keptId !== holder.itemId) return holder;
  const unitScale = ((holder.unitScale ?? 1) * merge.numerator) / merge.denominator;
  if (!Number.isInteger(unitScale)) return holder;
  return { ...holder, itemId: merge.sourceId, unitScale: unitScale === 1 ? undefined : unitScale };
}

function stateInvoiceLine(line: InvoiceLine, statedLine: InvoiceLine | undefined, merge?: RecordMerge): InvoiceLine {
  const newLine = stateMergedItem(line, merge);
  if (newLine === line || !statedLine) return line;
  const isSameUnit = rescaleFactor(statedLine.unitFactor, statedLine.unitScale, newLine.unitScale) === line.unitFactor;
  return { ...newLine, itemName: statedLine.itemName, unitId: isSameUnit ? statedLine.unitId : line.unitId };
}

/** `document` with the merged-away records that `continued` states in place of the kept ones. */
export function keepStatedRecords(
  document: PostedDocument,
  continued: PostedDocument,
  merges: readonly RecordMerge[],
): PostedDocument {
  const findMerge = (id: string | undefined) => merges.find(({ sourceId }) => sourceId === id);
  const getKeptId = (id: string): string => findMerge(id)?.keptId ?? id;
  const statedIdsByKeptId = groupBy([...listPartyIds(continued), ...listItemIds(continued)], getKeptId);
  const stateItem = <Holder extends ItemHolder>(holder: Holder): Holder =>
    stateMergedItem(holder, findMerge(statedIdsByKeptId[holder.itemId]?.[0]));

  const stated = { ...mapPartyIds(document, (partyId) => statedIdsByKeptId[partyId]?.[0] ?? partyId) };
  stated.stockCountAdjustments &&= stated.stockCountAdjustments.map(stateItem);
  if (hasDocumentType(stated, ['stockTransfer', 'writeOff'])) stated.lines = stated.lines.map(stateItem);
  if (hasDocumentType(stated, INVOICE_TYPES) && hasDocumentType(continued, INVOICE_TYPES)) {
    const remainingLines = groupBy(continued.lines, ({ itemId }) => getKeptId(itemId));
    stated.lines = stated.lines.map((line) => {
      const isReturned = line.sourceLineIndex !== undefined && stated.source?.id === continued.id;
      const statedLine = isReturned ? continued.lines[line.sourceLineIndex ?? 0] : remainingLines[line.itemId]?.shift();
      return stateInvoiceLine(line, statedLine, findMerge(statedLine?.itemId));
    });
  }
  return stated;
}
