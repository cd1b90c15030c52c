import { REPORT_LANGUAGES } from '@retail/core/domain/reports';
import { runReportSchedules } from '@retail/core/services/reports';
import { z } from 'zod';
import type { BackgroundJob, JobContext } from '../../platform/backgroundJob';

async function saveScheduledReports({ session, platform, i18n }: JobContext): Promise<void> {
  const savedCount = await runReportSchedules(session, z.enum(REPORT_LANGUAGES).parse(i18n.language));
  if (savedCount === 0) return;
  // A notification is readable on a locked phone, so it contains no amounts.
  await platform.notifications.showNotification({
    id: 'scheduledReports',
    title: i18n.t('reports:schedules.notificationTitle'),
    body: i18n.t('reports:schedules.notificationBody'),
    channel: { id: 'scheduledReports', name: i18n.t('reports:schedules.title') },
  });
}

export const reportsJobs: BackgroundJob[] = [saveScheduledReports];
