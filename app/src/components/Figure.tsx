import { removeDirectionMarks } from '@retail/common/text';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen';
import type { ColorName } from '../theme/tokens';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface FigureProps {
  label?: string;
  value: string;
  /** A currency symbol or a unit name. */
  unit?: string;
  variant?: 'display' | 'headline' | 'title' | 'body';
  color?: ColorName;
  centered?: boolean;
}

const MAX_DISPLAY_LENGTH = 13;
const MAX_NARROW_DISPLAY_LENGTH = 9;

/** A prominent number with its label above it. */
export function Figure({ label, value, unit, variant = 'display', color, centered }: FigureProps): ReactElement {
  const maxLength = useIsNarrowScreen() ? MAX_NARROW_DISPLAY_LENGTH : MAX_DISPLAY_LENGTH;
  const isTooLong = variant === 'display' && removeDirectionMarks(value).length > maxLength;
  return (
    <Column accessible align={centered ? 'center' : undefined}>
      {!!label && (
        <Text variant="caption" color="secondaryText">
          {label}
        </Text>
      )}
      <Row align="baseline" wrap style={{ rowGap: 0 }}>
        <Text variant={isTooLong ? 'headline' : variant} color={color} bold style={styles.text}>
          {value}
        </Text>
        {!!unit && (
          <Text variant="caption" color="secondaryText" style={styles.text}>
            {unit}
          </Text>
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  text: { maxWidth: '100%' },
});
