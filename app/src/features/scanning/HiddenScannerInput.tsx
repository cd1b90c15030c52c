import { convertArabicKeys } from '@retail/core/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { TextInput } from '../../components/TextInput';
import { useScannerInput } from './useScannerInput';

interface HiddenScannerInputProps {
  onScan: (text: string) => void;
}

function TransparentInput({ onScan }: HiddenScannerInputProps): ReactElement {
  const { inputProps, takeText } = useScannerInput(true);

  function submitText(): void {
    const text = convertArabicKeys(takeText()).trim();
    if (text !== '') onScan(text);
  }

  return (
    <View aria-hidden style={styles.container}>
      <TextInput
        {...inputProps}
        testID="hiddenScannerInput"
        autoCapitalize="none"
        autoCorrect={false}
        caretHidden
        onSubmitEditing={submitText}
      />
    </View>
  );
}

/** Receives what a keyboard scanner types, as Latin letters, while no other input of the screen has the focus. */
export function HiddenScannerInput(props: HiddenScannerInputProps): ReactElement {
  // Inside a scroll view, Android would scroll to the input whenever it takes the focus.
  return (
    <Portal>
      <TransparentInput {...props} />
    </Portal>
  );
}

const styles = StyleSheet.create({
  // Android gives no focus to a view of zero size, so the input is transparent instead.
  container: { position: 'absolute', width: 48, opacity: 0, pointerEvents: 'none' },
});
