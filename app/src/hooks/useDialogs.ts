import type { OverridableError, RefusalFigure } from '@retail/core/domain';
import type { Approval } from '@retail/core/services/framework';
import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export interface ConfirmationOptions {
  title: string;
  message?: string;
  /** What confirming changes. */
  figures?: readonly RefusalFigure[];
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface Notice {
  title: string;
  message: string;
}

export interface Dialogs {
  requestConfirmation: (options: ConfirmationOptions) => Promise<boolean>;
  /** Asks the user, or a manager by PIN, to override `refusal`. Resolves to null when they cancel. */
  requestApproval: (refusal: OverridableError) => Promise<Approval | null>;
  /** A message that stays until the user dismisses it. */
  showNotice: (notice: Notice) => void;
  showError: (error: unknown) => void;
  /** A short confirmation that needs no answer. */
  showToast: (message: string) => void;
}

export const DialogsContext = createContext<Dialogs | null>(null);

export function useDialogs(): Dialogs {
  return useRequiredContext(DialogsContext, 'DialogsContext');
}
