import DateTimePicker from '@react-native-community/datetimepicker';
import { fromIsoDate, toIsoDate } from '@retail/core/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Button } from '../components/Button';
import { Sheet } from '../components/Sheet';
import type { DatePickerProps } from '../platform/datePicker';

/** Android's picker is a dialog with its own buttons. iOS's is a view, which is shown in a sheet. */
export function NativeDatePicker({ title, initialDate, onSelect, onDismiss }: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const [date, setDate] = useState(() => fromIsoDate(initialDate));

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        value={date}
        onValueChange={(_, selected) => onSelect(toIsoDate(selected))}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <Sheet
      title={title}
      onDismiss={onDismiss}
      footer={<Button label={t('done')} onPress={() => onSelect(toIsoDate(date))} />}
    >
      <DateTimePicker
        value={date}
        display="inline"
        accentColor={theme.colors.primary}
        themeVariant={theme.dark ? 'dark' : 'light'}
        onValueChange={(_, selected) => setDate(selected)}
      />
    </Sheet>
  );
}
