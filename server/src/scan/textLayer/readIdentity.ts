import type { ScanResponse } from '@retail/common/api';
import { maxBy, takeWhile } from 'es-toolkit';
import { findDate } from '../dates';
import type { Cell } from './geometry';
import { findAdjacentValues, findCode, findLabels, type Label } from './labelledValues';
import { TermList } from './TermList';
import type { TextDocument } from './textDocument';

const ARABIC_INVOICE = 'فاتورة|قائمة|وصل|إيصال|مستند|إشعار(?: دائن)?|مرتجع|مردود';
const INVOICE = `invoice|inv|credit (?:note|memo)|bill|receipt|document|doc|facture|factura|factuur|fatura|[a-z]*rechnungs?|beleg|${ARABIC_INVOICE}`;
const NUMBER = '#|number|num|no|nr|n°|id|ref|nummer|numéro|رقم|عدد';

const INVOICE_TERMS = new TermList(INVOICE);
const INVOICE_NUMBER_TERMS = new TermList(
  `(?:${INVOICE})(?: (?:reference|serial|\\(\\d+\\)|ضريبية|مبسطة|مبيعات|بيع|نقد|نقدي|نقدية|آجل|آجلة|جملة))* (?:${NUMBER})`,
  `(?:رقم|عدد) (?:${ARABIC_INVOICE}|تسلسلي)|(?:n°|numéro)(?: de)? facture`,
);
const SHORT_NUMBER_TERMS = new TermList(`(?:(?:tax|sales) )?(?:${INVOICE})(?: (?:ضريبية|مبيعات))?`, NUMBER);

const ORIGINAL_TERMS = new TermList('original|against|related|أصلية|مرجعية');
const CREDIT_NOTE_TITLE_TERMS = new TermList(
  '(?:(?:simplified|tax) )*credit (?:note|memo)|(?:sales|goods) returns?|return (?:invoice|note)',
  'إشعار دائن|(?:فاتورة|قائمة|سند) (?:مرتجع|مرتجعات|مردود|مردودات|إرجاع|استرجاع)|(?:مرتجع|مرتجعات|مردود|مردودات) (?:مبيعات|بيع)',
);

const ISSUE_DATE_TERMS = new TermList(
  `(?:${INVOICE}|issue|billing) (?:date|datum)|issued|(?:date of|date de|تاريخ) (?:${INVOICE}|issue|facturation|إصدار|تحرير)`,
);
const DATE_TERMS = new TermList('date|dated|datum|vom|fecha|tarih|تاريخ|بتاريخ');
const OTHER_DATE_TERMS = new TermList(
  'due|delivery|supply|order|po|ship|shipping|print|printed|expiry|payment|échéance|استحقاق|توريد|تسليم|طلب|طباعة|انتهاء|سداد',
);

const SUPPLIER_TERMS = new TermList(
  '(?:seller|supplier|vendor)(?: name)?|(?:bill )?from|sold by|(?:اسم )?(?:مورد|بائع)',
);
const CUSTOMER_TERMS = new TermList(
  '(?:(?:bill|billed|sold|ship|invoice) )?to|customer|buyer|client|m/s|(?:اسم )?(?:عميل|زبون|مشتري)|سادة|سيد|حضرة|مطلوب من',
);
const COMPANY_TERMS = new TermList(
  'l l c|w l l|ltd|limited|inc|co|company|corp|est|trading|fze|gmbh|b v|sarl|شركة|مؤسسة|مذخر|مستودع|مخازن|مصنع|محلات|مجموعة|مكتب',
);

/** A quantity, a price and an amount. */
const LINE_NUMBER_COUNT = 3;
const LETTERHEAD_CELL_COUNT = 3;

/** Reads only the rows above the first amounts, since the terms below an invoice can mention credit notes. */
export function isCreditNote({ rows, numbersByCell }: TextDocument): boolean {
  return takeWhile(rows, ({ cells }) => cells.filter((cell) => numbersByCell.has(cell)).length < LINE_NUMBER_COUNT)
    .flatMap(({ cells }) => cells)
    .some(({ text }) => CREDIT_NOTE_TITLE_TERMS.isAtStartOf(text));
}

/** Leaves out the labels of the invoice that a credit note corrects. */
function findOwnLabels({ rows }: TextDocument, terms: TermList): Label[] {
  return findLabels(rows, terms).filter(({ cell }) => !ORIGINAL_TERMS.isIn(cell.text));
}

/** `document` excludes the table's lines, whose dates and codes are not the invoice's. */
export function readIdentity(document: TextDocument): Pick<ScanResponse, 'invoiceNo' | 'date' | 'supplierName'> {
  const invoiceNo = readInvoiceNumber(document);
  return { invoiceNo, date: readIssueDate(document, invoiceNo), supplierName: readSupplierName(document) };
}

function readInvoiceNumber(document: TextDocument): string | null {
  const parseCode = ({ text }: Cell): string | null =>
    /^[:# ]*[\w./-]+[:# ]*$/.test(text) ? findCode(text, text.toLowerCase()) : null;
  // "No." or "Invoice" alone is a label only if no other word shares its cell, unlike in "Tax No." or "رقم الهاتف".
  const shortLabels = findLabels(document.rows, SHORT_NUMBER_TERMS).filter(
    ({ before, after }) => before === '' && /^[.:# ]*([\w./-]*\d[\w./-]*)?$/.test(after),
  );
  const codes = [...findOwnLabels(document, INVOICE_NUMBER_TERMS), ...shortLabels].flatMap((label) => {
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
    OTHER_DATE_TERMS.isIn(before) || OTHER_DATE_TERMS.isIn(after.replace(/\d.*/, ''));
  // A date beside the invoice number is preferred to any other plain date.
  const numberRows = document.rows.filter(
    ({ cells }) => invoiceNo && cells.some(({ text }) => text.split(' ').includes(invoiceNo)),
  );
  const labels = [
    ...findOwnLabels(document, ISSUE_DATE_TERMS),
    ...findLabels([...numberRows, ...document.rows], DATE_TERMS).filter((label) => !isOtherDate(label)),
  ];
  const labelledDates = labels.flatMap(
    (label) =>
      parseDate({ text: label.after }) ?? parseDate(label.cell) ?? findAdjacentValues(document, label, parseDate),
  );
  return (
    labelledDates[0] ?? document.rows.flatMap((row) => row.cells).flatMap((cell) => parseDate(cell) ?? [])[0] ?? null
  );
}

/** Takes a labelled name, or else the first company that is not the customer, or else the largest text of the letterhead. */
function readSupplierName(document: TextDocument): string | null {
  const isName = (text: string): boolean =>
    /\p{L}{2}/u.test(text) &&
    !/[:@#]|\d{3}/.test(text) &&
    !INVOICE_TERMS.isIn(text) &&
    !SUPPLIER_TERMS.isIn(text) &&
    !CUSTOMER_TERMS.isIn(text);
  const listLabelledNames = (terms: TermList): string[] =>
    findLabels(document.rows, terms)
      .filter(({ before, after }) => before === '' && /^ ?([:/]|$)/.test(after))
      .flatMap(
        (label) =>
          label.cell.text.split(':')[1]?.trim() ||
          findAdjacentValues(document, label, ({ text }) => (isName(text) ? text : null)).slice(0, 1),
      );

  const customerNames = listLabelledNames(CUSTOMER_TERMS);
  const candidates = document.rows
    .flatMap(({ cells, fontSize }) =>
      (document.isRightToLeft ? [...cells].reverse() : cells).map(({ text }) => ({ text, fontSize })),
    )
    .filter(({ text }) => isName(text) && !customerNames.includes(text));
  const letterhead =
    candidates.find(({ text }) => COMPANY_TERMS.isIn(text)) ??
    maxBy(candidates.slice(0, LETTERHEAD_CELL_COUNT), ({ fontSize }) => fontSize);
  return listLabelledNames(SUPPLIER_TERMS).find(isName) ?? letterhead?.text ?? null;
}
