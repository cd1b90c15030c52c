import type { z } from 'zod';
import type { Db } from '../../database';
import {
  applyOriginalItem,
  applyOriginalVat,
  BusinessRuleError,
  getDefaultDueDate,
  getInvoiceTraits,
  getToday,
  INVOICE_TYPES,
  parseAmount,
  settleInvoice,
  type Currency,
  type Invoice,
  type IsoDate,
  type Item,
  type Party,
  type PaymentPart,
  type Settlement,
  type ShopSettings,
} from '../../domain';
import {
  findMasterRecord,
  findOriginal,
  getCashRegisterId,
  getCurrentDevice,
  getKeptRecord,
  getMasterRecord,
  getShopSettings,
  listMasterRecords,
  loadMasterRecords,
  requireCashierShift,
  type RecordLookup,
  type ServiceContext,
} from '../framework';
import type { invoiceInputSchema, paymentInputSchema } from './invoiceInput';

type InvoiceHeaderInput = Omit<z.output<typeof invoiceInputSchema>, 'discount' | 'payments'>;
type ParsedPayment = z.output<typeof paymentInputSchema>;

/** The master data that an invoice is built from, with the input's blanks resolved to defaults. */
export interface InvoiceContext {
  settings: ShopSettings;
  party: Party | null;
  currency: Currency;
  baseCurrency: Currency;
  getCurrency: RecordLookup<'currency'>;
  cashRegisterId: string;
  /** The invoice that is being corrected. */
  original: Invoice | null;
  /** The invoice's stored fields that do not depend on its lines. */
  fields: Pick<Invoice, 'id' | 'party' | 'warehouseId' | 'dueDate' | 'note'> & { businessDate: IsoDate };
}

export async function loadInvoiceContext(context: ServiceContext, input: InvoiceHeaderInput): Promise<InvoiceContext> {
  const { db } = context;
  const original = findOriginal(context, INVOICE_TYPES);
  const issuedOriginal = original && getInvoiceTraits(original.type).partyRole === 'customer' ? original : null;
  const settings = applyOriginalVat(await getShopSettings(db), issuedOriginal);
  const device = await getCurrentDevice(context);
  const party = input.partyId === null ? null : await getKeptRecord(db, 'party', input.partyId);
  const warehouse = input.warehouseId === null ? null : await getMasterRecord(db, 'warehouse', input.warehouseId);
  const businessDate = input.businessDate ?? getToday(context.platform.clock);
  if (input.dueDate !== null && input.dueDate < businessDate)
    throw new BusinessRuleError('dueDateTooEarly', {}, 'dueDate');

  const currencies = await listMasterRecords(db, 'currency', { includeDeleted: true });
  function getCurrency(code: string): Currency {
    const currency = currencies.find(({ id }) => id === code);
    if (!currency) throw new BusinessRuleError('recordNotFound', { id: code });
    return currency;
  }

  return {
    settings,
    party,
    currency: getCurrency(input.currency ?? party?.currency ?? settings.baseCurrency),
    baseCurrency: getCurrency(settings.baseCurrency),
    getCurrency,
    cashRegisterId: await getCashRegisterId(context),
    original,
    fields: {
      id: input.id,
      party: party && { id: party.id, name: party.name, taxNumber: party.taxNumber },
      warehouseId: warehouse?.id ?? device.warehouseId,
      businessDate,
      dueDate: input.dueDate ?? undefined,
      note: input.note,
    },
  };
}

/** The items of `lines`. In a correction, they have the units and tax class that the original has. */
export async function loadInvoiceItems(
  { db }: ServiceContext,
  { original }: InvoiceContext,
  lines: readonly { itemId: string }[],
): Promise<(itemId: string) => Item> {
  const itemIds = lines.map((line) => line.itemId);
  const getItem = await loadMasterRecords(db, 'item', itemIds);
  return (itemId) => applyOriginalItem(getItem(itemId), original);
}

/** `invoice` without a `dueDate` that its party's terms give, so that a corrected party or date moves the due date. */
export async function omitDefaultDueDate<Document extends Invoice>(db: Db, invoice: Document): Promise<Document> {
  const party = invoice.party && (await findMasterRecord(db, 'party', invoice.party.id));
  const isDefault = party && invoice.dueDate === getDefaultDueDate(party, invoice.businessDate);
  return isDefault ? { ...invoice, dueDate: undefined } : invoice;
}

/** The entered `dueDate`. Without one, an invoice with a credit part is due after its party's `paymentTermDays`. */
export function resolveDueDate(
  { party, fields, original }: InvoiceContext,
  { credits }: Settlement,
): IsoDate | undefined {
  // The party's terms can be newer than a corrected credit invoice that has no due date.
  if (original?.credits.length && original.party?.id === party?.id && !original.dueDate) return fields.dueDate;
  return fields.dueDate ?? (party && credits.length > 0 ? getDefaultDueDate(party, fields.businessDate) : undefined);
}

/** The money account of `payment`, or an empty string for credit. `field` is the path that a refusal names. */
export async function resolveAccountId(
  context: ServiceContext,
  invoiceContext: InvoiceContext,
  payment: ParsedPayment,
  field: string,
): Promise<string> {
  switch (payment.method) {
    case 'cash':
      await requireCashierShift(context);
      return invoiceContext.cashRegisterId;
    case 'credit':
      if (!invoiceContext.party) throw new BusinessRuleError('creditNeedsParty', {}, 'partyId');
      return '';
    case 'bank': {
      const account =
        payment.accountId === null ? null : await getMasterRecord(context.db, 'moneyAccount', payment.accountId);
      if (account?.type !== 'bank') throw new BusinessRuleError('bankAccountRequired', {}, field);
      return account.id;
    }
  }
}

function getPaymentCurrency({ currency, getCurrency }: InvoiceContext, payment: ParsedPayment): Currency {
  // `currency` can have the invoice's own exchange rate, which `getCurrency` would not return.
  if (payment.method === 'credit' || payment.currency === null || payment.currency === currency.id) return currency;
  return getCurrency(payment.currency);
}

/** Resolves the entered payments' accounts and currencies, and settles `total` with them. */
export async function settlePayments(
  context: ServiceContext,
  invoiceContext: InvoiceContext,
  total: number,
  payments: readonly ParsedPayment[],
): Promise<Settlement> {
  const parts: PaymentPart[] = [];
  for (const [index, payment] of payments.entries()) {
    const currency = getPaymentCurrency(invoiceContext, payment);
    parts.push({
      method: payment.method,
      accountId: await resolveAccountId(context, invoiceContext, payment, `payments.${index}.accountId`),
      currency,
      amount: payment.amount === null ? null : parseAmount(payment.amount, currency, `payments.${index}.amount`),
      changeCurrency: payment.changeCurrency ? invoiceContext.getCurrency(payment.changeCurrency) : undefined,
    });
  }
  const { currency, baseCurrency, original } = invoiceContext;
  return settleInvoice({ total, currency, baseCurrency, parts, original });
}
