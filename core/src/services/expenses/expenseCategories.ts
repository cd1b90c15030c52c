import { normalizeSearchText } from '@retail/common/text';
import { sortBy } from 'es-toolkit';
import { z } from 'zod';
import { BusinessRuleError, idSchema, nameField, type ExpenseCategory } from '../../domain';
import { defineCommand, defineQuery, getMasterRecord, listMasterRecords, saveMasterRecord } from '../framework';

export const listExpenseCategories = defineQuery({
  permission: ['expenses.manage', 'accounts.manage'],
  async run({ db }): Promise<ExpenseCategory[]> {
    return sortBy(await listMasterRecords(db, 'expenseCategory'), [({ name }) => normalizeSearchText(name)]);
  },
});

export const saveExpenseCategory = defineCommand({
  permission: 'expenses.manage',
  inputSchema: z.object({ id: idSchema, name: nameField }),
  async run(context, { id, name }) {
    const categories = await listMasterRecords(context.db, 'expenseCategory');
    if (categories.some((other) => other.id !== id && normalizeSearchText(other.name) === normalizeSearchText(name)))
      throw new BusinessRuleError('categoryNameTaken', {}, 'name');
    return saveMasterRecord(context, 'expenseCategory', { id, name });
  },
});

/** Posted expenses keep the category, so it still appears in the expense book and in reports. */
export const deleteExpenseCategory = defineCommand({
  permission: 'expenses.manage',
  inputSchema: idSchema,
  async run(context, id) {
    const category = await getMasterRecord(context.db, 'expenseCategory', id);
    const templates = await listMasterRecords(context.db, 'recurringExpense');
    if (templates.some(({ categoryId }) => categoryId === id)) throw new BusinessRuleError('categoryInUse');
    await saveMasterRecord(context, 'expenseCategory', { ...category, isDeleted: true });
  },
});
