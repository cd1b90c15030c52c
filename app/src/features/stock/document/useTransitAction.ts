import { RECEIVE_TRANSFERS, type TransitState } from '@retail/core/services/stock';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { Button } from '../../../components/Button';
import { usePermission } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/screenDefinition';
import type { StockDocumentProps } from './useDocumentFields';

/** The button that receives a transfer, or that leads between a transfer and its receipt. */
export function useTransitAction(
  { document, status }: Omit<StockDocumentProps, 'changes'>,
  transit: TransitState | null | undefined,
): ComponentProps<typeof Button> | null {
  const { t } = useTranslation('stock', { keyPrefix: 'transit' });
  const navigation = useAppNavigation();
  const canReceive = usePermission(RECEIVE_TRANSFERS);
  const canViewAll = usePermission('documents.viewAll');

  function buildLink(label: string, documentId: string): ComponentProps<typeof Button> | null {
    return canViewAll
      ? { variant: 'tonal', label, onPress: () => navigation.push('DocumentDetail', { documentId }) }
      : null;
  }

  if (document.type === 'transferReceipt') return buildLink(t('openTransfer'), document.transfer.id);
  if (transit?.receipt) return buildLink(t('openReceipt'), transit.receipt.id);
  if (!transit?.isIncoming || status !== 'effective' || !canReceive) return null;
  return { label: t('receive'), onPress: () => navigation.navigate('TransferReceipt', { transferId: document.id }) };
}
