import { applyBulkPriceChange, previewBulkPriceChange, type ItemPriceChange } from '@retail/core/services/items';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { EmptyState } from '../../../components/States';
import { TaskFooter } from '../../../components/TaskFooter';
import { Text } from '../../../components/Text';
import { PagedList } from '../../../components/VirtualList';
import { useItemFormat } from '../../../hooks/format/useItemFormat';
import { useCancellableCommand } from '../../../hooks/useCancellableCommand';
import { useDialogs } from '../../../hooks/useDialogs';
import { usePagedQuery } from '../../../hooks/useServiceQuery';
import type { ScreenProps } from '../../../navigation/screenDefinition';

function PriceChangeRow({ item, differences }: ItemPriceChange): ReactElement {
  const { t } = useTranslation();
  const { formatItemPrice } = useItemFormat();
  return (
    <ListRow title={item.name} boldTitle>
      {differences.map(({ unitName, priceTier, oldPrice, newPrice }, index) => (
        <Row key={index} wrap style={styles.difference}>
          <Text variant="caption" color="secondaryText" style={styles.label}>
            {unitName} · {t(`priceTiers.${priceTier}`)}
          </Text>
          <Row wrap style={styles.difference}>
            <Text color="secondaryText">{formatItemPrice(item, oldPrice)}</Text>
            <Icon name="arrow-right" color="secondaryText" size={16} />
            <Text color="primary" bold>
              {formatItemPrice(item, newPrice)}
            </Text>
          </Row>
        </Row>
      ))}
    </ListRow>
  );
}

export function BulkPricePreviewScreen({ navigation, route }: ScreenProps<'BulkPricePreview'>): ReactElement {
  const { t } = useTranslation('items');
  const { showToast } = useDialogs();
  const { change, itemCount } = route.params;
  const { runCommand, task } = useCancellableCommand(applyBulkPriceChange, () => {
    showToast(t('prices.changed'));
    navigation.popTo('Items');
  });

  const footer = (
    <TaskFooter task={task} label={t('prices.progress')} hint={t('prices.cancelHint')}>
      <Text color="secondaryText" align="center">
        {t('prices.summary', { itemCount })}
      </Text>
      <Button label={t('prices.apply')} onPress={() => runCommand(change)} />
    </TaskFooter>
  );

  return (
    <Screen title={t('prices.previewTitle')} scrolls={false} footer={footer}>
      <PagedList
        query={usePagedQuery(previewBulkPriceChange, change, { enabled: task.percent === null })}
        getKey={({ item }) => item.id}
        renderRow={(row) => <PriceChangeRow {...row} />}
        emptyState={<EmptyState icon="tag-outline" title={t('errors.noPricesChanged')} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ difference: { rowGap: 0, maxWidth: '100%' }, label: { flexGrow: 1 } });
