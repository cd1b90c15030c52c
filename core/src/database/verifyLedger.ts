import { sql } from 'kysely';
import type { SqlRow } from '../platform';
import type { Database } from './openDatabase';
import { PROJECTION_TABLE_NAMES } from './projections/projectionSchema';
import { rebuildProjections, type ProgressListener } from './projections/rebuildProjections';
import type { Db } from './queryBuilder';

/** Each query returns the rows that violate its invariant. */
const INVARIANT_QUERIES = {
  balancedEntries: `
    SELECT documentId, sum(baseAmount) AS difference FROM journal_lines
    GROUP BY businessDate, hlc, documentId HAVING difference <> 0`,
  inventoryValue: `
    SELECT sum(amount) AS difference FROM (
      SELECT baseAmount AS amount FROM account_balances WHERE account = 'inventory'
      UNION ALL SELECT -balanceValue FROM item_balances
    ) HAVING difference <> 0`,
  batchQuantities: `
    SELECT itemId, sum(quantity) AS difference FROM (
      SELECT itemId, balanceThousandths AS quantity FROM item_balances
      UNION ALL SELECT itemId, -quantityThousandths FROM batch_balances
    ) GROUP BY itemId HAVING difference <> 0`,
  partyBalances: `
    SELECT partyId, currency, sum(amount) AS difference FROM (
      SELECT partyId, currency, amount FROM open_items
      UNION ALL SELECT subledgerId, currency, -amount FROM account_balances WHERE account IN ('receivable', 'payable')
    ) GROUP BY partyId, currency HAVING difference <> 0 OR partyId = ''`,
  // Opening VAT and VAT settlements post to a subledger of the VAT accounts, and are not in the tax report.
  vatAccounts: `
    SELECT account, sum(amount) AS difference FROM (
      SELECT account, baseAmount AS amount FROM account_balances
      WHERE account IN ('inputVat', 'outputVat') AND subledgerId = ''
      UNION ALL SELECT direction || 'Vat', iif(direction = 'output', vat, -vat) FROM daily_tax_totals
    ) GROUP BY account HAVING difference <> 0`,
};

export type LedgerInvariant = keyof typeof INVARIANT_QUERIES | 'rebuiltProjections';

export interface LedgerViolation {
  invariant: LedgerInvariant;
  /** Up to five offending rows. */
  rows: SqlRow[];
}

async function findViolations(db: Db, invariant: LedgerInvariant, query: string): Promise<LedgerViolation[]> {
  const { rows } = await sql.raw<SqlRow>(`${query} LIMIT 5`).execute(db);
  return rows.length > 0 ? [{ invariant, rows }] : [];
}

async function compareWithRebuild(db: Db, onProgress?: ProgressListener): Promise<LedgerViolation[]> {
  const violations: LedgerViolation[] = [];
  await sql`SAVEPOINT verification`.execute(db);
  for (const name of PROJECTION_TABLE_NAMES)
    await sql.raw(`CREATE TABLE stored_${name} AS SELECT * FROM ${name}`).execute(db);
  await rebuildProjections(db, onProgress);
  for (const name of PROJECTION_TABLE_NAMES) {
    const query = `
      SELECT 'stored_${name}' AS onlyIn, * FROM (SELECT * FROM stored_${name} EXCEPT SELECT * FROM ${name})
      UNION ALL SELECT 'rebuilt_${name}', * FROM (SELECT * FROM ${name} EXCEPT SELECT * FROM stored_${name})`;
    violations.push(...(await findViolations(db, 'rebuiltProjections', query)));
  }
  await sql`ROLLBACK TO verification`.execute(db);
  return violations;
}

/** Checks the accounting invariants and changes nothing. Writes wait until it finishes. */
export function verifyLedger(database: Database, onProgress?: ProgressListener): Promise<LedgerViolation[]> {
  return database.runTransaction(async ({ db }) => {
    const violations: LedgerViolation[] = [];
    for (const [invariant, query] of Object.entries(INVARIANT_QUERIES)) {
      violations.push(...(await findViolations(db, invariant as LedgerInvariant, query)));
    }
    return [...violations, ...(await compareWithRebuild(db, onProgress))];
  });
}
