import { createId } from '@retail/core/services/framework';
import { undoSmallerUnit, type ItemDetails } from '@retail/core/services/items';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useCommand } from '../../../hooks/useCommand';
import { useDialogs } from '../../../hooks/useDialogs';
import { usePlatform } from '../../../hooks/usePlatform';
import { usePermission } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/screenDefinition';

export function SmallerUnitButtons({ item, canUndoSmallerUnit }: ItemDetails): ReactElement | null {
  const { t } = useTranslation('itemCorrections', { keyPrefix: 'unit' });
  const navigation = useAppNavigation();
  const platform = usePlatform();
  const { requestConfirmation, showToast } = useDialogs();
  const canManage = usePermission('items.manage');
  const undoCommand = useCommand(undoSmallerUnit, { onSuccess: ({ unitName }) => showToast(t('saved', { unitName })) });
  if (!canManage || item.isService) return null;
  const unitName = item.units[0].name;

  async function confirmUndo(): Promise<void> {
    const confirmLabel = t('undo', { unitName });
    if (await requestConfirmation({ title: t('undoTitle', { unitName }), message: t('undoMessage'), confirmLabel }))
      undoCommand.runCommand({ id: createId(platform), itemId: item.id });
  }

  return (
    <>
      <Button
        variant="text"
        icon="plus"
        label={t('action')}
        onPress={() => navigation.navigate('SmallerUnit', { itemId: item.id })}
      />
      {canUndoSmallerUnit && (
        <Button variant="text" icon="undo" label={t('undo', { unitName })} onPress={() => void confirmUndo()} />
      )}
    </>
  );
}
