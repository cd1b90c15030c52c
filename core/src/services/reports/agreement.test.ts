import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { runCleanups } from '../../../test/cleanup';
import { actionArbitrary, createScenario, runAction } from '../../../test/ledgerProperty/scenario';
import { readCells, readReport } from '../../../test/reportFixtures';
import { getCellNumber } from '../../domain/reports';

const actionsArbitrary = fc.noBias(fc.array(actionArbitrary, { minLength: 80, maxLength: 100 }));

it('gives the same figures in every report after random documents', { timeout: 300_000 }, async () => {
  const property = fc.asyncProperty(actionsArbitrary, async (actions) => {
    const scenario = await createScenario();
    for (const action of actions) await runAction(scenario, action);
    const { session } = scenario;
    async function readFigure(name, rowId, key) {
      return getCellNumber(
        (await readReport(session, name)).rows.find(({ id }) => id === rowId),
        key,
      );
    }
    const grossProfit = await readFigure('profit-and-loss', 'grossProfit', 'amount');
    const journal = await readCells(session, 'journal', ['account', 'debit', 'credit']);
    const cashBook = await readCells(session, 'cash-book', ['document', 'balance']);
    const cashSummary = await readCells(session, 'cash-and-bank', ['account', 'balance']);

    for (const dimension of ['day', 'item', 'group', 'customer', 'cashier'])
      expect(await readFigure(`sales-by-${dimension}`, 'total', 'profit')).toBe(grossProfit);
    expect(await readFigure('balance-sheet', 'assetTotal', 'amount')).toBe(
      await readFigure('balance-sheet', 'liabilitiesAndEquity', 'amount'),
    );
    expect(await readFigure('stock-valuation', 'total', 'stockValue')).toBe(
      await readFigure('balance-sheet', 'inventory', 'amount'),
    );
    expect(await readFigure('expenses', 'total', 'amount')).toBe(
      await readFigure('trial-balance', 'expenses', 'netChange'),
    );
    expect(await readFigure('tax', 'vatDue', 'vat')).toBe(await readFigure('tax-by-month', 'total', 'vatDue'));
    for (const [account, netChange] of await readCells(session, 'trial-balance', ['account', 'netChange']))
      expect(
        sumBy(
          journal.filter(([name]) => name === account),
          ([, debit, credit]) => debit - credit,
        ),
      ).toBe(netChange);
    expect(cashBook.filter(([label]) => label === 'Closing balance').map(([, balance]) => balance)).toEqual(
      cashSummary.filter(([label]) => label !== 'Total').map(([, balance]) => balance),
    );
  });

  await fc.assert(property.afterEach(runCleanups), { seed: 20270110, numRuns: 3, endOnFailure: true });
});
