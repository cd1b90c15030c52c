import { buildCartInput, postQuote } from '@retail/core/services/sales';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../hooks/useCommand';
import { useDialogs } from '../../hooks/useDialogs';
import { usePostingPrint } from '../printing';
import { useCartSettings, useCartStore } from './cart/useCart';

export interface CartCommands {
  holdCart: () => void;
  saveQuote: (expectedTotal: number) => void;
  /** Each command ends by clearing the cart, so a line that is added meanwhile would be lost. */
  isPending: boolean;
}

export function useCartCommands(): CartCommands {
  const { t } = useTranslation('sales');
  const { showToast } = useDialogs();
  const store = useCartStore();
  const settings = useCartSettings();
  const printPosting = usePostingPrint();
  const holdCommand = useCommand<void, void>(() => store.holdCart(), { onSuccess: () => showToast(t('held.done')) });
  const quoteCommand = useCommand(postQuote, {
    onSuccess(quote) {
      store.completeCart(quote);
      printPosting(quote);
    },
  });
  return {
    holdCart: holdCommand.runCommand,
    saveQuote: (expectedTotal) => quoteCommand.runCommand(buildCartInput(store.getCart(), settings, expectedTotal)),
    isPending: holdCommand.isPending || quoteCommand.isPending,
  };
}
