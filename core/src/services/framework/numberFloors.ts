import { z } from 'zod';
import type { Db } from '../../database';
import type { WriteContext } from './context';
import type { HighWaterMarks } from './ids';
import { findLocalValue, saveLocalValue } from './localData';
import { getShopSettings } from './masterData';

const NUMBER_FLOORS_ID = 'numberFloors';

/** The highest sequences in the databases that a restore has replaced, by business ID and then by number prefix. */
const numberFloorsSchema = z.record(z.string(), z.record(z.string(), z.int()));
export type NumberFloors = z.infer<typeof numberFloorsSchema>;

export async function getNumberFloors(db: Db): Promise<NumberFloors> {
  return (await findLocalValue(db, NUMBER_FLOORS_ID, numberFloorsSchema)) ?? {};
}

export function saveNumberFloors(context: WriteContext, floors: NumberFloors): Promise<void> {
  return saveLocalValue(context, NUMBER_FLOORS_ID, floors);
}

/** The next document number with `prefix`. It is above the numbers of documents that a restore removed. */
export async function getNextNumber(db: Db, prefix: string, marks: HighWaterMarks): Promise<string> {
  const { businessId } = await getShopSettings(db);
  const floor = (await getNumberFloors(db))[businessId]?.[prefix] ?? 0;
  return `${prefix}-${Math.max(floor, marks.get(prefix) ?? 0) + 1}`;
}
