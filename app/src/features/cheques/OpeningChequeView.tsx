import type { DocumentLink } from '@retail/core/domain';
import { postOpeningCheque } from '@retail/core/services/cheques';
import { toChequeInput, toPartyAmountInput } from '@retail/core/services/debts';
import type { StoredDocument } from '@retail/core/services/framework';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/format/useFormat';
import { usePermission } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/screenDefinition';
import { PartyAmountCard } from '../debts';
import { DocumentScreen } from '../documents';
import { ChequeLink } from './ChequeLink';

export function OpeningChequeView({ document, status }: StoredDocument<'openingCheque'>): ReactElement {
  const { t } = useTranslation('cheques');
  const navigation = useAppNavigation();
  const { getCurrency } = useFormat();
  const canPost = usePermission(postOpeningCheque.permission);
  const { id, direction, cheque, currency } = document;

  function openForm(corrects: DocumentLink): void {
    navigation.push('OpeningCheque', {
      ...toPartyAmountInput(document, getCurrency(currency)),
      ...toChequeInput(cheque),
      direction,
      corrects,
    });
  }

  return (
    <DocumentScreen document={document} status={status} onCorrect={canPost ? openForm : undefined}>
      <PartyAmountCard value={document} label={t(`kinds.${direction}`)} />
      <ChequeLink chequeId={id} />
    </DocumentScreen>
  );
}
