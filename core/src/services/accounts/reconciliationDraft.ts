import { pick, sortBy, unionBy, uniq, xor } from 'es-toolkit';
import { z } from 'zod';
import { listLatestVersionIds, toSqlList, type Db } from '../../database';
import { BusinessRuleError, currencyCodeSchema, dateField, idSchema, toMajorUnits, type BankEntry } from '../../domain';
import {
  defineCommand,
  findDocument,
  findLocalValue,
  getDocument,
  getMasterRecord,
  getVisibleDocument,
  saveLocalValue,
  type CommandContext,
} from '../framework';
import type { BookKey } from './accountBook';

/** A reconciliation stores its entries, and the document must stay well below the size limit of a sync request. */
const MAX_CLEARED_ENTRY_COUNT = 20_000;

export const draftKeySchema = z.object({
  accountId: idSchema,
  currency: currencyCodeSchema,
  /** The reconciliation that the draft corrects. It is kept apart from the draft of the book's next one. */
  correctedId: idSchema.optional(),
});
export type DraftKey = z.infer<typeof draftKeySchema>;

const statementTextSchema = z.object({
  statementDate: z.string(),
  statementBalance: z.string(),
  isOverdrawn: z.boolean(),
});
export type StatementText = z.infer<typeof statementTextSchema>;
const draftSchema = statementTextSchema.extend({ selectedIds: z.array(idSchema) });
type ReconciliationDraft = z.infer<typeof draftSchema>;

export function getDraftId({ accountId, currency, correctedId }: DraftKey): string {
  return correctedId ? `bankReconciliationCorrection:${correctedId}` : `bankReconciliation:${accountId}:${currency}`;
}

export async function loadDraft(db: Db, book: DraftKey): Promise<ReconciliationDraft> {
  const draft = await findLocalValue(db, getDraftId(book), draftSchema);
  return draft ?? { statementDate: '', statementBalance: '', isOverdrawn: false, selectedIds: [] };
}

async function updateDraft(
  context: CommandContext,
  book: DraftKey,
  changes: Partial<ReconciliationDraft>,
): Promise<void> {
  const draft = { ...(await loadDraft(context.db, book)), ...changes };
  if (draft.selectedIds.length > MAX_CLEARED_ENTRY_COUNT)
    throw new BusinessRuleError('tooManyClearedEntries', { limit: MAX_CLEARED_ENTRY_COUNT });
  await saveLocalValue(context, getDraftId(book), draft);
}

export type SelectedEntry = Omit<BankEntry, keyof BookKey> & { number: string | null };

/** What the corrected reconciliation cleared, under the IDs of the documents' latest versions. */
async function listCorrectedEntries(
  db: Db,
  { correctedId }: DraftKey,
): Promise<(SelectedEntry & { isAdjustment: boolean })[]> {
  if (!correctedId) return [];
  const { entries, adjustmentId } = (await getDocument(db, correctedId, ['bankReconciliation'])).document;
  const latestIds = await listLatestVersionIds(
    db,
    entries.map(({ documentId }) => documentId),
  );
  return entries.map((entry, index) => ({
    ...entry,
    documentId: latestIds[index] ?? entry.documentId,
    isAdjustment: entry.documentId === adjustmentId,
  }));
}

/** The corrected reconciliation's entries, without an adjustment that the correction will void and post again. */
async function listReclearedEntries(db: Db, book: DraftKey): Promise<SelectedEntry[]> {
  const entries = await listCorrectedEntries(db, book);
  const adjustment = entries.find(({ isAdjustment }) => isAdjustment);
  if (!adjustment || !book.correctedId) return entries;
  // Schema version 2 could void an adjustment or its reconciliation alone. The other one is then left as it is.
  const { status } = await getDocument(db, book.correctedId);
  const isReposted = (await findDocument(db, adjustment.documentId))?.status === status;
  return entries.filter((entry) => !isReposted || entry !== adjustment);
}

/**
 * The draft's entries, oldest first, without those that have since been voided or cleared on another device. In a
 * correction, an entry that the original cleared keeps its amount, which is the statement's.
 */
export async function listSelectedEntries(db: Db, book: DraftKey): Promise<SelectedEntry[]> {
  const { selectedIds } = await loadDraft(db, book);
  // `crossJoin` keeps `documents` as the outer table. SQLite would otherwise read all of the book's uncleared entries.
  const entries = await db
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
  const selectedIdSet = new Set(selectedIds);
  const keptEntries = (await listCorrectedEntries(db, book)).filter(({ documentId }) => selectedIdSet.has(documentId));
  return sortBy(
    unionBy(keptEntries, entries, ({ documentId }) => documentId),
    ['businessDate'],
  );
}

/** Stores the statement's date and balance as typed. */
export const saveStatementDraft = defineCommand({
  permission: 'accounts.manage',
  inputSchema: draftKeySchema.extend(statementTextSchema.shape),
  run: (context, { accountId, currency, correctedId, ...statement }) =>
    updateDraft(context, { accountId, currency, correctedId }, statement),
});

export const toggleBankEntry = defineCommand({
  permission: 'accounts.manage',
  inputSchema: draftKeySchema.extend({ documentId: idSchema }),
  async run(context, { documentId, ...book }) {
    const { selectedIds } = await loadDraft(context.db, book);
    await updateDraft(context, book, { selectedIds: xor(selectedIds, [documentId]) });
  },
});

/** Replaces the selection with all uncleared entries dated on or before `statementDate`. */
export const selectBankEntries = defineCommand({
  permission: 'accounts.manage',
  inputSchema: draftKeySchema.extend({ statementDate: dateField }),
  async run(context, { statementDate, ...book }) {
    const entries = await context.db
      .selectFrom('uncleared_bank_entries')
      .select('documentId')
      .where((builder) => builder.and(pick(book, ['accountId', 'currency'])))
      .where('businessDate', '<=', statementDate)
      .limit(MAX_CLEARED_ENTRY_COUNT + 1)
      .execute();
    const clearedEntries = (await listReclearedEntries(context.db, book)).filter(
      (entry) => entry.businessDate <= statementDate,
    );
    await updateDraft(context, book, {
      selectedIds: uniq([...entries, ...clearedEntries].map(({ documentId }) => documentId)),
    });
  },
});

export const deselectBankEntries = defineCommand({
  permission: 'accounts.manage',
  inputSchema: draftKeySchema,
  run: (context, book) => updateDraft(context, book, { selectedIds: [] }),
});

/** Copies the statement and the entries of a reconciliation into the draft that corrects it. */
export const copyReconciliationToDraft = defineCommand({
  permission: 'accounts.manage',
  inputSchema: idSchema,
  async run(context, documentId): Promise<DraftKey> {
    const { document } = await getVisibleDocument(context, documentId, ['bankReconciliation']);
    const { account, currency, statementDate, statementBalance } = document;
    const book = { accountId: account.id, currency, correctedId: documentId };
    await updateDraft(context, book, {
      statementDate,
      statementBalance: toMajorUnits(
        Math.abs(statementBalance),
        await getMasterRecord(context.db, 'currency', currency),
      ),
      isOverdrawn: statementBalance < 0,
      selectedIds: (await listReclearedEntries(context.db, book)).map((entry) => entry.documentId),
    });
    return book;
  },
});
