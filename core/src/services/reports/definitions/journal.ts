import { sql } from 'kysely';
import { toSqlList, type Tables } from '../../../database';
import { CHART_OF_ACCOUNTS } from '../../../domain';
import type { ReportRow } from '../../../domain/reports';
import { buildCursorFilter, buildPage, PAGE_SIZE, type Page } from '../../framework';
import type { ReportContext, ReportDefinition, RowSearch } from '../reportDefinition';
import { selectRecordName } from '../reportRows';
import { listAccounts } from '../trends';
import { buildDocumentJoin, buildEntryRow, ENTRY_COLUMNS, type EntryDocument } from './entryDocument';

export type JournalReportLine = Tables['journal_lines'] & EntryDocument & { subledgerName: string | null };

const KEY_COLUMNS = ['businessDate', 'hlc', 'documentId', 'account', 'subledgerId', 'currency'] as const;

function getLineKey(line: JournalReportLine): (string | number)[] {
  return KEY_COLUMNS.map((column) => line[column]);
}

/** Oldest first. The private accounts of an entry sum to zero, so it still balances without them. */
export async function loadJournalLines(
  context: ReportContext,
  { cursor, searchText }: RowSearch,
): Promise<Page<JournalReportLine>> {
  const { from, to } = context.range;
  const { rows } = await sql<JournalReportLine>`
    SELECT journal_lines.*, type, number, title, isVisible, ${selectRecordName('subledgerId')} AS subledgerName
    FROM journal_lines ${await buildDocumentJoin(context, searchText)}
    WHERE ${cursor ? buildCursorFilter(KEY_COLUMNS, '>', cursor) : sql`businessDate >= ${from}`} AND businessDate <= ${to}
      AND account NOT IN ${toSqlList(listAccounts('private'))}
    ORDER BY ${sql.raw(KEY_COLUMNS.join())} LIMIT ${sql.lit(PAGE_SIZE)}`.execute(context.db);
  // A cash register's stored name is only its device code.
  const lines = rows.map((line) =>
    line.account === 'cashRegister'
      ? { ...line, subledgerName: context.t('cashRegister', { deviceCode: line.subledgerName ?? '' }) }
      : line,
  );
  return buildPage(lines, getLineKey);
}

function buildRow(context: ReportContext, line: JournalReportLine): ReportRow {
  const { account, currency, amount, baseAmount } = line;
  return buildEntryRow(context, getLineKey(line).join(':'), line, {
    accountNumber: String(CHART_OF_ACCOUNTS[account].number),
    account: context.t(`accounts.${account}`),
    subledger: line.subledgerName ?? undefined,
    debit: Math.max(baseAmount, 0),
    credit: Math.max(-baseAmount, 0),
    ...(currency !== context.settings.baseCurrency && { currency, foreignAmount: amount }),
  });
}

export const journal: ReportDefinition = {
  columns: [...ENTRY_COLUMNS, 'accountNumber', 'account', 'subledger', 'debit', 'credit', 'currency', 'foreignAmount'],
  titleColumn: 'account',
  rowCurrencyColumns: ['foreignAmount'],
  async loadPage(context, search) {
    const { rows, nextCursor } = await loadJournalLines(context, search);
    return { rows: rows.map((line) => buildRow(context, line)), nextCursor };
  },
};
