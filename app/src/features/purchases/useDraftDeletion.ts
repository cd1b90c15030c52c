import type { PurchaseDraft } from '@retail/core/domain/purchases';
import { deletePurchaseDraft } from '@retail/core/services/purchases';
import { useTranslation } from 'react-i18next';
import { buildItemCountFigure } from '../../components/RefusalFigureList';
import { useCommand } from '../../hooks/useCommand';
import { useDialogs } from '../../hooks/useDialogs';

/** Returns the function that deletes a draft after asking the user. */
export function useDraftDeletion(
  onDeleted?: (draftId: string) => void,
): (draft: PurchaseDraft, supplierName?: string | null) => void {
  const { t } = useTranslation(['purchases', 'common']);
  const { requestConfirmation } = useDialogs();
  const { runCommand } = useCommand(deletePurchaseDraft, { onSuccess: onDeleted });
  return ({ id, lines }, supplierName) =>
    void requestConfirmation({
      title: t('drafts.deleteTitle'),
      message: t('common:discard.message'),
      figures: [buildItemCountFigure(lines.length, supplierName)],
      confirmLabel: t('common:delete'),
      isDestructive: true,
    }).then((isConfirmed) => isConfirmed && runCommand({ id }));
}
