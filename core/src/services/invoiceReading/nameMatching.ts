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

const CANDIDATE_SOURCES = {
  item: sql`items WHERE isDeleted = 0 AND isActive = 1`,
  supplier: sql`parties WHERE isDeleted = 0 AND type <> 'customer'`,
};

/** Most similar first. One SQL scan selects the few candidates that share the most terms, and only those are scored. */
export async function listSimilarNames(
  db: Db,
  kind: keyof typeof CANDIDATE_SOURCES,
  name: string,
  minSimilarity: number,
): Promise<{ id: string; similarity: number }[]> {
  const prefixes = tokenizeName(name)
    .slice(0, MAX_TERM_COUNT)
    .map((term) => term.slice(0, TERM_PREFIX_LENGTH));
  if (prefixes.length === 0) return [];
  const termScores = prefixes.map((prefix) => sql`(instr(searchText, ${prefix}) > 0) * ${sql.lit(prefix.length)}`);
  const { rows } = await sql<{ id: string; name: string }>`
    SELECT id, name FROM ${CANDIDATE_SOURCES[kind]}
    ORDER BY ${sql.join(termScores, sql` + `)} DESC, length(name)
    LIMIT ${sql.lit(CANDIDATE_COUNT)}`.execute(db);
  const matches = rows
    .map((row) => ({ id: row.id, similarity: calculateNameSimilarity(name, row.name) }))
    .filter(({ similarity }) => similarity >= minSimilarity);
  return orderBy(matches, ['similarity'], ['desc']);
}

/** The items whose names resemble a supplier's name for them. */
export const suggestItems = defineQuery({
  permission: 'purchases.manage',
  async run({ db, user }, name: string): Promise<Item[]> {
    const matches = await listSimilarNames(db, 'item', name, MIN_SUGGESTION_SIMILARITY);
    const itemIds = matches.slice(0, SUGGESTION_COUNT).map(({ id }) => id);
    const getItem = await loadMasterRecords(db, 'item', itemIds);
    return itemIds.map((id) => redactItemCost(user, getItem(id)));
  },
});
