import { isEqual } from 'es-toolkit';
import { sql } from 'kysely';
import { z } from 'zod';
import { loadStockAmendments } from '../../database';
import {
  addCalendarDays,
  buildCostAmendments,
  BusinessRuleError,
  checkAmountLimit,
  decimalField,
  formatStoredCost,
  idSchema,
  listStockMoves,
  parseStoredCost,
  toStoredCost,
  type AccessRule,
  type CostCorrectionLine,
  type DocumentOf,
  type IsoDate,
  type Item,
  type ItemBalance,
  type PostedDocument,
  type RefusalFigure,
  type UnitCost,
} from '../../domain';
import { rescaleUnitCost } from '../../domain/items';
import {
  buildAmountFigure,
  definePostingCommand,
  defineQuery,
  getBaseCurrency,
  getLockedThrough,
  getMasterRecord,
  peekNextHlc,
  loadMasterRecords,
  parseInput,
  postDocument,
  requireAnswer,
  requirePermission,
  saveMasterRecord,
  type CommandContext,
  type ServiceContext,
} from '../framework';
import { checkPriceLimit } from './itemRules';
import { listUncostedItemIds } from './missingCosts';
import { replayCosts, type CostReplay } from './replayCosts';

/** Any one of these, together with `costs.view`. */
export const CORRECT_COSTS: AccessRule = ['items.manage', 'stock.manage'];

type CorrectionFields = Pick<DocumentOf<'costCorrection'>, 'lines' | 'replacesEnteredCost' | 'lockedThrough'>;

interface CostCorrectionPlan extends Pick<CostReplay, 'before' | 'after'> {
  fields: CorrectionFields;
}

function buildRevaluation(
  { quantityThousandths, value, averageCost }: ItemBalance,
  fallbackCost: UnitCost,
  time: { businessDate: IsoDate; hlc: number },
): CostCorrectionLine['revaluation'] {
  if (quantityThousandths === 0) return { time, ...(averageCost ?? fallbackCost) };
  return { time, value: Math.abs(value), quantityThousandths: Math.abs(quantityThousandths) };
}

/** The document that gives `item` the stored cost `unitCost`, and its effect. It writes nothing. */
async function planCostCorrection(
  context: ServiceContext,
  item: Item,
  { unitCost, replacesEnteredCost }: { unitCost: string; replacesEnteredCost: boolean },
): Promise<CostCorrectionPlan> {
  const { db } = context;
  const { id: itemId, name: itemName, unitScale } = item;
  const lockedThrough = await getLockedThrough(db);
  const line: CostCorrectionLine = { itemId, itemName, unitName: item.units[0].name, unitScale, unitCost };
  const fields = { lines: [line], replacesEnteredCost, lockedThrough };
  const storedAmendments = (await loadStockAmendments(db, [itemId]))(itemId);
  const amendments = [...storedAmendments, ...buildCostAmendments({ ...fields, hlc: await peekNextHlc(context) })];
  const { before, after, lockedBalance } = await replayCosts(db, itemId, amendments, lockedThrough);
  checkAmountLimit(after.stockValue, 'cost');
  checkAmountLimit(after.costOfSales, 'cost');
  if (lockedThrough === null || lockedBalance === null) return { fields, before, after };

  // A low `hlc` precedes every move of that date, and a later correction has a higher one.
  const time = { businessDate: addCalendarDays(lockedThrough, 1), hlc: amendments.length };
  const revaluation = buildRevaluation(lockedBalance, parseStoredCost(unitCost), time);
  return { fields: { ...fields, lines: [{ ...line, revaluation }] }, before, after };
}

/** The figures that differ between `before` and `after`. */
async function buildCostFigures(
  { db }: ServiceContext,
  { before, after }: CostCorrectionPlan,
): Promise<RefusalFigure[]> {
  const baseCurrency = await getBaseCurrency(db);
  return (['stockValue', 'costOfSales'] as const)
    .filter((label) => before[label] !== after[label])
    .map((label) => buildAmountFigure(label, baseCurrency, { before: before[label], value: after[label] }));
}

const costInputSchema = z.object({
  itemId: idSchema,
  /** Of one base unit, in the base currency. */
  cost: decimalField,
  /** False sets only what has no cost, and leaves a cost that was entered with opening stock or with the item. */
  replacesEnteredCost: z.boolean().default(true),
});
export type CostInput = z.input<typeof costInputSchema>;

async function planEnteredCost(
  context: ServiceContext,
  item: Item,
  input: Omit<z.output<typeof costInputSchema>, 'itemId'>,
) {
  const baseCurrency = await getBaseCurrency(context.db);
  checkPriceLimit(input.cost, baseCurrency, 'cost');
  return planCostCorrection(context, item, { ...input, unitCost: toStoredCost(input.cost, baseCurrency) });
}

/** What `correctItemCost` would change of the stock value and the cost of goods sold. */
export const previewCostCorrection = defineQuery({
  permission: 'costs.view',
  usesSnapshot: true,
  async run(context, rawInput: CostInput): Promise<RefusalFigure[]> {
    const input = parseInput(costInputSchema, rawInput);
    const item = await getMasterRecord(context.db, 'item', input.itemId);
    return buildCostFigures(context, await planEnteredCost(context, item, input));
  },
});

/** Sets an item's cost for the goods that no purchase priced: opening stock, counted goods, and their sales. */
export const correctItemCost = definePostingCommand({
  documentType: 'costCorrection',
  permission: CORRECT_COSTS,
  inputSchema: costInputSchema.extend({ id: idSchema }),
  async run(context, input) {
    requirePermission(context.user, 'costs.view');
    const item = await getMasterRecord(context.db, 'item', input.itemId);
    if (item.isService) throw new BusinessRuleError('serviceHasNoStock', { itemName: item.name });
    const plan = await planEnteredCost(context, item, input);
    if (input.replacesEnteredCost && isEqual(plan.before, plan.after))
      throw new BusinessRuleError('costChangesNothing', {}, 'cost');
    await saveMasterRecord(context, 'item', { ...item, cost: input.cost });
    return postDocument(context, 'costCorrection', { id: input.id, ...plan.fields });
  },
});

async function hasPurchases({ db }: ServiceContext, itemId: string): Promise<boolean> {
  const purchases = db.selectFrom('stock_moves').select('kind').where('kind', '=', sql.lit('purchase'));
  return (await purchases.where('itemId', '=', itemId).limit(sql.lit(1)).executeTakeFirst()) !== undefined;
}

/** Call after the user changed `item.cost`. It fills a missing cost, and asks before it replaces one that was entered. */
export async function applyEditedCost(context: CommandContext, item: Item): Promise<void> {
  const { id, name: itemName, cost } = item;
  if (cost === null) return;
  const isMissing = (await listUncostedItemIds(context.db, [id])).length > 0;
  const filling = isMissing ? await planEnteredCost(context, item, { cost, replacesEnteredCost: false }) : null;
  const replacing = await planEnteredCost(context, item, { cost, replacesEnteredCost: true });
  const isReplaced =
    !isEqual(replacing.after, filling?.after ?? replacing.before) &&
    requireAnswer(
      context,
      'enteredCostWrong',
      { itemName },
      !(await hasPurchases(context, id)),
      await buildCostFigures(context, replacing),
    );
  const plan = isReplaced ? replacing : filling;
  if (plan) await postDocument(context, 'costCorrection', plan.fields);
}

/**
 * Call after `voided` stopped counting. Goods that it supplied and that were sold keep its cost, if they have no other
 * and `replacement` does not supply them.
 */
export async function keepCostOfVoidedReceipts(
  context: CommandContext,
  voided: PostedDocument,
  replacement?: PostedDocument,
): Promise<void> {
  const suppliedItemIds = new Set(replacement && listStockMoves(replacement).map(({ itemId }) => itemId));
  const receipts = listStockMoves(voided).filter(
    ({ itemId, kind, unitCost }) =>
      (kind === 'purchase' || kind === 'opening') && unitCost.value > 0 && !suppliedItemIds.has(itemId),
  );
  if (receipts.length === 0) return;
  const receiptByItem = new Map(receipts.map((move) => [move.itemId, move]));
  const itemIds = await listUncostedItemIds(context.db, [...receiptByItem.keys()]);
  const getItem = await loadMasterRecords(context.db, 'item', itemIds);
  const plans: CostCorrectionPlan[] = [];
  for (const [itemId, receipt] of receiptByItem) {
    if (!itemIds.includes(itemId)) continue;
    const item = getItem(itemId);
    const unitCost = rescaleUnitCost(formatStoredCost(receipt.unitCost), receipt.unitScale, item.unitScale);
    plans.push(await planCostCorrection(context, item, { unitCost, replacesEnteredCost: false }));
  }
  if (!plans[0]) return;
  await postDocument(context, 'costCorrection', {
    ...plans[0].fields,
    lines: plans.flatMap(({ fields }) => fields.lines),
  });
}
