import { getToday, parseDateText, parseExpiryText, type IsoDate } from '@retail/core/domain';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { usePlatform } from '../../hooks/usePlatform';
import { DatePicker } from '../DatePicker';
import { IconButton } from '../IconButton';
import type { FieldProps } from './fieldRegistry';
import { TextField } from './TextField';

/** On each platform, the keypad that has digits, a slash and a hyphen. */
const DATE_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'phone-pad';

interface ParsedDateFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  placeholder: string;
  parseText: (text: string) => IsoDate | null;
}

/** On blur, the text is replaced by the parsed date as `YYYY-MM-DD`. */
function ParsedDateField<Values extends FieldValues>({
  parseText,
  ...props
}: ParsedDateFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const { field } = useController({ control: props.control, name: props.name });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const date = typeof field.value === 'string' ? parseText(field.value) : null;

  return (
    <>
      <TextField
        {...props}
        keyboardType={DATE_KEYBOARD_TYPE}
        onBlur={() => date && field.onChange(date)}
        trailing={
          <IconButton
            icon="calendar-blank-outline"
            color="secondaryText"
            label={t('pickDate', { label: props.label })}
            onPress={() => setIsPickerOpen(true)}
          />
        }
      />
      {isPickerOpen && (
        <DatePicker
          title={props.label}
          initialDate={date ?? getToday(clock)}
          onDismiss={() => setIsPickerOpen(false)}
          onSelect={(selectedDate) => {
            setIsPickerOpen(false);
            field.onChange(selectedDate);
          }}
        />
      )}
    </>
  );
}

/** A date that is typed or picked. */
export function DateField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  return <ParsedDateField {...props} placeholder={t('datePlaceholder')} parseText={parseDateText} />;
}

/** An expiry date that is picked, or typed as the pack prints it. */
export function ExpiryDateField<Values extends FieldValues>(props: Omit<FieldProps<Values>, 'label'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ParsedDateField
      {...props}
      label={t('expiryDate')}
      placeholder={t('expiryPlaceholder')}
      parseText={parseExpiryText}
    />
  );
}
