import type { ItemGroup } from '@retail/core/domain';
import { saveItemGroup } from '@retail/core/services/items';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/form/TextField';
import { Sheet } from '../../../components/Sheet';
import { useCommandForm } from '../../../hooks/useCommandForm';
import { useNewId } from '../../../hooks/useNewId';

interface GroupSheetProps {
  /** The group to rename. Without it, the sheet creates one. */
  group?: ItemGroup;
  /** `onDismiss` is called before it. */
  onSave?: (group: ItemGroup) => void;
  onDismiss: () => void;
}

export function GroupSheet({ group, onSave, onDismiss }: GroupSheetProps): ReactElement {
  const { t } = useTranslation(['items', 'common']);
  const newId = useNewId();
  const { control, submitForm, isPending, confirmDiscard } = useCommandForm(saveItemGroup, {
    defaultValues: group ?? { id: newId, name: '' },
    onSuccess(savedGroup) {
      onDismiss();
      onSave?.(savedGroup);
    },
  });
  return (
    <Sheet
      title={t(group ? 'groups.rename' : 'groups.new')}
      onDismiss={() => confirmDiscard(onDismiss)}
      footer={<Button label={t('common:save')} onPress={submitForm} isPending={isPending} />}
    >
      <TextField
        control={control}
        name="name"
        label={t('groups.name')}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
