import type { Db } from '../../database';
import { PARTY_ACCOUNTS, toMajorUnits } from '../../domain';
import { applyDirection, convertPayment, VOUCHER_TYPES, type MoneyDirection, type Voucher } from '../../domain/debts';
import { getCurrencyOnDate } from '../currencies';
import { defineQuery, getMasterRecord, getVisibleDocument, requirePermission, type ServiceContext } from '../framework';
import { getSubledgerBalances } from '../ledger';
import { toChequeInput } from './chequeInput';
import { VOUCHER_PERMISSIONS } from './debtAccess';
import { listSettledItemIds } from './originalVoucher';
import { toPartyAmountInput } from './partyAmountInput';
import type { VoucherInput } from './postVoucher';

export type VoucherDraft = Omit<VoucherInput, 'id'>;

export interface VoucherDraftRequest {
  direction: MoneyDirection;
  partyId?: string;
  /** Defaults to a currency in which there is a debt to settle. */
  currency?: string;
  /** An open item of the party, which the draft settles in full. */
  invoiceId?: string;
  /** A voucher to correct. It replaces `partyId`. */
  sourceDocumentId?: string;
}

function toTenderInput(tender: Voucher['tender']): Partial<VoucherDraft> {
  const { method } = tender;
  if (method !== 'cheque') return method === 'bank' ? { method, accountId: tender.account.id } : { method };
  if (tender.endorsedCheque) return { method: 'endorsement', endorsedChequeId: tender.endorsedCheque.id };
  return { method, ...toChequeInput(tender.cheque) };
}

/** `settledAmount` is blank if the rates give it, so that it follows a corrected amount or rate. */
async function copyVoucher(context: ServiceContext, voucher: Voucher): Promise<VoucherDraft> {
  const { db } = context;
  const { tender, settlement, amount, exchangeRate } = voucher;
  const currency = await getMasterRecord(db, 'currency', voucher.currency);
  const debtCurrency = await getCurrencyOnDate(context, settlement.currency, voucher.businessDate);
  const hasEnteredSettledAmount =
    debtCurrency.id !== currency.id &&
    convertPayment(amount, { ...currency, exchangeRate }, debtCurrency, [settlement.amount]) !== settlement.amount;
  return {
    ...toPartyAmountInput(voucher, currency),
    ...toTenderInput(tender),
    debtCurrency: debtCurrency.id,
    settledAmount: hasEnteredSettledAmount ? toMajorUnits(settlement.amount, debtCurrency) : '',
    discount: settlement.discount === 0 ? '' : toMajorUnits(settlement.discount, debtCurrency),
    chosenItemIds: await listSettledItemIds(db, voucher),
    note: voucher.note,
  };
}

async function buildNewVoucher(db: Db, request: VoucherDraftRequest): Promise<VoucherDraft> {
  const { direction, partyId = '', invoiceId = '' } = request;
  const party = await getMasterRecord(db, 'party', partyId);
  const item = await db.selectFrom('open_items').selectAll().where('documentId', '=', invoiceId).executeTakeFirst();
  const isSettleable = item?.partyId === partyId && applyDirection(direction, item.amount) > 0;
  const invoice = isSettleable ? item : undefined;
  const balances = await getSubledgerBalances(db, PARTY_ACCOUNTS, partyId);
  const debts = balances.filter(({ amount }) => applyDirection(direction, amount) > 0);
  const debt = invoice ?? debts.find(({ currency }) => currency === party.currency) ?? debts[0];
  const currency = await getMasterRecord(db, 'currency', request.currency ?? debt?.currency ?? party.currency);
  return {
    partyId,
    method: 'cash',
    amount: invoice ? toMajorUnits(Math.abs(invoice.amount), currency) : '',
    currency: currency.id,
    debtCurrency: currency.id,
    exchangeRate: currency.exchangeRate,
    chosenItemIds: invoice ? [invoiceId] : [],
  };
}

/**
 * The changes to a voucher form that now settles the balance in `debtCurrency`. An entered `amount` keeps its currency,
 * and what was entered in the previous `debtCurrency` is cleared.
 */
export function changeDebtCurrency(values: VoucherDraft, debtCurrency: string): Partial<VoucherDraft> {
  if (debtCurrency === values.debtCurrency) return {};
  const currency = values.amount === '' ? debtCurrency : values.currency;
  return { debtCurrency, currency, settledAmount: '', discount: '', chosenItemIds: [] };
}

/** The initial values of the voucher form. */
export const getVoucherDraft = defineQuery({
  permission: Object.values(VOUCHER_PERMISSIONS),
  async run(context, request: VoucherDraftRequest): Promise<VoucherDraft> {
    const { direction, sourceDocumentId } = request;
    requirePermission(context.user, VOUCHER_PERMISSIONS[direction]);
    if (!sourceDocumentId) return buildNewVoucher(context.db, request);
    const { document } = await getVisibleDocument(context, sourceDocumentId, [VOUCHER_TYPES[direction]]);
    return copyVoucher(context, document);
  },
});
