import type { ComponentRef, ReactElement, Ref } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING } from '../theme/tokens';

interface LayoutProps extends ViewProps {
  ref?: Ref<ComponentRef<typeof View>>;
  gap?: keyof typeof SPACING;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of the parent. */
  grow?: boolean;
}

export function Column({ gap, align, justify, grow, style, ...props }: LayoutProps): ReactElement {
  return (
    <View
      {...props}
      style={[{ gap: gap && SPACING[gap], alignItems: align, justifyContent: justify }, grow && { flex: 1 }, style]}
    />
  );
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...props
}: LayoutProps & { wrap?: boolean }): ReactElement {
  return (
    <Column
      {...props}
      gap={gap}
      align={align}
      style={[{ flexDirection: 'row' }, wrap && { flexWrap: 'wrap' }, style]}
    />
  );
}
