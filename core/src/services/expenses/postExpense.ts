import { normalizeDigits } from '@retail/common/text';
import { z } from 'zod';
import {
  allowBlank,
  currencyCodeSchema,
  dateField,
  idSchema,
  noteField,
  optionalTextField,
  percentageField,
  positiveDecimalField,
  toMajorUnits,
} from '../../domain';
import { exchangeRateField } from '../../domain/currencies';
import type { ExpenseEntry, ExpenseEntryType } from '../../domain/expenses';
import {
  definePostingCommand,
  defineQuery,
  getMasterRecord,
  getVisibleDocument,
  postDocument,
  type Command,
} from '../framework';
import { parseCurrencyAmount, resolveMoneyAccount } from '../money';
import { buildEntryFields } from './entryFields';

/** The fields that an expense shares with a recurring template. */
export const expenseFieldsSchema = z.object({
  id: idSchema,
  /** Includes VAT. */
  amount: positiveDecimalField,
  currency: currencyCodeSchema,
  categoryId: allowBlank(idSchema),
  accountId: idSchema,
  vatRate: allowBlank(percentageField).transform((rate) => rate ?? '0'),
  note: noteField,
});

const expenseInputSchema = expenseFieldsSchema.extend({
  businessDate: allowBlank(dateField),
  exchangeRate: exchangeRateField.nullish(),
  externalNumber: optionalTextField.transform(normalizeDigits),
});
export type ExpenseInput = z.input<typeof expenseInputSchema>;

function defineEntryCommand(documentType: ExpenseEntryType): Command<ExpenseInput, ExpenseEntry> {
  return definePostingCommand({
    documentType,
    permission: 'expenses.manage',
    inputSchema: expenseInputSchema,
    async run(context, { id, ...input }) {
      const account = await resolveMoneyAccount(context, input.accountId);
      const total = await parseCurrencyAmount(context.db, input.amount, input.currency);
      const fields = await buildEntryFields(context, documentType, { ...input, account, total });
      return postDocument(context, documentType, { ...fields, id });
    },
  });
}

export const postExpense = defineEntryCommand('expense');
export const postOtherIncome = defineEntryCommand('otherIncome');

/** The form input that reproduces a posted entry. */
export const getExpenseCopy = defineQuery({
  permission: 'expenses.manage',
  async run(context, documentId: string): Promise<{ type: ExpenseEntryType; values: Omit<ExpenseInput, 'id'> }> {
    const { document } = await getVisibleDocument(context, documentId, ['expense', 'otherIncome']);
    const { type, category, movement, exchangeRate, vatRate, note, businessDate, externalNumber } = document;
    const { account, currency } = movement;
    const amount = toMajorUnits(Math.abs(movement.amount), await getMasterRecord(context.db, 'currency', currency));
    return {
      type,
      values: {
        amount,
        currency,
        exchangeRate,
        categoryId: category?.id,
        accountId: account.id,
        vatRate,
        note,
        businessDate,
        externalNumber,
      },
    };
  },
});
