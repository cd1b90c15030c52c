import type { PurchaseDraft } from '@retail/core/domain/purchases';
import {
  findPurchaseNumber,
  getPurchaseCorrection,
  openPurchase,
  type PurchaseSource,
} from '@retail/core/services/purchases';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { QueryScreen } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useCommand } from '../../hooks/useCommand';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useAppNavigation, type ScreenProps } from '../../navigation/screenDefinition';
import { PostedState } from './PostedState';
import { PurchaseCorrectionScreen } from './PurchaseCorrectionScreen';
import { PurchaseEditorScreen } from './PurchaseEditorScreen';

/**
 * Shows the editor until a purchase with `draft.id` is posted, by this or another screen, and then the confirmation.
 */
function PurchaseFlow({ initialDraft }: { initialDraft: PurchaseDraft }): ReactElement {
  const { t } = useTranslation(['purchases', 'printing']);
  const navigation = useAppNavigation();
  const [draft, setDraft] = useState(initialDraft);
  const { runCommand: openDraft } = useCommand(openPurchase, { onSuccess: setDraft });
  const { data: number, refetch } = useServiceQuery(findPurchaseNumber, draft.id);

  if (!number)
    return <PurchaseEditorScreen key={draft.id} initialDraft={draft} onOpen={openDraft} onPosted={refetch} />;
  return (
    <Screen title={t('title')} footer={<Button icon="plus" label={t('posted.new')} onPress={() => openDraft({})} />}>
      <PostedState documentId={draft.id} title={t('posted.title', { number })}>
        <Button
          variant="text"
          icon="label-outline"
          label={t('printing:labels.action')}
          onPress={() => navigation.navigate('Labels', { kind: 'purchase', id: draft.id })}
        />
      </PostedState>
    </Screen>
  );
}

function NewPurchase({ source }: { source: PurchaseSource }): ReactElement {
  const { t } = useTranslation('purchases');
  return (
    <QueryScreen title={t('title')} query={useServiceQuery(openPurchase, source)}>
      {(draft) => <PurchaseFlow key={JSON.stringify(source)} initialDraft={draft} />}
    </QueryScreen>
  );
}

function PurchaseCorrection({ documentId }: { documentId: string }): ReactElement {
  return (
    <QueryScreen title="" query={useServiceQuery(getPurchaseCorrection, documentId)}>
      {(correction) => <PurchaseCorrectionScreen {...correction} />}
    </QueryScreen>
  );
}

export function PurchaseScreen({ route }: ScreenProps<'Purchase'>): ReactElement {
  const { corrects, ...source } = route.params ?? {};
  return corrects ? <PurchaseCorrection documentId={corrects.id} /> : <NewPurchase source={source} />;
}
