/** A signed decimal without exponent or trailing zeros, such as `-12.5`. */
export type DecimalText = string;

export interface UblParty {
  name: string | null;
  taxNumber: string | null;
  phone: string | null;
  address: string | null;
}

export interface UblAllowanceCharge {
  isCharge: boolean;
  amount: DecimalText;
  reason: string | null;
  vatRate: DecimalText | null;
}

export interface UblLot {
  lotNumber: string | null;
  expiryDate: string | null;
}

export interface UblLine {
  name: string;
  barcode: string | null;
  sellerItemId: string | null;
  /** Usually a UN/ECE Recommendation 20 code, such as `KGM`. */
  unitCode: string | null;
  /** 1 if the file has none. */
  quantity: DecimalText;
  /** The price of `baseQuantity` units, without VAT and before `allowanceCharges`. */
  price: DecimalText | null;
  baseQuantity: DecimalText;
  /** Without VAT and after `allowanceCharges`. Producers do not always derive it from `price`. */
  netAmount: DecimalText;
  allowanceCharges: UblAllowanceCharge[];
  /** In percent. */
  vatRate: DecimalText | null;
  lots: UblLot[];
  /** The item's `AdditionalItemProperty` elements. */
  properties: { name: string; value: string | null }[];
}

export interface UblTaxSubtotal {
  taxableAmount: DecimalText | null;
  taxAmount: DecimalText;
  vatRate: DecimalText | null;
  /** A UNCL 5305 code, such as `S` (standard) or `Z` (zero-rated). */
  categoryCode: string | null;
}

export interface UblTotals {
  lineNetAmount: DecimalText;
  allowanceAmount: DecimalText;
  chargeAmount: DecimalText;
  taxAmount: DecimalText;
  taxInclusiveAmount: DecimalText;
  prepaidAmount: DecimalText;
  roundingAmount: DecimalText;
  payableAmount: DecimalText;
}

/** Amounts keep the file's signs, and dates are `YYYY-MM-DD`. */
export interface UblInvoice {
  /** An `Invoice` can be a credit note by its type code. An `advanceInvoice` is a pro forma or prepayment invoice. */
  type: 'invoice' | 'creditNote' | 'advanceInvoice';
  number: string;
  uuid: string | null;
  issueDate: string;
  dueDate: string | null;
  currency: string;
  /** The number of the invoice that this document corrects. Null if it corrects several. */
  referencedInvoiceNumber: string | null;
  supplier: UblParty;
  customer: UblParty;
  lines: UblLine[];
  allowanceCharges: UblAllowanceCharge[];
  taxSubtotals: UblTaxSubtotal[];
  totals: UblTotals;
}
