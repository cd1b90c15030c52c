import { isolateLeftToRight } from '@retail/common/text';
import type { ReactElement } from 'react';
import { Card } from './Card';
import { Text } from './Text';

/** A code that the user writes down or reads out. */
export function CodeCard({ title, code }: { title: string; code: string }): ReactElement {
  return (
    <Card>
      <Text variant="label" color="secondaryText" align="center">
        {title}
      </Text>
      <Text variant="subtitle" color="primary" align="center" bold selectable numberOfLines={1} adjustsFontSizeToFit>
        {isolateLeftToRight(code)}
      </Text>
    </Card>
  );
}
