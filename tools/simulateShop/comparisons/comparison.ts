import { ALL_DATES } from '@retail/core/domain';
import type { ColumnKey, ReportName } from '@retail/core/domain/reports';
import { getReport } from '@retail/core/services/reports';
import type { Clerk } from '../staff/simulation';

/** One figure as the real shop has it, and as the app shows it. They must be equal. */
export interface Figure {
  name: string;
  model: number | string;
  books: number | string;
}

/** Reads figures at the end of `date`, as the owner sees them on the clerk's device. */
export type Comparison = (clerk: Clerk, date: string) => Promise<Figure[]>;

/** Opens a report through `date`. Returns a lookup of its cells, in which a missing cell is 0. */
export async function readReport(
  { session }: Clerk,
  name: ReportName,
  date: string,
  fromDate = ALL_DATES.from,
): Promise<(rowId: string, column: ColumnKey) => number> {
  const { rows } = await getReport(session, { name, range: { from: fromDate, to: date }, language: 'en' });
  return (rowId, column) => Number(rows.find(({ id }) => id === rowId)?.cells[column] ?? 0);
}
