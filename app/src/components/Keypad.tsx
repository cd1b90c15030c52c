import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsShortScreen } from '../hooks/useIsShortScreen';
import { usePreferences } from '../hooks/usePreferences';
import { CORNER_RADIUS, MIN_TOUCH_SIZE } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

export function KeypadKey({
  label,
  onPress,
  children,
}: {
  label: string;
  onPress: () => void;
  children?: ReactNode;
}): ReactElement {
  const colors = useColors();
  const minHeight = useIsShortScreen() ? MIN_TOUCH_SIZE : 56;
  return (
    <Touchable
      // Fast typing can hit the adjacent edges of two keys.
      actionId="keypad"
      aria-label={label}
      onPress={onPress}
      style={[styles.key, { minHeight, backgroundColor: colors.surface, borderColor: colors.outline }]}
    >
      {children ?? <Text variant="headline">{label}</Text>}
    </Touchable>
  );
}

/** Keys run left to right in Arabic too, as on a phone's dial pad. */
export function KeypadRow({ children }: { children: ReactNode }): ReactElement {
  return <Row style={usePreferences().direction === 'rtl' && styles.reversedRow}>{children}</Row>;
}

interface KeypadProps {
  onKeyPress: (key: string) => void;
  onBackspace: () => void;
  /** The key beside zero, such as `000` or `.`. */
  extraKey?: string;
}

export function Keypad({ onKeyPress, onBackspace, extraKey }: KeypadProps): ReactElement {
  const { t } = useTranslation();
  const renderKey = (key: string): ReactElement => <KeypadKey key={key} label={key} onPress={() => onKeyPress(key)} />;
  return (
    <Column gap="sm">
      {DIGIT_ROWS.map((keys) => (
        <KeypadRow key={keys[0]}>{keys.map(renderKey)}</KeypadRow>
      ))}
      <KeypadRow>
        {extraKey ? renderKey(extraKey) : <View style={[styles.key, styles.blankKey]} />}
        {renderKey('0')}
        <KeypadKey label={t('backspace')} onPress={onBackspace}>
          <Icon name="backspace-outline" />
        </KeypadKey>
      </KeypadRow>
    </Column>
  );
}

const styles = StyleSheet.create({
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS,
    borderWidth: 1,
  },
  blankKey: { borderColor: 'transparent' },
  reversedRow: { flexDirection: 'row-reverse' },
});
