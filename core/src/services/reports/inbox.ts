import { chunk, range, sortBy } from 'es-toolkit';
import { z } from 'zod';
import { BusinessRuleError, dateSchema, idSchema } from '../../domain';
import {
  canViewReport,
  MAX_SAVED_REPORT_COUNT,
  MAX_SAVED_ROW_COUNT,
  REPORT_NAMES,
  type Report,
  type ReportRow,
} from '../../domain/reports';
import {
  defineCommand,
  defineQuery,
  findLocalValue,
  listLocalValues,
  removeLocalValue,
  saveLocalValue,
  type ServiceContext,
  type WriteContext,
} from '../framework';
import { redactReportCosts, requireReportAccess } from './reportAccess';

// A saved report is three kinds of local value, each with the user's ID in its key:
// - the `InboxEntry`, so that listing the inbox reads no report;
// - the `StoredReport`, with only its total rows;
// - all of its rows, in pages, since serializing them at once would block the UI thread.

const PAGE_ROW_COUNT = 1000;

const inboxEntrySchema = z.object({
  id: idSchema,
  scheduleId: idSchema,
  name: z.enum(REPORT_NAMES),
  range: z.object({ from: dateSchema, to: dateSchema }),
  isRead: z.boolean(),
  /**
   * The number of rows in the pages. It is 0 in an entry saved before pages existed, whose `StoredReport` has all rows.
   */
  rowCount: z.int().default(0),
  /** True once the pages were removed to save space. */
  hasOnlyTotals: z.boolean().default(false),
});
export type InboxEntry = z.infer<typeof inboxEntrySchema>;

interface StoredReport extends Report {
  savedAt: number;
}

export type SavedReport = StoredReport & Pick<InboxEntry, 'hasOnlyTotals'>;

type InboxContext = ServiceContext & WriteContext;

function getEntryKey({ user }: ServiceContext, entryId: string): string {
  return `reportInbox:${user.id}:${entryId}`;
}

function getReportKey({ user }: ServiceContext, entryId: string): string {
  return `savedReport:${user.id}:${entryId}`;
}

function getPageKey({ user }: ServiceContext, entryId: string, pageIndex: number): string {
  return `savedReportPage:${user.id}:${entryId}:${pageIndex}`;
}

function listPageKeys(context: ServiceContext, { id, rowCount }: InboxEntry): string[] {
  return range(Math.ceil(rowCount / PAGE_ROW_COUNT)).map((pageIndex) => getPageKey(context, id, pageIndex));
}

function findEntry(context: ServiceContext, entryId: string): Promise<InboxEntry | null> {
  return findLocalValue(context.db, getEntryKey(context, entryId), inboxEntrySchema);
}

/** Latest period first. */
async function loadEntries(context: ServiceContext): Promise<InboxEntry[]> {
  return (await listLocalValues(context.db, getEntryKey(context, ''), inboxEntrySchema)).reverse();
}

async function loadViewableEntries(context: ServiceContext): Promise<InboxEntry[]> {
  return (await loadEntries(context)).filter(({ name }) => canViewReport(context.user, name));
}

async function removePages(context: InboxContext, entry: InboxEntry): Promise<void> {
  for (const key of listPageKeys(context, entry)) await removeLocalValue(context, key);
}

async function removeEntry(context: InboxContext, entryId: string): Promise<void> {
  const entry = await findEntry(context, entryId);
  if (!entry) return;
  await removePages(context, entry);
  await removeLocalValue(context, getEntryKey(context, entryId));
  await removeLocalValue(context, getReportKey(context, entryId));
}

/**
 * Removes a schedule's oldest reports beyond `MAX_SAVED_REPORT_COUNT`, and then pages beyond `MAX_SAVED_ROW_COUNT`,
 * counting `newEntry` in both. The pages of read reports are removed before those of unread ones, oldest first.
 */
async function pruneReports(context: InboxContext, newEntry: InboxEntry): Promise<void> {
  const entries = (await loadEntries(context)).filter(({ scheduleId }) => scheduleId === newEntry.scheduleId);
  const keptEntries = entries.slice(0, MAX_SAVED_REPORT_COUNT - 1);
  for (const { id } of entries.slice(keptEntries.length)) await removeEntry(context, id);

  let totalRowCount = newEntry.rowCount;
  for (const entry of sortBy(keptEntries, [({ isRead }) => Number(isRead)])) {
    totalRowCount += entry.rowCount;
    if (entry.rowCount === 0 || totalRowCount <= MAX_SAVED_ROW_COUNT) continue;
    await removePages(context, entry);
    await saveLocalValue(context, getEntryKey(context, entry.id), { ...entry, rowCount: 0, hasOnlyTotals: true });
  }
}

/** Saves `report`, replacing the schedule's report for the same period. */
export async function addToInbox(context: InboxContext, scheduleId: string, report: Report): Promise<void> {
  const entry: InboxEntry = {
    id: `${report.range.to}:${scheduleId}`,
    scheduleId,
    name: report.name,
    range: report.range,
    isRead: false,
    rowCount: report.rows.length,
    hasOnlyTotals: false,
  };
  await removeEntry(context, entry.id);
  await pruneReports(context, entry);

  const totalRows = report.rows.filter(({ emphasis }) => emphasis === 'total');
  const storedReport: StoredReport = { ...report, rows: totalRows, savedAt: context.platform.clock.now() };
  await saveLocalValue(context, getEntryKey(context, entry.id), entry);
  await saveLocalValue(context, getReportKey(context, entry.id), storedReport);
  for (const [pageIndex, rows] of chunk(report.rows, PAGE_ROW_COUNT).entries())
    await saveLocalValue(context, getPageKey(context, entry.id, pageIndex), rows);
}

async function loadPagedRows(context: ServiceContext, entry: InboxEntry): Promise<ReportRow[]> {
  const rows: ReportRow[] = [];
  for (const key of listPageKeys(context, entry)) {
    const page = await findLocalValue(context.db, key, z.custom<ReportRow[]>());
    if (!page) throw new Error(`Saved report page is missing: key=${key}`);
    rows.push(...page);
  }
  return rows;
}

/**
 * Applies the user's current permissions, which may be fewer than when the report was saved. `context.db` must be a
 * snapshot, because a concurrent `pruneReports` could remove pages between the reads.
 */
export async function loadSavedReport(context: ServiceContext, entryId: string): Promise<SavedReport> {
  const entry = await findEntry(context, entryId);
  const report = await findLocalValue(context.db, getReportKey(context, entryId), z.custom<StoredReport>());
  if (!entry || !report) throw new BusinessRuleError('recordNotFound', { id: entryId });
  requireReportAccess(context.user, report.name);
  const rows = entry.rowCount > 0 ? await loadPagedRows(context, entry) : report.rows;
  const visibleReport = await redactReportCosts(context.user, { ...report, rows });
  return { ...visibleReport, savedAt: report.savedAt, hasOnlyTotals: entry.hasOnlyTotals };
}

export const getSavedReport = defineQuery({ permission: 'reports.view', usesSnapshot: true, run: loadSavedReport });

export const listInbox = defineQuery({ permission: 'reports.view', run: loadViewableEntries });

export const countUnreadReports = defineQuery({
  permission: 'reports.view',
  run: async (context) => (await loadViewableEntries(context)).filter((entry) => !entry.isRead).length,
});

export const markReportsRead = defineCommand({
  permission: 'reports.view',
  inputSchema: z.array(idSchema),
  async run(context, entryIds) {
    for (const entry of await loadEntries(context)) {
      if (entryIds.includes(entry.id))
        await saveLocalValue(context, getEntryKey(context, entry.id), { ...entry, isRead: true });
    }
  },
});

export const deleteSavedReport = defineCommand({ permission: 'reports.view', inputSchema: idSchema, run: removeEntry });
