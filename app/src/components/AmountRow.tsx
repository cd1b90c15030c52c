import type { ReactElement } from 'react';
import type { ColorName } from '../theme/tokens';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface AmountRowProps {
  label: string;
  caption?: string;
  value: string;
  color?: ColorName;
  isTotal?: boolean;
}

/** One line of a receipt's totals, denser than a `ListRow`. */
export function AmountRow({ label, caption, value, color, isTotal }: AmountRowProps): ReactElement {
  return (
    <Row accessible wrap justify="flex-end" style={{ rowGap: 0 }}>
      <Column style={{ flexGrow: 1, maxWidth: '100%' }}>
        <Text color={color ?? (isTotal ? 'text' : 'secondaryText')} bold={isTotal}>
          {label}
        </Text>
        {!!caption && (
          <Text variant="caption" color="secondaryText">
            {caption}
          </Text>
        )}
      </Column>
      <Text variant={isTotal ? 'title' : 'body'} color={color} bold>
        {value}
      </Text>
    </Row>
  );
}
