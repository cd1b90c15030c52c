import {
  deleteCurrency,
  getCurrencyDetail,
  toCurrencyInput,
  updateCurrency,
  type CurrencyDetail,
} from '@retail/core/services/currencies';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Badge';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { useCommandForm } from '../../components/form/useCommandForm';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { QueryScreen } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useCurrencyNames } from '../../hooks/format/useCurrencyNames';
import { useCommand } from '../../hooks/useCommand';
import { useDialogs } from '../../hooks/useDialogs';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useSessionState } from '../../hooks/useSession';
import { useAppNavigation, type ScreenProps } from '../../navigation/screenDefinition';
import { CurrencyFields } from './CurrencyFields';

function CurrencyForm({ name, currency, hasFixedDecimals }: CurrencyDetail & { name: string }): ReactElement {
  const { t } = useTranslation(['currencies', 'common']);
  const navigation = useAppNavigation();
  const { requestConfirmation } = useDialogs();
  const isForeign = useSessionState().baseCurrency.id !== currency.id;
  const { form, submitForm, isPending } = useCommandForm(updateCurrency, {
    defaultValues: toCurrencyInput(currency),
    onSuccess: () => navigation.goBack(),
  });
  const deleteCommand = useCommand(deleteCurrency, { onSuccess: () => form.reset() });

  // Going back in an effect, after `form.reset()` has rendered, avoids the confirmation for unsaved changes.
  useEffect(() => {
    if (currency.isDeleted) navigation.goBack();
  }, [currency.isDeleted, navigation]);

  function confirmDeletion(): void {
    void requestConfirmation({
      title: t('common:deleteTitle', { name }),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    }).then((isConfirmed) => isConfirmed && deleteCommand.runCommand({ id: currency.id }));
  }

  return (
    <Screen
      title={name}
      actions={isForeign && <IconButton icon="trash-can-outline" label={t('remove')} onPress={confirmDeletion} />}
      footer={<Button label={t('common:save')} onPress={submitForm} isPending={isPending} />}
    >
      {isForeign && <Banner message={t('rate.scope')} />}
      <CurrencyFields form={form} hasFixedDecimals={hasFixedDecimals} />
      {isForeign && (
        <CardList>
          <ListRow
            icon="history"
            title={t('rate.history')}
            showsChevron
            onPress={() => navigation.navigate('RateHistory', { code: currency.id })}
          />
        </CardList>
      )}
    </Screen>
  );
}

export function CurrencyScreen({ route }: ScreenProps<'Currency'>): ReactElement {
  const { code } = route.params;
  const name = useCurrencyNames().getCurrencyName(code);
  return (
    <QueryScreen title={name} query={useServiceQuery(getCurrencyDetail, code)}>
      {(detail) => <CurrencyForm {...detail} name={name} />}
    </QueryScreen>
  );
}
