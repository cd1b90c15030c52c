import { BusinessRuleError } from '@retail/core/domain';
import type { Cart, PricedCart } from '@retail/core/domain/sales';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Banner } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Figure } from '../../../components/Figure';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useFormat } from '../../../hooks/format/useFormat';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useSessionState } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/screenDefinition';
import { MIN_TOUCH_SIZE } from '../../../theme/tokens';

interface CartFooterProps {
  cart: Cart;
  totals: PricedCart['totals'];
  onEditDiscount: () => void;
}

export function CartFooter({ cart, totals, onEditDiscount }: CartFooterProps): ReactElement {
  const { t } = useTranslation(['sales', 'common']);
  const navigation = useAppNavigation();
  const { settings } = useSessionState();
  const { formatAmount, getCurrencySymbol } = useFormat();
  const getErrorMessage = useErrorMessage();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  const isEmpty = cart.lines.length === 0;
  const amounts = totals instanceof BusinessRuleError ? null : totals;
  const formatTotal = (amount?: number): string => (amount === undefined ? '—' : formatAmount(amount, cart.currency));
  const vatText =
    amounts?.vat && t(settings.pricesIncludeVat ? 'vatIncluded' : 'vatAdded', { amount: formatTotal(amounts.vat) });

  const payProps = { disabled: isEmpty || !amounts, onPress: () => navigation.navigate('SalePayment') };

  // With the keyboard open, the full footer would leave room for one search result on a small phone.
  if (isKeyboardVisible && amounts)
    return <Button {...payProps} label={`${t('pay')} · ${formatTotal(amounts.total)}`} />;
  return (
    <>
      {!amounts && <Banner tone="error" message={getErrorMessage(totals)} />}
      <Row wrap justify="flex-end" style={styles.totals}>
        <Touchable disabled={isEmpty} onPress={onEditDiscount} style={styles.discount}>
          <Text variant="caption" color="secondaryText">
            {compact([t('lineCount', { count: cart.lines.length }), vatText]).join(' · ')}
          </Text>
          <Text variant="label" color="primary" bold>
            {cart.discount ? t('line.discount', { amount: formatTotal(amounts?.discount) }) : t('discount.add')}
          </Text>
        </Touchable>
        <Column accessible aria-live="polite" aria-label={`${t('common:total')} ${formatTotal(amounts?.total)}`}>
          <Figure value={formatTotal(amounts?.total)} unit={getCurrencySymbol(cart.currency)} />
        </Column>
      </Row>
      <Button {...payProps} label={t('pay')} />
    </>
  );
}

const styles = StyleSheet.create({
  totals: { rowGap: 0 },
  discount: { flexGrow: 1, maxWidth: '100%', minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
