import { applyOriginalVat, BusinessRuleError } from '@retail/core/domain';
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
import { useCorrectedDocument } from '../../../navigation/correctionRoute';
import { useAppNavigation } from '../../../navigation/screenDefinition';
import { MIN_TOUCH_SIZE } from '../../../theme/tokens';
import type { CartCommands } from '../useCartCommands';

interface CartFooterProps {
  cart: Cart;
  totals: PricedCart['totals'];
  commands: CartCommands;
  onEditDiscount: () => void;
}

export function CartFooter({ cart, totals, commands, onEditDiscount }: CartFooterProps): ReactElement {
  const { t } = useTranslation(['sales', 'common', 'corrections']);
  const navigation = useAppNavigation();
  const settings = applyOriginalVat(useSessionState().settings, cart.original);
  const corrects = useCorrectedDocument();
  const { formatAmount, getCurrencySymbol } = useFormat();
  const getErrorMessage = useErrorMessage();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  const isEmpty = cart.lines.length === 0;
  const amounts = totals instanceof BusinessRuleError ? null : totals;
  const formatTotal = (amount?: number): string => (amount === undefined ? '—' : formatAmount(amount, cart.currency));
  const vatText =
    amounts?.vat && t(settings.pricesIncludeVat ? 'vatIncluded' : 'vatAdded', { amount: formatTotal(amounts.vat) });

  const isQuote = cart.original?.type === 'quote';
  const label = t(isQuote ? 'corrections:preview' : 'pay');
  const payProps = {
    disabled: isEmpty || !amounts,
    onPress: () =>
      isQuote && amounts ? commands.saveQuote(amounts.total) : navigation.navigate('SalePayment', { corrects }),
  };

  // With the keyboard open, the full footer would leave room for one search result on a small phone.
  if (isKeyboardVisible && amounts) return <Button {...payProps} label={`${label} · ${formatTotal(amounts.total)}`} />;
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
      <Button {...payProps} label={label} />
    </>
  );
}

const styles = StyleSheet.create({
  totals: { rowGap: 0 },
  discount: { flexGrow: 1, maxWidth: '100%', minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
