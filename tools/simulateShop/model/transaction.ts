import type { Lot } from './catalog';

/** Something that really happened in the shop, whatever the staff typed. */
export interface Transaction {
  date: string;
  /** The position among all transactions in real time. */
  sequence: number;
  /**
   * The position among the transactions of `date` in the books. Paperwork has no time of day, so the rules order it by
   * first entry. It is `Infinity` until then.
   */
  entryOrder: number;
  stockMoves: StockMove[];
  moneyMoves: MoneyMove[];
  debtChanges: DebtChange[];
  /** In the shop's currency, at the dollar rate of `date`. */
  amounts: Partial<Record<AmountName, number>>;
}

export type Effects = Partial<Pick<Transaction, 'stockMoves' | 'moneyMoves' | 'debtChanges' | 'amounts'>>;

export type AmountName =
  | 'sales'
  | 'salesReturns'
  | 'outputVat'
  | 'inputVat'
  | 'vatPaid'
  | 'unrefundedFreight'
  | 'expenses'
  | 'otherIncome'
  | 'cashShortage'
  | 'discountsGiven'
  /** What the owner put in, less what the owner took out. It excludes opening stock. */
  | 'ownerFunding';

/** Why goods moved. `cost` is that of the whole quantity, in the shop's currency. */
export type StockCause =
  | { kind: 'opening' | 'purchase' | 'purchaseReturn'; cost: number }
  | { kind: 'saleReturn'; sale: Transaction }
  | { kind: 'sale' | 'loss' | 'transfer' };

export interface StockMove {
  itemId: string;
  warehouseId: string;
  lot: Lot;
  /** Negative when goods leave. */
  quantityThousandths: number;
  cause: StockCause;
}

export interface MoneyMove {
  accountId: string;
  currency: string;
  /** Negative when money leaves. */
  amount: number;
}

export interface DebtChange {
  partyId: string;
  currency: string;
  /** Positive when the party owes the shop more. */
  amount: number;
  /** Defaults to the transaction's date. */
  dueDate?: string;
  /** The invoice that this change settles before any other. */
  invoice?: Transaction;
  /** A payment whose cheque bounced. The debts that it settled reopen with their own dates. */
  undoes?: Transaction;
}
