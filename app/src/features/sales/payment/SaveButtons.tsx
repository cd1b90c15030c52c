import { getPrinterSettings } from '@retail/core/services/printing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import type { Checkout } from './useCheckout';
import type { PaymentDraft } from './usePaymentDraft';

/** With automatic printing, both buttons would do the same, so there is one. */
export function SaveButtons({ checkout, draft }: { checkout: Checkout; draft: PaymentDraft }): ReactElement {
  const { t } = useTranslation(['printing', 'common']);
  const settings = useServiceQuery(getPrinterSettings, undefined).data?.receipt;
  const isDisabled = draft.mode === 'bank' && draft.bankAccountId === null;
  return (
    <Row align="stretch">
      <Button
        grow
        icon="printer-outline"
        label={t('saveAndPrint')}
        disabled={isDisabled}
        isPending={checkout.isPending}
        onPress={() => checkout.submitSale(draft, { printsReceipt: true })}
      />
      {!(settings?.printer && settings.isAutomatic) && (
        <Button
          variant="tonal"
          label={t('common:save')}
          disabled={isDisabled}
          onPress={() => checkout.submitSale(draft, { printsReceipt: false })}
        />
      )}
    </Row>
  );
}
