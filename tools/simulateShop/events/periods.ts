import { getVatPosition, postRevaluation, postVatSettlement } from '@retail/core/services/accounts';
import { lockFiscalYear } from '@retail/core/services/fiscalYears';
import { getUnbookedExchangeGain } from '../comparisons/exchangeGain';
import { syncAndReview } from '../devices/review';
import { reconciliationForm } from '../forms/reconciliationForm';
import { DOLLAR, LAST_DATE_OF_FIRST_YEAR, LOCAL_BANK } from '../model/catalog';
import { calculateVatDue } from '../model/statements';
import { createClerk, createDocumentId, getOfficeClerk, runCommand, typeAmount, typeDollarRate } from '../staff/clerks';
import { completeOutstandingPaperwork, completePaperwork, listPapers } from '../staff/paperwork';
import type { Device, Simulation } from '../staff/simulation';
import { submitPaper } from '../staff/submitPaper';
import { recordEnteredTransaction, type ShopEvents } from './shopEvent';

/** The statement shows a fee, and makes the staff enter whatever the books lack. */
async function reconcileBank(simulation: Simulation, device: Device): Promise<boolean> {
  const { random, shop } = simulation;
  const { currency } = shop.settings;
  const fee = random.nextInteger(1, 8) * 250;
  const moneyMoves = [{ accountId: LOCAL_BANK, currency, amount: -fee }];
  if (!shop.hasFunds(moneyMoves)) return false;
  await completePaperwork(simulation, listPapers(simulation, reconciliationForm));
  await completeOutstandingPaperwork(simulation);
  const transaction = shop.recordTransaction({ moneyMoves, amounts: { expenses: fee } });
  const statement = { date: shop.today, balance: shop.getBalance(LOCAL_BANK, currency) };
  await submitPaper(simulation, device, reconciliationForm, statement, transaction);
  return true;
}

/** Pays all or half of what both the real shop and the books owe. */
async function payVat(simulation: Simulation, device: Device): Promise<boolean> {
  const { shop } = simulation;
  const clerk = getOfficeClerk(simulation, device);
  const dueAmount = Math.min(
    calculateVatDue(shop, shop.today),
    (await getVatPosition(clerk.session, shop.today)).vatDue,
  );
  const amount = Math.floor(dueAmount / simulation.random.pickElement([1, 2]));
  const moneyMoves = [{ accountId: LOCAL_BANK, currency: shop.settings.currency, amount: -amount }];
  if (amount <= 0 || !shop.hasFunds(moneyMoves)) return false;
  recordEnteredTransaction(simulation, 'VAT payment', { moneyMoves, amounts: { vatPaid: amount } });
  const input = { periodEnd: shop.today, accountId: LOCAL_BANK, amount: typeAmount(simulation, amount) };
  await runCommand(clerk, postVatSettlement, { ...input, id: createDocumentId(clerk) });
  return true;
}

async function revalueDollars(simulation: Simulation, device: Device): Promise<boolean> {
  const { shop, log, revaluationDates } = simulation;
  const clerk = getOfficeClerk(simulation, device);
  if ((await getUnbookedExchangeGain(clerk, shop.today)) === 0) return false;
  log.addLine(`  ${clerk.user.name} revalues the dollars`);
  const input = { currency: DOLLAR, businessDate: shop.today, exchangeRate: typeDollarRate(simulation, shop.today) };
  await runCommand(clerk, postRevaluation, { ...input, id: createDocumentId(clerk) });
  revaluationDates.push(shop.today);
  return true;
}

async function closeYear(simulation: Simulation, device: Device): Promise<boolean> {
  const { shop, log, owner } = simulation;
  if (shop.today <= LAST_DATE_OF_FIRST_YEAR || shop.lockedThrough !== '') return false;
  await completePaperwork(simulation);
  log.addLine(`  ${owner.name} closes the year`);
  await runCommand(createClerk(simulation, device, owner), lockFiscalYear, LAST_DATE_OF_FIRST_YEAR);
  shop.lockedThrough = LAST_DATE_OF_FIRST_YEAR;
  await syncAndReview(simulation);
  return true;
}

export const PERIOD_EVENTS: ShopEvents = {
  'bank statement': { weight: 1, run: reconcileBank },
  'VAT payment': { weight: 2, run: payVat },
  revaluation: { weight: 2, run: revalueDollars },
  'year closing': { weight: 3, run: closeYear },
};
