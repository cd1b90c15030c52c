import type { Db } from '../queryBuilder';
import { upsertRows } from '../rowBatches';
import { HLC_MARK_NAME } from '../schema/documentTables';

/** Records the highest hybrid logical clock and the highest sequence of each document number prefix. */
export async function raiseHighWaterMarks(
  db: Db,
  records: readonly { hlc: number; number?: string | null }[],
): Promise<void> {
  const marks = new Map<string, number>();
  function raiseMark(name: string, value: number): void {
    marks.set(name, Math.max(value, marks.get(name) ?? 0));
  }

  for (const { hlc, number } of records) {
    raiseMark(HLC_MARK_NAME, hlc);
    if (!number) continue;
    const separatorIndex = number.lastIndexOf('-');
    raiseMark(number.slice(0, separatorIndex), Number(number.slice(separatorIndex + 1)));
  }
  const rows = [...marks].map(([name, value]) => ({ name, value }));
  await upsertRows(db, 'high_water_marks', rows, 'value = max(value, excluded.value)');
}
