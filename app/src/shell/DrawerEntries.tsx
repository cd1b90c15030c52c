import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../components/Icon';
import { Row } from '../components/Layout';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import type { PermittedMenuEntry } from '../navigation/menuEntries';
import type { RouteName } from '../navigation/screenDefinition';
import { CORNER_RADIUS, SPACING, type TextVariant } from '../theme/tokens';
import { useColors } from '../theme/useColors';

/** Above this font scale, a label wraps inside a word. */
const MAX_LABEL_SCALE = 1.3;

interface DrawerEntriesProps {
  entries: PermittedMenuEntry[];
  columnCount: number;
  labelVariant: TextVariant;
  activeRouteName: string;
  onSelect: (routeName: RouteName) => void;
}

/** A grid of icons with their labels below them. */
export function DrawerEntries({
  entries,
  columnCount,
  labelVariant,
  activeRouteName,
  onSelect,
}: DrawerEntriesProps): ReactElement {
  const { i18n } = useTranslation();
  const colors = useColors();
  return (
    <Row wrap align="stretch" style={styles.grid}>
      {entries.map(({ routeName, icon, getLabel }) => {
        const isActive = routeName === activeRouteName;
        return (
          <Touchable
            key={routeName}
            role="menuitem"
            aria-label={getLabel(i18n.t)}
            aria-selected={isActive}
            onPress={() => onSelect(routeName)}
            style={[
              styles.entry,
              { width: `${Math.floor(100 / columnCount)}%` },
              isActive && { backgroundColor: colors.primaryContainer },
            ]}
          >
            <Icon name={icon} color="primary" />
            <Text
              variant={labelVariant}
              color={isActive ? 'primary' : 'text'}
              align="center"
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
            >
              {getLabel(i18n.t)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 0 },
  entry: {
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.sm,
    paddingHorizontal: 2,
    borderRadius: CORNER_RADIUS - SPACING.xs,
  },
});
