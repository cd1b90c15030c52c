import { buildCartInput, postQuote } from '@retail/core/services/sales';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../hooks/useCommand';
import { useDialogs } from '../../hooks/useDialogs';
import { usePostingCommand } from '../corrections';
import { usePostingPrint } from '../printing';
import { useCartSettings, useCartStore } from './cart/useCart';

export interface CartCommands {
  holdCart: () => void;
  saveQuote: (expectedTotal: number) => void;
  /** Scans are paused while this is true: both commands clear the cart, which would drop a line added meanwhile. */
  isPending: boolean;
}

export function useCartCommands(): CartCommands {
  const { t } = useTranslation('sales');
  const { showToast } = useDialogs();
  const store = useCartStore();
  const settings = useCartSettings();
  const printPostedDocument = usePostingPrint();
  const holdCommand = useCommand<void, void>(() => store.holdCart(), { onSuccess: () => showToast(t('held.done')) });
  const { command, showReplacement } = usePostingCommand(postQuote);
  const quoteCommand = useCommand(command, {
    onSuccess(quote) {
      store.completeCart(quote);
      showReplacement?.(quote);
      printPostedDocument(quote);
    },
  });
  return {
    holdCart: holdCommand.runCommand,
    saveQuote: (expectedTotal) => quoteCommand.runCommand(buildCartInput(store.getCart(), settings, expectedTotal)),
    isPending: holdCommand.isPending || quoteCommand.isPending,
  };
}
