import type { ItemSelection } from '@retail/core/services/scanning';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../hooks/useDialogs';
import { ItemFinder, type ItemFinderProps } from '../itemPicker';

/** An `ItemFinder` that also finds inactive items, and refuses services. */
export function StockItemFinder({ onSelect, ...props }: ItemFinderProps): ReactElement {
  const { t } = useTranslation('stock');
  const { showToast } = useDialogs();

  function selectItem(selection: ItemSelection): void {
    if (selection.item.isService) showToast(t('errors.serviceHasNoStock', { itemName: selection.item.name }));
    else onSelect(selection);
  }

  return <ItemFinder {...props} onSelect={selectItem} asksOpeningQuantity={false} includesInactive />;
}
