import { fromIsoDate, type DateRange } from '@retail/core/domain';
import type { ReportDateMode } from '@retail/core/domain/reports';
import { REPORT_LABELS } from '@retail/core/formats/reports';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { Row } from '../../components/Layout';
import { PeriodPicker } from '../../components/PeriodPicker';
import { usePreferences } from '../../hooks/usePreferences';
import { usePresetRanges } from '../../hooks/usePresetRanges';
import { useLock } from '../../hooks/useSession';
import { usePlatform } from '../../platform/appPlatform';

interface RangeProps {
  value: DateRange;
  onChange: (range: DateRange) => void;
}

function BalanceDatePicker({ value, onChange }: RangeProps): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const { DatePicker } = usePlatform();
  const { isLocked } = useLock();
  const { today } = usePresetRanges();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isToday = value.to === today.to;
  return (
    <Row>
      <Chip label={t('common:today')} isSelected={isToday} onPress={() => onChange(today)} />
      <Chip
        icon="calendar-outline"
        label={isToday ? t('otherDate') : t('asOf', { date: value.to })}
        isSelected={!isToday}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && !isLocked && (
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
    </Row>
  );
}

export function ReportDatePicker({
  dateMode,
  ...props
}: RangeProps & { dateMode: ReportDateMode }): ReactElement | null {
  const { months } = REPORT_LABELS[usePreferences().language];
  const { thisMonth } = usePresetRanges();
  if (dateMode === 'current') return null;
  if (dateMode === 'asOf') return <BalanceDatePicker {...props} />;
  return <PeriodPicker {...props} monthLabel={months[fromIsoDate(thisMonth.from).getMonth()]} />;
}
