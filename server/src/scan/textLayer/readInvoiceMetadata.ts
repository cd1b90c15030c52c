import type { ScanResponse } from '@retail/common/api';
import { compact, takeWhile, uniq } from 'es-toolkit';
import { findDate, getOtherOrder, listDateReadings } from '../dates';
import type { Cell } from './geometry';
import { findAdjacentValues, findCode, findLabels, type Label } from './labelledValues';
import { KeywordMatcher } from './KeywordMatcher';
import type { TextDocument } from './textDocument';

const ARABIC_INVOICE = 'فاتورة|قائمة|وصل|إيصال|مستند|إشعار(?: دائن)?|مرتجع|مردود';
const INVOICE = `invoice|inv|credit (?:note|memo)|bill|receipt|document|doc|facture|factura|factuur|fatura|[a-z]*rechnungs?|beleg|${ARABIC_INVOICE}`;
const NUMBER = '#|number|num|no|nr|n°|id|ref|nummer|numéro|رقم|عدد';

export const INVOICE_KEYWORDS = new KeywordMatcher(INVOICE);
const INVOICE_NUMBER_KEYWORDS = new KeywordMatcher(
  `(?:${INVOICE})(?: (?:reference|serial|\\(\\d+\\)|ضريبية|مبسطة|مبيعات|بيع|نقد|نقدي|نقدية|آجل|آجلة|جملة))* (?:${NUMBER})`,
  `(?:رقم|عدد) (?:${ARABIC_INVOICE}|تسلسلي)|(?:n°|numéro)(?: de)? facture`,
  `(?:cash sales?|transaction) (?:${NUMBER})`,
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

const UNPAID_KEYWORDS = new KeywordMatcher(
  '(?<!من )(?:آجل|آجلة|بالآجل)|غير (?:مدفوعة?|مسددة?)|على حساب$|بالدين|ذمم',
  'unpaid|not paid|on (?:credit|account)|credit (?:sales?|invoice)|(?<=^|: ?)credit$|(?<=^|: ?)net (?:15|30|45|60|90)(?: days)?$',
);
const CASH_KEYWORDS = new KeywordMatcher('cash|نقد|نقدا|نقدي|نقدية|كاش');

/** A quantity, a price and an amount. */
const LINE_NUMBER_COUNT = 3;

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
export function readInvoiceMetadata(
  document: TextDocument,
): Pick<ScanResponse, 'invoiceNo' | 'date' | 'alternativeDate' | 'isUnpaid'> {
  const invoiceNo = readInvoiceNumber(document);
  const [date = null, alternativeDate] = readIssueDates(document, invoiceNo);
  return {
    invoiceNo,
    date,
    ...(alternativeDate && { alternativeDate }),
    ...(isUnpaid(document) && { isUnpaid: true }),
  };
}

/** A row that also has the word for cash is a printed choice between the two. */
function isUnpaid({ rows }: TextDocument): boolean {
  return findLabels(rows, UNPAID_KEYWORDS).some(({ row }) => findLabels([row], CASH_KEYWORDS).length === 0);
}

function readInvoiceNumber(document: TextDocument): string | null {
  const parseCode = (cell: Cell): string | null => {
    const text = cell.text.replace(/ ?([-/]) ?/g, '$1');
    return /^[:# ]*[\w./#-]+[:# ]*$/.test(text) ? findCode(text, text.toLowerCase()) : null;
  };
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

/** Returns the readings of the issue date, the most likely first. */
function readIssueDates(document: TextDocument, invoiceNo: string | null): string[] {
  const { dateOrder, isDateOrderProven } = document;
  const dateOrders = isDateOrderProven ? [dateOrder] : [dateOrder, getOtherOrder(dateOrder)];
  const listReadings = (text: string): string[] =>
    uniq(compact([findDate(text, dateOrder), ...listDateReadings(text, dateOrders)]));
  const parseDate = ({ text, recognition }: Pick<Cell, 'text' | 'recognition'>): { readings: string[] } | null => {
    const texts = [text, ...(recognition?.alternatives ?? []).map((alternative) => alternative.text)];
    const candidates = texts.map(listReadings).filter((readings) => readings.length > 0);
    // A year such as 2036 is a misread 2026.
    const readings =
      candidates.find(([date = '']) => Number.parseInt(date) <= new Date().getFullYear() + 1) ?? candidates[0];
    return readings ? { readings } : null;
  };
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
      parseDate({ text: label.after, recognition: label.cell.recognition }) ??
      parseDate(label.cell) ??
      findAdjacentValues(document, label, parseDate),
  );
  const otherDates = document.rows.flatMap((row) => row.cells).flatMap(({ text }) => parseDate({ text }) ?? []);
  return (labelledDates[0] ?? otherDates[0])?.readings ?? [];
}
