import { xor } from 'es-toolkit';
import { z } from 'zod';
import { toSqlList, type Db } from '../../database';
import { BusinessRuleError, currencyCodeSchema, dateField, idSchema, toMajorUnits, type BankEntry } from '../../domain';
import {
  defineCommand,
  findLocalValue,
  getMasterRecord,
  getVisibleDocument,
  saveLocalValue,
  type CommandContext,
} from '../framework';
import type { BookKey } from './accountBook';

/** A reconciliation stores its entries, and the document must stay well below the size limit of a sync request. */
const MAX_CLEARED_ENTRY_COUNT = 20_000;

export const bookKeySchema = z.object({ accountId: idSchema, currency: currencyCodeSchema });
const statementTextSchema = z.object({
  statementDate: z.string(),
  statementBalance: z.string(),
  isOverdrawn: z.boolean(),
});
export type StatementText = z.infer<typeof statementTextSchema>;
const draftSchema = statementTextSchema.extend({ selectedIds: z.array(idSchema) });
type ReconciliationDraft = z.infer<typeof draftSchema>;

export function getDraftId({ accountId, currency }: BookKey): string {
  return `bankReconciliation:${accountId}:${currency}`;
}

export async function loadDraft(db: Db, book: BookKey): Promise<ReconciliationDraft> {
  const draft = await findLocalValue(db, getDraftId(book), draftSchema);
  return draft ?? { statementDate: '', statementBalance: '', isOverdrawn: false, selectedIds: [] };
}

async function updateDraft(
  context: CommandContext,
  book: BookKey,
  changes: Partial<ReconciliationDraft>,
): Promise<void> {
  const draft = { ...(await loadDraft(context.db, book)), ...changes };
  if (draft.selectedIds.length > MAX_CLEARED_ENTRY_COUNT)
    throw new BusinessRuleError('tooManyClearedEntries', { limit: MAX_CLEARED_ENTRY_COUNT });
  await saveLocalValue(context, getDraftId(book), draft);
}

export type SelectedEntry = Omit<BankEntry, keyof BookKey> & { number: string | null };

/** The draft's entries, oldest first, without those that have since been voided or cleared on another device. */
export async function listSelectedEntries(db: Db, book: BookKey): Promise<SelectedEntry[]> {
  const { selectedIds } = await loadDraft(db, book);
  // `crossJoin` keeps `documents` as the outer table. SQLite would otherwise read all of the book's uncleared entries.
  return db
    .selectFrom('documents')
    .crossJoin('uncleared_bank_entries as entry')
    .select(['entry.businessDate', 'documentId', 'number', 'amount'])
    .where('documents.id', 'in', toSqlList(selectedIds))
    .where('entry.accountId', '=', book.accountId)
    .where('entry.currency', '=', book.currency)
    .whereRef('entry.businessDate', '=', 'documents.businessDate')
    .whereRef('entry.documentId', '=', 'documents.id')
    .orderBy('entry.businessDate')
    .orderBy('hlc')
    .execute();
}

/** Stores the statement's date and balance as typed. */
export const saveStatementDraft = defineCommand({
  permission: 'accounts.manage',
  inputSchema: bookKeySchema.extend(statementTextSchema.shape),
  run: (context, { accountId, currency, ...statement }) => updateDraft(context, { accountId, currency }, statement),
});

export const toggleBankEntry = defineCommand({
  permission: 'accounts.manage',
  inputSchema: bookKeySchema.extend({ documentId: idSchema }),
  async run(context, { documentId, ...book }) {
    const { selectedIds } = await loadDraft(context.db, book);
    await updateDraft(context, book, { selectedIds: xor(selectedIds, [documentId]) });
  },
});

/** Replaces the selection with all uncleared entries dated on or before `statementDate`. */
export const selectBankEntries = defineCommand({
  permission: 'accounts.manage',
  inputSchema: bookKeySchema.extend({ statementDate: dateField }),
  async run(context, { statementDate, ...book }) {
    const entries = await context.db
      .selectFrom('uncleared_bank_entries')
      .select('documentId')
      .where((builder) => builder.and(book))
      .where('businessDate', '<=', statementDate)
      .limit(MAX_CLEARED_ENTRY_COUNT + 1)
      .execute();
    await updateDraft(context, book, { selectedIds: entries.map(({ documentId }) => documentId) });
  },
});

export const deselectBankEntries = defineCommand({
  permission: 'accounts.manage',
  inputSchema: bookKeySchema,
  run: (context, book) => updateDraft(context, book, { selectedIds: [] }),
});

/** Copies the statement and the entries of a voided reconciliation into the draft of its account. */
export const copyReconciliationToDraft = defineCommand({
  permission: 'accounts.manage',
  inputSchema: idSchema,
  async run(context, documentId): Promise<BookKey> {
    const { document } = await getVisibleDocument(context, documentId, ['bankReconciliation']);
    const { account, currency, statementDate, statementBalance, entries } = document;
    const book = { accountId: account.id, currency };
    await updateDraft(context, book, {
      statementDate,
      statementBalance: toMajorUnits(
        Math.abs(statementBalance),
        await getMasterRecord(context.db, 'currency', currency),
      ),
      isOverdrawn: statementBalance < 0,
      selectedIds: entries.map((entry) => entry.documentId),
    });
    return book;
  },
});
