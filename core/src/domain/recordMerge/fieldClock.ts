import { z } from 'zod';
import { counterSchema, idSchema } from '../values';

/** `versionVector[deviceId]` is the `hlc` of the last write on that other device from which a write descends. */
export const versionVectorSchema = z.record(z.string(), counterSchema);

/** Identifies the write that gave a field its value. */
export const fieldClockSchema = z.object({
  hlc: counterSchema,
  deviceId: idSchema,
  versionVector: versionVectorSchema.optional(),
  /** Only for the creation of a record that two devices can import from one file, each with the same ID. */
  isCreation: z.literal(true).optional(),
  /** Only for a write of schema version 1 or 2, which replaced the whole record whatever the user had changed. */
  wholeRecord: z.object({ schemaVersion: counterSchema, unitConversionHlc: counterSchema }).optional(),
});
export type FieldClock = z.infer<typeof fieldClockSchema>;

export type Write = Pick<FieldClock, 'hlc' | 'deviceId'>;

/** Of two keys, the one with the greater element at the first index where they differ is the greater. */
export type SortKey = readonly (number | string)[];

export function selectGreater<Value>(a: Value, b: Value, getSortKey: (value: Value) => SortKey): Value {
  const otherKey = getSortKey(b);
  for (const [index, element] of getSortKey(a).entries()) {
    const otherElement = otherKey[index] ?? element;
    if (element !== otherElement) return element > otherElement ? a : b;
  }
  return a;
}

export function getClockSortKey({ hlc, deviceId, versionVector, isCreation, wholeRecord }: FieldClock): SortKey {
  return [
    // An app that writes whole records cannot read a record with field clocks, so it has not seen that edit.
    wholeRecord ? 0 : 1,
    // A later import must not undo the edits that followed another device's import.
    isCreation ? 0 : 1,
    // A whole record from before a unit conversion lacks the unit in which the stock is kept.
    wholeRecord?.unitConversionHlc ?? 0,
    hlc,
    deviceId,
    // A restored device can assign an `hlc` for the second time.
    JSON.stringify([versionVector, wholeRecord]),
  ];
}

export function selectLaterClock(a: FieldClock, b: FieldClock): FieldClock {
  return selectGreater(a, b, getClockSortKey);
}

/** The clock of `write`, which replaces the value of `previous`. A field that only one device wrote has no vector. */
export function advanceClock(previous: FieldClock, { hlc, deviceId }: Write): FieldClock {
  const versionVector =
    deviceId === previous.deviceId
      ? previous.versionVector
      : { ...previous.versionVector, [previous.deviceId]: previous.hlc };
  return { hlc, deviceId, ...(versionVector && { versionVector }) };
}

/** True if `winner` does not descend from `loser`: its device had not received `loser` at the time of the write. */
export function areConcurrentClocks(winner: FieldClock, loser: FieldClock): boolean {
  return winner.deviceId !== loser.deviceId && (winner.versionVector?.[loser.deviceId] ?? 0) < loser.hlc;
}
