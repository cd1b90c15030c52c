import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInput } from '../../components/TextInput';
import { useScannerInput } from './useScannerInput';

/** Receives what a keyboard scanner types while no other input of the screen has the focus. */
export function HiddenScannerInput({ onScan }: { onScan: (text: string) => void }): ReactElement {
  const { inputProps, takeText } = useScannerInput(true);

  function submitText(): void {
    const text = takeText().trim();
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

const styles = StyleSheet.create({
  // Android gives no focus to a view of zero size, so the input is transparent instead.
  container: { position: 'absolute', width: 48, opacity: 0, pointerEvents: 'none' },
});
