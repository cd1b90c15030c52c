import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CORNER_RADIUS, SPACING } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { Text } from './Text';

const MIN_DURATION_MS = 2500;
const READING_MS_PER_CHARACTER = 70;

/** `Toast` compares messages by identity, so a new object shows the same `text` again. */
export interface ToastMessage {
  text: string;
}

/** Appears over the header, where it covers no primary action, and lets touches through. */
export function Toast({ message }: { message: ToastMessage | null }): ReactElement | null {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [expiredMessage, setExpiredMessage] = useState<ToastMessage | null>(null);

  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(message.text);
    const durationMs = Math.max(MIN_DURATION_MS, message.text.length * READING_MS_PER_CHARACTER);
    const timer = setTimeout(() => setExpiredMessage(message), durationMs);
    return () => clearTimeout(timer);
  }, [message]);

  if (!message || message === expiredMessage) return null;
  return (
    <View style={[styles.toast, { top: insets.top + SPACING.sm, backgroundColor: colors.text }]}>
      <Text color="background" align="center">
        {message.text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    pointerEvents: 'none',
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderRadius: CORNER_RADIUS,
  },
});
