import { fromIsoDate, type DateRange } from '@retail/core/domain';
import type { ReportDateMode } from '@retail/core/domain/reports';
import { getTranslator } from '@retail/core/formats/i18n';
import { uniqBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../components/Chip';
import { DatePicker } from '../../components/DatePicker';
import { Column } from '../../components/Layout';
import { PeriodPicker } from '../../components/PeriodPicker';
import { Text } from '../../components/Text';
import { usePreferences } from '../../hooks/usePreferences';
import { usePresetRanges } from '../../hooks/usePresetRanges';

const BALANCE_PRESETS = ['today', 'lastMonth', 'lastYear'] as const;

interface RangeProps {
  value: DateRange;
  onChange: (range: DateRange) => void;
}

function BalanceDatePicker({ value, onChange }: RangeProps): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const ranges = usePresetRanges();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // In the first month of a fiscal year, last month and last year end on the same day.
  const presets = uniqBy(BALANCE_PRESETS, (preset) => ranges[preset].to);
  const selectedPreset = presets.find((preset) => ranges[preset].to === value.to);
  return (
    <Column>
      <ChipGroup
        scrolls
        options={[...presets, 'other' as const].map((option) => ({
          value: option,
          label: t(`balanceDates.${option}`),
        }))}
        value={selectedPreset ?? 'other'}
        onChange={(option) => (option === 'other' ? setIsPickerOpen(true) : onChange(ranges[option]))}
      />
      {selectedPreset !== 'today' && (
        <Text variant="caption" color="secondaryText">
          {t('asOf', { date: value.to })}
        </Text>
      )}
      {isPickerOpen && (
        <DatePicker
          title={t('common:date')}
          initialDate={value.to}
          onDismiss={() => setIsPickerOpen(false)}
          onSelect={(date) => {
            setIsPickerOpen(false);
            onChange({ from: date, to: date });
          }}
        />
      )}
    </Column>
  );
}

export function ReportDatePicker({
  dateMode,
  ...props
}: RangeProps & { dateMode: ReportDateMode }): ReactElement | null {
  const t = getTranslator(usePreferences().language, 'reportText');
  const months = t('months', { returnObjects: true });
  const { thisMonth } = usePresetRanges();
  if (dateMode === 'current') return null;
  if (dateMode === 'asOf') return <BalanceDatePicker {...props} />;
  return <PeriodPicker {...props} monthLabel={months[fromIsoDate(thisMonth.from).getMonth()]} />;
}
