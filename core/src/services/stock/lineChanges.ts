import { groupBy, pick, sumBy, uniqBy } from 'es-toolkit';
import { loadKeptIds, loadMasterData, loadStockAmendments, parseStockMoveRow, type Db } from '../../database';
import {
  BASE_UNIT_ID,
  getStatedItemId,
  getStockScales,
  hasPermission,
  listItemIds,
  rescaleBatches,
  STOCK_DOCUMENT_TYPES,
  sumQuantities,
  type BatchQuantity,
  type Item,
  type StockDocument,
  type StockLine,
  type Warehouse,
} from '../../domain';
import { defineQuery, getVisibleDocument, listMasterRecords, type ServiceContext } from '../framework';
import { selectMovesByTime } from './moveQueries';
import { findTransitState, type TransitState } from './transitQueries';

export interface LineEffect {
  line: StockLine;
  batchChanges: BatchQuantity[];
  value: number;
}

/** A line of a stock document, with its changes to the batches and to the stock value. */
export interface LineChange extends Omit<StockLine, 'unitCost'> {
  unitName: string;
  batchChanges: BatchQuantity[];
  /** For a count: the quantity that the line replaces, without goods that had not reached the shelf or had not left it. */
  recordedThousandths: number;
  /** The change of the stock value. Null for a user without `costs.view`. */
  value: number | null;
}

export interface StockDocumentChanges {
  lines: LineChange[];
  value: number | null;
  /** Includes deleted warehouses, which the document can name. */
  warehouses: Warehouse[];
  transit: TransitState | null;
}

/** A line of schema version 2 has no `unitName`, and is in the unit with which its item was created. */
async function loadLineUnitNames(db: Db, lines: readonly StockLine[]): Promise<(line: StockLine) => string> {
  const dataById = await loadMasterData(
    db,
    lines.flatMap(({ itemId, unitName }) => (unitName === undefined ? [itemId] : [])),
  );
  return ({ itemId, unitName }) => {
    const data = dataById.get(itemId);
    const units = data ? (JSON.parse(data) as Item).units : [];
    return unitName ?? units.find(({ id }) => id === BASE_UNIT_ID)?.name ?? '';
  };
}

export async function buildLineChanges({ db, user }: ServiceContext, effects: LineEffect[]): Promise<LineChange[]> {
  const getUnitName = await loadLineUnitNames(
    db,
    effects.map(({ line }) => line),
  );
  const canViewCosts = hasPermission(user, 'costs.view');
  return effects.map(({ line, batchChanges, value }) => ({
    ...pick(line, ['itemId', 'itemName', 'batches']),
    batchChanges,
    unitName: getUnitName(line),
    recordedThousandths: sumQuantities(line.batches) - sumQuantities(batchChanges),
    value: canViewCosts ? value : null,
  }));
}

async function loadLineEffects(db: Db, document: StockDocument): Promise<LineEffect[]> {
  const getKeptId = await loadKeptIds(db, listItemIds(document));
  const itemTimes = document.lines.map((line) => {
    const { businessDate, hlc } = 'countedAt' in line ? line.countedAt : document;
    return { itemId: getKeptId(line.itemId), businessDate, hlc };
  });
  const rows = await selectMovesByTime(
    db,
    '=',
    uniqBy(itemTimes, (time) => `${time.itemId} ${time.hlc}`),
  )
    .where('documentId', '=', document.id)
    .execute();
  const movesByItem = groupBy(rows.map(parseStockMoveRow), getStatedItemId);
  const getAmendments = await loadStockAmendments(
    db,
    itemTimes.map(({ itemId }) => itemId),
  );
  return document.lines.map((line) => {
    const moves = movesByItem[line.itemId] ?? [];
    const batchChanges = moves.flatMap((move) => move.batchChanges);
    const [lineScale, stockScale] = getStockScales(line, getAmendments(getKeptId(line.itemId)));
    return {
      line,
      batchChanges: rescaleBatches(batchChanges, stockScale, lineScale),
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
      transit: await findTransitState(context, document),
    };
  },
});
