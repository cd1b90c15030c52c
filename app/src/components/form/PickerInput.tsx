import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { useInputBoxStyle } from '../TextInput';
import { Touchable } from '../Touchable';
import { FieldFrame } from './FieldFrame';

interface PickerInputProps {
  label: string;
  valueText: string | undefined;
  placeholder?: string;
  hint?: string;
  error?: string;
  onPress: () => void;
}

/** A field that shows its value and opens a sheet to change it. */
export function PickerInput({ label, valueText, placeholder, hint, error, onPress }: PickerInputProps): ReactElement {
  const { t } = useTranslation();
  const boxStyle = useInputBoxStyle(error ? 'error' : 'outline');
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Touchable
        aria-label={label}
        aria-valuetext={valueText}
        style={[boxStyle, { paddingEnd: SPACING.md, paddingVertical: SPACING.xs }]}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
      >
        <Text color={valueText ? 'text' : 'secondaryText'} numberOfLines={2} grow>
          {valueText ?? placeholder ?? t('choose')}
        </Text>
        <Icon name="chevron-down" color="secondaryText" size={22} />
      </Touchable>
    </FieldFrame>
  );
}
