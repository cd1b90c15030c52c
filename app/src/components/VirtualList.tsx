import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER_RADIUS, SPACING } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { CARD_PADDING, Divider } from './Card';
import { QueryView } from './QueryView';

interface VirtualListProps<Row> {
  rows: readonly Row[];
  getKey: (row: Row, index: number) => string;
  renderRow: (row: Row, index: number) => ReactNode;
  /** Content that scrolls with the rows. */
  header?: ReactNode;
  footer?: ReactNode;
  emptyState: ReactNode;
  onEndReached?: () => void;
  /** True if each row draws a `Card` of its own. */
  hasSeparateCards?: boolean;
}

/** Draws one row's part of the card border, since a virtualized list cannot be wrapped in a `Card`. */
function CardSegment({
  isFirst,
  isLast,
  children,
}: {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[
        styles.segment,
        { backgroundColor: colors.surface, borderColor: colors.outline },
        isFirst && styles.firstSegment,
        isLast && styles.lastSegment,
      ]}
    >
      {children}
      {!isLast && <Divider />}
    </View>
  );
}

/** A virtualized list that looks like `CardList`. Its `Screen` or `Sheet` needs `scrolls={false}`. */
export function VirtualList<Row>({
  rows,
  getKey,
  renderRow,
  header,
  footer,
  emptyState,
  onEndReached,
  hasSeparateCards,
}: VirtualListProps<Row>): ReactElement {
  return (
    <FlashList
      data={rows}
      keyExtractor={getKey}
      renderItem={({ item, index }) =>
        hasSeparateCards ? (
          <View style={styles.separateCard}>{renderRow(item, index)}</View>
        ) : (
          <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
            {renderRow(item, index)}
          </CardSegment>
        )
      }
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={<View style={styles.footer}>{footer}</View>}
      ListEmptyComponent={<View style={!header && styles.emptyState}>{emptyState}</View>}
      onEndReached={onEndReached}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      // By default FlashList keeps its scroll position, which would hide a prepended row.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

interface PagedListProps<Row> extends Omit<VirtualListProps<Row>, 'rows' | 'onEndReached'> {
  query: UseInfiniteQueryResult<Row[]>;
}

/** The rows of `usePagedQuery`, with its loading and error states. Further pages load on scroll. */
export function PagedList<Row>({ query, emptyState, ...props }: PagedListProps<Row>): ReactElement {
  return (
    <VirtualList
      {...props}
      rows={query.error ? [] : (query.data ?? [])}
      emptyState={<QueryView query={query}>{() => emptyState}</QueryView>}
      onEndReached={() => {
        if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
      }}
    />
  );
}

const styles = StyleSheet.create({
  segment: { paddingHorizontal: CARD_PADDING, borderLeftWidth: 1, borderRightWidth: 1 },
  firstSegment: { borderTopWidth: 1, borderTopLeftRadius: CORNER_RADIUS, borderTopRightRadius: CORNER_RADIUS },
  lastSegment: { borderBottomWidth: 1, borderBottomLeftRadius: CORNER_RADIUS, borderBottomRightRadius: CORNER_RADIUS },
  separateCard: { paddingBottom: SPACING.md },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  footer: { gap: SPACING.md, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  emptyState: { paddingTop: 64 },
});
