import { normalizeDigits } from '@retail/common/text';
import { MAX_LABEL_COUNT, type LabelSelection } from '@retail/core/services/printing';
import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { Column, Row } from '../../../components/Layout';
import { Stepper } from '../../../components/Stepper';
import { Text } from '../../../components/Text';
import { TextInput } from '../../../components/TextInput';
import { Touchable } from '../../../components/Touchable';
import { useFormat } from '../../../hooks/format/useFormat';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/tokens';

interface LabelRowProps extends LabelSelection {
  onPreview: () => void;
  onChangeCount: (count: number) => void;
}

function parseCount(text: string): number {
  return Math.min(Number(normalizeDigits(text).replace(/\D/g, '')), MAX_LABEL_COUNT);
}

export function LabelRow({ candidate, count, onPreview, onChangeCount }: LabelRowProps): ReactElement {
  const { t } = useTranslation('printing', { keyPrefix: 'labels' });
  const { formatPrice, getCurrencySymbol } = useFormat();
  const { unitName, price, currency, expiryDate, barcode } = candidate;
  const name = unitName === null ? candidate.name : `${candidate.name} (${unitName})`;
  const stepper = (
    <Stepper itemName={name} onStep={(step) => onChangeCount(clamp(count + step, 0, MAX_LABEL_COUNT))}>
      <Column style={{ width: 68 }}>
        <TextInput
          aria-label={t('count', { name })}
          inputMode="numeric"
          selectTextOnFocus
          value={String(count)}
          onChangeText={(text) => onChangeCount(parseCount(text))}
        />
      </Column>
    </Stepper>
  );
  return (
    <Column style={{ paddingVertical: SPACING.sm }}>
      <Touchable onPress={onPreview} style={{ minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' }}>
        <Text bold numberOfLines={2}>
          {candidate.name}
        </Text>
        {unitName !== null && <Text color="primary">{unitName}</Text>}
        {!!expiryDate && (
          <Text variant="caption" color="secondaryText">
            {t('expiry', { date: expiryDate })}
          </Text>
        )}
        {barcode === null && <Badge tone="warning" label={t('noBarcode')} />}
      </Touchable>
      <Row wrap justify="space-between">
        <Text>{`${formatPrice(price, currency)} ${getCurrencySymbol(currency)}`}</Text>
        {stepper}
      </Row>
    </Column>
  );
}
