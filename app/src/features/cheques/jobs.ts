import { isChequeReminderDue, recordChequeReminder } from '@retail/core/services/cheques';
import type { BackgroundJob, JobContext } from '../../platform/backgroundJob';

/** A notification is readable on a locked phone, so it holds no name, count or amount. */
async function showChequeReminder({ session, platform, i18n }: JobContext): Promise<void> {
  if (!(await isChequeReminderDue(session))) return;
  await platform.notifications.showNotification({
    id: 'dueCheques',
    title: i18n.t('cheques:reminder.title'),
    body: i18n.t('cheques:reminder.body'),
    channel: { id: 'cheques', name: i18n.t('cheques:reminder.channel') },
  });
  await recordChequeReminder(session, undefined);
}

export const chequesJobs: BackgroundJob[] = [showChequeReminder];
