import { getCashRegisterState } from '@retail/core/services/shifts';
import { listItemBatches } from '@retail/core/services/items';
import { sumBy } from 'es-toolkit';
import { syncAndReview } from '../devices/review';
import { DOLLAR, NO_LOT } from '../model/catalog';
import type { Effects, StockMove, Transaction } from '../model/transaction';
import { completeOutstandingPaperwork, completePaperwork, enterTodaysPapers } from './paperwork';
import type { Device, Paper, Simulation } from './simulation';

// Where no question could tell the app what happened, the staff do their paperwork first. docs/reliability.md lists
// these cases.

/** A sale or a sale return with today's date asks nothing about the counts that precede it. */
export function enterTodaysSales(simulation: Simulation): Promise<void> {
  return enterTodaysPapers(simulation, ({ formName }) => ['sale', 'sale return'].includes(formName));
}

/** What a register's first float adds is opening equity, which the app takes as explained. */
export async function prepareFirstFloat(simulation: Simulation, { session }: Device): Promise<void> {
  if ((await getCashRegisterState(session)).isFirstFloat) await completeOutstandingPaperwork(simulation);
}

/** The app does not ask about a cash count that matched the books, as it can if missing papers cancel each other. */
export async function prepareCashCount(simulation: Simulation, { session, drawerId }: Device): Promise<void> {
  const { shop, papers } = simulation;
  for (const currency of [shop.settings.currency, DOLLAR]) {
    const missingPapers = papers.filter(
      ({ isOutstanding, transaction }) =>
        isOutstanding &&
        transaction.moneyMoves.some((move) => move.accountId === drawerId && move.currency === currency),
    );
    if (missingPapers.length === 0) continue;
    const { balances } = await getCashRegisterState(session);
    const recordedAmount = balances.find((balance) => balance.currency === currency)?.amount ?? 0;
    if (recordedAmount === shop.getBalance(drawerId, currency)) await completePaperwork(simulation, missingPapers);
  }
}

/** Like `prepareCashCount`, for the count of an item that will find what `losses` have left. */
export async function prepareStockCount(
  simulation: Simulation,
  { session }: Device,
  location: Pick<StockMove, 'itemId' | 'warehouseId'>,
  losses: readonly StockMove[],
): Promise<void> {
  const ownLosses = losses.filter(({ itemId }) => itemId === location.itemId);
  const quantities = [...simulation.shop.listLots(location.itemId, location.warehouseId), ...ownLosses];
  const countedThousandths = sumBy(quantities, ({ quantityThousandths }) => quantityThousandths);
  const recordedThousandths = sumBy(await listItemBatches(session, location), (batch) => batch.quantityThousandths);
  const isMatch = recordedThousandths === countedThousandths * simulation.shop.getItem(location.itemId).unitScale;
  // Another device can have moves that make the count match later.
  if (isMatch || simulation.hasUnsyncedChanges)
    await enterTodaysPapers(simulation, (paper) => hasMove(paper, ({ itemId }) => itemId === location.itemId));
}

function hasMove({ transaction }: Paper, isMatch: (move: StockMove) => boolean): boolean {
  return transaction.stockMoves.some(isMatch);
}

/**
 * Papers have no time of day, so the lots of one day are in the order of their entry. Goods that the books lack are
 * taken from the next lot that arrives, and what a known lot lacks from the other lots. So the staff enter a delivery
 * before another lot of its item arrives, and a return before its lot moves again.
 */
export function prepareLotMoves(simulation: Simulation, { stockMoves = [] }: Effects): Promise<void> {
  const lotMoves = stockMoves.filter(({ lot }) => lot !== NO_LOT);
  return enterTodaysPapers(simulation, (paper) =>
    hasMove(paper, ({ itemId, lot, cause }) =>
      lotMoves.some((move) =>
        cause.kind === 'purchase'
          ? move.itemId === itemId && move.quantityThousandths > 0
          : cause.kind === 'saleReturn' && move.lot === lot,
      ),
    ),
  );
}

/** A device cannot ask about a count that it has not received, so the staff sync before they enter goods that it saw. */
export async function receiveLaterCounts(simulation: Simulation, { sequence, stockMoves }: Transaction): Promise<void> {
  const hasLaterCount = simulation.stockCounts.some(
    (count) =>
      count.sequence > sequence &&
      count.sequence >= simulation.syncedSequence &&
      stockMoves.some(({ itemId }) => itemId === count.itemId),
  );
  if (hasLaterCount) await syncAndReview(simulation);
}
