import { sumBy, uniq } from 'es-toolkit';
import { sql, type SqlBool } from 'kysely';
import { precompileQuery, withIndex, type Db, type ParameterBinder } from '../../database';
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
  type RefusalFigure,
} from '../../domain';
import { offsetOpenItems } from '../../domain/debts';
import { buildIdenticalCopyKey } from '../documents';
import {
  buildAmountFigure,
  defineCommand,
  defineQuery,
  getKeptId,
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

type PartyBinder = ParameterBinder<{ partyId: string }>;

/**
 * A party's advances, return credit, opening balances and overpaid invoices, which are few. Without the index hint,
 * SQLite takes the primary key and also reads all of the party's unpaid invoices.
 */
function selectItemsExceptUnpaidInvoices(db: Db, bind: PartyBinder) {
  return db
    .selectFrom(withIndex('open_items', 'open_items_except_unpaid_invoices', 'item'))
    .where('item.partyId', '=', bind.value('partyId'))
    .where(sql<SqlBool>`sign(item.amount) IS NOT item.invoiceSign`);
}

/**
 * The party's accounts in which `offsetOpenItems` has something to settle: two items of opposite signs, or an item with
 * only a `baseAmount`.
 */
const listOffsetAccounts = precompileQuery((db, bind: PartyBinder) =>
  selectItemsExceptUnpaidInvoices(db, bind)
    .select(['partyId', 'currency', 'account'])
    .distinct()
    .where((builder) => {
      const oppositeItems = builder
        .selectFrom('open_items as other')
        .select('other.account')
        .whereRef('other.partyId', '=', 'item.partyId')
        .whereRef('other.currency', '=', 'item.currency')
        .whereRef('other.account', '=', 'item.account')
        .where(sql<SqlBool>`sign(other.amount) = -sign(item.amount)`);
      return builder('item.amount', '=', 0).or(builder.exists(oppositeItems));
    }),
);

/** The currencies in which a party both owes and is owed, for which `oldest_debts` has a row of each `sign`. */
export function listOffsetCurrencies(db: Db, partyId: string): Promise<OffsetScope[]> {
  return db
    .selectFrom('oldest_debts')
    .select(['partyId', 'currency'])
    .where('partyId', '=', partyId)
    .groupBy('currency')
    .having(({ fn }) => fn.countAll(), '=', 2)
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
  for (const scope of scopes) {
    const fields = await buildCreditAllocation(context.db, scope);
    const deduplicationKey = await buildIdenticalCopyKey(context.db, 'creditAllocation', fields.allocations);
    await postDocument(context, 'creditAllocation', { ...fields, deduplicationKey });
  }
}

const selectStaleAllocations = precompileQuery((db, bind: PartyBinder) =>
  selectItemsExceptUnpaidInvoices(db, bind)
    .innerJoin('open_item_settlements as settlement', 'settlement.openItemId', 'item.documentId')
    .innerJoin('documents', 'documents.id', 'settlement.documentId')
    .select(['id', 'number', 'documents.businessDate', 'hlc'])
    .distinct()
    .where('type', '=', sql.lit('creditAllocation'))
    .where(sql<SqlBool>`sign(settlement.amount) = sign(item.amount)`),
);

/**
 * The credit allocations in open periods that settled more of an item than it is now worth, as after a void or a
 * bounce. Such an item is left with the sign of its settlement.
 */
async function listStaleAllocations(db: Db, partyId: string): Promise<DocumentReference[]> {
  const rows = await selectStaleAllocations(db, { partyId });
  if (rows.length === 0) return [];
  const lockedThrough = (await getLockedThrough(db)) ?? '';
  return rows.filter(({ businessDate }) => businessDate > lockedThrough);
}

async function voidStaleAllocations(context: CommandContext, partyId: string, reason: string): Promise<void> {
  const targets = await listStaleAllocations(context.db, partyId);
  for (const target of targets) await postDocument(context, 'void', { target, reason, isPrivate: false });
  // A void makes another device's copy of its target effective.
  if (targets.length > 0) await voidStaleAllocations(context, partyId, reason);
}

/** Voids the party's allocations that `cause` has made stale, and lets their credit settle their open invoices. */
export async function reallocateCredit(context: CommandContext, partyId: string, cause: PostedDocument): Promise<void> {
  await voidStaleAllocations(context, partyId, cause.number ?? '');
  await postCreditAllocations(context, await listOffsetAccounts(context.db, { partyId }));
}

/**
 * Call after posting or voiding `document`, so that its parties' advances and return credit settle their open invoices.
 * Only `offsetPartyDebts` offsets sales against purchases.
 */
export async function reallocatePartyCredit(context: CommandContext, document: PostedDocument): Promise<void> {
  if (document.type === 'creditAllocation') return;
  const lines = getDocumentEffects(document.type).buildJournalLines?.(document) ?? [];
  const partyLines = lines.filter(({ account }) => isPartyAccount(account));
  for (const partyId of uniq(partyLines.map(({ subledgerId }) => subledgerId)))
    await reallocateCredit(context, await getKeptId(context.db, partyId), document);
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

/** What the party owes and what the shop owes them in each currency, before and after `offsetPartyDebts`. */
export const listOffsetFigures = defineQuery({
  permission: 'debts.pay',
  async run({ db }, partyId: string): Promise<RefusalFigure[]> {
    const { name } = await getMasterRecord(db, 'party', partyId);
    const figures: RefusalFigure[] = [];
    for (const scope of await listOffsetCurrencies(db, partyId)) {
      const currency = await getMasterRecord(db, 'currency', scope.currency);
      const items = await loadOpenItems(db, scope);
      const debt = sumBy(items, ({ amount }) => Math.max(0, amount));
      const credit = sumBy(items, ({ amount }) => Math.max(0, -amount));
      figures.push(
        buildAmountFigure('debt', currency, { name, before: debt, value: Math.max(0, debt - credit) }),
        buildAmountFigure('owedByShop', currency, { name, before: credit, value: Math.max(0, credit - debt) }),
      );
    }
    return figures;
  },
});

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
