import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { CORNER_RADIUS, SPACING } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export const CARD_PADDING = 14;

export function Card({ children, onPress, style }: CardProps): ReactElement {
  const colors = useColors();
  const cardStyle = [styles.card, { backgroundColor: colors.surface, borderColor: colors.outline }, style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}

export function Divider(): ReactElement {
  return <View style={{ height: 1, backgroundColor: useColors().outline }} />;
}

/** A card of a few rows with dividers between them. Long lists use `PagedList`. */
export function CardList({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={styles.list}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: CORNER_RADIUS, borderWidth: 1, padding: CARD_PADDING, gap: SPACING.xs },
  list: { paddingVertical: 0, gap: 0 },
});
