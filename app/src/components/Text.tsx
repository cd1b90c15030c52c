import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { usePreferences } from '../hooks/usePreferences';
import { applyParagraphDirection, getParagraphDirection } from '../i18n/bidirectionalText';
import { preventCodeWrapping } from '../i18n/lineBreaks';
import { FONT_FAMILIES, TEXT_VARIANTS, type ColorName, type TextVariant } from '../theme/tokens';
import { useColors } from '../theme/useColors';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  bold?: boolean;
  align?: 'start' | 'center' | 'end';
  /** Takes the free space of a row, and wraps instead of pushing its siblings out. */
  grow?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  bold,
  align = 'start',
  grow,
  style,
  children,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  const { direction } = usePreferences();
  const fontFamily = bold ? FONT_FAMILIES.bold : FONT_FAMILIES.regular;
  const isPlainText = typeof children === 'string';
  const writingDirection = isPlainText ? getParagraphDirection(children, direction) : direction;
  return (
    <NativeText
      {...props}
      style={[
        TEXT_VARIANTS[variant],
        { fontFamily, color: colors[color], textAlign: align, writingDirection },
        grow && { flex: 1 },
        style,
      ]}
    >
      {isPlainText ? applyParagraphDirection(preventCodeWrapping(children), direction) : children}
    </NativeText>
  );
}
