import { compareRow, type ColumnKey, type ReportRow } from '../../domain/reports';
import { visitInSlices } from '../../platform';

/**
 * Adds to each of `rows` the `valueColumn` of the row in `previousRows` with the same `id`. A row that exists only in
 * `previousRows` is added before the totals, with a value of zero.
 */
export async function addComparison(
  rows: readonly ReportRow[],
  previousRows: readonly ReportRow[],
  titleColumn: ColumnKey,
  valueColumn: ColumnKey,
): Promise<ReportRow[]> {
  const unmatchedRowById = new Map(previousRows.map((row) => [row.id, row]));
  const detailRows: ReportRow[] = [];
  const totalRows: ReportRow[] = [];

  function addRow(row: ReportRow): void {
    const targetRows = row.emphasis === 'total' ? totalRows : detailRows;
    targetRows.push(compareRow(row, unmatchedRowById.get(row.id), valueColumn));
    unmatchedRowById.delete(row.id);
  }

  await visitInSlices(rows, addRow);
  await visitInSlices([...unmatchedRowById.values()], ({ cells, ...row }) =>
    addRow({ ...row, cells: { [titleColumn]: cells[titleColumn], [valueColumn]: 0 } }),
  );
  return [...detailRows, ...totalRows];
}
