import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { actionArbitrary, createScenario, runAction } from '../../../test/ledgerProperty/scenario';
import { readCells, readReport } from '../../../test/reportFixtures';
import { getCellNumber, REPORT_NAMES } from '../../domain/reports';

const actionsArbitrary = fc.noBias(fc.array(actionArbitrary, { minLength: 80, maxLength: 100 }));
const samples = fc.sample(actionsArbitrary, { seed: 20270110, numRuns: 3 }).map((actions) => ({ actions }));

describe.each(samples)('after random documents, sample %#', ({ actions }) => {
  const rowsByReport = {};
  let journal, trialBalance, cashBook, cashSummary;

  beforeAll(async () => {
    const scenario = await createScenario();
    for (const action of actions) await runAction(scenario, action);
    const { session } = scenario;
    for (const name of REPORT_NAMES) rowsByReport[name] = (await readReport(session, name)).rows;
    journal = await readCells(session, 'journal', ['account', 'debit', 'credit']);
    trialBalance = await readCells(session, 'trial-balance', ['account', 'netChange']);
    cashBook = await readCells(session, 'cash-book', ['document', 'balance']);
    cashSummary = await readCells(session, 'cash-and-bank', ['account', 'balance']);
  }, 100_000);

  function getAmount(reportName, rowId, columnKey) {
    return getCellNumber(
      rowsByReport[reportName].find(({ id }) => id === rowId),
      columnKey,
    );
  }

  it.each(['day', 'item', 'group', 'customer', 'cashier'])('the profit by %s equals the gross profit', (dimension) => {
    expect(getAmount(`sales-by-${dimension}`, 'total', 'profit')).toBe(
      getAmount('profit-and-loss', 'grossProfit', 'amount'),
    );
  });

  it('assets equal liabilities and equity', () => {
    expect(getAmount('balance-sheet', 'assetTotal', 'amount')).toBe(
      getAmount('balance-sheet', 'liabilitiesAndEquity', 'amount'),
    );
  });

  it('the stock valuation equals the inventory account', () => {
    expect(getAmount('stock-valuation', 'total', 'stockValue')).toBe(getAmount('balance-sheet', 'inventory', 'amount'));
  });

  it('the expense report equals the change of the expense account', () => {
    expect(getAmount('expenses', 'total', 'amount')).toBe(getAmount('trial-balance', 'expenses', 'netChange'));
  });

  it('the VAT due by rate equals the VAT due by month', () => {
    const vatDue = getAmount('tax', 'outputTotal', 'vat') - getAmount('tax', 'inputTotal', 'vat');

    expect(vatDue).toBe(getAmount('tax-by-month', 'total', 'vatDue'));
  });

  it("the journal sums to each account's change in the trial balance", () => {
    const journalChanges = trialBalance.map(([account]) => {
      const lines = journal.filter(([name]) => name === account);
      return [account, sumBy(lines, ([, debit, credit]) => debit - credit)];
    });

    expect(journalChanges).toEqual(trialBalance);
  });

  it("the cash book's closing balances equal those of the cash summary", () => {
    expect(cashBook.filter(([label]) => label === 'Closing balance').map(([, balance]) => balance)).toEqual(
      cashSummary.filter(([label]) => label !== 'Total').map(([, balance]) => balance),
    );
  });
});
