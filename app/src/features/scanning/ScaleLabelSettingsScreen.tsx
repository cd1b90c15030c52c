import { scaleLabelLayoutSchema, type ScaleLabelLayout } from '@retail/core/formats/barcodes';
import { getScaleLabelLayout, saveScaleLabelLayout } from '@retail/core/services/scanning';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import type { Option } from '../../components/Chip';
import { ChipField, SwitchField } from '../../components/form/ChoiceFields';
import { TextField } from '../../components/form/TextField';
import { useCommandForm } from '../../components/form/useCommandForm';
import { QueryScreen } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useSessionState } from '../../hooks/useSession';
import { useValueChange } from '../../hooks/useValueChange';
import { useAppNavigation } from '../../navigation/screenDefinition';
import { ScaleLabelExample } from './ScaleLabelExample';

/** Scales print a weight in grams. */
const WEIGHT_DECIMALS = 3;

function buildNumberOptions(values: number[]): Option<number>[] {
  return values.map((value) => ({ value, label: String(value) }));
}

function ScaleLabelForm({ layout }: { layout: ScaleLabelLayout }): ReactElement {
  const { t } = useTranslation(['scanning', 'common']);
  const navigation = useAppNavigation();
  const { baseCurrency } = useSessionState();
  const { form, control, submitForm, isPending } = useCommandForm(saveScaleLabelLayout, {
    defaultValues: layout,
    onSuccess: () => navigation.goBack(),
  });
  useValueChange(
    form,
    ({ valueType }) => valueType,
    ({ valueType }) => form.setValue('valueDecimals', valueType === 'weight' ? WEIGHT_DECIMALS : baseCurrency.decimals),
  );
  const editedLayout = scaleLabelLayoutSchema.safeParse(useWatch({ control })).data;

  return (
    <Screen
      title={t('scale.title')}
      footer={<Button label={t('common:save')} onPress={submitForm} isPending={isPending} />}
    >
      <SwitchField control={control} name="isEnabled" label={t('scale.enable')} hint={t('scale.enableHint')} />
      <ScaleLabelExample layout={editedLayout} />
      <ChipField
        control={control}
        name="valueType"
        label={t('scale.valueType')}
        options={[
          { value: 'weight', label: t('scale.weight') },
          { value: 'price', label: t('scale.price') },
        ]}
      />
      <TextField control={control} name="prefix" label={t('scale.prefix')} inputMode="numeric" maxLength={3} />
      <ChipField
        control={control}
        name="itemCodeLength"
        label={t('scale.itemCodeLength')}
        options={buildNumberOptions([3, 4, 5, 6])}
      />
      <ChipField
        control={control}
        name="valueLength"
        label={t('scale.valueLength')}
        options={buildNumberOptions([4, 5, 6, 7])}
      />
      <ChipField
        control={control}
        name="valueDecimals"
        label={t('scale.valueDecimals')}
        options={buildNumberOptions([0, 1, 2, 3])}
      />
    </Screen>
  );
}

export function ScaleLabelSettingsScreen(): ReactElement {
  const { t } = useTranslation('scanning');
  return (
    <QueryScreen title={t('scale.title')} query={useServiceQuery(getScaleLabelLayout, undefined)}>
      {(layout) => <ScaleLabelForm layout={layout} />}
    </QueryScreen>
  );
}
