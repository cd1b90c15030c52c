import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import type { Session } from '../../src/services/framework';
import { discardCount } from '../../src/services/stock';
import { runCleanups } from '../cleanup';
import { readAccountTotals } from '../fixtures';
import { addItemMerge, addUndo } from '../mergeFixtures';
import { correctionActions } from './correctionActions';
import { invoiceActions } from './invoiceActions';
import { createScenario, readProjections, runAction } from './scenario';
import { stockActions } from './stockActions';

const OPTIONS = { seed: 20270111, numRuns: 4, endOnFailure: true };
const TIMEOUT_MS = 120_000;

const actionArbitrary = fc.oneof(...invoiceActions, ...stockActions, ...correctionActions);
const actionsArbitrary = fc.noBias(fc.array(actionArbitrary, { minLength: 30, maxLength: 40 }));

/** Runs `actions`, and returns a function that merges the second item into the first. */
async function createTradedShop(actions) {
  const scenario = await createScenario();
  for (const action of actions) await runAction(scenario, action);
  const { session, items } = scenario;
  await discardCount(session);
  return { session, merge: () => addItemMerge(session, items[1].id, items[0].id, '1') };
}

/** The figures that a merge must not change. It can move value between inventory and the cost of goods sold. */
async function readInvariantFigures(session: Session) {
  const { inventory, costOfGoodsSold, ...otherTotals } = await readAccountTotals(session);
  const batches = await session.database.reader.selectFrom('batch_balances').selectAll().execute();
  const quantityThousandths = sumBy(batches, (batch) => batch.quantityThousandths);
  return { ...otherTotals, goodsValue: inventory + costOfGoodsSold, quantityThousandths };
}

it('keeps the total quantity and the other accounts when two items merge', { timeout: TIMEOUT_MS }, async () => {
  const property = fc.asyncProperty(actionsArbitrary, async (actions) => {
    const { session, merge } = await createTradedShop(actions);
    const figures = await readInvariantFigures(session);

    await merge();

    expect(await readInvariantFigures(session)).toEqual(figures);
  });

  await fc.assert(property.afterEach(runCleanups), OPTIONS);
});

it('restores every move and journal line when a merge is undone', { timeout: TIMEOUT_MS }, async () => {
  const property = fc.asyncProperty(actionsArbitrary, async (actions) => {
    const { session, merge } = await createTradedShop(actions);
    const { stock_moves, journal_lines, daily_item_sales } = await readProjections(session.database);

    await addUndo(session, (await merge()).id);

    expect(await readProjections(session.database)).toMatchObject({ stock_moves, journal_lines, daily_item_sales });
  });

  await fc.assert(property.afterEach(runCleanups), OPTIONS);
});
