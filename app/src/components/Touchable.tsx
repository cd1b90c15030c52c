import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { GuardedPressable, type GuardedPressableProps } from './GuardedPressable';

export interface TouchableProps extends Omit<GuardedPressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** An unstyled button that dims while it is pressed or disabled. */
export function Touchable({ style, ...props }: TouchableProps): ReactElement {
  return (
    <GuardedPressable
      role="button"
      {...props}
      style={({ pressed }) => [style, pressed && { opacity: 0.6 }, props.disabled && { opacity: 0.45 }]}
    />
  );
}
