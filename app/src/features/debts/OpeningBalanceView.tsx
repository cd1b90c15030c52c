import type { DocumentLink } from '@retail/core/domain';
import { postOpeningBalance, toPartyAmountInput } from '@retail/core/services/debts';
import type { StoredDocument } from '@retail/core/services/framework';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow } from '../../components/AmountRow';
import { useFormat } from '../../hooks/format/useFormat';
import { usePermission } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/screenDefinition';
import { DocumentScreen } from '../documents';
import { PartyAmountCard } from './PartyAmountCard';

export function OpeningBalanceView({ document, status }: StoredDocument<'openingBalance'>): ReactElement {
  const { t } = useTranslation('debts', { keyPrefix: 'opening' });
  const navigation = useAppNavigation();
  const { formatDate, getCurrency } = useFormat();
  const canPost = usePermission(postOpeningBalance.permission);
  const { direction, originalDate, note } = document;

  function openForm(corrects: DocumentLink): void {
    const amountInput = toPartyAmountInput(document, getCurrency(document.currency));
    // A blank `businessDate` follows `originalDate` if the user corrects that.
    const businessDate = document.businessDate === originalDate ? null : document.businessDate;
    navigation.push('PartyOpeningBalance', { ...amountInput, direction, originalDate, businessDate, note, corrects });
  }

  return (
    <DocumentScreen document={document} status={status} onCorrect={canPost ? openForm : undefined}>
      <PartyAmountCard value={document} label={t(`sides.${direction}`)} note={note}>
        {originalDate && <AmountRow label={t('originalDate')} value={formatDate(originalDate)} />}
      </PartyAmountCard>
    </DocumentScreen>
  );
}
