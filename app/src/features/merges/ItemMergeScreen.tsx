import { mergeItems, previewItemMerge } from '@retail/core/services/merges';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { NumberField } from '../../components/form/TextField';
import { useCommandForm } from '../../components/form/useCommandForm';
import { ListRow } from '../../components/ListRow';
import { QueryScreen } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/format/useFormat';
import { useDialogs } from '../../hooks/useDialogs';
import { useNewId } from '../../hooks/useNewId';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useAppNavigation, type ScreenProps } from '../../navigation/screenDefinition';
import { FiguresRow } from './FiguresRow';
import { KeptRecordChoice } from './KeptRecordChoice';

export function ItemMergeScreen({ route }: ScreenProps<'ItemMerge'>): ReactElement {
  const { t } = useTranslation('merges');
  const navigation = useAppNavigation();
  const { showToast } = useDialogs();
  const { formatMoney } = useFormat();
  const id = useNewId();
  const { form, control, submitForm, isPending } = useCommandForm(mergeItems, {
    defaultValues: { id, ...route.params, factor: '' },
    onSuccess({ target }) {
      showToast(t('merged', { name: target.name }));
      navigation.goBack();
    },
  });
  const [sourceId, targetId, factor] = useWatch({ control, name: ['sourceId', 'targetId', 'factor'] });
  const query = useServiceQuery(previewItemMerge, { sourceId, targetId, factor }, { keepsPreviousData: true });

  return (
    <QueryScreen title={t('item.title')} query={query}>
      {({ source, target, merged, knownFactor, costAdjustment }) => (
        <Screen
          title={t('item.title')}
          footer={<Button label={t('action')} isPending={isPending} onPress={submitForm} />}
        >
          <KeptRecordChoice
            source={source}
            target={target}
            onSwap={() => form.reset({ id, sourceId: target.item.id, targetId: source.item.id, factor: '' })}
          />
          {knownFactor !== '1' && (
            <NumberField
              control={control}
              name="factor"
              label={t('item.factor', {
                sourceUnitName: source.item.units[0].name,
                targetUnitName: target.item.units[0].name,
              })}
              hint={t('item.factorHint')}
              placeholder={knownFactor ?? undefined}
            />
          )}
          {merged && (
            <Section title={t('after')}>
              <CardList>
                <FiguresRow figures={merged} />
                {!!costAdjustment && (
                  <ListRow
                    title={t('item.costAdjustment')}
                    subtitle={t('item.costAdjustmentHint')}
                    value={formatMoney(costAdjustment)}
                  />
                )}
              </CardList>
            </Section>
          )}
          <Text variant="label" color="secondaryText">
            {t('item.hint')}
          </Text>
        </Screen>
      )}
    </QueryScreen>
  );
}
