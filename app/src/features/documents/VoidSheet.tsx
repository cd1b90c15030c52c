import { BusinessRuleError, type PostedDocument } from '@retail/core/domain';
import { previewVoid, voidDocument } from '@retail/core/services/corrections';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Badge';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { useCommandForm } from '../../components/form/useCommandForm';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useNewId } from '../../hooks/useNewId';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useAppNavigation } from '../../navigation/screenDefinition';
import { useDocumentName } from './useDocumentName';

interface VoidSheetProps {
  document: PostedDocument;
  /** Called after the void is posted. */
  onReissue?: () => void;
  onDismiss: () => void;
}

function VoidForm({ document, onReissue, onDismiss }: VoidSheetProps): ReactElement {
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

/** Asks for the reason of a void, or says why the document cannot be voided. */
export function VoidSheet(props: VoidSheetProps): ReactElement | null {
  const { t } = useTranslation(['documents', 'common']);
  const navigation = useAppNavigation();
  const getErrorMessage = useErrorMessage();
  const { data: isVoidable, error } = useServiceQuery(previewVoid, { documentId: props.document.id });
  if (isVoidable) return <VoidForm {...props} />;
  if (!error) return null;
  // The default message of `periodLocked` asks for another date, but a void always has the date of its document.
  const isPeriodLocked = error instanceof BusinessRuleError && error.code === 'periodLocked';
  const blockingDocument =
    error instanceof BusinessRuleError && error.code === 'voidBlockedByDocument' && error.parameters;

  function openDocument(documentId: string): void {
    props.onDismiss();
    navigation.push('DocumentDetail', { documentId });
  }

  return (
    <Sheet
      title={t('void.refused')}
      onDismiss={props.onDismiss}
      footer={<Button label={t('common:ok')} onPress={props.onDismiss} />}
    >
      <Banner
        tone="warning"
        message={
          isPeriodLocked
            ? t('void.periodLocked', { lockedThrough: error.parameters.lockedThrough })
            : getErrorMessage(error)
        }
      >
        {blockingDocument && (
          <Button
            variant="text"
            label={t('void.openDependent', { number: blockingDocument.number })}
            onPress={() => openDocument(String(blockingDocument.documentId))}
          />
        )}
      </Banner>
    </Sheet>
  );
}
