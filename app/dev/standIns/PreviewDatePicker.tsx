import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../src/components/Button';
import { Sheet } from '../../src/components/Sheet';
import type { DatePickerProps } from '../../src/platform/datePicker';

export function PreviewDatePicker({ title, initialDate, onSelect, onDismiss }: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const [date, setDate] = useState(initialDate);
  return (
    <Sheet
      title={title}
      onDismiss={onDismiss}
      footer={<Button label={t('done')} disabled={date === ''} onPress={() => onSelect(date)} />}
    >
      <input
        type="date"
        aria-label="Simulated date picker"
        defaultValue={initialDate}
        onChange={(event) => setDate(event.target.value)}
        style={{ fontSize: 20, padding: 12 }}
      />
    </Sheet>
  );
}
