import { listExpenseCategories, saveExpenseCategory } from '@retail/core/services/expenses';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useFormField, type FieldProps } from '../../../components/form/fieldRegistry';
import { PickerInput } from '../../../components/form/PickerInput';
import { NameSheet } from '../../../components/NameSheet';
import { OptionSheet } from '../../../components/OptionSheet';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { usePermission } from '../../../hooks/useSession';

/** A form field whose value is the ID of an expense category, or an empty string. */
export function CategoryField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  const { t } = useTranslation('expenses', { keyPrefix: 'categories' });
  const { value, setValue, error } = useFormField(props);
  const { data: categories = [] } = useServiceQuery(listExpenseCategories, undefined);
  const canCreate = usePermission(saveExpenseCategory.permission);
  const [openSheet, setOpenSheet] = useState<'options' | 'newCategory' | null>(null);
  const noCategory = { value: '', label: t('none') };
  const options = [...categories.map(({ id, name }) => ({ value: id, label: name })), noCategory];
  const selected = options.find((option) => option.value === value) ?? noCategory;
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <PickerInput
        label={props.label}
        error={error}
        valueText={selected.label}
        onPress={() => setOpenSheet('options')}
      />
      {openSheet === 'options' && (
        <OptionSheet
          title={props.label}
          options={options}
          value={selected.value}
          onSelect={setValue}
          onDismiss={closeSheet}
          footer={
            canCreate && (
              <Button variant="tonal" icon="plus" label={t('new')} onPress={() => setOpenSheet('newCategory')} />
            )
          }
        />
      )}
      {openSheet === 'newCategory' && (
        <NameSheet
          title={t('new')}
          label={t('name')}
          command={saveExpenseCategory}
          onSave={({ id }) => setValue(id)}
          onDismiss={closeSheet}
        />
      )}
    </>
  );
}
