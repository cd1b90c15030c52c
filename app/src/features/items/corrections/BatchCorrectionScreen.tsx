import { getBatchQuantity, type BatchIdentity } from '@retail/core/domain';
import { correctBatch } from '@retail/core/services/batches';
import { getItemDetails, type ItemDetails } from '@retail/core/services/items';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/Card';
import { ExpiryDateField } from '../../../components/form/DateField';
import { TextField } from '../../../components/form/TextField';
import { useCommandForm } from '../../../components/form/useCommandForm';
import { ListRow } from '../../../components/ListRow';
import { QueryScreen } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useItemFormat } from '../../../hooks/format/useItemFormat';
import { useStockFormat } from '../../../hooks/format/useStockFormat';
import { useDialogs } from '../../../hooks/useDialogs';
import { useNewId } from '../../../hooks/useNewId';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { useAppNavigation, type ScreenProps } from '../../../navigation/screenDefinition';

function BatchCorrectionForm({ details, batch }: { details: ItemDetails; batch: BatchIdentity }): ReactElement {
  const { t } = useTranslation(['itemCorrections', 'common']);
  const navigation = useAppNavigation();
  const { showToast } = useDialogs();
  const { formatBatch } = useStockFormat();
  const { formatBaseQuantity } = useItemFormat();
  const { item, batches } = details;
  const { control, submitForm, isPending } = useCommandForm(correctBatch, {
    defaultValues: { id: useNewId(), itemId: item.id, batch, ...batch },
    onSuccess() {
      showToast(t('batch.saved'));
      navigation.goBack();
    },
  });
  return (
    <Screen
      title={t('batch.title')}
      footer={<Button label={t('common:save')} onPress={submitForm} isPending={isPending} />}
    >
      <CardList>
        <ListRow
          title={item.name}
          boldTitle
          subtitle={formatBatch(batch)}
          value={formatBaseQuantity(item, getBatchQuantity(batches, batch))}
        />
      </CardList>
      <TextField control={control} name="lotNumber" label={t('common:lotNumber')} autoCorrect={false} />
      <ExpiryDateField control={control} name="expiryDate" />
      <Text variant="label" color="secondaryText">
        {t('batch.hint')}
      </Text>
    </Screen>
  );
}

export function BatchCorrectionScreen({ route }: ScreenProps<'BatchCorrection'>): ReactElement {
  const { t } = useTranslation('itemCorrections');
  const { itemId, lotNumber, expiryDate } = route.params;
  return (
    <QueryScreen title={t('batch.title')} query={useServiceQuery(getItemDetails, itemId)}>
      {(details) => <BatchCorrectionForm details={details} batch={{ lotNumber, expiryDate }} />}
    </QueryScreen>
  );
}
