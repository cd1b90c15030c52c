import { normalizeDigits } from '@retail/common/text';
import { MAX_LABEL_COUNT, type LabelSelection } from '@retail/core/services/printing';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { TextInput } from '../../../components/TextInput';
import { useFormat } from '../../../i18n/useFormat';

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
  const { name, price, currency, expiryDate, barcode } = candidate;
  const details = compact([
    `${formatPrice(price, currency)} ${getCurrencySymbol(currency)}`,
    expiryDate && t('expiry', { date: expiryDate }),
  ]);
  const stepper = (
    <Row style={{ gap: 0 }}>
      <IconButton
        icon="plus"
        color="primary"
        label={t('increase', { name })}
        disabled={count === MAX_LABEL_COUNT}
        onPress={() => onChangeCount(count + 1)}
      />
      <Column style={{ width: 64 }}>
        <TextInput
          aria-label={t('count', { name })}
          inputMode="numeric"
          selectTextOnFocus
          value={String(count)}
          onChangeText={(text) => onChangeCount(parseCount(text))}
        />
      </Column>
      <IconButton
        icon="minus"
        color="primary"
        label={t('decrease', { name })}
        disabled={count === 0}
        onPress={() => onChangeCount(count - 1)}
      />
    </Row>
  );
  return (
    <ListRow title={name} boldTitle subtitle={details.join('\n')} trailing={stepper} onPress={onPreview}>
      {barcode === null && <Badge tone="warning" label={t('noBarcode')} />}
    </ListRow>
  );
}
