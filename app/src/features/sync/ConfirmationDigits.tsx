import { isolateLeftToRight } from '@retail/common/text';
import type { ReactElement } from 'react';
import { Text } from '../../components/Text';

/** The number that both devices show while they pair. */
export function ConfirmationDigits({ digits }: { digits: string }): ReactElement {
  return (
    <Text variant="display" color="primary" align="center" bold style={{ letterSpacing: 4 }}>
      {isolateLeftToRight(digits)}
    </Text>
  );
}
