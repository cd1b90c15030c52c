import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';

const QUIET_ZONE_MODULE_COUNT = 4;
const MODULE_SIZE = 7;

/** Black on white in both themes, which scanners read best. */
export function QrCode({ text, label }: { text: string; label: string }): ReactElement {
  const { size, data } = encode(text, { border: QUIET_ZONE_MODULE_COUNT, ecc: 'M' });
  const path = data.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : ''))).join('');
  return (
    <Svg
      width={size * MODULE_SIZE}
      height={size * MODULE_SIZE}
      viewBox={`0 0 ${size} ${size}`}
      role="img"
      aria-label={label}
    >
      <Rect width={size} height={size} rx={1} fill="white" />
      <Path d={path} fill="black" />
    </Svg>
  );
}
