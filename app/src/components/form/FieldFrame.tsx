import type { ReactElement, ReactNode } from 'react';
import { Column } from '../Layout';
import { Text } from '../Text';

interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** The label above a control, and its error or hint below. */
export function FieldFrame({ label, hint, error, children }: FieldFrameProps): ReactElement {
  return (
    <Column gap="xs">
      <Text variant="label" color="secondaryText">
        {label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="caption" color="error">
          {error}
        </Text>
      ) : (
        !!hint && (
          <Text variant="caption" color="secondaryText">
            {hint}
          </Text>
        )
      )}
    </Column>
  );
}
