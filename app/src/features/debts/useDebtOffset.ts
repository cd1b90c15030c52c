import { offsetPartyDebts } from '@retail/core/services/debts';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../hooks/useCommand';
import { useDialogs } from '../../hooks/useDialogs';

/** Returns the function that asks the user, and then offsets the party's debits and credits. */
export function useDebtOffset(partyId: string): () => void {
  const { t } = useTranslation(['debts', 'common']);
  const { requestConfirmation, showToast } = useDialogs();
  const { runCommand } = useCommand(offsetPartyDebts, { onSuccess: () => showToast(t('common:saved')) });
  const options = { title: t('offset.action'), message: t('offset.message'), confirmLabel: t('offset.confirm') };
  return () => void requestConfirmation(options).then((isConfirmed) => isConfirmed && runCommand(partyId));
}
