import type { ItemSelection } from '@retail/core/services/scanning';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/Sheet';
import { ItemFinder, type ItemFinderProps } from './ItemFinder';
import { ItemList } from './ItemList';
import { buildItemSelection } from './itemSelection';

interface ItemPickerSheetProps extends Pick<ItemFinderProps, 'priceTier' | 'asksOpeningQuantity' | 'includesInactive'> {
  title?: string;
  /** Called after `onDismiss`. */
  onSelect: (selection: ItemSelection) => void;
  onDismiss: () => void;
}

/** Picks one item by name or barcode, and creates a missing one in place. */
export function ItemPickerSheet({ title, onSelect, onDismiss, ...props }: ItemPickerSheetProps): ReactElement {
  const { t } = useTranslation('items');

  function completeSelection(selection: ItemSelection): void {
    onDismiss();
    onSelect(selection);
  }

  return (
    <Sheet title={title ?? t('chooseItem')} onDismiss={onDismiss} scrolls={false}>
      <ItemFinder {...props} showsGridButton={false} onSelect={completeSelection}>
        <ItemList
          search={{ includeInactive: props.includesInactive }}
          priceTier={props.priceTier}
          onSelect={(item) => completeSelection(buildItemSelection(item))}
        />
      </ItemFinder>
    </Sheet>
  );
}
