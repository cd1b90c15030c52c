import { getPartyDebts, postCurrencyOffset } from '@retail/core/services/debts';
import { paymentForm, receiptForm, type VoucherEntry } from '../forms/voucherForms';
import { roundToMultiple, scaleAmount } from '../model/arithmetic';
import { DOLLAR, ISSUED_CHEQUES, PARTIES, RECEIVED_CHEQUES, type Party } from '../model/catalog';
import { getPartyBalance, listOpenDebts } from '../model/debts';
import { getBankId } from '../model/invoices';
import { createDocumentId, getOfficeClerk, runCommand } from '../staff/clerks';
import { completeOutstandingPaperwork, completePaperwork } from '../staff/paperwork';
import type { Device, Simulation } from '../staff/simulation';
import { submitPaper } from '../staff/submitPaper';
import { recordEnteredTransaction, type ShopEvent, type ShopEvents } from './shopEvent';

/** Adds the amount to a voucher in the party's currency. `debt` is positive. */
type PickTerms = (simulation: Simulation, voucher: VoucherEntry, debt: number) => Promise<VoucherEntry | null>;

function getMoneySign({ role }: Party): number {
  return role === 'customer' ? 1 : -1;
}

async function payDebt(simulation: Simulation, device: Device, pickTerms: PickTerms): Promise<boolean> {
  const { random, shop } = simulation;
  const getDebt = (party: Party): number =>
    getMoneySign(party) * getPartyBalance(shop, party.id, shop.getPartyCurrency(party.id));
  const debtors = PARTIES.filter((party) => getDebt(party) > 0);
  if (debtors.length === 0) return false;
  const party = random.pickElement(debtors);
  const partyCurrency = shop.getPartyCurrency(party.id);
  const method = random.pickElement(['cash', 'cash', 'bank'] as const);
  const blankVoucher = {
    date: shop.today,
    partyId: party.id,
    method,
    currency: partyCurrency,
    debtCurrency: partyCurrency,
    amount: 0,
    discount: 0,
  };
  const voucher = await pickTerms(simulation, blankVoucher, getDebt(party));
  if (!voucher || voucher.amount <= 0) return false;

  const { currency, amount, debtCurrency, wholeDebt, discount, invoice } = voucher;
  const sign = getMoneySign(party);
  const chequeAccountId = party.role === 'customer' ? RECEIVED_CHEQUES : ISSUED_CHEQUES;
  const accountId = { cash: device.drawerId, bank: getBankId(currency), cheque: chequeAccountId }[voucher.method];
  const moneyMoves = [{ accountId, currency, amount: sign * amount }];
  if (!shop.hasFunds(moneyMoves)) return false;
  const settledAmount = (wholeDebt ?? shop.convertAmount(amount, currency, debtCurrency)) + discount;
  const transaction = shop.recordTransaction({
    moneyMoves,
    debtChanges: [
      { partyId: party.id, currency: debtCurrency, amount: -sign * settledAmount, invoice: invoice?.transaction },
    ],
    amounts: { discountsGiven: sign * discount },
  });
  const form = party.role === 'customer' ? receiptForm : paymentForm;
  await submitPaper(simulation, device, form, voucher, transaction);
  return true;
}

/** A customer's advance in the other currency is taken off their debt. */
async function offsetCurrencies(simulation: Simulation, device: Device): Promise<boolean> {
  const { shop } = simulation;
  for (const { id: partyId } of PARTIES.filter(({ role }) => role === 'customer')) {
    const debtCurrency = shop.getPartyCurrency(partyId);
    const creditCurrency = shop.getOtherCurrency(debtCurrency);
    const credit = -getPartyBalance(shop, partyId, creditCurrency);
    const creditValue = shop.convertAmount(credit, creditCurrency, debtCurrency);
    if (creditValue <= 0 || 2 * creditValue > getPartyBalance(shop, partyId, debtCurrency)) continue;
    // The app offsets only the balances that it knows.
    await completeOutstandingPaperwork(simulation);
    const debtChanges = [
      { partyId, currency: debtCurrency, amount: -creditValue },
      { partyId, currency: creditCurrency, amount: credit },
    ];
    recordEnteredTransaction(simulation, 'offset of two currencies', { debtChanges });
    const clerk = getOfficeClerk(simulation, device);
    const { currencyOffset } = await getPartyDebts(clerk.session, partyId);
    if (!currencyOffset) throw new Error(`The app offers no offset: partyId=${partyId}`);
    await runCommand(clerk, postCurrencyOffset, { ...currencyOffset, id: createDocumentId(clerk) });
    return true;
  }
  return false;
}

function defineDebtEvent(weight: number, pickTerms: PickTerms): ShopEvent {
  return { weight, run: (simulation, device) => payDebt(simulation, device, pickTerms) };
}

export const DEBT_EVENTS: ShopEvents = {
  // More than the debt leaves an advance.
  'payment on account': defineDebtEvent(6, async ({ random }, voucher, debt) => ({
    ...voucher,
    amount: roundToMultiple(scaleAmount(debt, random.nextInteger(20, 115), 100), 250),
  })),
  'payment in the other currency': defineDebtEvent(2, async ({ shop }, voucher, debt) => {
    const currency = shop.getOtherCurrency(voucher.currency);
    const halfDebt = shop.convertAmount(Math.floor(debt / 2), voucher.currency, currency);
    return { ...voucher, currency, amount: roundToMultiple(halfDebt, 25) };
  }),
  'whole balance in the other currency': defineDebtEvent(1, async ({ shop }, voucher, debt) => {
    const currency = shop.getOtherCurrency(voucher.currency);
    return { ...voucher, currency, amount: shop.convertAmount(debt, voucher.currency, currency), wholeDebt: debt };
  }),
  'advance in the other currency': defineDebtEvent(1, async ({ shop }, voucher, debt) => {
    const currency = shop.getOtherCurrency(voucher.currency);
    const amount = shop.convertAmount(Math.floor(debt / 4), voucher.currency, currency);
    return { ...voucher, currency, debtCurrency: currency, amount };
  }),
  'offset of two currencies': { weight: 2, run: offsetCurrencies },
  'payment by cheque': defineDebtEvent(3, async ({ shop }, voucher, debt) => {
    if (voucher.currency === DOLLAR) return null;
    return {
      ...voucher,
      method: 'cheque',
      chequeNumber: String(shop.transactions.length),
      amount: Math.ceil(debt / 2),
    };
  }),
  'payment with a discount': defineDebtEvent(1, async (simulation, voucher, debt) => {
    if (voucher.currency === DOLLAR) return null;
    // The app forgives no more than the debt that it knows.
    await completeOutstandingPaperwork(simulation);
    return { ...voucher, amount: debt - (debt % 1000), discount: debt % 1000 };
  }),
  'payment of one invoice': defineDebtEvent(3, async (simulation, voucher) => {
    const debt = simulation.random.pickElement(listOpenDebts(simulation.shop, voucher.partyId, voucher.currency));
    const invoice = simulation.papers.find(({ transaction }) => transaction === debt.transaction);
    if (!invoice) return null;
    if (invoice.documentId === '') await completePaperwork(simulation, [invoice]);
    return { ...voucher, amount: Math.abs(debt.amount), invoice };
  }),
};
