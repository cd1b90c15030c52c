import fc from 'fast-check';
import { sql } from 'kysely';
import { PROJECTION_TABLE_NAMES, type Database } from '../../src/database';
import { BusinessRuleError } from '../../src/domain';
import { addBankAccount, addCurrency, addItem, addParty } from '../fixtures';
import { createTestCorePlatform, setUpTestShop } from '../testShop';
import { correctionActions } from './correctionActions';
import { debtActions } from './debtActions';
import { chequeActions } from './chequeActions';
import { accountActions } from './accountActions';
import { expenseActions } from './expenseActions';
import { periodActions } from './periodActions';
import { invoiceActions } from './invoiceActions';
import type { LedgerAction, Scenario } from './ledgerAction';
import { quoteActions } from './quoteActions';
import { shiftActions } from './shiftActions';
import { stockActions } from './stockActions';

export const actionArbitrary = fc.oneof(
  ...debtActions,
  ...chequeActions,
  ...correctionActions,
  ...accountActions,
  ...expenseActions,
  ...periodActions,
  ...invoiceActions,
  ...quoteActions,
  ...shiftActions,
  ...stockActions,
);

export async function createScenario(platform = createTestCorePlatform()): Promise<Scenario> {
  const session = await setUpTestShop(platform, { vatRate: '15' });
  await addCurrency(session);
  await addCurrency(session, { id: 'IQD', decimals: 0, exchangeRate: { foreign: '1', base: '1' }, cashIncrement: 250 });
  const items = [
    await addItem(session, { name: 'Rice', cost: '700', openingQuantity: '5' }),
    await addItem(session, { name: 'Milk', taxClass: 'exempt' }),
    await addItem(session, { name: 'Delivery', isService: true }),
  ];
  const parties = [await addParty(session, { name: 'Ali' }), await addParty(session, { name: 'Huda' })];
  return { session, items, parties, bankAccount: await addBankAccount(session) };
}

/** Ignores a `BusinessRuleError`, since a random action can violate a rule. Any other error is rethrown. */
export async function runAction(scenario: Scenario, action: LedgerAction) {
  try {
    return await action.run(scenario);
  } catch (error) {
    if (!(error instanceof BusinessRuleError)) throw error;
  }
}

/** The rows of every projection that depends on posted documents alone, in a comparable order. */
export async function readProjections({ reader }: Database) {
  const rowsByTable: Record<string, string[]> = {};
  for (const tableName of PROJECTION_TABLE_NAMES.filter((name) => name !== 'high_water_marks')) {
    const { rows } = await sql`SELECT * FROM ${sql.table(tableName)}`.execute(reader);
    rowsByTable[tableName] = rows.map((row) => JSON.stringify(row)).sort();
  }
  return rowsByTable;
}
