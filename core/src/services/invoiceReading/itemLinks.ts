import { normalizeSearchText } from '@retail/common/text';
import { compact, uniq } from 'es-toolkit';
import { loadRecordMerges, toSqlList, type Db } from '../../database';
import { getBarcodeKey } from '../../domain';
import {
  buildItemLink,
  getGoodsKey,
  itemLinkSchema,
  type InvoiceReview,
  type ItemLink,
  type SupplierLine,
} from '../../domain/invoiceReading';
import { defineQuery, followItemMerges, loadMasterRecords, type WriteContext } from '../framework';
import { loadSupplierMappings, saveSupplierMappings } from './supplierMappings';

interface SupplierLines extends Pick<InvoiceReview, 'sourceLines'> {
  /** Empty for a purchase without a supplier. */
  partyId: string;
}

export interface ItemMatches extends Pick<InvoiceReview, 'checkedGoodsKeys'> {
  links: (ItemLink | null)[];
}

function getLinkKey(partyId: string, line: SupplierLine): string {
  // `supplierItemCode` is unique only within one supplier, so it is ignored when `partyId` is empty.
  return `item|${partyId}|${getGoodsKey(partyId ? line : { ...line, supplierItemCode: null })}`;
}

/** A key that several items share maps to null. */
function indexUniqueItemIds(rows: { key: string; itemId: string }[]): Map<string, string | null> {
  const itemIdByKey = new Map<string, string | null>();
  for (const { key, itemId } of rows) itemIdByKey.set(key, itemIdByKey.has(key) ? null : itemId);
  return itemIdByKey;
}

/** For each line: the link that was saved for the supplier, or else for one that is merged with it, to the kept item. */
async function loadSavedLinks(db: Db, { partyId, sourceLines }: SupplierLines): Promise<(ItemLink | null)[]> {
  const merges = await loadRecordMerges(db, [partyId]);
  const links: (ItemLink | null)[] = sourceLines.map(() => null);
  for (const supplierId of uniq([partyId, ...merges.flatMap(({ keptId, sourceId }) => [keptId, sourceId])])) {
    const linkKeys = sourceLines.map((line) => (line ? getLinkKey(supplierId, line) : ''));
    for (const [index, link] of (await loadSupplierMappings(db, linkKeys, itemLinkSchema)).entries())
      links[index] ??= link;
  }
  const keptLinks = await followItemMerges(db, compact(links));
  return links.map((link) => link && (keptLinks.shift() ?? null));
}

/** For each line: the link that the user chose before, or else the only item with its barcode or its exact name. */
export async function matchItems(db: Db, { partyId, sourceLines }: SupplierLines): Promise<ItemMatches> {
  const barcodeKeys = sourceLines.map((line) => getBarcodeKey(line?.barcode ?? ''));
  const nameKeys = sourceLines.map((line) => normalizeSearchText(line?.name ?? ''));
  const savedLinks = await loadSavedLinks(db, { partyId, sourceLines });
  const barcodeRows = await db
    .selectFrom('item_barcodes')
    .select(['barcodeKey as key', 'itemId'])
    .where('barcodeKey', 'in', toSqlList(barcodeKeys))
    .execute();
  const nameRows = await db
    .selectFrom('items')
    .select(['searchText as key', 'id as itemId'])
    .where('isDeleted', '=', 0)
    .where('searchText', 'in', toSqlList(nameKeys))
    .execute();
  const itemIds = [...compact(savedLinks), ...barcodeRows, ...nameRows].map(({ itemId }) => itemId);
  const getItem = await loadMasterRecords(db, 'item', itemIds);
  const itemIdByBarcode = indexUniqueItemIds(barcodeRows);
  const itemIdByName = indexUniqueItemIds(nameRows);
  const isUsable = ({ itemId, unitId }: ItemLink): boolean =>
    !getItem(itemId).isDeleted && getItem(itemId).units.some(({ id }) => id === unitId);
  const usableSavedLinks = savedLinks.map((link) => (link && isUsable(link) ? link : null));

  const links = sourceLines.map((line, index) => {
    const savedLink = usableSavedLinks[index];
    if (savedLink) return savedLink;
    const itemId = itemIdByBarcode.get(barcodeKeys[index] ?? '') ?? itemIdByName.get(nameKeys[index] ?? '');
    return line && itemId ? buildItemLink(getItem(itemId), line) : null;
  });
  const previouslyLinkedLines = sourceLines.filter((_line, index) => usableSavedLinks[index]);
  return { links, checkedGoodsKeys: compact(previouslyLinkedLines).map(getGoodsKey) };
}

export const findItemLinks = defineQuery({
  permission: 'purchases.manage',
  run: ({ db }, lines: SupplierLines) => matchItems(db, lines),
});

export function saveItemLinks(context: WriteContext, { draft, sourceLines }: InvoiceReview): Promise<void> {
  const linkByKey = new Map<string, ItemLink>();
  for (const [index, { itemId, unitId }] of draft.lines.entries()) {
    const sourceLine = sourceLines[index];
    if (sourceLine) linkByKey.set(getLinkKey(draft.partyId, sourceLine), { itemId, unitId });
  }
  return saveSupplierMappings(context, linkByKey);
}
