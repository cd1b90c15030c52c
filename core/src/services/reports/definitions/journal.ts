import { sql } from 'kysely';
import { CHART_OF_ACCOUNTS } from '../../../domain';
import type { ReportRow } from '../../../domain/reports';
import { buildPage, buildRangeCursorFilter, PAGE_LIMIT, type Cursor, type Page } from '../../framework';
import type { ReportContext, ReportCursor, ReportDefinition, RowSearch } from '../reportDefinition';
import { selectRecordName } from '../reportRows';
import { listAccounts } from '../trends';
import { buildEntryRow, ENTRY_COLUMNS, selectReportLines, type ReportLine } from './reportLines';

export type JournalReportLine = ReportLine & { subledgerName: string | null };

const KEY_COLUMNS = ['businessDate', 'hlc', 'documentId', 'account', 'subledgerId', 'currency'] as const;

function getLineKey(line: JournalReportLine): Cursor {
  return KEY_COLUMNS.map((column) => line[column]);
}

/** Oldest first, without the lines on private accounts. Those sum to zero in each entry, so the rest still balances. */
export async function loadJournalLines(
  context: ReportContext,
  { cursor, searchText }: RowSearch,
): Promise<Page<JournalReportLine, ReportCursor>> {
  const allLines = await selectReportLines(context, searchText);
  const rows = await allLines
    .select(selectRecordName('subledgerId').as('subledgerName'))
    .where(buildRangeCursorFilter(KEY_COLUMNS, '>', context.range, cursor?.sortKey))
    .where('account', 'not in', listAccounts('private'))
    .orderBy(sql.join(KEY_COLUMNS.map((column) => sql.ref(column))))
    .limit(PAGE_LIMIT)
    .execute();
  // A cash register's stored name is only its device code.
  const lines = rows.map((line) =>
    line.account === 'cashRegister'
      ? { ...line, subledgerName: context.t('cashRegister', { deviceCode: line.subledgerName ?? '' }) }
      : line,
  );
  return buildPage(lines, (lastLine) => ({ sortKey: getLineKey(lastLine) }));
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
