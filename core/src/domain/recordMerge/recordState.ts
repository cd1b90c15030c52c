import { isEqual, omit, union } from 'es-toolkit';
import { z } from 'zod';
import { SCHEMA_VERSION, type MasterKind, type MasterRecord } from '../masterData';
import { fieldClockSchema, selectLaterClock, versionVectorSchema, type FieldClock } from './fieldClock';
import type { FieldValues } from './fieldValues';
import { joinRecord, splitRecord, type RecordIdentity } from './recordFields';

const LAST_WHOLE_RECORD_SCHEMA_VERSION = 2;
const IMPORTED_KINDS: readonly MasterKind[] = ['item', 'itemGroup', 'party'];

/** What a stored record holds besides the properties of `masterRecordSchema`. */
export const recordVersionsSchema = z.object({
  /** Of a record that schema version 1 or 2 wrote. */
  versionVector: versionVectorSchema.optional(),
  /** Absent while every field has the clock of the header. */
  fieldVersions: z
    .object({
      baseClock: fieldClockSchema,
      clocks: z.record(z.string(), fieldClockSchema),
      /** The values that the record does not show as they were written, such as the name of a removed unit. */
      hiddenValues: z.record(z.string(), z.object({ value: z.unknown().optional() })),
    })
    .optional(),
});
export type VersionedRecord = MasterRecord & z.infer<typeof recordVersionsSchema>;

const VERSION_PROPERTIES = recordVersionsSchema.keyof().options;

export function omitVersions<Fields extends object>(record: Fields): Fields {
  return omit(record as FieldValues, VERSION_PROPERTIES) as Fields;
}

export interface FieldState {
  value: unknown;
  clock: FieldClock;
}

/** A record as the last written value of each field. Only states are merged, and a record is derived from its state. */
export interface RecordState {
  /** The clock of every field, with or without a value, that is not in `clocks`. */
  baseClock: FieldClock;
  clocks: Record<string, FieldClock>;
  values: FieldValues;
}

export function getFieldState({ baseClock, clocks, values }: RecordState, field: string): FieldState {
  return { value: values[field], clock: clocks[field] ?? baseClock };
}

export function listFields(...states: RecordState[]): string[] {
  return [...new Set(states.flatMap(({ values, clocks }) => [...Object.keys(values), ...Object.keys(clocks)]))].sort();
}

export function createRecordState(baseClock: FieldClock, fields: [field: string, state: FieldState][]): RecordState {
  return {
    baseClock,
    clocks: Object.fromEntries(
      fields.flatMap(([field, { clock }]) => (isEqual(clock, baseClock) ? [] : [[field, clock]])),
    ),
    values: Object.fromEntries(fields.flatMap(([field, { value }]) => (value === undefined ? [] : [[field, value]]))),
  };
}

function getHeaderClock(record: VersionedRecord): FieldClock {
  const { hlc, deviceId, versionVector, schemaVersion } = record;
  const clock = { hlc, deviceId, ...(versionVector && { versionVector }) };
  if (schemaVersion > LAST_WHOLE_RECORD_SCHEMA_VERSION)
    return IMPORTED_KINDS.includes(record.kind) ? { ...clock, isCreation: true } : clock;
  const unitConversionHlc = (record.kind === 'item' && record.unitConversionHlc) || 0;
  return { ...clock, wholeRecord: { schemaVersion, unitConversionHlc } };
}

export function readRecordState(record: VersionedRecord): RecordState {
  const values = splitRecord(record);
  if (!record.fieldVersions) return { baseClock: getHeaderClock(record), clocks: {}, values };
  const { baseClock, clocks, hiddenValues } = record.fieldVersions;
  for (const [field, { value }] of Object.entries(hiddenValues)) {
    if (value === undefined) delete values[field];
    else values[field] = value;
  }
  return { baseClock, clocks, values };
}

/** Reverses `readRecordState`. The header names the latest write. */
export function buildRecord({ kind, id }: RecordIdentity, state: RecordState): VersionedRecord {
  const { baseClock, clocks, values } = state;
  const { hlc, deviceId } = Object.values(clocks).reduce(selectLaterClock, baseClock);
  const header = { id, kind, schemaVersion: SCHEMA_VERSION, hlc, deviceId };
  const record = { ...header, ...joinRecord({ kind, id }, values) } as MasterRecord;
  const shownValues = splitRecord(record);
  const hiddenFields = union(Object.keys(values), Object.keys(shownValues))
    .filter((field) => !isEqual(values[field], shownValues[field]))
    .sort();
  const hiddenValues = Object.fromEntries(hiddenFields.map((field) => [field, { value: values[field] }]));
  // Drops undefined properties as storage does: replication compares a record with its stored form.
  return JSON.parse(JSON.stringify({ ...record, fieldVersions: { baseClock, clocks, hiddenValues } })) as MasterRecord;
}
