import { z } from 'zod';
import type { ProgressListener } from '../../database';
import { allowBlank, BusinessRuleError, dateField, dateSchema, getToday, type IsoDate } from '../../domain';
import type { PeriodLock, PeriodLockChange } from '../../domain/periods';
import { requireBackupPermission } from '../backup';
import {
  defineCommand,
  getPeriodLock,
  getShopSettings,
  saveMasterRecord,
  writeAuditEvent,
  writeDocument,
  type CommandContext,
  type Session,
} from '../framework';
import { loadFiscalYears } from './fiscalYearQueries';
import { writeYearArchive } from './yearArchives';

async function updatePeriodLock(
  context: CommandContext,
  change: PeriodLockChange,
  dates: Partial<PeriodLock>,
): Promise<void> {
  await writeDocument(context, 'periodLock', { ...(await getPeriodLock(context.db)), ...dates, change });
}

/** The first step of `closeFiscalYear`. It posts no journal lines: balances are sums over all years. */
export const lockFiscalYear = defineCommand({
  permission: 'fiscalYears.manage',
  inputSchema: dateSchema,
  async run(context, endDate) {
    const year = (await loadFiscalYears(context)).find(({ to }) => to === endDate);
    if (!year?.isClosable) throw new BusinessRuleError('yearNotClosable');
    await updatePeriodLock(context, 'closeYear', { closedThrough: endDate });
    await writeAuditEvent(context, { event: 'yearClose', subject: year.name, details: {} });
    return year;
  },
});

/**
 * Locks the year that ends on `endDate`, then archives it, so that the archive has its final balances. If the second
 * step fails, the year stays closed and `writeYearArchive` repeats that step.
 */
export async function closeFiscalYear(
  session: Session,
  endDate: IsoDate,
  onProgress?: ProgressListener,
): Promise<void> {
  await requireBackupPermission(session);
  await writeYearArchive(session, await lockFiscalYear(session, endDate), onProgress);
}

export const reopenFiscalYear = defineCommand({
  permission: 'fiscalYears.manage',
  inputSchema: dateSchema,
  async run(context, endDate) {
    const [year, previousYear] = (await loadFiscalYears(context)).filter(({ status }) => status === 'closed');
    if (year?.to !== endDate) throw new BusinessRuleError('yearNotReopenable');
    await updatePeriodLock(context, 'reopenYear', { closedThrough: previousYear?.to ?? null });
    await writeAuditEvent(context, { event: 'yearReopen', subject: year.name, details: {} });
  },
});

/** A blank `lockDate` removes the lock. */
export const saveLockDate = defineCommand({
  permission: 'fiscalYears.manage',
  inputSchema: z.object({ lockDate: allowBlank(dateField) }),
  loadCurrentInput: ({ db }) => getPeriodLock(db),
  async run(context, { lockDate }) {
    if (lockDate === (await getPeriodLock(context.db)).lockDate) return;
    if (lockDate !== null && lockDate >= getToday(context.platform.clock))
      throw new BusinessRuleError('lockDateNotPast', {}, 'lockDate');
    await updatePeriodLock(context, 'setLockDate', { lockDate });
    await writeAuditEvent(context, { event: 'lockDateChange', subject: lockDate ?? '', details: {} });
  },
});

export const saveFiscalYearStart = defineCommand({
  permission: 'fiscalYears.manage',
  inputSchema: z.int().min(1).max(12),
  async run(context, fiscalYearStartMonth) {
    if ((await getPeriodLock(context.db)).closedThrough !== null) throw new BusinessRuleError('yearStartFixed');
    const settings = await getShopSettings(context.db);
    const oldValue = settings.fiscalYearStartMonth;
    if (fiscalYearStartMonth === oldValue) return;
    await saveMasterRecord(context, 'shopSettings', { ...settings, fiscalYearStartMonth });
    const details = { field: 'fiscalYearStartMonth', oldValue, newValue: fiscalYearStartMonth } as const;
    await writeAuditEvent(context, { event: 'settingsChange', subject: '', details });
  },
});
