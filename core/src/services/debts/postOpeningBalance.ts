import type { z } from 'zod';
import { allowBlank, dateField, getToday, noteField, type IsoDate } from '../../domain';
import { getPartyAccount, moneyDirectionSchema } from '../../domain/debts';
import { definePostingCommand, getFirstOpenDate, type DocumentFields, type ServiceContext } from '../framework';
import { postPartyDocument } from './creditAllocation';
import { partyAmountInputSchema, resolvePartyAmount } from './partyAmountInput';

const openingBalanceInputSchema = partyAmountInputSchema.extend({
  /** `in` when the party owes the shop. */
  direction: moneyDirectionSchema,
  /** The date from which the debt ages. `businessDate` defaults to it. */
  originalDate: allowBlank(dateField),
  note: noteField,
});
export type OpeningBalanceInput = z.input<typeof openingBalanceInputSchema>;

/** The date in the books of a debt that exists since `debtDate`: the nearest one that is neither locked nor future. */
export async function getOpeningDebtDate({ db, platform }: ServiceContext, debtDate: IsoDate | null): Promise<IsoDate> {
  const today = getToday(platform.clock);
  return debtDate === null || debtDate >= today ? today : getFirstOpenDate(db, debtDate);
}

export async function buildOpeningBalanceFields(
  context: ServiceContext,
  input: z.output<typeof openingBalanceInputSchema>,
): Promise<DocumentFields<'openingBalance'>> {
  const { id, direction, originalDate, note } = input;
  const businessDate = input.businessDate ?? (await getOpeningDebtDate(context, originalDate));
  const { party, fields } = await resolvePartyAmount(context, { ...input, businessDate });
  const account = getPartyAccount(party.type, direction);
  return { ...fields, id, businessDate, direction, account, originalDate: originalDate ?? undefined, note };
}

export const postOpeningBalance = definePostingCommand({
  documentType: 'openingBalance',
  permission: 'accounts.manage',
  inputSchema: openingBalanceInputSchema,
  run: async (context, input) =>
    postPartyDocument(context, 'openingBalance', await buildOpeningBalanceFields(context, input)),
});
