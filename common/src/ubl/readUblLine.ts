import type { Element } from '@xmldom/xmldom';
import type { UblAllowanceCharge, UblLine, UblLot } from './ublInvoice';
import { findBoolean, findDate, findDecimal, findText, requireValue } from './ublValues';
import { findElements } from './ublXml';

export function readUblLine(line: Element): UblLine {
  const quantityPath = line.localName === 'CreditNoteLine' ? 'CreditedQuantity' : 'InvoicedQuantity';
  const barcode = findText(line, 'Item/StandardItemIdentification/ID');
  const sellerItemId = findText(line, 'Item/SellersItemIdentification/ID');
  const name = findText(line, 'Item/Name') ?? findText(line, 'Item/Description') ?? sellerItemId ?? barcode;
  const baseQuantity = findDecimal(line, 'Price/BaseQuantity');
  return {
    name: name ?? requireValue(line, 'Item/Name', findText),
    barcode,
    sellerItemId,
    unitCode: findElements(line, quantityPath)[0]?.getAttribute('unitCode')?.trim() || null,
    quantity: findDecimal(line, quantityPath) ?? '1',
    price: findDecimal(line, 'Price/PriceAmount'),
    // Callers divide by the base quantity, so 0 counts as absent.
    baseQuantity: baseQuantity === null || baseQuantity === '0' ? '1' : baseQuantity,
    netAmount: requireValue(line, 'LineExtensionAmount', findDecimal),
    // An allowance inside `Price` is already deducted from `PriceAmount`, so it is not read.
    allowanceCharges: readAllowanceCharges(line),
    vatRate:
      findDecimal(line, 'Item/ClassifiedTaxCategory/Percent') ??
      findDecimal(line, 'TaxTotal/TaxSubtotal/TaxCategory/Percent') ??
      findDecimal(line, 'TaxTotal/TaxSubtotal/Percent'),
    lots: readLots(line),
    properties: findElements(line, 'Item/AdditionalItemProperty').map((property) => ({
      name: findText(property, 'Name') ?? '',
      value: findText(property, 'Value'),
    })),
  };
}

export function readAllowanceCharges(parent: Element): UblAllowanceCharge[] {
  return findElements(parent, 'AllowanceCharge').map((element) => ({
    isCharge: requireValue(element, 'ChargeIndicator', findBoolean),
    amount: requireValue(element, 'Amount', findDecimal),
    reason: findText(element, 'AllowanceChargeReason'),
    vatRate: findDecimal(element, 'TaxCategory/Percent'),
  }));
}

function readLots(line: Element): UblLot[] {
  return findElements(line, 'Item/ItemInstance')
    .map((instance) => ({
      lotNumber: findText(instance, 'LotIdentification/LotNumberID'),
      expiryDate: findDate(instance, 'LotIdentification/ExpiryDate') ?? findDate(instance, 'BestBeforeDate'),
    }))
    .filter((lot) => lot.lotNumber !== null || lot.expiryDate !== null);
}
