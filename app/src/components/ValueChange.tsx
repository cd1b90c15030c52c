import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ColorName } from '../theme/tokens';
import { Row } from './Layout';
import { Text } from './Text';

interface ValueChangeProps {
  before: string;
  after: string;
  color?: ColorName;
}

/** A struck-through value, and the one that replaces it. */
export function ValueChange({ before, after, color }: ValueChangeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row wrap justify="flex-end" aria-label={t('valueChange', { before, after })} style={{ rowGap: 0, flexShrink: 1 }}>
      <Text color="secondaryText" style={{ textDecorationLine: 'line-through' }}>
        {before}
      </Text>
      <Text bold color={color}>
        {after}
      </Text>
    </Row>
  );
}
