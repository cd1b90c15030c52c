import { sql } from 'kysely';
import type { KeyedEntry, ReviewKind } from '../reviewKind';

interface DuplicateParty extends KeyedEntry {
  /** The newer party, since IDs sort by creation time. */
  partyId: string;
  partyName: string;
  otherPartyId: string;
  otherPartyName: string;
  /** False if only their phone number is the same. */
  hasSameName: boolean;
}

/** Two customers or suppliers have the same name or phone number. */
export const duplicateParty: ReviewKind<DuplicateParty> = {
  needsSeveralDevices: true,
  async listEntries({ db }, limit) {
    const selectPairs = (column: 'nameKey' | 'phoneKey') =>
      db
        .selectFrom('parties as newer')
        .innerJoin('parties as older', `older.${column}`, `newer.${column}`)
        .select([
          'newer.id as partyId',
          'newer.name as partyName',
          'older.id as otherPartyId',
          'older.name as otherPartyName',
        ])
        .select((builder) => builder('older.nameKey', '=', builder.ref('newer.nameKey')).as('hasSameName'))
        .where(`newer.${column}`, 'is not', null)
        .whereRef('older.id', '<', 'newer.id');
    const rows = await selectPairs('nameKey').union(selectPairs('phoneKey')).limit(sql.lit(limit)).execute();
    return rows.map((row) => ({ ...row, hasSameName: !!row.hasSameName, key: `${row.partyId}:${row.otherPartyId}` }));
  },
};
