import { Children, type ReactElement, type ReactNode } from 'react';
import { Column, Row } from '../Layout';

/** Short fields side by side in equal widths. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row gap="md" align="flex-start">
      {Children.map(children, (child) => child && <Column grow>{child}</Column>)}
    </Row>
  );
}
