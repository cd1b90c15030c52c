import { rescaleBatches } from '../batches';
import type { InvoiceLine } from '../invoices';
import { rescaleFactor, rescaleUnitCost } from '../items';
import type { StockAmendment } from '../ledger';
import type { Item } from '../masterData';
import { findUnitByFactor } from '../merges';
import { getStockScales, renameBatches } from './amendMoves';
import type { StockLine } from './stockLine';

// A line of a document or a draft keeps the base unit and the batch names of its time, `hlc`. Before it is copied,
// returned or compared with the stock, it is restated in those that the item has now. A line of a merged
// item becomes one of the item that was kept.

export interface ItemState {
  item: Item;
  amendments: readonly StockAmendment[];
}

export function restateBatches<Line extends Pick<StockLine, 'itemId' | 'batches' | 'unitScale'>>(
  line: Line,
  hlc: number,
  { item, amendments }: ItemState,
): Line {
  const scales = getStockScales(line, amendments, item.unitScale ?? 1);
  const batches = rescaleBatches(renameBatches(line.batches, hlc, amendments), ...scales);
  return { ...line, itemId: item.id, batches, unitScale: item.unitScale };
}

/** Two items can have the same `unitId` for different sizes, so a size that `item` lacks gets an ID that no unit has. */
function getKeptUnitId(item: Item, unitFactor: string): string {
  return findUnitByFactor(item.units, unitFactor)?.id ?? `factor:${unitFactor}`;
}

export function restateInvoiceLine(line: InvoiceLine, hlc: number, { item, amendments }: ItemState): InvoiceLine {
  if (amendments.length === 0 && line.unitScale === item.unitScale) return line;
  const scales = getStockScales(line, amendments, item.unitScale ?? 1);
  const unitFactor = rescaleFactor(line.unitFactor, ...scales);
  return {
    ...line,
    itemId: item.id,
    unitId: line.itemId === item.id ? line.unitId : getKeptUnitId(item, unitFactor),
    unitScale: item.unitScale,
    unitFactor,
    allocations: rescaleBatches(renameBatches(line.allocations, hlc, amendments), ...scales),
    fallbackCost: line.fallbackCost && rescaleUnitCost(line.fallbackCost, ...scales),
  };
}

export function restateStockLine<Line extends StockLine>(line: Line, hlc: number, state: ItemState): Line {
  const { item, amendments } = state;
  if (amendments.length === 0 && line.unitScale === item.unitScale) return line;
  const unitCost = rescaleUnitCost(line.unitCost, ...getStockScales(line, amendments, item.unitScale ?? 1));
  return { ...restateBatches(line, hlc, state), unitName: item.units[0].name, unitCost };
}
