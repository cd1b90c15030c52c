import type { ClosingChecklist } from '@retail/core/services/fiscalYears';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useAppNavigation } from '../../navigation/screenDefinition';

export function ClosingChecklistSection({ checklist }: { checklist: ClosingChecklist }): ReactElement {
  const { t } = useTranslation('fiscalYears');
  const navigation = useAppNavigation();
  const entries = Object.entries(checklist) as [keyof ClosingChecklist, number][];
  const pressHandlers: Partial<Record<keyof ClosingChecklist, () => void>> = {
    openShiftCount: () => navigation.navigate('ShiftHistory'),
    heldSaleCount: () => navigation.navigate('Sale', { showsHeldSales: true }),
    draftCount: () => navigation.navigate('PurchaseDrafts'),
    reviewCount: () => navigation.navigate('InvoiceScan'),
    openStocktakeCount: () => navigation.navigate('StockCount'),
    dueExpenseCount: () => navigation.navigate('RecurringExpenses'),
    unsyncedDeviceCount: () => navigation.navigate('Sync'),
  };
  return (
    <Section title={t('checklist.title')}>
      <CardList>
        {entries.map(([name, count]) => (
          <ListRow
            key={name}
            icon={count > 0 ? 'alert-outline' : 'check-circle-outline'}
            iconColor={count > 0 ? 'warning' : 'primary'}
            title={t(`checklist.${name}`)}
            value={String(count)}
            showsChevron={count > 0 && name in pressHandlers}
            onPress={count > 0 ? pressHandlers[name] : undefined}
          />
        ))}
      </CardList>
    </Section>
  );
}
