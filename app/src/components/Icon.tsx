import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import { usePreferences } from '../hooks/usePreferences';
import type { ColorName, IconName } from '../theme/tokens';
import { useColors } from '../theme/useColors';

/** Mirrored in a right-to-left layout, so callers pass the left-to-right name. */
const DIRECTIONAL_ICONS = new Set<IconName>([
  'arrow-left',
  'arrow-right',
  'chevron-left',
  'chevron-right',
  'send',
  'undo',
]);

export function Icon({
  name,
  color = 'text',
  size = 24,
}: {
  name: IconName;
  color?: ColorName;
  size?: number;
}): ReactElement {
  const colors = useColors();
  const isMirrored = usePreferences().direction === 'rtl' && DIRECTIONAL_ICONS.has(name);
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored && { transform: [{ scaleX: -1 }] }}
    />
  );
}
