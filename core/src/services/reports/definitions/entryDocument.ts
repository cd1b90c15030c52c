import { normalizeDigits } from '@retail/common/text';
import { sql, type RawBuilder } from 'kysely';
import type { DocumentRow } from '../../../database';
import type { ReportCells, ReportRow } from '../../../domain/reports';
import { buildVisibilityFilter } from '../../framework';
import type { ReportContext } from '../reportDefinition';

/** The document of a journal line. One that the user may not see has no `number` or `title`. */
export interface EntryDocument extends Pick<DocumentRow, 'businessDate' | 'type' | 'number' | 'title'> {
  documentId: string;
  isVisible: number;
}

/** Joins the columns of `EntryDocument` to `journal_lines`, keeping those whose number or title has `searchText`. */
export async function buildDocumentJoin(context: ReportContext, searchText = ''): Promise<RawBuilder<unknown>> {
  const isVisible = await buildVisibilityFilter(context);
  const selectVisibleText = (column: string) => sql`iif(${isVisible}, ${sql.ref(column)}, NULL)`;
  const text = normalizeDigits(searchText).trim().toLowerCase();
  const isMatch = text ? sql`instr(lower(coalesce(number, '') || ' ' || coalesce(title, '')), ${text}) > 0` : sql`true`;
  return sql`CROSS JOIN (
    SELECT id, type, ${isVisible} AS isVisible,
      ${selectVisibleText('number')} AS number, ${selectVisibleText('title')} AS title
    FROM documents
  ) ON id = documentId AND ${isMatch}`;
}

export function getEntryTypeName({ t }: ReportContext, { type }: EntryDocument): string {
  return t([`documentTypes.${type}`, 'columns.document']);
}

export const ENTRY_COLUMNS = ['date', 'document', 'documentNumber', 'description'] as const;

/** A row with `cells` and those of `ENTRY_COLUMNS`. */
export function buildEntryRow(context: ReportContext, id: string, entry: EntryDocument, cells: ReportCells): ReportRow {
  return {
    id,
    cells: {
      date: entry.businessDate,
      document: getEntryTypeName(context, entry),
      documentNumber: entry.number ?? undefined,
      description: entry.title ?? undefined,
      ...cells,
    },
    target: entry.isVisible ? { kind: 'document', documentId: entry.documentId } : undefined,
  };
}
