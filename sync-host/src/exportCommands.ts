import type { DateRange } from '@retail/core/domain';
import { exportJournal, exportReport } from '@retail/core/services/reports';
import { runWithOwnerSession, type OutputOptions } from './dataDirectory';
import { writeOutput, type Terminal } from './terminal';

type ReportExport = Parameters<typeof exportReport>[1];
type JournalExport = Parameters<typeof exportJournal>[1];

export type ReportOptions = OutputOptions & DateRange & Pick<ReportExport, 'format' | 'language'>;
export type JournalOptions = OutputOptions & Partial<DateRange> & Pick<JournalExport, 'format' | 'language'>;

export function runExportReport(terminal: Terminal, name: ReportExport['name'], options: ReportOptions): Promise<void> {
  const { from, to, format, language } = options;
  return runWithOwnerSession(options, (session) =>
    writeOutput(terminal, options.output, (sink) =>
      exportReport(session, { name, range: { from, to }, format, language, sink }),
    ),
  );
}

export function runExportJournal(terminal: Terminal, options: JournalOptions): Promise<void> {
  const { from, to, format, language } = options;
  if ((from === undefined) !== (to === undefined)) throw new Error('Pass both --from and --to, or neither');
  const range = from !== undefined && to !== undefined ? { from, to } : undefined;
  return runWithOwnerSession(options, (session) =>
    writeOutput(terminal, options.output, (sink) => exportJournal(session, { range, format, language, sink })),
  );
}
