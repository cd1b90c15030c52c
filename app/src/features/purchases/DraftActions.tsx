import { isDraftEmpty } from '@retail/core/domain/purchases';
import { savePurchaseDraft, type PurchaseSource } from '@retail/core/services/purchases';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '../../components/ActionMenu';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';
import { useCommand } from '../../hooks/useCommand';
import { useDialogs } from '../../hooks/useDialogs';
import { DraftList } from './DraftList';
import { useDraftDeletion } from './useDraftDeletion';
import type { PurchaseEditor } from './usePurchaseEditor';

interface DraftActionsProps {
  editor: PurchaseEditor;
  flushAutosave: () => void;
  onOpen: (source: PurchaseSource) => void;
}

/** The header buttons that list, save and delete drafts. */
export function DraftActions({ editor, flushAutosave, onOpen }: DraftActionsProps): ReactElement {
  const { t } = useTranslation('purchases');
  const { showToast } = useDialogs();
  const { draft } = editor;
  const saveCommand = useCommand(savePurchaseDraft, {
    onSuccess() {
      showToast(t('drafts.saved'));
      onOpen({});
    },
  });
  const confirmDeletion = useDraftDeletion((draftId) => draftId === draft.id && onOpen({}));

  function saveDraft(): void {
    flushAutosave();
    saveCommand.runCommand(draft);
  }

  function openDraft(draftId: string): void {
    flushAutosave();
    editor.closeSheet();
    if (draftId !== draft.id) onOpen({ draftId });
  }

  function deleteDraft(deletedDraft: PurchaseEditor['draft'], supplierName?: string | null): void {
    flushAutosave();
    confirmDeletion(deletedDraft, supplierName);
  }

  return (
    <>
      <IconButton
        icon="file-document-edit-outline"
        label={t('drafts.title')}
        onPress={() => editor.openSheet('drafts')}
      />
      {!isDraftEmpty(draft) && (
        <ActionMenu
          actions={[
            { label: t('drafts.save'), icon: 'content-save-outline', onPress: saveDraft },
            {
              label: t('drafts.discard'),
              icon: 'trash-can-outline',
              isDestructive: true,
              onPress: () => deleteDraft(draft),
            },
          ]}
        />
      )}
      {editor.sheet === 'drafts' && (
        <Sheet title={t('drafts.title')} onDismiss={editor.closeSheet} scrolls={false}>
          <DraftList onSelect={openDraft} onDelete={deleteDraft} />
        </Sheet>
      )}
    </>
  );
}
