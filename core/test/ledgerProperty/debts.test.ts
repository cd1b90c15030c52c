import { difference, sum, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { verifyLedger } from '../../src/database';
import { chequeDocumentEffects } from '../../src/domain/cheques';
import { debtDocumentEffects } from '../../src/domain/debts';
import { getPartyDebts, loadPastAging } from '../../src/services/debts';
import { getParty } from '../../src/services/parties';
import { runCleanups } from '../cleanup';
import { readAccountTotals } from '../fixtures';
import { readCollection } from '../secondDevice';
import { chequeActions } from './chequeActions';
import { debtActions } from './debtActions';
import { invoiceActions } from './invoiceActions';
import type { Scenario } from './ledgerAction';
import { createScenario, runAction } from './scenario';

const actionsArbitrary = fc.noBias(
  fc.array(fc.oneof(...debtActions, ...chequeActions, ...invoiceActions), { minLength: 50, maxLength: 60 }),
);

async function readAgingTotals(session, partyId) {
  const { agings } = await getPartyDebts(session, partyId);
  return agings.map(({ currency, buckets }) => ({ currency, amount: sum(Object.values(buckets)) }));
}

/** Runs `checkScenario` after each of six random sequences, and fails unless they post every debt and cheque type. */
async function checkRandomScenarios(checkScenario: (scenario: Scenario) => Promise<void>) {
  const postedTypes: string[] = [];
  const property = fc.asyncProperty(actionsArbitrary, async (actions) => {
    const scenario = await createScenario();
    for (const action of actions) await runAction(scenario, action);
    postedTypes.push(...(await readCollection(scenario.session, 'posted_documents')).map(({ type }) => type));
    await checkScenario(scenario);
  });

  await fc.assert(property.afterEach(runCleanups), { seed: 20270110, numRuns: 6, endOnFailure: true });

  expect(difference(Object.keys({ ...debtDocumentEffects, ...chequeDocumentEffects }), postedTypes)).toEqual([]);
}

describe('after random debt, cheque and invoice documents', { timeout: 120_000 }, () => {
  it("keeps each party's aging total equal to its balance", () =>
    checkRandomScenarios(async ({ session, parties }) => {
      for (const { id } of parties)
        expect(await readAgingTotals(session, id)).toEqual((await getParty(session, id)).balances);
    }));

  it('keeps the aging at a past date equal to the receivable and payable accounts', () =>
    checkRandomScenarios(async ({ session }) => {
      const { receivable, payable } = await readAccountTotals(session, { from: '2026-01-01', to: '2027-04-10' });
      const pastAgings = await loadPastAging(session.database.reader, '2027-04-10');

      expect(sumBy(pastAgings, ({ baseBalance }) => baseBalance)).toBe(receivable + payable);
    }));

  it('keeps every ledger invariant', () =>
    checkRandomScenarios(async ({ session }) => {
      expect(await verifyLedger(session.database)).toEqual([]);
    }));
});
