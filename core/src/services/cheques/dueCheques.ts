import { mapValues } from 'es-toolkit';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '../../database';
import { addCalendarDays, dateSchema, getToday, type IsoDate } from '../../domain';
import { CHEQUE_ACCOUNTS, type MoneyDirection } from '../../domain/debts';
import { defineCommand, defineQuery, findLocalValue, saveLocalValue } from '../framework';

const LAST_REMINDER_DATE_ID = 'lastChequeReminderDate';
const DUE_SOON_DAYS = 7;
const REMINDER_LEAD_DAYS = 1;

async function countChequesDueBy(db: Db, lastDate: IsoDate): Promise<Record<MoneyDirection, number>> {
  const rows = await db
    .selectFrom('account_balances')
    .innerJoin('document_cheques', 'documentId', 'subledgerId')
    .innerJoin('documents', 'documents.id', 'subledgerId')
    .select(({ fn }) => ['account', fn.countAll<number>().as('chequeCount')])
    .where('account', 'in', Object.values(CHEQUE_ACCOUNTS))
    .where('status', '=', sql.lit('effective'))
    .where('document_cheques.dueDate', '<=', lastDate)
    .groupBy('account')
    .execute();
  return mapValues(CHEQUE_ACCOUNTS, (account) => rows.find((row) => row.account === account)?.chequeCount ?? 0);
}

/** The outstanding cheques, received and issued, that are overdue or due within seven days. */
export const countChequesDueSoon = defineQuery({
  permission: 'cheques.manage',
  run: ({ db, platform }) => countChequesDueBy(db, addCalendarDays(getToday(platform.clock), DUE_SOON_DAYS)),
});

/** True if an outstanding cheque is due by tomorrow and `recordChequeReminder` has not run today. */
export const isChequeReminderDue = defineQuery({
  permission: 'cheques.manage',
  async run({ db, platform }): Promise<boolean> {
    const today = getToday(platform.clock);
    if ((await findLocalValue(db, LAST_REMINDER_DATE_ID, dateSchema)) === today) return false;
    const counts = await countChequesDueBy(db, addCalendarDays(today, REMINDER_LEAD_DAYS));
    return counts.in + counts.out > 0;
  },
});

export const recordChequeReminder = defineCommand({
  permission: 'cheques.manage',
  inputSchema: z.void(),
  run: (context) => saveLocalValue(context, LAST_REMINDER_DATE_ID, getToday(context.platform.clock)),
});
