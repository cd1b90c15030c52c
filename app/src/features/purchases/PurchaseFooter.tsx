import { compact } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Figure } from '../../components/Figure';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormat } from '../../hooks/format/useFormat';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import type { PurchaseEditor } from './usePurchaseEditor';

const ADJUSTMENTS = ['discount', 'vat', 'freight'] as const;

interface PurchaseFooterProps {
  editor: PurchaseEditor;
  label: string;
  onPress: () => void;
  /** A secondary button. */
  children?: ReactNode;
}

export function PurchaseFooter({ editor, label, onPress, children }: PurchaseFooterProps): ReactElement {
  const { t } = useTranslation('purchases');
  const { formatAmount, getCurrencySymbol } = useFormat();
  const { draft, totals, totalsError } = editor;
  const adjustmentTexts = ADJUSTMENTS.map(
    (name) => totals?.[name] && t(`totals.amounts.${name}`, { amount: formatAmount(totals[name], draft.currency) }),
  );
  const hasLines = draft.lines.length > 0 && !editor.isLoading;

  return (
    <>
      {hasLines && (
        <Touchable onPress={() => editor.openSheet('totals')} style={styles.summary}>
          <Text variant="caption" color={totalsError ? 'error' : 'secondaryText'}>
            {totalsError?.message ??
              compact([t('lineCount', { count: draft.lines.length }), ...adjustmentTexts]).join(' · ')}
          </Text>
          <Row wrap justify="flex-end" style={styles.row}>
            <Text variant="label" color="primary" bold style={styles.link}>
              {t('totals.title')}
            </Text>
            {totals && (
              <Figure value={formatAmount(totals.total, draft.currency)} unit={getCurrencySymbol(draft.currency)} />
            )}
          </Row>
        </Touchable>
      )}
      <Row>
        <Button grow label={label} onPress={onPress} disabled={!hasLines} />
        {children}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  link: { flexGrow: 1 },
  summary: { minHeight: MIN_TOUCH_SIZE },
});
