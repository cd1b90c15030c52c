import { BusinessRuleError } from '@retail/core/domain';
import type { Cart, PricedCart } from '@retail/core/domain/sales';
import { buildCartInput, postQuote } from '@retail/core/services/sales';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '../../components/ActionMenu';
import { IconButton } from '../../components/IconButton';
import { useCommand } from '../../hooks/useCommand';
import { useDialogs } from '../../hooks/useDialogs';
import { usePostingPrint } from '../printing/useReceiptJob';
import { useCartSettings, useCartStore } from './cart/useCart';

interface SaleActionsProps {
  cart: Cart;
  totals: PricedCart['totals'];
  onOpenSheet: (sheet: 'details' | 'heldSales') => void;
}

/** The header buttons of the sale screen. */
export function SaleActions({ cart, totals, onOpenSheet }: SaleActionsProps): ReactElement {
  const { t } = useTranslation('sales');
  const { requestConfirmation, showToast } = useDialogs();
  const store = useCartStore();
  const settings = useCartSettings();
  const printPosting = usePostingPrint();
  const hasLines = cart.lines.length > 0;
  const { runCommand: holdCart } = useCommand<void, void>(() => store.holdCart(), {
    onSuccess: () => showToast(t('held.done')),
  });
  const { runCommand: saveQuote } = useCommand(postQuote, {
    onSuccess(quote) {
      store.completeCart(quote);
      printPosting(quote);
    },
  });

  async function confirmClear(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('clear.title'),
      message: t('clear.message'),
      confirmLabel: t('clear.action'),
      isDestructive: true,
    });
    if (isConfirmed) store.clearCart();
  }

  return (
    <>
      <IconButton icon="pause-circle-outline" label={t('held.hold')} disabled={!hasLines} onPress={holdCart} />
      <ActionMenu
        actions={[
          { label: t('held.title'), icon: 'pause-circle-outline', onPress: () => onOpenSheet('heldSales') },
          hasLines &&
            !(totals instanceof BusinessRuleError) && {
              label: t('quote.save'),
              icon: 'file-document-outline',
              onPress: () => saveQuote(buildCartInput(cart, settings, totals.total)),
            },
          { label: t('details.title'), icon: 'calendar-edit', onPress: () => onOpenSheet('details') },
          hasLines && {
            label: t('clear.action'),
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: () => void confirmClear(),
          },
        ]}
      />
    </>
  );
}
