import { moneyDirectionSchema, type MoneyDirection } from '@retail/core/domain/debts';
import { postOpeningBalance, VIEW_PAYABLES, VOUCHER_PERMISSIONS } from '@retail/core/services/debts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu, type MenuAction } from '../../components/ActionMenu';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/Chip';
import { Screen } from '../../components/Screen';
import { usePermission } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/screenDefinition';
import { DebtList } from './DebtList';
import { VoucherButton } from './VoucherButton';

export function DebtsScreen({ navigation }: ScreenProps<'Debts'>): ReactElement {
  const { t } = useTranslation('debts');
  const [direction, setDirection] = useState<MoneyDirection>('in');
  const canViewPayables = usePermission(VIEW_PAYABLES);
  const canPostVoucher = usePermission(VOUCHER_PERMISSIONS[direction]);
  const openingAction: MenuAction | false = usePermission(postOpeningBalance.permission) && {
    label: t('opening.action'),
    icon: 'notebook-plus-outline',
    onPress: () => navigation.navigate('PartyOpeningBalance', { direction }),
  };
  return (
    <Screen
      title={t('title')}
      scrolls={false}
      actions={<ActionMenu actions={[openingAction]} />}
      footer={canPostVoucher && <VoucherButton request={{ direction }} />}
    >
      {canViewPayables && (
        <ChipGroup
          options={moneyDirectionSchema.options.map((value) => ({ value, label: t(`sides.${value}`) }))}
          value={direction}
          onChange={setDirection}
        />
      )}
      <DebtList
        key={direction}
        direction={direction}
        showsTotals
        emptyAction={openingAction && <Button variant="tonal" {...openingAction} />}
        onSelect={(partyId) => navigation.navigate('PartyDetail', { partyId })}
      />
    </Screen>
  );
}
