import type { ReactElement } from 'react';
import { Figure } from '../../../components/Figure';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/format/useFormat';
import { useSessionState } from '../../../hooks/useSession';
import type { ColorName } from '../../../theme/tokens';
import { useIsCompactPayment } from './useIsCompactPayment';

interface LargeAmountRowProps {
  label: string;
  amountText: string;
  currency: string;
  color?: ColorName;
}

/** A labelled amount in a large font. The symbol is omitted in a shop with one currency. */
export function LargeAmountRow({ label, amountText, currency, color }: LargeAmountRowProps): ReactElement {
  const { currencies } = useSessionState();
  const { getCurrencySymbol } = useFormat();
  const symbol = currencies.length > 1 ? getCurrencySymbol(currency) : undefined;
  const minHeight = useIsCompactPayment() ? 42 : 56;
  return (
    <Row accessible wrap justify="flex-end" style={{ minHeight, rowGap: 0, alignContent: 'center' }}>
      <Text color={color} style={{ flexGrow: 1 }}>
        {label}
      </Text>
      <Figure variant="headline" value={amountText} unit={symbol} color={color} />
    </Row>
  );
}
