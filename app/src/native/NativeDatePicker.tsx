import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fromIsoDate, toIsoDate } from '@retail/core/domain';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Button } from '../components/Button';
import { Sheet } from '../components/Sheet';
import type { DatePickerProps } from '../platform/datePicker';

/** The library's component reopens the dialog whenever a callback changes, which discards the user's selection. */
function AndroidDatePicker({ initialDate, onSelect, onDismiss }: DatePickerProps): null {
  const selectDate = useEffectEvent(onSelect);
  const dismissPicker = useEffectEvent(onDismiss);
  useEffect(() => {
    DateTimePickerAndroid.open({
      value: fromIsoDate(initialDate),
      onValueChange: (_, date) => selectDate(toIsoDate(date)),
      onDismiss: () => dismissPicker(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [initialDate]);
  return null;
}

function IosDatePicker({ title, initialDate, onSelect, onDismiss }: DatePickerProps): ReactElement {
  const { t, i18n } = useTranslation();
  const theme = useTheme();
  const [date, setDate] = useState(() => fromIsoDate(initialDate));
  return (
    <Sheet
      title={title}
      onDismiss={onDismiss}
      footer={<Button label={t('done')} onPress={() => onSelect(toIsoDate(date))} />}
    >
      <DateTimePicker
        value={date}
        display="inline"
        // The phone's own locale may use another language or the Hijri calendar.
        locale={`${i18n.language}@calendar=gregorian;numbers=latn`}
        accentColor={theme.colors.primary}
        themeVariant={theme.dark ? 'dark' : 'light'}
        style={{ alignSelf: 'center' }}
        onValueChange={(_, selected) => setDate(selected)}
      />
    </Sheet>
  );
}

/** Android's picker is a dialog with its own buttons. iOS's is a view, which is shown in a sheet. */
export function NativeDatePicker(props: DatePickerProps): ReactElement {
  return Platform.OS === 'android' ? <AndroidDatePicker {...props} /> : <IosDatePicker {...props} />;
}
