import type { Effects, Transaction } from '../model/transaction';
import { formatValue } from '../EventLog';
import type { Device, Simulation } from '../staff/simulation';

export interface ShopEvent {
  /** The event's share of a day, relative to the others. */
  weight: number;
  needsSeveralDevices?: true;
  /** Makes the event happen in the model, and starts its paperwork. Returns false if it is impossible now. */
  run: (simulation: Simulation, device: Device) => Promise<boolean>;
}

export type ShopEvents = Record<string, ShopEvent>;

/** Records a transaction that the staff enter at once and correctly, such as the difference that a count finds. */
export function recordEnteredTransaction(
  { shop, log }: Simulation,
  name: string,
  effects: Effects,
  date = shop.today,
): Transaction {
  const transaction = shop.recordTransaction(effects, date);
  transaction.entryOrder = shop.getNextEntryOrder();
  log.addLine(`  #${transaction.sequence} ${name} ${formatValue(effects)}`);
  return transaction;
}
