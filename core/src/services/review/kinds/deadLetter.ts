import { listDeadLetters } from '../../sync';
import type { KeyedEntry, ReviewKind } from '../reviewKind';

interface UnreadableRecord extends KeyedEntry {
  number: string | null;
  receivedAt: number;
}

/** A received record failed validation on this device. */
export const deadLetter: ReviewKind<UnreadableRecord> = {
  needsSeveralDevices: false,
  async listEntries({ db }) {
    return (await listDeadLetters(db)).map(({ document: { id, number }, receivedAt }) => ({
      key: id,
      number: typeof number === 'string' ? number : null,
      receivedAt,
    }));
  },
};
