import { normalizeSearchText } from '@retail/common/text';
import Big from 'big.js';
import { uniqBy } from 'es-toolkit';
import { NIL, v5 as createUuidV5 } from 'uuid';
import { rescaleFactor } from '../items';
import { getMergedScales, type UnitRatio } from '../ledger';
import type { Item, ItemUnit } from '../masterData';
import { getBarcodeKey } from '../values';
import type { ItemMerge } from './mergeDocuments';

export function findUnitByFactor(units: readonly ItemUnit[], factor: Big.BigSource): ItemUnit | undefined {
  return units.find((unit) => new Big(unit.factor).eq(factor));
}

function findUnitByName(units: readonly ItemUnit[], name: string): ItemUnit | undefined {
  return units.find((unit) => normalizeSearchText(unit.name) === normalizeSearchText(name));
}

/** The unit of `kept` that holds as much as `unit` of the merged item `source`. */
export function findKeptUnit(source: Item, unit: ItemUnit, kept: Item, ratio: UnitRatio): ItemUnit | undefined {
  const scales = getMergedScales(source.unitScale, kept.unitScale, ratio);
  return findUnitByFactor(kept.units, rescaleFactor(unit.factor, ...scales));
}

/** How many base units of `target` the base unit of `source` holds, if `target` has a unit with its name. */
export function findMergeFactor(source: Item, target: Item): string | undefined {
  return findUnitByName(target.units, source.units[0].name)?.factor;
}

interface MergedUnits {
  sourceUnits: Item['units'];
  targetUnits: Item['units'];
}

function listBarcodeKeys({ units }: Item): string[] {
  return units.flatMap((unit) => unit.barcodes.map(getBarcodeKey));
}

function mapUnits(units: Item['units'], mapUnit: (unit: ItemUnit) => ItemUnit): Item['units'] {
  return units.map(mapUnit) as Item['units'];
}

/** Moves each barcode of `source` to the unit of `target` with the same size, which is added if there is none. */
export function mergeUnits(
  source: Item,
  target: Item,
  factor: string,
): MergedUnits & Pick<ItemMerge, 'addedUnitIds' | 'movedBarcodes'> {
  const targetUnits = mapUnits(target.units, (unit) => ({ ...unit, barcodes: [...unit.barcodes] }));
  const targetKeys = listBarcodeKeys(target);
  const prices = source.priceCurrency === target.priceCurrency ? {} : { retailPrice: null, wholesalePrice: null };
  const addedUnitIds: string[] = [];
  const movedBarcodes: ItemMerge['movedBarcodes'] = [];
  for (const unit of source.units) {
    const keptFactor = new Big(unit.factor).times(factor).toFixed();
    let keptUnit = findUnitByFactor(targetUnits, keptFactor);
    if (!keptUnit) {
      const name = findUnitByName(targetUnits, unit.name) ? `${unit.name} ${keptFactor}` : unit.name;
      // Two offline devices that merge the same items add the same unit.
      const id = createUuidV5(`${source.id}/${unit.id}`, NIL);
      keptUnit = { ...unit, ...prices, id, name, factor: keptFactor, barcodes: [] };
      targetUnits.push(keptUnit);
      addedUnitIds.push(keptUnit.id);
    }
    const barcodes = unit.barcodes.filter((barcode) => !targetKeys.includes(getBarcodeKey(barcode)));
    keptUnit.barcodes.push(...barcodes);
    movedBarcodes.push(...barcodes.map((barcode) => ({ unitId: unit.id, barcode })));
  }
  return { sourceUnits: removeBarcodes(source.units, movedBarcodes), targetUnits, addedUnitIds, movedBarcodes };
}

function removeBarcodes(units: Item['units'], removed: ItemMerge['movedBarcodes']): Item['units'] {
  const keys = new Set(removed.map(({ barcode }) => getBarcodeKey(barcode)));
  return mapUnits(units, (unit) => ({
    ...unit,
    barcodes: unit.barcodes.filter((barcode) => !keys.has(getBarcodeKey(barcode))),
  }));
}

/** Reverses `mergeUnits`. A barcode that `target` no longer has stays where it is. */
export function separateUnits(source: Item, target: Item, merge: ItemMerge): MergedUnits {
  const targetKeys = listBarcodeKeys(target);
  const movedBarcodes = merge.movedBarcodes.filter(({ barcode }) => targetKeys.includes(getBarcodeKey(barcode)));
  const [baseUnit, ...otherUnits] = removeBarcodes(target.units, movedBarcodes);
  return {
    sourceUnits: mapUnits(source.units, (unit) => {
      const barcodes = movedBarcodes.filter(({ unitId }) => unitId === unit.id).map(({ barcode }) => barcode);
      return { ...unit, barcodes: uniqBy([...unit.barcodes, ...barcodes], getBarcodeKey) };
    }),
    targetUnits: [baseUnit, ...otherUnits.filter(({ id }) => !merge.addedUnitIds.includes(id))],
  };
}
