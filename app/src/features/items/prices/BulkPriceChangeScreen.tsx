import { toMajorUnits } from '@retail/core/domain';
import { countRepricedItems } from '@retail/core/services/items';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { AmountField } from '../../../components/form/AmountField';
import { ChipField } from '../../../components/form/ChoiceFields';
import { NumberField } from '../../../components/form/TextField';
import { useCommandForm } from '../../../components/form/useCommandForm';
import { Screen } from '../../../components/Screen';
import { useNewId } from '../../../hooks/useNewId';
import { useSessionState } from '../../../hooks/useSession';
import type { ScreenProps } from '../../../navigation/screenDefinition';
import { GroupField } from '../groups/GroupField';

export function BulkPriceChangeScreen({ navigation, route }: ScreenProps<'BulkPriceChange'>): ReactElement {
  const { t } = useTranslation(['items', 'common']);
  const { baseCurrency } = useSessionState();
  const { form, control, submitForm, isPending } = useCommandForm(countRepricedItems, {
    defaultValues: {
      id: useNewId(),
      groupId: route.params.groupId,
      direction: 'increase',
      percent: '',
      priceTier: 'both',
      roundingIncrement: baseCurrency.cashIncrement > 1 ? toMajorUnits(baseCurrency.cashIncrement, baseCurrency) : '',
    },
    onSuccess(itemCount) {
      navigation.navigate('BulkPricePreview', { change: form.getValues(), itemCount });
    },
  });

  return (
    <Screen
      title={t('prices.title')}
      footer={<Button label={t('prices.preview')} onPress={submitForm} isPending={isPending} />}
    >
      <GroupField control={control} name="groupId" label={t('group')} noGroupLabel={t('prices.allItems')} />
      <ChipField
        control={control}
        name="direction"
        label={t('prices.direction')}
        options={[
          { value: 'increase', label: t('prices.increase') },
          { value: 'decrease', label: t('prices.decrease') },
        ]}
      />
      <NumberField control={control} name="percent" label={t('prices.percent')} unit="%" />
      <ChipField
        control={control}
        name="priceTier"
        label={t('prices.appliesTo')}
        hint={t('prices.derivedHint')}
        options={[
          { value: 'both', label: t('prices.bothTiers') },
          { value: 'retail', label: t('common:priceTiers.retail') },
          { value: 'wholesale', label: t('common:priceTiers.wholesale') },
        ]}
      />
      <AmountField
        control={control}
        name="roundingIncrement"
        label={t('prices.rounding')}
        hint={t('prices.roundingHint')}
      />
    </Screen>
  );
}
