import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  hint?: string;
  error?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** A switch whose whole row is the touch target. */
export function SwitchRow({ label, hint, error, value, onChange, disabled }: SwitchRowProps): ReactElement {
  const colors = useColors();
  const caption = error ?? hint;
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={caption}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Column grow>
        <Text>{label}</Text>
        {!!caption && (
          <Text variant="caption" color={error ? 'error' : 'secondaryText'}>
            {caption}
          </Text>
        )}
      </Column>
      <View
        style={[
          styles.track,
          { backgroundColor: value ? colors.primary : colors.outline, alignItems: value ? 'flex-end' : 'flex-start' },
        ]}
      >
        <View style={[styles.thumb, { backgroundColor: value ? colors.onPrimary : colors.secondaryText }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  track: { width: 48, padding: 4, borderRadius: 14 },
  thumb: { width: 20, height: 20, borderRadius: 10 },
});
