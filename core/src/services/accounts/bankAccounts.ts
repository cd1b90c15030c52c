import { normalizeSearchText } from '@retail/common/text';
import { sql } from 'kysely';
import { z } from 'zod';
import { loadDocuments, type Db } from '../../database';
import { BusinessRuleError, currencyCodeSchema, idSchema, nameField, type ErrorCode } from '../../domain';
import {
  defineCommand,
  findMasterRecord,
  getMasterRecord,
  listMasterRecords,
  requireConfirmation,
  saveMasterRecord,
  type CommandContext,
} from '../framework';
import { getSubledgerBalances } from '../ledger';
import { resolveMoneyAccount } from '../money';

async function confirmRepeatedName(context: CommandContext, id: string, name: string): Promise<void> {
  const accounts = await listMasterRecords(context.db, 'moneyAccount');
  const namesake = accounts.find(
    (other) => other.id !== id && normalizeSearchText(other.name) === normalizeSearchText(name),
  );
  if (namesake) requireConfirmation(context, 'accountNameRepeated', { accountName: namesake.name });
}

/** Repeating the command returns the account unchanged. */
export const createBankAccount = defineCommand({
  permission: 'accounts.manage',
  inputSchema: z.object({ id: idSchema, name: nameField, currency: currencyCodeSchema }),
  async run(context, { id, name, currency }) {
    const { id: defaultCurrency } = await getMasterRecord(context.db, 'currency', currency);
    const account = await findMasterRecord(context.db, 'moneyAccount', id);
    if (account) return account;
    await confirmRepeatedName(context, id, name);
    return saveMasterRecord(context, 'moneyAccount', { id, type: 'bank', name, defaultCurrency });
  },
});

export const renameBankAccount = defineCommand({
  permission: 'accounts.manage',
  inputSchema: z.object({ id: idSchema, name: nameField }),
  async run(context, { id, name }) {
    const account = await resolveMoneyAccount(context, id, { types: ['bank'] });
    if (name !== account.name) await confirmRepeatedName(context, id, name);
    return saveMasterRecord(context, 'moneyAccount', { ...account, name });
  },
});

async function hasIssuedCheque(db: Db, accountId: string): Promise<boolean> {
  const cheque = await db
    .selectFrom('account_balances')
    .innerJoin('document_cheques', 'documentId', 'subledgerId')
    .select('documentId')
    .where('account', '=', 'chequesPayable')
    .where('bankAccountId', '=', accountId)
    .executeTakeFirst();
  return cheque !== undefined;
}

async function hasDepositedCheque(db: Db, accountId: string): Promise<boolean> {
  const outstandingIds = db
    .selectFrom('account_balances')
    .select('subledgerId')
    .where('account', '=', 'chequesReceivable');
  const query = db
    .selectFrom('documents')
    .where('referenceId', 'in', outstandingIds)
    .where('type', '=', sql.lit('chequeDeposit'))
    .where('status', '=', sql.lit('effective'));
  const deposits = await loadDocuments(query, ['chequeDeposit']);
  return deposits.some(({ account }) => account.id === accountId);
}

/** The reason why the account cannot be deleted, or null if it can. */
export async function findBankAccountUse(db: Db, id: string): Promise<ErrorCode | null> {
  const balances = await getSubledgerBalances(db, ['bank'], id);
  if (balances.some(({ amount }) => amount !== 0)) return 'accountHasBalance';
  if ((await hasIssuedCheque(db, id)) || (await hasDepositedCheque(db, id))) return 'accountHasCheques';
  const templates = await listMasterRecords(db, 'recurringExpense');
  return templates.some(({ accountId }) => accountId === id) ? 'accountInUse' : null;
}

export const deleteBankAccount = defineCommand({
  permission: 'accounts.manage',
  inputSchema: idSchema,
  async run(context, id) {
    const account = await resolveMoneyAccount(context, id, { types: ['bank'] });
    const use = await findBankAccountUse(context.db, id);
    if (use) throw new BusinessRuleError(use);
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
