import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDialogs } from './useDialogs';

interface DiscardOptions {
  isDirty: boolean;
  /** True once the changes are saved, which can be before React renders a false `isDirty`. */
  isSaved: () => boolean;
  /** Called when the user agrees to lose their changes. */
  onDiscard?: () => void;
}

/** Asks before the screen is left with unsaved changes. Returns the function that asks before any other `discard`. */
export function useDiscardConfirmation({ isDirty, isSaved, onDiscard }: DiscardOptions): (discard: () => void) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation } = useDialogs();

  function confirmDiscard(discard: () => void): void {
    if (!isDirty || isSaved()) return discard();
    void requestConfirmation({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    }).then((isConfirmed) => {
      if (!isConfirmed) return;
      onDiscard?.();
      discard();
    });
  }

  usePreventRemove(isDirty, ({ data }) => confirmDiscard(() => navigation.dispatch(data.action)));
  return confirmDiscard;
}
