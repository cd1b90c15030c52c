import type { Item } from '@retail/core/domain';
import { addItemBarcode } from '@retail/core/services/items';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../components/OptionSheet';
import { SearchInput } from '../../components/SearchInput';
import { Sheet } from '../../components/Sheet';
import { useCommand } from '../../hooks/useCommand';
import { ItemList } from './ItemList';

interface LinkBarcodeSheetProps {
  barcode: string;
  onSave: (item: Item) => void;
  onDismiss: () => void;
}

/** Gives `barcode` to an existing item, and asks for the unit if the item has several. */
export function LinkBarcodeSheet({ barcode, onSave, onDismiss }: LinkBarcodeSheetProps): ReactElement {
  const { t } = useTranslation('items', { keyPrefix: 'linkBarcode' });
  const [searchText, setSearchText] = useState('');
  const [selectedItem, setSelectedItem] = useState<Item | null>(null);
  const { runCommand } = useCommand(addItemBarcode, { onSuccess: onSave });

  function selectItem(item: Item): void {
    if (item.units.length > 1) setSelectedItem(item);
    else runCommand({ itemId: item.id, unitId: item.units[0].id, barcode });
  }

  if (selectedItem) {
    return (
      <OptionSheet
        title={t('unitTitle')}
        options={selectedItem.units.map(({ id, name }) => ({ value: id, label: name }))}
        onSelect={(unitId) => runCommand({ itemId: selectedItem.id, unitId, barcode })}
        onDismiss={() => setSelectedItem(null)}
      />
    );
  }
  return (
    <Sheet title={t('itemTitle')} scrolls={false} onDismiss={onDismiss}>
      <SearchInput placeholder={t('searchPlaceholder')} value={searchText} onChangeText={setSearchText} autoFocus />
      <ItemList search={{ searchText }} onSelect={selectItem} />
    </Sheet>
  );
}
