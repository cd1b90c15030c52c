import { z } from 'zod';
import {
  BusinessRuleError,
  floatReasonSchema,
  formatAmount,
  getCashDifference,
  idSchema,
  isOpeningCash,
  listFloatReasons,
  type CashCount,
  type FloatCount,
} from '../../domain';
import {
  buildAmountFigure,
  definePostingCommand,
  findOpenShift,
  getCurrentDevice,
  getMasterRecord,
  postDocument,
  requireApproval,
  type CommandContext,
} from '../framework';
import { buildCashCounts, countInputSchema } from './cashCounts';
import { hasOpenedShift } from './shiftRecords';

const openShiftInputSchema = z.object({
  id: idSchema,
  counts: z.array(countInputSchema.extend({ reason: floatReasonSchema.nullish() })),
});
export type OpenShiftInput = z.input<typeof openShiftInputSchema>;

const FLOAT_REASON_RULES = {
  deposit: { account: 'capital', approvalCode: 'floatDeposit' },
  withdrawal: { account: 'drawings', approvalCode: 'floatWithdrawal' },
  over: { account: 'cashOverAndShort', approvalCode: 'floatOver' },
  short: { account: 'cashOverAndShort', approvalCode: 'floatShort' },
} as const;

/**
 * Requires a reason and a manager's approval for a float's difference, and returns the account to which it is posted.
 */
async function approveFloatDifference(
  context: CommandContext,
  count: CashCount,
  inputs: OpenShiftInput['counts'],
): Promise<FloatCount['differenceAccount']> {
  const difference = getCashDifference(count);
  if (difference === 0) return 'cashOverAndShort';

  const inputIndex = inputs.findIndex(({ currency }) => currency === count.currency);
  const reason = inputs[inputIndex]?.reason;
  if (!reason || !listFloatReasons(difference).includes(reason))
    throw new BusinessRuleError('floatReasonRequired', {}, `counts.${inputIndex}.reason`);

  const currency = await getMasterRecord(context.db, 'currency', count.currency);
  const { account, approvalCode } = FLOAT_REASON_RULES[reason];
  const parameters = { amount: formatAmount(Math.abs(difference), currency), currency: currency.id };
  requireApproval(context, approvalCode, parameters, [
    buildAmountFigure('registerCash', currency, { before: count.expected, value: count.counted }),
  ]);
  return account;
}

/** Opens a shift on this device, and sets the cash register's balance to the counted float. */
export const openShift = definePostingCommand({
  documentType: 'shiftOpen',
  permission: 'shifts.operate',
  inputSchema: openShiftInputSchema,
  async run(context, input) {
    const { db, deviceId, user } = context;
    const currentShift = await findOpenShift(db, deviceId);
    if (currentShift)
      throw new BusinessRuleError(currentShift.userId === user.id ? 'shiftAlreadyOpen' : 'shiftOfAnotherUser');

    const { cashRegisterId } = await getCurrentDevice(context);
    const isFirstFloat = !(await hasOpenedShift(db, deviceId));
    const counts: FloatCount[] = [];
    for (const count of await buildCashCounts(db, cashRegisterId, input.counts)) {
      const differenceAccount = isOpeningCash(getCashDifference(count), isFirstFloat)
        ? 'openingEquity'
        : await approveFloatDifference(context, count, input.counts);
      counts.push({ ...count, differenceAccount });
    }
    return postDocument(context, 'shiftOpen', { id: input.id, cashRegisterId, counts });
  },
});
