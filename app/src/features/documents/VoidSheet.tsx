import type { PostedDocument } from '@retail/core/domain';
import { voidDocument } from '@retail/core/services/invoices';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useCommandForm } from '../../hooks/useCommandForm';
import { useNewId } from '../../hooks/useNewId';
import { useDocumentName } from './useDocumentName';

interface VoidSheetProps {
  document: PostedDocument;
  /** Called after the void is posted. */
  onReissue?: () => void;
  onDismiss: () => void;
}

export function VoidSheet({ document, onReissue, onDismiss }: VoidSheetProps): ReactElement {
  const { t } = useTranslation('documents', { keyPrefix: 'void' });
  const getDocumentName = useDocumentName();
  const { control, submitForm, isPending, confirmDiscard } = useCommandForm(voidDocument, {
    defaultValues: { id: useNewId(), documentId: document.id, reason: '' },
    onSuccess() {
      onDismiss();
      onReissue?.();
    },
  });

  return (
    <Sheet
      title={t('title', { name: getDocumentName(document) })}
      onDismiss={() => confirmDiscard(onDismiss)}
      footer={<Button variant="destructive" label={t('confirm')} onPress={submitForm} isPending={isPending} />}
    >
      <Text color="secondaryText">
        {t('message')} {onReissue && t('reissueMessage')}
      </Text>
      <TextField control={control} name="reason" label={t('reason')} autoFocus returnKeyType="done" />
    </Sheet>
  );
}
