import { use, useState, type ComponentRef, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput as NativeTextInput,
  View,
  type TextInputProps as NativeTextInputProps,
  type ViewStyle,
} from 'react-native';
import { usePreferences } from '../hooks/usePreferences';
import { LockContext } from '../hooks/useSession';
import { CORNER_RADIUS, FONT_FAMILIES, SPACING, type ColorName } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { CARD_PADDING } from './Card';

export type TextInputHandle = ComponentRef<typeof NativeTextInput>;

export interface TextInputProps extends Omit<NativeTextInputProps, 'style'> {
  ref?: Ref<TextInputHandle>;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasError?: boolean;
}

/** The outlined box of a text input, which pickers share. */
export function useInputBoxStyle(borderColor: ColorName): ViewStyle[] {
  const colors = useColors();
  return [styles.box, { backgroundColor: colors.surface, borderColor: colors[borderColor] }];
}

export function TextInput({
  leading,
  trailing,
  hasError,
  onChangeText,
  onFocus,
  onBlur,
  ...props
}: TextInputProps): ReactElement {
  const colors = useColors();
  const { direction } = usePreferences();
  const lockControls = use(LockContext);
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? 'primary' : 'outline';

  return (
    <View style={useInputBoxStyle(hasError ? 'error' : validBorderColor)}>
      {leading}
      <NativeTextInput
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.primary}
        {...props}
        // A hardware keyboard can move the focus to an input behind the lock screen.
        editable={!lockControls?.isLocked && props.editable}
        // Unlike in `Text`, `left` and `right` are not mirrored in a text input.
        style={[styles.input, { color: colors.text, textAlign: direction === 'rtl' ? 'right' : 'left' }]}
        onChangeText={(text) => {
          lockControls?.reportActivity();
          onChangeText?.(text);
        }}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingStart: CARD_PADDING,
    paddingEnd: SPACING.xs,
    borderRadius: CORNER_RADIUS,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: SPACING.sm,
    paddingHorizontal: 0,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
  },
});
