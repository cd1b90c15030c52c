import { getStockOutcome, type StockOutcome } from '@retail/core/services/stock';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/States';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useAppNavigation } from '../../navigation/screenDefinition';

interface PostedStateProps {
  documentId: string;
  title: string;
  /** Further buttons. */
  children?: ReactNode;
}

function getMessageKey({ changesStock, hasCountedGoods }: StockOutcome) {
  if (changesStock) return hasCountedGoods ? 'partlyCounted' : 'stockChanged';
  return hasCountedGoods ? 'counted' : 'noStock';
}

export function PostedState({ documentId, title, children }: PostedStateProps): ReactElement {
  const { t } = useTranslation('purchases');
  const navigation = useAppNavigation();
  const { data: outcome } = useServiceQuery(getStockOutcome, documentId);
  const message = outcome && t(`posted.messages.${getMessageKey(outcome)}`);
  return (
    <EmptyState icon="check" title={title} message={message}>
      <Button
        variant="tonal"
        label={t('posted.view')}
        onPress={() => navigation.push('DocumentDetail', { documentId })}
      />
      {children}
    </EmptyState>
  );
}
