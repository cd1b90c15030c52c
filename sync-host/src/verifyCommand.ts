import { verifyLedger } from '@retail/core/database';
import { listDeadLetters } from '@retail/core/services/sync';
import { runWithOwnerSession, type OutputOptions } from './dataDirectory';
import { writeLines, type Terminal } from './terminal';

export function runVerifyLedger(terminal: Terminal, options: OutputOptions): Promise<void> {
  return runWithOwnerSession(options, async (session) => {
    const violations = await verifyLedger(session.database);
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
