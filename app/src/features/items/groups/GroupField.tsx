import { listItemGroups } from '@retail/core/services/items';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useFormField, type FieldProps } from '../../../components/form/fieldRegistry';
import { PickerInput } from '../../../components/form/PickerInput';
import { OptionSheet } from '../../../components/OptionSheet';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { GroupSheet } from './GroupSheet';

interface GroupFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  noGroupLabel: string;
  canCreate?: boolean;
}

/** A form field whose value is a group's ID, or null. */
export function GroupField<Values extends FieldValues>({
  noGroupLabel,
  canCreate,
  ...props
}: GroupFieldProps<Values>): ReactElement {
  const { t } = useTranslation('items');
  const { value, setValue, error } = useFormField(props);
  const { data: groups = [], isPending } = useServiceQuery(listItemGroups, undefined);
  const [sheet, setSheet] = useState<'options' | 'newGroup' | null>(null);
  const group = groups.find(({ id }) => id === value);

  return (
    <>
      <PickerInput
        label={props.label}
        error={error}
        valueText={isPending ? '' : (group?.name ?? noGroupLabel)}
        onPress={() => setSheet('options')}
      />
      {sheet === 'options' && (
        <OptionSheet<string | null>
          title={props.label}
          options={[
            { value: null, label: noGroupLabel },
            ...groups.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={group?.id ?? null}
          onSelect={setValue}
          onDismiss={() => setSheet(null)}
          footer={
            canCreate && (
              <Button variant="tonal" icon="plus" label={t('groups.new')} onPress={() => setSheet('newGroup')} />
            )
          }
        />
      )}
      {sheet === 'newGroup' && <GroupSheet onSave={({ id }) => setValue(id)} onDismiss={() => setSheet(null)} />}
    </>
  );
}
