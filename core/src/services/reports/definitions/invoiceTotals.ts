import { sql, type RawBuilder } from 'kysely';
import type { DateRange, DocumentType, LedgerAccount } from '../../../domain';
import { buildDateFilter } from '../reportRows';

/** The `FROM` and `WHERE` clauses that read the effective documents of `types` in `range`, and no others. */
export function buildInvoiceSource(types: readonly DocumentType[], range: DateRange): RawBuilder<unknown> {
  return sql`documents INDEXED BY documents_by_type
    WHERE type IN (${sql.join(types)}) AND ${buildDateFilter(range)} AND status = 'effective'`;
}

/** What the current row of `documents` debited to `account`, in the base currency. */
export function selectPostedAmount(account: LedgerAccount): RawBuilder<number> {
  return sql`coalesce((
    SELECT sum(line.baseAmount) FROM journal_lines AS line
    WHERE (line.businessDate, line.hlc, line.documentId) = (documents.businessDate, documents.hlc, documents.id)
      AND line.account = ${account}), 0)`;
}
