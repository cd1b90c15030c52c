import { describe, expect, it } from 'vitest';
import { correctWith } from '../../../test/correctionFixtures';
import {
  addAccountOpening,
  addExpense,
  addExpenseCategory,
  addRecurringExpense,
  setUsdRate,
} from '../../../test/accountFixtures';
import { addUser, addVoid, readAccountTotals } from '../../../test/fixtures';
import { APRIL, readCells } from '../../../test/reportFixtures';
import { createTestSession } from '../../../test/testShop';
import { OWNER_BOX_ID } from '../../domain';
import { PAGE_SIZE } from '../framework';
import {
  deleteExpenseCategory,
  getExpenseCopy,
  postExpense,
  getExpenseTotals,
  listExpenseEntries,
  postOtherIncome,
} from '.';

describe('posting', () => {
  it('numbers an expense with the letter E', async () => {
    expect((await addExpense(await createTestSession())).number).toBe('M-E-1');
  });

  it('splits the VAT out of an expense', async () => {
    const owner = await createTestSession();

    await addExpense(owner, { amount: '١١٥٠٠', vatRate: '15' });

    expect(await readAccountTotals(owner)).toMatchObject({ expenses: 10_000, inputVat: 1_500, cashRegister: -11_500 });
  });

  it('includes the VAT of expenses and other income in the tax report', async () => {
    const owner = await createTestSession();

    await addExpense(owner, { amount: '11500', vatRate: '15' });
    await addExpense(owner, { amount: '46000', vatRate: '15' }, postOtherIncome);

    const [april] = await readCells(owner, 'tax-by-month', ['outputVat', 'inputVat', 'vatDue']);
    expect(april).toEqual([6_000, 1_500, 4_500]);
  });

  it('values a foreign expense at an entered rate', async () => {
    const owner = await createTestSession();
    await setUsdRate(owner, '1500');

    await addExpense(owner, { currency: 'USD', amount: '100', exchangeRate: { foreign: '1', base: '1320' } });

    expect(await readAccountTotals(owner)).toMatchObject({ expenses: 132_000, cashRegister: -132_000 });
  });

  it('ignores a rate that is entered for the base currency', async () => {
    const owner = await createTestSession();

    await addExpense(owner, { exchangeRate: { foreign: '1', base: '1320' } });

    expect(await readAccountTotals(owner)).toMatchObject({ expenses: 1_000 });
  });

  it('values a foreign expense at the current rate and its cash at the carrying value', async () => {
    const owner = await createTestSession();
    await setUsdRate(owner, '1500');
    await addAccountOpening(owner, { currency: 'USD', amount: '100' });
    await setUsdRate(owner, '1450');

    await addExpense(owner, { currency: 'USD', amount: '100' });

    expect(await readAccountTotals(owner)).toMatchObject({
      expenses: 145_000,
      exchangeDifferences: 5_000,
      cashRegister: 0,
    });
  });

  it('refuses to pay a shop expense from the owner box', async () => {
    const owner = await createTestSession();

    await expect(addExpense(owner, { accountId: OWNER_BOX_ID })).rejects.toMatchObject({ field: 'accountId' });
  });

  it("needs a shift for a cashier's cash expense", async () => {
    const cashier = await addUser(await createTestSession(), 'cashier', { permissions: ['expenses.manage'] });

    await expect(addExpense(cashier)).rejects.toMatchObject({ code: 'shiftRequired' });
  });
});

describe('the expense book', () => {
  const filter = { type: 'expense', range: APRIL };

  it('totals the effective expenses of a period by category', async () => {
    const owner = await createTestSession();
    const rent = await addExpenseCategory(owner, 'Rent');
    await addExpense(owner, { amount: '700' });
    await addExpense(owner, { categoryId: rent.id, amount: '2300', vatRate: '15' });
    await addExpense(owner, { categoryId: rent.id, businessDate: '2027-03-31' });
    await addVoid(owner, (await addExpense(owner)).id);

    expect(await getExpenseTotals(owner, filter)).toEqual({
      total: 3_000,
      net: 2_700,
      vat: 300,
      categories: [
        { categoryId: rent.id, name: 'Rent', total: 2_300 },
        { categoryId: '', name: null, total: 700 },
      ],
    });
  });

  it("excludes other users' expenses from the totals of a user who may not see them", async () => {
    const owner = await createTestSession();
    await addExpense(owner);
    const cashier = await addUser(owner, 'cashier', { permissions: ['expenses.manage'] });

    expect(await getExpenseTotals(cashier, filter)).toMatchObject({ total: 0 });
  });

  it('lists one category', async () => {
    const owner = await createTestSession();
    const { id: categoryId } = await addExpenseCategory(owner, 'Rent');
    await addExpense(owner, { categoryId });
    await addExpense(owner);

    expect((await listExpenseEntries(owner, { ...filter, categoryId })).rows).toMatchObject([{ number: 'M-E-1' }]);
  });

  it('finds a differently spelled note beyond the first page', async () => {
    const owner = await createTestSession();
    await addExpense(owner, { note: 'أُجرة المولدة' });
    for (let index = 0; index < PAGE_SIZE; index++) await addExpense(owner);

    const page = await listExpenseEntries(owner, { ...filter, searchText: 'مولده اجره' });

    expect(page).toMatchObject({ rows: [{ number: 'M-E-1' }], nextCursor: null });
  });
});

describe('categories', () => {
  it('refuses another spelling of an existing name', async () => {
    const owner = await createTestSession();
    await addExpenseCategory(owner, 'إيجار');

    await expect(addExpenseCategory(owner, 'ايجار')).rejects.toMatchObject({ code: 'categoryNameTaken' });
  });

  it('keeps a deleted category when its expense is corrected', async () => {
    const owner = await createTestSession();
    const { id: categoryId } = await addExpenseCategory(owner, 'Rent');
    const expense = await addExpense(owner, { categoryId });

    await deleteExpenseCategory(owner, categoryId);
    const { values } = await getExpenseCopy(owner, expense.id);

    expect(await correctWith(owner, expense.id, postExpense, { ...values, amount: '900' })).toMatchObject({
      category: { name: 'Rent' },
    });
  });

  it('refuses to delete the category of a recurring expense', async () => {
    const owner = await createTestSession();
    const { id: categoryId } = await addExpenseCategory(owner, 'Rent');
    await addRecurringExpense(owner, { categoryId });

    await expect(deleteExpenseCategory(owner, categoryId)).rejects.toMatchObject({ code: 'categoryInUse' });
  });
});
