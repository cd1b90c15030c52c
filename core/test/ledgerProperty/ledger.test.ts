import { difference, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { verifyLedger } from '../../src/database';
import { buildDocumentSummary, DOCUMENT_TYPES } from '../../src/domain';
import { runCleanups } from '../cleanup';
import { addDevice, copyMissingData, readCollection } from '../secondDevice';
import { createTestCorePlatform, openTestShop } from '../testShop';
import { mergeActionArbitrary } from './mergeActions';
import { actionArbitrary, createScenario, readProjections, runAction } from './scenario';

const TIMEOUT_MS = 300_000;
const MIN_RUN_COUNT = 10;
/** The runs past the minimum continue only while some document type has not been posted. */
const MAX_RUN_COUNT = 60;

const stepArbitrary = fc.record({
  action: fc.oneof({ arbitrary: actionArbitrary, weight: 19 }, { arbitrary: mergeActionArbitrary, weight: 1 }),
  deviceIndex: fc.nat(1),
  elapsedHours: fc.constantFrom(0, 0, 1, 9),
  syncsFirst: fc.nat(7).map((value) => value === 3),
});
const stepsArbitrary = fc.noBias(fc.array(stepArbitrary, { minLength: 60, maxLength: 80 }));

/** Runs the steps on two devices that rarely sync, and returns the first one after a last sync. */
async function runSteps(steps) {
  const scenario = await createScenario();
  const sessions = [scenario.session, await addDevice(scenario.session)];
  for (const { action, deviceIndex, elapsedHours, syncsFirst } of steps) {
    const session = sessions[deviceIndex];
    if (syncsFirst) await copyMissingData(sessions[1 - deviceIndex], session);
    session.platform.clock.advanceBy(elapsedHours * 3_600_000);
    await runAction({ ...scenario, session }, action);
  }
  await copyMissingData(sessions[1], sessions[0]);
  return sessions[0];
}

/** A party's document list, and the checks for its history, find a document only by its summary's `partyId`. */
function listTypesOmittingParty(documents) {
  return documents
    .filter((document) => document.party && buildDocumentSummary(document).partyId !== document.party.id)
    .map(({ type }) => type);
}

it('keeps every invariant after random documents of every type', { timeout: TIMEOUT_MS }, async () => {
  const postedTypes: string[] = [];
  let runCount = 0;
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    runCount += 1;
    if (runCount > MIN_RUN_COUNT && difference(DOCUMENT_TYPES, postedTypes).length === 0) return;
    const session = await runSteps(steps);
    const documents = await readCollection(session, 'posted_documents');
    postedTypes.push(...documents.map(({ type }) => type));

    expect(await verifyLedger(session.database)).toEqual([]);
    expect(listTypesOmittingParty(documents), 'the types whose summary lacks partyId').toEqual([]);
  });

  await fc.assert(property.afterEach(runCleanups), { seed: 20270108, numRuns: MAX_RUN_COUNT, endOnFailure: true });

  expect(difference(DOCUMENT_TYPES, postedTypes), 'the types that no action of this directory posted').toEqual([]);
});

it('projects the same rows whatever the order in which documents arrive', { timeout: TIMEOUT_MS }, async () => {
  const property = fc.asyncProperty(stepsArbitrary, fc.func(fc.noBias(fc.nat())), async (steps, getSortKey) => {
    const session = await runSteps(steps);
    const replica = await openTestShop(createTestCorePlatform());

    for (const document of sortBy(await readCollection(session, 'posted_documents'), [({ hlc }) => getSortKey(hlc)])) {
      await replica.database.runTransaction((transaction) => transaction.write('posted_documents', [document]));
    }
    await copyMissingData(session, replica);

    expect(await readProjections(replica.database)).toEqual(await readProjections(session.database));
  });

  await fc.assert(property.afterEach(runCleanups), { seed: 20270109, numRuns: 5, endOnFailure: true });
});
