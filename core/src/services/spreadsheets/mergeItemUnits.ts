import { normalizeSearchText } from '@retail/common/text';
import Big from 'big.js';
import { cloneDeep, uniqBy } from 'es-toolkit';
import { BASE_UNIT_ID, getBarcodeKey, parseQuantity, type Currency, type Item, type ItemUnit } from '../../domain';
import { getUnitKey } from '../../domain/units';
import type { Field, ItemRow, UnitValues } from '../../formats/spreadsheets';
import { checkPriceLimit } from '../items';
import { checkCell, RowRefusal } from './importer';

export interface UnitImportContext {
  currency: Currency;
  defaultUnitName: string;
  defaultPackName: string;
  createUnitId: () => string;
}

function findUnitByName(units: readonly ItemUnit[], name: string): ItemUnit | undefined {
  const findByKey = (getKey: (text: string) => string): ItemUnit | undefined =>
    units.find((unit) => unit.name === name || getKey(unit.name) === getKey(name));
  return findByKey(normalizeSearchText) ?? findByKey(getUnitKey);
}

/** A row without a unit name means the unit of its factor, which is the base unit by default. */
export function findUnit(
  units: readonly ItemUnit[],
  { name, factor }: Pick<UnitValues, 'name' | 'factor'>,
): ItemUnit | undefined {
  return name === null ? units.find((unit) => unit.factor === (factor ?? '1')) : findUnitByName(units, name);
}

function createUnit(id: string, name: string, factor: string): ItemUnit {
  return { id, name, factor, retailPrice: null, wholesalePrice: null, barcodes: [] };
}

function addUnit(
  units: Item['units'],
  values: UnitValues,
  row: ItemRow,
  factorField: Field,
  importContext: UnitImportContext,
): ItemUnit {
  const unitName = values.name ?? importContext.defaultPackName;
  const namesake = findUnitByName(units, unitName);
  if (namesake) return namesake;
  if (values.factor === null || values.factor === '1') {
    const code = factorField === 'packFactor' ? 'cellRequired' : 'rowFactorRequired';
    throw new RowRefusal(row, factorField, code, { unitName, baseUnitName: units[0].name });
  }
  const unit = createUnit(importContext.createUnitId(), unitName, values.factor);
  units.push(unit);
  return unit;
}

function checkFactor(unit: ItemUnit, factor: string, row: ItemRow, field: Field): void {
  if (checkCell(row, field, () => parseQuantity('1', factor)) === 0) throw new RowRefusal(row, field, 'mustBePositive');
  if (unit.id === BASE_UNIT_ID && factor !== '1')
    throw new RowRefusal(row, field, 'rowBaseUnitFactor', { unitName: unit.name });
  if (unit.id !== BASE_UNIT_ID && factor === '1') throw new RowRefusal(row, field, 'unitFactorIsOne');
}

function mergeUnit(
  units: Item['units'],
  values: UnitValues,
  row: ItemRow,
  factorField: Field,
  importContext: UnitImportContext,
): ItemUnit {
  const unit = findUnit(units, values) ?? addUnit(units, values, row, factorField, importContext);
  if (values.factor !== null) checkFactor(unit, values.factor, row, factorField);
  unit.factor = values.factor ?? unit.factor;
  unit.barcodes = uniqBy([...unit.barcodes, ...values.barcodes], getBarcodeKey);
  for (const field of ['retailPrice', 'wholesalePrice'] as const) {
    if (values[field] === null) continue;
    checkCell(row, field, () => checkPriceLimit(values[field], importContext.currency, field));
    unit[field] = values[field];
  }
  return unit;
}

/** Applies the units, prices and barcodes of `rows` to a copy of `previousUnits`. Nothing is removed. */
export function mergeItemUnits(
  previousUnits: Item['units'] | undefined,
  rows: readonly ItemRow[],
  importContext: UnitImportContext,
): Item['units'] {
  const baseUnitName = rows.find(({ unit }) => unit.name !== null && (unit.factor ?? '1') === '1')?.unit.name;
  const units: Item['units'] = cloneDeep(previousUnits) ?? [
    createUnit(BASE_UNIT_ID, baseUnitName ?? importContext.defaultUnitName, '1'),
  ];
  for (const row of rows) {
    const unit = mergeUnit(units, row.unit, row, 'unitFactor', importContext);
    if (!row.pack) continue;
    const factor = row.pack.factor && new Big(row.pack.factor).times(unit.factor).toFixed();
    const name = row.pack.name ?? (factor === null ? importContext.defaultPackName : null);
    mergeUnit(units, { ...row.pack, name, factor }, row, 'packFactor', importContext);
  }
  return units;
}
