import { formatDecimal } from '@retail/core/domain';
import { disableSync, getUnsentChanges, type UnsentChanges } from '@retail/core/services/sync';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../hooks/useCommand';
import { useDialogs } from '../../hooks/useDialogs';
import { useChangeCounts } from './useChangeCounts';
import { useSyncControls, useSyncState } from './useSync';

/** Returns the function that turns sync off, after a confirmation that names what has not been sent. */
export function useDisableSync(): () => void {
  const { t } = useTranslation('sync');
  const listChangeCounts = useChangeCounts();
  const { runner } = useSyncControls();
  const { requestConfirmation } = useDialogs();
  const isHost = useSyncState().role?.type === 'host';

  function buildClientMessage(changes: UnsentChanges): string {
    const lines = listChangeCounts(changes).map(({ name, count }) => `• ${name}: ${formatDecimal(String(count))}`);
    if (lines.length === 0) return t('actions.disableMessage');
    return [t('actions.disableUnsent'), ...lines, '', t('actions.disableMessage')].join('\n');
  }

  const { runCommand } = useCommand<void, void>(async (session) => {
    const isConfirmed = await requestConfirmation({
      title: t('actions.disableTitle'),
      message: isHost ? t('actions.disableHostMessage') : buildClientMessage(await getUnsentChanges(session)),
      confirmLabel: t('actions.disable'),
      isDestructive: true,
    });
    if (isConfirmed) await runner.changeRole(() => disableSync(session));
  });
  return () => runCommand();
}
