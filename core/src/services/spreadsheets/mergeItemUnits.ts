import { normalizeSearchText } from '@retail/common/text';
import Big from 'big.js';
import { uniqBy } from 'es-toolkit';
import { BASE_UNIT_ID, getBarcodeKey, parseQuantity, type Currency, type Item, type ItemUnit } from '../../domain';
import { upsertUnit } from '../../domain/items';
import { getUnitKey } from '../../domain/units';
import type { Field, ItemRow, UnitValues } from '../../formats/spreadsheets';
import { deriveId } from '../framework';
import { checkPriceLimit } from '../items';
import { checkCell, RowRefusal } from './importer';

export interface UnitImportContext {
  currency: Currency;
  defaultUnitName: string;
  defaultPackName: string;
  createUnitId: () => string;
}

/** Prefers an equal name to a synonym, such as "CTN" for "carton". */
function findUnitByName(units: readonly ItemUnit[], name: string): ItemUnit | undefined {
  const findByKey = (getKey: (text: string) => string): ItemUnit | undefined =>
    units.find((unit) => unit.name === name || getKey(unit.name) === getKey(name));
  return findByKey(normalizeSearchText) ?? findByKey(getUnitKey);
}

/** Finds a unit by `name`, or without one by `factor`. With neither, it returns the base unit. */
export function findUnit(
  units: readonly ItemUnit[],
  { name, factor }: Pick<UnitValues, 'name' | 'factor'>,
): ItemUnit | undefined {
  return name === null ? units.find((unit) => unit.factor === (factor ?? '1')) : findUnitByName(units, name);
}

function createUnit(id: string, name: string, factor: string): ItemUnit {
  return { id, name, factor, retailPrice: null, wholesalePrice: null, barcodes: [] };
}

/** The unit that `values` describes, or a new one, which needs a factor. */
function findOrCreateUnit(
  units: Item['units'],
  values: UnitValues,
  row: ItemRow,
  factorField: Field,
  importContext: UnitImportContext,
): ItemUnit {
  const unitName = values.name ?? importContext.defaultPackName;
  const existingUnit = findUnit(units, values) ?? findUnitByName(units, unitName);
  if (existingUnit) return existingUnit;
  if (values.factor === null || values.factor === '1') {
    const code = factorField === 'packFactor' ? 'cellRequired' : 'rowFactorRequired';
    throw new RowRefusal(row, factorField, code, { unitName, baseUnitName: units[0].name });
  }
  // Equal on two devices that import the same row. A renamed unit can already have it.
  const derivedId = deriveId([unitName, values.factor]);
  const id = units.some((unit) => unit.id === derivedId) ? importContext.createUnitId() : derivedId;
  return createUnit(id, unitName, values.factor);
}

function checkFactor(unit: ItemUnit, factor: string, row: ItemRow, field: Field): void {
  if (checkCell(row, field, () => parseQuantity('1', factor)) === 0) throw new RowRefusal(row, field, 'mustBePositive');
  const isBaseUnit = unit.factor === '1';
  if (isBaseUnit && factor !== '1') throw new RowRefusal(row, field, 'rowBaseUnitFactor', { unitName: unit.name });
  if (!isBaseUnit && factor === '1') throw new RowRefusal(row, field, 'unitFactorIsOne');
}

/** A copy of the unit that `values` describes, with its non-blank values applied. */
function mergeUnit(
  units: Item['units'],
  values: UnitValues,
  row: ItemRow,
  factorField: Field,
  importContext: UnitImportContext,
): ItemUnit {
  const unit = findOrCreateUnit(units, values, row, factorField, importContext);
  if (values.factor !== null) checkFactor(unit, values.factor, row, factorField);
  for (const field of ['retailPrice', 'wholesalePrice'] as const) {
    if (values[field] !== null)
      checkCell(row, field, () => checkPriceLimit(values[field], importContext.currency, field));
  }
  return {
    ...unit,
    factor: values.factor ?? unit.factor,
    barcodes: uniqBy([...unit.barcodes, ...values.barcodes], getBarcodeKey),
    retailPrice: values.retailPrice ?? unit.retailPrice,
    wholesalePrice: values.wholesalePrice ?? unit.wholesalePrice,
  };
}

/** A file gives a pack's factor in the unit of its row, whereas an item stores it in base units. */
function resolvePackValues(pack: UnitValues, rowUnit: ItemUnit, defaultPackName: string): UnitValues {
  if (pack.factor === null) return { ...pack, name: pack.name ?? defaultPackName };
  return { ...pack, factor: new Big(pack.factor).times(rowUnit.factor).toFixed() };
}

/** `previousUnits` with the units, prices and barcodes of `rows` applied. No unit or barcode is removed. */
export function mergeItemUnits(
  previousUnits: Item['units'] | undefined,
  rows: readonly ItemRow[],
  importContext: UnitImportContext,
): Item['units'] {
  const baseUnitName = rows.find(({ unit }) => unit.name !== null && (unit.factor ?? '1') === '1')?.unit.name;
  let units: Item['units'] = previousUnits ?? [
    createUnit(BASE_UNIT_ID, baseUnitName ?? importContext.defaultUnitName, '1'),
  ];
  for (const row of rows) {
    const rowUnit = mergeUnit(units, row.unit, row, 'unitFactor', importContext);
    units = upsertUnit(units, rowUnit);
    if (!row.pack) continue;
    const packValues = resolvePackValues(row.pack, rowUnit, importContext.defaultPackName);
    units = upsertUnit(units, mergeUnit(units, packValues, row, 'packFactor', importContext));
  }
  return units;
}
