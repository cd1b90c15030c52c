import { uniq } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../database';
import {
  BusinessRuleError,
  getDocumentEffects,
  idSchema,
  isPartyAccount,
  type DocumentOf,
  type DocumentReference,
  type DocumentType,
  type PartyAccount,
  type PostedDocument,
} from '../../domain';
import { offsetOpenItems } from '../../domain/debts';
import {
  defineCommand,
  getLockedThrough,
  getMasterRecord,
  postDocument,
  type CommandContext,
  type DocumentFields,
} from '../framework';
import { loadOpenItems, type PartyBalanceKey } from './loadOpenItems';

/** Without `account`, the scope covers both party accounts. */
interface OffsetScope extends PartyBalanceKey {
  account?: PartyAccount;
}

/** Advances, return credit, opening balances and overpaid invoices. They are few, however many invoices are unpaid. */
function selectItemsExceptUnpaidInvoices(partyId: string): RawBuilder<unknown> {
  return sql`(
    SELECT * FROM open_items INDEXED BY open_items_except_unpaid_invoices
    WHERE partyId = ${partyId} AND sign(amount) IS NOT invoiceSign
  )`;
}

/** The accounts of a party in which `offsetOpenItems` has something to settle. */
async function listOffsetAccounts(db: Db, partyId: string): Promise<OffsetScope[]> {
  const { rows } = await sql<OffsetScope>`
    SELECT DISTINCT partyId, currency, account FROM ${selectItemsExceptUnpaidInvoices(partyId)} AS item
    WHERE amount = 0 OR EXISTS (
      SELECT 1 FROM open_items INDEXED BY open_items_by_due_date
      WHERE partyId = item.partyId AND currency = item.currency AND sign(amount) = -sign(item.amount)
        AND account = item.account
    )`.execute(db);
  return rows;
}

/** The currencies in which a party both owes and is owed. */
export function listOffsetCurrencies(db: Db, partyId: string): Promise<OffsetScope[]> {
  return db
    .selectFrom('oldest_debts')
    .select(['partyId', 'currency'])
    .where('partyId', '=', partyId)
    .groupBy('currency')
    .having(sql<boolean>`count(*) = 2`)
    .execute();
}

export async function buildCreditAllocation(db: Db, scope: OffsetScope): Promise<DocumentFields<'creditAllocation'>> {
  const { partyId, currency, account } = scope;
  const party = await getMasterRecord(db, 'party', partyId);
  const items = await loadOpenItems(db, scope);
  return {
    party,
    currency,
    allocations: offsetOpenItems(items.filter((item) => !account || item.account === account)),
  };
}

async function postCreditAllocations(context: CommandContext, scopes: readonly OffsetScope[]): Promise<void> {
  for (const scope of scopes)
    await postDocument(context, 'creditAllocation', await buildCreditAllocation(context.db, scope));
}

/** The allocations in open periods that took more from an item than it now holds, as after a void or a bounce. */
async function listStaleAllocations(db: Db, partyId: string): Promise<DocumentReference[]> {
  const { rows } = await sql<DocumentReference>`
    SELECT DISTINCT id, number, documents.businessDate, hlc FROM ${selectItemsExceptUnpaidInvoices(partyId)} AS item
    CROSS JOIN open_item_settlements AS settlement ON settlement.openItemId = item.documentId
    CROSS JOIN documents ON documents.id = settlement.documentId
    WHERE sign(settlement.amount) = sign(item.amount) AND +type = 'creditAllocation'`.execute(db);
  if (rows.length === 0) return [];
  const lockedThrough = (await getLockedThrough(db)) ?? '';
  return rows.filter(({ businessDate }) => businessDate > lockedThrough);
}

/**
 * Call after posting or voiding `document`, so that its parties' advances and return credit settle their open invoices.
 * Sales are not offset against purchases: that takes `offsetPartyDebts`.
 */
export async function reallocatePartyCredit(context: CommandContext, document: PostedDocument): Promise<void> {
  if (document.type === 'creditAllocation') return;
  const lines = getDocumentEffects(document.type).buildJournalLines?.(document) ?? [];
  const partyLines = lines.filter(({ account }) => isPartyAccount(account));
  for (const partyId of uniq(partyLines.map(({ subledgerId }) => subledgerId))) {
    for (const target of await listStaleAllocations(context.db, partyId))
      await postDocument(context, 'void', { target, reason: document.number ?? '', isPrivate: false });
    await postCreditAllocations(context, await listOffsetAccounts(context.db, partyId));
  }
}

/** `postDocument` for a type that can change a party's balance. */
export async function postPartyDocument<Type extends DocumentType>(
  context: CommandContext,
  type: Type,
  fields: DocumentFields<Type>,
): Promise<DocumentOf<Type>> {
  const document = await postDocument(context, type, fields);
  await reallocatePartyCredit(context, document);
  return document;
}

/** Settles what a party owes with what the shop owes them, in each currency. */
export const offsetPartyDebts = defineCommand({
  permission: 'debts.pay',
  inputSchema: idSchema,
  async run(context, partyId) {
    const scopes = await listOffsetCurrencies(context.db, partyId);
    if (scopes.length === 0) throw new BusinessRuleError('nothingToOffset');
    await postCreditAllocations(context, scopes);
  },
});
