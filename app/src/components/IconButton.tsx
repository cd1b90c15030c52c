import { useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CORNER_RADIUS, MIN_TOUCH_SIZE, type ColorName, type IconName } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** A filled square of the height of a text input. */
  tonal?: boolean;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, color, tonal, disabled }: IconButtonProps): ReactElement {
  const colors = useColors();
  const instanceId = useId();
  return (
    <Touchable
      actionId={instanceId + label}
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, tonal && [styles.tonal, { backgroundColor: colors.primaryContainer }]]}
    >
      <Icon name={icon} color={color ?? (tonal ? 'primary' : 'text')} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  tonal: { width: 52, height: 52, borderRadius: CORNER_RADIUS },
});
