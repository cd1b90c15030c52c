import { z } from 'zod';
import {
  allowBlank,
  BusinessRuleError,
  currencyCodeSchema,
  dateField,
  decimalField,
  idSchema,
  negate,
  noteField,
  positiveDecimalField,
} from '../../domain';
import { findLastKeyedDocument } from '../documents';
import {
  buildAmountFigure,
  definePostingCommand,
  findOriginal,
  getAccountOpeningKey,
  getMasterRecord,
  postDocument,
  requireConfirmation,
} from '../framework';
import {
  buildMovement,
  getAccountBalance,
  getValueOnDate,
  OWNER_BOX,
  parseCurrencyAmount,
  resolveMoneyAccount,
} from '../money';
import { hasOpenedShift } from '../shifts';

const openingInputSchema = z.object({
  id: idSchema,
  accountId: idSchema,
  currency: currencyCodeSchema,
  amount: positiveDecimalField,
  isOverdrawn: z.boolean().default(false),
  businessDate: allowBlank(dateField),
});
export type AccountOpeningInput = z.input<typeof openingInputSchema>;

/** Records, once for each currency, what an account held before the shop's first document. */
export const postAccountOpening = definePostingCommand({
  documentType: 'accountOpening',
  permission: 'accounts.manage',
  inputSchema: openingInputSchema,
  async run(context, { id, accountId, currency, isOverdrawn, businessDate, ...input }) {
    const { db } = context;
    const account = await resolveMoneyAccount(context, accountId);
    const deduplicationKey = getAccountOpeningKey(accountId, currency);
    const existing = await findLastKeyedDocument(db, 'accountOpening', deduplicationKey);
    if (existing) throw new BusinessRuleError('accountOpeningExists', { number: existing.number ?? '' }, 'amount');

    const amount = await parseCurrencyAmount(db, input.amount, currency);
    const money = { currency, amount: isOverdrawn ? negate(amount) : amount };
    if (account.type === 'cashRegister' && (await hasOpenedShift(db, context.deviceId))) {
      const { amount: before } = await getAccountBalance(db, account, currency);
      requireConfirmation(context, 'openingAfterFloat', {}, [
        buildAmountFigure('registerCash', await getMasterRecord(db, 'currency', currency), {
          before,
          value: before + money.amount,
        }),
      ]);
    }
    const marketValue = await getValueOnDate(context, money, businessDate);
    const movement = await buildMovement(db, account, money, marketValue);
    return postDocument(context, 'accountOpening', { id, businessDate, deduplicationKey, movement });
  },
});

const cashReconciliationInputSchema = z.object({
  id: idSchema,
  accountId: idSchema,
  currency: currencyCodeSchema,
  counted: decimalField,
  note: noteField,
});
export type CashReconciliationInput = z.input<typeof cashReconciliationInputSchema>;

/**
 * Posts the difference between `counted` and the balance of this device's cash register. Another device's register is
 * refused, because its balance here can lack sales that have not synced.
 */
export const postCashReconciliation = definePostingCommand({
  documentType: 'cashReconciliation',
  permission: 'accounts.manage',
  inputSchema: cashReconciliationInputSchema,
  async run(context, { id, accountId, currency, note, ...input }) {
    const { db } = context;
    const account = await resolveMoneyAccount(context, accountId, { types: ['cashRegister'] });
    const counted = await parseCurrencyAmount(db, input.counted, currency, 'counted');
    const original = findOriginal(context, ['cashReconciliation']);
    if (original && (original.movement.account.id !== account.id || original.movement.currency !== currency))
      throw new BusinessRuleError('notCorrectable');
    const expected = original?.expected ?? (await getAccountBalance(db, account, currency)).amount;
    const movement = await buildMovement(db, account, { currency, amount: counted - expected });
    return postDocument(context, 'cashReconciliation', { id, movement, expected, counted, note });
  },
});

const ownerBoxInputSchema = z
  .object({
    id: idSchema,
    kind: z.enum(['spending', 'income', 'opening', 'count']),
    currency: currencyCodeSchema,
    /** For the kind `count`, the box's whole balance instead of a change. */
    amount: decimalField,
    businessDate: allowBlank(dateField),
    note: noteField,
  })
  .refine(({ kind, amount }) => kind === 'count' || amount !== '0', { path: ['amount'], error: 'mustBePositive' });
export type OwnerBoxEntryInput = z.input<typeof ownerBoxInputSchema>;

/** Posts to the private accounts only, so no statement of the shop changes. */
export const postOwnerBoxEntry = definePostingCommand({
  documentType: 'ownerBoxEntry',
  permission: 'ownerBox.access',
  inputSchema: ownerBoxInputSchema,
  async run(context, { id, kind, currency, businessDate, note, ...input }) {
    const movement = { currency, amount: await parseCurrencyAmount(context.db, input.amount, currency) };
    if (kind === 'count') movement.amount -= (await getAccountBalance(context.db, OWNER_BOX, currency)).amount;
    if (kind === 'spending') movement.amount = negate(movement.amount);
    return postDocument(context, 'ownerBoxEntry', { id, businessDate, kind, movements: [movement], note });
  },
});
