import type { Element } from '@xmldom/xmldom';
import Big from 'big.js';
import { readAllowanceCharges, readUblLine } from './readUblLine';
import { UblError } from './ublError';
import type { DecimalText, UblInvoice, UblLine, UblParty, UblTaxSubtotal, UblTotals } from './ublInvoice';
import { findDate, findDecimal, findText, requireValue } from './ublValues';
import { findElements, parseUblRoot } from './ublXml';

const MAX_LINE_COUNT = 2000;
// UNCL 1001.
const CREDIT_NOTE_TYPE_CODES = ['81', '83', '261', '262', '296', '308', '381', '396', '420', '458', '532'];
const ADVANCE_TYPE_CODES = ['325', '386'];
const ADDRESS_ELEMENTS = ['BuildingNumber', 'StreetName', 'AddressLine/Line', 'CitySubdivisionName', 'CityName'];

/**
 * Reads a UBL 2.0 or 2.1 invoice or credit note, or throws `UblError`. A caller that reads a file compares its size
 * with `MAX_UBL_BYTES` before decoding it.
 */
export function readUblInvoice(xml: string): UblInvoice {
  const root = parseUblRoot(xml);
  const currency = readCurrency(root);
  const taxTotals = findTaxTotals(root, currency);
  const invoice: Omit<UblInvoice, 'totals'> = {
    type: readType(root),
    number: requireValue(root, 'ID', findText),
    uuid: findText(root, 'UUID'),
    issueDate: requireValue(root, 'IssueDate', findDate),
    dueDate: findDate(root, 'DueDate') ?? findDate(root, 'PaymentMeans/PaymentDueDate'),
    currency,
    referencedInvoiceNumber: readReferencedNumber(root),
    supplier: readParty(root, 'AccountingSupplierParty/Party'),
    customer: readParty(root, 'AccountingCustomerParty/Party'),
    lines: readLines(root),
    allowanceCharges: readAllowanceCharges(root),
    taxSubtotals: taxTotals.flatMap((taxTotal) => findElements(taxTotal, 'TaxSubtotal')).map(readTaxSubtotal),
  };
  return { ...invoice, totals: readTotals(root, invoice, taxTotals) };
}

function readType(root: Element): UblInvoice['type'] {
  const typeCode = findText(root, 'InvoiceTypeCode') ?? '';
  if (root.localName === 'CreditNote' || CREDIT_NOTE_TYPE_CODES.includes(typeCode)) return 'creditNote';
  return ADVANCE_TYPE_CODES.includes(typeCode) ? 'advanceInvoice' : 'invoice';
}

function readCurrency(root: Element): string {
  const currency =
    findText(root, 'DocumentCurrencyCode') ?? findAmountCurrency(root, 'LegalMonetaryTotal/PayableAmount');
  if (currency === null) throw new UblError('missingElement', { element: 'DocumentCurrencyCode' });
  if (!/^[a-z]{3}$/i.test(currency))
    throw new UblError('invalidValue', { element: 'DocumentCurrencyCode', value: currency });
  return currency.toUpperCase();
}

function findAmountCurrency(parent: Element, path: string): string | null {
  return findElements(parent, path)[0]?.getAttribute('currencyID')?.trim().toUpperCase() || null;
}

function readReferencedNumber(root: Element): string | null {
  const path = 'BillingReference/InvoiceDocumentReference/ID';
  return findElements(root, path).length === 1 ? findText(root, path) : null;
}

function readParty(root: Element, path: string): UblParty {
  const addressParts = ADDRESS_ELEMENTS.map((name) => findText(root, `${path}/PostalAddress/${name}`));
  return {
    name: findText(root, `${path}/PartyName/Name`) ?? findText(root, `${path}/PartyLegalEntity/RegistrationName`),
    taxNumber: findText(root, `${path}/PartyTaxScheme/CompanyID`),
    phone: findText(root, `${path}/Contact/Telephone`),
    address: addressParts.filter((part) => part !== null).join(', ') || null,
  };
}

function readLines(root: Element): UblLine[] {
  const path = `${root.localName}Line`;
  const elements = findElements(root, path);
  if (elements.length === 0) throw new UblError('missingElement', { element: path });
  if (elements.length > MAX_LINE_COUNT) throw new UblError('tooManyLines', { limit: MAX_LINE_COUNT });
  return elements.map(readUblLine);
}

/**
 * Returns the `TaxTotal` elements in `currency`. If some have subtotals, the others are dropped: they repeat the tax in
 * the accounting currency, and would double it when that is also `currency`.
 */
function findTaxTotals(root: Element, currency: string): Element[] {
  const taxTotals = findElements(root, 'TaxTotal').filter(
    (taxTotal) => (findAmountCurrency(taxTotal, 'TaxAmount') ?? currency) === currency,
  );
  const itemizedTotals = taxTotals.filter((taxTotal) => findElements(taxTotal, 'TaxSubtotal').length > 0);
  return itemizedTotals.length > 0 ? itemizedTotals : taxTotals.slice(0, 1);
}

function readTaxSubtotal(subtotal: Element): UblTaxSubtotal {
  return {
    taxableAmount: findDecimal(subtotal, 'TaxableAmount'),
    taxAmount: requireValue(subtotal, 'TaxAmount', findDecimal),
    vatRate: findDecimal(subtotal, 'TaxCategory/Percent') ?? findDecimal(subtotal, 'Percent'),
    categoryCode: findText(subtotal, 'TaxCategory/ID'),
  };
}

/** UBL requires only `PayableAmount`. A total that the file omits is derived. */
function readTotals(root: Element, invoice: Omit<UblInvoice, 'totals'>, taxTotals: Element[]): UblTotals {
  const findTotal = (name: string): DecimalText | null => findDecimal(root, `LegalMonetaryTotal/${name}`);
  const sumAllowanceCharges = (isCharge: boolean): DecimalText =>
    sumDecimals(invoice.allowanceCharges.filter((entry) => entry.isCharge === isCharge).map(({ amount }) => amount));
  const payableAmount = requireValue(root, 'LegalMonetaryTotal/PayableAmount', findDecimal);
  const prepaidAmount = findTotal('PrepaidAmount') ?? '0';
  const roundingAmount = findTotal('PayableRoundingAmount') ?? '0';
  return {
    lineNetAmount: findTotal('LineExtensionAmount') ?? sumDecimals(invoice.lines.map((line) => line.netAmount)),
    allowanceAmount: findTotal('AllowanceTotalAmount') ?? sumAllowanceCharges(false),
    chargeAmount: findTotal('ChargeTotalAmount') ?? sumAllowanceCharges(true),
    taxAmount: sumDecimals(taxTotals.map((taxTotal) => requireValue(taxTotal, 'TaxAmount', findDecimal))),
    taxInclusiveAmount:
      findTotal('TaxInclusiveAmount') ?? Big(payableAmount).plus(prepaidAmount).minus(roundingAmount).toFixed(),
    prepaidAmount,
    roundingAmount,
    payableAmount,
  };
}

function sumDecimals(values: DecimalText[]): DecimalText {
  return values.reduce((sum, value) => sum.plus(value), Big(0)).toFixed();
}
