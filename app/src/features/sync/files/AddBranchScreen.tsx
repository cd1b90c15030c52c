import { addBranch } from '@retail/core/sync';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ChipField, SelectField } from '../../../components/form/ChoiceFields';
import { TextField } from '../../../components/form/TextField';
import { useCommandForm } from '../../../components/form/useCommandForm';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useWarehouseOptions } from '../../../components/useOptions';
import { useSessionState } from '../../../hooks/useSession';
import type { ScreenProps } from '../../../navigation/screenDefinition';
import { useBranchStatuses } from './useBranches';

export function AddBranchScreen({ navigation }: ScreenProps<'AddBranch'>): ReactElement {
  const { t } = useTranslation('changeFiles', { keyPrefix: 'add' });
  const { device } = useSessionState();
  const linkedIds = useBranchStatuses().data?.map(({ warehouseId }) => warehouseId) ?? [];
  const warehouseOptions = useWarehouseOptions().filter(
    ({ value }) => ![device.warehouseId, ...linkedIds].includes(value),
  );
  const { control, submitForm, isPending } = useCommandForm(addBranch, {
    defaultValues: { isNewWarehouse: true, name: '' },
    onSuccess: (linkId) => navigation.replace('BranchLink', { linkId }),
  });
  const isNewWarehouse = useWatch({ control, name: 'isNewWarehouse' });
  const sourceOptions = [
    { value: true, label: t('newWarehouse') },
    { value: false, label: t('existingWarehouse') },
  ];
  return (
    <Screen title={t('title')} footer={<Button label={t('submit')} onPress={submitForm} isPending={isPending} />}>
      <Text color="secondaryText">{t('message')}</Text>
      {warehouseOptions.length > 0 && (
        <ChipField control={control} name="isNewWarehouse" label={t('stock')} options={sourceOptions} />
      )}
      {isNewWarehouse ? (
        <TextField control={control} name="name" label={t('name')} returnKeyType="done" onSubmitEditing={submitForm} />
      ) : (
        <SelectField control={control} name="warehouseId" label={t('warehouse')} options={warehouseOptions} />
      )}
    </Screen>
  );
}
