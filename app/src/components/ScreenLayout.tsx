import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, SPACING } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { ErrorScrollContext, useErrorScroll, type ScrollViewHandle } from './form/useErrorScroll';
import { Row } from './Layout';
import { ScreenTitle } from './ScreenTitle';

export interface ScreenLayoutProps {
  title: string;
  navigationButton?: ReactNode;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  /** Adds the help action to the header. */
  onHelp?: () => void;
  /** The primary action. It stays above the keyboard and the safe area. */
  footer?: ReactNode;
  /** False when `children` contain their own list. */
  scrolls?: boolean;
  /** Uses the whole width of a tablet. */
  isWide?: boolean;
  children: ReactNode;
}

/** The frame of every screen. Screens in the navigator use `Screen`, which adds the menu or back button. */
export function ScreenLayout({
  title,
  navigationButton,
  actions,
  onHelp,
  footer,
  scrolls = true,
  isWide,
  children,
}: ScreenLayoutProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const [footerHeight, setFooterHeight] = useState(0);
  const [scrollView, setScrollView] = useState<ScrollViewHandle | null>(null);
  const scrollToError = useErrorScroll(scrollView);
  const widthStyle = !isWide && styles.centered;
  const bottomInset = footer ? 0 : insets.bottom;

  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top,
          paddingHorizontal: Math.max(insets.left, insets.right),
        },
      ]}
    >
      <Row style={styles.header}>
        {navigationButton}
        <ScreenTitle title={title} onHelp={onHelp} style={!navigationButton && styles.indentedTitle} />
        {actions}
      </Row>
      {scrolls ? (
        <KeyboardAwareScrollView
          ref={setScrollView}
          style={styles.fill}
          bottomOffset={footerHeight + SPACING.xl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, widthStyle, { paddingBottom: SPACING.lg + bottomInset }]}
        >
          <ErrorScrollContext value={scrollToError}>{children}</ErrorScrollContext>
        </KeyboardAwareScrollView>
      ) : (
        <View
          style={[
            styles.fill,
            styles.content,
            widthStyle,
            { paddingBottom: bottomInset + Math.max(0, keyboardHeight - insets.bottom) },
          ]}
        >
          {children}
        </View>
      )}
      {!!footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[
              styles.footer,
              { backgroundColor: colors.surface, borderColor: colors.outline, paddingBottom: insets.bottom },
            ]}
          >
            <View style={[styles.footerContent, widthStyle]}>{footer}</View>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centered: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  header: { minHeight: 60, paddingHorizontal: SPACING.xs, paddingVertical: 6, gap: 0 },
  indentedTitle: { marginStart: SPACING.md },
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, gap: SPACING.md },
  footer: { borderTopWidth: 1 },
  footerContent: { paddingHorizontal: SPACING.lg, paddingVertical: 14, gap: SPACING.sm },
});
