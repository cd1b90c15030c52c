import { use, useEffect, useRef, useState } from 'react';
import { Platform, TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import type { TextInputHandle, TextInputProps } from '../../components/TextInput';
import { ScreenVisibilityContext } from '../../hooks/useServiceQuery';

const FOCUS_CHECK_INTERVAL_MS = 150;
/** Android applies a changed prop in the next frame. */
const PROP_UPDATE_DELAY_MS = 100;

interface ScannerInput {
  inputProps: TextInputProps & { value: string; onChangeText: (text: string) => void };
  /** Clears the input and returns its latest text, which React may not have rendered when a scanner's Enter arrives. */
  takeText: () => string;
  /** Undoes `takeText`, unless more has been typed since. */
  restoreText: (text: string) => void;
  clearText: () => void;
}

/**
 * The state of a text input that a keyboard scanner also types into. It takes the focus when it becomes `isActive`,
 * and whenever no other input has it, so a scan behind a sheet arrives too. Only a touch opens the soft keyboard.
 */
export function useScannerInput(isActive: boolean): ScannerInput {
  const inputRef = useRef<TextInputHandle>(null);
  const isScreenVisible = use(ScreenVisibilityContext);
  const [value, setValue] = useState('');
  const [isTouched, setIsTouched] = useState(false);
  const nativeText = useRef('');
  // The text that `takeText` cleared. React Native ignores a new `value` if more keys have arrived, so the native text
  // can still start with it.
  const clearedPrefix = useRef('');

  useEffect(() => {
    if (isScreenVisible && isActive) inputRef.current?.focus();
  }, [isScreenVisible, isActive]);

  useEffect(() => {
    if (isTouched && !isActive) inputRef.current?.blur();
  }, [isTouched, isActive]);

  useEffect(() => {
    if (!isTouched || Platform.OS !== 'android') return;
    // The touch can end before `showSoftInputOnFocus` reaches the native view, and `focus()` ignores a focused input.
    const timer = setTimeout(() => {
      if (inputRef.current?.isFocused()) KeyboardController.setFocusTo('current');
    }, PROP_UPDATE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isTouched]);

  useEffect(() => {
    if (!isScreenVisible) return;
    const input = inputRef.current;
    let unfocusedCheckCount = 0;
    // No event reports that a dialog or an unmounted field has left the focus on no input. One check is not enough,
    // because React Native learns of a field's `autoFocus` only from a later native event.
    const timer = setInterval(() => {
      unfocusedCheckCount = TextInput.State.currentlyFocusedInput() ? 0 : unfocusedCheckCount + 1;
      if (unfocusedCheckCount > 1) input?.focus();
    }, FOCUS_CHECK_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      input?.blur();
    };
  }, [isScreenVisible]);

  function getText(): string {
    return nativeText.current.slice(clearedPrefix.current.length);
  }

  function changeText(text: string): void {
    if (text === clearedPrefix.current || !text.startsWith(clearedPrefix.current)) clearedPrefix.current = '';
    nativeText.current = text;
    setValue(getText());
  }

  function takeText(): string {
    const text = getText();
    clearedPrefix.current = nativeText.current;
    setValue('');
    return text;
  }

  function restoreText(text: string): void {
    if (getText() !== '') return;
    clearedPrefix.current = '';
    changeText(text);
  }

  return {
    takeText,
    restoreText,
    clearText: () => changeText(''),
    inputProps: {
      ref: inputRef,
      value,
      onChangeText: changeText,
      submitBehavior: 'submit',
      showSoftInputOnFocus: isTouched,
      onPressIn: () => setIsTouched(true),
      onBlur: () => setIsTouched(false),
    },
  };
}
