import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ChipField, SelectField } from '../../../components/form/ChoiceFields';
import { useBankAccounts } from '../../../hooks/useBankAccounts';
import { PartyField } from '../../partyPicker';
import { FormSheet, useDraftFieldsForm, type PaymentSheetProps } from '../../purchases';

/** How a credit note is settled. It edits the draft's first payment. */
export function RefundSheet({ editor, onSubmit, isPending }: PaymentSheetProps): ReactElement {
  const { t } = useTranslation(['invoices', 'invoiceReading', 'purchases']);
  const form = useDraftFieldsForm(editor);
  const { control } = form;
  const method = editor.draft.payments[0]?.method;
  const banks = useBankAccounts();
  const methods = compact(['credit', 'cash', banks.length > 0 && 'bank'] as const);
  const saveLabel = t('invoiceReading:review.saveReturn');

  return (
    <FormSheet
      title={saveLabel}
      editor={editor}
      form={form}
      footer={<Button label={saveLabel} onPress={onSubmit} isPending={isPending} />}
    >
      <ChipField
        control={control}
        name="payments.0.method"
        label={t('returns.refundMethod')}
        options={methods.map((value) => ({ value, label: t(`returns.refundMethods.${value}`) }))}
      />
      {method === 'credit' && (
        <PartyField control={control} name="partyId" label={t('purchases:supplier')} role="supplier" />
      )}
      {method === 'bank' && (
        <SelectField
          control={control}
          name="payments.0.accountId"
          label={t('returns.bankAccount')}
          options={banks.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
    </FormSheet>
  );
}
