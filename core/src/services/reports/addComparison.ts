import { compareRow, type ColumnKey, type ReportRow } from '../../domain/reports';
import { visitInSlices } from '../../platform';

/** Adds the previous period's value to each row. A row of that period alone comes before the total, with zero. */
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
    (row.emphasis === 'total' ? totalRows : detailRows).push(
      compareRow(row, unmatchedRowById.get(row.id), valueColumn),
    );
    unmatchedRowById.delete(row.id);
  }

  await visitInSlices(rows, addRow);
  await visitInSlices([...unmatchedRowById.values()], ({ cells, ...row }) =>
    addRow({ ...row, cells: { [titleColumn]: cells[titleColumn], [valueColumn]: 0 } }),
  );
  return [...detailRows, ...totalRows];
}
