import { rescaleBatches } from '../batches';
import type { InvoiceLine } from '../invoices';
import { rescaleFactor, rescaleUnitCost } from '../items';
import type { StockAmendment } from '../ledger';
import type { Item } from '../masterData';
import { renameBatches } from './amendMoves';
import type { StockLine } from './stockDocuments';

// A line of a document or a draft keeps the base unit and the batch names of its time, `hlc`. Before it is copied,
// returned or compared with the stock, it is restated in those that the item has now.

export interface ItemState {
  item: Item;
  amendments: readonly StockAmendment[];
}

export function restateBatches<Line extends Pick<StockLine, 'batches' | 'unitScale'>>(
  line: Line,
  hlc: number,
  { item, amendments }: ItemState,
): Line {
  const batches = rescaleBatches(renameBatches(line.batches, hlc, amendments), line.unitScale, item.unitScale);
  return { ...line, batches, unitScale: item.unitScale };
}

export function restateInvoiceLine(line: InvoiceLine, hlc: number, { item, amendments }: ItemState): InvoiceLine {
  if (amendments.length === 0 && line.unitScale === item.unitScale) return line;
  const scales = [line.unitScale, item.unitScale] as const;
  return {
    ...line,
    unitScale: item.unitScale,
    unitFactor: rescaleFactor(line.unitFactor, ...scales),
    allocations: rescaleBatches(renameBatches(line.allocations, hlc, amendments), ...scales),
    fallbackCost: line.fallbackCost && rescaleUnitCost(line.fallbackCost, ...scales),
  };
}

export function restateStockLine<Line extends StockLine>(line: Line, hlc: number, state: ItemState): Line {
  const { item, amendments } = state;
  if (amendments.length === 0 && line.unitScale === item.unitScale) return line;
  const unitCost = rescaleUnitCost(line.unitCost, line.unitScale, item.unitScale);
  return { ...restateBatches(line, hlc, state), unitName: item.units[0].name, unitCost };
}
