import type { PostedDocument } from '@retail/core/domain';
import type { Command } from '@retail/core/services/framework';
import {
  postStockTransfer,
  postWriteOff,
  saveOutboundDraft,
  type OutboundDefaults,
  type OutboundDraft,
  type OutboundLine,
  type OutboundType,
} from '@retail/core/services/stock';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCommandForm, type CommandForm } from '../../../components/form/useCommandForm';
import { useDialogs } from '../../../hooks/useDialogs';
import { useNewId } from '../../../hooks/useNewId';
import { useSession, useSessionState } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/screenDefinition';
import { usePostingCommand } from '../../corrections';

const POSTING_COMMANDS: Record<OutboundType, Command<OutboundDraft, PostedDocument>> = {
  stockTransfer: postStockTransfer,
  writeOff: postWriteOff,
};

interface OutboundFormControls extends CommandForm<OutboundDraft>, Pick<OutboundDraft, 'warehouseId' | 'lines'> {
  previewLabel: string | undefined;
  setLines: (lines: OutboundLine[]) => void;
  /** Removes the lines, whose batches belong to the previous warehouse, after asking the user. */
  changeWarehouse: (warehouseId: string) => Promise<void>;
}

export function useOutboundForm(
  type: OutboundType,
  { isAutosaved, ...defaults }: OutboundDefaults,
): OutboundFormControls {
  const { t } = useTranslation(['stock', 'common']);
  const navigation = useAppNavigation();
  const session = useSession();
  const { warehouses } = useSessionState();
  const { requestConfirmation, showError } = useDialogs();
  const otherWarehouseId = warehouses.find(({ id }) => id !== defaults.warehouseId)?.id ?? '';
  const { command, showReplacement, previewLabel } = usePostingCommand(POSTING_COMMANDS[type]);
  const commandForm = useCommandForm(command, {
    defaultValues: { id: useNewId(), note: '', reason: 'damaged', targetWarehouseId: otherWarehouseId, ...defaults },
    onSuccess: showReplacement ?? (({ id }) => navigation.replace('DocumentDetail', { documentId: id })),
  });
  const { form, control } = commandForm;
  const [warehouseId, lines] = useWatch({ control, name: ['warehouseId', 'lines'] });

  useEffect(() => {
    if (!isAutosaved) return undefined;
    return form.subscribe({
      formState: { values: true },
      callback: () => void saveOutboundDraft(session, { type, draft: form.getValues() }).catch(showError),
    });
  }, [form, isAutosaved, session, showError, type]);

  function setLines(newLines: OutboundLine[]): void {
    form.setValue('lines', newLines, { shouldDirty: !isAutosaved });
  }

  async function changeWarehouse(newWarehouseId: string): Promise<void> {
    const options = {
      title: t('outbound.changeWarehouseTitle'),
      message: t('outbound.changeWarehouseMessage'),
      confirmLabel: t('common:confirm'),
      isDestructive: true,
    };
    if (lines.length > 0 && !(await requestConfirmation(options))) return;
    if (form.getValues('targetWarehouseId') === newWarehouseId) form.setValue('targetWarehouseId', warehouseId);
    form.setValue('warehouseId', newWarehouseId);
    setLines([]);
  }

  return { ...commandForm, previewLabel, warehouseId, lines, setLines, changeWarehouse };
}
