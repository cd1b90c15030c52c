import type { ReactElement, ReactNode } from 'react';
import { Column, Row } from './Layout';
import { Text } from './Text';

export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children?: ReactNode;
}): ReactElement {
  return (
    <Column gap="sm">
      <Row>
        <Text role="heading" bold grow>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}
