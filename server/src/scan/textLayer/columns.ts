import { maxBy } from 'es-toolkit';
import { measureOverlap, type Cell, type Row, type Span } from './geometry';
import { TermList } from './TermList';

export type ColumnRole =
  | 'name'
  | 'quantity'
  | 'price'
  | 'amount'
  | 'discount'
  | 'vat'
  | 'unit'
  | 'bonus'
  | 'barcode'
  | 'lot'
  | 'expiry'
  | 'lotAndExpiry'
  | 'ignored'
  | 'unknown';

export interface Column extends Span {
  role: ColumnRole;
}

export interface Table {
  columns: Column[];
  /** Starts with a row above the first line, and can continue past the last one. */
  rows: Row[];
}

const VAT =
  'vat|tax(?:es)?|[cis]?gst|tva|ust|mwst|btw|iva|kdv|(?:umsatz|mehrwert)?steuer(?:satz|betrag)?|ضريبة|ضرائب|أداء|ض ق م';
const DISCOUNT = 'discounts?|disc|remise|rabatt|korting|خصم|خصومات|حسم|تخفيض';
const WITHHELD_TAX = [
  'with holding|withheld|wht|tds|retenue à la source|أرباح تجارية|أ ت ص',
  'ضريبة (?:خصم|مخصومة|استقطاع|مستقطعة|مقتطعة)',
  '(?:خصم|استقطاع|اقتطاع) (?:ضريبة|ضريبي|ضرائب|تحت حساب|(?:من |عند )?(?:منبع|مصدر)|و (?:إضافة|تحصيل))',
].join('|');

export const VAT_TERMS = new TermList(VAT);
export const EXPIRY_TERMS = new TermList(
  'exp|expiry|expires|expiration|best before|péremption|صلاحية|انتهاء|نفاذ|نفاد|اكسباير',
);
export const LOT_TERMS = new TermList('lot|batch|تشغيلة|دفعة|وجبة|طبخة|باتش|لوط');
export const BONUS_TERMS = new TermList('bonus|free|foc|بونص|بونس|مجاني|مجانية|مجانا|هدية');
export const DISCOUNT_TERMS = new TermList(DISCOUNT);
export const WITHHELD_TAX_TERMS = new TermList(WITHHELD_TAX);

/** "Total incl. VAT" and "Price after discount" name neither a tax nor a discount. */
const QUALIFIER_TERMS = new TermList(
  `(?:(?:in|ex)(?:c|[ck]l[a-z]*)?(?: of)?|\\+|with|without|before|after|ohne|mit|hors|شامل|شاملة|شاملا|قبل|بعد|مع|بدون) (?:${VAT}|${DISCOUNT}|${WITHHELD_TAX})`,
);

/** The first match wins, so "VAT amount" is a tax and "Unit price" is a price. */
const TERMS_BY_ROLE: [ColumnRole, TermList][] = [
  ['expiry', EXPIRY_TERMS],
  ['lot', LOT_TERMS],
  ['barcode', new TermList('bar code|ean|gtin|upc|بار كود')],
  ['bonus', BONUS_TERMS],
  ['discount', DISCOUNT_TERMS],
  ['vat', VAT_TERMS],
  [
    'amount',
    new TermList('(?:total|ext|extended|line) (?:price|cost)|prix total|gesamtpreis|إجمالي سعر|سعر (?:إجمالي|كلي)'),
  ],
  [
    'price',
    new TermList('price|rate|cost|each|unit amount|prix|p u|[a-z]*preis|[a-z]*prijs|precio|سعر|ثمن|إفرادي|مفرد|تكلفة'),
  ],
  [
    'quantity',
    new TermList('qty|qnty|quantity|units|pcs|hours|hrs|qté|quantité|menge|anzahl|aantal|cantidad|كمية|عدد'),
  ],
  [
    'amount',
    new TermList(
      'amount|amt|(?:sub)?total|value|net|gross|montant|[a-z]*betrag|gesamt|summe|totaal|bedrag|importe|إجمالي|مجموع|مبلغ|قيمة|صافي|جملة',
    ),
  ],
  [
    'name',
    new TermList(
      'description|desc|name|particulars|désignation|[a-z]*beschreibung|bezeichnung|omschrijving|اسم|بيان|وصف',
    ),
  ],
  ['ignored', new TermList('#|no|nr|number|id|s n|sl|sr|pos|code|sku|ref|référence|date|م|ت|رقم|تسلسل|كود|رمز|تاريخ')],
  ['unit', new TermList('unit|uom|unité|einheit|وحدة|تعبئة')],
  [
    'name',
    new TermList(
      'items?|products?|services?|goods|details|article|produit|artikel|صنف|أصناف|مادة|منتج|سلعة|خدمة|تفاصيل|دواء|بضاعة',
    ),
  ],
];

export function classifyHeading(heading: string): ColumnRole {
  const subject = removeQualifier(heading);
  if (LOT_TERMS.isIn(subject) && EXPIRY_TERMS.isIn(subject)) return 'lotAndExpiry';
  return TERMS_BY_ROLE.find(([, terms]) => terms.isIn(subject))?.[0] ?? 'unknown';
}

/** Cuts `label` at a phrase such as "including VAT". */
export function removeQualifier(label: string): string {
  return QUALIFIER_TERMS.splitText(label)?.before ?? label;
}

export function hasRole(columns: Column[], role: ColumnRole): boolean {
  return columns.some((column) => column.role === role);
}

/** Returns the column that `cell` overlaps most, or else the nearest. A name on a row of its own can cross columns. */
export function findColumn(columns: Column[], cell: Cell): Column | undefined {
  const nameColumns = columns.filter((column) => column.role === 'name' && measureOverlap(column, cell) > 0);
  const candidates = nameColumns.length > 0 && /\p{L}/u.test(cell.text) ? nameColumns : columns;
  return maxBy(candidates, (column) => measureOverlap(column, cell));
}
