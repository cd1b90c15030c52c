import { isEqual, pick } from 'es-toolkit';
import type { MoneyDirection } from '../debts';
import { COUNTERPARTY_VOID_RULE, STANDARD_VOID_RULE, type DocumentTraits } from '../ledger';
import type { AccessRule } from '../masterData';
import { INVOICE_TYPES, type InvoiceType } from './invoice';

export interface InvoiceTraits extends DocumentTraits {
  partyRole: 'customer' | 'supplier';
  /** The direction of the money that settles the invoice. For a quote or an order, that of the invoice it becomes. */
  paymentDirection: MoneyDirection;
  /** True if its amounts are subtracted in reports, and its `credits` reduce the party's debt. */
  isReturn: boolean;
  /** What its `source` field refers to. Null if it has no source. */
  sourceKind: 'quote' | 'invoice' | null;
}

/** The prices on a supplier's document are costs. */
const VIEW_PURCHASES: AccessRule = ['purchases.manage', 'costs.view'];

/** The part of `DOCUMENT_TRAITS` for the types that have the fields of an invoice. */
export const INVOICE_TRAITS = {
  sale: {
    numberLetter: 'S',
    viewPermission: 'anyUser',
    partyRole: 'customer',
    hasLedgerEffects: true,
    isOpeningEntry: false,
    isControlRecord: false,
    voidRule: { ...COUNTERPARTY_VOID_RULE, allowsSellerRequest: true },
    paymentDirection: 'in',
    isReturn: false,
    sourceKind: 'quote',
  },
  purchase: {
    numberLetter: 'P',
    viewPermission: VIEW_PURCHASES,
    partyRole: 'supplier',
    hasLedgerEffects: true,
    isOpeningEntry: false,
    isControlRecord: false,
    voidRule: COUNTERPARTY_VOID_RULE,
    paymentDirection: 'out',
    isReturn: false,
    sourceKind: null,
  },
  saleReturn: {
    numberLetter: 'R',
    viewPermission: 'anyUser',
    partyRole: 'customer',
    hasLedgerEffects: true,
    isOpeningEntry: false,
    isControlRecord: false,
    voidRule: COUNTERPARTY_VOID_RULE,
    paymentDirection: 'out',
    isReturn: true,
    sourceKind: 'invoice',
  },
  purchaseReturn: {
    numberLetter: 'D',
    viewPermission: VIEW_PURCHASES,
    partyRole: 'supplier',
    hasLedgerEffects: true,
    isOpeningEntry: false,
    isControlRecord: false,
    voidRule: COUNTERPARTY_VOID_RULE,
    paymentDirection: 'in',
    isReturn: true,
    sourceKind: 'invoice',
  },
  quote: {
    numberLetter: 'Q',
    viewPermission: 'anyUser',
    partyRole: 'customer',
    hasLedgerEffects: false,
    isOpeningEntry: false,
    isControlRecord: false,
    voidRule: STANDARD_VOID_RULE,
    paymentDirection: 'in',
    isReturn: false,
    sourceKind: null,
  },
} satisfies Record<InvoiceType, InvoiceTraits>;

/** The union of the invoice types whose traits match `Traits`. */
type InvoiceTypeWith<Traits> = {
  [Type in InvoiceType]: (typeof INVOICE_TRAITS)[Type] extends Traits ? Type : never;
}[InvoiceType];

function listInvoiceTypes<const Traits extends Partial<InvoiceTraits>>(traits: Traits): InvoiceTypeWith<Traits>[] {
  const names = Object.keys(traits) as (keyof InvoiceTraits)[];
  return INVOICE_TYPES.filter((type): type is InvoiceTypeWith<Traits> =>
    isEqual(pick(getInvoiceTraits(type), names), traits),
  );
}

/** Sales and their returns: the tax documents that the shop issues. */
export const SALE_TYPES = listInvoiceTypes({ partyRole: 'customer', hasLedgerEffects: true });
export type SaleType = (typeof SALE_TYPES)[number];

/** The part of `SALE_TYPES` that invoice counts and sales totals include. */
export const SALE_INVOICE_TYPES = listInvoiceTypes({ partyRole: 'customer', hasLedgerEffects: true, isReturn: false });

export const SALE_RETURN_TYPES = listInvoiceTypes({ partyRole: 'customer', hasLedgerEffects: true, isReturn: true });

/** What the shop offers a customer. A sale can convert it later. */
export const OFFER_TYPES = listInvoiceTypes({ partyRole: 'customer', hasLedgerEffects: false });

/** Purchases and their returns. */
export const PURCHASE_TYPES = listInvoiceTypes({ partyRole: 'supplier', hasLedgerEffects: true });

/** The types whose unpaid part is a debt, and whose lines can be returned. */
export const DEBT_INVOICE_TYPES = listInvoiceTypes({ hasLedgerEffects: true, isReturn: false });
export type ReturnSourceType = (typeof DEBT_INVOICE_TYPES)[number];

export const RETURN_TYPES = listInvoiceTypes({ isReturn: true });
export type InvoiceReturnType = (typeof RETURN_TYPES)[number];

export const RETURN_TYPE_BY_SOURCE = {
  sale: 'saleReturn',
  purchase: 'purchaseReturn',
} as const satisfies Record<ReturnSourceType, InvoiceReturnType>;

export function getInvoiceTraits(type: InvoiceType): InvoiceTraits {
  return INVOICE_TRAITS[type];
}

export function isReturnType(type: InvoiceType): type is InvoiceReturnType {
  return INVOICE_TRAITS[type].isReturn;
}
