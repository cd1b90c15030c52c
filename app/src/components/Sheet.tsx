import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHardwareBack } from '../hooks/useHardwareBack';
import { MAX_CONTENT_WIDTH, SPACING } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { ErrorScrollContext, useErrorScroll, type ScrollViewHandle } from './form/useErrorScroll';
import { GuardedPressable } from './GuardedPressable';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { useOpenSheet } from './SheetHost';
import { Text } from './Text';

const SLIDE_DISTANCE = 160;
const SLIDE_DURATION_MS = 180;

function useSlideIn(): Animated.Value {
  const isMotionReduced = useReducedMotion();
  const [offset] = useState(() => new Animated.Value(isMotionReduced ? 0 : SLIDE_DISTANCE));
  useEffect(() => {
    Animated.timing(offset, {
      toValue: 0,
      duration: SLIDE_DURATION_MS,
      easing: Easing.bezier(0, 0, 0.2, 1),
      useNativeDriver: true,
    }).start();
  }, [offset]);
  return offset;
}

export interface SheetProps {
  title: string;
  onDismiss: () => void;
  footer?: ReactNode;
  /** False when `children` contain their own list. The sheet then has its full height. */
  scrolls?: boolean;
  children?: ReactNode;
}

/**
 * A modal bottom sheet, open while it is mounted. It renders in its screen's portal, so a context that the screen
 * itself provides does not reach `children`.
 */
export function Sheet({ title, onDismiss, footer, scrolls = true, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const translateY = useSlideIn();
  const [scrollView, setScrollView] = useState<ScrollViewHandle | null>(null);
  const scrollToError = useErrorScroll(scrollView);
  const surface = {
    backgroundColor: colors.background,
    borderColor: colors.outline,
    paddingBottom: Math.max(keyboardHeight, insets.bottom),
  };
  const contentStyle = [styles.content, !!footer && styles.contentAboveFooter];
  const { isCovered } = useOpenSheet();
  useHardwareBack(onDismiss);

  // Not Paper's `Modal`: on iOS it splits the style between two views, so `flex` and `maxWidth` miss the content.
  return (
    <Portal>
      <View
        collapsable={false}
        aria-hidden={isCovered}
        onAccessibilityEscape={onDismiss}
        style={[styles.overlay, { paddingTop: insets.top + SPACING.xl }]}
      >
        <GuardedPressable
          accessible={false}
          onPress={onDismiss}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
        />
        <Animated.View
          aria-live="polite"
          style={[styles.sheet, surface, { transform: [{ translateY }] }, !scrolls && styles.fill]}
        >
          <Row style={styles.header}>
            <Text role="heading" variant="subtitle" bold grow numberOfLines={3} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t('close')} onPress={onDismiss} />
          </Row>
          {scrolls ? (
            <ScrollView ref={setScrollView} keyboardShouldPersistTaps="handled" contentContainerStyle={contentStyle}>
              <ErrorScrollContext value={scrollToError}>{children}</ErrorScrollContext>
            </ScrollView>
          ) : (
            <View style={[contentStyle, styles.fill]}>{children}</View>
          )}
          {!!footer && <View style={[styles.content, styles.footer]}>{footer}</View>}
        </Animated.View>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    flexShrink: 1,
    alignSelf: 'center',
    borderTopWidth: 1,
    borderTopLeftRadius: 22,
    borderTopRightRadius: 22,
  },
  fill: { flex: 1 },
  header: { paddingStart: SPACING.lg, paddingEnd: SPACING.xs, paddingVertical: SPACING.sm },
  title: { paddingVertical: SPACING.sm },
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg, gap: SPACING.md },
  contentAboveFooter: { paddingBottom: SPACING.xs },
  footer: { gap: SPACING.sm, paddingTop: SPACING.md },
});
