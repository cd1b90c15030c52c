import { correctDocument } from '@retail/core/services/corrections';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FieldFrame } from '../../components/form/FieldFrame';
import { Screen } from '../../components/Screen';
import { TextInput } from '../../components/TextInput';
import { useCommand, type CommandFunction } from '../../hooks/useCommand';
import { ChangeList } from './ChangeList';
import { EffectList } from './EffectList';
import { MoneyQuestionSection } from './MoneyQuestionSection';
import { pendingCorrectionStore, type PendingCorrection } from './pendingCorrection';

function Preview({ input, approvals, previews, finish }: PendingCorrection): ReactElement {
  const { t } = useTranslation('corrections');
  const [moneyAnswer, setMoneyAnswer] = useState(previews.settledNow.moneyQuestion?.usualAnswer ?? 'recordedWrongly');
  const [reason, setReason] = useState('');
  const preview = previews[moneyAnswer];
  const approve: CommandFunction<void, void> = async (session, _, newApprovals = []) =>
    finish(await correctDocument(session, { ...input, moneyAnswer, reason }, [...approvals, ...newApprovals]));
  const { runCommand, isPending } = useCommand(approve);

  // Leaving the screen in any way returns control to the form.
  useEffect(() => () => finish(null), [finish]);

  return (
    <Screen title="" footer={<Button label={t('approve')} onPress={() => runCommand()} isPending={isPending} />}>
      <ChangeList preview={preview} />
      <EffectList title={t('effects.title')} effects={preview} />
      <MoneyQuestionSection effects={preview} answer={moneyAnswer} onAnswer={setMoneyAnswer} />
      <FieldFrame label={t('reason')}>
        <TextInput aria-label={t('reason')} value={reason} onChangeText={setReason} returnKeyType="done" />
      </FieldFrame>
    </Screen>
  );
}

/** Shows the correction that `usePostingCommand` has prepared, and posts it. */
export function CorrectionPreviewScreen(): ReactElement | null {
  const [pending] = useState(pendingCorrectionStore.getState);
  return pending && <Preview {...pending} />;
}
