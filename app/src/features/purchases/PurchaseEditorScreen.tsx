import type { PurchaseDraft } from '@retail/core/domain/purchases';
import { autosavePurchase, postPurchase, type PurchaseSource } from '@retail/core/services/purchases';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Badge';
import { Screen } from '../../components/Screen';
import { useAutosave } from '../../hooks/useAutosave';
import { ItemFinder } from '../itemPicker';
import { DraftActions } from './DraftActions';
import { EditorSheets } from './EditorSheets';
import { PaymentSheet } from './PaymentSheet';
import { PurchaseFooter } from './PurchaseFooter';
import { PurchaseLines } from './PurchaseLines';
import { usePurchaseActions } from './usePurchaseActions';
import { usePurchaseEditor } from './usePurchaseEditor';

interface PurchaseEditorScreenProps {
  initialDraft: PurchaseDraft;
  /** Replaces this editor with one for another purchase. */
  onOpen: (source: PurchaseSource) => void;
  onPosted: () => unknown;
}

export function PurchaseEditorScreen({ initialDraft, onOpen, onPosted }: PurchaseEditorScreenProps): ReactElement {
  const { t } = useTranslation('purchases');
  const editor = usePurchaseEditor(initialDraft);
  const actions = usePurchaseActions(editor, postPurchase, () => void onPosted());
  const { flushAutosave, hasAutosaveFailed } = useAutosave(autosavePurchase, editor.draft);

  return (
    <Screen
      title={t('title')}
      scrolls={false}
      actions={<DraftActions editor={editor} flushAutosave={flushAutosave} onOpen={onOpen} />}
      footer={<PurchaseFooter editor={editor} label={t('payment.title')} onPress={actions.startPayment} />}
    >
      {hasAutosaveFailed && <Banner tone="error" message={t('autosaveFailed')} />}
      <ItemFinder onSelect={actions.addSelection} asksOpeningQuantity={false} isPaused={editor.sheet !== null}>
        <PurchaseLines editor={editor} />
      </ItemFinder>
      <EditorSheets
        editor={editor}
        paymentSheet={<PaymentSheet editor={editor} onSubmit={actions.postDraft} isPending={actions.isPosting} />}
      />
    </Screen>
  );
}
