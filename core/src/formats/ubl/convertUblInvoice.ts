import type { Language } from '@retail/common/api';
import type { UblInvoice, UblLine } from '@retail/common/ubl';
import Big from 'big.js';
import { compact, partition, uniq } from 'es-toolkit';
import { deriveUnitPrice, positiveDecimalField, toMajorUnits, type CurrencyScale } from '../../domain';
import { CHARGE_NAMES, type SupplierInvoiceInput } from '../../domain/invoiceReading';
import { findStandardUnit } from '../../domain/units';
import { allocateUblTotal, type AllocatedLine } from './allocateUblTotal';
import { UNIT_PROPERTIES } from './splitLineByLot';

type SupplierLineInput = SupplierInvoiceInput['lines'][number];

function buildItemFields(line: UblLine, language: Language): Omit<SupplierLineInput, 'unitPrice'> {
  const findProperty = (name: string): string | null =>
    line.properties.find((property) => property.name === name)?.value ?? null;
  return {
    name: line.name,
    barcode: line.barcode,
    supplierItemCode: line.sellerItemId,
    unitName:
      findProperty(UNIT_PROPERTIES.unitName) ?? findStandardUnit(line.unitCode ?? '')?.[language] ?? line.unitCode,
    unitFactor: positiveDecimalField.safeParse(findProperty(UNIT_PROPERTIES.unitFactor)).data,
    baseUnitName: findProperty(UNIT_PROPERTIES.baseUnitName),
    quantity: line.quantity === '0' ? '1' : new Big(line.quantity).abs().toFixed(),
    // A line with several lots gives no quantity for each, so they become one batch with the earliest expiry.
    lotNumber: uniq(compact(line.lots.map(({ lotNumber }) => lotNumber))).join(' + ') || null,
    expiryDate: compact(line.lots.map(({ expiryDate }) => expiryDate)).sort()[0],
  };
}

/** Converts a UBL document to the input of the invoice review, whose lines sum to the supplier's total. */
export function convertUblInvoice(
  invoice: UblInvoice,
  currency: CurrencyScale,
  language: Language,
): SupplierInvoiceInput {
  const { isReturn, pricesIncludeVat, lines, reversedLines, vat, total } = allocateUblTotal(invoice, currency);
  const [freightLines, invoiceLines] = partition(lines, ({ line, vatRate }) => !line && vatRate === '0' && !isReturn);

  function convertLine({ line, vatRate, amount }: AllocatedLine, isReversed: boolean): SupplierLineInput {
    const itemFields = line
      ? buildItemFields(line, language)
      : { name: CHARGE_NAMES[language], quantity: '1', isService: true };
    // The review turns the difference between list price × quantity and `amount` into a discount. A return cannot have
    // one, and the list price excludes VAT, so those cases derive `unitPrice` from `amount`.
    const keepsListPrice = !isReturn && !isReversed && !pricesIncludeVat;
    const listPrice = line?.price && keepsListPrice ? new Big(line.price).div(line.baseQuantity).abs() : null;
    const unitPrice = listPrice?.toFixed() ?? deriveUnitPrice(amount, itemFields.quantity, currency);
    return { ...itemFields, vatRate, unitPrice, isReversed, amount: toMajorUnits(amount, currency) };
  }

  return {
    isCreditNote: isReturn,
    number: invoice.number,
    referencedNumber: invoice.referencedInvoiceNumber,
    date: invoice.issueDate,
    dueDate: invoice.dueDate,
    currency: invoice.currency,
    supplier: invoice.supplier,
    pricesIncludeVat,
    hasExactAmounts: true,
    lines: [
      ...invoiceLines.map((line) => convertLine(line, false)),
      ...reversedLines.map((line) => convertLine(line, true)),
    ],
    adjustments: freightLines.map(({ amount }) => ({ isCharge: true, amount: toMajorUnits(amount, currency) })),
    vat: toMajorUnits(vat, currency),
    total: toMajorUnits(total, currency),
  };
}
