import { chequeBounceForm, chequeClearanceForm } from '../forms/chequeForms';
import { paymentForm, receiptForm } from '../forms/voucherForms';
import { LOCAL_BANK } from '../model/catalog';
import { completePaperwork, listPapers } from '../staff/paperwork';
import type { Device, Simulation } from '../staff/simulation';
import { submitPaper } from '../staff/submitPaper';
import type { ShopEvents } from './shopEvent';

async function presentCheque(simulation: Simulation, device: Device, bounces: boolean): Promise<boolean> {
  const { shop } = simulation;
  const outcomes = [chequeClearanceForm, chequeBounceForm].flatMap((form) => listPapers(simulation, form));
  const voucher = [receiptForm, paymentForm]
    .flatMap((form) => listPapers(simulation, form))
    .filter(({ entry }) => entry.method === 'cheque')
    .find((paper) => !outcomes.some(({ entry }) => entry.voucher === paper));
  if (!voucher) return false;

  const { moneyMoves, debtChanges } = voucher.transaction;
  const chequeMoves = moneyMoves.map((move) => ({ ...move, amount: -move.amount }));
  const bankMoves = moneyMoves.map((move) => ({ ...move, accountId: LOCAL_BANK }));
  if (!shop.hasFunds(bankMoves)) return false;
  const reopenedDebts = debtChanges.map((change) => ({
    ...change,
    amount: -change.amount,
    undoes: voucher.transaction,
  }));
  // The outcome is recorded on the cheque, which must be found in the app.
  await completePaperwork(simulation, [voucher]);
  const transaction = shop.recordTransaction(
    bounces ? { moneyMoves: chequeMoves, debtChanges: reopenedDebts } : { moneyMoves: [...chequeMoves, ...bankMoves] },
  );
  const form = bounces ? chequeBounceForm : chequeClearanceForm;
  await submitPaper(simulation, device, form, { date: shop.today, voucher }, transaction);
  return true;
}

export const CHEQUE_EVENTS: ShopEvents = {
  'cleared cheque': { weight: 2, run: (simulation, device) => presentCheque(simulation, device, false) },
  'bounced cheque': { weight: 2, run: (simulation, device) => presentCheque(simulation, device, true) },
};
