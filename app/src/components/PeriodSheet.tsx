import type { DateRange } from '@retail/core/domain';
import { dateRangeField, type PeriodPreset } from '@retail/core/domain/periods';
import { parseInput } from '@retail/core/services/framework';
import { isEqual } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePresetRanges } from '../hooks/usePresetRanges';
import { Button } from './Button';
import { ChipGroup } from './Chip';
import { DateField } from './form/DateField';
import { useCommandForm } from './form/useCommandForm';
import { Sheet } from './Sheet';

interface PeriodSheetProps {
  presets: readonly PeriodPreset[];
  value: DateRange;
  /** Called after `onDismiss`. */
  onSelect: (range: DateRange) => void;
  onDismiss: () => void;
}

/** Picks one of `presets`, or any two dates. */
export function PeriodSheet({ presets, value, onSelect, onDismiss }: PeriodSheetProps): ReactElement {
  const { t } = useTranslation('documents', { keyPrefix: 'periods' });
  const ranges = usePresetRanges();

  function selectRange(range: DateRange): void {
    onDismiss();
    onSelect(range);
  }

  const { control, submitForm } = useCommandForm(
    async (_session, input: DateRange) => parseInput(dateRangeField, input),
    {
      defaultValues: isEqual(value, ranges.all) ? ranges.thisMonth : value,
      onSuccess: selectRange,
    },
  );

  return (
    <Sheet title={t('title')} onDismiss={onDismiss} footer={<Button label={t('apply')} onPress={submitForm} />}>
      <ChipGroup
        options={presets.map((preset) => ({ value: preset, label: t(preset) }))}
        value={presets.find((preset) => isEqual(ranges[preset], value))}
        onChange={(preset) => selectRange(ranges[preset])}
      />
      <DateField control={control} name="from" label={t('from')} />
      <DateField control={control} name="to" label={t('to')} />
    </Sheet>
  );
}
