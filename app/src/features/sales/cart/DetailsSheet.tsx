import { getToday } from '@retail/core/domain';
import { detailsEditSchema, editCartDetails, type Cart } from '@retail/core/domain/sales';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { DateField } from '../../../components/form/DateField';
import { TextField } from '../../../components/form/TextField';
import { Sheet } from '../../../components/Sheet';
import { usePlatform } from '../../../hooks/usePlatform';
import { useCartForm } from './useCartForm';

export function DetailsSheet({ cart, onDismiss }: { cart: Cart; onDismiss: () => void }): ReactElement {
  const { t } = useTranslation(['sales', 'common']);
  const { clock } = usePlatform();
  const { control, submitForm, confirmDiscard } = useCartForm({
    schema: detailsEditSchema,
    defaultValues: { businessDate: cart.businessDate ?? '', note: cart.note },
    applyEdit: (currentCart, edit) => editCartDetails(currentCart, edit, getToday(clock)),
    onSuccess: onDismiss,
  });
  return (
    <Sheet
      title={t('details.title')}
      onDismiss={() => confirmDiscard(onDismiss)}
      footer={<Button label={t('common:done')} onPress={submitForm} />}
    >
      <DateField control={control} name="businessDate" label={t('common:date')} hint={t('details.dateHint')} />
      <TextField control={control} name="note" label={t('common:note')} />
    </Sheet>
  );
}
