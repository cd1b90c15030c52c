import { findCountProgress, startCount } from '@retail/core/services/stock';
import { noop } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { SelectField } from '../../../components/form/ChoiceFields';
import { useCommandForm } from '../../../components/form/useCommandForm';
import { QueryScreen } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { useWarehouseOptions } from '../../../components/useOptions';
import { useNewId } from '../../../hooks/useNewId';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { useSessionState } from '../../../hooks/useSession';
import type { ScreenProps } from '../../../navigation/screenDefinition';
import { GroupField } from '../../items';
import { CountEditor } from './CountEditor';

function CountStartForm(): ReactElement {
  const { t } = useTranslation(['stock', 'common']);
  const { device } = useSessionState();
  const warehouseOptions = useWarehouseOptions();
  const { control, submitForm, isPending } = useCommandForm(startCount, {
    defaultValues: { id: useNewId(), warehouseId: device.warehouseId, groupId: null },
    onSuccess: noop,
  });
  return (
    <Screen
      title={t('operations.count')}
      footer={<Button label={t('count.start')} onPress={submitForm} isPending={isPending} />}
    >
      <Banner message={t('count.startHint')} />
      {warehouseOptions.length > 1 && (
        <SelectField control={control} name="warehouseId" label={t('common:warehouse')} options={warehouseOptions} />
      )}
      <GroupField control={control} name="groupId" label={t('count.group')} noGroupLabel={t('count.allItems')} />
    </Screen>
  );
}

/** Resumes this device's count, or starts one. */
export function StockCountScreen({ route }: ScreenProps<'StockCount'>): ReactElement {
  const { t } = useTranslation('stock');
  return (
    <QueryScreen title={t('operations.count')} query={useServiceQuery(findCountProgress, undefined)}>
      {(progress) =>
        progress ? <CountEditor progress={progress} initialItemId={route.params?.itemId} /> : <CountStartForm />
      }
    </QueryScreen>
  );
}
