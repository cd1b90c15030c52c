import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../../components/form/ChoiceFields';
import { useWarehouseOptions } from '../../../components/useOptions';
import type { ScreenProps } from '../../../navigation/screenDefinition';
import { OutboundScreen } from './OutboundScreen';

export function StockTransferScreen({ route }: ScreenProps<'StockTransfer'>): ReactElement {
  const { t } = useTranslation('stock');
  const options = useWarehouseOptions();
  return (
    <OutboundScreen
      title={t('operations.transfer')}
      submitLabel={t('transfer.save')}
      warehouseLabel={t('transfer.from')}
      source={route.params}
      type="stockTransfer"
      renderFields={(control) => (
        <SelectField control={control} name="targetWarehouseId" label={t('transfer.to')} options={options} />
      )}
    />
  );
}
