import { calculatePercentage, formatAmount, hasPermission, type Currency } from '../../domain';
import { buildAmountFigure, requireApproval, requireConfirmation, type CommandContext } from '../framework';

const MAX_USUAL_RATE_DEVIATION_PERCENT = '10';

/** A document's value in `currency`: `amount` as entered, and `expectedAmount` at the shop's rates on its date. */
export interface Valuation {
  currency: Currency;
  amount: number;
  expectedAmount: number;
}

/**
 * An entered rate can reduce a debt as a discount does, so a user without `currencies.manage` needs approval for any
 * difference from `expectedAmount`. Other users confirm a large one, which is usually a typing error.
 */
export function checkValuation(
  context: CommandContext,
  { currency, amount, expectedAmount }: Valuation,
  partyName: string,
): void {
  if (amount === expectedAmount) return;
  const parameters = {
    amount: formatAmount(amount, currency),
    expectedAmount: formatAmount(expectedAmount, currency),
  };
  const figures = [buildAmountFigure('amount', currency, { name: partyName, before: expectedAmount, value: amount })];
  if (!hasPermission(context.user, 'currencies.manage'))
    requireApproval(context, 'voucherRateChanged', parameters, figures);
  else if (Math.abs(amount - expectedAmount) > calculatePercentage(expectedAmount, MAX_USUAL_RATE_DEVIATION_PERCENT))
    requireConfirmation(context, 'voucherRateChanged', parameters, figures);
}
