import { isolateLeftToRight } from '@retail/common/text';
import { compact, sumBy } from 'es-toolkit';
import { ALL_DATES, type DateRange, type DocumentType, type IsoDate, type Party } from '../../domain';
import { buildBalanceRow, type PrintFormat, type PrintLetterhead } from '../printing';
import { REPORT_LABELS } from '../reports';
import { isolateUserText } from '../userText';
import { markup } from './markup';
import { renderHeading, type HtmlPage } from './page';
import { renderLongTable, type TableColumn, type TableRow } from './table';

/** Amounts and balances are positive when the party owes the shop. */
export interface PrintableStatement {
  party: Pick<Party, 'name' | 'phone'>;
  currency: string;
  range: DateRange;
  openingBalance: number;
  rows: { type: DocumentType; number: string | null; businessDate: IsoDate; amount: number; balance: number }[];
}

function getClosingBalance({ rows, openingBalance }: PrintableStatement): number {
  return rows.at(-1)?.balance ?? openingBalance;
}

function* generateRows(statement: PrintableStatement, format: PrintFormat): Generator<TableRow> {
  const { labels } = format;
  const { documentTypes } = REPORT_LABELS[format.language];
  const formatAmount = (amount: number) => format.formatAmount(Math.abs(amount), statement.currency);

  function formatBalance(balance: number): string {
    if (balance === 0) return formatAmount(0);
    return `${formatAmount(balance)} ${balance > 0 ? labels.statement.debitMark : labels.statement.creditMark}`;
  }

  const { openingBalance, rows } = statement;
  const debit = sumBy(rows, ({ amount }) => Math.max(amount, 0));
  const credit = sumBy(rows, ({ amount }) => Math.min(amount, 0));
  const closingBalance = getClosingBalance(statement);
  yield {
    cells: ['', labels.statement.openingBalance, '', '', '', formatBalance(openingBalance)],
    emphasis: 'subtotal',
  };
  for (const { type, number, businessDate, amount, balance } of rows) {
    yield {
      cells: [
        isolateLeftToRight(businessDate),
        documentTypes[type],
        number,
        amount > 0 && formatAmount(amount),
        amount < 0 && formatAmount(amount),
        formatBalance(balance),
      ],
    };
  }
  yield {
    cells: ['', labels.total, '', formatAmount(debit), formatAmount(credit), formatBalance(closingBalance)],
    emphasis: 'total',
  };
}

export async function buildStatementPage(
  statement: PrintableStatement,
  letterhead: PrintLetterhead,
  format: PrintFormat,
): Promise<HtmlPage> {
  const { labels, language } = format;
  const { party, range, currency } = statement;
  const reportLabels = REPORT_LABELS[language];
  const [from, to] = [isolateLeftToRight(range.from), isolateLeftToRight(range.to)];
  const dates = range.from === ALL_DATES.from ? reportLabels.formatAsOf(to) : reportLabels.formatPeriod(from, to);
  const fields = compact([
    { label: labels.statement.account, value: isolateUserText(party.name) },
    party.phone !== '' && { label: labels.phone, value: isolateLeftToRight(party.phone) },
    { label: labels.date, value: dates },
    buildBalanceRow(labels.statement.balance, getClosingBalance(statement), currency, format),
  ]);
  const columns: TableColumn[] = [
    { label: labels.date, kind: 'code' },
    { label: labels.statement.description, kind: 'text' },
    { label: labels.number, kind: 'code' },
    { label: labels.statement.debit, kind: 'number' },
    { label: labels.statement.credit, kind: 'number' },
    { label: labels.statement.balance, kind: 'number' },
  ];
  const title = `${labels.titles.statement} ${party.name}`;
  const heading = renderHeading({ language, letterhead, title: labels.titles.statement, fields });
  const table = await renderLongTable(title, columns, generateRows(statement, format));
  return { title, language, body: markup`${heading}${table}` };
}
