import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING, type ColorName, type IconName } from '../theme/tokens';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  /** Set it when `title` is a record's name or number, not a label. */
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
  /** For screen readers, in a list of options. */
  isSelected?: boolean;
  onPress?: () => void;
}

/** `value` wraps to its own line when the text beside it would be narrower than this. */
const MIN_TEXT_WIDTH = 140;
/** A title of at most this length fits in `MIN_TEXT_WIDTH`, so it gets its natural width instead of that minimum. */
const MAX_SHORT_TITLE_LENGTH = 16;

interface TextAndValueProps {
  /** The title's text, if `children` contain only that. A short one leaves more width to `value`. */
  soleTitle?: string;
  value: ReactNode;
  children: ReactNode;
}

/** Text with a value at its end, or below it when they do not fit side by side. */
export function TextAndValue({ soleTitle, value, children }: TextAndValueProps): ReactElement {
  const isTextShort = soleTitle !== undefined && soleTitle.length <= MAX_SHORT_TITLE_LENGTH;
  return (
    <View style={styles.body}>
      <Column style={[styles.text, !isTextShort && styles.longText]}>{children}</Column>
      {!!value && (
        <Column align="flex-end" style={styles.value}>
          {value}
        </Column>
      )}
    </View>
  );
}

export function ListRow(props: ListRowProps): ReactElement {
  const { title, boldTitle, subtitle, icon, iconColor = 'primary', value, valueColor, valueCaption, onPress } = props;
  const valueContent = value !== undefined && (
    <>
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
    </>
  );
  const content = (
    <>
      {icon && <Icon name={icon} color={iconColor} />}
      <TextAndValue soleTitle={subtitle || props.children ? undefined : title} value={valueContent}>
        <Text bold={boldTitle} numberOfLines={3}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" color="secondaryText">
            {subtitle}
          </Text>
        )}
        {props.children}
      </TextAndValue>
      {props.showsChevron && <Icon name="chevron-right" size={22} />}
    </>
  );
  return (
    <View style={styles.container}>
      {onPress ? (
        <Touchable aria-selected={props.isSelected} onPress={onPress} style={styles.row}>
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
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
  },
  // No `flexShrink`: Yoga ignores the basis of an only child that both grows and shrinks, and would never wrap.
  text: { flexGrow: 1, maxWidth: '100%' },
  longText: { flexBasis: MIN_TEXT_WIDTH },
  value: { maxWidth: '100%' },
});
