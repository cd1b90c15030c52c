import { isolateLeftToRight } from '@retail/common/text';
import { isEqual } from 'es-toolkit';
import type { DateRange, IsoDate } from '../../domain';
import { getFiscalYearRange, getMonthRange } from '../../domain/periods';
import { REPORT_CATALOG, type Report } from '../../domain/reports';
import { getTranslator, type ReportTranslator } from '../i18n';

function getMonthNumber(date: IsoDate): number {
  return Number(date.slice(5, 7));
}

/** The name of a whole month or year, and otherwise undefined. */
function findPeriodName(range: DateRange, monthNames: readonly string[]): string | undefined {
  const monthNumber = getMonthNumber(range.from);
  if (isEqual(range, getMonthRange(range.from))) return monthNames[monthNumber - 1];
  return isEqual(range, getFiscalYearRange(range.from, monthNumber)) ? range.from.slice(0, 4) : undefined;
}

/** `Dec`, `2027`, or the first day and its month as `8/1`. */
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

/** `December 2027` */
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
