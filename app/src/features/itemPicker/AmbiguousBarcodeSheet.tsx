import { getItemUnit, type PriceTier } from '@retail/core/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useItemFormat } from '../../hooks/format/useItemFormat';
import type { ScanPrompt } from './useScanQueue';

export function AmbiguousBarcodeSheet({
  prompt,
  priceTier,
}: {
  prompt: ScanPrompt;
  priceTier: PriceTier;
}): ReactElement {
  const { t } = useTranslation('items');
  const { formatListPrice } = useItemFormat();
  return (
    <Sheet title={t('chooseItem')} onDismiss={() => prompt.resolve(null)}>
      <Text color="secondaryText">{t('ambiguousBarcode', { barcode: prompt.barcode })}</Text>
      <CardList>
        {prompt.selections.map((selection) => {
          const unit = getItemUnit(selection.item, selection.unitId);
          return (
            <ListRow
              key={selection.item.id}
              title={selection.item.name}
              boldTitle
              subtitle={unit.name}
              value={formatListPrice(selection.item, priceTier, unit)}
              onPress={() => prompt.resolve(selection)}
            />
          );
        })}
      </CardList>
    </Sheet>
  );
}
