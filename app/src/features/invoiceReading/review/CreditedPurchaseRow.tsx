import { findCreditedPurchase } from '@retail/core/services/invoiceReading';
import { listInvoices } from '@retail/core/services/invoices';
import { pick } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { EmptyState } from '../../../components/States';
import { PagedList } from '../../../components/VirtualList';
import { useDialogs } from '../../../hooks/useDialogs';
import { usePagedQuery, useServiceQuery } from '../../../hooks/useServiceQuery';
import { DocumentRow } from '../../documents';
import type { ReviewEditor } from './useReviewEditor';

function PurchaseSheet({ editor, onDismiss }: { editor: ReviewEditor; onDismiss: () => void }): ReactElement {
  const { t } = useTranslation('invoiceReading', { keyPrefix: 'creditedPurchase' });
  const { showToast } = useDialogs();
  const { partyId, currency } = editor.draft;

  function choosePurchase(creditedPurchaseId: string, purchaseCurrency = currency): void {
    onDismiss();
    if (purchaseCurrency === currency) editor.dispatch({ type: 'choosePurchase', creditedPurchaseId });
    else showToast(t('otherCurrency'));
  }

  return (
    <Sheet title={t('choose')} onDismiss={onDismiss} scrolls={false}>
      <PagedList
        query={usePagedQuery(listInvoices, { type: 'purchase', partyId })}
        getKey={(row) => row.id}
        renderRow={(row) => <DocumentRow row={row} hidesTitle onPress={() => choosePurchase(row.id, row.currency)} />}
        emptyState={<EmptyState icon="truck-outline" title={t('empty')} />}
      />
      <Button variant="text" label={t('none')} onPress={() => choosePurchase('')} />
    </Sheet>
  );
}

/** Shows and changes the purchase that a credit note is posted against. */
export function CreditedPurchaseRow({ editor }: { editor: ReviewEditor }): ReactElement | null {
  const { t } = useTranslation('invoiceReading', { keyPrefix: 'creditedPurchase' });
  const [isOpen, setIsOpen] = useState(false);
  const { source, draft, creditedPurchaseId } = editor.review;
  const { data: purchase } = useServiceQuery(
    findCreditedPurchase,
    { source, draft: pick(draft, ['partyId', 'currency']), creditedPurchaseId },
    { keepsPreviousData: true },
  );
  if (purchase === undefined) return null;
  return (
    <>
      <CardList>
        <ListRow
          icon={purchase ? 'link-variant' : 'link-variant-off'}
          iconColor={purchase ? 'primary' : 'warning'}
          title={purchase ? t('linked', { number: purchase.number }) : t('none')}
          boldTitle
          subtitle={t(purchase ? 'linkedHint' : 'noneHint')}
          showsChevron
          onPress={() => (draft.partyId === '' ? editor.openSheet('supplier') : setIsOpen(true))}
        />
      </CardList>
      {isOpen && <PurchaseSheet editor={editor} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
