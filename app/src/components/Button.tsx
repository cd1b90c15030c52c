import { useId, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { CORNER_RADIUS, MIN_TOUCH_SIZE, SPACING, type ColorName, type IconName } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  tonal: { foreground: 'primary', background: 'primaryContainer' },
  destructive: { foreground: 'error', background: 'errorContainer' },
  text: { foreground: 'primary', background: null },
} satisfies Record<string, { foreground: ColorName; background: ColorName | null }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has one `primary` button, in its footer. */
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isPending?: boolean;
  disabled?: boolean;
  /** Takes the free space of a row. */
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isPending,
  disabled,
  grow,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const instanceId = useId();
  const { foreground, background } = VARIANTS[variant];
  return (
    <Touchable
      // React reuses the instance for a button that replaces this one, so only `label` tells them apart.
      actionId={instanceId + label}
      aria-label={label}
      aria-busy={isPending}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        background && [styles.filled, { backgroundColor: colors[background] }],
        grow && styles.grow,
      ]}
    >
      {isPending ? (
        <ActivityIndicator color={colors[foreground]} />
      ) : (
        icon && <Icon name={icon} color={foreground} size={22} />
      )}
      <Text variant={background ? 'subtitle' : 'body'} color={foreground} align="center" bold style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
  filled: { minHeight: 56, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs, borderRadius: CORNER_RADIUS },
  grow: { flex: 1, paddingHorizontal: SPACING.sm },
  label: { flexShrink: 1 },
});
