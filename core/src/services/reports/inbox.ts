import { z } from 'zod';
import { BusinessRuleError, dateSchema, idSchema } from '../../domain';
import { canViewReport, MAX_SAVED_REPORT_COUNT, REPORT_NAMES, type Report } from '../../domain/reports';
import {
  defineCommand,
  defineQuery,
  findLocalValue,
  listLocalValues,
  removeLocalValue,
  saveLocalValue,
  type ServiceContext,
  type WriteContext,
} from '../shared';
import { redactReportCosts, requireReportAccess } from './reportAccess';

// An entry is stored apart from its report, so listing the inbox reads no report. Both keys contain the user's ID.

const inboxEntrySchema = z.object({
  id: idSchema,
  scheduleId: idSchema,
  name: z.enum(REPORT_NAMES),
  range: z.object({ from: dateSchema, to: dateSchema }),
  isRead: z.boolean(),
});
export type InboxEntry = z.infer<typeof inboxEntrySchema>;

export interface SavedReport extends Report {
  savedAt: number;
}

function getEntryKey({ user }: ServiceContext, entryId: string): string {
  return `reportInbox:${user.id}:${entryId}`;
}

function getReportKey({ user }: ServiceContext, entryId: string): string {
  return `savedReport:${user.id}:${entryId}`;
}

/** Latest period first. */
async function loadEntries(context: ServiceContext): Promise<InboxEntry[]> {
  return (await listLocalValues(context.db, getEntryKey(context, ''), inboxEntrySchema)).reverse();
}

async function loadViewableEntries(context: ServiceContext): Promise<InboxEntry[]> {
  return (await loadEntries(context)).filter(({ name }) => canViewReport(context.user, name));
}

async function removeEntry(context: ServiceContext & WriteContext, entryId: string): Promise<void> {
  await removeLocalValue(context, getEntryKey(context, entryId));
  await removeLocalValue(context, getReportKey(context, entryId));
}

/** Replaces the schedule's report for the same period, and removes its oldest ones past the limit. */
export async function addToInbox(
  context: ServiceContext & WriteContext,
  scheduleId: string,
  report: Report,
): Promise<void> {
  const { name, range } = report;
  const entry: InboxEntry = { id: `${range.to}:${scheduleId}`, scheduleId, name, range, isRead: false };
  const savedReport: SavedReport = { ...report, savedAt: context.platform.clock.now() };
  await saveLocalValue(context, getEntryKey(context, entry.id), entry);
  await saveLocalValue(context, getReportKey(context, entry.id), savedReport);
  const scheduleEntries = (await loadEntries(context)).filter((stored) => stored.scheduleId === scheduleId);
  for (const { id } of scheduleEntries.slice(MAX_SAVED_REPORT_COUNT)) await removeEntry(context, id);
}

/** Applies the user's present permissions, which may be fewer than when the report was saved. */
export async function loadSavedReport(context: ServiceContext, entryId: string): Promise<SavedReport> {
  const report = await findLocalValue(context.db, getReportKey(context, entryId), z.custom<SavedReport>());
  if (!report) throw new BusinessRuleError('recordNotFound', { id: entryId });
  requireReportAccess(context.user, report.name);
  return { ...(await redactReportCosts(context.user, report)), savedAt: report.savedAt };
}

export const getSavedReport = defineQuery({ permission: 'reports.view', run: loadSavedReport });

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
