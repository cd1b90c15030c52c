import { saveShopSettings } from '@retail/core/services/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { SwitchField } from '../../components/form/ChoiceFields';
import { NumberField, TextField } from '../../components/form/TextField';
import { useCommandForm } from '../../components/form/useCommandForm';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useCurrencyNames } from '../../hooks/format/useCurrencyNames';
import { useDialogs } from '../../hooks/useDialogs';
import { useSessionState } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/screenDefinition';

export function ShopSettingsScreen({ navigation }: ScreenProps<'ShopSettings'>): ReactElement {
  const { t } = useTranslation(['settings', 'startup', 'common']);
  const { settings, device } = useSessionState();
  const { getCurrencyName } = useCurrencyNames();
  const { showToast } = useDialogs();
  const { control, submitForm, isPending } = useCommandForm(saveShopSettings, {
    defaultValues: { ...settings, lockTimeoutMinutes: String(settings.lockTimeoutMinutes) },
    onSuccess() {
      showToast(t('common:saved'));
      navigation.goBack();
    },
  });

  return (
    <Screen title={t('shop')} footer={<Button label={t('common:save')} onPress={submitForm} isPending={isPending} />}>
      <TextField control={control} name="businessName" label={t('startup:businessName')} />
      <TextField
        control={control}
        name="taxNumber"
        label={t('common:taxNumber')}
        hint={t('taxNumberHint')}
        autoCorrect={false}
      />
      <NumberField control={control} name="vatRate" label={t('startup:vatRate')} hint={t('vatRateHint')} unit="%" />
      <SwitchField
        control={control}
        name="pricesIncludeVat"
        label={t('pricesIncludeVat')}
        hint={t('pricesIncludeVatHint')}
      />
      <NumberField
        control={control}
        name="lockTimeoutMinutes"
        label={t('lockTimeout')}
        hint={t('lockTimeoutHint')}
        inputMode="numeric"
      />
      <CardList>
        <ListRow title={t('startup:baseCurrency')} value={getCurrencyName(settings.baseCurrency)} />
        <ListRow title={t('startup:deviceCode')} value={device.code} />
      </CardList>
    </Screen>
  );
}
