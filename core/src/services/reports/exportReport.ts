import { compact } from 'es-toolkit';
import { ALL_DATES, type DateRange } from '../../domain';
import type { ReportLanguage, ReportRequest } from '../../domain/reports';
import { createLedgerWriter } from '../../formats/journal';
import { createReportWriter, type ByteSink, type ReportFormat } from '../../formats/reports';
import { requireActivation } from '../licensing';
import { defineQuery, type Query, type ServiceContext } from '../framework';
import { REPORT_DEFINITIONS } from './definitions';
import { getEntryTypeName } from './definitions/reportLines';
import { loadJournalLines } from './definitions/journal';
import { loadSavedReport } from './inbox';
import type { ReportCursor } from './reportDefinition';
import { createReportContext, loadReport } from './reportQueries';
import { visitPages } from './reportRows';

export const JOURNAL_FORMATS = ['csv', 'ledger'] as const;
export type JournalFormat = (typeof JOURNAL_FORMATS)[number];

interface Destination<Format> {
  format: Format;
  sink: ByteSink;
}

export interface JournalExport extends Destination<JournalFormat> {
  language: ReportLanguage;
  /** Defaults to all dates. */
  range?: DateRange;
}

function defineExport<Input>(writeFile: (context: ServiceContext, input: Input) => Promise<void>): Query<Input, void> {
  return defineQuery({
    permission: 'files.exchange',
    usesSnapshot: true,
    async run(context, input: Input) {
      await requireActivation(context);
      await writeFile(context, input);
    },
  });
}

async function writeReport(context: ServiceContext, input: ReportRequest & Destination<ReportFormat>): Promise<void> {
  const report = await loadReport(context, input);
  const writer = createReportWriter(input.format, report, input.sink);
  await writer.writeRows(report.rows);
  const { loadPage } = REPORT_DEFINITIONS[input.name];
  if (loadPage) {
    const reportContext = await createReportContext(context, input);
    await visitPages(
      (cursor: ReportCursor | null) => loadPage(reportContext, { cursor }),
      (rows) => writer.writeRows(rows),
    );
  }
  await writer.finishFile();
}

async function writeLedger(context: ServiceContext, request: ReportRequest, sink: ByteSink): Promise<void> {
  const reportContext = await createReportContext(context, request);
  const writer = createLedgerWriter(await loadReport(context, request), sink);
  await visitPages(
    (cursor: ReportCursor | null) => loadJournalLines(reportContext, { cursor }),
    (lines) =>
      writer.writeRows(
        lines.map((line) => ({
          ...line,
          entryKey: `${line.businessDate}:${line.hlc}:${line.documentId}`,
          description: compact([getEntryTypeName(reportContext, line), line.title]).join(' - '),
        })),
      ),
  );
  await writer.finishFile();
}

export const exportReport = defineExport(writeReport);

export const exportJournal = defineExport((context, { format, sink, language, range = ALL_DATES }: JournalExport) => {
  const request: ReportRequest = { name: 'journal', range, language };
  return format === 'ledger' ? writeLedger(context, request, sink) : writeReport(context, { ...request, format, sink });
});

export const exportSavedReport = defineExport(
  async (context, { entryId, format, sink }: { entryId: string } & Destination<ReportFormat>) => {
    const report = await loadSavedReport(context, entryId);
    const writer = createReportWriter(format, report, sink);
    await writer.writeRows(report.rows);
    await writer.finishFile();
  },
);
