import { normalizeSearchText } from '@retail/common/text';
import type { DateRange } from '@retail/core/domain';
import { REPORT_CATALOG } from '@retail/core/domain/reports';
import type { Session } from '@retail/core/services/framework';
import { exportJournal, exportReport } from '@retail/core/services/reports';
import { loadBranchWarehouses } from '@retail/core/services/warehouses';
import { runWithOwnerSession, type OutputOptions } from './dataDirectory';
import { writeOutput, type Terminal } from './terminal';

type ReportExport = Parameters<typeof exportReport>[1];
type JournalExport = Parameters<typeof exportJournal>[1];

export type ReportOptions = OutputOptions & DateRange & Pick<ReportExport, 'format' | 'language'> & { branch?: string };
export type JournalOptions = OutputOptions & Partial<DateRange> & Pick<JournalExport, 'format' | 'language'>;

/** The ID of the branch that has `branchName`, or the main branch's for `main`. */
async function getBranchId({ database }: Session, branchName: string): Promise<string> {
  const branches = await loadBranchWarehouses(database.reader);
  const branch =
    branches.find(({ name }) => name !== '' && normalizeSearchText(name) === normalizeSearchText(branchName)) ??
    branches.find(({ id }) => id === branchName);
  if (branch) return branch.id;
  if (branches.length === 0) throw new Error('The shop has one branch. Omit --branch');
  throw new Error(
    `No branch has that name: branch=${branchName}, branches=${branches.map(({ id, name }) => name || id).join(', ')}`,
  );
}

export function runExportReport(terminal: Terminal, name: ReportExport['name'], options: ReportOptions): Promise<void> {
  const { from, to, branch, format, language } = options;
  if (branch !== undefined && !REPORT_CATALOG[name].hasBranches)
    throw new Error(`The report covers the whole shop. Omit --branch: name=${name}`);
  return runWithOwnerSession(options, async (session) => {
    const branchId = branch === undefined ? undefined : await getBranchId(session, branch);
    await writeOutput(terminal, options.output, (sink) =>
      exportReport(session, { name, range: { from, to }, branchId, format, language, sink }),
    );
  });
}

export function runExportJournal(terminal: Terminal, options: JournalOptions): Promise<void> {
  const { from, to, format, language } = options;
  if ((from === undefined) !== (to === undefined)) throw new Error('Pass both --from and --to, or neither');
  const range = from !== undefined && to !== undefined ? { from, to } : undefined;
  return runWithOwnerSession(options, (session) =>
    writeOutput(terminal, options.output, (sink) => exportJournal(session, { range, format, language, sink })),
  );
}
