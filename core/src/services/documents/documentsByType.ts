import type { Expression, SqlBool } from 'kysely';
import { loadDocuments, type Db } from '../../database';
import { ALL_DATES, type DateRange, type DocumentOf, type DocumentType } from '../../domain';
import { buildPage, buildRangeCursorFilter, PAGE_LIMIT, type Page, type PageRequest } from '../framework';

export interface PeriodPageRequest extends PageRequest {
  range?: DateRange;
}

/**
 * One page of whole documents of `type`, newest first. `conditions` can use the columns of `documents`. Does not check
 * that the user may see the documents.
 */
export async function loadDocumentsByType<Type extends DocumentType>(
  db: Db,
  type: Type,
  { cursor, range = ALL_DATES }: PeriodPageRequest,
  conditions: readonly Expression<SqlBool>[],
): Promise<Page<DocumentOf<Type>>> {
  const query = db
    .selectFrom('documents')
    .where('type', '=', type)
    .where(buildRangeCursorFilter(['businessDate', 'hlc', 'documents.id'], '<', range, cursor))
    .where((builder) => builder.and(conditions))
    .orderBy('businessDate', 'desc')
    .orderBy('hlc', 'desc')
    .orderBy('documents.id', 'desc')
    .limit(PAGE_LIMIT);
  const documents = await loadDocuments(query, [type]);
  return buildPage(documents, ({ businessDate, hlc, id }) => [businessDate, hlc, id]);
}
