import { RETURN_TYPE_BY_SOURCE } from '@retail/core/domain';
import { getReturnDraft, postPurchaseReturn, postSaleReturn, type ReturnDraft } from '@retail/core/services/invoices';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Badge';
import { QueryScreen } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { EmptyState } from '../../../components/States';
import { useCorrectionQuery } from '../../../hooks/useCorrectionQuery';
import { useNewId } from '../../../hooks/useNewId';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import type { ScreenProps } from '../../../navigation/screenDefinition';
import { InvoiceReturnLines } from './InvoiceReturnLines';
import { RefundFields } from './RefundFields';
import { ReturnForm } from './ReturnForm';

const RETURN_COMMANDS = { saleReturn: postSaleReturn, purchaseReturn: postPurchaseReturn };

function InvoiceReturnForm({ initialDraft }: { initialDraft: ReturnDraft }): ReactElement {
  const { t } = useTranslation('invoices');
  const id = useNewId();
  // Keeps the first `initialDraft`: fields are bound by line index, and a refetch omits lines that were returned
  // meanwhile.
  const [{ invoice, input }] = useState(initialDraft);
  const type = RETURN_TYPE_BY_SOURCE[invoice.type];

  if (invoice.lines.length === 0) {
    return (
      <Screen title={t(`documentTypes.${type}`)}>
        <EmptyState icon="check-all" title={t('returns.nothingLeftTitle')} />
      </Screen>
    );
  }
  return (
    <ReturnForm type={type} command={RETURN_COMMANDS[type]} defaultValues={{ ...input, id }}>
      <InvoiceReturnLines invoice={invoice} />
      {!!invoice.freight && <Banner message={t('returns.freightMessage')} />}
      <RefundFields hasParty={invoice.party !== null} invoice={invoice} />
    </ReturnForm>
  );
}

export function InvoiceReturnScreen({ route }: ScreenProps<'InvoiceReturn'>): ReactElement {
  const { t } = useTranslation('invoices');
  const { invoiceId, corrects } = route.params;
  return (
    <QueryScreen
      title={t('returns.title')}
      query={useServiceQuery(useCorrectionQuery(getReturnDraft), { invoiceId, reissuedId: corrects?.id })}
    >
      {(draft) => <InvoiceReturnForm initialDraft={draft} />}
    </QueryScreen>
  );
}
