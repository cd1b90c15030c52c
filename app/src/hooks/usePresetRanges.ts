import { getToday, type DateRange } from '@retail/core/domain';
import { getPresetRanges, type PeriodPreset } from '@retail/core/domain/periods';
import { useMemo } from 'react';
import { usePlatform } from './usePlatform';
import { useSessionState } from './useSession';

/** The range of each period preset, by today's date and the shop's fiscal year. */
export function usePresetRanges(): Record<PeriodPreset, DateRange> {
  const today = getToday(usePlatform().clock);
  const { fiscalYearStartMonth } = useSessionState().settings;
  return useMemo(() => getPresetRanges(today, fiscalYearStartMonth), [today, fiscalYearStartMonth]);
}
