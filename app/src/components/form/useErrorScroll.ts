import { throttle } from 'es-toolkit';
import { createContext, useMemo, type ComponentRef } from 'react';
import type { ScrollView, View } from 'react-native';
import { SPACING } from '../../theme/tokens';

/** The errors of one submission are laid out within this time, topmost first, so only the first one scrolls. */
const SUBMISSION_WINDOW_MS = 300;

export type ScrollViewHandle = ComponentRef<typeof ScrollView>;
export type ViewHandle = ComponentRef<typeof View>;

export const ErrorScrollContext = createContext<((field: ViewHandle) => void) | null>(null);

function scrollIntoView(scrollView: ScrollViewHandle, field: ViewHandle): void {
  const viewport = scrollView.getBoundingClientRect();
  const { top, bottom } = field.getBoundingClientRect();
  if (top >= viewport.top && bottom <= viewport.bottom) return;
  scrollView.scrollTo({ y: scrollView.scrollTop + top - viewport.top - SPACING.lg });
}

/** Returns the value of `ErrorScrollContext`: the function that scrolls the first field with an error into view. */
export function useErrorScroll(scrollView: ScrollViewHandle | null): (field: ViewHandle) => void {
  return useMemo(
    () =>
      throttle((field: ViewHandle) => scrollView && scrollIntoView(scrollView, field), SUBMISSION_WINDOW_MS, {
        edges: ['leading'],
      }),
    [scrollView],
  );
}
