import { partyTypeSchema, priceTierSchema } from '@retail/core/domain';
import { getParty, saveParty, toPartyInput, type PartyInput } from '@retail/core/services/parties';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { AmountField } from '../../components/form/AmountField';
import { ChipField } from '../../components/form/ChoiceFields';
import { CollapsibleFields } from '../../components/form/CollapsibleFields';
import { SharedCurrencyField } from '../../components/form/SharedCurrencyField';
import { TextField } from '../../components/form/TextField';
import { useCommandForm } from '../../components/form/useCommandForm';
import { QueryScreen } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useFormat } from '../../hooks/format/useFormat';
import { useNewId } from '../../hooks/useNewId';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useSessionState } from '../../hooks/useSession';
import { useAppNavigation, type ScreenProps } from '../../navigation/screenDefinition';

function PartyForm({ title, defaultValues }: { title: string; defaultValues: PartyInput }): ReactElement {
  const { t } = useTranslation(['parties', 'common']);
  const navigation = useAppNavigation();
  const { form, control, submitForm, isPending } = useCommandForm(saveParty, {
    defaultValues,
    onSuccess: () => navigation.goBack(),
  });
  const [type, currency] = useWatch({ control, name: ['type', 'currency'] });

  return (
    <Screen title={title} footer={<Button label={t('common:save')} onPress={submitForm} isPending={isPending} />}>
      <TextField control={control} name="name" label={t('common:name')} />
      <ChipField
        control={control}
        name="type"
        label={t('type')}
        options={partyTypeSchema.options.map((value) => ({ value, label: t(`types.${value}`) }))}
      />
      <TextField control={control} name="phone" label={t('phone')} inputMode="tel" />
      <SharedCurrencyField
        form={form}
        name="currency"
        label={t('defaultCurrency')}
        listAmountNames={() => ['creditLimit']}
      />
      {/* The credit limit is in the party's currency, so it must be in view when that changes. */}
      <CollapsibleFields isInitiallyExpanded={!!defaultValues.creditLimit}>
        {type !== 'supplier' && (
          <>
            <ChipField
              control={control}
              name="priceTier"
              label={t('common:priceTier')}
              options={priceTierSchema.options.map((value) => ({ value, label: t(`common:priceTiers.${value}`) }))}
            />
            <AmountField
              control={control}
              name="creditLimit"
              label={t('creditLimit')}
              hint={t('creditLimitHint')}
              currency={currency}
            />
          </>
        )}
        <TextField
          control={control}
          name="paymentTermDays"
          label={t('paymentTermDays')}
          hint={t('paymentTermHint')}
          inputMode="numeric"
        />
        <TextField control={control} name="address" label={t('address')} />
        <TextField control={control} name="taxNumber" label={t('common:taxNumber')} autoCorrect={false} />
        <TextField control={control} name="note" label={t('common:note')} />
      </CollapsibleFields>
    </Screen>
  );
}

function EditPartyForm({ partyId }: { partyId: string }): ReactElement {
  const { t } = useTranslation('parties');
  const { getCurrency } = useFormat();
  return (
    <QueryScreen title={t('edit')} query={useServiceQuery(getParty, partyId)}>
      {({ party }) => <PartyForm title={t('edit')} defaultValues={toPartyInput(party, getCurrency(party.currency))} />}
    </QueryScreen>
  );
}

export function PartyFormScreen({ route }: ScreenProps<'PartyForm'>): ReactElement {
  const { t } = useTranslation('parties');
  const { baseCurrency } = useSessionState();
  const id = useNewId();
  const { partyId, type } = route.params;
  if (partyId) return <EditPartyForm partyId={partyId} />;
  return (
    <PartyForm
      title={t(`add.${type ?? 'any'}`)}
      defaultValues={{ id, name: '', type: type ?? 'customer', currency: baseCurrency.id, priceTier: 'retail' }}
    />
  );
}
