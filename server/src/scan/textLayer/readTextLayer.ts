import { hasScanLines, matchPrintedTotal, type ScanResponse } from '@retail/common/api';
import { difference, groupBy, orderBy, partition } from 'es-toolkit';
import type { Table } from './columns';
import { findHeadedTables } from './findHeadedTables';
import type { PageContent, Row } from './geometry';
import { inferTable } from './inferTable';
import { isCreditNote, readInvoiceMetadata } from './readInvoiceMetadata';
import { readTableLines } from './readTableLines';
import { readTotals, type Totals } from './readTotals';
import { buildTextDocument, type TextDocument } from './textDocument';

interface TableResult {
  amounts: Pick<ScanResponse, 'lines' | 'returnedLines'> & Totals;
  verifiedLineCount: number;
  /** The rows that are not lines. */
  otherRows: Row[];
}

/** Reads every table that could hold the items, and returns the one with the most verified lines. */
export function readTextLayer(pages: PageContent[], shopCurrency?: string): ScanResponse {
  const document = buildTextDocument(pages, shopCurrency);
  const headedTables = findHeadedTables(document);
  // A header that is repeated on each page continues one table.
  const tablesByHeader = groupBy(headedTables, ({ columns }) => columns.map(({ role }) => role).join());
  const inferredTable = inferTable(document, headedTables[0]?.columns ?? []);
  const inferred = readTables(document, inferredTable ? [inferredTable] : []);
  // The sort is stable, so on a tie a table with a header precedes `inferred`.
  const [best = inferred] = orderBy(
    [...Object.values(tablesByHeader).map((tables) => readTables(document, tables)), inferred],
    ['verifiedLineCount', ({ amounts }) => matchPrintedTotal(amounts) !== null, ({ amounts }) => hasScanLines(amounts)],
    ['desc', 'desc', 'desc'],
  );
  return {
    ...readInvoiceMetadata({ ...document, rows: best.otherRows }),
    currency: document.currency,
    ...best.amounts,
  };
}

function readTables(document: TextDocument, tables: Table[]): TableResult {
  const tableLines = tables.flatMap((table) => readTableLines(document, table));
  const isAllReturned = isCreditNote(document);
  const [returned, purchased] = partition(tableLines, ({ isReturned }) => isReturned || isAllReturned);
  const lines = { lines: purchased.map(({ line }) => line), returnedLines: returned.map(({ line }) => line) };
  const otherRows = difference(
    document.rows,
    tableLines.flatMap(({ valueRows }) => valueRows),
  );
  return {
    // Only `otherRows` are searched, or the column heading "Total" would be read as a label of the first line's amount.
    amounts: { ...lines, ...readTotals({ ...document, rows: otherRows }, lines) },
    verifiedLineCount: tableLines.filter(({ isVerified }) => isVerified).length,
    otherRows,
  };
}
