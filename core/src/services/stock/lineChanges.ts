import { groupBy, sumBy } from 'es-toolkit';
import { parseStockMoveRow, type Db } from '../../database';
import {
  hasPermission,
  STOCK_DOCUMENT_TYPES,
  sumQuantities,
  type BatchQuantity,
  type StockDocument,
  type StockLine,
  type Warehouse,
} from '../../domain';
import { defineQuery, getVisibleDocument, listMasterRecords, type ServiceContext } from '../framework';
import { loadBaseUnitNames } from './itemRows';
import { selectMovesByTime } from './moveQueries';

export interface LineEffect {
  line: StockLine;
  batchChanges: BatchQuantity[];
  value: number;
}

/** A line of a stock document, with its changes to the batches and to the stock value. */
export interface LineChange extends Omit<StockLine, 'unitCost'> {
  unitName: string;
  batchChanges: BatchQuantity[];
  /** For a count: the quantity that the line replaces. */
  recordedThousandths: number;
  /** The change of the stock value. Null for a user without `costs.view`. */
  value: number | null;
}

export interface StockDocumentChanges {
  lines: LineChange[];
  value: number | null;
  /** Includes deleted warehouses, which the document can name. */
  warehouses: Warehouse[];
}

export async function buildLineChanges({ db, user }: ServiceContext, effects: LineEffect[]): Promise<LineChange[]> {
  const getUnitName = await loadBaseUnitNames(
    db,
    effects.map(({ line }) => line.itemId),
  );
  const canViewCosts = hasPermission(user, 'costs.view');
  return effects.map(({ line: { itemId, itemName, batches }, batchChanges, value }) => ({
    itemId,
    itemName,
    batches,
    batchChanges,
    unitName: getUnitName(itemId),
    recordedThousandths: sumQuantities(batches) - sumQuantities(batchChanges),
    value: canViewCosts ? value : null,
  }));
}

async function loadLineEffects(db: Db, document: StockDocument): Promise<LineEffect[]> {
  const itemTimes = document.lines.map((line) => {
    const { businessDate, hlc } = 'countedAt' in line ? line.countedAt : document;
    return { itemId: line.itemId, businessDate, hlc };
  });
  const rows = await selectMovesByTime(db, '=', itemTimes).where('documentId', '=', document.id).execute();
  const movesByItem = groupBy(rows.map(parseStockMoveRow), (move) => move.itemId);
  return document.lines.map((line) => {
    const moves = movesByItem[line.itemId] ?? [];
    return {
      line,
      batchChanges: moves.flatMap((move) => move.batchChanges),
      value: sumBy(moves, (move) => move.value),
    };
  });
}

/** The derived differences and values of a stock document. A voided document has none. */
export const getStockDocumentChanges = defineQuery({
  permission: 'anyUser',
  async run(context, documentId: string): Promise<StockDocumentChanges> {
    const { document } = await getVisibleDocument(context, documentId, STOCK_DOCUMENT_TYPES);
    const effects = await loadLineEffects(context.db, document);
    return {
      lines: await buildLineChanges(context, effects),
      value: hasPermission(context.user, 'costs.view') ? sumBy(effects, (effect) => effect.value) : null,
      warehouses: await listMasterRecords(context.db, 'warehouse', { includeDeleted: true }),
    };
  },
});
