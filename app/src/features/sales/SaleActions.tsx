import { BusinessRuleError } from '@retail/core/domain';
import type { Cart, PricedCart } from '@retail/core/domain/sales';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '../../components/ActionMenu';
import { IconButton } from '../../components/IconButton';
import { useDialogs } from '../../hooks/useDialogs';
import { useCorrectedDocument } from '../../navigation/correctionRoute';
import { useCartSettings, useCartStore } from './cart/useCart';
import { listCartFigures } from './listCartFigures';
import type { CartCommands } from './useCartCommands';

interface SaleActionsProps {
  cart: Cart;
  totals: PricedCart['totals'];
  commands: CartCommands;
  onOpenSheet: (sheet: 'details' | 'heldSales') => void;
}

/** The header buttons of the sale screen. */
export function SaleActions({ cart, totals, commands, onOpenSheet }: SaleActionsProps): ReactElement {
  const { t } = useTranslation('sales');
  const { requestConfirmation } = useDialogs();
  const store = useCartStore();
  const settings = useCartSettings();
  const hasLines = cart.lines.length > 0;
  const isCorrection = !!useCorrectedDocument();

  async function confirmClear(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('clear.title'),
      message: t('clear.message'),
      figures: listCartFigures(cart, settings),
      confirmLabel: t('clear.action'),
      isDestructive: true,
    });
    if (isConfirmed) store.clearCart();
  }

  if (isCorrection)
    return <IconButton icon="calendar-edit" label={t('details.title')} onPress={() => onOpenSheet('details')} />;
  return (
    <>
      <IconButton icon="pause-circle-outline" label={t('held.hold')} disabled={!hasLines} onPress={commands.holdCart} />
      <ActionMenu
        actions={[
          { label: t('held.title'), icon: 'pause-circle-outline', onPress: () => onOpenSheet('heldSales') },
          hasLines &&
            !cart.original &&
            !(totals instanceof BusinessRuleError) && {
              label: t('quote.save'),
              icon: 'file-document-outline',
              onPress: () => commands.saveQuote(totals.total),
            },
          { label: t('details.title'), icon: 'calendar-edit', onPress: () => onOpenSheet('details') },
          (hasLines || !!cart.quote || !!cart.original) && {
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
