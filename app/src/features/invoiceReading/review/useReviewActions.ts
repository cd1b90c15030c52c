import {
  deleteInvoiceReview,
  postReviewedCreditNote,
  postReviewedPurchase,
  saveReviewAsDraft,
} from '@retail/core/services/invoiceReading';
import { useTranslation } from 'react-i18next';
import { buildItemCountFigure } from '../../../components/RefusalFigureList';
import { useCommand } from '../../../hooks/useCommand';
import { useDialogs } from '../../../hooks/useDialogs';
import { useAppNavigation } from '../../../navigation/screenDefinition';
import { usePurchaseActions, type PurchaseActions } from '../../purchases';
import type { ReviewEditor } from './useReviewEditor';

interface ReviewActions extends PurchaseActions {
  saveDraft: () => void;
  confirmDeletion: () => void;
}

export function useReviewActions(editor: ReviewEditor, onPosted: () => unknown): ReviewActions {
  const { t } = useTranslation(['invoiceReading', 'purchases', 'common']);
  const navigation = useAppNavigation();
  const { requestConfirmation, showToast } = useDialogs();
  const { review } = editor;
  const postReview = review.source.isCreditNote ? postReviewedCreditNote : postReviewedPurchase;
  const purchaseActions = usePurchaseActions<unknown>(
    editor,
    (session, draft, approvals) => postReview(session, { ...review, draft }, approvals),
    onPosted,
  );
  const deleteCommand = useCommand(deleteInvoiceReview, { onSuccess: () => navigation.goBack() });
  const saveDraftCommand = useCommand(saveReviewAsDraft, {
    onSuccess() {
      showToast(t('purchases:drafts.saved'));
      navigation.replace('PurchaseDrafts');
    },
  });

  /** Runs `action` if every line has an `itemId`. Otherwise opens the item sheet of the first line without one. */
  function runIfLinked(action: () => void): void {
    const lineIndex = review.draft.lines.findIndex(({ itemId }) => itemId === '');
    if (lineIndex === -1) action();
    else editor.setItemSheet({ type: 'choices', lineIndex });
  }

  function confirmDeletion(): void {
    void requestConfirmation({
      title: t('review.deleteTitle'),
      figures: [buildItemCountFigure(review.draft.lines.length, review.source.supplier.name)],
      confirmLabel: t('common:delete'),
      isDestructive: true,
    }).then((isConfirmed) => isConfirmed && deleteCommand.runCommand(review.draft.id));
  }

  return {
    ...purchaseActions,
    startPayment: () => runIfLinked(purchaseActions.startPayment),
    saveDraft: () => runIfLinked(() => saveDraftCommand.runCommand(review)),
    confirmDeletion,
  };
}
