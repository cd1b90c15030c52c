import { moneyDirectionSchema, type MoneyDirection } from '@retail/core/domain/debts';
import { CHEQUE_LISTS, getChequeTotals } from '@retail/core/services/cheques';
import { VOUCHER_PERMISSIONS } from '@retail/core/services/debts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '../../components/ActionMenu';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/Chip';
import { Figure } from '../../components/Figure';
import { Screen } from '../../components/Screen';
import { SearchInput } from '../../components/SearchInput';
import { useFormat } from '../../hooks/format/useFormat';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { usePermission } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/screenDefinition';
import { ChequeList } from './ChequeList';
import { useReminderPermission } from './useReminderPermission';

function OutstandingTotals({ direction }: { direction: MoneyDirection }): ReactElement | null {
  const { t } = useTranslation('cheques');
  const { formatAmount, getCurrencySymbol } = useFormat();
  const { data: totals = [] } = useServiceQuery(getChequeTotals, direction, { keepsPreviousData: true });
  useReminderPermission(totals.length > 0);
  if (totals.length === 0) return null;
  return (
    <Card>
      {totals.map(({ currency, amount }, index) => (
        <Figure
          key={currency}
          variant="headline"
          label={index === 0 ? t('outstandingTotal') : undefined}
          value={formatAmount(amount, currency)}
          unit={getCurrencySymbol(currency)}
        />
      ))}
    </Card>
  );
}

export function ChequesScreen({ route, navigation }: ScreenProps<'Cheques'>): ReactElement {
  const { t } = useTranslation('cheques');
  const [direction, setDirection] = useState(route.params?.direction ?? 'in');
  const [list, setList] = useState<(typeof CHEQUE_LISTS.in)[number]>('outstanding');
  const [searchText, setSearchText] = useState('');
  const canPostVoucher = usePermission(VOUCHER_PERMISSIONS[direction]);
  return (
    <Screen
      title={t('title')}
      scrolls={false}
      actions={
        <ActionMenu
          actions={[
            {
              label: t('opening.title'),
              icon: 'notebook-plus-outline',
              onPress: () => navigation.navigate('OpeningCheque', { direction }),
            },
          ]}
        />
      }
      footer={
        canPostVoucher && (
          <Button
            icon="plus"
            label={t(`add.${direction}`)}
            onPress={() => navigation.navigate('Voucher', { direction, initialValues: { method: 'cheque' } })}
          />
        )
      }
    >
      <ChipGroup
        options={moneyDirectionSchema.options.map((value) => ({ value, label: t(`directions.${value}`) }))}
        value={direction}
        onChange={(newDirection) => {
          setDirection(newDirection);
          setList('outstanding');
        }}
      />
      <SearchInput placeholder={t('searchPlaceholder')} value={searchText} onChangeText={setSearchText} />
      <ChequeList
        search={{ direction, list, searchText }}
        header={
          <>
            <ChipGroup
              scrolls
              options={CHEQUE_LISTS[direction].map((value) => ({ value, label: t(`lists.${value}`) }))}
              value={list}
              onChange={setList}
            />
            {list === 'outstanding' && !searchText && <OutstandingTotals direction={direction} />}
          </>
        }
        onSelect={({ id }) => navigation.navigate('Cheque', { chequeId: id })}
      />
    </Screen>
  );
}
