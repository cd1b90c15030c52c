import { discountEditSchema, editCartDiscount, previewDiscountedTotal, type Cart } from '@retail/core/domain/sales';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { BLANK_DISCOUNT, DiscountFields } from '../../../components/form/DiscountFields';
import { Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { useFormat } from '../../../hooks/format/useFormat';
import { useCartSettings } from './useCart';
import { useCartForm } from './useCartForm';

export function DiscountSheet({ cart, onDismiss }: { cart: Cart; onDismiss: () => void }): ReactElement {
  const { t } = useTranslation(['sales', 'common']);
  const { formatMoney } = useFormat();
  const settings = useCartSettings();
  const { form, control, submitForm, confirmDiscard } = useCartForm({
    schema: discountEditSchema,
    defaultValues: { discount: cart.discount ?? BLANK_DISCOUNT },
    applyEdit: (currentCart, edit) => editCartDiscount(currentCart, edit, settings),
    onSuccess: onDismiss,
  });
  const total = previewDiscountedTotal(cart, useWatch({ control }), settings);

  function removeDiscount(): void {
    form.setValue('discount.value', '');
    submitForm();
  }

  return (
    <Sheet
      title={t('discount.title')}
      onDismiss={() => confirmDiscard(onDismiss)}
      footer={
        <Row>
          <Button grow label={t('common:done')} onPress={submitForm} />
          {cart.discount && <Button variant="destructive" label={t('discount.remove')} onPress={removeDiscount} />}
        </Row>
      }
    >
      <DiscountFields
        control={control}
        currency={cart.currency}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <ListRow title={t('discount.newTotal')} value={total === null ? '—' : formatMoney(total, cart.currency)} />
    </Sheet>
  );
}
