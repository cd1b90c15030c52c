import { isolateLeftToRight } from '@retail/common/text';
import { isEqual } from 'es-toolkit';
import type { DateRange, IsoDate } from '../../domain';
import { getFiscalYearRange, getMonthRange } from '../../domain/periods';
import { REPORT_CATALOG, type Report } from '../../domain/reports';
import { getTranslator, type ReportTranslator } from '../i18n';

function getMonthNumber(date: IsoDate): number {
  return Number(date.slice(5, 7));
}

/** Returns the month's name or the year's number if `range` is exactly one month or fiscal year. */
function findPeriodName(range: DateRange, monthNames: readonly string[]): string | undefined {
  const monthNumber = getMonthNumber(range.from);
  if (isEqual(range, getMonthRange(range.from))) return monthNames[monthNumber - 1];
  return isEqual(range, getFiscalYearRange(range.from, monthNumber)) ? range.from.slice(0, 4) : undefined;
}

/** Returns `Dec` for a month, `2027` for a year, and otherwise the day and month of `range.from`, as in `8/1`. */
export function formatChartLabel(t: ReportTranslator, range: DateRange): string {
  return (
    findPeriodName(range, t('shortMonths', { returnObjects: true })) ??
    `${Number(range.from.slice(8))}/${getMonthNumber(range.from)}`
  );
}

export function formatPreviousPeriod(t: ReportTranslator, range: DateRange): string {
  return (
    findPeriodName(range, t('months', { returnObjects: true })) ??
    t(range.from === range.to ? 'previousPeriods.day' : 'previousPeriods.other')
  );
}

/** Returns text such as `December 2027`. */
export function formatMonth(t: ReportTranslator, date: IsoDate): string {
  return `${t('months', { returnObjects: true })[getMonthNumber(date) - 1]} ${date.slice(0, 4)}`;
}

/** The dates that a report covers. Each is isolated, so that it keeps its order inside Arabic text. */
export function formatReportDates({ name, language, range }: Pick<Report, 'name' | 'language' | 'range'>): string {
  const { from, to } = range;
  const t = getTranslator(language, 'reportText');
  if (REPORT_CATALOG[name].dateMode !== 'period') return t('asOf', { date: to });
  return from === to ? isolateLeftToRight(to) : t('period', { from, to });
}
