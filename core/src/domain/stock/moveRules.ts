import type { StockMoveKind } from '../ledger';

interface MoveRule {
  /**
   * How the move changes the item's value. `average` is the moving average, or the cost of the returned sale.
   * `receipt` and `issue` use the move's `unitCost` in that direction, and the average in the other. `revaluation` values
   * the whole stock at `unitCost`.
   */
  valuation: 'average' | 'receipt' | 'issue' | 'revaluation' | 'none';
  /** True if goods enter or leave the shelf, which a count can have seen or missed. */
  movesGoods: boolean;
  /** True if the move's quantity and value are part of the item's sales. */
  isSale: boolean;
  /** True if `unitCost` is a cost that a user entered for the item, and not an invoice's price. */
  hasEnteredCost: boolean;
  /** True if an outbound move takes from any other lot what its own lacks. */
  substitutesLots: boolean;
  /** True if an inbound move settles a negative batch of any other lot. */
  settlesOtherLots: boolean;
}

export const MOVE_RULES: Record<StockMoveKind, MoveRule> = {
  sale: {
    valuation: 'average',
    movesGoods: true,
    isSale: true,
    hasEnteredCost: true,
    substitutesLots: true,
    settlesOtherLots: false,
  },
  saleReturn: {
    valuation: 'average',
    movesGoods: true,
    isSale: true,
    hasEnteredCost: true,
    substitutesLots: false,
    settlesOtherLots: false,
  },
  purchase: {
    valuation: 'receipt',
    movesGoods: true,
    isSale: false,
    hasEnteredCost: false,
    substitutesLots: false,
    settlesOtherLots: true,
  },
  purchaseReturn: {
    valuation: 'issue',
    movesGoods: true,
    isSale: false,
    hasEnteredCost: false,
    substitutesLots: true,
    settlesOtherLots: false,
  },
  transfer: {
    valuation: 'none',
    movesGoods: true,
    isSale: false,
    hasEnteredCost: false,
    substitutesLots: true,
    settlesOtherLots: true,
  },
  // A lot that two offline devices both wrote off must go negative, so that it is listed for review.
  writeOff: {
    valuation: 'average',
    movesGoods: true,
    isSale: false,
    hasEnteredCost: true,
    substitutesLots: false,
    settlesOtherLots: false,
  },
  count: {
    valuation: 'average',
    movesGoods: false,
    isSale: false,
    hasEnteredCost: true,
    substitutesLots: false,
    settlesOtherLots: false,
  },
  transitLoss: {
    valuation: 'average',
    movesGoods: false,
    isSale: false,
    hasEnteredCost: true,
    substitutesLots: false,
    settlesOtherLots: false,
  },
  opening: {
    valuation: 'receipt',
    movesGoods: false,
    isSale: false,
    hasEnteredCost: true,
    substitutesLots: false,
    settlesOtherLots: false,
  },
  batchCorrection: {
    valuation: 'none',
    movesGoods: false,
    isSale: false,
    hasEnteredCost: false,
    substitutesLots: false,
    settlesOtherLots: false,
  },
  costCorrection: {
    valuation: 'revaluation',
    movesGoods: false,
    isSale: false,
    hasEnteredCost: false,
    substitutesLots: false,
    settlesOtherLots: false,
  },
  merge: {
    valuation: 'none',
    movesGoods: false,
    isSale: false,
    hasEnteredCost: false,
    substitutesLots: true,
    settlesOtherLots: false,
  },
  // It undoes a move of the same batch, so it must leave the other lots that the count found.
  countAdjustment: {
    valuation: 'none',
    movesGoods: false,
    isSale: false,
    hasEnteredCost: false,
    substitutesLots: false,
    settlesOtherLots: true,
  },
};
