import type { ServiceContext } from '../framework';
import type { RepairContext } from './repairs';

export interface KeyedEntry {
  /**
   * Identifies the entry within its kind, and is equal on all devices. A dismissal hides one key, so a key includes
   * the figure or the document that makes a problem a new one.
   */
  key: string;
}

/** One kind of problem that "Needs review" lists. An entry is derived from the data, and goes when its cause does. */
export interface ReviewKind<Entry extends KeyedEntry> {
  /** True if, in a shop with one device, a user has already confirmed what it lists. It is then not listed. */
  needsSeveralDevices: boolean;
  /** Home runs it after every change, so it reads no table that grows with the invoices. It can stop at `limit`. */
  listEntries(context: ServiceContext, limit: number): Promise<Entry[]>;
  /**
   * Absent if the repair needs a form. Two offline devices can both run it, and their results must then count once.
   */
  repairEntry?(context: RepairContext, entry: Entry): Promise<void>;
}
