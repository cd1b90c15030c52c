import { z } from 'zod';
import {
  allowBlank,
  BusinessRuleError,
  calculatePercentage,
  formatAmount,
  hasPermission,
  idSchema,
  noteField,
} from '../../domain';
import { getChequeOutcomeKey } from '../../domain/cheques';
import {
  VOUCHER_TYPES,
  type DebtSettlement,
  type MoneyDirection,
  type PartyAmount,
  type Voucher,
} from '../../domain/debts';
import {
  definePostingCommand,
  getCashRegisterId,
  requireApproval,
  requireConfirmation,
  type Command,
  type CommandContext,
} from '../framework';
import { findCarryingValue, resolveMoneyAccount } from '../money';
import { chequeInputSchema, resolveChequeDetails } from './chequeInput';
import { postPartyDocument } from './creditAllocation';
import { VOUCHER_PERMISSIONS } from './debtAccess';
import { partyAmountInputSchema } from './partyAmountInput';
import { prepareVoucher, voucherAmountsSchema, type Valuation } from './prepareVoucher';
import { resolveEndorsement } from './resolveEndorsement';

const MAX_USUAL_RATE_DEVIATION_PERCENT = '10';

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

/**
 * An entered rate can reduce a debt as a discount does, so a user without `currencies.manage` needs approval for any
 * difference from `expectedAmount`. Other users confirm a large one, which is usually a typing error.
 */
function checkValuation(context: CommandContext, { currency, amount, expectedAmount }: Valuation): void {
  if (amount === expectedAmount) return;
  const parameters = {
    amount: formatAmount(amount, currency),
    expectedAmount: formatAmount(expectedAmount, currency),
  };
  if (!hasPermission(context.user, 'currencies.manage')) requireApproval(context, 'voucherRateChanged', parameters);
  else if (Math.abs(amount - expectedAmount) > calculatePercentage(expectedAmount, MAX_USUAL_RATE_DEVIATION_PERCENT))
    requireConfirmation(context, 'voucherRateChanged', parameters);
}

function checkDiscountLimit(context: CommandContext, { amount, discount }: DebtSettlement): void {
  const { maxDiscountPercent } = context.user;
  if (discount > calculatePercentage(amount + discount, maxDiscountPercent))
    requireApproval(context, 'settlementDiscountAboveLimit', { maxDiscountPercent });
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
      for (const valuation of valuations) checkValuation(context, valuation);
      if (direction === 'in') checkDiscountLimit(context, settlement);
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
