import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { usePermission } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/screenDefinition';

/** The checklist of a shop without sales: add an item, then sell it. */
export function FirstSteps({ hasItems }: { hasItems: boolean }): ReactElement | null {
  const { t } = useTranslation('home', { keyPrefix: 'firstSteps' });
  const navigation = useAppNavigation();
  const canManageItems = usePermission('items.manage');
  const canSell = usePermission('sales.create');
  if (!canManageItems || !canSell) return null;
  return (
    <Section title={t('title')}>
      <CardList>
        <ListRow
          icon={hasItems ? 'check-circle' : 'numeric-1-circle-outline'}
          title={t('addItem')}
          subtitle={t('addItemHint')}
          showsChevron
          onPress={() => navigation.navigate('ItemForm', {})}
        />
        <ListRow
          icon="numeric-2-circle-outline"
          title={t('sell')}
          subtitle={t('sellHint')}
          showsChevron
          onPress={() => navigation.navigate('Sale')}
        />
      </CardList>
    </Section>
  );
}
