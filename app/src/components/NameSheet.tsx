import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CommandFunction } from '../hooks/useCommand';
import { useNewId } from '../hooks/useNewId';
import { Button } from './Button';
import { TextField } from './form/TextField';
import { useCommandForm } from './form/useCommandForm';
import { Sheet } from './Sheet';

interface NamedRecord {
  id: string;
  name: string;
}

interface NameSheetProps {
  title: string;
  label: string;
  command: CommandFunction<NamedRecord, NamedRecord>;
  /** The record to rename. Without it, the sheet creates one. */
  record?: NamedRecord;
  /** Called after `onDismiss`. */
  onSave?: (record: NamedRecord) => void;
  onDismiss: () => void;
}

export function NameSheet({ title, label, command, record, onSave, onDismiss }: NameSheetProps): ReactElement {
  const { t } = useTranslation();
  const newId = useNewId();
  const { control, submitForm, isPending, confirmDiscard } = useCommandForm(command, {
    defaultValues: record ?? { id: newId, name: '' },
    onSuccess(savedRecord) {
      onDismiss();
      onSave?.(savedRecord);
    },
  });
  return (
    <Sheet
      title={title}
      onDismiss={() => confirmDiscard(onDismiss)}
      footer={<Button label={t('save')} onPress={submitForm} isPending={isPending} />}
    >
      <TextField
        control={control}
        name="name"
        label={label}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
