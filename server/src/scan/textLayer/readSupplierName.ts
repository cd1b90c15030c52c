import { maxBy, takeWhile } from 'es-toolkit';
import { classifyHeading } from './columns';
import type { Row } from './geometry';
import { KeywordMatcher } from './KeywordMatcher';
import { findAdjacentValues, findLabels } from './labelledValues';
import { INVOICE_KEYWORDS } from './readInvoiceMetadata';
import { isTotalRow, VALUE_ROLES } from './tableEntries';
import type { TextDocument } from './textDocument';

const SUPPLIER_KEYWORDS = new KeywordMatcher(
  '(?:seller|supplier|vendor)(?: name)?|(?:bill )?from|sold by|(?:اسم )?(?:مورد|بائع)',
);
const CUSTOMER_KEYWORDS = new KeywordMatcher(
  '(?:(?:bill|billed|sold|ship|invoice) )?to|customer|buyer|client|m/s|(?:اسم )?(?:عميل|زبون|مشتري)|سادة|سيد|حضرة|مطلوب من',
);
const COMPANY_KEYWORDS = new KeywordMatcher(
  'l l c|w l l|ltd|limited|inc|co|company|corp|est|trading|fze|gmbh|b v|sarl|شركة|مؤسسة|مذخر|مستودع|مخازن|مصنع|محلات|مجموعة|مكتب',
);

const LETTERHEAD_CELL_COUNT = 3;

/**
 * Returns a labelled name, or else the first company that is not the customer, or else the largest text of the
 * letterhead.
 */
export function readSupplierName(document: TextDocument, rowsAboveLines: Row[]): string | null {
  const isName = (text: string): boolean =>
    /\p{L}{2}/u.test(text) &&
    !/[:@#]|\d{3}/.test(text) &&
    !INVOICE_KEYWORDS.matchesAnywhere(text) &&
    !SUPPLIER_KEYWORDS.matchesAnywhere(text) &&
    !CUSTOMER_KEYWORDS.matchesAnywhere(text);
  const listLabelledNames = (keywords: KeywordMatcher): string[] =>
    findLabels(document.rows, keywords)
      .filter(({ before, after }) => before === '' && /^ ?([:/]|$)/.test(after))
      .flatMap(
        (label) =>
          label.cell.text.split(':')[1]?.trim() ||
          findAdjacentValues(document, label, ({ text }) => (isName(text) ? text : null)).slice(0, 1),
      );

  const customerNames = listLabelledNames(CUSTOMER_KEYWORDS);
  const listCandidates = (rows: Row[]): { text: string; fontSize: number }[] =>
    rows
      .flatMap(({ cells, fontSize }) =>
        (document.isRightToLeft ? [...cells].reverse() : cells).map(({ text }) => ({ text, fontSize })),
      )
      .filter(({ text }) => isName(text) && !customerNames.includes(text));
  const company = listCandidates(document.rows).find(({ text }) => COMPANY_KEYWORDS.matchesAnywhere(text));
  // Several cells directly above the lines are headings, even if none is a known word.
  const isLastRow = (row: Row): boolean => row === rowsAboveLines.at(-1) && row.cells.length > 1;
  const letterheadRows = takeWhile(rowsAboveLines, (row) => !isTotalRow(row) && !isTableHeader(row) && !isLastRow(row));
  // A single word such as "Date" or "البيان" is a label, whereas "Value Foods" is a name.
  const letterheadTexts = listCandidates(letterheadRows).filter(
    ({ text }) => text.includes(' ') || classifyHeading(text) === 'unknown',
  );
  const letterhead = company ?? maxBy(letterheadTexts.slice(0, LETTERHEAD_CELL_COUNT), ({ fontSize }) => fontSize);
  return listLabelledNames(SUPPLIER_KEYWORDS).find(isName) ?? letterhead?.text ?? null;
}

function isTableHeader(row: Row): boolean {
  return row.cells.length > 1 && row.cells.some(({ text }) => VALUE_ROLES.includes(classifyHeading(text)));
}
