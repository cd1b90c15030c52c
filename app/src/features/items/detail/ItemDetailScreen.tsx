import { isolateLeftToRight } from '@retail/common/text';
import { formatDecimal, priceTierSchema } from '@retail/core/domain';
import { CORRECT_COSTS, getItemDetails, VIEW_ITEMS, type ItemDetails } from '@retail/core/services/items';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Badge, Banner } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card, CardList } from '../../../components/Card';
import { Figure } from '../../../components/Figure';
import { Column, Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { QueryScreen } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/format/useFormat';
import { useItemFormat } from '../../../hooks/format/useItemFormat';
import { useServiceQuery } from '../../../hooks/useServiceQuery';
import { usePermission } from '../../../hooks/useSession';
import type { ScreenProps } from '../../../navigation/screenDefinition';
import { ItemStatusBadge } from '../../itemPicker';
import { MergedRecordsSection } from '../../merges';
import { CostSheet } from '../corrections/CostSheet';
import { SmallerUnitButtons } from '../corrections/SmallerUnitButtons';
import { ItemActions } from './ItemActions';
import { BatchesSection, RecentMovementsSection, WarehousesSection } from './StockSections';

/** The width of the header's back button, three actions and padding. */
const HEADER_CONTROLS_WIDTH = 200;
/** A wider header also shows the help icon, so the title never gets more than this. */
const MAX_TITLE_WIDTH = 190;
const AVERAGE_TITLE_CHARACTER_WIDTH = 11;

function SummaryCard({ item, sellableThousandths, averageCost }: ItemDetails): ReactElement {
  const { t } = useTranslation(['items', 'common']);
  const { formatQuantity, formatPrice } = useFormat();
  const { formatUnitBreakdown, formatListPrice } = useItemFormat();
  return (
    <Card>
      {item.isService ? (
        <Badge label={t('service')} />
      ) : (
        <Figure
          label={t('detail.sellable')}
          value={formatQuantity(sellableThousandths)}
          unit={formatUnitBreakdown(item, sellableThousandths)}
        />
      )}
      <ItemStatusBadge item={item} quantityThousandths={sellableThousandths} />
      <Row wrap align="flex-start">
        {priceTierSchema.options.map((priceTier) => (
          <Column key={priceTier} style={styles.price}>
            <Figure
              variant="body"
              label={t(`common:priceTiers.${priceTier}`)}
              value={formatListPrice(item, priceTier)}
            />
          </Column>
        ))}
        {averageCost !== null && !item.isService && (
          <Column style={styles.price}>
            <Figure variant="body" label={t('detail.averageCost')} value={formatPrice(averageCost)} />
          </Column>
        )}
      </Row>
    </Card>
  );
}

function UnitsSection(details: ItemDetails): ReactElement {
  const { item } = details;
  const { t } = useTranslation(['items', 'common']);
  const { formatListPrice } = useItemFormat();
  const [baseUnit] = item.units;
  return (
    <Section title={t('detail.units')}>
      <CardList>
        {item.units.map((unit) => (
          <ListRow
            key={unit.id}
            title={unit === baseUnit ? unit.name : `${unit.name} (${formatDecimal(unit.factor)} ${baseUnit.name})`}
            subtitle={unit.barcodes.map(isolateLeftToRight).join('\n')}
            value={formatListPrice(item, 'retail', unit)}
            valueCaption={`${t('common:priceTiers.wholesale')} ${formatListPrice(item, 'wholesale', unit)}`}
          />
        ))}
      </CardList>
      <SmallerUnitButtons {...details} />
    </Section>
  );
}

function ItemDetail(details: ItemDetails): ReactElement {
  const { t } = useTranslation(['items', 'itemCorrections', 'common']);
  const { formatBaseQuantity } = useItemFormat();
  const canViewMovements = usePermission(VIEW_ITEMS);
  const { width, fontScale } = useWindowDimensions();
  const [costMode, setCostMode] = useState<'missing' | 'entered' | null>(null);
  const canViewCosts = usePermission('costs.view');
  const { item, groupName, quantityThousandths, hasHistory, isCostMissing } = details;
  const canCorrectCost = usePermission(CORRECT_COSTS) && canViewCosts && hasHistory && !item.isService;
  const titleWidth = Math.min(width - HEADER_CONTROLS_WIDTH, MAX_TITLE_WIDTH);
  const fitsHeader = item.name.length * AVERAGE_TITLE_CHARACTER_WIDTH * fontScale <= titleWidth;
  return (
    <Screen
      title={fitsHeader ? item.name : t('detail.title')}
      actions={<ItemActions {...details} onCorrectCost={canCorrectCost ? () => setCostMode('entered') : undefined} />}
    >
      {!fitsHeader && (
        <Text variant="subtitle" bold>
          {item.name}
        </Text>
      )}
      <SummaryCard {...details} />
      {quantityThousandths < 0 && (
        <Banner
          tone="warning"
          message={t('detail.negativeStock', { quantity: formatBaseQuantity(item, quantityThousandths) })}
        />
      )}
      {isCostMissing && (
        <Banner tone="warning" message={t('itemCorrections:cost.itemWarning')}>
          {canCorrectCost && (
            <Button
              variant="text"
              label={t('itemCorrections:cost.enterAction')}
              onPress={() => setCostMode('missing')}
            />
          )}
        </Banner>
      )}
      <BatchesSection {...details} />
      {!item.isService && <WarehousesSection {...details} />}
      {!item.isService && canViewMovements && <RecentMovementsSection itemId={item.id} />}
      <UnitsSection {...details} />
      <CardList>
        <ListRow title={t('group')} value={groupName ?? t('groups.none')} />
        <ListRow title={t('common:vat')} value={t(`common:taxClasses.${item.taxClass}`)} />
        {!item.isService && (
          <ListRow title={t('minimumStock')} value={formatBaseQuantity(item, item.minimumStockThousandths)} />
        )}
      </CardList>
      <MergedRecordsSection recordId={item.id} />
      {costMode && (
        <CostSheet
          item={{ itemId: item.id, itemName: item.name, unitName: item.units[0].name }}
          isMissing={costMode === 'missing'}
          onDismiss={() => setCostMode(null)}
        />
      )}
    </Screen>
  );
}

export function ItemDetailScreen({ route }: ScreenProps<'ItemDetail'>): ReactElement {
  return (
    <QueryScreen title="" query={useServiceQuery(getItemDetails, route.params.itemId)}>
      {(details) => <ItemDetail {...details} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({ price: { flexGrow: 1, minWidth: '30%' } });
