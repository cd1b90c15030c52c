import { OWNER_BOX_ID } from '@retail/core/domain';
import { expenseForm, moneyTransferForm, otherIncomeForm } from '../forms/moneyForms';
import { calculateVat, roundToMultiple, scaleAmount, splitAmount } from '../model/arithmetic';
import { DOLLAR } from '../model/catalog';
import { getBankId } from '../model/invoices';
import type { MoneyMove } from '../model/transaction';
import type { Device, Simulation } from '../staff/simulation';
import { submitPaper } from '../staff/submitPaper';
import type { ShopEvents } from './shopEvent';

function pickCash({ random, shop }: Simulation, { drawerId }: Device): MoneyMove {
  const currency = random.nextBoolean(0.25) ? DOLLAR : shop.settings.currency;
  return { accountId: drawerId, currency, amount: random.nextInteger(1, 30) * 250 };
}

async function payOrEarn(simulation: Simulation, device: Device, sign: 1 | -1): Promise<boolean> {
  const { random, shop } = simulation;
  const cash = pickCash(simulation, device);
  const money = random.nextBoolean(0.3) ? { ...cash, accountId: getBankId(cash.currency) } : cash;
  const moneyMoves = [{ ...money, amount: sign * money.amount }];
  if (!shop.hasFunds(moneyMoves)) return false;
  const vatPercent = random.nextBoolean(0.5) ? shop.settings.vatPercent : 0;
  const vat = calculateVat(money.amount, vatPercent, true);
  const [netValue, vatValue] = splitAmount(shop.getValue(money.amount, money.currency), [money.amount - vat, vat]);
  const amounts =
    sign < 0 ? { expenses: netValue, inputVat: vatValue } : { otherIncome: netValue, outputVat: vatValue };
  const entry = { date: shop.today, ...money, vatPercent };
  const form = sign < 0 ? expenseForm : otherIncomeForm;
  await submitPaper(simulation, device, form, entry, shop.recordTransaction({ moneyMoves, amounts }));
  return true;
}

/** Moves money from `first` to `second`, or back. The owner's box is outside the shop. */
async function moveMoney(
  simulation: Simulation,
  device: Device,
  first: MoneyMove,
  second: MoneyMove,
): Promise<boolean> {
  const { random, shop } = simulation;
  const [source, destination] = random.nextBoolean(0.5) ? [first, second] : [second, first];
  const moves = [{ ...source, amount: -source.amount }, destination];
  const moneyMoves = moves.filter(({ accountId }) => accountId !== OWNER_BOX_ID);
  if (!shop.hasFunds(moneyMoves)) return false;
  const ownerMove = moves.find(({ accountId }) => accountId === OWNER_BOX_ID);
  const ownerFunding = ownerMove ? -shop.getValue(ownerMove.amount, ownerMove.currency) : 0;
  const transaction = shop.recordTransaction({ moneyMoves, amounts: { ownerFunding } });
  await submitPaper(simulation, device, moneyTransferForm, { date: shop.today, source, destination }, transaction);
  return true;
}

export const MONEY_EVENTS: ShopEvents = {
  expense: { weight: 5, run: (simulation, device) => payOrEarn(simulation, device, -1) },
  'other income': { weight: 2, run: (simulation, device) => payOrEarn(simulation, device, 1) },
  'bank deposit or withdrawal': {
    weight: 2,
    run(simulation, device) {
      const cash = pickCash(simulation, device);
      return moveMoney(simulation, device, cash, { ...cash, accountId: getBankId(cash.currency) });
    },
  },
  'drawing or capital': {
    weight: 2,
    run(simulation, device) {
      const cash = pickCash(simulation, device);
      return moveMoney(simulation, device, cash, { ...cash, accountId: OWNER_BOX_ID });
    },
  },
  'currency exchange': {
    weight: 2,
    run(simulation, device) {
      const { random, shop } = simulation;
      const dollars = { accountId: device.drawerId, currency: DOLLAR, amount: random.nextInteger(1, 8) * 1000 };
      const price = scaleAmount(shop.getValue(dollars.amount, DOLLAR), random.nextInteger(97, 103), 100);
      const local = { ...dollars, currency: shop.settings.currency, amount: roundToMultiple(price, 250) };
      return moveMoney(simulation, device, dollars, local);
    },
  },
};
