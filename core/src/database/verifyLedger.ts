import { sql } from 'kysely';
import type { SqlRow } from '../platform';
import type { Database } from './openDatabase';
import { buildProjections, type ProgressListener } from './projections/rebuildProjections';
import type { Db } from './queryBuilder';
import { PROJECTION_TABLES } from './schema/projectionSchema';
import type { TableDefinition } from './schema/tableDefinition';

/** Each query returns the rows that violate its invariant. They are only displayed, so they need no type. */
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

/** Selects the rows that only one of the stored and rebuilt tables has. EXCEPT would hold a whole table in memory. */
function buildDifferenceQuery(tableName: string, { key, values }: TableDefinition): string {
  const isSameRow = [
    ...Object.keys(key).map((column) => `other.${column} = own.${column}`),
    ...Object.keys(values).map((column) => `other.${column} IS own.${column}`),
  ].join(' AND ');
  const selectUnmatchedRows = (label: string, ownSchema: string, otherSchema: string): string => `
    SELECT '${label}_${tableName}' AS onlyIn, * FROM ${ownSchema}.${tableName} AS own
    WHERE NOT EXISTS (SELECT 1 FROM ${otherSchema}.${tableName} AS other WHERE ${isSameRow})`;
  return `${selectUnmatchedRows('stored', 'stored', 'main')} UNION ALL ${selectUnmatchedRows('rebuilt', 'main', 'stored')}`;
}

/** Rebuilds the projections in the scratch database `db`, and compares them with those in its schema `stored`. */
async function compareWithRebuild(db: Db, onProgress?: ProgressListener): Promise<LedgerViolation[]> {
  const violations: LedgerViolation[] = [];
  await buildProjections(db, onProgress);
  for (const [tableName, table] of Object.entries(PROJECTION_TABLES))
    violations.push(...(await findViolations(db, 'rebuiltProjections', buildDifferenceQuery(tableName, table))));
  return violations;
}

/** Checks the accounting invariants on a snapshot. It changes nothing, and commands continue while it runs. */
export function verifyLedger(database: Database, onProgress?: ProgressListener): Promise<LedgerViolation[]> {
  return database.runInScratchDatabase(async (db) => {
    const violations: LedgerViolation[] = [];
    for (const [invariant, query] of Object.entries(INVARIANT_QUERIES)) {
      violations.push(...(await findViolations(db, invariant as LedgerInvariant, query)));
    }
    return [...violations, ...(await compareWithRebuild(db, onProgress))];
  });
}
