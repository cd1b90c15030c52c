import { isolateLeftToRight } from '@retail/common/text';
import { isEqual } from 'es-toolkit';
import type { DateRange, IsoDate } from '../../domain';
import { getFiscalYearRange, getMonthRange } from '../../domain/periods';
import { REPORT_CATALOG, type Report, type ReportLanguage } from '../../domain/reports';
import { ARABIC_LABELS } from './labels/ar';
import { ENGLISH_LABELS, type ReportLabels } from './labels/en';

export type { ReportLabels };

export const REPORT_LABELS: Record<ReportLanguage, ReportLabels> = { ar: ARABIC_LABELS, en: ENGLISH_LABELS };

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
export function formatChartLabel(labels: ReportLabels, range: DateRange): string {
  return findPeriodName(range, labels.shortMonths) ?? `${Number(range.from.slice(8))}/${getMonthNumber(range.from)}`;
}

export function formatPreviousPeriod(labels: ReportLabels, range: DateRange): string {
  return findPeriodName(range, labels.months) ?? labels.previousPeriods[range.from === range.to ? 'day' : 'other'];
}

/** `December 2027` */
export function formatMonth(labels: ReportLabels, date: IsoDate): string {
  return `${labels.months[getMonthNumber(date) - 1]} ${date.slice(0, 4)}`;
}

/** The dates that a report covers. Each is isolated, so that it keeps its order inside Arabic text. */
export function formatReportDates({ name, language, range }: Pick<Report, 'name' | 'language' | 'range'>): string {
  const [from, to] = [isolateLeftToRight(range.from), isolateLeftToRight(range.to)];
  if (REPORT_CATALOG[name].dateMode !== 'period') return REPORT_LABELS[language].formatAsOf(to);
  return from === to ? to : REPORT_LABELS[language].formatPeriod(from, to);
}
