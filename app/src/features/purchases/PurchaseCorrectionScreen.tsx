import type { Invoice } from '@retail/core/domain';
import type { PurchaseDraft } from '@retail/core/domain/purchases';
import { postPurchase } from '@retail/core/services/purchases';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { usePostingCommand } from '../corrections';
import { ItemFinder } from '../itemPicker';
import { EditorSheets } from './EditorSheets';
import { PaymentSheet } from './PaymentSheet';
import { PurchaseFooter } from './PurchaseFooter';
import { PurchaseLines } from './PurchaseLines';
import { usePurchaseActions } from './usePurchaseActions';
import { usePurchaseEditor } from './usePurchaseEditor';

/** It has no autosave and no drafts, which would later post as a second purchase. */
export function PurchaseCorrectionScreen(props: { draft: PurchaseDraft; original: Invoice }): ReactElement {
  const { t } = useTranslation('purchases');
  const [{ draft: initialDraft, original }] = useState(props);
  const editor = usePurchaseEditor(initialDraft, original);
  const { command, showReplacement, previewLabel } = usePostingCommand(postPurchase);
  const isPosted = useRef(false);
  const actions = usePurchaseActions(editor, command, (replacement) => {
    isPosted.current = true;
    showReplacement?.(replacement);
  });
  useDiscardConfirmation({ isDirty: editor.draft !== initialDraft, isSaved: () => isPosted.current });

  return (
    <Screen
      title={t('title')}
      scrolls={false}
      footer={<PurchaseFooter editor={editor} label={t('payment.title')} onPress={actions.startPayment} />}
    >
      <ItemFinder onSelect={actions.addSelection} asksOpeningQuantity={false} isPaused={editor.sheet !== null}>
        <PurchaseLines editor={editor} />
      </ItemFinder>
      <EditorSheets
        editor={editor}
        paymentSheet={
          <PaymentSheet
            editor={editor}
            submitLabel={previewLabel}
            onSubmit={actions.postDraft}
            isPending={actions.isPosting}
          />
        }
      />
    </Screen>
  );
}
