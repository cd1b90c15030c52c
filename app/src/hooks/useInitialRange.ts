import type { DateRange } from '@retail/core/domain';
import type { PeriodPreset } from '@retail/core/domain/periods';
import { createContext, use } from 'react';
import { usePresetRanges } from './usePresetRanges';

/** The fiscal year whose archive is open. */
export const ArchivedYearContext = createContext<DateRange | null>(null);

/** The period on which a screen opens: that of `preset`, or in a year's archive that year. */
export function useInitialRange(preset: PeriodPreset): DateRange {
  const presetRanges = usePresetRanges();
  return use(ArchivedYearContext) ?? presetRanges[preset];
}
