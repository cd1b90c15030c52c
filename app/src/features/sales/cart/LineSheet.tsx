import { getItemUnit } from '@retail/core/domain';
import {
  editCartLine,
  getCartListPrice,
  getCartUnitPrice,
  lineEditSchema,
  removeCartLine,
  type Cart,
  type CartLine,
} from '@retail/core/domain/sales';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ChipGroup } from '../../../components/Chip';
import { AmountField } from '../../../components/form/AmountField';
import { BLANK_DISCOUNT, DiscountFields } from '../../../components/form/DiscountFields';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { NumberField } from '../../../components/form/TextField';
import { Row } from '../../../components/Layout';
import { Sheet } from '../../../components/Sheet';
import { useFormat } from '../../../hooks/format/useFormat';
import { LotPicker } from './LotPicker';
import { useCartSettings, useCartStore } from './useCart';
import { useCartForm } from './useCartForm';

interface LineSheetProps {
  cart: Cart;
  line: CartLine;
  onDismiss: () => void;
}

export function LineSheet({ cart, line, onDismiss }: LineSheetProps): ReactElement {
  const { t } = useTranslation(['sales', 'common']);
  const { formatPrice } = useFormat();
  const store = useCartStore();
  const settings = useCartSettings();
  const { item } = line;
  const { form, control, submitForm, confirmDiscard } = useCartForm({
    schema: lineEditSchema,
    defaultValues: {
      quantity: line.quantity,
      unitId: line.unit.id,
      unitPrice: getCartUnitPrice(cart, line, settings),
      discount: line.discount ?? BLANK_DISCOUNT,
      chosenBatch: line.chosenBatch,
    },
    applyEdit: (currentCart, edit) => editCartLine(currentCart, line, edit, settings),
    onSuccess: onDismiss,
  });
  const [unitId, chosenBatch] = useWatch({ control, name: ['unitId', 'chosenBatch'] });

  function getListPrice(id: string): string {
    return getCartListPrice(cart, { item, unit: getItemUnit(item, id) }, settings);
  }

  function changeUnit(id: string): void {
    if (id === unitId) return;
    form.setValue('unitId', id, { shouldDirty: true });
    form.setValue('unitPrice', getListPrice(id));
  }

  function removeLine(): void {
    onDismiss();
    store.updateCart((currentCart) => removeCartLine(currentCart, line.key));
  }

  return (
    <Sheet
      title={item.name}
      onDismiss={() => confirmDiscard(onDismiss)}
      footer={
        <Row>
          <Button grow label={t('common:done')} onPress={submitForm} />
          <Button variant="destructive" icon="trash-can-outline" label={t('common:remove')} onPress={removeLine} />
        </Row>
      }
    >
      <NumberField
        control={control}
        name="quantity"
        label={t('common:quantity')}
        unit={getItemUnit(item, unitId).name}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      {item.units.length > 1 && (
        <FieldFrame label={t('common:unit')}>
          <ChipGroup
            options={item.units.map((unit) => ({ value: unit.id, label: unit.name }))}
            value={unitId}
            onChange={changeUnit}
          />
        </FieldFrame>
      )}
      <AmountField
        control={control}
        name="unitPrice"
        label={t('common:price')}
        currency={cart.currency}
        hint={t('line.listPrice', { price: formatPrice(getListPrice(unitId), cart.currency) })}
      />
      <DiscountFields control={control} currency={cart.currency} />
      <LotPicker
        item={item}
        warehouseId={cart.warehouseId}
        value={chosenBatch}
        onChange={(batch) => form.setValue('chosenBatch', batch, { shouldDirty: true })}
      />
    </Sheet>
  );
}
