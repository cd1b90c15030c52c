import { isEqual, uniqBy } from 'es-toolkit';
import type { Item } from '../masterData';
import { findFieldUnitId, getUnitPresenceField, isPriceField, joinItemInCurrency, type PriceValue } from './itemFields';
import type { LostEdit } from './mergeRecords';
import { buildRecord, getFieldState, listFields, readRecordState, type RecordState } from './recordState';

/** An edit that won its own field, but that the item does not show because of another field. */
export interface HiddenEdit extends LostEdit {
  /** A version of the item that shows it. Copying `field` from it restores the edit. */
  version: Item;
}

function hasUnit(item: Item, unitId: string): boolean {
  return item.units.some(({ id }) => id === unitId);
}

function buildItemWithUnit(item: Item, state: RecordState, unitId: string): Item {
  return buildRecord(item, { ...state, values: { ...state.values, [getUnitPresenceField(unitId)]: true } }) as Item;
}

/**
 * The edits that `merged` adds to `previous` without showing them: those of a unit that `previous` had removed, one for
 * each unit, and prices in a currency other than that of `previous`. Their device had not seen that change.
 */
export function listHiddenEdits(previous: Item, merged: Item): HiddenEdit[] {
  const [previousState, state] = [readRecordState(previous), readRecordState(merged)];
  const edits = listFields(state).flatMap((field): HiddenEdit[] => {
    const { value, clock } = getFieldState(state, field);
    const unitId = findFieldUnitId(field, value);
    if (!unitId || clock.isCreation || isEqual(value, previousState.values[field])) return [];
    const write = { hlc: clock.hlc, deviceId: clock.deviceId };

    if (!hasUnit(merged, unitId)) {
      const version = buildItemWithUnit(merged, state, unitId);
      const wasRemoved = getUnitPresenceField(unitId) in previousState.clocks && !hasUnit(previous, unitId);
      return wasRemoved && hasUnit(version, unitId) ? [{ ...write, field: getUnitPresenceField(unitId), version }] : [];
    }
    if (!isPriceField(field)) return [];
    const { currency } = value as PriceValue;
    if (currency === merged.priceCurrency || currency === previous.priceCurrency) return [];
    return [{ ...write, field, version: { ...merged, ...joinItemInCurrency(state.values, currency) } }];
  });
  return uniqBy(edits, ({ field }) => field);
}
