import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING, type ColorName } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  /** A name or number of a record is bold. The label of a figure or a setting is not. */
  boldTitle?: boolean;
  subtitle?: string;
  icon?: IconName;
  iconColor?: ColorName;
  value?: string | ReactElement;
  valueColor?: ColorName;
  valueCaption?: string;
  /** Shown below the subtitle, such as badges. */
  children?: ReactNode;
  /** Shown at the end of the row, such as an icon button. */
  trailing?: ReactNode;
  showsChevron?: boolean;
  onPress?: () => void;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { title, boldTitle, subtitle, icon, iconColor = 'primary', value, valueColor, valueCaption, onPress } = props;
  const content = (
    <>
      {icon && <Icon name={icon} color={iconColor} />}
      <Column grow>
        <Text bold={boldTitle} numberOfLines={3}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" color="secondaryText">
            {subtitle}
          </Text>
        )}
        {props.children}
      </Column>
      {value !== undefined && (
        <Column align="flex-end" style={styles.value}>
          {typeof value === 'string' ? (
            <Text bold color={valueColor} align="end">
              {value}
            </Text>
          ) : (
            value
          )}
          {!!valueCaption && (
            <Text variant="caption" color="secondaryText" align="end">
              {valueCaption}
            </Text>
          )}
        </Column>
      )}
      {props.showsChevron && <Icon name="chevron-right" size={22} />}
    </>
  );
  return (
    <View style={styles.container}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.row}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.row}>
          {content}
        </View>
      )}
      {props.trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  row: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
  },
  value: { maxWidth: '55%' },
});
