import { allowsTypingError, foldSearchText, isNearMatch, listSearchTerms } from '@retail/common/text';
import { uniq } from 'es-toolkit';
import { sql, type Expression, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { getPrefixEnd, type Db } from '../../database';
import { buildCursorFilter, buildPage, PAGE_LIMIT, PAGE_SIZE, type Page } from './pagination';
import type { SearchRequest } from './searchPages';

const MAX_NEAR_CANDIDATE_COUNT = 1000;
const MAX_NEAR_MATCH_COUNT = 10;

interface Candidate {
  id: string;
  searchText: string;
  /** Lower comes first, among matches of the same rank. */
  priority: number;
}

export interface RecordMatch {
  id: string;
  /** True if nothing matched, and this name differs from the search by a typing error. */
  isNearMatch: boolean;
}

/** Selects the records of a list that pass `filter`. */
type CandidateSelector = (filter: Expression<SqlBool>) => Pick<SelectQueryBuilder<never, never, Candidate>, 'as'>;

function joinWithOr(filters: Expression<unknown>[]): RawBuilder<SqlBool> {
  return sql`(${sql.join(filters, sql` OR `)})`;
}

async function listNearMatches(db: Db, selectCandidates: CandidateSelector, terms: string[]): Promise<RecordMatch[]> {
  if (!terms.some(allowsTypingError)) return [];
  // One error leaves a term's first or last letters as they are.
  const filters = terms.map((term) => {
    const partLength = Math.max(2, Math.floor((term.length - 1) / 2));
    const parts = allowsTypingError(term) ? [term.slice(0, partLength), term.slice(-partLength)] : [term];
    return joinWithOr(parts.map((part) => sql`instr(searchText, ${part})`));
  });
  const candidates = await db
    .selectFrom(selectCandidates(sql`${sql.join(filters, sql` AND `)}`).as('candidate'))
    .select(['id', 'searchText'])
    .orderBy(sql`priority, searchText, id`)
    .limit(sql.lit(MAX_NEAR_CANDIDATE_COUNT))
    .execute();
  const matches = candidates.filter(({ searchText }) => isNearMatch(searchText, terms));
  return matches.slice(0, MAX_NEAR_MATCH_COUNT).map(({ id }) => ({ id, isNearMatch: true }));
}

/**
 * Pages the candidates that pass `filter`: the exact name, then names that start with the search, then those in which a
 * word does, then the rest. Without a search they are in order of name.
 */
export async function searchRecords(
  db: Db,
  { searchText = '', cursor }: SearchRequest,
  { selectCandidates, filter }: { selectCandidates: CandidateSelector; filter: Expression<SqlBool> },
): Promise<Page<RecordMatch>> {
  const terms = listSearchTerms(searchText);
  const [firstTerm] = terms;
  const text = foldSearchText(searchText);
  const prefixes = firstTerm ? uniq([text, firstTerm, `ال${firstTerm}`]) : [''];
  const isLeading = joinWithOr(prefixes.map((prefix) => sql`searchText BETWEEN ${prefix} AND ${getPrefixEnd(prefix)}`));
  const hasLeadingWord = joinWithOr(prefixes.map((prefix) => sql`instr(searchText, ${` ${prefix}`})`));
  const rank = sql<number>`CASE WHEN searchText = ${text} THEN 0 WHEN ${isLeading} THEN 1 WHEN ${hasLeadingWord} THEN 2 ELSE 3 END`;
  const sortColumns = firstTerm ? (['rank', 'priority', 'searchText', 'id'] as const) : (['searchText', 'id'] as const);

  const loadRows = (candidateFilter: Expression<SqlBool>) =>
    db
      .selectFrom(selectCandidates(candidateFilter).as('candidate'))
      .select(['id', 'searchText', 'priority', rank.as('rank')])
      .where(buildCursorFilter(sortColumns, '>', cursor))
      .orderBy(sql.raw(sortColumns.join()))
      .limit(PAGE_LIMIT)
      .execute();

  // The index finds the leading matches. They fill the page at a word's first letters, which most names contain.
  const leadingRows = firstTerm ? await loadRows(sql`${filter} AND ${isLeading}`) : [];
  const rows = leadingRows.length === PAGE_SIZE ? leadingRows : await loadRows(filter);
  if (rows.length === 0 && !cursor)
    return { rows: await listNearMatches(db, selectCandidates, terms), nextCursor: null };
  const { nextCursor } = buildPage(rows, (row) => sortColumns.map((column) => row[column]));
  return { rows: rows.map(({ id }) => ({ id, isNearMatch: false })), nextCursor };
}
