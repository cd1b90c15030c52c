import { maxBy } from 'es-toolkit';
import { measureOverlap, type Cell, type Row, type Span } from './geometry';
import { KeywordMatcher } from './KeywordMatcher';

export type ColumnRole =
  | 'name'
  | 'quantity'
  | 'price'
  | 'amount'
  | 'discount'
  | 'vat'
  | 'unit'
  | 'packSize'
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

export const VAT_KEYWORDS = new KeywordMatcher(VAT);
export const EXPIRY_KEYWORDS = new KeywordMatcher(
  'exp|expiry|expires|expiration|best before|péremption|صلاحية|انتهاء|نفاذ|نفاد|اكسباير',
);
export const LOT_KEYWORDS = new KeywordMatcher('lot|batch|تشغيلة|دفعة|وجبة|طبخة|باتش|لوط');
export const BONUS_KEYWORDS = new KeywordMatcher('bonus|free|foc|بونص|بونس|مجاني|مجانية|مجانا|هدية');
export const DISCOUNT_KEYWORDS = new KeywordMatcher(DISCOUNT);
export const WITHHELD_TAX_KEYWORDS = new KeywordMatcher(WITHHELD_TAX);

/**
 * Phrases that qualify a heading: "Total incl. VAT" is not a VAT column, nor "Price after discount" a discount column.
 */
const QUALIFIER_KEYWORDS = new KeywordMatcher(
  `(?:(?:in|ex)(?:c|[ck]l[a-z]*)?(?: of)?|\\+|with|without|before|after|ohne|mit|hors|شامل|شاملة|شاملا|قبل|بعد|مع|بدون) (?:${VAT}|${DISCOUNT}|${WITHHELD_TAX})`,
);

/** The first match applies, so "VAT amount" is a tax and "Unit price" is a price. */
const KEYWORDS_BY_ROLE: [ColumnRole, KeywordMatcher][] = [
  ['expiry', EXPIRY_KEYWORDS],
  ['lot', LOT_KEYWORDS],
  ['barcode', new KeywordMatcher('bar code|ean|gtin|upc|بار كود')],
  ['bonus', BONUS_KEYWORDS],
  [
    'packSize',
    new KeywordMatcher(
      '^(?:ال)?(?:pack|تعبئة|شد|عبوة)(?: [/|]? ?pack)?$|pack size|packing|(?:pcs|units|qty) (?:per|/) (?:carton|ctn|case|box|pack)',
      '(?:عدد|قطع|حبات) (?:في |بال|داخل |لكل |/ )(?:كرتون|كارتون|صندوق|علبة|عبوة)',
    ),
  ],
  ['discount', DISCOUNT_KEYWORDS],
  ['vat', VAT_KEYWORDS],
  [
    'amount',
    new KeywordMatcher(
      '(?:total|ext|extended|line) (?:price|cost)|prix total|gesamtpreis|إجمالي سعر|سعر (?:إجمالي|كلي)',
    ),
  ],
  [
    'price',
    new KeywordMatcher(
      'price|rate|cost|each|unit amount|prix|p u|[a-z]*preis|[a-z]*prijs|precio|سعر|ثمن|إفرادي|مفرد|تكلفة',
    ),
  ],
  [
    'quantity',
    new KeywordMatcher('qty|qnty|quantity|units|pcs|hours|hrs|qté|quantité|menge|anzahl|aantal|cantidad|كمية|عدد'),
  ],
  [
    'amount',
    new KeywordMatcher(
      'amount|amt|(?:sub)?total|value|net|gross|montant|[a-z]*betrag|gesamt|summe|totaal|bedrag|importe|إجمالي|مجموع|مبلغ|قيمة|صافي|جملة',
    ),
  ],
  [
    'name',
    new KeywordMatcher(
      'description|desc|name|particulars|désignation|[a-z]*beschreibung|bezeichnung|omschrijving|اسم|بيان|وصف',
    ),
  ],
  [
    'ignored',
    new KeywordMatcher('#|no|nr|number|id|s n|sl|sr|pos|code|sku|ref|référence|date|م|ت|رقم|تسلسل|كود|رمز|تاريخ'),
  ],
  ['unit', new KeywordMatcher('unit|uom|unité|einheit|وحدة|تعبئة')],
  [
    'name',
    new KeywordMatcher(
      'items?|products?|services?|goods|details|article|produit|artikel|صنف|أصناف|مادة|منتج|سلعة|خدمة|تفاصيل|دواء|بضاعة',
    ),
  ],
];

export function classifyHeading(heading: string): ColumnRole {
  const subject = removeQualifier(heading);
  if (LOT_KEYWORDS.matchesAnywhere(subject) && EXPIRY_KEYWORDS.matchesAnywhere(subject)) return 'lotAndExpiry';
  return KEYWORDS_BY_ROLE.find(([, keywords]) => keywords.matchesAnywhere(subject))?.[0] ?? 'unknown';
}

/** Cuts `label` at a phrase such as "including VAT". */
export function removeQualifier(label: string): string {
  return QUALIFIER_KEYWORDS.splitText(label)?.before ?? label;
}

export function hasRole(columns: Column[], role: ColumnRole): boolean {
  return columns.some((column) => column.role === role);
}

/**
 * Returns the column that `cell` overlaps most, or else the nearest. A cell with letters that overlaps a name column
 * belongs to it, since a long name can extend across other columns.
 */
export function findColumn(columns: Column[], cell: Cell): Column | undefined {
  const nameColumns = columns.filter((column) => column.role === 'name' && measureOverlap(column, cell) > 0);
  const candidates = nameColumns.length > 0 && /\p{L}/u.test(cell.text) ? nameColumns : columns;
  return maxBy(candidates, (column) => measureOverlap(column, cell));
}
