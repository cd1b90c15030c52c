import { deletePurchaseDraft } from '@retail/core/services/purchases';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../hooks/useCommand';
import { useDialogs } from '../../hooks/useDialogs';

/** Returns the function that deletes a draft after asking the user. */
export function useDraftDeletion(onDeleted?: (draftId: string) => void): (draftId: string) => void {
  const { t } = useTranslation(['purchases', 'common']);
  const { requestConfirmation } = useDialogs();
  const { runCommand } = useCommand(deletePurchaseDraft, { onSuccess: onDeleted });
  return (id) =>
    void requestConfirmation({
      title: t('drafts.deleteTitle'),
      message: t('common:discard.message'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    }).then((isConfirmed) => isConfirmed && runCommand({ id }));
}
