import Big from 'big.js';
import { sortBy } from 'es-toolkit';
import { rankBatchMatch, type BatchIdentity } from '../batches';
import { getItemUnit, type Item } from '../masterData';
import { parseQuantity, toBaseUnits } from '../values';
import type { InvoiceLine } from './invoice';
import { addReturnQuantity, parseReturnQuantity, type ReturnQuantity } from './returnLines';

/** A row of the return form: the returnable part of one batch of an invoice's line. */
export interface ReturnRow extends Pick<InvoiceLine, 'itemId' | 'unitFactor'> {
  /** Null for a service. */
  batch: BatchIdentity | null;
  returnableThousandths: number;
}

export interface ReturnScan {
  item: Item;
  unitId: string;
  batch: BatchIdentity | null;
  /** Null for one unit. */
  quantity: string | null;
}

export type ReturnScanResult<Row, Value> =
  { values: Value[]; row: Row } | { refusal: 'itemNotOnInvoice' | 'batchNotOnInvoice' | 'nothingLeft' };

/** The indexes of the rows that `scan` can belong to: the best match of its batch first, and then of its unit. */
function listScannedRowIndexes(rows: readonly ReturnRow[], { item, unitId, batch }: ReturnScan): number[] {
  const { factor } = getItemUnit(item, unitId);
  const candidates = rows.flatMap((row, index) => {
    const batchRank = batch && row.batch ? rankBatchMatch(row.batch, batch) : 0;
    return row.itemId === item.id && batchRank !== null ? [{ ...row, index, batchRank }] : [];
  });
  const unitRank = (row: ReturnRow): number => Number(!new Big(row.unitFactor).eq(factor));
  return sortBy(candidates, ['batchRank', unitRank]).map(({ index }) => index);
}

/**
 * Adds a scan to the form's `values`, which are in the order of `rows`. `scans` are the items that share the barcode.
 * What exceeds a row continues into the next that matches, and `row` is the first that changed.
 */
export function addReturnScan<Row extends ReturnRow, Value extends ReturnQuantity>(
  rows: readonly Row[],
  values: readonly Value[],
  scans: readonly ReturnScan[],
): ReturnScanResult<Row, Value> {
  const scan = scans.find(({ item }) => rows.some((row) => row.itemId === item.id));
  if (!scan) return { refusal: 'itemNotOnInvoice' };
  const rowIndexes = listScannedRowIndexes(rows, scan);
  if (rowIndexes.length === 0) return { refusal: 'batchNotOnInvoice' };

  const newValues = [...values];
  const changedRows: Row[] = [];
  let remainingThousandths = parseQuantity(scan.quantity ?? '1', getItemUnit(scan.item, scan.unitId).factor);
  for (const index of rowIndexes) {
    const [row, value] = [rows[index], values[index]];
    if (!row || !value) throw new Error(`values and rows differ in length: index=${index}`);
    const availableThousandths = row.returnableThousandths - parseReturnQuantity(value, row.unitFactor);
    const addedThousandths = Math.min(remainingThousandths, availableThousandths);
    if (addedThousandths <= 0) continue;
    const addition = { quantity: toBaseUnits(addedThousandths), unitFactor: '1' };
    newValues[index] = { ...value, ...addReturnQuantity(value, addition, row) };
    changedRows.push(row);
    remainingThousandths -= addedThousandths;
  }
  return changedRows[0] ? { values: newValues, row: changedRows[0] } : { refusal: 'nothingLeft' };
}
