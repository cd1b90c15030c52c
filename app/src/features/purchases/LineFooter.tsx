import { parseInput } from '@retail/core/services/framework';
import { purchaseLineInputSchema } from '@retail/core/services/purchases';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Figure } from '../../components/Figure';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { useFormat } from '../../hooks/format/useFormat';
import { useErrorMessages } from '../../hooks/useErrorMessage';
import { findErrorLineIndex } from './editorState';
import type { PurchaseEditor } from './usePurchaseEditor';

/** The line's total and actions in one row, which leaves room for the fields above the keyboard. */
export function LineFooter({ editor, lineIndex }: { editor: PurchaseEditor; lineIndex: number }): ReactElement {
  const { t } = useTranslation(['purchases', 'common']);
  const { formatAmount } = useFormat();
  const getErrorMessages = useErrorMessages();
  const { draft, totals, totalsError, dispatch } = editor;
  const amount = totals?.lines[lineIndex]?.amount;

  function finishLine(): void {
    try {
      parseInput(purchaseLineInputSchema, draft.lines[lineIndex]);
    } catch (error) {
      const errors = getErrorMessages(error).map(({ field = '', message }) => ({
        field: `lines.${lineIndex}.${field}`,
        message,
      }));
      return dispatch({ type: 'showErrors', errors });
    }
    if (totalsError && findErrorLineIndex(totalsError) === lineIndex)
      dispatch({ type: 'showErrors', errors: [totalsError] });
    else editor.closeSheet();
  }

  return (
    <Row wrap>
      <Figure
        label={t('line.total')}
        value={amount === undefined ? '—' : formatAmount(amount, draft.currency)}
        variant="title"
      />
      <Row justify="flex-end" style={styles.actions}>
        <IconButton
          icon="trash-can-outline"
          color="error"
          label={t('line.remove')}
          onPress={() => dispatch({ type: 'removeLine', lineIndex })}
        />
        <Column grow style={styles.doneButton}>
          <Button label={t('common:done')} onPress={finishLine} />
        </Column>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ actions: { flexGrow: 1, flexBasis: 160 }, doneButton: { maxWidth: 160 } });
