import { compact } from 'es-toolkit';
import { z } from 'zod';
import { toSqlList } from '../../database';
import { BASE_UNIT_ID, decimalField, getBarcodeKey, nameField, SCHEMA_VERSION, type Item } from '../../domain';
import {
  buildItemLink,
  buildNewItemFields,
  calculateRetailPrice,
  getGoodsKey,
  invoiceReviewSchema,
  type ItemLink,
} from '../../domain/invoiceReading';
import { buildDraftTerms } from '../../domain/purchases';
import { itemInputSchema } from '../items';
import { requireUniqueBarcodes, requireValidUnits } from '../items/itemRules';
import {
  createId,
  defineCommand,
  getBaseCurrency,
  getShopSettings,
  listMasterRecords,
  parseInput,
  type CommandContext,
} from '../shared';

// These commands validate items without storing them. The review holds them until its purchase is saved.

function buildUnsavedItem(input: z.output<typeof itemInputSchema>, priceCurrency: string, deviceId: string): Item {
  const { id, name, groupId, retailPrice, wholesalePrice, barcodes, taxClass, isService, isActive, cost } = input;
  const baseUnit = { id: BASE_UNIT_ID, name: input.baseUnitName, factor: '1', retailPrice, wholesalePrice, barcodes };
  const header = { kind: 'item', schemaVersion: SCHEMA_VERSION, hlc: 0, deviceId, isDeleted: false } as const;
  const fields = { id, name, groupId, taxClass, isService, isActive, cost, priceCurrency };
  return { ...header, ...fields, units: [baseUnit, ...input.otherUnits], minimumStockThousandths: 0 };
}

export const prepareNewItem = defineCommand({
  permission: 'items.manage',
  inputSchema: itemInputSchema,
  async run({ db, deviceId }, input): Promise<Item> {
    const baseCurrency = await getBaseCurrency(db);
    const item = buildUnsavedItem(input, baseCurrency.id, deviceId);
    requireValidUnits(item.units, baseCurrency);
    await requireUniqueBarcodes(db, item.id, item.units);
    return item;
  },
});

async function listStoredBarcodeKeys({ db }: CommandContext, barcodes: string[]): Promise<string[]> {
  const keys = toSqlList(barcodes.map(getBarcodeKey));
  const rows = await db.selectFrom('item_barcodes').select('barcodeKey').where('barcodeKey', 'in', keys).execute();
  return rows.map(({ barcodeKey }) => barcodeKey);
}

/** One item for the goods of each unlinked line. `links` has an entry for each of the review's lines. */
export const prepareNewItems = defineCommand({
  permission: 'items.manage',
  inputSchema: z.object({ review: invoiceReviewSchema, markupPercent: decimalField, defaultUnitName: nameField }),
  async run(context, input): Promise<{ items: Item[]; links: (ItemLink | null)[] }> {
    const { db, platform, deviceId } = context;
    const { draft, sourceLines, newItems } = input.review;
    const [settings, baseCurrency] = [await getShopSettings(db), await getBaseCurrency(db)];
    const terms = buildDraftTerms(draft, {
      currencies: await listMasterRecords(db, 'currency'),
      baseCurrency,
      settings,
    });
    const usedBarcodeKeys = new Set([
      ...(await listStoredBarcodeKeys(context, compact(sourceLines.map((line) => line?.barcode)))),
      ...newItems.flatMap(({ units }) => units.flatMap(({ barcodes }) => barcodes.map(getBarcodeKey))),
    ]);

    const itemByGoodsKey = new Map<string, Item>();
    for (const [index, line] of draft.lines.entries()) {
      const sourceLine = sourceLines[index];
      if (line.itemId !== '' || !sourceLine || itemByGoodsKey.has(getGoodsKey(sourceLine))) continue;
      const fields = buildNewItemFields(sourceLine, line, input.defaultUnitName);
      const barcodes = fields.barcodes.filter((barcode) => !usedBarcodeKeys.has(getBarcodeKey(barcode)));
      for (const barcode of barcodes) usedBarcodeKeys.add(getBarcodeKey(barcode));
      const unitFactor = fields.otherUnits[0]?.factor ?? '1';
      const retailPrice = calculateRetailPrice({ ...line, unitFactor }, input.markupPercent, terms, settings);
      const itemInput = parseInput(itemInputSchema, { ...fields, id: createId(platform), barcodes, retailPrice });
      itemByGoodsKey.set(getGoodsKey(sourceLine), buildUnsavedItem(itemInput, baseCurrency.id, deviceId));
    }

    const links = sourceLines.map((sourceLine) => {
      const item = sourceLine && itemByGoodsKey.get(getGoodsKey(sourceLine));
      return item ? buildItemLink(item, sourceLine) : null;
    });
    return { items: [...itemByGoodsKey.values()], links };
  },
});
