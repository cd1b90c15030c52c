import {
  getOpeningDefaults,
  postOpeningStock,
  type OpeningDefaults,
  type OpeningSource,
} from '@retail/core/services/stock';
import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { AmountField } from '../../components/form/AmountField';
import { useCommandForm } from '../../components/form/useCommandForm';
import { Column } from '../../components/Layout';
import { QueryScreen } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useDialogs } from '../../hooks/useDialogs';
import { useNewId } from '../../hooks/useNewId';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useSessionState } from '../../hooks/useSession';
import { useAppNavigation, type ScreenProps } from '../../navigation/screenDefinition';
import { usePostingCommand } from '../corrections';
import { BatchFields, buildBatchEntries } from './BatchFields';
import { WarehousePicker } from './warehouses/WarehousePicker';

interface OpeningStockFormProps {
  source: OpeningSource;
  defaults: OpeningDefaults;
  onWarehouseChange: (warehouseId: string) => void;
}

function OpeningStockForm({ source, defaults, onWarehouseChange }: OpeningStockFormProps): ReactElement {
  const { t } = useTranslation(['stock', 'common']);
  const navigation = useAppNavigation();
  const { showToast } = useDialogs();
  const { stock, batches, cost } = defaults;
  const { item } = stock;
  const { command, showReplacement, previewLabel } = usePostingCommand(postOpeningStock);
  const { form, control, submitForm, isPending, confirmDiscard } = useCommandForm(command, {
    defaultValues: {
      id: useNewId(),
      ...source,
      batches: buildBatchEntries(stock, batches),
      cost,
    },
    onSuccess(document) {
      if (showReplacement) return showReplacement(document);
      showToast(t('common:saved'));
      navigation.goBack();
    },
  });

  return (
    <Screen
      title={t('documentTypes.openingStock')}
      footer={<Button label={previewLabel ?? t('common:save')} onPress={submitForm} isPending={isPending} />}
    >
      <Column>
        <Text variant="subtitle" bold>
          {item.name}
        </Text>
        <Text variant="label" color="secondaryText">
          {t(source.sourceDocumentId ? 'opening.correctionHint' : 'opening.hint')}
        </Text>
      </Column>
      <WarehousePicker value={source.warehouseId} onChange={(id) => confirmDiscard(() => onWarehouseChange(id))} />
      <AmountField
        control={control}
        name="cost"
        label={t('opening.cost', { unitName: item.units[0].name })}
        hint={t('opening.costHint')}
      />
      <FormProvider {...form}>
        <BatchFields stock={stock} isCount />
      </FormProvider>
    </Screen>
  );
}

export function OpeningStockScreen({ route }: ScreenProps<'OpeningStock'>): ReactElement {
  const { t } = useTranslation('stock');
  const { device } = useSessionState();
  const [warehouseId, setWarehouseId] = useState(route.params.warehouseId ?? device.warehouseId);
  const source = { itemId: route.params.itemId, warehouseId, sourceDocumentId: route.params.corrects?.id };
  return (
    <QueryScreen title={t('documentTypes.openingStock')} query={useServiceQuery(getOpeningDefaults, source)}>
      {(defaults) => (
        <OpeningStockForm key={warehouseId} source={source} defaults={defaults} onWarehouseChange={setWarehouseId} />
      )}
    </QueryScreen>
  );
}
