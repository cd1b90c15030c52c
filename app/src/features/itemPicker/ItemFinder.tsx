import type { Item } from '@retail/core/domain';
import { isLikelyBarcode } from '@retail/core/domain/items';
import { useImperativeHandle, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { Banner } from '../../components/Badge';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { SearchInput } from '../../components/SearchInput';
import { useDialogs } from '../../hooks/useDialogs';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { usePermission } from '../../hooks/useSession';
import { ScannerPanel, useScannerInput } from '../scanning';
import { AmbiguousBarcodeSheet } from './AmbiguousBarcodeSheet';
import { ItemGrid, type ItemGridProps } from './ItemGrid';
import { ItemList } from './ItemList';
import { buildItemSelection, type FoundItem } from './itemSelection';
import { QuickItemSheet } from './QuickItemSheet';
import { useScanQueue } from './useScanQueue';
import { useSearchText } from './useSearchText';

export interface ItemFinderHandle {
  enqueueScan: (text: string) => void;
}

export interface ItemFinderProps extends Pick<ItemGridProps, 'priceTier' | 'renderTileBadge' | 'includesInactive'> {
  ref?: Ref<ItemFinderHandle>;
  onSelect: (selection: FoundItem) => void;
  /** The cart or line list. It stays mounted while search results or the grid replace it. */
  children: ReactNode;
  showsGridButton?: boolean;
  /** False for a purchase or a count, which sets a new item's stock itself. */
  asksOpeningQuantity?: boolean;
  /** Ignores the camera and defers keyboard scans, as while the screen has a sheet open. */
  isPaused?: boolean;
}

/** Selects items by name, keyboard scanner, camera or group. Its `Screen` needs `scrolls={false}`. */
export function ItemFinder({ ref, ...props }: ItemFinderProps): ReactElement {
  const { onSelect, children, priceTier = 'retail', showsGridButton = true, asksOpeningQuantity = true } = props;
  const { includesInactive, renderTileBadge } = props;
  const { t } = useTranslation(['items', 'scanning', 'common']);
  const { showToast } = useDialogs();
  const canCreate = usePermission('items.manage');
  const isNarrow = useIsNarrowScreen();
  const [panel, setPanel] = useState<'grid' | 'camera' | null>(null);
  const [newItemName, setNewItemName] = useState<string | null>(null);
  const hasSheet = !!props.isPaused || newItemName !== null;
  const { enqueueScan, prompt, unknownBarcodes, clearUnknownBarcodes } = useScanQueue(onSelect, {
    isPaused: hasSheet,
    includesInactive,
  });
  useImperativeHandle(ref, () => ({ enqueueScan }));
  const isPaused = hasSheet || prompt !== null;
  const { inputProps, takeText, restoreText, clearText } = useScannerInput(!isPaused);
  const searchText = useSearchText(inputProps.value.trim());

  function submitText(): void {
    const text = takeText().trim();
    if (text === '') return;
    if (isPaused) showToast(t('scanning:scanDeferred'));
    // Any text is looked up as a barcode first. If none matches and `isLikelyBarcode` is false, it is restored as a
    // search.
    enqueueScan(text, isLikelyBarcode(text) ? undefined : () => restoreText(text));
  }

  function selectResult(item: Item): void {
    clearText();
    setNewItemName(null);
    onSelect(buildItemSelection(item, searchText));
  }

  function togglePanel(name: 'grid' | 'camera'): void {
    if (inputProps.showSoftInputOnFocus) Keyboard.dismiss();
    clearText();
    setPanel(panel === name ? null : name);
  }

  function startNewItem(): void {
    if (isLikelyBarcode(searchText)) submitText();
    else setNewItemName(searchText);
  }

  return (
    <Column grow gap="sm">
      <Row>
        <Column grow>
          <SearchInput
            {...inputProps}
            aria-label={t('searchPlaceholder')}
            placeholder={t(isNarrow ? 'common:search' : 'searchPlaceholder')}
            onSubmitEditing={submitText}
          />
        </Column>
        {showsGridButton && (
          <IconButton
            tonal
            icon={panel === 'grid' ? 'format-list-bulleted' : 'view-grid-outline'}
            label={t(panel === 'grid' ? 'hideGrid' : 'showGrid')}
            onPress={() => togglePanel('grid')}
          />
        )}
        <IconButton tonal icon="barcode-scan" label={t('scanning:scanBarcode')} onPress={() => togglePanel('camera')} />
      </Row>
      {panel === 'camera' && <ScannerPanel onScan={enqueueScan} onClose={() => setPanel(null)} isPaused={isPaused} />}
      {unknownBarcodes.length > 0 && (
        <Banner tone="error" message={t('unknownBarcodeRefusal', { barcode: unknownBarcodes.slice(-3).join(', ') })}>
          <Button variant="text" label={t('common:ok')} onPress={clearUnknownBarcodes} />
        </Banner>
      )}
      {searchText !== '' && (
        <ItemList
          search={{ searchText, includeInactive: includesInactive }}
          priceTier={priceTier}
          onSelect={selectResult}
          onCreate={canCreate ? startNewItem : undefined}
        />
      )}
      {panel === 'grid' && (
        <Column grow style={searchText !== '' && styles.hidden}>
          <ItemGrid
            priceTier={priceTier}
            onSelect={onSelect}
            includesInactive={includesInactive}
            renderTileBadge={renderTileBadge}
          />
        </Column>
      )}
      <Column grow gap="sm" style={(searchText !== '' || panel === 'grid') && styles.hidden}>
        {children}
      </Column>
      {newItemName !== null && (
        <QuickItemSheet
          name={newItemName}
          asksOpeningQuantity={asksOpeningQuantity}
          onSave={selectResult}
          onCancel={() => setNewItemName(null)}
        />
      )}
      {prompt?.selections.length === 0 && (
        <QuickItemSheet
          key={prompt.barcode}
          scan={prompt}
          asksOpeningQuantity={asksOpeningQuantity}
          onSave={(item) => prompt.resolve(buildItemSelection(item))}
          onCancel={() => prompt.resolve(null)}
        />
      )}
      {!!prompt?.selections.length && <AmbiguousBarcodeSheet prompt={prompt} priceTier={priceTier} />}
    </Column>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
