// A new field of an item or a party fails the first test until a sample sets it, and then the second until the export
// and the import carry it.
import { difference, omit, uniq } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { exportTable } from '.';
import { addCurrency, addItem, addParty } from '../../../test/fixtures';
import { collectBytes, createActivatedSession, importFile } from '../../../test/spreadsheetFixtures';
import { ANY_KEY, itemSchema, listSchemaFields, partySchema } from '../../domain';
import { createId, findMasterRecord, listMasterRecords } from '../framework';
import { saveItemGroup } from '../items';

// The last two relate an item to the documents of its own shop.
const UNEXPORTED_KEYS = ['kind', 'schemaVersion', 'hlc', 'deviceId', 'isDeleted', 'unitScale', 'unitConversionHlc'];

async function addSampleItems(session) {
  const groupId = createId(session.platform);
  await saveItemGroup(session, { id: groupId, name: 'Drinks' });
  const carton = { id: 'carton', name: 'carton', factor: '12', retailPrice: '22', wholesalePrice: '20' };
  return [
    await addItem(session, {
      name: 'Tea',
      groupId,
      baseUnitName: 'box',
      retailPrice: '2',
      wholesalePrice: '1.75',
      barcodes: ['6281000000014'],
      otherUnits: [{ ...carton, barcodes: ['C-12'] }],
      priceCurrency: 'USD',
      taxClass: 'exempt',
      cost: '1500',
      minimumStock: '6',
      isActive: false,
    }),
    await addItem(session, { name: 'Delivery', isService: true }),
  ];
}

async function addSampleParties(session) {
  return [
    await addParty(session, {
      name: 'Baghdad Foods',
      type: 'supplier',
      currency: 'USD',
      priceTier: 'wholesale',
      creditLimit: '500',
      paymentTermDays: '30',
      phone: '07701234567',
      address: 'Karrada',
      taxNumber: '300000000000003',
      note: 'Delivers on Sundays',
    }),
  ];
}

async function createShop() {
  const session = await createActivatedSession();
  await addCurrency(session);
  return session;
}

function listValuesAtPath(value, [key, ...restPath]) {
  if (key === undefined || value === undefined || value === null) return [value];
  const children = key === ANY_KEY ? Object.values(value) : [value[key]];
  return children.flatMap((child) => listValuesAtPath(child, restPath));
}

/** An import creates groups and units with new IDs, so they are compared by name. */
async function readComparableRecords({ database }, recordKind) {
  const records = await listMasterRecords(database.reader, recordKind);
  return Promise.all(
    records.map(async (record) => ({
      ...omit(record, [...UNEXPORTED_KEYS, '_meta', '_rev']),
      groupId: record.groupId && (await findMasterRecord(database.reader, 'itemGroup', record.groupId)).name,
      units: record.units?.map((unit) => omit(unit, ['id'])),
    })),
  );
}

describe.each([
  { kind: 'items', recordKind: 'item', schema: itemSchema, addDefault: addItem, addSamples: addSampleItems },
  { kind: 'parties', recordKind: 'party', schema: partySchema, addDefault: addParty, addSamples: addSampleParties },
])('the sample $kind', ({ kind, recordKind, schema, addDefault, addSamples }) => {
  it('set every field of the schema to other than its default', async () => {
    const session = await createShop();
    const defaultRecord = await addDefault(session);
    const samples = await addSamples(session);
    const paths = listSchemaFields(schema).map(({ path }) => path);

    const unsetPaths = paths.filter((path) => {
      const defaultValues = [undefined, null, ...listValuesAtPath(defaultRecord, path)];
      const sampleValues = samples.flatMap((sample) => listValuesAtPath(sample, path));
      return difference(sampleValues, defaultValues).length === 0;
    });

    expect(difference(uniq(unsetPaths.map((path) => path.join('.'))), UNEXPORTED_KEYS)).toEqual([]);
  });

  it('keep every field when they are exported and imported into another shop', async () => {
    const [source, target] = [await createShop(), await createShop()];
    await addSamples(source);

    const file = await collectBytes((sink) => exportTable(source, { kind, format: 'csv', language: 'en', sink }));
    await importFile(target, kind, file);

    expect(await readComparableRecords(target, recordKind)).toEqual(await readComparableRecords(source, recordKind));
  });
});
