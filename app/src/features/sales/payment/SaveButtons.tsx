import { getPrinterSettings } from '@retail/core/services/printing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import type { Checkout } from './useCheckout';
import type { PaymentDraft } from './usePaymentDraft';

/** Save and Save and print. With a printer, the second is primary, and with `isAutomatic` it is the only button. */
export function SaveButtons({ checkout, draft }: { checkout: Checkout; draft: PaymentDraft }): ReactElement {
  const { t } = useTranslation(['printing', 'common', 'corrections']);
  const { data, isLoading } = useServiceQuery(getPrinterSettings, undefined);
  const settings = data?.receipt;
  const isDisabled = isLoading || (draft.mode === 'bank' && draft.bankAccountId === null);
  const hasPrinter = !!settings?.printer;
  const buildProps = (printsReceipt: boolean): ButtonProps => ({
    label: t(printsReceipt ? 'saveAndPrint' : 'common:save'),
    disabled: isDisabled,
    onPress: () => checkout.submitSale(draft, { printsReceipt }),
  });

  if (checkout.cart.original)
    return <Button {...buildProps(false)} label={t('corrections:preview')} isPending={checkout.isPending} />;
  return (
    <Row align="stretch">
      <Button
        {...buildProps(hasPrinter)}
        grow
        icon={hasPrinter ? 'printer-outline' : undefined}
        isPending={checkout.isPending}
      />
      {!(hasPrinter && settings.isAutomatic) && <Button {...buildProps(!hasPrinter)} variant="tonal" />}
    </Row>
  );
}
