import type { ReactElement } from 'react';
import { Figure } from '../../../components/Figure';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useSessionState } from '../../../hooks/useSession';
import { useFormat } from '../../../i18n/useFormat';
import type { ColorName } from '../../../theme/tokens';
import { useIsShortScreen } from './useIsShortScreen';

interface AmountRowProps {
  label: string;
  amountText: string;
  currency: string;
  color?: ColorName;
}

/** A labelled amount that can be read at arm's length. A shop with one currency sees no symbol. */
export function AmountRow({ label, amountText, currency, color }: AmountRowProps): ReactElement {
  const { currencies } = useSessionState();
  const { getCurrencySymbol } = useFormat();
  const symbol = currencies.length > 1 ? getCurrencySymbol(currency) : undefined;
  const minHeight = useIsShortScreen() ? 42 : 56;
  return (
    <Row accessible style={{ minHeight }}>
      <Text grow color={color}>
        {label}
      </Text>
      <Figure variant="headline" value={amountText} unit={symbol} color={color} />
    </Row>
  );
}
