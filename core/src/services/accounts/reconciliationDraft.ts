import { xor } from 'es-toolkit';
import { sql } from 'kysely';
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

/** Keeps a reconciliation, which embeds its entries, well below the size of one sync request. */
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
  const { rows } = await sql<SelectedEntry>`
    SELECT entry.businessDate, documentId, number, amount
    FROM documents CROSS JOIN uncleared_bank_entries AS entry
      ON (accountId, entry.currency, entry.businessDate, documentId)
        = (${book.accountId}, ${book.currency}, documents.businessDate, id)
    WHERE id IN ${toSqlList(selectedIds)}
    ORDER BY entry.businessDate, hlc`.execute(db);
  return rows;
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

/** Selects exactly the uncleared entries through `statementDate`. */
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

/** Makes a voided reconciliation's statement and entries the draft of its account. */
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
