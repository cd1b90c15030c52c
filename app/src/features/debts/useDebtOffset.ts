import { listOffsetFigures, offsetPartyDebts } from '@retail/core/services/debts';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../hooks/useCommand';
import { useDialogs } from '../../hooks/useDialogs';

/** Returns the function that asks the user, and then offsets the party's debits and credits. */
export function useDebtOffset(partyId: string): () => void {
  const { t } = useTranslation(['debts', 'common']);
  const { requestConfirmation, showToast } = useDialogs();
  const offsetCommand = useCommand(offsetPartyDebts, { onSuccess: () => showToast(t('common:saved')) });
  const options = { title: t('offset.action'), message: t('offset.message'), confirmLabel: t('offset.confirm') };
  const figuresCommand = useCommand((session) => listOffsetFigures(session, partyId), {
    onSuccess: (figures) =>
      void requestConfirmation({ ...options, figures }).then(
        (isConfirmed) => isConfirmed && offsetCommand.runCommand(partyId),
      ),
  });
  return () => figuresCommand.runCommand(undefined);
}
