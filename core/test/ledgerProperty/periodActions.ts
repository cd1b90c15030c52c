import fc from 'fast-check';
import { lockFiscalYear, reopenFiscalYear, saveFiscalYearStart, saveLockDate } from '../../src/services/fiscalYears';
import { getPeriodLock } from '../../src/services/framework';
import { defineAction } from './ledgerAction';

// With years that start in April, the scenario's earliest business date is the last day of an ended year.
const START_MONTH = 4;
const YEAR_END_DATE = '2027-03-31';

export const periodActions = [
  defineAction('closeOrReopenYear', {}, async ({ session }) => {
    if ((await getPeriodLock(session.database.reader)).closedThrough) return reopenFiscalYear(session, YEAR_END_DATE);
    await saveFiscalYearStart(session, START_MONTH);
    return lockFiscalYear(session, YEAR_END_DATE);
  }),
  defineAction('saveLockDate', { lockDate: fc.constantFrom(null, null, '2027-04-10') }, ({ session }, input) =>
    saveLockDate(session, input),
  ),
];
