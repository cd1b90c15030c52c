import { groupBy, isEqual, uniq } from 'es-toolkit';
import { loadStatedDocuments } from '../../database';
import {
  compareMoveTimes,
  CountQuestionError,
  getToday,
  hasDocumentType,
  listCountedBatches,
  listItemIds,
  listStockMoves,
  mergeBatches,
  MOVE_RULES,
  planCountAdjustments,
  SALE_TYPES,
  sumQuantities,
  type CountQuestion,
  type MoveTime,
  type PostedDocument,
  type ShelfChange,
  type ShelfDocument,
  type ShelfQuestion,
  type StockCountAdjustment,
} from '../../domain';
import type { Approval, CommandContext } from './context';
import { isEnteredLate } from './lateEntry';
import { getMasterRecord } from './masterData';
import { getLocationKey, getStockedQuantity, loadShelfCounts, type StockLocation } from './shelfCounts';
import { buildStatedDocument } from './mergedRecords';

type LocatedChange = ShelfChange & StockLocation;

/** The user's answers so far. A preview takes the usual ones instead of asking. */
export type CountAnswers = readonly Approval[] | 'usualAnswers';

interface Versions {
  /** The restated document that is voided or replaced. */
  original: PostedDocument | null;
  /** Null for a void. */
  document: PostedDocument | null;
}

interface ShelfDocumentIndex {
  itemIds: string[];
  /** The `getLocationKey` of each item and warehouse in which goods move. */
  locationKeys: string[];
  getAt: (locationKey: string) => ShelfDocument;
}

export function indexShelfDocument(document: PostedDocument): ShelfDocumentIndex {
  const { businessDate, hlc, stockCountAdjustments = [] } = document;
  const moves = listStockMoves(document).filter(({ kind }) => MOVE_RULES[kind].movesGoods);
  const movesByLocation = groupBy(moves, getLocationKey);
  const adjustmentsByLocation = groupBy(stockCountAdjustments, getLocationKey);
  return {
    itemIds: moves.map(({ itemId }) => itemId),
    locationKeys: Object.keys(movesByLocation),
    getAt: (key) => ({
      businessDate,
      hlc,
      batches: mergeBatches(movesByLocation[key] ?? []),
      adjustments: adjustmentsByLocation[key] ?? [],
    }),
  };
}

/** A sale or a sale return is entered as the goods move, unless the user gave it another date. */
async function checkEnteredOnTime(context: CommandContext, { original, document }: Versions): Promise<boolean> {
  if (!document || !hasDocumentType(document, SALE_TYPES)) return false;
  if (original && original.businessDate !== document.businessDate) return false;
  return !(await isEnteredLate(context, document));
}

/** One for each item and warehouse that was counted on or after a date of `versions`. */
async function loadChanges(context: CommandContext, versions: Versions): Promise<LocatedChange[]> {
  const { original, document } = versions;
  const latest = document ?? original;
  const isEnteredOnTime = await checkEnteredOnTime(context, versions);
  // No count can follow a new document of today, so a sale at the till reads nothing.
  if (!latest || (!original && isEnteredOnTime)) return [];
  const [oldGoods, newGoods] = [original && indexShelfDocument(original), document && indexShelfDocument(document)];
  const itemIds = uniq([...(oldGoods?.itemIds ?? []), ...(newGoods?.itemIds ?? [])]);
  if (itemIds.length === 0) return [];
  const from = original && original.businessDate < latest.businessDate ? original.businessDate : latest.businessDate;
  const statedVersions = [
    ...(await loadStatedDocuments(context.db, original ? [original.id] : [])),
    ...(document ? [await buildStatedDocument(context.db, document)] : []),
  ];
  // Transferred goods can have been on the shelf at any count since they were sent.
  const dispatch = latest.type === 'transferReceipt' ? latest.transfer : null;
  const countsByLocation = await loadShelfCounts(
    context.db,
    itemIds,
    dispatch?.businessDate ?? from,
    statedVersions.flatMap(listItemIds),
  );
  return Object.entries(countsByLocation).flatMap(([key, allCounts]) => {
    const counts = allCounts.filter((count) => !dispatch || compareMoveTimes(count, dispatch) > 0);
    if (!counts[0]) return [];
    return {
      itemId: counts[0].itemId,
      warehouseId: counts[0].warehouseId,
      counts,
      original: oldGoods?.getAt(key) ?? null,
      isOriginalVoided: document !== null,
      document: newGoods?.getAt(key) ?? { businessDate: latest.businessDate, hlc: latest.hlc, batches: [] },
      isEnteredOnTime,
      earliestDate: dispatch?.businessDate,
      isBackdated: latest.businessDate < getToday(context.platform.clock),
    };
  });
}

function getQuestionKey(location: StockLocation, { hlc }: MoveTime): string {
  return `${getLocationKey(location)}/${hlc}`;
}

async function describeQuestion(
  { db }: CommandContext,
  change: LocatedChange,
  question: ShelfQuestion,
): Promise<CountQuestion> {
  const { itemId, warehouseId, original, isOriginalVoided } = change;
  const { count, isLastCount, ...fields } = question;
  const { name: itemName, units } = await getMasterRecord(db, 'item', itemId);
  const uncountedThousandths = isOriginalVoided
    ? 0
    : sumQuantities(original?.batches ?? []) - sumQuantities(listCountedBatches(original, count));
  const stockThousandths =
    (await getStockedQuantity(db, change)) - uncountedThousandths + (count.isPosted ? 0 : count.differenceThousandths);
  return {
    ...fields,
    key: getQuestionKey(change, count),
    itemId,
    itemName,
    unitName: units[0].name,
    warehouseId,
    countedAt: { businessDate: count.businessDate, hlc: count.hlc },
    countKind: count.kind === 'opening' ? 'opening' : 'count',
    stockThousandths: isLastCount ? stockThousandths : null,
  };
}

/**
 * The original's adjustments of counts that this device does not have, such as a voided one or another device's draft.
 * They still hold where the replacement moves the same goods on the same date.
 */
function listKeptAdjustments(
  { original, document }: Versions,
  changes: readonly LocatedChange[],
): StockCountAdjustment[] {
  if (!original?.stockCountAdjustments || original.businessDate !== document?.businessDate) return [];
  const [oldGoods, newGoods] = [indexShelfDocument(original), indexShelfDocument(document)];
  const knownKeys = new Set(changes.flatMap((change) => change.counts.map((count) => getQuestionKey(change, count))));
  return original.stockCountAdjustments.filter((adjustment) => {
    const key = getLocationKey(adjustment);
    const isKnown = knownKeys.has(getQuestionKey(adjustment, adjustment.countedAt));
    return !isKnown && isEqual(oldGoods.getAt(key).batches, newGoods.getAt(key).batches);
  });
}

/** The keys of the `questions` whose goods the count did not see. */
function requireUncountedKeys(approvals: CountAnswers, questions: CountQuestion[]): readonly string[] {
  const usualKeys = questions.filter(({ isUsuallyCounted }) => !isUsuallyCounted).map(({ key }) => key);
  if (approvals === 'usualAnswers') return usualKeys;
  const error = new CountQuestionError(questions);
  const approval = approvals.find(
    ({ code, parameters }) => code === error.code && isEqual(parameters, error.parameters),
  );
  if (!approval) throw error;
  return approval.uncountedKeys ?? usualKeys;
}

/**
 * Asks whether the counts of a document's items saw its goods move, and returns the `stockCountAdjustments` that the
 * answers call for. Call it before the document is stored. It asks about all items at once, one count at a time.
 */
export async function askAboutCounts(
  context: CommandContext,
  versions: Versions,
  approvals: CountAnswers = context.approvals,
): Promise<StockCountAdjustment[] | undefined> {
  const changes = await loadChanges(context, versions);
  const isCountedByKey = new Map<string, boolean>();
  for (;;) {
    const questions: CountQuestion[] = [];
    const adjustments = listKeptAdjustments(versions, changes);
    for (const change of changes) {
      const { itemId, warehouseId } = change;
      const plan = planCountAdjustments(change, (count) => isCountedByKey.get(getQuestionKey(change, count)));
      if ('question' in plan) questions.push(await describeQuestion(context, change, plan.question));
      else {
        const { unitScale } = await getMasterRecord(context.db, 'item', itemId);
        adjustments.push(...plan.adjustments.map((adjustment) => ({ ...adjustment, itemId, warehouseId, unitScale })));
      }
    }
    if (questions.length === 0) return adjustments.length > 0 ? adjustments : undefined;
    const uncountedKeys = requireUncountedKeys(approvals, questions);
    for (const { key } of questions) isCountedByKey.set(key, !uncountedKeys.includes(key));
  }
}
