import type { Currency } from '@retail/core/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Badge';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/format/useFormat';
import { useRateFormat } from '../../hooks/format/useRateFormat';
import { useSessionState } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/screenDefinition';
import { useForeignCurrencies } from './useForeignCurrencies';

export function CurrenciesScreen(): ReactElement {
  const { t } = useTranslation('currencies');
  const navigation = useAppNavigation();
  const { formatMoney, getCurrencyName } = useFormat();
  const formatRate = useRateFormat();
  const { baseCurrency } = useSessionState();
  const foreignCurrencies = useForeignCurrencies();

  function renderCurrency({ id, exchangeRate, cashIncrement }: Currency): ReactElement {
    return (
      <ListRow
        key={id}
        title={getCurrencyName(id)}
        boldTitle
        showsChevron
        onPress={() => navigation.navigate('Currency', { code: id })}
      >
        <Text color="primary">{id === baseCurrency.id ? t('base') : formatRate(id, exchangeRate)}</Text>
        {cashIncrement > 1 && (
          <Text variant="caption" color="secondaryText">
            {t('roundsTo', { amount: formatMoney(cashIncrement, id) })}
          </Text>
        )}
      </ListRow>
    );
  }

  return (
    <Screen
      title={t('title')}
      footer={<Button icon="plus" label={t('add')} onPress={() => navigation.navigate('NewCurrency')} />}
    >
      <CardList>{[baseCurrency, ...foreignCurrencies].map(renderCurrency)}</CardList>
      {foreignCurrencies.length === 0 && <Banner message={t('onlyBaseHint')} />}
    </Screen>
  );
}
