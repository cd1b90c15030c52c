import type { ListedDocument } from '@retail/core/services/documents';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/format/useFormat';
import { useSessionState } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/screenDefinition';
import { useDocumentName } from './useDocumentName';

interface DocumentRowProps {
  row: ListedDocument;
  /** Omits the party's name, in a list of one party's documents. */
  hidesTitle?: boolean;
  /** Replaces the document's total. */
  value?: string;
  /** Replaces the default, which opens the document. */
  onPress?: () => void;
  /** False for a document that the user may not read. */
  canOpen?: boolean;
  /** Badges. */
  children?: ReactNode;
}

function QuoteBadge({ convertedNumber }: Pick<ListedDocument, 'convertedNumber'>): ReactElement | null {
  const { t } = useTranslation('documents');
  if (convertedNumber === undefined) return null;
  if (convertedNumber === null) return <Badge tone="warning" label={t('openQuote')} />;
  return <Badge label={t('convertedQuote', { number: convertedNumber })} />;
}

export function DocumentRow({
  row,
  hidesTitle,
  value,
  onPress,
  canOpen = true,
  children,
}: DocumentRowProps): ReactElement {
  const { t } = useTranslation('documents');
  const navigation = useAppNavigation();
  const { baseCurrency } = useSessionState();
  const { formatAmount, formatMoney, formatPostingTime } = useFormat();
  const getDocumentName = useDocumentName();

  const openDocument = (): void => navigation.push('DocumentDetail', { documentId: row.id });

  function formatTotal(): string | undefined {
    if (row.accountAmount !== undefined) return formatAmount(row.accountAmount);
    if (row.total === 0) return undefined;
    return row.currency === baseCurrency.id ? formatAmount(row.total) : formatMoney(row.total, row.currency);
  }

  return (
    <ListRow
      title={getDocumentName(row)}
      boldTitle
      value={value ?? formatTotal()}
      valueColor={row.status === 'effective' ? 'text' : 'secondaryText'}
      onPress={canOpen ? (onPress ?? openDocument) : undefined}
    >
      {!hidesTitle && !!row.title && (
        <Text variant="label" numberOfLines={1}>
          {row.title}
        </Text>
      )}
      <Text variant="caption" color="secondaryText">
        {formatPostingTime(row)}
      </Text>
      {row.status !== 'effective' && <Badge tone="error" label={t(`statuses.${row.status}`)} />}
      {row.type === 'quote' && row.status === 'effective' && <QuoteBadge convertedNumber={row.convertedNumber} />}
      {children}
    </ListRow>
  );
}
