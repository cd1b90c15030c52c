import type { InvoiceReturnType, Item } from '@retail/core/domain';
import type { UnlinkedReturnInput } from '@retail/core/services/invoices';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { ChipGroup } from '../../../components/Chip';
import { AmountField } from '../../../components/form/AmountField';
import { CollapsibleFields } from '../../../components/form/CollapsibleFields';
import { ExpiryDateField } from '../../../components/form/DateField';
import { NumberField, TextField } from '../../../components/form/TextField';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { Section } from '../../../components/Section';
import { SPACING } from '../../../theme/tokens';
import { BatchPicker } from '../../stock';

interface UnlinkedReturnLineProps {
  type: InvoiceReturnType;
  item: Item;
  index: number;
  onUnitChange: (unitId: string) => void;
  onRemove: () => void;
}

export function UnlinkedReturnLine({
  type,
  item,
  index,
  onUnitChange,
  onRemove,
}: UnlinkedReturnLineProps): ReactElement {
  const { t } = useTranslation(['common', 'invoices']);
  const { control, setValue } = useFormContext<UnlinkedReturnInput>();
  const [currency, warehouseId, unitId, lotNumber, expiryDate] = useWatch({
    control,
    name: ['currency', 'warehouseId', `lines.${index}.unitId`, `lines.${index}.lotNumber`, `lines.${index}.expiryDate`],
  });
  const removeLabel = t('invoices:returns.removeItem', { itemName: item.name });

  return (
    <Card style={{ paddingVertical: SPACING.sm }}>
      <Section
        title={item.name}
        action={<IconButton icon="trash-can-outline" color="secondaryText" label={removeLabel} onPress={onRemove} />}
      />
      {item.units.length > 1 && (
        <ChipGroup
          options={item.units.map(({ id, name }) => ({ value: id, label: name }))}
          value={unitId}
          onChange={onUnitChange}
        />
      )}
      <Row align="flex-start">
        <Column grow>
          <NumberField control={control} name={`lines.${index}.quantity`} label={t('quantity')} />
        </Column>
        <Column style={{ flex: 2.4 }}>
          <AmountField control={control} name={`lines.${index}.unitPrice`} label={t('price')} currency={currency} />
        </Column>
      </Row>
      {type === 'purchaseReturn' ? (
        <BatchPicker
          itemId={item.id}
          warehouseId={warehouseId}
          unitName={item.units[0].name}
          value={{ lotNumber: lotNumber ?? '', expiryDate: expiryDate ?? null }}
          onChange={(batch) => {
            setValue(`lines.${index}.lotNumber`, batch.lotNumber, { shouldDirty: true });
            setValue(`lines.${index}.expiryDate`, batch.expiryDate, { shouldDirty: true });
          }}
        />
      ) : (
        <CollapsibleFields title={t('invoices:returns.batch')} isInitiallyExpanded={!!lotNumber}>
          <TextField control={control} name={`lines.${index}.lotNumber`} label={t('lotNumber')} autoCorrect={false} />
          <ExpiryDateField control={control} name={`lines.${index}.expiryDate`} />
        </CollapsibleFields>
      )}
    </Card>
  );
}
