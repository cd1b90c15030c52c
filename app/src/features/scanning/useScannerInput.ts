import { use, useEffect, useRef, useState } from 'react';
import { TextInput } from 'react-native';
import type { TextInputHandle, TextInputProps } from '../../components/TextInput';
import { ScreenVisibilityContext } from '../../hooks/useServiceQuery';

const FOCUS_CHECK_INTERVAL_MS = 300;

interface ScannerInput {
  inputProps: TextInputProps & { value: string; onChangeText: (text: string) => void };
  /** Clears the input and returns its latest text, which React may not have rendered when a scanner's Enter arrives. */
  takeText: () => string;
  /** Puts taken text back, unless more has been typed since. */
  restoreText: (text: string) => void;
  clearText: () => void;
}

/**
 * The state of a text input that a keyboard scanner also types into. It takes the focus while `isEnabled`, and opens
 * the soft keyboard only when it is touched.
 */
export function useScannerInput(isEnabled: boolean): ScannerInput {
  const inputRef = useRef<TextInputHandle>(null);
  const takesFocus = use(ScreenVisibilityContext) && isEnabled;
  const [value, setValue] = useState('');
  const [isTouched, setIsTouched] = useState(false);
  const nativeText = useRef('');
  // React Native drops a new value when more keys arrived in the meantime, so cleared text can precede the next scan.
  const clearedPrefix = useRef('');

  useEffect(() => {
    if (!takesFocus) return;
    const input = inputRef.current;
    input?.focus();
    // No event reports that a dialog or an unmounted field has left the focus on no input.
    const timer = setInterval(() => {
      if (!TextInput.State.currentlyFocusedInput()) input?.focus();
    }, FOCUS_CHECK_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      input?.blur();
    };
  }, [takesFocus]);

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
