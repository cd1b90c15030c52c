import type { MoneyAnswer } from '@retail/core/domain';
import type { ReviewEntry } from '@retail/core/services/review';
import type { Session } from '@retail/core/services/framework';
import type { createFakeClock } from '@retail/core/test/fakeClock';
import type { TestHost } from '@retail/core/test/syncFixtures';
import type { Random } from '../../seed/random';
import type { EventLog } from '../EventLog';
import type { RealShop } from '../model/RealShop';
import type { Transaction } from '../model/transaction';

export interface Device {
  code: string;
  /** The owner's. */
  session: Session;
  clock: ReturnType<typeof createFakeClock>;
  /** Set on the device that hosts sync. */
  host?: TestHost;
  backupPath?: string;
  /** The model's name for this device's cash register. */
  drawerId: string;
  cashRegisterId: string;
  shift: { id: string; cashier: User } | null;
  /** The counts of its drawer, with the device's date and time, and their position in the model. */
  cashCounts: { date: string; time: string; sequence: number }[];
}

export interface User {
  id: string;
  name: string;
}

/** A user at a device. */
export interface Clerk {
  simulation: Simulation;
  device: Device;
  user: User;
  session: Session;
  /** The paper that the clerk is working on. Questions about "this document" are answered from it. */
  paper?: PaperOrigin;
  /** The document that the clerk is correcting. */
  correctedId?: string;
  /** By default a correction only repairs the record, and no money moves. */
  moneyAnswer?: MoneyAnswer;
}

/** The paperwork of one transaction. */
export interface Paper<Entry = unknown> {
  label: string;
  formName: string;
  /** The device at whose drawer the transaction happened. */
  deviceCode: string;
  /** What should be typed. */
  entry: Entry;
  transaction: Transaction;
  /** The effective document. Empty until the paper is entered. */
  documentId: string;
  /** Who entered it. */
  userId: string;
  /** What remains to be done, in order. */
  steps: PaperStep[];
  /** True while the books differ from `entry`. */
  isOutstanding: boolean;
  isInProgress: boolean;
  /** The `syncCount` at its last step. */
  syncCount: number;
  /** The real party, and any that was typed by mistake. */
  partyIds: string[];
}

export type PaperOrigin = Pick<Paper, 'transaction' | 'deviceCode'> & Partial<Pick<Paper, 'documentId'>>;

export interface PaperStep {
  /** The `eventCount` at which the staff get to it. */
  dueEventCount: number;
  run: () => Promise<void>;
}

/** Work of two offline devices that leaves the books wrong until the owner repairs it from "Needs review". */
export interface Conflict {
  /** Answers the questions of the repair. */
  paper?: PaperOrigin;
  /** What the owner does about `entry`. Null if `entry` is about something else. */
  findRepair: (entry: ReviewEntry) => ((clerk: Clerk) => Promise<unknown>) | null;
  /** Runs after the review, whether or not the list named the conflict. */
  onReviewed?: (clerk: Clerk) => Promise<void> | void;
}

/** The state of one run. */
export interface Simulation {
  random: Random;
  log: EventLog;
  shop: RealShop;
  /** The first one hosts sync. */
  devices: [Device, ...Device[]];
  /** True if a device has written anything since all devices were last equal. */
  hasUnsyncedChanges: boolean;
  /** Every device knows the entered transactions with a lower `sequence`. */
  syncedSequence: number;
  /** How often all devices have been equal. */
  syncCount: number;
  conflicts: Conflict[];
  owner: User;
  manager: User;
  cashiers: User[];
  papers: Paper[];
  eventCount: number;
  /** The probability that a paper is entered late or wrongly. */
  mistakeRate: number;
  /** The lines of posted counts, with their position in the app and in the model. */
  stockCounts: { itemId: string; hlc: number; sequence: number }[];
  closedShifts: { id: string; closing: Transaction }[];
  revaluationDates: string[];
  /** The parties that paid or were paid while their paperwork was outstanding. See `comparisons/debts.ts`. */
  ambiguousPartyIds: Set<string>;
}
