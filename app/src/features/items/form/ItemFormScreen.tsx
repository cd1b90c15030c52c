import { convertArabicKeys } from '@retail/core/domain';
import { isLikelyBarcode } from '@retail/core/domain/items';
import { extractItemBarcode } from '@retail/core/formats/barcodes';
import { getItemDetails, toItemInput, type ItemInput } from '@retail/core/services/items';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryScreen } from '../../../components/QueryView';
import { useNewId } from '../../../hooks/useNewId';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { useSessionState } from '../../../hooks/useSession';
import type { ScreenProps } from '../../../navigation/screenDefinition';
import { ItemForm } from './ItemForm';

function EditItemForm({ itemId }: { itemId: string }): ReactElement {
  const { t } = useTranslation('items');
  return (
    <QueryScreen title={t('editItem')} query={useServiceQuery(getItemDetails, itemId)}>
      {({ item }) => <ItemForm isNew={false} defaultValues={toItemInput(item)} />}
    </QueryScreen>
  );
}

export function ItemFormScreen({ route }: ScreenProps<'ItemForm'>): ReactElement {
  const { t } = useTranslation('items');
  const { baseCurrency } = useSessionState();
  const id = useNewId();
  const { itemId, groupId = null, searchText = '' } = route.params;
  if (itemId) return <EditItemForm itemId={itemId} />;

  const defaultValues: ItemInput = {
    ...(isLikelyBarcode(searchText)
      ? { name: '', barcodes: [extractItemBarcode(convertArabicKeys(searchText))] }
      : { name: searchText, barcodes: [] }),
    id,
    groupId,
    baseUnitName: t('defaultUnitName'),
    retailPrice: '',
    otherUnits: [],
    priceCurrency: baseCurrency.id,
    taxClass: 'standard',
    isService: false,
  };
  return <ItemForm isNew defaultValues={defaultValues} />;
}
