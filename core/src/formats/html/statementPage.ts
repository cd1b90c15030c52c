import { isolateLeftToRight } from '@retail/common/text';
import { compact, sumBy } from 'es-toolkit';
import { ALL_DATES, type DateRange, type DocumentType, type IsoDate, type Party } from '../../domain';
import { getTranslator } from '../i18n';
import { buildBalanceRow, type PrintFormat, type PrintLetterhead } from '../printing';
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
  const { t } = format;
  const translateReportText = getTranslator(format.language, 'reportText');
  const formatAmount = (amount: number) => format.formatAmount(Math.abs(amount), statement.currency);

  function formatBalance(balance: number): string {
    if (balance === 0) return formatAmount(0);
    return `${formatAmount(balance)} ${t(balance > 0 ? 'statement.debitMark' : 'statement.creditMark')}`;
  }

  const { openingBalance, rows } = statement;
  const debit = sumBy(rows, ({ amount }) => Math.max(amount, 0));
  const credit = sumBy(rows, ({ amount }) => Math.min(amount, 0));
  const closingBalance = getClosingBalance(statement);
  yield {
    cells: ['', t('statement.openingBalance'), '', '', '', formatBalance(openingBalance)],
    emphasis: 'subtotal',
  };
  for (const { type, number, businessDate, amount, balance } of rows) {
    yield {
      cells: [
        isolateLeftToRight(businessDate),
        translateReportText(`documentTypes.${type}`),
        number,
        amount > 0 && formatAmount(amount),
        amount < 0 && formatAmount(amount),
        formatBalance(balance),
      ],
    };
  }
  yield {
    cells: ['', t('total'), '', formatAmount(debit), formatAmount(credit), formatBalance(closingBalance)],
    emphasis: 'total',
  };
}

export async function buildStatementPage(
  statement: PrintableStatement,
  letterhead: PrintLetterhead,
  format: PrintFormat,
): Promise<HtmlPage> {
  const { t, language } = format;
  const { party, range, currency } = statement;
  const { from, to } = range;
  const translateReportText = getTranslator(language, 'reportText');
  const dates =
    from === ALL_DATES.from ? translateReportText('asOf', { date: to }) : translateReportText('period', { from, to });
  const fields = compact([
    { label: t('statement.account'), value: isolateUserText(party.name) },
    party.phone !== '' && { label: t('phone'), value: isolateLeftToRight(party.phone) },
    { label: t('date'), value: dates },
    buildBalanceRow(t('statement.balance'), getClosingBalance(statement), currency, format),
  ]);
  const columns: TableColumn[] = [
    { label: t('date'), kind: 'code' },
    { label: t('statement.description'), kind: 'text' },
    { label: t('number'), kind: 'code' },
    { label: t('statement.debit'), kind: 'number' },
    { label: t('statement.credit'), kind: 'number' },
    { label: t('statement.balance'), kind: 'number' },
  ];
  const title = `${t('titles.statement')} ${party.name}`;
  const heading = renderHeading({ language, letterhead, title: t('titles.statement'), fields });
  const table = await renderLongTable(title, columns, generateRows(statement, format));
  return { title, language, body: markup`${heading}${table}` };
}
