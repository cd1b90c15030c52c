import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { usePreferences } from '../hooks/usePreferences';
import { applyParagraphDirection } from '../i18n/bidirectionalText';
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

/** A word joiner after each hyphen keeps a date on one line. */
function preventDateWrapping(text: string): string {
  return text.replace(/(\d{4})-(\d\d)-(\d\d)/g, '$1-\u2060$2-\u2060$3');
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
  return (
    <NativeText
      {...props}
      style={[
        TEXT_VARIANTS[variant],
        { fontFamily, color: colors[color], textAlign: align, writingDirection: direction },
        grow && { flex: 1 },
        style,
      ]}
    >
      {typeof children === 'string' ? applyParagraphDirection(preventDateWrapping(children), direction) : children}
    </NativeText>
  );
}
