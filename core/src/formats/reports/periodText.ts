import { isolateLeftToRight } from '@retail/common/text';
import { isEqual } from 'es-toolkit';
import type { DateRange, IsoDate } from '../../domain';
import { getFiscalYearRange, getMonthRange, getQuarterRange } from '../../domain/periods';
import { REPORT_CATALOG, type Report } from '../../domain/reports';
import { getTranslator, type ReportTranslator } from '../i18n';

function getMonthNumber(date: IsoDate): number {
  return Number(date.slice(5, 7));
}

/** Returns the number of the calendar quarter that `range` is exactly, if any. */
function findQuarterNumber(range: DateRange): number | undefined {
  return isEqual(range, getQuarterRange(range.from)) ? (getMonthNumber(range.from) + 2) / 3 : undefined;
}

function findMonthName(range: DateRange, monthNames: readonly string[]): string | undefined {
  return isEqual(range, getMonthRange(range.from)) ? monthNames[getMonthNumber(range.from) - 1] : undefined;
}

function getYear({ from }: DateRange): string {
  return from.slice(0, 4);
}

function isWholeYear(range: DateRange): boolean {
  return isEqual(range, getFiscalYearRange(range.from, getMonthNumber(range.from)));
}

/**
 * The `label` is `2027` for a year, `Q1` for a quarter, `Dec` for a month, and otherwise the first day, as in `8/1`. A
 * quarter has its year as `caption`, and so has a shorter period if `chartRanges` span more than one year.
 */
export function formatChartLabel(
  t: ReportTranslator,
  range: DateRange,
  chartRanges: readonly DateRange[],
): { label: string; caption?: string } {
  const year = getYear(range);
  if (isWholeYear(range)) return { label: year };
  const quarterNumber = findQuarterNumber(range);
  if (quarterNumber) return { label: t('quarter', { quarterNumber }), caption: year };
  const label =
    findMonthName(range, t('shortMonths', { returnObjects: true })) ??
    `${Number(range.from.slice(8))}/${getMonthNumber(range.from)}`;
  return chartRanges.every((chartRange) => getYear(chartRange) === year) ? { label } : { label, caption: year };
}

export function formatPreviousPeriod(t: ReportTranslator, range: DateRange): string {
  if (isWholeYear(range)) return getYear(range);
  const quarterNumber = findQuarterNumber(range);
  if (quarterNumber) return t('quarterOfYear', { quarterNumber, year: getYear(range) });
  return (
    findMonthName(range, t('months', { returnObjects: true })) ??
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
