import { useIsFocused } from '@react-navigation/native';
import type { Item, Party } from '@retail/core/domain';
import { addScannedLine, priceCart, setCartCustomer, type ScannedAddition } from '@retail/core/domain/sales';
import { listHeldSales } from '@retail/core/services/sales';
import { memo, useCallback, useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Badge';
import { Row } from '../../components/Layout';
import { QueryScreen } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useDialogs } from '../../hooks/useDialogs';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import type { ScreenProps } from '../../navigation/screenDefinition';
import { ItemFinder, ItemGrid, type ItemFinderHandle } from '../itemPicker';
import { PartyPickerSheet } from '../partyPicker';
import { PrintFailureBanner } from '../printing';
import { CartChips } from './cart/CartChips';
import { CartFooter } from './cart/CartFooter';
import { CartList } from './cart/CartList';
import { CartQuantityBadge } from './cart/CartQuantityBadge';
import { DetailsSheet } from './cart/DetailsSheet';
import { DiscountSheet } from './cart/DiscountSheet';
import { LineSheet } from './cart/LineSheet';
import { useCartLoader, useCartSettings, useCartState, useCartStore, useCorrectionCartDisposal } from './cart/useCart';
import { HeldSalesSheet } from './HeldSalesSheet';
import { LastDocumentCard } from './LastDocumentCard';
import { SaleActions } from './SaleActions';
import { ShiftBanner } from './ShiftBanner';
import { useCartCommands } from './useCartCommands';
import { useQuoteConversion } from './useQuoteConversion';

type SheetName = 'customer' | 'details' | 'discount' | 'heldSales';

const MemoizedItemGrid = memo(ItemGrid);

function renderTileBadge(item: Item): ReactElement {
  return <CartQuantityBadge itemId={item.id} />;
}

function SaleEditor(props: ScreenProps<'Sale'>): ReactElement {
  const { t } = useTranslation('sales');
  const { showError, showToast } = useDialogs();
  const isTablet = useIsTablet();
  const store = useCartStore();
  const settings = useCartSettings();
  const { cart, lastDocument, hasAutosaveFailed } = useCartState();
  const { lines, totals } = useMemo(() => priceCart(cart, settings), [cart, settings]);
  const heldSalesQuery = useServiceQuery(listHeldSales, undefined);
  const [sheet, setSheet] = useState<SheetName | null>(props.route.params?.showsHeldSales ? 'heldSales' : null);
  const closeSheet = (): void => setSheet(null);
  const [editedLineKey, setEditedLineKey] = useState<number | null>(null);
  const editedLine = cart.lines.find(({ key }) => key === editedLineKey);
  const { priceTier } = cart;
  const isCorrection = !!props.route.params?.corrects;
  const isFocused = useIsFocused();
  const commands = useCartCommands();
  const finderRef = useRef<ItemFinderHandle>(null);
  useQuoteConversion(props);

  useEffect(() => {
    if (!isFocused) return;
    for (const text of store.takeDeferredScans()) finderRef.current?.enqueueScan(text);
  }, [isFocused, store]);

  const { navigation } = props;
  const scannedText = props.route.params?.scannedText;
  useEffect(() => {
    if (!scannedText) return;
    navigation.setParams({ scannedText: undefined });
    finderRef.current?.enqueueScan(scannedText);
  }, [navigation, scannedText]);

  const addLine = useCallback(
    (addition: ScannedAddition) => {
      try {
        store.updateCart((current) => addScannedLine(current, addition, settings));
      } catch (error) {
        showError(error);
      }
    },
    [store, settings, showError],
  );

  function selectCustomer(party: Party | null): void {
    store.updateCart((current) => setCartCustomer(current, party, settings));
    const newTier = store.getCart().priceTier;
    if (newTier !== priceTier && lines.length > 0) showToast(t(`customerTier.${newTier}`));
  }

  return (
    <Screen
      title={t('title')}
      scrolls={false}
      isWide={isTablet}
      actions={<SaleActions cart={cart} totals={totals} commands={commands} onOpenSheet={setSheet} />}
      footer={
        <CartFooter cart={cart} totals={totals} commands={commands} onEditDiscount={() => setSheet('discount')} />
      }
    >
      <Row grow gap="lg" align="stretch">
        <ItemFinder
          ref={finderRef}
          onSelect={addLine}
          priceTier={priceTier}
          renderTileBadge={renderTileBadge}
          showsGridButton={!isTablet}
          isPaused={!isFocused || !!sheet || !!editedLine || commands.isPending}
        >
          <CartList
            cart={cart}
            lines={lines}
            onEditLine={setEditedLineKey}
            header={
              <>
                <CartChips
                  cart={cart}
                  heldCount={isCorrection ? 0 : (heldSalesQuery.data?.length ?? 0)}
                  onOpenSheet={setSheet}
                />
                <ShiftBanner />
                <PrintFailureBanner />
                {hasAutosaveFailed && <Banner tone="error" message={t('autosaveFailed')} />}
                {lines.length === 0 && lastDocument && <LastDocumentCard document={lastDocument} />}
              </>
            }
          />
        </ItemFinder>
        {isTablet && <MemoizedItemGrid priceTier={priceTier} onSelect={addLine} renderTileBadge={renderTileBadge} />}
      </Row>
      {editedLine && <LineSheet cart={cart} line={editedLine} onDismiss={() => setEditedLineKey(null)} />}
      {sheet === 'customer' && (
        <PartyPickerSheet
          role="customer"
          noPartyLabel={t('walkInCustomer')}
          onSelect={selectCustomer}
          onDismiss={closeSheet}
        />
      )}
      {sheet === 'discount' && <DiscountSheet cart={cart} onDismiss={closeSheet} />}
      {sheet === 'details' && <DetailsSheet cart={cart} onDismiss={closeSheet} />}
      {sheet === 'heldSales' && <HeldSalesSheet query={heldSalesQuery} onDismiss={closeSheet} />}
    </Screen>
  );
}

export function SaleScreen(props: ScreenProps<'Sale'>): ReactNode {
  const { t } = useTranslation('sales');
  useCorrectionCartDisposal();
  return (
    <QueryScreen title={t('title')} query={useCartLoader()}>
      {() => <SaleEditor {...props} />}
    </QueryScreen>
  );
}
