import { isolateLeftToRight } from '@retail/common/text';
import type { ItemFigures, PartyFigures } from '@retail/core/services/merges';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/format/useFormat';
import { useItemFormat } from '../../hooks/format/useItemFormat';

type RowProps = Pick<ListRowProps, 'icon' | 'iconColor' | 'isSelected' | 'onPress'>;

function PartyRow({ figures, ...props }: RowProps & { figures: PartyFigures }): ReactElement {
  const { t } = useTranslation(['merges', 'parties']);
  const { formatMoney } = useFormat();
  const { party, balances, documentCount } = figures;
  const details = [t(`parties:types.${party.type}`), party.phone && isolateLeftToRight(party.phone)];
  return (
    <ListRow {...props} boldTitle title={party.name} subtitle={compact(details).join(' · ')}>
      <Text variant="label" color="secondaryText">
        {t('documentCount', { documentCount })}
      </Text>
      {party.creditLimit !== null && (
        <Text variant="label" color="secondaryText">
          {t('creditLimit', { creditLimit: formatMoney(party.creditLimit, party.currency) })}
        </Text>
      )}
      {balances.length === 0 && <Text bold>{t('noBalance')}</Text>}
      {balances.map(({ currency, amount }) => (
        <Text key={currency} bold>
          {`${t(amount > 0 ? 'parties:owesUs' : 'parties:weOwe')} ${formatMoney(Math.abs(amount), currency)}`}
        </Text>
      ))}
    </ListRow>
  );
}

function ItemRow({ figures, ...props }: RowProps & { figures: ItemFigures }): ReactElement {
  const { t } = useTranslation('merges');
  const { formatMoney } = useFormat();
  const { formatBaseQuantity, formatListPrice } = useItemFormat();
  const { item, quantityThousandths, value } = figures;
  const barcodes = item.units.flatMap((unit) => unit.barcodes.map(isolateLeftToRight));
  return (
    <ListRow
      {...props}
      boldTitle
      title={item.name}
      subtitle={t('price', { price: formatListPrice(item, 'retail'), unitName: item.units[0].name })}
    >
      {barcodes.length > 0 && (
        <Text variant="label" color="secondaryText">
          {barcodes.join(' · ')}
        </Text>
      )}
      {!item.isService && <Text bold>{t('stock', { quantity: formatBaseQuantity(item, quantityThousandths) })}</Text>}
      {!item.isService && value !== null && <Text variant="label">{t('value', { value: formatMoney(value) })}</Text>}
    </ListRow>
  );
}

/** A party with its balances, or an item with its stock. */
export function FiguresRow({ figures, ...props }: RowProps & { figures: PartyFigures | ItemFigures }): ReactElement {
  return 'party' in figures ? <PartyRow {...props} figures={figures} /> : <ItemRow {...props} figures={figures} />;
}

export function getRecordId(figures: PartyFigures | ItemFigures): string {
  return 'party' in figures ? figures.party.id : figures.item.id;
}
