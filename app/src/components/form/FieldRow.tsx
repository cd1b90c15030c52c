import { Children, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Column, Row } from '../Layout';

/** The width of an `AmountField` that shows nine digits. */
const MIN_FIELD_WIDTH = 142;

/** Short fields side by side in equal widths. Those that do not fit move to the next line. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const fieldStyle = { flexGrow: 1, flexBasis: MIN_FIELD_WIDTH * fontScale, maxWidth: '100%' } as const;
  return (
    <Row gap="md" align="flex-start" wrap>
      {Children.map(children, (child) => child && <Column style={fieldStyle}>{child}</Column>)}
    </Row>
  );
}
