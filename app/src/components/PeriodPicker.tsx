import type { DateRange } from '@retail/core/domain';
import { PERIOD_PRESETS, type PeriodPreset } from '@retail/core/domain/periods';
import { difference, isEqual } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePresetRanges } from '../hooks/usePresetRanges';
import { ChipGroup } from './Chip';
import { Column } from './Layout';
import { PeriodSheet } from './PeriodSheet';
import { Text } from './Text';

const CHIP_PRESETS: readonly PeriodPreset[] = ['all', 'today', 'thisMonth', 'thisYear'];
const SHEET_PRESETS = difference(PERIOD_PRESETS, CHIP_PRESETS);

interface PeriodPickerProps {
  /** `useInitialRange` supplies an initial value. */
  value: DateRange;
  onChange: (range: DateRange) => void;
  /** Adds a chip for `ALL_DATES`. */
  allowsAllDates?: boolean;
  /** Replaces the label of this month's chip. */
  monthLabel?: string;
}

export function PeriodPicker({ value, onChange, allowsAllDates, monthLabel }: PeriodPickerProps): ReactElement {
  const { t } = useTranslation('documents', { keyPrefix: 'periods' });
  const ranges = usePresetRanges();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const presets = CHIP_PRESETS.filter((preset) => allowsAllDates || preset !== 'all');
  const selectedPreset = presets.find((preset) => isEqual(ranges[preset], value));

  return (
    <Column>
      <ChipGroup
        scrolls
        options={[...presets, 'custom' as const].map((option) => ({
          value: option,
          label: option === 'thisMonth' && monthLabel ? monthLabel : t(option),
        }))}
        value={selectedPreset ?? 'custom'}
        onChange={(option) => (option === 'custom' ? setIsSheetOpen(true) : onChange(ranges[option]))}
      />
      {!selectedPreset && (
        <Text variant="caption" color="secondaryText">
          {t('range', { from: value.from, to: value.to })}
        </Text>
      )}
      {isSheetOpen && (
        <PeriodSheet
          presets={SHEET_PRESETS}
          value={value}
          onSelect={onChange}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </Column>
  );
}
