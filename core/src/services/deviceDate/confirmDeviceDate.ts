import { z } from 'zod';
import { BusinessRuleError, dateSchema, SHOP_SETTINGS_ID, type IsoDate, type User } from '../../domain';
import {
  assessDeviceDate,
  defineCommand,
  findMasterRecord,
  requirePermission,
  runWrite,
  writeAuditEvent,
  type Shop,
  type WriteContext,
} from '../framework';
import { acceptToday } from './acceptToday';

/** `date` is the one that `user` was shown. A device that has no shop yet has no user. */
export async function acceptDeviceDate(context: WriteContext, date: IsoDate, user: User | null): Promise<void> {
  const { trusted, problem } = await assessDeviceDate(context);
  if (!problem) return;
  const { today, reference, confirmer } = problem;
  if (!reference || today !== date) throw new BusinessRuleError('deviceDateImplausible', { today });
  if (user && confirmer === 'owner') requirePermission(user, 'deviceDate.confirm');
  await acceptToday(context, { isConfirmed: true });
  if (!user) return;
  const details = { previousDate: trusted?.date ?? reference.date };
  await writeAuditEvent({ ...context, user }, { event: 'dateConfirmation', subject: today, details });
}

/** Lets the device write again on a date that it finds implausible. */
export const confirmDeviceDate = defineCommand({
  permission: 'anyUser',
  inputSchema: z.object({ date: dateSchema }),
  run: (context, { date }) => acceptDeviceDate(context, date, context.user),
});

export function confirmFirstRunDate(shop: Shop, date: IsoDate): Promise<void> {
  return runWrite(shop, async (context) => {
    if (await findMasterRecord(context.db, 'shopSettings', SHOP_SETTINGS_ID))
      throw new BusinessRuleError('shopAlreadySetUp');
    await acceptDeviceDate(context, date, null);
  });
}
