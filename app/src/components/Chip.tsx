import { useRef, type ComponentRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING, type IconName } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  /** Shows that the chip opens a list of choices. */
  hasMenu?: boolean;
  grow?: boolean;
  onLayout?: (event: LayoutChangeEvent) => void;
}

export function Chip({ label, onPress, isSelected, icon, hasMenu, grow, onLayout }: ChipProps): ReactElement {
  const colors = useColors();
  const color = isSelected ? 'primary' : 'text';
  const surface = isSelected
    ? { backgroundColor: colors.primaryContainer, borderColor: colors.primaryContainer }
    : { backgroundColor: colors.surface, borderColor: colors.outline };
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      onLayout={onLayout}
      style={[styles.touchTarget, grow && styles.grow]}
    >
      <View style={[styles.chip, grow && styles.growingChip, surface]}>
        {icon && <Icon name={icon} color={color} size={18} />}
        <Text variant="label" color={color} bold={isSelected} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {hasMenu && <Icon name="chevron-down" color={color} size={18} />}
      </View>
    </Touchable>
  );
}

interface ChipRowProps {
  /** One horizontally scrolling line. By default the chips wrap. */
  scrolls?: boolean;
  centered?: boolean;
  scrollViewRef?: Ref<ComponentRef<typeof ScrollView>>;
  children: ReactNode;
}

export function ChipRow({ scrolls, centered, scrollViewRef, children }: ChipRowProps): ReactElement {
  const row = (
    <Row
      wrap={!scrolls}
      justify={centered ? 'center' : undefined}
      style={[styles.row, scrolls && styles.scrollingContent]}
    >
      {children}
    </Row>
  );
  if (!scrolls) return row;
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollingRow}
      contentContainerStyle={centered && styles.centeredContent}
    >
      {row}
    </ScrollView>
  );
}

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface ChipGroupProps<Value> {
  options: readonly Option<Value>[];
  value: NoInfer<Value> | undefined;
  onChange: (value: NoInfer<Value>) => void;
  /** One horizontally scrolling line, for filters. By default the chips fill the width and wrap. */
  scrolls?: boolean;
}

export function ChipGroup<const Value>({ options, value, onChange, scrolls }: ChipGroupProps<Value>): ReactElement {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const hasScrolled = useRef(false);

  /** Scrolls once, because the initial `value` can be a chip outside the viewport. */
  function centerInitialChip({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (hasScrolled.current) return;
    hasScrolled.current = true;
    const scrollView = scrollViewRef.current;
    scrollView?.measure((_x, _y, rowWidth) =>
      scrollView.scrollTo({ x: layout.x + (layout.width - rowWidth) / 2, animated: false }),
    );
  }

  const chips = options.map((option) => (
    <Chip
      key={String(option.value)}
      label={option.label}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
      grow={!scrolls}
      onLayout={scrolls && option.value === value ? centerInitialChip : undefined}
    />
  ));
  return (
    <ChipRow scrolls={scrolls} scrollViewRef={scrollViewRef}>
      {chips}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexShrink: 1,
    justifyContent: 'center',
  },
  grow: { flexGrow: 1, minWidth: '22%' },
  chip: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: 10,
    borderWidth: 1,
  },
  growingChip: { paddingHorizontal: SPACING.sm },
  label: { flexShrink: 1, maxWidth: 240 },
  row: { rowGap: 0 },
  centeredContent: { flexGrow: 1, justifyContent: 'center' },
  // The negative margin cancels the screen's padding, so a clipped chip at the edge shows that the row scrolls.
  scrollingRow: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  scrollingContent: { paddingHorizontal: SPACING.lg },
});
