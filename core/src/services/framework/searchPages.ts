import { createSearchMatcher } from '@retail/common/text';
import { PAGE_SIZE, type Cursor, type Page, type PageRequest } from './pagination';

export interface SearchRequest<PageCursor = Cursor> extends PageRequest<PageCursor> {
  searchText?: string;
}

/**
 * Loads pages until `PAGE_SIZE` rows match `request.searchText`. For text that has no normalized column, since SQLite
 * cannot normalize Arabic.
 */
export async function searchPages<Row, PageCursor>(
  request: SearchRequest<PageCursor>,
  loadPage: (cursor: PageCursor | null) => Promise<Page<Row, PageCursor>>,
  getRowText: (row: Row) => string,
): Promise<Page<Row, PageCursor>> {
  const isMatch = createSearchMatcher(request.searchText ?? '');
  const rows: Row[] = [];
  let cursor: PageCursor | null = request.cursor ?? null;
  do {
    const page = await loadPage(cursor);
    rows.push(...page.rows.filter((row) => isMatch(getRowText(row))));
    cursor = page.nextCursor;
  } while (cursor && rows.length < PAGE_SIZE);
  return { rows, nextCursor: cursor };
}
