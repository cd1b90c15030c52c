import { expressionBuilder, sql, type RawBuilder, type SqlBool } from 'kysely';
import { loadDocuments, loadRowsWithDocuments, type Db, type Tables } from '../../database';
import { hasPermission } from '../../domain';
import { CHEQUE_SOURCE_TYPES, getChequeStatus, toCheque } from '../../domain/cheques';
import { applyDirection, CHEQUE_ACCOUNTS, type MoneyDirection } from '../../domain/debts';
import { loadChequeState, type ChequeState } from '../debts';
import {
  buildCursorFilter,
  buildPage,
  buildSearchFilter,
  defineQuery,
  getVisibleDocument,
  PAGE_LIMIT,
  type Page,
  type PageRequest,
} from '../framework';
import { selectUnbouncedEndorsements } from '../money';

export const CHEQUE_LISTS = {
  in: ['outstanding', 'endorsed', 'cleared', 'bounced'],
  out: ['outstanding', 'cleared', 'bounced'],
} as const;

export interface ChequeSearch extends PageRequest {
  direction: MoneyDirection;
  /** `held` is the part of `outstanding` that is not deposited. */
  list: (typeof CHEQUE_LISTS.in)[number] | 'held';
  /** Matches the party and the cheque's number. */
  searchText?: string;
}

export type ChequeRow = Pick<ChequeState, 'cheque' | 'status'> & { endorseeName?: string };

/** Matches the party's name and phone, and the cheque's number. For a query on `documents` and `document_cheques`. */
function buildChequeFilter(searchText?: string): RawBuilder<SqlBool> {
  const partyText = expressionBuilder<Tables, 'documents'>()
    .selectFrom('parties')
    .select('searchText')
    .whereRef('parties.id', '=', 'documents.partyId');
  return buildSearchFilter(sql`coalesce(${partyText}, '') || ' ' || lower(document_cheques.number)`, searchText);
}

/**
 * By due date. A cheque that one device voided while another recorded its outcome still has a balance, so it stays
 * here, as voided, until that outcome is voided too.
 */
async function readOutstandingPage(db: Db, search: ChequeSearch): Promise<Page<ChequeRow>> {
  const eventTypes = expressionBuilder<Tables, 'account_balances'>()
    .selectFrom('documents')
    .select(({ fn }) => fn.agg<string>('json_group_array', ['type']).as('types'))
    .whereRef('referenceId', '=', 'subledgerId')
    .where('status', '=', sql.lit('effective'))
    .$asScalar();
  const query = db
    .selectFrom('account_balances')
    .innerJoin('document_cheques', 'documentId', 'subledgerId')
    .innerJoin('documents', 'documents.id', 'subledgerId')
    .select(['status', eventTypes.as('eventTypes')])
    .where('account', '=', CHEQUE_ACCOUNTS[search.direction])
    .where(buildChequeFilter(search.searchText))
    .$if(search.list === 'held', (outstanding) => outstanding.where(eventTypes, '=', '[]'))
    .where(buildCursorFilter(['document_cheques.dueDate', 'subledgerId'], '>', search.cursor))
    .orderBy('document_cheques.dueDate')
    .orderBy('subledgerId')
    .limit(PAGE_LIMIT);
  const cheques = (await loadRowsWithDocuments(query, CHEQUE_SOURCE_TYPES)).map((row) => ({
    cheque: toCheque(row.document),
    status: getChequeStatus(row.status === 'voided', JSON.parse(row.eventTypes) as string[]),
  }));
  return buildPage(cheques, ({ cheque }) => [cheque.dueDate, cheque.id]);
}

/** The endorsed cheques that have not bounced, latest due date first. */
async function readEndorsedPage(db: Db, search: ChequeSearch): Promise<Page<ChequeRow>> {
  const query = db
    .selectFrom(selectUnbouncedEndorsements(db))
    .innerJoin('document_cheques', 'documentId', 'endorsement.referenceId')
    .innerJoin('documents', 'documents.id', 'endorsement.referenceId')
    .select('endorsement.title as endorseeName')
    .where(buildChequeFilter(search.searchText))
    .where(buildCursorFilter(['endorsement.dueDate', 'endorsement.referenceId'], '<', search.cursor))
    .orderBy('endorsement.dueDate', 'desc')
    .orderBy('endorsement.referenceId', 'desc')
    .limit(PAGE_LIMIT);
  const cheques = (await loadRowsWithDocuments(query, CHEQUE_SOURCE_TYPES)).map(
    ({ document, endorseeName }): ChequeRow => ({
      cheque: toCheque(document),
      status: 'endorsed',
      endorseeName: endorseeName ?? undefined,
    }),
  );
  return buildPage(cheques, ({ cheque }) => [cheque.dueDate, cheque.id]);
}

/** By the date of the outcome, newest first. */
async function readOutcomePage(db: Db, search: ChequeSearch, status: 'cleared' | 'bounced'): Promise<Page<ChequeRow>> {
  const type = status === 'cleared' ? 'chequeClearance' : 'chequeBounce';
  const query = db
    .selectFrom('documents')
    .innerJoin('document_cheques', 'documentId', 'documents.id')
    .where('type', '=', sql.lit(type))
    .where('status', '=', sql.lit('effective'))
    .where('direction', '=', search.direction)
    .where(buildChequeFilter(search.searchText))
    .where(buildCursorFilter(['businessDate', 'hlc', 'id'], '<', search.cursor))
    .orderBy('businessDate', 'desc')
    .orderBy('hlc', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_LIMIT);
  const events = await loadDocuments(query, [type]);
  const { nextCursor } = buildPage(events, ({ businessDate, hlc, id }) => [businessDate, hlc, id]);
  return { rows: events.map(({ cheque }) => ({ cheque, status })), nextCursor };
}

export const listCheques = defineQuery({
  permission: 'cheques.manage',
  run({ db }, search: ChequeSearch): Promise<Page<ChequeRow>> {
    const { list } = search;
    if (list === 'cleared' || list === 'bounced') return readOutcomePage(db, search, list);
    return list === 'endorsed' ? readEndorsedPage(db, search) : readOutstandingPage(db, search);
  },
});

/** The total of the outstanding cheques in each currency. */
export const getChequeTotals = defineQuery({
  permission: 'cheques.manage',
  async run({ db }, direction: MoneyDirection): Promise<{ currency: string; amount: number }[]> {
    const rows = await db
      .selectFrom('account_balances')
      .select(({ fn }) => ['currency', fn.sum<number>('amount').as('debit')])
      .where('account', '=', CHEQUE_ACCOUNTS[direction])
      .groupBy('currency')
      .orderBy('currency')
      .execute();
    return rows.map(({ currency, debit }) => ({ currency, amount: applyDirection(direction, debit) }));
  },
});

/** Needs `cheques.manage`, or access to the document `chequeId`, which recorded the cheque. */
export const getChequeState = defineQuery({
  permission: 'anyUser',
  async run(context, chequeId: string): Promise<ChequeState> {
    if (!hasPermission(context.user, 'cheques.manage')) await getVisibleDocument(context, chequeId);
    return loadChequeState(context.db, chequeId);
  },
});
