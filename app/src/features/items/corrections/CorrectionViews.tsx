import { fromStoredCost, rescaleQuantity, sumQuantities, type DocumentOf } from '@retail/core/domain';
import type { StoredDocument } from '@retail/core/services/framework';
import { sortBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../../components/Card';
import { DocumentLines } from '../../../components/DocumentLines';
import { ListRow, type ListRowProps } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { ValueChange } from '../../../components/ValueChange';
import { useFormat } from '../../../hooks/format/useFormat';
import { useStockFormat } from '../../../hooks/format/useStockFormat';
import { useAppNavigation } from '../../../navigation/screenDefinition';
import { DocumentScreen } from '../../documents';

type ItemRowProps = Pick<DocumentOf<'batchCorrection'>, 'itemId' | 'itemName'> &
  Pick<ListRowProps, 'value' | 'valueCaption'>;

function ItemRow({ itemId, itemName, ...props }: ItemRowProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListRow {...props} title={itemName} boldTitle onPress={() => navigation.navigate('ItemDetail', { itemId })} />
  );
}

export function BatchCorrectionView({ document, status }: StoredDocument<'batchCorrection'>): ReactElement {
  const { t } = useTranslation('itemCorrections');
  const { formatBatch, formatStock } = useStockFormat();
  const { itemId, itemName, unitName, stock, oldBatch, newBatch } = document;
  return (
    <DocumentScreen document={document} status={status}>
      <CardList>
        <ItemRow itemId={itemId} itemName={itemName} value={formatStock(sumQuantities(stock), unitName)} />
        <ListRow title={t('batch.before')} subtitle={formatBatch(oldBatch)} />
        <ListRow title={t('batch.after')} subtitle={formatBatch(newBatch)} />
      </CardList>
    </DocumentScreen>
  );
}

export function CostCorrectionView({ document, status }: StoredDocument<'costCorrection'>): ReactElement {
  const { t } = useTranslation('itemCorrections');
  const { formatPrice, getCurrency } = useFormat();
  const { lines, replacesEnteredCost, lockedThrough } = document;
  return (
    <DocumentScreen document={document} status={status}>
      <DocumentLines
        lines={lines}
        renderLine={({ itemId, itemName, unitName, unitCost }) => (
          <ItemRow
            itemId={itemId}
            itemName={itemName}
            value={formatPrice(fromStoredCost(unitCost, getCurrency()))}
            valueCaption={t('cost.lineUnit', { unitName })}
          />
        )}
      />
      <Text variant="label" color="secondaryText">
        {t(replacesEnteredCost ? 'cost.replacedNote' : 'cost.missingNote')}
        {lockedThrough !== null && ` ${t('cost.lockedNote', { date: lockedThrough })}`}
      </Text>
    </DocumentScreen>
  );
}

export function UnitConversionView({ document, status }: StoredDocument<'unitConversion'>): ReactElement {
  const { t } = useTranslation('itemCorrections');
  const { formatQuantity } = useFormat();
  const { formatStock } = useStockFormat();
  const { itemId, itemName, unitName, unitScale, oldUnit, quantityThousandths } = document;
  const [larger = oldUnit, smaller = oldUnit] = sortBy([oldUnit, { name: unitName, unitScale }], ['unitScale']);
  const factor = formatQuantity(rescaleQuantity(1000, larger.unitScale, smaller.unitScale));
  const before = formatStock(quantityThousandths, oldUnit.name);
  const after = formatStock(rescaleQuantity(quantityThousandths, oldUnit.unitScale, unitScale), unitName);
  return (
    <DocumentScreen document={document} status={status}>
      <CardList>
        <ItemRow itemId={itemId} itemName={itemName} />
        <ListRow
          title={t('unit.units')}
          value={t('unit.ratio', { largerName: larger.name, factor, smallerName: smaller.name })}
        />
        <ListRow title={t('unit.stock')} value={<ValueChange before={before} after={after} />} />
      </CardList>
    </DocumentScreen>
  );
}
