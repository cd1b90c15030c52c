import Big from 'big.js';
import { sql } from 'kysely';
import { z } from 'zod';
import { createJsonFieldSelector, loadDocumentsByIds, loadRecordMerges, type Db } from '../../database';
import {
  BusinessRuleError,
  decimalField,
  idSchema,
  nameField,
  parseQuantity,
  positiveDecimalField,
  toBaseUnits,
  type DocumentOf,
  type Item,
  type StockMove,
} from '../../domain';
import { restoreBaseUnit, splitBaseUnit } from '../../domain/items';
import {
  createId,
  definePostingCommand,
  getMasterRecord,
  postDocument,
  saveMasterRecord,
  type CommandContext,
} from '../framework';
import { requireValidUnits } from './itemRules';

/** Keeps the converted quantities of old documents within the safe integers. */
export const MAX_UNIT_SCALE = 5000;

const selectMoveField = createJsonFieldSelector<StockMove>('details');

const countField = positiveDecimalField.refine(
  (value) => /^\d+$/.test(value) && value !== '1',
  'smallerUnitCountInvalid',
);

const smallerUnitInputSchema = z.object({
  id: idSchema,
  itemId: idSchema,
  name: nameField,
  /** How many of the new unit the present base unit holds. */
  factor: countField,
  retailPrice: decimalField,
});
export type SmallerUnitInput = z.input<typeof smallerUnitInputSchema>;

interface StockFigures {
  quantityThousandths: number;
  averageCost: string | null;
}

/** The stock in a unit of which the base unit holds `factorText`, as typed. Null if that is not valid. */
export function previewSmallerUnit(stock: StockFigures, factorText: string): StockFigures | null {
  const factor = countField.safeParse(factorText).data;
  if (factor === undefined || Number(factor) > MAX_UNIT_SCALE) return null;
  const averageCost = stock.averageCost && new Big(stock.averageCost).div(factor).round(3).toFixed();
  return { quantityThousandths: stock.quantityThousandths * Number(factor), averageCost };
}

async function getStockQuantity(db: Db, itemId: string): Promise<number> {
  const query = db.selectFrom('item_balances').select('balanceThousandths').where('itemId', '=', itemId);
  return (await query.executeTakeFirst())?.balanceThousandths ?? 0;
}

/** Posts the document that converts the stock, and saves the item with the matching units. */
async function postConversion(
  context: CommandContext,
  id: string,
  item: Item,
  converted: ReturnType<typeof splitBaseUnit>,
): Promise<DocumentOf<'unitConversion'>> {
  const [oldUnit] = item.units;
  const document = await postDocument(context, 'unitConversion', {
    id,
    itemId: item.id,
    itemName: item.name,
    unitName: converted.units[0].name,
    unitScale: converted.unitScale,
    oldUnit: { id: oldUnit.id, name: oldUnit.name, unitScale: item.unitScale ?? 1 },
    quantityThousandths: await getStockQuantity(context.db, item.id),
  });
  await saveMasterRecord(context, 'item', { ...item, ...converted, unitConversionHlc: document.hlc });
  return document;
}

/** Gives an item a smaller base unit. Its stock, cost and minimum are converted, and its documents stay as they are. */
export const addSmallerUnit = definePostingCommand({
  documentType: 'unitConversion',
  permission: 'items.manage',
  inputSchema: smallerUnitInputSchema,
  async run(context, { id, itemId, name, factor, retailPrice }) {
    const { db, platform } = context;
    const item = await getMasterRecord(db, 'item', itemId);
    if (item.isService) throw new BusinessRuleError('serviceHasNoStock', { itemName: item.name });
    const maxCount = Math.floor(MAX_UNIT_SCALE / (item.unitScale ?? 1));
    if (Number(factor) > maxCount) throw new BusinessRuleError('smallerUnitCountTooLarge', { maxCount }, 'factor');
    parseQuantity(toBaseUnits(Math.abs(await getStockQuantity(db, itemId))), factor, 'factor');

    const converted = splitBaseUnit(item, { id: createId(platform), name, retailPrice, count: Number(factor) });
    const priceCurrency = await getMasterRecord(db, 'currency', item.priceCurrency);
    requireValidUnits(converted.units, priceCurrency, (_unitIndex, fieldName) => fieldName);
    return postConversion(context, id, item, converted);
  },
});

/** The conversion that added the item's base unit, if no effective document has used the item since. */
export async function findUndoableConversion(db: Db, item: Item): Promise<DocumentOf<'unitConversion'> | null> {
  if (item.unitConversionHlc === undefined) return null;
  const amendments = await db
    .selectFrom('stock_amendments')
    .select('documentId')
    .where((builder) => builder.and({ itemId: item.id, hlc: item.unitConversionHlc, kind: 'unit' }))
    .execute();
  const documentIds = amendments.map(({ documentId }) => documentId);
  const [conversion] = await loadDocumentsByIds(db, documentIds, ['unitConversion']);
  if (!conversion || conversion.unitScale < conversion.oldUnit.unitScale) return null;
  if ((await loadRecordMerges(db, [item.id])).some(({ hlc }) => hlc > conversion.hlc)) return null;
  const laterMove = await db
    .selectFrom('stock_moves')
    .select('documentId')
    .where('itemId', '=', item.id)
    .where(selectMoveField('unitScale'), '=', conversion.unitScale)
    .orderBy('businessDate', 'desc')
    .limit(sql.lit(1))
    .executeTakeFirst();
  return !laterMove && item.units.some(({ id }) => id === conversion.oldUnit.id) ? conversion : null;
}

/** Removes the unit that `addSmallerUnit` added last, such as one with a mistyped factor. */
export const undoSmallerUnit = definePostingCommand({
  documentType: 'unitConversion',
  permission: 'items.manage',
  inputSchema: z.object({ id: idSchema, itemId: idSchema }),
  async run(context, { id, itemId }) {
    const item = await getMasterRecord(context.db, 'item', itemId);
    const conversion = await findUndoableConversion(context.db, item);
    if (!conversion) throw new BusinessRuleError('smallerUnitInUse', { unitName: item.units[0].name });
    return postConversion(context, id, item, restoreBaseUnit(item, conversion.oldUnit));
  },
});
