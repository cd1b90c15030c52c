import { normalizeSearchText } from '@retail/common/text';
import { uniq } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { splitBaseUnit } from '../items';
import { masterRecordSchema, ROLE_DEFAULTS, SCHEMA_VERSION } from '../masterData';
import { applyRecordEdit, copyFields, listLostEdits, mergeRecords } from './mergeRecords';

const HEADER = { schemaVersion: SCHEMA_VERSION, hlc: 100, deviceId: 'a', isDeleted: false };
const BOX = { id: 'base', name: 'box', factor: '1', retailPrice: '1000', wholesalePrice: '900', barcodes: ['111'] };
const CARTON = { id: 'carton', name: 'carton', factor: '12', retailPrice: null, wholesalePrice: null, barcodes: [] };
const ITEM = {
  ...HEADER,
  id: 'item',
  kind: 'item',
  name: 'Water',
  groupId: null,
  units: [BOX, CARTON],
  priceCurrency: 'IQD',
  taxClass: 'standard',
  cost: '600',
  minimumStockThousandths: 0,
  isService: false,
  isActive: true,
};
const CASHIER = {
  ...HEADER,
  id: 'user',
  kind: 'user',
  name: 'Ali',
  role: 'cashier',
  isActive: true,
  ...ROLE_DEFAULTS.cashier,
};
const DOLLAR_PRICES = { priceCurrency: 'USD', units: [{ ...BOX, retailPrice: '0.75', wholesalePrice: '0.6' }, CARTON] };

function editRecord(stored, deviceId: string, hlc: number, changes: object) {
  return applyRecordEdit(stored, { ...stored, ...changes, deviceId, hlc });
}

/** Device `a` makes the first changes, and device `b` the second ones later. */
function mergeEdits(stored, firstChanges: object, secondChanges: object) {
  const first = editRecord(stored, 'a', 200, firstChanges);
  const merged = mergeRecords(first, editRecord(stored, 'b', 300, secondChanges));
  return { first, merged, lostFields: listLostEdits(first, merged).map(({ field }) => field) };
}

function convertToStrips(item, hlc: number, count = 3) {
  const strip = { id: `strip${hlc}`, name: `strip${hlc}`, retailPrice: '400', count };
  return { ...splitBaseUnit(item, strip), unitConversionHlc: hlc };
}

describe('an item', () => {
  it('keeps a price and a name from two devices', () => {
    expect(mergeEdits(ITEM, { units: [{ ...BOX, retailPrice: '1250' }, CARTON] }, { name: 'Tea' })).toMatchObject({
      merged: { name: 'Tea', units: [{ retailPrice: '1250' }, CARTON] },
      lostFields: [],
    });
  });

  it('takes the later of two names, and reports the other', () => {
    expect(mergeEdits(ITEM, { name: 'Tea' }, { name: 'Coffee' })).toMatchObject({
      merged: { name: 'Coffee' },
      lostFields: ['name'],
    });
  });

  it('keeps the prices of two units', () => {
    const { merged } = mergeEdits(
      ITEM,
      { units: [{ ...BOX, retailPrice: '1250' }, CARTON] },
      { units: [BOX, { ...CARTON, retailPrice: '14000' }] },
    );

    expect(merged.units).toMatchObject([{ retailPrice: '1250' }, { retailPrice: '14000' }]);
  });

  it('keeps added barcodes, and drops a removed one', () => {
    const { merged } = mergeEdits(
      ITEM,
      { units: [{ ...BOX, barcodes: ['222'] }, CARTON] },
      { units: [{ ...BOX, barcodes: ['111', '333'] }, CARTON] },
    );

    expect(merged.units[0].barcodes).toEqual(['333', '222']);
  });

  it('gives a barcode to one unit only', () => {
    const { merged } = mergeEdits(
      ITEM,
      { units: [{ ...BOX, barcodes: ['111', '222'] }, CARTON] },
      { units: [BOX, { ...CARTON, barcodes: ['222'] }] },
    );

    expect(merged.units).toMatchObject([{ barcodes: ['111'] }, { barcodes: ['222'] }]);
  });

  it('keeps a unit removed when another device changes its price', () => {
    const { merged } = mergeEdits(ITEM, { units: [BOX] }, { units: [BOX, { ...CARTON, retailPrice: '14000' }] });

    expect(merged.units).toEqual([BOX]);
  });

  it('numbers the second of two added units with one name', () => {
    const addPack = (id: string) => ({ units: [BOX, { ...CARTON, id, name: 'pack' }] });

    expect(mergeEdits(ITEM, addPack('x'), addPack('y')).merged.units).toMatchObject([
      { name: 'box' },
      { name: 'pack' },
      { name: 'pack (2)' },
    ]);
  });

  it('does not read a price in dinars as dollars', () => {
    const { merged } = mergeEdits(ITEM, DOLLAR_PRICES, { units: [BOX, { ...CARTON, retailPrice: '14000' }] });

    expect(merged).toMatchObject({ priceCurrency: 'USD', units: [{ retailPrice: '0.75' }, { retailPrice: null }] });
  });

  it('regains its dollar prices when their lost edit is restored', () => {
    const { first, merged, lostFields } = mergeEdits(ITEM, DOLLAR_PRICES, {
      units: [{ ...BOX, retailPrice: '1250' }, CARTON],
    });

    expect(copyFields(merged, first, lostFields)).toMatchObject(DOLLAR_PRICES);
  });

  it('converts a cost, a minimum and a new unit that were entered in the old base unit', () => {
    const { merged } = mergeEdits(ITEM, convertToStrips(ITEM, 199), {
      cost: '900',
      minimumStockThousandths: 2000,
      units: [BOX, CARTON, { ...CARTON, id: 'pack', name: 'pack', factor: '6' }],
    });

    expect(merged).toMatchObject({
      cost: '300',
      minimumStockThousandths: 6000,
      units: [{ factor: '1' }, { factor: '3' }, { factor: '36' }, { factor: '18' }],
    });
  });
});

describe('an item that another device imports later', () => {
  const imported = { ...ITEM, deviceId: 'b', hlc: 300 };
  const edited = editRecord(ITEM, 'a', 200, { ...convertToStrips(ITEM, 199), name: 'Tea' });

  it('keeps its edits', () => {
    expect(mergeRecords(edited, imported)).toMatchObject({
      name: 'Tea',
      units: [{ name: 'strip199', retailPrice: '400' }, { factor: '3' }, { factor: '36' }],
    });
  });

  it('has no conflict', () => {
    expect(listLostEdits(imported, mergeRecords(edited, imported))).toEqual([]);
  });
});

describe('a user', () => {
  it('stays disabled when another device changes the discount limit', () => {
    expect(mergeEdits(CASHIER, { isActive: false }, { maxDiscountPercent: '15' })).toMatchObject({
      merged: { isActive: false, maxDiscountPercent: '15' },
      lostFields: [],
    });
  });

  it('who became an owner has no discount limit', () => {
    const { merged } = mergeEdits(CASHIER, { role: 'owner', ...ROLE_DEFAULTS.owner }, { maxDiscountPercent: '15' });

    expect(merged).toMatchObject({ role: 'owner', maxDiscountPercent: '100' });
  });
});

it('keeps a credit limit with its currency', () => {
  const party = { ...HEADER, id: 'party', kind: 'party', currency: 'IQD', creditLimit: null };

  const { merged } = mergeEdits(party, { currency: 'USD' }, { creditLimit: 500_000 });

  expect(merged).toMatchObject({ currency: 'IQD', creditLimit: 500_000 });
});

it("keeps the letterhead's phone and address from two devices", () => {
  const setting = { ...HEADER, id: 'setting:letterhead', kind: 'featureSetting', value: { phone: '', address: '' } };

  const { merged } = mergeEdits(
    setting,
    { value: { phone: '0770', address: '' } },
    { value: { phone: '', address: 'Basra' } },
  );

  expect(merged.value).toEqual({ phone: '0770', address: 'Basra' });
});

describe('a record of schema version 2', () => {
  const stored = { ...ITEM, schemaVersion: 2 };
  const repriced = { ...stored, hlc: 400, deviceId: 'b', units: [{ ...BOX, retailPrice: '1250', barcodes: [] }] };

  it('replaces an earlier one whole', () => {
    expect(mergeRecords(stored, repriced)).toBe(repriced);
  });

  it('loses no field when it replaces its ancestor', () => {
    expect(listLostEdits(stored, { ...repriced, versionVector: { a: 100 } })).toEqual([]);
  });

  it('keeps its changes beside an earlier edit of one field', () => {
    const renamed = editRecord(stored, 'a', 200, { name: 'Tea' });

    expect(mergeRecords(renamed, repriced)).toMatchObject({ name: 'Tea', units: repriced.units });
  });

  it('does not undo a unit conversion', () => {
    const converted = { ...stored, ...convertToStrips(stored, 199), hlc: 200 };

    expect(mergeRecords(converted, repriced)).toBe(converted);
  });
});

const replaceUnit = (item, index: number, changes: object) => ({
  units: item.units.map((unit, unitIndex) =>
    unitIndex === index % item.units.length ? { ...unit, ...changes } : unit,
  ),
});

/** `number` varies an edit, and `hlc` makes its new IDs unique. */
const ITEM_EDITS = [
  (_item, number) => ({ name: `Name ${number}` }),
  (_item, number) => ({ isDeleted: number % 2 === 0, cost: String(number) }),
  (item, number) => replaceUnit(item, number, { retailPrice: String(number) }),
  (item, number) => replaceUnit(item, number, { wholesalePrice: number % 2 === 0 ? null : '5' }),
  (item, number) => replaceUnit(item, number, { barcodes: [] }),
  (item, number) => replaceUnit(item, number, { barcodes: [`code${number % 2}`] }),
  (_item, number) => ({ priceCurrency: number % 2 === 0 ? 'USD' : 'IQD' }),
  (item, number, hlc) => ({ units: [...item.units, { ...CARTON, id: `unit${hlc}`, name: `pack${number % 2}` }] }),
  (item) => ({ units: item.units.slice(0, Math.max(1, item.units.length - 1)) }),
  (item, number, hlc) => convertToStrips(item, hlc, 2 + (number % 2)),
];

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(2),
  sourceIndex: fc.nat(2),
  action: fc.constantFrom('edit', 'edit', 'edit', 'merge', 'writeWholeRecord', 'import'),
  editIndex: fc.nat(ITEM_EDITS.length - 1),
  number: fc.nat(5),
  clockSkew: fc.nat(2),
});

/** The versions of an item on three devices, after random edits and syncs. */
const versionsArbitrary = fc.array(stepArbitrary, { maxLength: 20, size: 'max' }).map((steps) => {
  const versions = [0, 1, 2].map(() => ({ ...ITEM, schemaVersion: 2 }));
  for (const { deviceIndex, sourceIndex, action, editIndex, number, clockSkew } of steps) {
    const stored = versions[deviceIndex];
    const write = { deviceId: `device${deviceIndex}`, hlc: stored.hlc + 1 + clockSkew };
    const edited = { ...stored, ...ITEM_EDITS[editIndex](stored, number, write.hlc), ...write };
    const isWholeRecord = action === 'writeWholeRecord' && stored.schemaVersion === 2 && editIndex < 5;
    if (action === 'merge') versions[deviceIndex] = mergeRecords(stored, versions[sourceIndex]);
    else if (action === 'import') versions[deviceIndex] = { ...ITEM, ...write };
    else versions[deviceIndex] = isWholeRecord ? edited : applyRecordEdit(stored, edited);
  }
  return versions;
});

describe('the merge', () => {
  function assertProperty(check) {
    fc.assert(
      fc.property(versionsArbitrary, (versions) => void check(versions)),
      { seed: 1, numRuns: 200 },
    );
  }

  it('is commutative', () => {
    assertProperty(([a, b]) => expect(mergeRecords(a, b)).toEqual(mergeRecords(b, a)));
  });

  it('is associative', () => {
    assertProperty(([a, b, c]) =>
      expect(mergeRecords(mergeRecords(a, b), c)).toEqual(mergeRecords(a, mergeRecords(b, c))),
    );
  });

  it('is idempotent', () => {
    assertProperty(([a, b]) => expect(mergeRecords(mergeRecords(a, b), b)).toEqual(mergeRecords(a, b)));
  });

  it('gives a valid item', () => {
    assertProperty(([a, b, c]) => {
      const { units } = masterRecordSchema.parse(mergeRecords(mergeRecords(a, b), c));
      const names = units.map(({ name }) => normalizeSearchText(name));
      const barcodes = units.flatMap((unit) => unit.barcodes);

      expect(names).toEqual(uniq(names));
      expect(names).not.toContain('');
      expect(barcodes).toEqual(uniq(barcodes));
      expect(units.map(({ factor }) => factor).lastIndexOf('1')).toBe(0);
    });
  });
});
