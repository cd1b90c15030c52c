import { z } from 'zod';
import type { Db } from '../../database';
import { BusinessRuleError, currencyCodeSchema, idSchema, nameField } from '../../domain';
import { defineCommand, findMasterRecord, getMasterRecord, listMasterRecords, saveMasterRecord } from '../framework';
import { getSubledgerBalances } from '../ledger';
import { resolveMoneyAccount } from '../money';

/** Repeating the command returns the account unchanged. */
export const createBankAccount = defineCommand({
  permission: 'accounts.manage',
  inputSchema: z.object({ id: idSchema, name: nameField, currency: currencyCodeSchema }),
  async run(context, { id, name, currency }) {
    const { id: defaultCurrency } = await getMasterRecord(context.db, 'currency', currency);
    const account = await findMasterRecord(context.db, 'moneyAccount', id);
    return account ?? saveMasterRecord(context, 'moneyAccount', { id, type: 'bank', name, defaultCurrency });
  },
});

export const renameBankAccount = defineCommand({
  permission: 'accounts.manage',
  inputSchema: z.object({ id: idSchema, name: nameField }),
  async run(context, { id, name }) {
    const account = await resolveMoneyAccount(context, id, { types: ['bank'] });
    return saveMasterRecord(context, 'moneyAccount', { ...account, name });
  },
});

async function hasOutstandingCheque(db: Db, accountId: string): Promise<boolean> {
  const cheque = await db
    .selectFrom('account_balances')
    .innerJoin('document_cheques', 'documentId', 'subledgerId')
    .select('documentId')
    .where('account', '=', 'chequesPayable')
    .where('bankAccountId', '=', accountId)
    .executeTakeFirst();
  return cheque !== undefined;
}

export const deleteBankAccount = defineCommand({
  permission: 'accounts.manage',
  inputSchema: idSchema,
  async run(context, id) {
    const account = await resolveMoneyAccount(context, id, { types: ['bank'] });
    const balances = await getSubledgerBalances(context.db, ['bank'], id);
    if (balances.some(({ amount }) => amount !== 0)) throw new BusinessRuleError('accountHasBalance');
    if (await hasOutstandingCheque(context.db, id)) throw new BusinessRuleError('accountHasCheques');
    const templates = await listMasterRecords(context.db, 'recurringExpense');
    if (templates.some(({ accountId }) => accountId === id)) throw new BusinessRuleError('accountInUse');
    await saveMasterRecord(context, 'moneyAccount', { ...account, isDeleted: true });
  },
});

/** A void, or a document from another device, can give a deleted account a balance again. */
export const restoreBankAccount = defineCommand({
  permission: 'accounts.manage',
  inputSchema: idSchema,
  async run(context, id) {
    const account = await getMasterRecord(context.db, 'moneyAccount', id);
    if (account.isDeleted) await saveMasterRecord(context, 'moneyAccount', { ...account, isDeleted: false });
  },
});
