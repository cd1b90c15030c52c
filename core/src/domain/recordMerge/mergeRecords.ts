import { difference, isEqual, union } from 'es-toolkit';
import type { MasterRecord } from '../masterData';
import {
  advanceClock,
  areConcurrentClocks,
  getClockSortKey,
  selectGreater,
  selectLaterClock,
  type Write,
} from './fieldClock';
import type { FieldValues } from './fieldValues';
import { BASE_UNIT_FIELD, listRemovedUnitFields, ORDER_FIELD } from './itemFields';
import { getValuePriority, splitRecord } from './recordFields';
import {
  buildRecord,
  createRecordState,
  getFieldState,
  listFields,
  readRecordState,
  type FieldState,
  type RecordState,
} from './recordState';

/** The owner can choose neither: the stock decides the base unit, and the order follows the units and barcodes. */
const UNREVIEWABLE_FIELDS = [BASE_UNIT_FIELD, ORDER_FIELD];

function selectWinner(field: string, a: FieldState, b: FieldState): FieldState {
  return selectGreater(a, b, ({ value, clock }) => [
    getValuePriority(field, value),
    ...getClockSortKey(clock),
    value === undefined ? '' : JSON.stringify(value),
  ]);
}

function mergeStates(a: RecordState, b: RecordState): RecordState {
  return createRecordState(
    selectLaterClock(a.baseClock, b.baseClock),
    listFields(a, b).map((field) => [field, selectWinner(field, getFieldState(a, field), getFieldState(b, field))]),
  );
}

/**
 * Each field takes its latest value. The merge is commutative, associative and idempotent, so devices agree whatever the
 * order of their syncs. Returns `a` or `b` itself if the other adds nothing to it.
 */
export function mergeRecords(a: MasterRecord, b: MasterRecord): MasterRecord {
  if (a.kind !== b.kind) return selectGreater(a, b, ({ kind }) => [kind]);
  const [stateA, stateB] = [readRecordState(a), readRecordState(b)];
  const merged = mergeStates(stateA, stateB);
  if (isEqual(merged, stateA)) return a;
  return isEqual(merged, stateB) ? b : buildRecord(a, merged);
}

/** The fields in which two versions of a record differ. */
export function listChangedFields(previous: MasterRecord, edited: MasterRecord): string[] {
  const [previousValues, editedValues] = [splitRecord(previous), splitRecord(edited)];
  const fields = union(Object.keys(previousValues), Object.keys(editedValues)).filter(
    (field) => !isEqual(previousValues[field], editedValues[field]),
  );
  if (previous.kind !== 'item' || edited.kind !== 'item') return fields;
  return difference(fields, listRemovedUnitFields(previous, edited));
}

function writeFields(stored: MasterRecord, values: FieldValues, fields: readonly string[], write: Write): MasterRecord {
  const state = readRecordState(stored);
  const getEditedState = (field: string): FieldState => {
    const previous = getFieldState(state, field);
    if (!fields.includes(field)) return previous;
    const value = values[field];
    const isOverruled = getValuePriority(field, value) < getValuePriority(field, previous.value);
    return isOverruled ? previous : { value, clock: advanceClock(previous.clock, write) };
  };
  const allFields = union(listFields(state), fields).sort();
  const editedState = createRecordState(
    state.baseClock,
    allFields.map((field) => [field, getEditedState(field)]),
  );
  return isEqual(editedState, state) ? stored : buildRecord(stored, editedState);
}

/** `stored` with the fields that `edited` changes, under the clock of its header. Returns `stored` if there are none. */
export function applyRecordEdit(stored: MasterRecord, edited: MasterRecord): MasterRecord {
  return writeFields(stored, splitRecord(edited), listChangedFields(stored, edited), edited);
}

/** `current` as it would be with the `fields` of `source`, another version of it. To store it, save it as an edit. */
export function copyFields(current: MasterRecord, source: MasterRecord, fields: readonly string[]): MasterRecord {
  return writeFields(current, splitRecord(source), fields, current);
}

/** An edit of `field` that lost to another device's edit. */
export interface LostEdit extends Write {
  field: string;
}

/** The write that gave `field` its value in `record`. */
export function getFieldWrite(record: MasterRecord, field: string): Write {
  const { hlc, deviceId } = getFieldState(readRecordState(record), field).clock;
  return { hlc, deviceId };
}

/**
 * The edits in `previous` that `merged` has replaced with another value from a device that had not seen them. An
 * imported value that gave way to an edit is not one.
 */
export function listLostEdits(previous: MasterRecord, merged: MasterRecord): LostEdit[] {
  const [previousState, mergedState] = [readRecordState(previous), readRecordState(merged)];
  return difference(listFields(previousState, mergedState), UNREVIEWABLE_FIELDS).flatMap((field) => {
    const [loser, winner] = [getFieldState(previousState, field), getFieldState(mergedState, field)];
    if (loser.clock.isCreation && !winner.clock.isCreation) return [];
    const isLost = !isEqual(loser.value, winner.value) && areConcurrentClocks(winner.clock, loser.clock);
    return isLost ? [{ field, hlc: loser.clock.hlc, deviceId: loser.clock.deviceId }] : [];
  });
}
