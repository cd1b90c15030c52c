import { openDatabase, verifyLedger, type LedgerViolation } from '@retail/core/database';
import type { Shop } from '@retail/core/services/shared';
import { getDatabaseKey } from '@retail/core/services/startup';
import { listDeadLetters } from '@retail/core/services/sync';
import { withOwnerSession, type OutputOptions } from './dataDirectory';
import { writeLines, type Terminal } from './terminal';

/** `verifyLedger` holds the write lock, which would stall a running host. The copy is encrypted with the same key. */
async function verifyCopy({ platform, database: { fileName } }: Shop): Promise<LedgerViolation[]> {
  const { sql } = platform;
  const key = await getDatabaseKey(platform, fileName);
  const copyName = `verification-${process.pid}.db`;
  try {
    const source = await sql.openConnection({ fileName, key });
    await source.execute('VACUUM INTO ?', [sql.getDatabasePath(copyName)]).finally(() => source.close());
    const copy = await openDatabase(platform, { fileName: copyName, key });
    return await verifyLedger(copy).finally(() => copy.close());
  } finally {
    await sql.deleteDatabase(copyName);
  }
}

export function runVerifyLedger(terminal: Terminal, options: OutputOptions): Promise<void> {
  return withOwnerSession(options, async (session) => {
    const violations = await verifyCopy(session);
    const deadLetters = await listDeadLetters(session.database.reader);
    const problems = [
      ...violations.map(({ invariant, rows }) => `Violated invariant: name=${invariant}, rows=${JSON.stringify(rows)}`),
      ...deadLetters.map(
        ({ document, reason }) => `Unreadable received document: ${JSON.stringify({ id: document.id, reason })}`,
      ),
    ];
    await writeLines(terminal, options.output, problems.length > 0 ? problems : ['The ledger is consistent.']);
    if (problems.length > 0) throw new Error(`Verification failed: problemCount=${problems.length}`);
  });
}
