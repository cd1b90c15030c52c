import { UBL_NAMESPACES, type UblParty } from '@retail/common/ubl';
import Big from 'big.js';
import { groupBy, sumBy } from 'es-toolkit';
import {
  deriveUnitPrice,
  isGtin,
  toMajorUnits,
  toMinorUnits,
  type Currency,
  type DocumentOf,
  type Invoice,
  type InvoiceLine,
  type Item,
  type SaleType,
  type TaxClass,
} from '../../domain';
import { findStandardUnit } from '../../domain/units';
import { createElement, serializeDocument, type XmlElement } from '../xml';
import { splitLineByLot, UNIT_PROPERTIES, type LotLine } from './splitLineByLot';

// The schema fixes the order of an element's children.

export interface UblExport {
  invoice: DocumentOf<SaleType>;
  currency: Currency;
  supplier: UblParty;
  customer: UblParty | null;
  getItem: (id: string) => Item;
}

const DOCUMENT_NAMES = {
  sale: { root: 'Invoice', typeCode: '380', quantity: 'InvoicedQuantity' },
  saleReturn: { root: 'CreditNote', typeCode: '381', quantity: 'CreditedQuantity' },
} as const;
type DocumentNames = (typeof DOCUMENT_NAMES)[keyof typeof DOCUMENT_NAMES];

/** UNCL 5305. */
const TAX_CATEGORY_CODES: Record<TaxClass, string> = { standard: 'S', zeroRated: 'Z', exempt: 'E' };
const GENERIC_UNIT_CODE = 'C62';
const GTIN_SCHEME_ID = '0160';

function buildAmount(name: string, amount: number, currency: Currency): XmlElement {
  return createElement(`cbc:${name}`, new Big(toMajorUnits(amount, currency)).toFixed(currency.decimals), {
    currencyID: currency.id,
  });
}

function buildTaxScheme(): XmlElement {
  return createElement('cac:TaxScheme', [createElement('cbc:ID', 'VAT')]);
}

/** `O` (outside the scope of VAT) applies to standard-rated goods when the shop's `vatRate` is 0. */
function getTaxCategoryCode({ taxClass, vatRate }: Pick<InvoiceLine, 'taxClass' | 'vatRate'>): string {
  return taxClass === 'standard' && vatRate === '0' ? 'O' : TAX_CATEGORY_CODES[taxClass];
}

function buildTaxCategory(name: string, line: Pick<InvoiceLine, 'taxClass' | 'vatRate'>): XmlElement {
  return createElement(`cac:${name}`, [
    createElement('cbc:ID', getTaxCategoryCode(line)),
    createElement('cbc:Percent', line.vatRate),
    buildTaxScheme(),
  ]);
}

function buildParty({ name, taxNumber, phone, address }: UblParty): XmlElement {
  return createElement('cac:Party', [
    name && createElement('cac:PartyName', [createElement('cbc:Name', name)]),
    address &&
      createElement('cac:PostalAddress', [createElement('cac:AddressLine', [createElement('cbc:Line', address)])]),
    taxNumber && createElement('cac:PartyTaxScheme', [createElement('cbc:CompanyID', taxNumber), buildTaxScheme()]),
    phone && createElement('cac:Contact', [createElement('cbc:Telephone', phone)]),
  ]);
}

function buildTaxTotal({ lines, vat }: Invoice, currency: Currency): XmlElement {
  const categories = Object.values(groupBy(lines, (line) => `${getTaxCategoryCode(line)}|${line.vatRate}`));
  const subtotals = categories.map((categoryLines) =>
    createElement('cac:TaxSubtotal', [
      buildAmount(
        'TaxableAmount',
        sumBy(categoryLines, (line) => line.net),
        currency,
      ),
      buildAmount(
        'TaxAmount',
        sumBy(categoryLines, (line) => line.vat),
        currency,
      ),
      categoryLines[0] && buildTaxCategory('TaxCategory', categoryLines[0]),
    ]),
  );
  return createElement('cac:TaxTotal', [buildAmount('TaxAmount', vat, currency), ...subtotals]);
}

function buildMonetaryTotal({ net, total, payments }: Invoice, currency: Currency): XmlElement {
  const paidAmount = sumBy(payments, (payment) => payment.settledAmount);
  return createElement('cac:LegalMonetaryTotal', [
    buildAmount('LineExtensionAmount', net, currency),
    buildAmount('TaxExclusiveAmount', net, currency),
    buildAmount('TaxInclusiveAmount', total, currency),
    buildAmount('PrepaidAmount', paidAmount, currency),
    buildAmount('PayableAmount', total - paidAmount, currency),
  ]);
}

function buildItem(line: LotLine): XmlElement {
  const { barcode, lotNumber, expiryDate } = line;
  const propertyKeys =
    line.unitFactor === '1' ? (['unitName'] as const) : (['unitName', 'unitFactor', 'baseUnitName'] as const);
  const lot = createElement('cac:LotIdentification', [
    lotNumber && createElement('cbc:LotNumberID', lotNumber),
    expiryDate && createElement('cbc:ExpiryDate', expiryDate),
  ]);
  return createElement('cac:Item', [
    createElement('cbc:Name', line.itemName),
    createElement('cac:SellersItemIdentification', [createElement('cbc:ID', line.itemId)]),
    barcode &&
      createElement('cac:StandardItemIdentification', [
        createElement('cbc:ID', barcode, isGtin(barcode) ? { schemeID: GTIN_SCHEME_ID } : {}),
      ]),
    buildTaxCategory('ClassifiedTaxCategory', line),
    ...propertyKeys.map((key) =>
      createElement('cac:AdditionalItemProperty', [
        createElement('cbc:Name', UNIT_PROPERTIES[key]),
        createElement('cbc:Value', line[key]),
      ]),
    ),
    (lotNumber || expiryDate) && createElement('cac:ItemInstance', [lot]),
  ]);
}

/** UBL prices exclude VAT. Returns `net` ÷ `quantity` if `unitPrice` is null, includes VAT or gives less than `net`. */
function getNetPrice({ unitPrice, quantity, net }: LotLine, pricesIncludeVat: boolean, currency: Currency): string {
  if (unitPrice !== null && !pricesIncludeVat && toMinorUnits(new Big(quantity).times(unitPrice), currency) >= net)
    return unitPrice;
  return deriveUnitPrice(net, quantity, currency);
}

function buildLine(
  line: LotLine,
  lineNumber: number,
  names: DocumentNames,
  { invoice, currency }: UblExport,
): XmlElement {
  const price = getNetPrice(line, invoice.pricesIncludeVat, currency);
  const discount = toMinorUnits(new Big(line.quantity).times(price), currency) - line.net;
  return createElement(`cac:${names.root}Line`, [
    createElement('cbc:ID', String(lineNumber)),
    createElement(`cbc:${names.quantity}`, line.quantity, {
      unitCode: findStandardUnit(line.unitName)?.code ?? GENERIC_UNIT_CODE,
    }),
    buildAmount('LineExtensionAmount', line.net, currency),
    discount > 0 &&
      createElement('cac:AllowanceCharge', [
        createElement('cbc:ChargeIndicator', 'false'),
        createElement('cbc:AllowanceChargeReason', 'Discount'),
        buildAmount('Amount', discount, currency),
      ]),
    buildItem(line),
    createElement('cac:Price', [createElement('cbc:PriceAmount', price, { currencyID: currency.id })]),
  ]);
}

/** Writes a sale as a UBL 2.1 `Invoice`, and a sale return as a `CreditNote`. */
export function writeUblInvoice(input: UblExport): string {
  const { invoice, currency, supplier, customer, getItem } = input;
  const isSale = invoice.type === 'sale';
  const names = DOCUMENT_NAMES[invoice.type];
  const lines = invoice.lines.flatMap((line) => splitLineByLot(line, getItem(line.itemId)));
  const sourceNumber = isSale ? null : invoice.source?.number;
  const children = [
    createElement('cbc:UBLVersionID', '2.1'),
    createElement('cbc:ID', invoice.number ?? invoice.id),
    createElement('cbc:UUID', invoice.id),
    createElement('cbc:IssueDate', invoice.businessDate),
    isSale && !!invoice.dueDate && createElement('cbc:DueDate', invoice.dueDate),
    createElement(`cbc:${names.root}TypeCode`, names.typeCode),
    createElement('cbc:DocumentCurrencyCode', currency.id),
    !!sourceNumber &&
      createElement('cac:BillingReference', [
        createElement('cac:InvoiceDocumentReference', [createElement('cbc:ID', sourceNumber)]),
      ]),
    createElement('cac:AccountingSupplierParty', [buildParty(supplier)]),
    createElement('cac:AccountingCustomerParty', [customer && buildParty(customer)]),
    buildTaxTotal(invoice, currency),
    buildMonetaryTotal(invoice, currency),
    ...lines.map((line, index) => buildLine(line, index + 1, names, input)),
  ];
  const namespaces = {
    xmlns: UBL_NAMESPACES[names.root],
    'xmlns:cac': UBL_NAMESPACES.cac,
    'xmlns:cbc': UBL_NAMESPACES.cbc,
  };
  return serializeDocument(createElement(names.root, children, namespaces));
}
