import type { ReactElement } from 'react';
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

/** A prominent number with its label above it. */
export function Figure({ label, value, unit, variant = 'display', color, centered }: FigureProps): ReactElement {
  const isTooLong = variant === 'display' && value.length > MAX_DISPLAY_LENGTH;
  return (
    <Column accessible align={centered ? 'center' : undefined}>
      {!!label && (
        <Text variant="caption" color="secondaryText">
          {label}
        </Text>
      )}
      <Row align="baseline" wrap style={{ rowGap: 0 }}>
        <Text variant={isTooLong ? 'headline' : variant} color={color} bold>
          {value}
        </Text>
        {!!unit && (
          <Text variant="caption" color="secondaryText">
            {unit}
          </Text>
        )}
      </Row>
    </Column>
  );
}
