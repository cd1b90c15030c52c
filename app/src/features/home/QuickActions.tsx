import { hasPermission, type AccessRule } from '@retail/core/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useSessionState } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/screenDefinition';
import { MIN_TOUCH_SIZE, SPACING, type IconName } from '../../theme/tokens';

const MAX_ACTION_COUNT = 4;

interface QuickAction {
  label: string;
  icon: IconName;
  permission: AccessRule;
  onPress: () => void;
}

/** In order of priority. */
function useQuickActions(): QuickAction[] {
  const { t } = useTranslation('home', { keyPrefix: 'actions' });
  const navigation = useAppNavigation();
  return [
    {
      label: t('purchase'),
      icon: 'truck-outline',
      permission: 'purchases.manage',
      onPress: () => navigation.navigate('Purchase'),
    },
    {
      label: t('receive'),
      icon: 'cash-plus',
      permission: 'debts.collect',
      onPress: () => navigation.navigate('Voucher', { direction: 'in' }),
    },
    {
      label: t('expense'),
      icon: 'cash-minus',
      permission: 'expenses.manage',
      onPress: () => navigation.navigate('ExpenseForm'),
    },
    {
      label: t('readInvoice'),
      icon: 'line-scan',
      permission: 'ai.scan',
      onPress: () => navigation.navigate('InvoiceScan'),
    },
    {
      label: t('newItem'),
      icon: 'package-variant-closed-plus',
      permission: 'items.manage',
      onPress: () => navigation.navigate('ItemForm', {}),
    },
    {
      label: t('invoices'),
      icon: 'receipt-text-outline',
      permission: ['sales.create', 'documents.viewAll'],
      onPress: () => navigation.navigate('Invoices'),
    },
    {
      label: t('reports'),
      icon: 'chart-box-outline',
      permission: 'reports.view',
      onPress: () => navigation.navigate('Reports'),
    },
    {
      label: t('calculator'),
      icon: 'calculator-variant-outline',
      permission: 'anyUser',
      onPress: () => navigation.navigate('Calculator'),
    },
  ];
}

/** The first four actions that the user is permitted, in one row, or in two on a narrow screen. */
export function QuickActions(): ReactElement {
  const { user } = useSessionState();
  const isNarrow = useIsNarrowScreen();
  const actions = useQuickActions().filter(({ permission }) => hasPermission(user, permission));
  return (
    <Row align="stretch" wrap={isNarrow}>
      {actions.slice(0, MAX_ACTION_COUNT).map(({ label, icon, onPress }) => (
        <Card key={label} onPress={onPress} style={isNarrow ? styles.halfWidthAction : styles.action}>
          <Icon name={icon} color="primary" />
          <Text variant="caption" align={isNarrow ? 'start' : 'center'} grow={isNarrow}>
            {label}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  action: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  halfWidthAction: {
    flexGrow: 1,
    flexBasis: '45%',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
  },
});
