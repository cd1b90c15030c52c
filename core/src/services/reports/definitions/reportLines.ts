import { normalizeDigits } from '@retail/common/text';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Tables } from '../../../database';
import type { ReportCells, ReportRow } from '../../../domain/reports';
import { selectEntryDocuments, type EntryDocument } from '../../documents';
import type { ReportContext } from '../reportDefinition';

/** A journal line and its document. One that the user may not open has no `number` or `title`. */
export type ReportLine = Tables['journal_lines'] & Pick<EntryDocument, 'type' | 'number' | 'title' | 'isVisible'>;

const VISIBLE_NUMBER = sql<string | null>`iif(isVisible, number, NULL)`;
const ENTRY_TEXT = sql`lower(coalesce(${VISIBLE_NUMBER}, '') || ' ' || coalesce(title, ''))`;

/** The journal lines whose document's visible number or title contains `searchText`. */
export async function selectReportLines(
  context: ReportContext,
  searchText = '',
): Promise<SelectQueryBuilder<Tables, 'journal_lines', ReportLine>> {
  const text = normalizeDigits(searchText).trim().toLowerCase();
  return context.db
    .selectFrom('journal_lines')
    .innerJoin(await selectEntryDocuments(context), 'document.id', 'documentId')
    .selectAll('journal_lines')
    .select(['type', 'title', 'isVisible', VISIBLE_NUMBER.as('number')])
    .$if(text !== '', (query) => query.where(sql<SqlBool>`instr(${ENTRY_TEXT}, ${text}) > 0`));
}

export function getEntryTypeName({ t }: ReportContext, { type }: ReportLine): string {
  return t(`documentTypes.${type}`);
}

export const ENTRY_COLUMNS = ['date', 'document', 'documentNumber', 'description'] as const;

/** A row with `cells` and those of `ENTRY_COLUMNS`. */
export function buildEntryRow(context: ReportContext, id: string, entry: ReportLine, cells: ReportCells): ReportRow {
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
