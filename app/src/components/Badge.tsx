import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER_RADIUS, SPACING } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export type Tone = 'primary' | 'warning' | 'error';

export function Badge({ label, tone = 'primary' }: { label: string; tone?: Tone }): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Container`] }]}>
      <Text variant="caption" color={tone}>
        {label}
      </Text>
    </View>
  );
}

/** A message that stays on the screen. `children` holds its action. */
export function Banner({
  message,
  tone = 'primary',
  children,
}: {
  message: string;
  tone?: Tone;
  children?: ReactNode;
}): ReactElement {
  const colors = useColors();
  return (
    <View
      aria-live="polite"
      style={[styles.banner, !!children && styles.bannerWithAction, { backgroundColor: colors[`${tone}Container`] }]}
    >
      <Row align="flex-start">
        <Icon name={tone === 'primary' ? 'information-outline' : 'alert-outline'} color={tone} size={22} />
        <Text variant="label" color={tone} grow>
          {message}
        </Text>
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    borderRadius: 8,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 1,
    marginVertical: 2,
  },
  banner: { borderRadius: CORNER_RADIUS, padding: SPACING.md },
  bannerWithAction: { paddingBottom: SPACING.xs },
});
