import { addCartLine, priceCart, type CartAddition } from '@retail/core/domain/sales';
import { listHeldSales } from '@retail/core/services/sales';
import { memo, useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Banner } from '../../components/Badge';
import { Chip } from '../../components/Chip';
import { Row } from '../../components/Layout';
import { QueryScreen } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useDialogs } from '../../hooks/useDialogs';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useFormat } from '../../i18n/useFormat';
import type { ScreenProps } from '../../navigation/screenDefinition';
import { TABLET_MIN_WIDTH } from '../../theme/tokens';
import { ItemFinder } from '../items/ItemFinder';
import { ItemGrid } from '../items/ItemGrid';
import { CartChips } from './cart/CartChips';
import { CartFooter } from './cart/CartFooter';
import { CartList } from './cart/CartList';
import { DetailsSheet } from './cart/DetailsSheet';
import { useCartLoader, useCartSettings, useCartState, useCartStore } from './cart/useCart';
import { HeldSalesSheet } from './HeldSalesSheet';
import { LastDocumentCard } from './LastDocumentCard';
import { SaleActions } from './SaleActions';
import { ShiftBanner } from './ShiftBanner';
import { useSourceDocument } from './useSourceDocument';

const MemoizedItemGrid = memo(ItemGrid);

function SaleEditor(props: ScreenProps<'Sale'>): ReactElement {
  const { t } = useTranslation('sales');
  const { formatDate } = useFormat();
  const { showError } = useDialogs();
  const isTablet = useWindowDimensions().width >= TABLET_MIN_WIDTH;
  const store = useCartStore();
  const settings = useCartSettings();
  const { cart, lastDocument, hasAutosaveFailed } = useCartState();
  const { lines, totals } = useMemo(() => priceCart(cart, settings), [cart, settings]);
  const heldSalesQuery = useServiceQuery(listHeldSales, undefined);
  const heldCount = heldSalesQuery.data?.length ?? 0;
  const [sheet, setSheet] = useState<'details' | 'heldSales' | null>(
    props.route.params?.showsHeldSales ? 'heldSales' : null,
  );
  const { quote, businessDate, note, priceTier } = cart;
  useSourceDocument(props);

  const addLine = useCallback(
    (addition: CartAddition) => {
      try {
        store.updateCart((current) => addCartLine(current, addition));
      } catch (error) {
        showError(error);
      }
    },
    [store, showError],
  );

  return (
    <Screen
      title={t('title')}
      scrolls={false}
      isWide={isTablet}
      actions={<SaleActions cart={cart} totals={totals} onOpenSheet={setSheet} />}
      footer={<CartFooter cart={cart} totals={totals} />}
    >
      <Row grow gap="lg" align="stretch">
        <ItemFinder onSelect={addLine} priceTier={priceTier} showsGridButton={!isTablet}>
          <CartChips cart={cart}>
            {!!businessDate && (
              <Chip
                isSelected
                icon="calendar-edit"
                label={formatDate(businessDate)}
                onPress={() => setSheet('details')}
              />
            )}
            {!!note && <Chip icon="note-text-outline" label={note} onPress={() => setSheet('details')} />}
            {quote && (
              <Chip
                isSelected
                icon="file-document-outline"
                label={t('quote.source', { number: quote.number })}
                onPress={() => props.navigation.navigate('DocumentDetail', { documentId: quote.id })}
              />
            )}
            {heldCount > 0 && (
              <Chip icon="pause" label={t('held.count', { heldCount })} onPress={() => setSheet('heldSales')} />
            )}
          </CartChips>
          <ShiftBanner />
          {hasAutosaveFailed && <Banner tone="error" message={t('autosaveFailed')} />}
          <CartList
            cart={cart}
            lines={lines}
            header={lines.length === 0 && lastDocument && <LastDocumentCard document={lastDocument} />}
          />
        </ItemFinder>
        {isTablet && <MemoizedItemGrid priceTier={priceTier} onSelect={addLine} />}
      </Row>
      {sheet === 'details' && <DetailsSheet cart={cart} onDismiss={() => setSheet(null)} />}
      {sheet === 'heldSales' && <HeldSalesSheet query={heldSalesQuery} onDismiss={() => setSheet(null)} />}
    </Screen>
  );
}

export function SaleScreen(props: ScreenProps<'Sale'>): ReactNode {
  const { t } = useTranslation('sales');
  return (
    <QueryScreen title={t('title')} query={useCartLoader()}>
      {() => <SaleEditor {...props} />}
    </QueryScreen>
  );
}
