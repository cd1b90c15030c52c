import type { ScanResponse } from '@retail/common/api';
import { maxBy, takeWhile } from 'es-toolkit';
import { findDate } from '../dates';
import type { Cell } from './geometry';
import { findAdjacentValues, findCode, findLabels, type Label } from './labelledValues';
import { KeywordMatcher } from './KeywordMatcher';
import type { TextDocument } from './textDocument';

const ARABIC_INVOICE = 'فاتورة|قائمة|وصل|إيصال|مستند|إشعار(?: دائن)?|مرتجع|مردود';
const INVOICE = `invoice|inv|credit (?:note|memo)|bill|receipt|document|doc|facture|factura|factuur|fatura|[a-z]*rechnungs?|beleg|${ARABIC_INVOICE}`;
const NUMBER = '#|number|num|no|nr|n°|id|ref|nummer|numéro|رقم|عدد';

const INVOICE_KEYWORDS = new KeywordMatcher(INVOICE);
const INVOICE_NUMBER_KEYWORDS = new KeywordMatcher(
  `(?:${INVOICE})(?: (?:reference|serial|\\(\\d+\\)|ضريبية|مبسطة|مبيعات|بيع|نقد|نقدي|نقدية|آجل|آجلة|جملة))* (?:${NUMBER})`,
  `(?:رقم|عدد) (?:${ARABIC_INVOICE}|تسلسلي)|(?:n°|numéro)(?: de)? facture`,
);
const SHORT_NUMBER_KEYWORDS = new KeywordMatcher(`(?:(?:tax|sales) )?(?:${INVOICE})(?: (?:ضريبية|مبيعات))?`, NUMBER);

const ORIGINAL_KEYWORDS = new KeywordMatcher('original|against|related|أصلية|مرجعية');
const CREDIT_NOTE_TITLE_KEYWORDS = new KeywordMatcher(
  '(?:(?:simplified|tax) )*credit (?:note|memo)|(?:sales|goods) returns?|return (?:invoice|note)',
  'إشعار دائن|(?:فاتورة|قائمة|سند) (?:مرتجع|مرتجعات|مردود|مردودات|إرجاع|استرجاع)|(?:مرتجع|مرتجعات|مردود|مردودات) (?:مبيعات|بيع)',
);

const ISSUE_DATE_KEYWORDS = new KeywordMatcher(
  `(?:${INVOICE}|issue|billing) (?:date|datum)|issued|(?:date of|date de|تاريخ) (?:${INVOICE}|issue|facturation|إصدار|تحرير)`,
);
const DATE_KEYWORDS = new KeywordMatcher('date|dated|datum|vom|fecha|tarih|تاريخ|بتاريخ');
const OTHER_DATE_KEYWORDS = new KeywordMatcher(
  'due|delivery|supply|order|po|ship|shipping|print|printed|expiry|payment|échéance|استحقاق|توريد|تسليم|طلب|طباعة|انتهاء|سداد',
);

const SUPPLIER_KEYWORDS = new KeywordMatcher(
  '(?:seller|supplier|vendor)(?: name)?|(?:bill )?from|sold by|(?:اسم )?(?:مورد|بائع)',
);
const CUSTOMER_KEYWORDS = new KeywordMatcher(
  '(?:(?:bill|billed|sold|ship|invoice) )?to|customer|buyer|client|m/s|(?:اسم )?(?:عميل|زبون|مشتري)|سادة|سيد|حضرة|مطلوب من',
);
const COMPANY_KEYWORDS = new KeywordMatcher(
  'l l c|w l l|ltd|limited|inc|co|company|corp|est|trading|fze|gmbh|b v|sarl|شركة|مؤسسة|مذخر|مستودع|مخازن|مصنع|محلات|مجموعة|مكتب',
);

/** A quantity, a price and an amount. */
const LINE_NUMBER_COUNT = 3;
const LETTERHEAD_CELL_COUNT = 3;

/** Reads only the rows above the first amounts, since the conditions below an invoice can mention credit notes. */
export function isCreditNote({ rows, numbersByCell }: TextDocument): boolean {
  return takeWhile(rows, ({ cells }) => cells.filter((cell) => numbersByCell.has(cell)).length < LINE_NUMBER_COUNT)
    .flatMap(({ cells }) => cells)
    .some(({ text }) => CREDIT_NOTE_TITLE_KEYWORDS.matchesStart(text));
}

/** Omits labels such as "Original invoice no", which refer to the invoice that a credit note corrects. */
function findCurrentInvoiceLabels({ rows }: TextDocument, keywords: KeywordMatcher): Label[] {
  return findLabels(rows, keywords).filter(({ cell }) => !ORIGINAL_KEYWORDS.matchesAnywhere(cell.text));
}

/** `document` excludes the table's lines, whose dates and codes are not the invoice's. */
export function readInvoiceMetadata(document: TextDocument): Pick<ScanResponse, 'invoiceNo' | 'date' | 'supplierName'> {
  const invoiceNo = readInvoiceNumber(document);
  return { invoiceNo, date: readIssueDate(document, invoiceNo), supplierName: readSupplierName(document) };
}

function readInvoiceNumber(document: TextDocument): string | null {
  const parseCode = ({ text }: Cell): string | null =>
    /^[:# ]*[\w./-]+[:# ]*$/.test(text) ? findCode(text, text.toLowerCase()) : null;
  // "No." or "Invoice" alone is a label only if no other word shares its cell, unlike in "Tax No." or "رقم الهاتف".
  const shortLabels = findLabels(document.rows, SHORT_NUMBER_KEYWORDS).filter(
    ({ before, after }) => before === '' && /^[.:# ]*([\w./-]*\d[\w./-]*)?$/.test(after),
  );
  const codes = [...findCurrentInvoiceLabels(document, INVOICE_NUMBER_KEYWORDS), ...shortLabels].flatMap((label) => {
    const { cell, before, after } = label;
    // In "INV-17", the label is a part of the number.
    if (/^[-/]?\d/.test(after) && /^[\w/-]+$/.test(cell.text)) return cell.text;
    return findCode(cell.text, after) ?? findCode(cell.text, before) ?? findAdjacentValues(document, label, parseCode);
  });
  return codes[0] ?? null;
}

function readIssueDate(document: TextDocument, invoiceNo: string | null): string | null {
  const parseDate = ({ text }: Pick<Cell, 'text'>): string | null => findDate(text, document.dateOrder);
  const isOtherDate = ({ before, after }: Label): boolean =>
    OTHER_DATE_KEYWORDS.matchesAnywhere(before) || OTHER_DATE_KEYWORDS.matchesAnywhere(after.replace(/\d.*/, ''));
  // A date beside the invoice number is preferred to any other plain date.
  const numberRows = document.rows.filter(
    ({ cells }) => invoiceNo && cells.some(({ text }) => text.split(' ').includes(invoiceNo)),
  );
  const labels = [
    ...findCurrentInvoiceLabels(document, ISSUE_DATE_KEYWORDS),
    ...findLabels([...numberRows, ...document.rows], DATE_KEYWORDS).filter((label) => !isOtherDate(label)),
  ];
  const labelledDates = labels.flatMap(
    (label) =>
      parseDate({ text: label.after }) ?? parseDate(label.cell) ?? findAdjacentValues(document, label, parseDate),
  );
  return (
    labelledDates[0] ?? document.rows.flatMap((row) => row.cells).flatMap((cell) => parseDate(cell) ?? [])[0] ?? null
  );
}

/**
 * Returns a labelled name, or else the first company that is not the customer, or else the largest text of the
 * letterhead.
 */
function readSupplierName(document: TextDocument): string | null {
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
  const candidates = document.rows
    .flatMap(({ cells, fontSize }) =>
      (document.isRightToLeft ? [...cells].reverse() : cells).map(({ text }) => ({ text, fontSize })),
    )
    .filter(({ text }) => isName(text) && !customerNames.includes(text));
  const letterhead =
    candidates.find(({ text }) => COMPANY_KEYWORDS.matchesAnywhere(text)) ??
    maxBy(candidates.slice(0, LETTERHEAD_CELL_COUNT), ({ fontSize }) => fontSize);
  return listLabelledNames(SUPPLIER_KEYWORDS).find(isName) ?? letterhead?.text ?? null;
}
