import type { Session } from '@retail/core/services/framework';
import { getQuoteCart } from '@retail/core/services/sales';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../hooks/useCommand';
import { useDialogs } from '../../hooks/useDialogs';
import type { ScreenProps } from '../../navigation/screenDefinition';
import { useCartStore } from './cart/useCart';

/** Fills the cart from the route's `quoteId`, once. A sale in progress is held first, if the user agrees. */
export function useQuoteConversion({ route, navigation }: ScreenProps<'Sale'>): void {
  const { t } = useTranslation('sales');
  const { requestConfirmation } = useDialogs();
  const store = useCartStore();
  const quoteId = route.params?.quoteId;

  const { runCommand: fillCart } = useCommand(async (session: Session, documentId: string) => {
    const cart = await getQuoteCart(session, documentId);
    const isAllowed =
      store.getCart().lines.length === 0 ||
      (await requestConfirmation({
        title: t('source.title'),
        message: t('source.message'),
        confirmLabel: t('source.confirm'),
      }));
    if (isAllowed) await store.switchCart(cart);
  });

  const openDocument = useEffectEvent((documentId: string) => {
    navigation.setParams({ quoteId: undefined });
    if (store.getCart().quote?.id !== documentId) fillCart(documentId);
  });

  useEffect(() => {
    if (quoteId) openDocument(quoteId);
  }, [quoteId]);
}
