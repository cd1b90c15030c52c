import { use, useRef, type ReactElement, type ReactNode } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { Column } from '../Layout';
import { Text } from '../Text';
import { ErrorScrollContext, type ViewHandle } from './useErrorScroll';

interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** The label above a control, and its error or hint below. */
export function FieldFrame({ label, hint, error, children }: FieldFrameProps): ReactElement {
  const frameRef = useRef<ViewHandle>(null);
  const scrollToError = use(ErrorScrollContext);

  function scrollToFieldError({ nativeEvent }: LayoutChangeEvent): void {
    // The error has no height until its collapsed group has expanded.
    if (frameRef.current && nativeEvent.layout.height > 0) scrollToError?.(frameRef.current);
  }

  return (
    <Column ref={frameRef} gap="xs">
      <Text variant="label" color="secondaryText">
        {label}
      </Text>
      {children}
      {!!error && (
        <Text role="alert" aria-live="polite" variant="caption" color="error" onLayout={scrollToFieldError}>
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text variant="caption" color="secondaryText">
          {hint}
        </Text>
      )}
    </Column>
  );
}
