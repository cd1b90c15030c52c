import { compact, sortBy, sumBy } from 'es-toolkit';
import { sql, type SqlBool } from 'kysely';
import { loadDocumentsByIds, toSqlList, type Db } from '../../database';
import {
  buildDocumentSummary,
  getShiftFigureValue,
  listRegisterLines,
  SALE_INVOICE_TYPES,
  SALE_RETURN_TYPES,
  sumCurrencyLines,
  sumSalesPart,
  type DocumentOf,
  type DocumentType,
  type PostedDocument,
  type ShiftFigure,
  type ShiftScope,
} from '../../domain';
import {
  buildDocumentCondition,
  DOCUMENT_LIST_COLUMNS,
  readDocumentPage,
  selectDocumentRows,
  type DocumentListRow,
} from '../documents';
import { defineQuery, PAGE_SIZE, type Page, type PageRequest, type ServiceContext } from '../framework';
import { loadShiftDetail, VIEW_SHIFTS, type ShiftDetail } from './shiftQueries';
import { buildJournalLines, buildShiftScope, inferShiftScope, isAmendment, loadExternalChanges } from './shiftScope';

interface ShiftEntriesRequest extends PageRequest {
  shiftId: string;
  figure: ShiftFigure;
}

export interface ShiftEntry {
  /** Null for what other devices changed without a document that this device can attribute to the shift. */
  document: (DocumentListRow & { canOpen: boolean }) | null;
  /** Its part of the figure, which is 1 if the figure is a count. */
  value: number;
}

interface Contribution {
  documentId: string | null;
  value: number;
}

/** The types of the shift's own documents that can add to `figure`. Undefined stands for all. */
function listFigureTypes(figure: ShiftFigure): readonly DocumentType[] | undefined {
  switch (figure.kind) {
    case 'sales':
    case 'salesPart':
    case 'sellerSales':
      return SALE_INVOICE_TYPES;
    case 'returns':
      return SALE_RETURN_TYPES;
    case 'voids':
      return ['void'];
    case 'movement':
      return [figure.documentType as DocumentType];
    case 'earlierVoids':
    case 'otherDevices':
      return [];
    case 'expected':
      return undefined;
  }
}

/** What one of the shift's own documents adds to `figure`. Null if it is no part of it. */
function findValue(opening: DocumentOf<'shiftOpen'>, figure: ShiftFigure, document: PostedDocument): number | null {
  const { baseTotal = 0, isPrivate } = buildDocumentSummary(document);
  switch (figure.kind) {
    case 'sales':
    case 'returns':
      return baseTotal;
    case 'sellerSales':
      return document.userId === figure.userId ? baseTotal : null;
    case 'voids':
      return isPrivate ? null : 1;
    case 'salesPart':
      return sumSalesPart(buildJournalLines(document), figure.part) || null;
    default: {
      // The shift's own closing has its `shiftId`, and is no part of the cash that it counted.
      if (document.type === 'shiftClose' && document.closedShiftId === opening.id) return null;
      const lines = listRegisterLines(buildJournalLines(document), opening.cashRegisterId);
      return sumCurrencyLines(lines, figure.currency) || null;
    }
  }
}

/** Reads documents whole, because the journal has no lines of those that were voided after the shift closed. */
async function readOwnContributions(
  db: Db,
  { opening, scope }: { opening: DocumentOf<'shiftOpen'>; scope: ShiftScope },
  { figure, cursor = null }: ShiftEntriesRequest,
): Promise<Page<Contribution>> {
  const types = listFigureTypes(figure);
  const query = selectDocumentRows(db, 'documents_by_shift')
    .where('shiftId', '=', opening.id)
    .where('id', 'not in', toSqlList(scope.ineffectiveIds))
    .where((builder) => (types ? builder('type', 'in', types) : sql.lit(true)));
  const rows: Contribution[] = [];
  let nextCursor = cursor;
  do {
    const page = await readDocumentPage(query, nextCursor);
    const ids = page.rows.map(({ id }) => id);
    const documents = sortBy(await loadDocumentsByIds(db, ids), [({ id }) => ids.indexOf(id)]);
    for (const document of documents) {
      if (isAmendment(document) && !scope.amendmentIds.includes(document.id)) continue;
      const value = findValue(opening, figure, document);
      if (value !== null) rows.push({ documentId: document.type === 'void' ? document.target.id : document.id, value });
    }
    nextCursor = page.nextCursor;
  } while (nextCursor && rows.length < PAGE_SIZE);
  return { rows, nextCursor };
}

/** What documents outside the shift add to `figure`, and its opening's float. */
async function listOtherContributions(
  db: Db,
  { opening, report, scope }: ShiftDetail & { scope: ShiftScope },
  figure: ShiftFigure,
): Promise<Contribution[]> {
  if (figure.kind !== 'earlierVoids' && figure.kind !== 'otherDevices' && figure.kind !== 'expected') return [];
  const { kind, currency } = figure;
  const changes = await loadExternalChanges(db, opening, scope.externalIds);
  const listChanges = (isFromOtherDevice: boolean): Contribution[] =>
    changes
      .filter((change) => change.isFromOtherDevice === isFromOtherDevice)
      .map(({ subjectId, lines }) => ({ documentId: subjectId, value: sumCurrencyLines(lines, currency) }));
  const otherDevices = listChanges(true);
  const otherDevicesTotal = getShiftFigureValue(report, { kind: 'otherDevices', currency });
  otherDevices.push({ documentId: null, value: otherDevicesTotal - sumBy(otherDevices, ({ value }) => value) });
  const float = {
    documentId: opening.id,
    value: opening.counts.find((count) => count.currency === currency)?.counted ?? 0,
  };
  const contributions = {
    earlierVoids: listChanges(false),
    otherDevices,
    expected: [...listChanges(false), ...otherDevices, float],
  };
  return contributions[kind].filter(({ value }) => value !== 0);
}

/** A document that the user may not open keeps its number and time, but not its title or its total. */
async function addDocuments(context: ServiceContext, contributions: readonly Contribution[]): Promise<ShiftEntry[]> {
  const ids = compact(contributions.map(({ documentId }) => documentId));
  const rows = await context.db
    .selectFrom('documents')
    .select(DOCUMENT_LIST_COLUMNS)
    .select(sql<SqlBool>`${await buildDocumentCondition(context)}`.as('isVisible'))
    .where('id', 'in', toSqlList(ids))
    .execute();
  const documentById = new Map(
    rows.map(({ isVisible, ...row }) => [
      row.id,
      isVisible ? { ...row, canOpen: true } : { ...row, title: null, total: 0, canOpen: false },
    ]),
  );
  return contributions.map(({ documentId, value }) => ({
    document: documentById.get(documentId ?? '') ?? null,
    value,
  }));
}

/**
 * The documents that add up to a figure of a shift's report, newest first. For a closed shift they are those that
 * counted when it closed, although some can be voided by now.
 */
export const listShiftEntries = defineQuery({
  permission: VIEW_SHIFTS,
  async run(context, request: ShiftEntriesRequest): Promise<Page<ShiftEntry>> {
    const { db } = context;
    const shift = await loadShiftDetail(context, request.shiftId);
    const { opening, closing } = shift;
    const scope = closing
      ? (closing.scope ?? (await inferShiftScope(db, closing)))
      : await buildShiftScope(db, opening);
    const { rows, nextCursor } = await readOwnContributions(db, { opening, scope }, request);
    if (!nextCursor) rows.push(...(await listOtherContributions(db, { ...shift, scope }, request.figure)));
    return { rows: await addDocuments(context, rows), nextCursor };
  },
});
