import { sql } from 'kysely';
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
} from '../shared';
import { loadOpenItems } from './loadOpenItems';

/** Without `account`, the scope covers both party accounts. */
interface OffsetScope {
  currency: string;
  account?: PartyAccount;
}

/** The groups of a party's open items in which `offsetOpenItems` has something to settle. */
export async function listOffsetScopes(
  db: Db,
  partyId: string,
  columns: (keyof OffsetScope)[],
): Promise<OffsetScope[]> {
  return db
    .selectFrom('open_items')
    .select(columns)
    .where('partyId', '=', partyId)
    .groupBy(columns)
    .having(sql<boolean>`(min(amount) < 0 AND max(amount) > 0) OR min(abs(amount)) = 0`)
    .execute();
}

async function postCreditAllocation(
  context: CommandContext,
  partyId: string,
  { currency, account }: OffsetScope,
): Promise<void> {
  const party = await getMasterRecord(context.db, 'party', partyId);
  const items = await loadOpenItems(context, partyId, currency);
  const allocations = offsetOpenItems(items.filter((item) => !account || item.account === account));
  await postDocument(context, 'creditAllocation', { party, currency, allocations });
}

/** The allocations in open periods that took more from an item than it now holds, as after a void or a bounce. */
async function listStaleAllocations(db: Db, partyId: string): Promise<DocumentReference[]> {
  const { rows } = await sql<DocumentReference>`
    SELECT DISTINCT id, number, documents.businessDate, hlc FROM open_items AS item
    CROSS JOIN open_item_settlements AS settlement ON settlement.openItemId = item.documentId
    CROSS JOIN documents ON documents.id = settlement.documentId
    WHERE item.partyId = ${partyId} AND sign(settlement.amount) = sign(item.amount) AND +type = 'creditAllocation'`.execute(
    db,
  );
  if (rows.length === 0) return [];
  const lockedThrough = (await getLockedThrough(db)) ?? '';
  return rows.filter(({ businessDate }) => businessDate > lockedThrough);
}

/**
 * Call after posting or voiding `document`, so that its party's advances and return credit settle their open invoices.
 * Sales are not offset against purchases: that takes `offsetPartyDebts`.
 */
export async function reallocatePartyCredit(context: CommandContext, document: PostedDocument): Promise<void> {
  const lines = getDocumentEffects(document.type).buildJournalLines?.(document);
  const partyId = lines?.find(({ account }) => isPartyAccount(account))?.subledgerId;
  if (!partyId || document.type === 'creditAllocation') return;

  for (const target of await listStaleAllocations(context.db, partyId))
    await postDocument(context, 'void', { target, reason: document.number ?? '', isPrivate: false });
  for (const scope of await listOffsetScopes(context.db, partyId, ['currency', 'account']))
    await postCreditAllocation(context, partyId, scope);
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
    const scopes = await listOffsetScopes(context.db, partyId, ['currency']);
    if (scopes.length === 0) throw new BusinessRuleError('nothingToOffset');
    for (const scope of scopes) await postCreditAllocation(context, partyId, scope);
  },
});
