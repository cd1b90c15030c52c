import type { InvoiceReturnType } from '@retail/core/domain';
import {
  listUnfinishedReturns,
  previewReturn,
  type AnyReturnInput,
  type UnfinishedReturn,
} from '@retail/core/services/invoices';
import type { ReactElement, ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { AmountRow } from '../../../components/AmountRow';
import { Banner } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Layout';
import { QueryScreen } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { useFormat } from '../../../hooks/format/useFormat';
import { useCorrectionQuery } from '../../../hooks/useCorrectionQuery';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { SettlementRows } from '../SettlementRows';
import { useReturnForm, type ReturnFormOptions } from './useReturnForm';

interface ReturnFormProps<Input extends AnyReturnInput> extends ReturnFormOptions<Input> {
  /** Fields that read the form with `useFormContext`. */
  children: ReactNode;
}

/** Renders nothing while the form is invalid. Saving then shows the error at its field. */
export function RefundPreview({
  type,
  input,
}: {
  type: InvoiceReturnType;
  input: AnyReturnInput;
}): ReactElement | null {
  const { t } = useTranslation('invoices');
  const { formatMoney } = useFormat();
  const { data: preview } = useServiceQuery(
    useCorrectionQuery(previewReturn),
    { type, input },
    { keepsPreviousData: true },
  );
  // Above the keyboard, the refund's rows would cover the field on a small phone.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  if (!preview) return null;
  return (
    <Column>
      <AmountRow isTotal label={t('returns.total')} value={formatMoney(preview.total, preview.currency)} />
      {!isKeyboardVisible && <SettlementRows invoice={preview} />}
    </Column>
  );
}

function ReturnEditor<Input extends AnyReturnInput>({
  children,
  unfinishedReturns,
  ...options
}: ReturnFormProps<Input> & { unfinishedReturns: UnfinishedReturn[] }): ReactElement {
  const { t } = useTranslation('invoices');
  const { form, input, submitForm, isPending, hasAutosaveFailed, previewLabel } = useReturnForm(
    options,
    unfinishedReturns,
  );
  return (
    <FormProvider {...form}>
      <Screen
        title={t(`documentTypes.${options.type}`)}
        footer={
          <>
            <RefundPreview type={options.type} input={input} />
            <Button label={previewLabel ?? t('returns.save')} onPress={submitForm} isPending={isPending} />
          </>
        }
      >
        {hasAutosaveFailed && <Banner tone="error" message={t('returns.autosaveFailed')} />}
        {children}
      </Screen>
    </FormProvider>
  );
}

/** The screen of a return, with or without an invoice. It previews the refund, posts, and opens the receipt. */
export function ReturnForm<Input extends AnyReturnInput>(props: ReturnFormProps<Input>): ReactElement {
  const { t } = useTranslation('invoices');
  return (
    <QueryScreen title={t(`documentTypes.${props.type}`)} query={useServiceQuery(listUnfinishedReturns, undefined)}>
      {(unfinishedReturns) => <ReturnEditor {...props} unfinishedReturns={unfinishedReturns} />}
    </QueryScreen>
  );
}
