import { orderBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Db } from '../../database';
import type { Item } from '../../domain';
import { calculateNameSimilarity, tokenizeName } from '../../domain/invoiceReading';
import { redactItemCost } from '../items';
import { defineQuery, loadMasterRecords } from '../framework';

const MAX_TERM_COUNT = 8;
/** Comparing the start of a word tolerates plurals, abbreviations and misread endings. */
const TERM_PREFIX_LENGTH = 4;
const CANDIDATE_COUNT = 40;
const SUGGESTION_COUNT = 3;
const MIN_SUGGESTION_SIMILARITY = 0.35;

type CandidateKind = 'item' | 'supplier';

function selectCandidates(db: Db, kind: CandidateKind) {
  const candidates =
    kind === 'item'
      ? db.selectFrom('items').select(['id', 'name', 'searchText']).where('isDeleted', '=', 0).where('isActive', '=', 1)
      : db
          .selectFrom('parties')
          .select(['id', 'name', 'searchText'])
          .where('isDeleted', '=', 0)
          .where('type', '<>', 'customer');
  return db.selectFrom(candidates.as('candidate')).select(['id', 'name']);
}

/** Most similar first. SQL selects the `CANDIDATE_COUNT` names that share the most terms, and only those are scored. */
export async function listSimilarNames(
  db: Db,
  kind: CandidateKind,
  name: string,
  minSimilarity: number,
): Promise<{ id: string; similarity: number }[]> {
  const prefixes = tokenizeName(name)
    .slice(0, MAX_TERM_COUNT)
    .map((term) => term.slice(0, TERM_PREFIX_LENGTH));
  if (prefixes.length === 0) return [];
  const matchedLengths = prefixes.map((prefix) => sql`iif(instr(searchText, ${prefix}), ${sql.lit(prefix.length)}, 0)`);
  const rows = await selectCandidates(db, kind)
    .orderBy(sql.join(matchedLengths, sql` + `), 'desc')
    .orderBy(({ fn }) => fn('length', ['name']))
    .limit(sql.lit(CANDIDATE_COUNT))
    .execute();
  const matches = rows
    .map((row) => ({ id: row.id, similarity: calculateNameSimilarity(name, row.name) }))
    .filter(({ similarity }) => similarity >= minSimilarity);
  return orderBy(matches, ['similarity'], ['desc']);
}

/** The items whose names are most similar to `name`, the text of a supplier's invoice line. */
export const suggestItems = defineQuery({
  permission: 'purchases.manage',
  async run({ db, user }, name: string): Promise<Item[]> {
    const matches = await listSimilarNames(db, 'item', name, MIN_SUGGESTION_SIMILARITY);
    const itemIds = matches.slice(0, SUGGESTION_COUNT).map(({ id }) => id);
    const getItem = await loadMasterRecords(db, 'item', itemIds);
    return itemIds.map((id) => redactItemCost(user, getItem(id)));
  },
});
