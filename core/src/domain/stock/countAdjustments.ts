import { pick } from 'es-toolkit';
import { subtractBatches, sumQuantities, type BatchQuantity } from '../batches';
import { compareMoveTimes, type MoveTime } from '../ledger';
import type { IsoDate } from '../values';

// A count sets the stock to what was on the shelf. A document that is entered later must therefore say whether the count
// saw its goods move. If it did, the document explains part of the count's difference. If not, it changes the stock.
// Everything here concerns one item in one warehouse, in the item's present base unit.

export interface ShelfCount extends MoveTime {
  /** `first` is a count of an item that had no moves. Like opening stock, it has no difference to explain. */
  kind: 'opening' | 'first' | 'count';
  /** False for a line of the count that is in progress. */
  isPosted: boolean;
  /** What it found, less the books as they are now. */
  differenceThousandths: number;
}

/** One version of a document. */
export interface ShelfDocument extends MoveTime {
  /** Negative when outbound. */
  batches: BatchQuantity[];
  adjustments: ShelfAdjustment[];
}

export interface ShelfAdjustment {
  countedAt: MoveTime;
  batches: BatchQuantity[];
}

export interface ShelfChange {
  /** The counts from the earlier of the two dates on, in move order. */
  counts: readonly ShelfCount[];
  /** The version that is voided or replaced. */
  original: ShelfDocument | null;
  /** False while `original` is still in the books. */
  isOriginalVoided: boolean;
  /** The version to post. For a void, it has no batches and the time of `original`. */
  document: Omit<ShelfDocument, 'adjustments'>;
  /** True if the document was entered when its goods moved, as a sale at the till is. */
  isEnteredOnTime: boolean;
  /** The first date on which its goods can have moved. The default is the document's date. */
  earliestDate?: IsoDate;
  /** True if it is entered on a later day than its date. */
  isBackdated: boolean;
}

export interface ShelfQuestion {
  count: ShelfCount;
  /** True if it is about a void's or a correction's difference, and not about the document's goods. */
  isAboutChange: boolean;
  /** What the stock gains if the count did not see it. */
  changeThousandths: number;
  isUsuallyCounted: boolean;
  isLastCount: boolean;
}

/** The moves of `document` that the books place before `count`. */
function listPrecedingBatches(document: ShelfChange['document'], count: MoveTime): BatchQuantity[] {
  return compareMoveTimes(document, count) < 0 ? document.batches : [];
}

/** The moves of `document` that had happened on the shelf at `count`. */
export function listCountedBatches(document: ShelfDocument | null, count: MoveTime): BatchQuantity[] {
  if (!document) return [];
  const adjustments = document.adjustments.filter(({ countedAt }) => compareMoveTimes(countedAt, count) === 0);
  return subtractBatches(
    listPrecedingBatches(document, count),
    adjustments.flatMap(({ batches }) => batches),
  );
}

/** A count that precedes the document's entry can still have seen its goods. */
function canHaveSeenLaterEntry(change: ShelfChange, count: ShelfCount): boolean {
  const { document, isEnteredOnTime, isBackdated, earliestDate = document.businessDate } = change;
  if (isEnteredOnTime || count.businessDate < earliestDate) return false;
  // Two missing documents can cancel, so a count without a difference rules out only a document of today.
  if (count.kind !== 'opening') return isBackdated || count.differenceThousandths !== 0;
  const quantityThousandths = sumQuantities(document.batches);
  return quantityThousandths > 0 && quantityThousandths <= count.differenceThousandths;
}

/** True unless `original` already says whether the goods moved before `count`. */
function isOrderUnknown({ original, document }: ShelfChange, count: ShelfCount): boolean {
  if (!original || original.batches.length === 0) return true;
  if (original.businessDate === document.businessDate) return false;
  const isAnswered = original.adjustments.some(({ countedAt }) => compareMoveTimes(countedAt, count) === 0);
  const changesSide = compareMoveTimes(original, count) < 0 !== compareMoveTimes(document, count) < 0;
  const wasLater = compareMoveTimes(original, count) > 0;
  return !isAnswered && (changesSide || (wasLater && count.businessDate === document.businessDate));
}

/** The difference that `count` showed before the void or correction began. */
function getShownDifference({ counts, original, isOriginalVoided }: ShelfChange, count: ShelfCount): number {
  if (!isOriginalVoided) return count.differenceThousandths;
  const previousCount = counts[counts.indexOf(count) - 1];
  const earlierThousandths = previousCount ? sumQuantities(listCountedBatches(original, previousCount)) : 0;
  return count.differenceThousandths - sumQuantities(listCountedBatches(original, count)) + earlierThousandths;
}

/** The usual answer is yes if the count found a difference in the direction of `changeThousandths`. */
function buildQuestion(
  change: ShelfChange,
  count: ShelfCount,
  changeThousandths: number,
  isAboutChange: boolean,
): ShelfQuestion {
  const differenceThousandths = isAboutChange ? getShownDifference(change, count) : count.differenceThousandths;
  const isUsuallyCounted =
    count.kind === 'count'
      ? Math.sign(differenceThousandths) === Math.sign(changeThousandths)
      : // A new shop enters the invoices of goods that it has yet to put out.
        isAboutChange || changeThousandths < 0;
  return { count, changeThousandths, isAboutChange, isUsuallyCounted, isLastCount: count === change.counts.at(-1) };
}

interface CountFinding {
  /** Whether the count saw all of the document's goods move, or the question that decides it. */
  isCounted: boolean | ShelfQuestion;
  /** What it saw otherwise. */
  countedBatches: BatchQuantity[];
}

function examineCount(change: ShelfChange, count: ShelfCount): CountFinding {
  const { original, document } = change;
  const quantityThousandths = sumQuantities(document.batches);
  const countedBatches = listCountedBatches(original, count);
  const countedThousandths = sumQuantities(countedBatches);
  if (isOrderUnknown(change, count)) {
    const canBeCounted =
      compareMoveTimes(document, count) < 0 || countedThousandths !== 0 || canHaveSeenLaterEntry(change, count);
    const isAsked = canBeCounted && quantityThousandths !== 0;
    return { countedBatches: [], isCounted: isAsked && buildQuestion(change, count, quantityThousandths, false) };
  }
  if (countedThousandths === 0) return { countedBatches: [], isCounted: false };
  if (countedThousandths === quantityThousandths) return { countedBatches, isCounted: true };
  const isChanged = quantityThousandths !== sumQuantities(original?.batches ?? []);
  return {
    countedBatches,
    isCounted: isChanged && buildQuestion(change, count, quantityThousandths - countedThousandths, true),
  };
}

/**
 * The adjustments that the document needs, or the first question that `findAnswer` cannot answer yet. Once a count has
 * seen the goods move, so has every later one.
 */
export function planCountAdjustments(
  change: ShelfChange,
  findAnswer: (count: ShelfCount) => boolean | undefined,
): { adjustments: ShelfAdjustment[] } | { question: ShelfQuestion } {
  const { counts, document } = change;
  const adjustments: ShelfAdjustment[] = [];
  let isCounted = false;
  for (const count of counts) {
    const finding: CountFinding = isCounted ? { isCounted, countedBatches: [] } : examineCount(change, count);
    if (typeof finding.isCounted === 'boolean') isCounted = finding.isCounted;
    else {
      const answer = findAnswer(count);
      if (answer === undefined) return { question: finding.isCounted };
      isCounted = answer;
    }
    const batches = subtractBatches(
      listPrecedingBatches(document, count),
      isCounted ? document.batches : finding.countedBatches,
    );
    if (batches.length > 0) adjustments.push({ countedAt: pick(count, ['businessDate', 'hlc']), batches });
  }
  return { adjustments };
}
