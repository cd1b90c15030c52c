import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../database';
import { hasPermission, type DocumentStatus } from '../../domain';
import { getChequeStatus, toCheque, type ChequeEvent, type ChequeSource } from '../../domain/cheques';
import { applyDirection, CHEQUE_ACCOUNTS, type MoneyDirection } from '../../domain/debts';
import { loadChequeState, selectChequeField, selectUnbouncedEndorsements, type ChequeState } from '../debts';
import {
  buildCursorFilter,
  buildPage,
  buildSearchFilter,
  defineQuery,
  getVisibleDocument,
  PAGE_SIZE,
  type Page,
  type PageRequest,
} from '../framework';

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

function selectSearchText(): RawBuilder<string> {
  return sql`coalesce((SELECT searchText FROM parties WHERE parties.id = partyId), '')
    || ' ' || lower(${selectChequeField('number')})`;
}

/**
 * By due date. A cheque that one device voided while another recorded its outcome still has a balance, so it stays
 * here, as voided, until that outcome is voided too.
 */
async function readOutstandingPage(db: Db, search: ChequeSearch): Promise<Page<ChequeRow>> {
  const { rows } = await sql<{ data: string; status: DocumentStatus; eventTypes: string }>`
    SELECT data, status, ${selectChequeField('dueDate')} AS chequeDueDate, ${selectSearchText()} AS chequeText, (
      SELECT json_group_array(type) FROM documents WHERE referenceId = subledgerId AND status = 'effective'
    ) AS eventTypes
    FROM account_balances CROSS JOIN documents ON documents.id = subledgerId CROSS JOIN posted_documents USING (id)
    WHERE account = ${CHEQUE_ACCOUNTS[search.direction]} AND ${buildSearchFilter('chequeText', search.searchText)}
      AND ${search.list === 'held' ? sql`eventTypes = '[]'` : sql`true`}
      AND ${buildCursorFilter(['chequeDueDate', 'subledgerId'], '>', search.cursor)}
    ORDER BY chequeDueDate, subledgerId LIMIT ${sql.lit(PAGE_SIZE)}`.execute(db);
  const cheques = rows.map(({ data, status, eventTypes }) => ({
    cheque: toCheque(JSON.parse(data) as ChequeSource),
    status: getChequeStatus(status === 'voided', JSON.parse(eventTypes) as string[]),
  }));
  return buildPage(cheques, ({ cheque }) => [cheque.dueDate, cheque.id]);
}

/** The endorsed cheques that have not bounced, latest due date first. */
async function readEndorsedPage(db: Db, search: ChequeSearch): Promise<Page<ChequeRow>> {
  const { rows } = await sql<{ data: string; endorseeName: string }>`
    SELECT data, endorseeName, ${selectSearchText()} AS chequeText FROM (
      SELECT referenceId AS id, dueDate AS chequeDueDate, title AS endorseeName
      FROM ${selectUnbouncedEndorsements()}
    ) AS endorsed CROSS JOIN documents USING (id) CROSS JOIN posted_documents USING (id)
    WHERE ${buildSearchFilter('chequeText', search.searchText)}
      AND ${buildCursorFilter(['chequeDueDate', 'endorsed.id'], '<', search.cursor)}
    ORDER BY chequeDueDate DESC, endorsed.id DESC LIMIT ${sql.lit(PAGE_SIZE)}`.execute(db);
  const cheques = rows.map(({ data, endorseeName }): ChequeRow => ({
    cheque: toCheque(JSON.parse(data) as ChequeSource),
    status: 'endorsed',
    endorseeName,
  }));
  return buildPage(cheques, ({ cheque }) => [cheque.dueDate, cheque.id]);
}

/** By the date of the outcome, newest first. */
async function readOutcomePage(db: Db, search: ChequeSearch, status: 'cleared' | 'bounced'): Promise<Page<ChequeRow>> {
  const { rows } = await sql<{ data: string }>`
    SELECT data, ${selectSearchText()} AS chequeText
    FROM documents INDEXED BY documents_by_type CROSS JOIN posted_documents USING (id)
    WHERE type = ${status === 'cleared' ? 'chequeClearance' : 'chequeBounce'} AND status = 'effective'
      AND data ->> '$.cheque.direction' = ${search.direction} AND ${buildSearchFilter('chequeText', search.searchText)}
      AND ${buildCursorFilter(['businessDate', 'hlc', 'id'], '<', search.cursor)}
    ORDER BY businessDate DESC, hlc DESC, id DESC LIMIT ${sql.lit(PAGE_SIZE)}`.execute(db);
  const events = rows.map(({ data }) => JSON.parse(data) as ChequeEvent);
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

/** For users who manage cheques, and for those who may see the document that recorded this one. */
export const getChequeState = defineQuery({
  permission: 'anyUser',
  async run(context, chequeId: string): Promise<ChequeState> {
    if (!hasPermission(context.user, 'cheques.manage')) await getVisibleDocument(context, chequeId);
    return loadChequeState(context.db, chequeId);
  },
});
