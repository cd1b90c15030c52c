import { cpSync } from 'node:fs';
import path from 'node:path';
import { difference } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { loadDocuments, verifyLedger } from '../../src/database';
import { BusinessRuleError, DOCUMENT_TYPES } from '../../src/domain';
import { saveLockDate } from '../../src/services/fiscalYears';
import { getShopSettings, listMasterRecords, runWrite, saveMasterRecords } from '../../src/services/framework';
import { listUserChoices } from '../../src/services/startup';
import { runCleanups } from '../cleanup';
import { addCorrection } from '../correctionFixtures';
import { actionArbitrary, createScenario, runAction } from '../ledgerProperty/scenario';
import { addDevice } from '../secondDevice';
import { createTestCorePlatform, openTestShop } from '../testShop';
import { readFigures } from './readFigures';
import { buildUnchangedCorrection, CORRECTABLE_TYPES, FORM_LOADERS } from './unchangedForms';

const TIMEOUT_MS = 300_000;
const MIN_RUN_COUNT = 4;
/** The runs past the minimum continue only while some type has not been corrected. */
const MAX_RUN_COUNT = 40;
const DAY_MS = 86_400_000;

/** A document that a later one builds on, or that is in a locked period, cannot be corrected. */
const EXPECTED_REFUSALS = ['voidBlockedByDocument', 'chequeStatusChanged', 'periodLocked'];

// A replacement stores a cost per new unit with three decimals, so a third of a cost can change by one minor unit.
const exactActionArbitrary = actionArbitrary.filter(({ parameters }) => parameters.factor !== '3');
const stepArbitrary = fc.record({ action: exactActionArbitrary, elapsedHours: fc.constantFrom(0, 0, 1, 9) });
const stepsArbitrary = fc.noBias(fc.array(stepArbitrary, { minLength: 60, maxLength: 70 }));

/** Changes everything in the master data that a form or a command could take in place of the original's values. */
function changeMasterData(session) {
  return runWrite(session, async (context) => {
    async function editRecords(kind, edit) {
      const records = await listMasterRecords(context.db, kind);
      await saveMasterRecords(
        context,
        kind,
        records.map((record) => ({ ...record, ...edit(record) })),
      );
    }
    const { baseCurrency, pricesIncludeVat } = await getShopSettings(context.db);
    const doubleUnit = (unit, index) => ({
      ...unit,
      retailPrice: '77',
      factor: index === 0 ? '1' : String(2 * unit.factor),
    });
    await editRecords('shopSettings', () => ({ vatRate: '7', pricesIncludeVat: !pricesIncludeVat }));
    await editRecords('currency', ({ id, exchangeRate }) => ({
      cashIncrement: 100,
      exchangeRate: id === baseCurrency ? exchangeRate : { foreign: '1', base: '1717' },
    }));
    await editRecords('item', ({ units }) => ({ cost: '13', taxClass: 'zeroRated', units: units.map(doubleUnit) }));
    await editRecords('party', () => ({ paymentTermDays: 45 }));
  });
}

/** Corrects each document without changing it, and checks the figures after each. Returns the corrected types. */
async function correctEveryDocument(session) {
  const { reader } = session.database;
  const query = reader.selectFrom('documents').where('status', '=', 'effective').where('type', 'in', CORRECTABLE_TYPES);
  const figures = await readFigures(reader);
  const correctedTypes: string[] = [];
  for (const document of await loadDocuments(query.orderBy('hlc', 'desc'))) {
    try {
      const correction = await buildUnchangedCorrection(session, document);
      if (correction) correctedTypes.push((await addCorrection(session, correction)).type);
    } catch (error) {
      // A reconciliation's correction has already replaced its bank fee.
      const expectedCodes = [...EXPECTED_REFUSALS, 'alreadyCorrected'];
      if (!(error instanceof BusinessRuleError && expectedCodes.includes(error.code)))
        throw new Error(`Correction failed: document=${JSON.stringify(document)}`, { cause: error });
    }
    expect(await readFigures(reader), JSON.stringify(document)).toEqual(figures);
  }
  expect(await verifyLedger(session.database)).toEqual([]);
  return correctedTypes;
}

it('knows the form of every document type', () => {
  expect(difference(DOCUMENT_TYPES, Object.keys(FORM_LOADERS))).toEqual([]);
});

it(
  'changes no figure when another device corrects a document without changing it',
  { timeout: TIMEOUT_MS },
  async () => {
    const correctedTypes: string[] = [];
    let runCount = 0;
    const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
      runCount += 1;
      if (runCount > MIN_RUN_COUNT && difference(CORRECTABLE_TYPES, correctedTypes).length === 0) return;
      const scenario = await createScenario();
      for (const { action, elapsedHours } of steps) {
        scenario.session.platform.clock.advanceBy(elapsedHours * 3_600_000);
        await runAction(scenario, action);
      }
      await saveLockDate(scenario.session, { lockDate: null });
      await changeMasterData(scenario.session);
      const session = await addDevice(scenario.session);
      session.platform.clock.advanceBy(40 * DAY_MS);

      correctedTypes.push(...(await correctEveryDocument(session)));
    });

    await fc.assert(property.afterEach(runCleanups), { seed: 20270114, numRuns: MAX_RUN_COUNT, endOnFailure: true });

    expect(difference(CORRECTABLE_TYPES, correctedTypes), 'the types that no run corrected').toEqual([]);
  },
);

it.each(['v1', 'v2'])('changes no figure of the released format %s', { timeout: TIMEOUT_MS }, async (directoryName) => {
  const platform = createTestCorePlatform();
  cpSync(path.join(import.meta.dirname, '../formatFixtures', directoryName), platform.dataDirectory, {
    recursive: true,
  });
  const shop = await openTestShop(platform);
  const [owner] = await listUserChoices(shop);
  const session = { ...shop, userId: owner.id };
  await saveLockDate(session, { lockDate: null });
  await changeMasterData(session);

  expect(await correctEveryDocument(session)).toEqual(expect.arrayContaining(['sale', 'purchase', 'receipt']));
});
