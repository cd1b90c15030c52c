import { compact } from 'es-toolkit';
import { z } from 'zod';
import { toSqlList } from '../../database';
import { decimalField, getBarcodeKey, nameField, SCHEMA_VERSION, type Item } from '../../domain';
import {
  buildItemLink,
  buildNewItemFields,
  calculateRetailPrice,
  getNewItemKey,
  invoiceReviewSchema,
  mergeItemUnits,
  type ItemLink,
} from '../../domain/invoiceReading';
import { buildItemFields, itemInputSchema } from '../items';
import { loadDraftPricing } from '../purchases';
import { createId, defineCommand, getShopSettings, parseInput, type CommandContext } from '../framework';

// These commands validate items without storing them. The review holds them until its purchase is saved.

async function buildUnsavedItem(context: CommandContext, input: z.output<typeof itemInputSchema>): Promise<Item> {
  const fields = await buildItemFields(context, input, null);
  return {
    ...fields,
    kind: 'item',
    schemaVersion: SCHEMA_VERSION,
    hlc: 0,
    deviceId: context.deviceId,
    isDeleted: false,
  };
}

export const prepareNewItem = defineCommand({
  permission: 'items.manage',
  inputSchema: itemInputSchema,
  run: buildUnsavedItem,
});

async function listStoredBarcodeKeys({ db }: CommandContext, barcodes: string[]): Promise<string[]> {
  const keys = toSqlList(barcodes.map(getBarcodeKey));
  const rows = await db.selectFrom('item_barcodes').select('barcodeKey').where('barcodeKey', 'in', keys).execute();
  return rows.map(({ barcodeKey }) => barcodeKey);
}

/**
 * Builds an item for each unlinked line; lines with one `getNewItemKey` share it. `links` is indexed like the lines.
 */
export const prepareNewItems = defineCommand({
  permission: 'items.manage',
  inputSchema: z.object({ review: invoiceReviewSchema, markupPercent: decimalField, defaultUnitName: nameField }),
  async run(context, input): Promise<{ items: Item[]; links: (ItemLink | null)[] }> {
    const { db, platform } = context;
    const { draft, sourceLines, newItems } = input.review;
    const settings = await getShopSettings(db);
    const pricing = await loadDraftPricing(context, draft);
    const usedBarcodeKeys = new Set([
      ...(await listStoredBarcodeKeys(context, compact(sourceLines.map((line) => line?.barcode)))),
      ...newItems.flatMap(({ units }) => units.flatMap(({ barcodes }) => barcodes.map(getBarcodeKey))),
    ]);

    const itemByKey = new Map<string, Item>();
    for (const [index, line] of draft.lines.entries()) {
      const sourceLine = sourceLines[index];
      if (line.itemId !== '' || !sourceLine) continue;
      const barcodeKey = getBarcodeKey(sourceLine.barcode ?? '');
      const barcode = usedBarcodeKeys.has(barcodeKey) ? null : sourceLine.barcode;
      usedBarcodeKeys.add(barcodeKey);
      const fields = buildNewItemFields({ ...sourceLine, barcode }, line, input.defaultUnitName);
      const unitFactor = fields.otherUnits[0]?.factor ?? '1';
      const retailPrice = calculateRetailPrice({ ...line, unitFactor }, input.markupPercent, pricing, settings);
      const itemInput = parseInput(itemInputSchema, { ...fields, id: createId(platform), retailPrice });
      const item = await buildUnsavedItem(context, itemInput);
      const earlierItem = itemByKey.get(getNewItemKey(sourceLine));
      itemByKey.set(getNewItemKey(sourceLine), earlierItem ? mergeItemUnits(earlierItem, item) : item);
    }

    const links = sourceLines.map((sourceLine) => {
      const item = sourceLine && itemByKey.get(getNewItemKey(sourceLine));
      return item ? buildItemLink(item, sourceLine) : null;
    });
    return { items: [...itemByKey.values()], links };
  },
});
