import { addCalendarDays, BusinessRuleError, getToday, idSchema, type User } from '../../domain';
import {
  canViewReport,
  getNextRunDate,
  listDuePeriods,
  reportScheduleSchema,
  scheduleInputSchema,
  type Report,
  type ReportLanguage,
  type ReportSchedule,
} from '../../domain/reports';
import {
  defineCommand,
  defineQuery,
  findLocalValue,
  findMasterRecord,
  listLocalValues,
  removeLocalValue,
  REPORT_SCHEDULE_ID_PREFIX,
  runWrite,
  saveLocalValue,
  type Shop,
} from '../framework';
import { addToInbox } from './inbox';
import { requireReportAccess } from './reportAccess';
import { loadReport } from './reportQueries';

function getScheduleKey(userId: string, scheduleId: string): string {
  return `${REPORT_SCHEDULE_ID_PREFIX}${userId}:${scheduleId}`;
}

/** The user's schedules on this device. */
export const listReportSchedules = defineQuery({
  permission: 'reports.view',
  run: ({ db, user }) => listLocalValues(db, getScheduleKey(user.id, ''), reportScheduleSchema),
});

/** The first report covers the period that contains today. */
export const createReportSchedule = defineCommand({
  permission: 'reports.view',
  inputSchema: scheduleInputSchema,
  async run(context, rule): Promise<ReportSchedule> {
    const { db, user, platform } = context;
    requireReportAccess(user, rule.name);
    const id = `${rule.name}:${rule.frequency}`;
    const key = getScheduleKey(user.id, id);
    if (await findLocalValue(db, key, reportScheduleSchema))
      throw new BusinessRuleError('reportAlreadyScheduled', {}, 'frequency');
    const schedule = { ...rule, id, userId: user.id, nextRunDate: getNextRunDate(rule, getToday(platform.clock)) };
    await saveLocalValue(context, key, schedule);
    return schedule;
  },
});

/** The schedule's saved reports stay in the inbox. */
export const deleteReportSchedule = defineCommand({
  permission: 'reports.view',
  inputSchema: idSchema,
  run: (context, scheduleId) => removeLocalValue(context, getScheduleKey(context.user.id, scheduleId)),
});

const getReportSnapshot = defineQuery({ permission: 'reports.view', usesSnapshot: true, run: loadReport });

/** Saves `schedule.nextRunDate` and `report` in one transaction. Does nothing if the schedule was deleted meanwhile. */
function saveScheduleRun(shop: Shop, user: User, schedule: ReportSchedule, report?: Report): Promise<void> {
  const key = getScheduleKey(user.id, schedule.id);
  return runWrite(shop, async (context) => {
    if (!(await findLocalValue(context.db, key, reportScheduleSchema))) return;
    await saveLocalValue(context, key, schedule);
    if (report) await addToInbox({ ...context, user }, schedule.id, report);
  });
}

async function runSchedule(shop: Shop, schedule: ReportSchedule, language: ReportLanguage): Promise<number> {
  const user = await findMasterRecord(shop.database.reader, 'user', schedule.userId);
  if (!user || !canViewReport(user, schedule.name)) return 0;

  const today = getToday(shop.platform.clock);
  const upcomingRunDate = getNextRunDate(schedule, today);
  // A device date that was too far ahead would otherwise suspend the schedule until that date.
  if (schedule.nextRunDate > upcomingRunDate)
    await saveScheduleRun(shop, user, { ...schedule, nextRunDate: upcomingRunDate });

  const periods = listDuePeriods(schedule, today);
  for (const range of periods) {
    const report = await getReportSnapshot({ ...shop, userId: user.id }, { name: schedule.name, range, language });
    const nextRunDate = getNextRunDate(schedule, addCalendarDays(range.to, 1));
    await saveScheduleRun(shop, user, { ...schedule, nextRunDate }, report);
  }
  return periods.length;
}

/** Saves every due report, built with the permissions of the user who scheduled it. Returns how many it saved. */
export async function runReportSchedules(shop: Shop, language: ReportLanguage): Promise<number> {
  let savedCount = 0;
  for (const schedule of await listLocalValues(shop.database.reader, REPORT_SCHEDULE_ID_PREFIX, reportScheduleSchema)) {
    savedCount += await runSchedule(shop, schedule, language);
  }
  return savedCount;
}
