import { deepStrictEqual } from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { appendFile, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ALL_DATES, LEDGER_ACCOUNTS } from '@retail/core/domain';
import { getCellNumber } from '@retail/core/domain/reports';
import { getLedgerAccountName } from '@retail/core/formats/journal';
import { toFixedDecimal } from '@retail/core/formats/reports';
import { createNodePlatform } from '@retail/core/node';
import { exportJournal, getReport } from '@retail/core/services/reports';
import type { Session } from '@retail/core/services/framework';
import { findOwnerSession, openShop } from '@retail/core/services/startup';
import { seedShop } from '../seed/seedShop';

/** Each prints `account=balance` for every account whose balance is not zero. */
const BALANCE_ARGUMENTS = {
  hledger: ['balance', '--flat', '--no-total', '--format', '%(account)=%(total)'],
  ledger: ['--args-only', 'balance', '--flat', '--no-total', '--format', '%(account)=%(display_total)\n'],
};

function readProgramBalances(program: string, programArguments: string[], journalPath: string): string[] {
  // hledger decodes the file in the locale's encoding.
  const env = { ...process.env, LC_ALL: 'C.UTF-8' };
  const output = execFileSync(program, ['--file', journalPath, ...programArguments], { encoding: 'utf8', env });
  return output.trim().split('\n').sort();
}

async function readTrialBalance(session: Session): Promise<string[]> {
  const report = await getReport(session, { name: 'trial-balance', range: ALL_DATES, language: 'en' });
  const decimals = report.decimalsByCurrency[report.baseCurrency] ?? 0;
  return LEDGER_ACCOUNTS.flatMap((account) => {
    const row = report.rows.find(({ id }) => id === account);
    const balance = getCellNumber(row, 'debit') - getCellNumber(row, 'credit');
    return balance === 0
      ? []
      : `${getLedgerAccountName(account)}=${toFixedDecimal(balance, decimals)} ${report.baseCurrency}`;
  }).sort();
}

async function checkJournal(dataDirectory: string, journalPath: string): Promise<void> {
  const shop = await openShop(createNodePlatform(dataDirectory));
  try {
    const session = await findOwnerSession(shop);
    if (!session) throw new Error(`The seeded shop has no owner: dataDirectory=${dataDirectory}`);
    await exportJournal(session, { format: 'ledger', language: 'ar', sink: (bytes) => appendFile(journalPath, bytes) });
    const expectedBalances = await readTrialBalance(session);
    for (const [program, programArguments] of Object.entries(BALANCE_ARGUMENTS)) {
      deepStrictEqual(readProgramBalances(program, programArguments, journalPath), expectedBalances);
      console.log(`${program} agrees with the trial balance on all ${expectedBalances.length} accounts.`);
    }
  } finally {
    await shop.database.close();
  }
}

const directory = await mkdtemp(join(tmpdir(), 'check-journal-'));
try {
  const dataDirectory = join(directory, 'shop');
  await seedShop({ dataDirectory, invoiceCount: 1000, itemCount: 60, partyCount: 12, dayCount: 365 });
  await checkJournal(dataDirectory, join(directory, 'shop.journal'));
} finally {
  await rm(directory, { recursive: true });
}
