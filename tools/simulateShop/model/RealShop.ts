import { groupBy, sortBy, sumBy } from 'es-toolkit';
import { scaleAmount } from './arithmetic';
import {
  createItems,
  DOLLAR,
  FIRST_DATE,
  formatLot,
  ISSUED_CHEQUES,
  PARTIES,
  type Item,
  type Lot,
  type Party,
  type Settings,
} from './catalog';
import type { Effects, MoneyMove, StockMove, Transaction } from './transaction';

export interface LotQuantity {
  lot: Lot;
  quantityThousandths: number;
}

/** The shop as it really is: a list of transactions, from which every figure is summed. */
export class RealShop {
  readonly items = createItems();
  readonly transactions: Transaction[] = [];
  readonly lease = { nextRentDate: '2027-10-31', endDate: '2027-10-31' };
  today = FIRST_DATE;
  /** The last date of the closed year. Empty while none is closed. */
  lockedThrough = '';
  private readonly dollarRates: { date: string; rate: number }[];
  private entryCount = 0;

  constructor(readonly settings: Settings) {
    this.dollarRates = [{ date: '', rate: settings.dollarRate }];
  }

  recordTransaction(effects: Effects, date = this.today): Transaction {
    const header = { date, sequence: this.transactions.length, entryOrder: Infinity };
    const transaction = { ...header, stockMoves: [], moneyMoves: [], debtChanges: [], amounts: {}, ...effects };
    this.transactions.push(transaction);
    return transaction;
  }

  getNextEntryOrder(): number {
    return this.entryCount++;
  }

  /** The transactions through `date`, in the order of the books. */
  listTransactions(date = this.today): Transaction[] {
    const transactions = this.transactions.filter((transaction) => transaction.date <= date);
    return sortBy(transactions, ['date', 'entryOrder']);
  }

  getItem(itemId: string): Item {
    const item = this.items.find(({ id }) => id === itemId);
    if (!item) throw new Error(`Unknown item: itemId=${itemId}`);
    return item;
  }

  listGoods(): Item[] {
    return this.items.filter(({ tracking }) => tracking !== 'service');
  }

  getParty(partyId: string): Party {
    const party = PARTIES.find(({ id }) => id === partyId);
    if (!party) throw new Error(`Unknown party: partyId=${partyId}`);
    return party;
  }

  /** The currency of a party's invoices. A null `partyId` is a walk-in customer. */
  getPartyCurrency(partyId: string | null): string {
    return partyId !== null && this.getParty(partyId).usesDollars ? DOLLAR : this.settings.currency;
  }

  getOtherCurrency(currency: string): string {
    return currency === DOLLAR ? this.settings.currency : DOLLAR;
  }

  setDollarRate(rate: number): void {
    this.dollarRates.push({ date: this.today, rate });
  }

  getDollarRate(date = this.today): number {
    return this.dollarRates.filter((change) => change.date <= date).at(-1)?.rate ?? this.settings.dollarRate;
  }

  convertAmount(amount: number, sourceCurrency: string, targetCurrency: string, date = this.today): number {
    if (sourceCurrency === targetCurrency) return amount;
    const rate = this.getDollarRate(date);
    return sourceCurrency === DOLLAR ? scaleAmount(amount, rate, 100) : scaleAmount(amount, 100, rate);
  }

  /** `amount` in the shop's currency. */
  getValue(amount: number, currency: string, date = this.today): number {
    return this.convertAmount(amount, currency, this.settings.currency, date);
  }

  getCashIncrement(currency: string): number {
    return currency === DOLLAR ? 1 : this.settings.cashIncrement;
  }

  isExpired({ expiryDate }: Lot): boolean {
    return expiryDate !== null && expiryDate < this.today;
  }

  listStockMoves(itemId: string): StockMove[] {
    return this.transactions.flatMap(({ stockMoves }) => stockMoves).filter((move) => move.itemId === itemId);
  }

  /** The lots of an item that are in a warehouse now, nearest expiry first. */
  listLots(itemId: string, warehouseId: string): LotQuantity[] {
    const moves = this.listStockMoves(itemId).filter((move) => move.warehouseId === warehouseId);
    const lots = Object.values(groupBy(moves, ({ lot }) => formatLot(lot))).flatMap((lotMoves) => {
      const quantityThousandths = sumBy(lotMoves, (move) => move.quantityThousandths);
      return lotMoves[0] && quantityThousandths !== 0 ? { lot: lotMoves[0].lot, quantityThousandths } : [];
    });
    return sortBy(lots, [({ lot }) => lot.expiryDate]);
  }

  /** True if every lot holds the goods that `moves` take from it. */
  hasStock(moves: readonly StockMove[] = []): boolean {
    return moves.every(({ itemId, warehouseId, lot, quantityThousandths }) => {
      const stock = this.listLots(itemId, warehouseId).find((other) => formatLot(other.lot) === formatLot(lot));
      return (stock?.quantityThousandths ?? 0) + quantityThousandths >= 0;
    });
  }

  getBalance(accountId: string, currency: string, date = this.today): number {
    const moves = this.listTransactions(date).flatMap(({ moneyMoves }) => moneyMoves);
    return sumBy(moves, (move) => (move.accountId === accountId && move.currency === currency ? move.amount : 0));
  }

  /** True if every account holds the money that `moves` take from it. */
  hasFunds(moves: readonly MoneyMove[] = []): boolean {
    const outflows = moves.filter(({ accountId, amount }) => amount < 0 && accountId !== ISSUED_CHEQUES);
    return outflows.every(({ accountId, currency, amount }) => this.getBalance(accountId, currency) + amount >= 0);
  }
}
