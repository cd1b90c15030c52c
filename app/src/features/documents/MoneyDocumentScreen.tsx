import type { AccessRule, DocumentLink } from '@retail/core/domain';
import type { CurrencyAmount } from '@retail/core/domain/accounts';
import type { StoredDocument } from '@retail/core/services/framework';
import type { ReactElement, ReactNode } from 'react';
import { Card, CardList } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/format/useFormat';
import { usePermission } from '../../hooks/useSession';
import { DocumentScreen } from './DocumentScreen';
import { ExchangeGainRow } from './ExchangeGainRow';
import { getDocumentExchangeGain } from './getDocumentExchangeGain';

interface MoneyDocumentScreenProps extends StoredDocument {
  label: string;
  /** Shown without its sign, unless `showsSign` is set. */
  money: CurrencyAmount;
  showsSign?: boolean;
  note?: string;
  /** The rows of the card below the amount. */
  children?: ReactNode;
  /** Shown below the card of `children`. */
  additionalContent?: ReactNode;
  postingPermission?: AccessRule;
  onCorrect?: (corrects: DocumentLink) => void;
}

/** The view of a document that has one main amount. It adds the document's exchange gain or loss, if any. */
export function MoneyDocumentScreen(props: MoneyDocumentScreenProps): ReactElement {
  const { document, status, label, note, children, postingPermission = 'accounts.manage' } = props;
  const { amount, currency } = props.money;
  const { formatAmount, getCurrencySymbol } = useFormat();
  const canPost = usePermission(postingPermission);
  const exchangeGain = getDocumentExchangeGain(document);
  return (
    <DocumentScreen document={document} status={status} onCorrect={canPost ? props.onCorrect : undefined}>
      <Card>
        <Figure
          label={label}
          value={formatAmount(props.showsSign ? amount : Math.abs(amount), currency)}
          unit={getCurrencySymbol(currency)}
        />
        {!!note && <Text>{note}</Text>}
      </Card>
      {!!children && (
        <CardList>
          {children}
          {exchangeGain !== 0 && <ExchangeGainRow gain={exchangeGain} />}
        </CardList>
      )}
      {props.additionalContent}
    </DocumentScreen>
  );
}
