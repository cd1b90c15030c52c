import {
  getInvoiceTraits,
  type DocumentLink,
  type DocumentStatus,
  type Invoice,
  type InvoiceType,
  type Permission,
} from '@retail/core/domain';
import { VOUCHER_PERMISSIONS } from '@retail/core/services/debts';
import { getInvoiceActivity, RETURN_PERMISSIONS, type InvoiceActivity } from '@retail/core/services/invoices';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/Card';
import { DocumentLines } from '../../../components/DocumentLines';
import { Row } from '../../../components/Layout';
import { QueryView } from '../../../components/QueryView';
import { Section } from '../../../components/Section';
import { useFormat } from '../../../hooks/format/useFormat';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { usePermission } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/screenDefinition';
import { VoucherButton } from '../../debts';
import { DocumentRow, DocumentScreen } from '../../documents';
import { PrintActions } from '../../printing';
import { InvoiceHeader } from './InvoiceHeader';
import { InvoiceLineRow } from './InvoiceLineRow';
import { InvoiceTotals } from './InvoiceTotals';
import { useUblExportAction } from './useUblExportAction';

const POSTING_PERMISSIONS: Record<InvoiceType, Permission> = {
  ...RETURN_PERMISSIONS,
  sale: 'sales.create',
  quote: 'sales.create',
  purchase: 'purchases.manage',
};

function RelatedDocuments({ invoice, activity }: { invoice: Invoice; activity: InvoiceActivity }): ReactElement {
  const { t } = useTranslation('invoices');
  const { formatAmount } = useFormat();
  const { settlements, dependents } = activity;
  return (
    <>
      {settlements.length > 0 && (
        <Section title={t('receipt.settlements')}>
          <CardList>
            {settlements.map((row) => (
              <DocumentRow
                key={row.id}
                row={row}
                hidesTitle
                value={formatAmount(row.settledAmount, invoice.currency)}
              />
            ))}
          </CardList>
        </Section>
      )}
      {dependents.length > 0 && (
        <Section title={t(getInvoiceTraits(invoice.type).hasLedgerEffects ? 'returns.title' : 'receipt.convertedTo')}>
          <CardList>
            {dependents.map((row) => (
              <DocumentRow key={row.id} row={row} hidesTitle />
            ))}
          </CardList>
        </Section>
      )}
    </>
  );
}

/** What the user can post from an effective invoice of each type, and the permission that it needs. */
const NEXT_STEPS: Record<InvoiceType, { action: 'convertToSale' | 'return'; permission: Permission } | null> = {
  sale: { action: 'return', permission: POSTING_PERMISSIONS.saleReturn },
  purchase: { action: 'return', permission: POSTING_PERMISSIONS.purchaseReturn },
  saleReturn: null,
  purchaseReturn: null,
  quote: { action: 'convertToSale', permission: POSTING_PERMISSIONS.sale },
};

/** The button that converts a quote or returns an invoice's items. Null if neither is possible. */
function useNextStepButton({ id, type }: Invoice, activity: InvoiceActivity | undefined): ReactElement | null {
  const { t } = useTranslation('invoices', { keyPrefix: 'receipt' });
  const navigation = useAppNavigation();
  const nextStep = NEXT_STEPS[type];
  const isPermitted = usePermission(nextStep?.permission ?? 'anyUser');
  if (!nextStep || !isPermitted || !activity) return null;
  if (nextStep.action === 'convertToSale' && activity.convertedNumber === null) {
    return (
      <Button
        grow
        icon="cart-outline"
        label={t('convert')}
        onPress={() => navigation.navigate('Sale', { quoteId: id })}
      />
    );
  }
  if (!activity.isReturnable) return null;
  return (
    <Button
      grow
      variant="tonal"
      label={t('returnItems')}
      onPress={() => navigation.navigate('InvoiceReturn', { invoiceId: id })}
    />
  );
}

/** The button that collects or pays what is open on an invoice, or refunds a return's unused credit. */
function useSettleButton({ id: invoiceId, type, party }: Invoice, openAmount: number): ReactElement | null {
  const direction = getInvoiceTraits(type).paymentDirection;
  const canSettle = usePermission(VOUCHER_PERMISSIONS[direction]);
  if (!canSettle || !party || openAmount <= 0) return null;
  return <VoucherButton grow icon={undefined} request={{ direction, partyId: party.id, invoiceId }} />;
}

function openCorrectionForm(
  navigation: ReturnType<typeof useAppNavigation>,
  { type, source }: Invoice,
  corrects: DocumentLink,
): void {
  switch (type) {
    case 'sale':
    case 'quote':
      return navigation.push('Sale', { corrects });
    case 'purchase':
      return navigation.push('Purchase', { corrects });
    case 'saleReturn':
    case 'purchaseReturn':
      return source
        ? navigation.push('InvoiceReturn', { invoiceId: source.id, corrects })
        : navigation.push('UnlinkedReturn', { type, corrects });
  }
}

export function InvoiceView({
  document: invoice,
  status,
}: {
  document: Invoice;
  status: DocumentStatus;
}): ReactElement {
  const { t } = useTranslation(['printing', 'documents']);
  const navigation = useAppNavigation();
  const activityQuery = useServiceQuery(getInvoiceActivity, invoice.id);
  const nextStepButton = useNextStepButton(invoice, activityQuery.data);
  const openAmount = activityQuery.data?.openAmount ?? 0;
  const convertedNumber = activityQuery.data?.convertedNumber;
  const settleButton = useSettleButton(invoice, openAmount);
  const ublExportAction = useUblExportAction(invoice, status);
  const canPost = usePermission(POSTING_PERMISSIONS[invoice.type]);

  return (
    <DocumentScreen
      document={invoice}
      status={status}
      actions={<PrintActions document={invoice} />}
      menuActions={[
        ublExportAction,
        invoice.type === 'purchase' && {
          label: t('labels.action'),
          icon: 'label-outline',
          onPress: () => navigation.navigate('Labels', { kind: 'purchase', id: invoice.id }),
        },
      ]}
      footer={
        status === 'effective' &&
        (settleButton ?? nextStepButton) && (
          <Row align="stretch">
            {settleButton}
            {nextStepButton}
          </Row>
        )
      }
      onCorrect={canPost ? (corrects) => openCorrectionForm(navigation, invoice, corrects) : undefined}
    >
      {!!convertedNumber && <Banner message={t('documents:convertedQuote', { number: convertedNumber })} />}
      <InvoiceHeader invoice={invoice} />
      <DocumentLines
        lines={invoice.lines}
        renderLine={(line) => <InvoiceLineRow line={line} currency={invoice.currency} />}
      />
      <InvoiceTotals invoice={invoice} openAmount={openAmount} />
      <QueryView query={activityQuery}>
        {(activity) => <RelatedDocuments invoice={invoice} activity={activity} />}
      </QueryView>
    </DocumentScreen>
  );
}
