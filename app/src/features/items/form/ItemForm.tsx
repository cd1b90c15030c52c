import { saveItem, type ItemInput } from '@retail/core/services/items';
import type { ReactElement } from 'react';
import { useWatch, type FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { AmountField } from '../../../components/form/AmountField';
import { SwitchField } from '../../../components/form/ChoiceFields';
import { CollapsibleFields } from '../../../components/form/CollapsibleFields';
import { ExpiryDateField } from '../../../components/form/DateField';
import { FieldRow } from '../../../components/form/FieldRow';
import { SharedCurrencyField } from '../../../components/form/SharedCurrencyField';
import { TaxClassField } from '../../../components/form/TaxClassField';
import { NumberField, TextField } from '../../../components/form/TextField';
import { useCommandForm } from '../../../components/form/useCommandForm';
import { Screen } from '../../../components/Screen';
import { useDialogs } from '../../../hooks/useDialogs';
import { usePermission } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/screenDefinition';
import { GroupField } from '../groups/GroupField';
import { BarcodesField } from './BarcodesField';
import { UnitFields } from './UnitFields';

function listPriceNames({ otherUnits = [] }: ItemInput): FieldPath<ItemInput>[] {
  const paths = ['', ...otherUnits.map((_, index) => `otherUnits.${index}.` as const)] as const;
  return paths.flatMap((path) => [`${path}retailPrice`, `${path}wholesalePrice`] as const);
}

export function ItemForm({ isNew, defaultValues }: { isNew: boolean; defaultValues: ItemInput }): ReactElement {
  const { t } = useTranslation(['items', 'itemCorrections', 'common']);
  const navigation = useAppNavigation();
  const { showToast } = useDialogs();
  const canViewCosts = usePermission('costs.view');
  const { form, control, submitForm, isPending } = useCommandForm(saveItem, {
    defaultValues,
    onSuccess() {
      showToast(t('common:saved'));
      navigation.goBack();
    },
  });
  const [isService, currency, baseUnitName] = useWatch({
    control,
    name: ['isService', 'priceCurrency', 'baseUnitName'],
  });
  const asksOpeningStock = isNew && !isService;

  return (
    <Screen
      title={t(isNew ? 'newItem' : 'editItem')}
      footer={<Button label={t('common:save')} onPress={submitForm} isPending={isPending} />}
    >
      <TextField control={control} name="name" label={t('common:name')} />
      <FieldRow>
        <AmountField control={control} name="retailPrice" label={t('retailPrice')} currency={currency} />
        <AmountField control={control} name="wholesalePrice" label={t('wholesalePrice')} currency={currency} />
      </FieldRow>
      {asksOpeningStock && (
        <FieldRow>
          <AmountField control={control} name="cost" label={t('cost')} />
          <NumberField control={control} name="openingQuantity" label={t('quantityOnHand')} unit={baseUnitName} />
        </FieldRow>
      )}
      <FieldRow>
        <TextField control={control} name="baseUnitName" label={t('form.baseUnit')} selectTextOnFocus />
        <GroupField control={control} name="groupId" label={t('group')} noGroupLabel={t('groups.none')} canCreate />
      </FieldRow>
      <BarcodesField control={control} name="barcodes" />
      <TaxClassField control={control} />
      <UnitFields control={control} />
      {!isNew && !isService && (
        <Button
          variant="text"
          label={t('itemCorrections:unit.action')}
          onPress={() => navigation.replace('SmallerUnit', { itemId: defaultValues.id })}
        />
      )}
      <CollapsibleFields>
        {asksOpeningStock && (
          <>
            <TextField
              control={control}
              name="openingLotNumber"
              label={t('common:lotNumber')}
              hint={t('form.openingBatchHint')}
              autoCorrect={false}
            />
            <ExpiryDateField control={control} name="openingExpiryDate" />
          </>
        )}
        {!isNew && !isService && canViewCosts && (
          <AmountField control={control} name="cost" label={t('cost')} hint={t('form.costHint')} />
        )}
        {!isService && (
          <NumberField
            control={control}
            name="minimumStock"
            label={t('minimumStock')}
            hint={t('form.minimumStockHint')}
            unit={baseUnitName}
          />
        )}
        <SharedCurrencyField
          form={form}
          listAmountNames={listPriceNames}
          name="priceCurrency"
          label={t('form.priceCurrency')}
          hint={t('form.priceCurrencyHint')}
        />
        <SwitchField control={control} name="isService" label={t('service')} hint={t('form.serviceHint')} />
      </CollapsibleFields>
    </Screen>
  );
}
