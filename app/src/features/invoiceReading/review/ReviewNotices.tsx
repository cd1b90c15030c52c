import { formatPrice } from '@retail/core/domain';
import {
  findDifferingAmount,
  hasReversedLines,
  hasSourceCurrency,
  isVatAddedToCost,
} from '@retail/core/domain/invoiceReading';
import { saveParty } from '@retail/core/services/parties';
import { mapValues } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/format/useFormat';
import { useCommand } from '../../../hooks/useCommand';
import { useNewId } from '../../../hooks/useNewId';
import { usePermission } from '../../../hooks/useSession';
import { CreditedPurchaseRow } from './CreditedPurchaseRow';
import type { ReviewEditor } from './useReviewEditor';

function SupplierNotice({ editor }: { editor: ReviewEditor }): ReactElement | null {
  const { t } = useTranslation('invoiceReading');
  const id = useNewId();
  const canCreateParties = usePermission(saveParty.permission);
  const { runCommand, isPending } = useCommand(saveParty, {
    onSuccess: (party) => editor.dispatch({ type: 'updateFields', fields: { partyId: party.id } }),
  });
  const supplier = mapValues(editor.review.source.supplier, (text) => text ?? '');
  const { partyId, currency } = editor.draft;
  if (partyId !== '' || supplier.name === '') return null;
  return (
    <Row>
      <Text variant="caption" color="secondaryText" grow>
        {t('review.unknownSupplier', { name: supplier.name })}
      </Text>
      {canCreateParties && (
        <Button
          variant="text"
          label={t('review.addSupplier')}
          onPress={() => runCommand({ ...supplier, id, currency, type: 'supplier' })}
          isPending={isPending}
        />
      )}
    </Row>
  );
}

function TotalNotice({
  editor: { review, pricing, totals, isLoading },
}: {
  editor: ReviewEditor;
}): ReactElement | null {
  const { t } = useTranslation('invoiceReading');
  const { formatAmount } = useFormat();
  const currency = pricing.currency.id;
  if (!hasSourceCurrency(review))
    return (
      <Banner
        tone="error"
        message={t('errors.supplierCurrencyDiffers', { invoiceCurrency: review.source.currency, currency })}
      />
    );

  const statedTotal = findDifferingAmount(review.source.total, totals?.total, pricing.currency);
  if (isLoading || !totals || statedTotal === null) return null;
  const amounts = { invoiceTotal: formatAmount(statedTotal, currency), total: formatAmount(totals.total, currency) };
  return <Banner tone="warning" message={t('errors.supplierTotalDiffers', amounts)} />;
}

function UnlinkedLinesNotice({ editor }: { editor: ReviewEditor }): ReactElement | null {
  const { t } = useTranslation('invoiceReading');
  const canCreateItems = usePermission('items.manage');
  const count = editor.draft.lines.filter(({ itemId }) => itemId === '').length;
  if (count === 0) return null;
  return (
    <Row>
      <Text variant="label" color="warning" bold grow>
        {t('review.unlinkedCount', { count })}
      </Text>
      {canCreateItems && count > 1 && (
        <Button
          variant="text"
          label={t('review.createAll')}
          onPress={() => editor.setItemSheet({ type: 'newItems' })}
        />
      )}
    </Row>
  );
}

/** The warnings and missing links of a review. */
export function ReviewNotices({ editor }: { editor: ReviewEditor }): ReactElement {
  const { t } = useTranslation('invoiceReading');
  const { source } = editor.review;
  return (
    <>
      <SupplierNotice editor={editor} />
      {source.isCreditNote && <CreditedPurchaseRow editor={editor} />}
      {hasReversedLines(editor.review) && (
        <Banner message={t(source.isCreditNote ? 'review.purchasedLines' : 'review.returnedLines')} />
      )}
      {isVatAddedToCost(source, editor.pricing.standardVatRate) && <Banner message={t('review.vatAddedToCost')} />}
      {!!source.withheldTax && !source.isCreditNote && (
        <Banner
          message={t('review.withheldTax', { amount: formatPrice(source.withheldTax, editor.pricing.currency) })}
        />
      )}
      <TotalNotice editor={editor} />
      <UnlinkedLinesNotice editor={editor} />
    </>
  );
}
