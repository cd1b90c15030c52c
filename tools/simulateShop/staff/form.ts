import type { PostedDocument } from '@retail/core/domain';
import type { Clerk, Device, Simulation } from './simulation';

/** How the staff enter one kind of paper, through the functions that its screen uses. */
export interface Form<Entry> {
  name: string;
  /** Who enters it. Defaults to the owner or the manager. */
  getClerk?: (simulation: Simulation, device: Device, entry: Entry) => Clerk;
  /** False if the screen has no date. */
  canBeLate: boolean;
  /** False if the app refuses a second copy. */
  canBeRepeated: boolean;
  /** True if the app can tell that two devices have entered the same paper. */
  isRecognizable?: (entry: Entry) => boolean;
  /** True for an entry whose mistakes the app would refuse, so that the clerk enters it at once and correctly. */
  isCheckedByApp?: (entry: Entry) => boolean;
  /** Each returns `entry` as it is mistyped, or null if the mistake does not apply. */
  typos: Record<string, (entry: Entry, simulation: Simulation) => Entry | null>;
  post: (clerk: Clerk, entry: Entry) => Promise<PostedDocument>;
  /**
   * Opens the correction of a document that was typed as `posted`, and edits only what differs from `actual`. Returns
   * the document that it posts, if it knows one.
   */
  correct: (clerk: Clerk, documentId: string, posted: Entry, actual: Entry) => Promise<PostedDocument | null>;
  getPartyId?: (entry: Entry) => string | null;
  /** The entry's text in the log. By default it lists the fields. */
  formatEntry?: (entry: Entry) => string;
}
