import { createId } from '@retail/core/services/framework';
import type { ItemInput } from '@retail/core/services/items';
import type { ReactElement } from 'react';
import { useFieldArray, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { AmountField } from '../../../components/form/AmountField';
import { FieldRow } from '../../../components/form/FieldRow';
import { NumberField, TextField } from '../../../components/form/TextField';
import { Column } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { usePlatform } from '../../../hooks/usePlatform';
import { BarcodesField } from './BarcodesField';

interface UnitCardProps {
  control: Control<ItemInput>;
  index: number;
  onRemove: () => void;
}

function UnitCard({ control, index, onRemove }: UnitCardProps): ReactElement {
  const { t } = useTranslation('items');
  const [baseUnitName, currency] = useWatch({ control, name: ['baseUnitName', 'priceCurrency'] });
  const path = `otherUnits.${index}` as const;
  return (
    <Card>
      <Column gap="sm">
        <FieldRow>
          <TextField
            control={control}
            name={`${path}.name`}
            label={t('form.unitName')}
            placeholder={t('form.unitNameExample')}
          />
          <NumberField control={control} name={`${path}.factor`} label={t('form.factor')} unit={baseUnitName} />
        </FieldRow>
        <FieldRow>
          <AmountField control={control} name={`${path}.retailPrice`} label={t('retailPrice')} currency={currency} />
          <AmountField
            control={control}
            name={`${path}.wholesalePrice`}
            label={t('wholesalePrice')}
            currency={currency}
          />
        </FieldRow>
        <Text variant="caption" color="secondaryText">
          {t('form.derivedPriceHint')}
        </Text>
        <BarcodesField control={control} name={`${path}.barcodes`} />
      </Column>
      <Button variant="text" icon="trash-can-outline" label={t('form.removeUnit')} onPress={onRemove} />
    </Card>
  );
}

/** The units other than the base unit. */
export function UnitFields({ control }: { control: Control<ItemInput> }): ReactElement {
  const { t } = useTranslation('items');
  const platform = usePlatform();
  const { fields, append, remove } = useFieldArray({ control, name: 'otherUnits' });
  return (
    <>
      {fields.map(({ id }, index) => (
        <UnitCard key={id} control={control} index={index} onRemove={() => remove(index)} />
      ))}
      <Button
        variant="tonal"
        icon="plus"
        label={t('form.addUnit')}
        onPress={() =>
          append({ id: createId(platform), name: '', factor: '', retailPrice: '', wholesalePrice: '', barcodes: [] })
        }
      />
    </>
  );
}
