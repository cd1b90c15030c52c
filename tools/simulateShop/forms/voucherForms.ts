import {
  getVoucherDraft,
  postPayment,
  postReceipt,
  previewVoucher,
  type VoucherDraft,
} from '@retail/core/services/debts';
import { getBankId } from '../model/invoices';
import { createDocumentId, typeAmount, typeDollarRate } from '../staff/clerks';
import type { Form } from '../staff/form';
import type { Paper, Simulation } from '../staff/simulation';
import { editChangedFields, submitForm } from './corrections';
import { mistypeDate, mistypeNumber, mistypeParty } from './typos';

export interface VoucherEntry {
  date: string;
  partyId: string;
  method: 'cash' | 'bank' | 'cheque';
  chequeNumber?: string;
  currency: string;
  amount: number;
  debtCurrency: string;
  /** The balance that `amount` clears, although it is in another currency and does not convert to it exactly. */
  wholeDebt?: number;
  /** The part of the debt that is forgiven. */
  discount: number;
  /** The invoice that the payer names. */
  invoice?: Paper;
}

function typeVoucher(simulation: Simulation, entry: VoucherEntry): Partial<VoucherDraft> {
  const { date, partyId, method, currency, amount, debtCurrency, wholeDebt, discount, invoice } = entry;
  const settledAmount = wholeDebt ?? simulation.shop.convertAmount(amount, currency, debtCurrency, date);
  return {
    businessDate: date,
    partyId,
    method,
    accountId: method === 'cash' ? null : getBankId(currency),
    ...(method === 'cheque' && { chequeNumber: entry.chequeNumber, bankName: 'Rasheed', dueDate: date }),
    currency,
    debtCurrency,
    exchangeRate: typeDollarRate(simulation, date),
    amount: typeAmount(simulation, amount, currency),
    settledAmount: currency === debtCurrency ? '' : typeAmount(simulation, settledAmount, debtCurrency),
    discount: discount === 0 ? '' : typeAmount(simulation, discount, debtCurrency),
    chosenItemIds: invoice ? [invoice.documentId] : [],
  };
}

function defineVoucherForm(name: string, direction: 'in' | 'out'): Form<VoucherEntry> {
  const command = direction === 'in' ? postReceipt : postPayment;
  return {
    name,
    canBeLate: true,
    canBeRepeated: true,
    isRecognizable: ({ method }) => method === 'cheque',
    // A discount must not exceed the debt.
    isCheckedByApp: ({ discount }) => discount > 0,
    getPartyId: ({ partyId }) => partyId,
    typos: {
      amount: (entry, simulation) => ({
        ...entry,
        amount: mistypeNumber(simulation, entry.amount, 25),
        wholeDebt: undefined,
      }),
      party: (entry, simulation) => (entry.invoice ? null : mistypeParty(entry, simulation)),
      tender: (entry) => ({ ...entry, method: entry.method === 'cash' ? 'bank' : 'cash' }),
      date: mistypeDate,
    },
    async post(clerk, entry) {
      const draft = await getVoucherDraft(clerk.session, { direction, partyId: entry.partyId });
      const values = { ...draft, ...typeVoucher(clerk.simulation, entry) };
      // "Whole balance" fills in only the amount.
      const { balance } = await previewVoucher(clerk.session, {
        ...values,
        direction,
        debtCurrency: entry.debtCurrency,
      });
      if (Math.abs(balance) === entry.wholeDebt && entry.date === clerk.simulation.shop.today)
        values.settledAmount = '';
      return submitForm(clerk, command, { ...values, id: createDocumentId(clerk) });
    },
    async correct(clerk, documentId, posted, actual) {
      const { simulation, session } = clerk;
      const draft = await getVoucherDraft(session, { direction, sourceDocumentId: documentId });
      const values = editChangedFields(draft, typeVoucher(simulation, posted), typeVoucher(simulation, actual));
      return submitForm(clerk, command, { ...values, id: createDocumentId(clerk) });
    },
  };
}

export const receiptForm = defineVoucherForm('receipt', 'in');
export const paymentForm = defineVoucherForm('payment', 'out');
