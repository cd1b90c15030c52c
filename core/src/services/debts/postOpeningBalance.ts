import type { z } from 'zod';
import { allowBlank, dateField, getToday, noteField, type DocumentOf } from '../../domain';
import { getPartyAccount, moneyDirectionSchema } from '../../domain/debts';
import { definePostingCommand, type CommandContext } from '../framework';
import { postPartyDocument } from './creditAllocation';
import { partyAmountInputSchema, resolvePartyAmount } from './partyAmountInput';

const openingBalanceInputSchema = partyAmountInputSchema.extend({
  /** `in` when the party owes the shop. */
  direction: moneyDirectionSchema,
  originalDate: allowBlank(dateField),
  note: noteField,
});
export type OpeningBalanceInput = z.input<typeof openingBalanceInputSchema>;

/** The body of `postOpeningBalance`, for commands that post opening balances in their own transaction. */
export async function writeOpeningBalance(
  context: CommandContext,
  input: z.output<typeof openingBalanceInputSchema>,
): Promise<DocumentOf<'openingBalance'>> {
  const { id, direction, businessDate, note } = input;
  const { party, fields } = await resolvePartyAmount(context, input);
  return postPartyDocument(context, 'openingBalance', {
    ...fields,
    id,
    businessDate,
    direction,
    account: getPartyAccount(party.type, direction),
    originalDate: input.originalDate ?? businessDate ?? getToday(context.platform.clock),
    note,
  });
}

export const postOpeningBalance = definePostingCommand({
  documentType: 'openingBalance',
  permission: 'accounts.manage',
  inputSchema: openingBalanceInputSchema,
  run: writeOpeningBalance,
});
