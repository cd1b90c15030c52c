import { hasScanLines, matchPrintedTotal, type ScanLine, type ScanResponse } from '@retail/common/api';
import { compact, difference, groupBy, orderBy, partition, sumBy, takeWhile } from 'es-toolkit';
import type { Table } from './columns';
import { findHeadedTables } from './findHeadedTables';
import { mergeSpans, type Box, type PageContent, type Row } from './geometry';
import { inferAmountList } from './inferAmountList';
import { inferTable } from './inferTable';
import { listLineVariants } from './listLineVariants';
import { isCreditNote, readInvoiceMetadata } from './readInvoiceMetadata';
import { readSupplierName } from './readSupplierName';
import { readTableLines, type TableLine } from './readTableLines';
import { readTotals, type Totals } from './readTotals';
import { listDoubtfulMetadata } from './recognition';
import { buildTextDocument, type TextDocument } from './textDocument';

// A line's box has these margins, in multiples of the font size.
const BOX_MARGINS = { side: 0.6, aboveBaseline: 1.25, belowBaseline: 0.65 };

export interface LocatedScan extends ScanResponse {
  /** Where each line is printed on the page `pageIndex`. */
  boxesByLine: Map<ScanLine, Box>;
}

interface TableResult {
  amounts: Pick<ScanResponse, 'lines' | 'returnedLines'> & Totals;
  tableLines: TableLine[];
  verifiedLineCount: number;
  /** The rows that are not lines. */
  otherRows: Row[];
}

/** Reads every table that could hold the items, and returns the one with the most verified lines. */
export function readTextLayer(pages: PageContent[], shopCurrency?: string): LocatedScan {
  const document = buildTextDocument(pages, shopCurrency);
  const headedTables = findHeadedTables(document);
  // A header that is repeated on each page continues one table.
  const tablesByHeader = groupBy(headedTables, ({ columns }) => columns.map(({ role }) => role).join());
  const inferred = readTables(document, compact([inferTable(document, headedTables[0]?.columns ?? [])]));
  // The sort is stable, so on a tie a table with a header precedes `inferred`.
  const [bestTable = inferred] = orderBy(
    [...Object.values(tablesByHeader).map((tables) => readTables(document, tables)), inferred],
    ['verifiedLineCount', ({ amounts }) => matchPrintedTotal(amounts) !== null, ({ amounts }) => hasScanLines(amounts)],
    ['desc', 'desc', 'desc'],
  );
  const best = hasScanLines(bestTable.amounts) ? bestTable : readTables(document, compact([inferAmountList(document)]));
  const otherText = { ...document, rows: best.otherRows };
  const rowsAboveLines = takeWhile(document.rows, (row) => row !== best.tableLines[0]?.rows[0]);
  const metadata = { ...readInvoiceMetadata(otherText), supplierName: readSupplierName(otherText, rowsAboveLines) };
  const doubtfulFields = listDoubtfulMetadata(otherText, metadata);
  return {
    ...metadata,
    ...(doubtfulFields.length > 0 && { doubtfulFields }),
    currency: document.currency,
    ...best.amounts,
    boxesByLine: measureLineBoxes(best.tableLines),
  };
}

function readTables(document: TextDocument, tables: Table[]): TableResult {
  const tableLines = tables.flatMap((table) => readTableLines(document, table));
  const addsUp = (variant: TableLine[]): boolean => matchPrintedTotal(addTotals(document, variant).amounts) !== null;
  return addTotals(document, listLineVariants(tableLines).find(addsUp) ?? tableLines);
}

function addTotals(document: TextDocument, tableLines: TableLine[]): TableResult {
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
    tableLines,
    // Corrections can make the numbers of a wrong table add up by chance, so they count less.
    verifiedLineCount: sumBy(
      tableLines,
      ({ isVerified, correctedRoles }) => Number(isVerified) / (correctedRoles ? 2 : 1),
    ),
    otherRows,
  };
}

/** The boxes of one page are equally wide, so that their columns align. */
function measureLineBoxes(tableLines: TableLine[]): Map<ScanLine, Box> {
  const linesByPage = Object.values(groupBy(tableLines, ({ line }) => line.pageIndex ?? 0));
  const entries = linesByPage.flatMap((pageLines) => {
    const { left, right } = mergeSpans(pageLines.flatMap(({ rows }) => rows.flatMap((row) => row.cells)));
    return pageLines.map(({ line, rows }): [ScanLine, Box] => {
      const fontSize = Math.max(...rows.map((row) => row.fontSize));
      const baselines = rows.map((row) => row.baseline);
      const box = {
        left: left - BOX_MARGINS.side * fontSize,
        right: right + BOX_MARGINS.side * fontSize,
        top: Math.min(...baselines) - BOX_MARGINS.aboveBaseline * fontSize,
        bottom: Math.max(...baselines) + BOX_MARGINS.belowBaseline * fontSize,
      };
      return [line, box];
    });
  });
  return new Map(entries);
}
