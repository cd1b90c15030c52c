import { addSmallerUnit, getItemDetails, previewSmallerUnit, type ItemDetails } from '@retail/core/services/items';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/Card';
import { AmountField } from '../../../components/form/AmountField';
import { FieldRow } from '../../../components/form/FieldRow';
import { NumberField, TextField } from '../../../components/form/TextField';
import { useCommandForm } from '../../../components/form/useCommandForm';
import { Column } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { QueryScreen } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { ValueChange } from '../../../components/ValueChange';
import { useFormat } from '../../../hooks/format/useFormat';
import { useStockFormat } from '../../../hooks/format/useStockFormat';
import { useDialogs } from '../../../hooks/useDialogs';
import { useNewId } from '../../../hooks/useNewId';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { useAppNavigation, type ScreenProps } from '../../../navigation/screenDefinition';

function SmallerUnitForm(details: ItemDetails): ReactElement {
  const { t } = useTranslation(['itemCorrections', 'items', 'common']);
  const navigation = useAppNavigation();
  const { showToast } = useDialogs();
  const { formatPrice } = useFormat();
  const { formatStock } = useStockFormat();
  const { item, quantityThousandths, averageCost } = details;
  const unitName = item.units[0].name;
  const { control, submitForm, isPending } = useCommandForm(addSmallerUnit, {
    defaultValues: { id: useNewId(), itemId: item.id, name: '', factor: '', retailPrice: '' },
    onSuccess(conversion) {
      showToast(t('unit.saved', { unitName: conversion.unitName }));
      navigation.goBack();
    },
  });
  const [name, factor] = useWatch({ control, name: ['name', 'factor'] });
  const preview = previewSmallerUnit(details, factor);

  return (
    <Screen
      title={t('unit.action')}
      footer={<Button label={t('common:save')} onPress={submitForm} isPending={isPending} />}
    >
      <Column>
        <Text variant="subtitle" bold>
          {item.name}
        </Text>
        <Text variant="label" color="secondaryText">
          {t('unit.hint', { unitName })}
        </Text>
      </Column>
      <FieldRow>
        <TextField control={control} name="name" label={t('items:form.unitName')} placeholder={t('unit.nameExample')} />
        <NumberField control={control} name="factor" label={t('unit.factor', { unitName })} />
      </FieldRow>
      <AmountField control={control} name="retailPrice" label={t('unit.price')} currency={item.priceCurrency} />
      {preview && (
        <CardList>
          <ListRow
            title={t('unit.stock')}
            value={
              <ValueChange
                before={formatStock(quantityThousandths, unitName)}
                after={formatStock(preview.quantityThousandths, name)}
              />
            }
          />
          {averageCost !== null && preview.averageCost !== null && (
            <ListRow
              title={t('items:detail.averageCost')}
              value={<ValueChange before={formatPrice(averageCost)} after={formatPrice(preview.averageCost)} />}
            />
          )}
        </CardList>
      )}
    </Screen>
  );
}

export function SmallerUnitScreen({ route }: ScreenProps<'SmallerUnit'>): ReactElement {
  const { t } = useTranslation('itemCorrections');
  return (
    <QueryScreen title={t('unit.action')} query={useServiceQuery(getItemDetails, route.params.itemId)}>
      {(details) => <SmallerUnitForm {...details} />}
    </QueryScreen>
  );
}
