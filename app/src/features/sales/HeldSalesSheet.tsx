import { BusinessRuleError } from '@retail/core/domain';
import { priceCart, type Cart } from '@retail/core/domain/sales';
import { isolateUserText } from '@retail/core/formats/userText';
import { removeHeldSale, type HeldSale } from '@retail/core/services/sales';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Badge';
import { CardList } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Sheet } from '../../components/Sheet';
import { EmptyState } from '../../components/States';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/format/useFormat';
import { useCommand } from '../../hooks/useCommand';
import { useDialogs } from '../../hooks/useDialogs';
import { useCartSettings, useCartState, useCartStore } from './cart/useCart';
import { listCartFigures } from './listCartFigures';

const PREVIEW_LINE_COUNT = 4;

function HeldSaleRow({ heldSale, onResume }: { heldSale: HeldSale; onResume: (cart: Cart) => void }): ReactElement {
  const { t } = useTranslation(['sales', 'common']);
  const { formatMoney, formatInstant } = useFormat();
  const { requestConfirmation } = useDialogs();
  const { runCommand: removeSale } = useCommand(removeHeldSale);
  const { cart, heldAt, userName } = heldSale;
  const settings = useCartSettings();
  const { totals } = priceCart(cart, settings);
  const itemNames = cart.lines.slice(0, PREVIEW_LINE_COUNT).map((line) => isolateUserText(line.item.name));

  async function confirmRemoval(): Promise<void> {
    const options = { title: t('held.discardTitle'), confirmLabel: t('common:delete'), isDestructive: true };
    if (await requestConfirmation({ ...options, figures: listCartFigures(cart, settings) })) removeSale(cart.id);
  }

  return (
    <ListRow
      boldTitle
      title={cart.party?.name ?? t('walkInCustomer')}
      subtitle={`${formatInstant(heldAt)} · ${userName}`}
      onPress={() => onResume(cart)}
      trailing={
        <IconButton
          icon="trash-can-outline"
          color="secondaryText"
          label={t('held.discard')}
          onPress={() => void confirmRemoval()}
        />
      }
    >
      <Text variant="caption" color="secondaryText" numberOfLines={2}>
        {`${t('lineCount', { count: cart.lines.length })} · ${cart.note || itemNames.join(' · ')}`}
      </Text>
      <Text bold color="primary">
        {totals instanceof BusinessRuleError ? '—' : formatMoney(totals.total, cart.currency)}
      </Text>
    </ListRow>
  );
}

interface HeldSalesSheetProps {
  query: UseQueryResult<HeldSale[]>;
  onDismiss: () => void;
}

export function HeldSalesSheet({ query, onDismiss }: HeldSalesSheetProps): ReactElement {
  const { t } = useTranslation('sales');
  const store = useCartStore();
  const hasCurrentSale = useCartState().cart.lines.length > 0;
  const { runCommand: resumeSale } = useCommand((_session, cart: Cart) => store.switchCart(cart), {
    onSuccess: onDismiss,
  });
  return (
    <Sheet title={t('held.title')} onDismiss={onDismiss}>
      <QueryView query={query}>
        {(heldSales) =>
          heldSales.length === 0 ? (
            <EmptyState icon="pause-circle-outline" title={t('held.empty')} message={t('held.emptyMessage')} />
          ) : (
            <>
              {hasCurrentSale && <Banner message={t('held.swapHint')} />}
              <CardList>
                {heldSales.map((heldSale) => (
                  <HeldSaleRow key={heldSale.cart.id} heldSale={heldSale} onResume={resumeSale} />
                ))}
              </CardList>
            </>
          )
        }
      </QueryView>
    </Sheet>
  );
}
