import { z } from 'zod';
import { allowBlank, BusinessRuleError, calculatePercentage, idSchema, noteField, PARTY_ACCOUNTS } from '../../domain';
import { getChequeOutcomeKey } from '../../domain/cheques';
import {
  applyDirection,
  VOUCHER_TYPES,
  type DebtSettlement,
  type MoneyDirection,
  type PartyAmount,
  type Voucher,
} from '../../domain/debts';
import {
  buildAmountFigure,
  definePostingCommand,
  getCashRegisterId,
  getMasterRecord,
  requireApproval,
  requireConfirmation,
  type Command,
  type CommandContext,
} from '../framework';
import { getSubledgerBalances } from '../ledger';
import { findCarryingValue, resolveMoneyAccount } from '../money';
import { checkValuation } from './checkValuation';
import { chequeInputSchema, resolveChequeDetails } from './chequeInput';
import { postPartyDocument } from './creditAllocation';
import { VOUCHER_PERMISSIONS } from './debtAccess';
import { partyAmountInputSchema } from './partyAmountInput';
import { prepareVoucher, voucherAmountsSchema } from './prepareVoucher';
import { resolveEndorsement } from './resolveEndorsement';

/** `endorsement` pays with a cheque that the shop received. */
export const VOUCHER_METHODS = {
  in: ['cash', 'bank', 'cheque'],
  out: ['cash', 'bank', 'cheque', 'endorsement'],
} as const;

const voucherInputSchema = partyAmountInputSchema.extend({
  ...voucherAmountsSchema.shape,
  ...chequeInputSchema.shape,
  method: z.enum(VOUCHER_METHODS.out).default('cash'),
  endorsedChequeId: allowBlank(idSchema),
  note: noteField,
});
export type VoucherInput = z.input<typeof voucherInputSchema>;

async function resolveTender(
  context: CommandContext,
  direction: MoneyDirection,
  input: z.output<typeof voucherInputSchema>,
  money: PartyAmount,
): Promise<Voucher['tender']> {
  const { method } = input;
  if (method === 'endorsement') return resolveEndorsement(context, input, money);
  if (method === 'cheque') {
    if (money.amount === 0) throw new BusinessRuleError('mustBePositive', {}, 'amount');
    return { method, cheque: await resolveChequeDetails(context, direction, input, money) };
  }
  const account =
    method === 'cash'
      ? await resolveMoneyAccount(context, await getCashRegisterId(context))
      : await resolveMoneyAccount(context, input.accountId, { types: ['bank'] });
  return { method, account, carryingValue: await findCarryingValue(context.db, account, direction, money) };
}

/** Requires a confirmation of an advance in one currency while the party has a debt in another, which it could settle. */
async function confirmAdvanceCurrency(
  context: CommandContext,
  direction: MoneyDirection,
  party: PartyAmount['party'],
  { currency, advance }: DebtSettlement,
): Promise<void> {
  if (advance.amount === 0) return;
  const { db } = context;
  const balances = await getSubledgerBalances(db, PARTY_ACCOUNTS, party.id);
  const debt = balances.find((row) => row.currency !== currency && applyDirection(direction, row.amount) > 0);
  if (!debt) return;
  requireConfirmation(
    context,
    'debtInOtherCurrency',
    { partyName: party.name, currency, debtCurrency: debt.currency },
    [
      buildAmountFigure('debt', await getMasterRecord(db, 'currency', debt.currency), { value: Math.abs(debt.amount) }),
      buildAmountFigure('advance', await getMasterRecord(db, 'currency', currency), { value: advance.amount }),
    ],
  );
}

async function checkDiscountLimit(
  context: CommandContext,
  settlement: DebtSettlement,
  partyName: string,
): Promise<void> {
  const { amount, discount } = settlement;
  const { maxDiscountPercent } = context.user;
  if (discount <= calculatePercentage(amount + discount, maxDiscountPercent)) return;
  const currency = await getMasterRecord(context.db, 'currency', settlement.currency);
  requireApproval(context, 'settlementDiscountAboveLimit', { maxDiscountPercent }, [
    buildAmountFigure('amount', currency, { name: partyName, before: amount + discount, value: amount }),
    buildAmountFigure('discount', currency, { value: discount }),
  ]);
}

function defineVoucherCommand(direction: MoneyDirection): Command<VoucherInput, Voucher> {
  return definePostingCommand({
    documentType: VOUCHER_TYPES[direction],
    permission: VOUCHER_PERMISSIONS[direction],
    inputSchema: voucherInputSchema.extend({ method: z.enum(VOUCHER_METHODS[direction]).default('cash') }),
    async run(context, input) {
      const { id, businessDate, note } = input;
      const { fields, settlement, valuations } = await prepareVoucher(context, direction, input);
      const tender = await resolveTender(context, direction, input, fields);
      for (const valuation of valuations) checkValuation(context, valuation, fields.party.name);
      if (direction === 'in') await checkDiscountLimit(context, settlement, fields.party.name);
      await confirmAdvanceCurrency(context, direction, fields.party, settlement);
      const endorsedCheque = tender.method === 'cheque' ? tender.endorsedCheque : undefined;
      return postPartyDocument(context, VOUCHER_TYPES[direction], {
        ...fields,
        id,
        businessDate,
        deduplicationKey: endorsedCheque && getChequeOutcomeKey(endorsedCheque.id),
        tender,
        settlement,
        note,
      });
    },
  });
}

export const postReceipt = defineVoucherCommand('in');
export const postPayment = defineVoucherCommand('out');
