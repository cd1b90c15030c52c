import type { MoneyAnswer, PostedDocument } from '@retail/core/domain';
import { voidDocument, type CorrectionEffects, type VoidInput } from '@retail/core/services/corrections';
import type { Approval } from '@retail/core/services/framework';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Badge';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { useCommandForm } from '../../components/form/useCommandForm';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import type { CommandFunction } from '../../hooks/useCommand';
import { useNewId } from '../../hooks/useNewId';
import { EffectList, MoneyQuestionSection } from '../corrections';
import { useDocumentName } from './useDocumentName';

interface VoidSheetProps {
  document: PostedDocument;
  previews: Record<MoneyAnswer, CorrectionEffects>;
  /** The confirmations that the previews needed. */
  approvals: readonly Approval[];
  onDismiss: () => void;
}

/** Shows the effect of a void, and asks for its reason. */
export function VoidSheet({ document, previews, approvals, onDismiss }: VoidSheetProps): ReactElement {
  const { t } = useTranslation('documents', { keyPrefix: 'void' });
  const getDocumentName = useDocumentName();
  const { companions, moneyQuestion } = previews.settledNow;
  const postVoid: CommandFunction<VoidInput, unknown> = (session, input, newApprovals = []) =>
    voidDocument(session, input, [...approvals, ...newApprovals]);
  const { control, submitForm, isPending, confirmDiscard } = useCommandForm(postVoid, {
    defaultValues: { id: useNewId(), documentId: document.id, reason: '', moneyAnswer: moneyQuestion?.usualAnswer },
    onSuccess: onDismiss,
  });
  const { field } = useController({ control, name: 'moneyAnswer' });
  const answer = field.value ?? 'recordedWrongly';

  return (
    <Sheet
      title={t('title', { name: getDocumentName(document) })}
      onDismiss={() => confirmDiscard(onDismiss)}
      footer={<Button variant="destructive" label={t('confirm')} onPress={submitForm} isPending={isPending} />}
    >
      <Text color="secondaryText">{t('message')}</Text>
      {companions.length > 0 && (
        <Banner tone="warning" message={t('companions', { names: companions.map(getDocumentName).join(' · ') })} />
      )}
      <EffectList title={t('effects')} effects={previews[answer]} />
      <MoneyQuestionSection effects={previews[answer]} answer={answer} onAnswer={field.onChange} />
      <TextField control={control} name="reason" label={t('reason')} returnKeyType="done" />
    </Sheet>
  );
}
