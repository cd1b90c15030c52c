import { z } from 'zod';
import { allowBlank, BusinessRuleError, dateField, getToday, idSchema, noteField } from '../../domain';
import {
  getChequeSettlement,
  getChequeOutcomeKey,
  listEventAccountTypes,
  listNextEventTypes,
  type ChequeEvent,
  type ChequeEventType,
} from '../../domain/cheques';
import { moneyDirectionSchema } from '../../domain/debts';
import {
  checkEventDate,
  chequeInputSchema,
  loadChequeState,
  partyAmountInputSchema,
  postPartyDocument,
  resolveChequeDetails,
  resolvePartyAmount,
} from '../debts';
import {
  buildAmountFigure,
  confirmAccountCurrency,
  definePostingCommand,
  getMasterRecord,
  postDocument,
  requireConfirmation,
  type Command,
  type CommandContext,
} from '../framework';
import { findCarryingValue, resolveMoneyAccount } from '../money';

const eventInputSchema = z.object({
  id: idSchema,
  chequeId: idSchema,
  /** Defaults to the cheque's `bankAccountId`. A bounce has none. */
  accountId: allowBlank(idSchema),
  businessDate: allowBlank(dateField),
  note: noteField,
});
export type ChequeEventInput = z.input<typeof eventInputSchema>;

async function postChequeEvent(
  context: CommandContext,
  type: ChequeEventType,
  input: z.output<typeof eventInputSchema>,
): Promise<ChequeEvent> {
  const state = await loadChequeState(context.db, input.chequeId);
  const { cheque, status, source, endorsement, bankAccountId } = state;
  if (!listNextEventTypes(cheque, status).includes(type)) throw new BusinessRuleError('chequeStatusChanged');
  const businessDate = input.businessDate ?? getToday(context.platform.clock);
  checkEventDate(state, businessDate);

  // A cheque has one outcome. An endorsement is that outcome, so its bounce takes the key of the endorsement's outcome.
  const deduplicationKey =
    type === 'chequeDeposit' ? `${type}:${cheque.id}` : getChequeOutcomeKey((endorsement ?? cheque).id);
  const fields = { id: input.id, note: input.note, businessDate, deduplicationKey, cheque };
  if (type === 'chequeBounce') {
    const party = await getMasterRecord(context.db, 'party', cheque.party.id);
    return postPartyDocument(context, type, {
      ...fields,
      settlement: getChequeSettlement(source, party.type),
      endorsement,
    });
  }
  const account = await resolveMoneyAccount(context, input.accountId ?? bankAccountId, {
    types: listEventAccountTypes(cheque, type),
  });
  if (type === 'chequeDeposit') {
    await confirmAccountCurrency(context, account, cheque.currency);
    return postDocument(context, type, { ...fields, account });
  }

  if (businessDate < cheque.dueDate) {
    const currency = await getMasterRecord(context.db, 'currency', cheque.currency);
    requireConfirmation(context, 'chequeNotDue', { dueDate: cheque.dueDate }, [
      buildAmountFigure('amount', currency, { name: `${cheque.party.name} · ${cheque.number}`, value: cheque.amount }),
    ]);
  }
  const carryingValue = await findCarryingValue(context.db, account, cheque.direction, cheque);
  return postDocument(context, type, { ...fields, account, carryingValue });
}

function defineEventCommand(type: ChequeEventType): Command<ChequeEventInput, ChequeEvent> {
  return definePostingCommand({
    documentType: type,
    permission: 'cheques.manage',
    inputSchema: eventInputSchema,
    run: (context, input) => postChequeEvent(context, type, input),
  });
}

export const depositCheque = defineEventCommand('chequeDeposit');
export const clearCheque = defineEventCommand('chequeClearance');
export const bounceCheque = defineEventCommand('chequeBounce');

const openingChequeInputSchema = partyAmountInputSchema.extend({
  ...chequeInputSchema.shape,
  direction: moneyDirectionSchema,
});
export type OpeningChequeInput = z.input<typeof openingChequeInputSchema>;

export const postOpeningCheque = definePostingCommand({
  documentType: 'openingCheque',
  permission: 'cheques.manage',
  inputSchema: openingChequeInputSchema,
  async run(context, input) {
    const { id, direction, businessDate } = input;
    const { fields } = await resolvePartyAmount(context, input);
    const cheque = await resolveChequeDetails(context, direction, input, fields);
    return postDocument(context, 'openingCheque', { ...fields, id, businessDate, direction, cheque });
  },
});
