import { isTrackedBatch, negate } from '@retail/core/domain';
import type { BookChanges, MoneyEffect, StockEffect } from '@retail/core/services/corrections';
import { compact, sortBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { DocumentLines } from '../../components/DocumentLines';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/format/useFormat';
import { useStockFormat } from '../../hooks/format/useStockFormat';
import { useSessionState } from '../../hooks/useSession';
import { useMoneyText } from './useMoneyText';

const MAX_LEADING_STOCK_ROWS = 3;

function StockRow({ effect }: { effect: StockEffect }): ReactElement {
  const { t } = useTranslation('corrections', { keyPrefix: 'effects' });
  const { formatBatch, formatChange, formatStock, findWarehouseName } = useStockFormat();
  const { itemName, unitName, warehouseId, negativeThousandths } = effect;
  const details = [itemName, isTrackedBatch(effect) && formatBatch(effect), findWarehouseName(warehouseId)];
  return (
    <ListRow
      boldTitle
      title={t('stock')}
      subtitle={compact(details).join(' · ')}
      value={formatChange(effect.quantityThousandths)}
      valueCaption={unitName}
    >
      {negativeThousandths !== null && (
        <Badge tone="error" label={t('negativeStock', { quantity: formatStock(negativeThousandths, unitName) })} />
      )}
    </ListRow>
  );
}

function MoneyRow({ effect }: { effect: MoneyEffect }): ReactElement {
  const { t } = useTranslation('corrections', { keyPrefix: 'effects' });
  const { getAccountName } = useFormat();
  const { formatMoneyChange } = useMoneyText();
  const { account } = effect;
  const isThisDevice = account.id === useSessionState().device.cashRegisterId;
  return (
    <ListRow
      boldTitle
      title={getAccountName(account)}
      subtitle={isThisDevice ? t('thisDevice') : undefined}
      value={formatMoneyChange(effect)}
    >
      {effect.isOverdrawn && <Badge tone="error" label={t('overdrawn')} />}
    </ListRow>
  );
}

/** What a void or a correction does to stock, money, debts and profit. */
export function EffectList({ title, effects }: { title: string; effects: BookChanges }): ReactElement {
  const { t } = useTranslation('corrections', { keyPrefix: 'effects' });
  const { formatMoneyChange } = useMoneyText();
  const { baseCurrency } = useSessionState();
  const { stock, money, debts, cashShortage, profit } = effects;
  const formatBaseChange = (amount: number): string => formatMoneyChange({ amount, currency: baseCurrency.id });

  const stockRows = sortBy(stock, [(effect) => Number(effect.negativeThousandths === null)]).map((effect) => (
    <StockRow effect={effect} />
  ));
  const moneyRows = compact([
    ...money.map((effect) => <MoneyRow effect={effect} />),
    ...debts.map(({ partyName, isPayable, currency, amount }) => (
      <ListRow
        boldTitle
        title={partyName}
        subtitle={t(isPayable ? 'payable' : 'receivable')}
        value={formatMoneyChange({ currency, amount: isPayable ? negate(amount) : amount })}
      />
    )),
    cashShortage !== 0 && (
      <ListRow boldTitle title={t('shortage')} subtitle={t('shortageHint')} value={formatBaseChange(cashShortage)} />
    ),
    !!profit && <ListRow boldTitle title={t('profit')} value={formatBaseChange(profit)} />,
  ]);
  // A long list of items would push the money out of view.
  const rows = stockRows.length > MAX_LEADING_STOCK_ROWS ? [...moneyRows, ...stockRows] : [...stockRows, ...moneyRows];

  return (
    <Section title={title}>
      {rows.length > 0 ? (
        <DocumentLines lines={rows} renderLine={(row) => row} />
      ) : (
        <Text color="secondaryText">{t('none')}</Text>
      )}
    </Section>
  );
}
