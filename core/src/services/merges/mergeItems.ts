import { sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '../../database';
import {
  allowBlank,
  BusinessRuleError,
  findMergeFactor,
  hasPermission,
  mergeBalances,
  mergeUnits,
  parseQuantity,
  positiveDecimalField,
  toBaseUnits,
  type Item,
  type ItemMerge,
} from '../../domain';
import {
  COUNT_LINE_ID_PREFIX,
  definePostingCommand,
  defineQuery,
  findLocalValue,
  postDocument,
  saveMasterRecords,
} from '../framework';
import { MAX_UNIT_SCALE } from '../items';
import { loadMergedPair, mergeInputSchema, type MergePair } from './mergePair';
import { buildItemFigures, loadItemBalance, type ItemFigures } from './recordFigures';

const factorField = allowBlank(positiveDecimalField);

const itemMergeInputSchema = mergeInputSchema.extend({
  /** How many base units of the target the source's holds. Required unless the target has a unit with that name. */
  factor: factorField,
});
export type ItemMergeInput = z.input<typeof itemMergeInputSchema>;

export interface ItemMergePreview {
  source: ItemFigures;
  target: ItemFigures;
  /** The factor that the names of the units give. Null if the user must enter it. */
  knownFactor: string | null;
  /** Null while the factor is missing or not valid. */
  merged: ItemFigures | null;
  /** What settling negative stock adds to the cost of goods sold. Null for a user without `costs.view`. */
  costAdjustment: number | null;
}

async function loadMergedItems(db: Db, pair: MergePair): Promise<Record<'source' | 'target', Item>> {
  const items = await loadMergedPair(db, 'item', pair);
  if (items.source.isService !== items.target.isService) throw new BusinessRuleError('mergeServiceWithGoods');
  return items;
}

/** A service's sold quantities are never converted. */
function findKnownFactor(source: Item, target: Item): string | null {
  return source.isService ? '1' : (findMergeFactor(source, target) ?? null);
}

/** A fraction would round the quantities of old documents, so the item with the smaller unit must be the kept one. */
function isValidFactor(factor: string): boolean {
  return /^\d+$/.test(factor) && Number(factor) <= MAX_UNIT_SCALE;
}

function toMergedItem({ id, name, units, unitScale = 1 }: Item): ItemMerge['source'] {
  return { id, name, unitName: units[0].name, unitScale };
}

/** The count's review compares each line with the stock of one item. */
async function refuseCountedItem(db: Db, { id, name }: Item): Promise<void> {
  if ((await findLocalValue(db, COUNT_LINE_ID_PREFIX + id, z.unknown())) !== null)
    throw new BusinessRuleError('mergeDuringCount', { name });
}

async function listOversoldWarehouseIds(db: Db, itemIds: string[]): Promise<string[]> {
  const rows = await db
    .selectFrom('batch_balances')
    .select('warehouseId')
    .distinct()
    .where('itemId', 'in', itemIds)
    .where('quantityThousandths', '<', sql.lit(0))
    .execute();
  return rows.map(({ warehouseId }) => warehouseId);
}

export const previewItemMerge = defineQuery({
  permission: 'items.manage',
  async run({ db, user }, input: Omit<ItemMergeInput, 'id'>): Promise<ItemMergePreview> {
    const { source, target } = await loadMergedItems(db, input);
    const [sourceBalance, targetBalance] = [await loadItemBalance(db, source.id), await loadItemBalance(db, target.id)];
    const knownFactor = findKnownFactor(source, target);
    const figures = {
      source: buildItemFigures(user, source, sourceBalance),
      target: buildItemFigures(user, target, targetBalance),
      knownFactor,
    };
    const { data: enteredFactor } = factorField.safeParse(input.factor);
    const factor = enteredFactor === null ? knownFactor : enteredFactor;
    if (!factor || !isValidFactor(factor)) return { ...figures, merged: null, costAdjustment: null };

    const quantityThousandths = sourceBalance.quantityThousandths * Number(factor);
    const balance = mergeBalances({ ...sourceBalance, quantityThousandths }, targetBalance);
    const { targetUnits: units } = mergeUnits(source, target, factor);
    const costAdjustment = sourceBalance.value + targetBalance.value - balance.value;
    return {
      ...figures,
      merged: buildItemFigures(user, { ...target, units }, balance),
      costAdjustment: hasPermission(user, 'costs.view') ? costAdjustment : null,
    };
  },
});

/** Makes `sourceId` part of `targetId`, with its stock, barcodes and history. Its documents stay as they are. */
export const mergeItems = definePostingCommand({
  documentType: 'itemMerge',
  permission: 'items.manage',
  inputSchema: itemMergeInputSchema,
  async run(context, input) {
    const { db } = context;
    const { source, target } = await loadMergedItems(db, input);
    for (const item of [source, target]) await refuseCountedItem(db, item);
    const factor = (source.isService ? null : input.factor) ?? findKnownFactor(source, target);
    const unitNames = { sourceUnitName: source.units[0].name, targetUnitName: target.units[0].name };
    if (factor === null) throw new BusinessRuleError('mergeFactorRequired', unitNames, 'factor');
    if (!isValidFactor(factor))
      throw new BusinessRuleError('mergeFactorInvalid', { maxCount: MAX_UNIT_SCALE }, 'factor');
    parseQuantity(toBaseUnits(Math.abs((await loadItemBalance(db, source.id)).quantityThousandths)), factor, 'factor');

    const { sourceUnits, targetUnits, ...changes } = mergeUnits(source, target, factor);
    const merge = await postDocument(context, 'itemMerge', {
      ...changes,
      id: input.id,
      source: toMergedItem(source),
      target: toMergedItem(target),
      factor,
      warehouseIds: await listOversoldWarehouseIds(db, [source.id, target.id]),
    });
    await saveMasterRecords(context, 'item', [
      { ...source, units: sourceUnits },
      { ...target, units: targetUnits, isActive: source.isActive || target.isActive },
    ]);
    return merge;
  },
});
