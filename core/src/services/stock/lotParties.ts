import { pick, uniqBy } from 'es-toolkit';
import { sql, type SqlBool } from 'kysely';
import { createJsonFieldSelector, type Db } from '../../database';
import type { DateRange, IsoDate, Party, StockMoveKind } from '../../domain';
import type { ItemLot } from './lotPeriod';
import { selectLotChanges } from './moveQueries';

/** The quantity of a lot that one party supplied or bought. Invoices without a party share one row, whose `partyId` is null. */
export interface LotParty {
  partyId: string | null;
  name: string | null;
  phone: string | null;
  quantityThousandths: number;
  returnedThousandths: number;
  /** The date and ID of the party's latest invoice of the lot, or of its latest return if it has no invoice. */
  businessDate: IsoDate;
  documentId: string;
}

/** The sum of one party's moves of one kind, with the date and document of the latest one. */
interface PartyMoves extends Omit<LotParty, 'returnedThousandths'> {
  kind: StockMoveKind;
}

const selectPartyField = createJsonFieldSelector<Party>('party.data');

/** In order of party name, with the invoices without a party last. */
function loadPartyMoves(db: Db, lot: ItemLot, period: DateRange): Promise<PartyMoves[]> {
  return (
    selectLotChanges(db, lot, period)
      .innerJoin('documents', 'documents.id', 'move.documentId')
      .leftJoin('master_data as party', 'party.id', 'documents.partyId')
      .select(({ fn }) => [
        'partyId',
        'move.kind',
        fn.coalesce(selectPartyField('name'), 'documents.title').as('name'),
        selectPartyField('phone').as('phone'),
        fn.sum<number>('quantityThousandths').as('quantityThousandths'),
        // In a query with one max(), SQLite takes the ungrouped columns from the row that has the maximum.
        fn.max(sql<string>`move.businessDate || move.hlc`).as('latestMoveTime'),
        'move.businessDate',
        'move.documentId',
      ])
      // Omits what a receipt used to settle negative batches.
      .where(sql<SqlBool>`(move.quantityThousandths > 0) = (move.moveThousandths > 0)`)
      .where('move.kind', 'in', ['purchase', 'purchaseReturn', 'sale', 'saleReturn'])
      .groupBy(['partyId', 'move.kind'])
      .orderBy((builder) => builder('partyId', 'is', null))
      .orderBy('name')
      .execute()
  );
}

function indexByParty(rows: PartyMoves[], kind: StockMoveKind): Map<string | null, PartyMoves> {
  return new Map(rows.filter((row) => row.kind === kind).map((row) => [row.partyId, row]));
}

function buildLotParties(rows: PartyMoves[], invoiceKind: StockMoveKind, returnKind: StockMoveKind): LotParty[] {
  const selectedRows = rows.filter(({ kind }) => kind === invoiceKind || kind === returnKind);
  const invoiceRowByParty = indexByParty(rows, invoiceKind);
  const returnRowByParty = indexByParty(rows, returnKind);
  return uniqBy(selectedRows, (row) => row.partyId).map((firstRow) => {
    const invoiceRow = invoiceRowByParty.get(firstRow.partyId);
    const returnRow = returnRowByParty.get(firstRow.partyId);
    return {
      ...pick(invoiceRow ?? firstRow, ['partyId', 'name', 'phone', 'businessDate', 'documentId']),
      quantityThousandths: Math.abs(invoiceRow?.quantityThousandths ?? 0),
      returnedThousandths: Math.abs(returnRow?.quantityThousandths ?? 0),
    };
  });
}

/** The parties that supplied or bought `lot` within `period`. */
export async function loadLotParties(
  db: Db,
  lot: ItemLot,
  period: DateRange,
): Promise<Record<'suppliers' | 'customers', LotParty[]>> {
  const rows = await loadPartyMoves(db, lot, period);
  return {
    suppliers: buildLotParties(rows, 'purchase', 'purchaseReturn'),
    customers: buildLotParties(rows, 'sale', 'saleReturn'),
  };
}
