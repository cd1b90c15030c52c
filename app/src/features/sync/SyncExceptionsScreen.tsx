import { acceptLateDocument, listSyncExceptions, type SyncException } from '@retail/core/services/sync';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../components/Button';
import { Column } from '../../components/Layout';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { Text } from '../../components/Text';
import { VirtualList } from '../../components/VirtualList';
import { useFormat } from '../../hooks/format/useFormat';
import { useCommand } from '../../hooks/useCommand';
import { useServiceQuery } from '../../hooks/useServiceQuery';
import { useSessionState } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/screenDefinition';
import { SPACING } from '../../theme/tokens';

interface ExceptionView extends Pick<ListRowProps, 'icon' | 'title' | 'subtitle' | 'children'> {
  actions: Pick<ButtonProps, 'label' | 'onPress'>[];
}

function useExceptionView(exception: SyncException): ExceptionView {
  const { t } = useTranslation('sync', { keyPrefix: 'exceptions' });
  const { t: translateCommon } = useTranslation();
  const navigation = useAppNavigation();
  const format = useFormat();
  const { warehouses } = useSessionState();
  const { runCommand: acceptDocument } = useCommand(acceptLateDocument);
  const openDocument = (documentId: string): void => navigation.navigate('DocumentDetail', { documentId });

  switch (exception.type) {
    case 'negativeBatch': {
      const { lotNumber } = exception;
      const warehouse = format.getWarehouseName(
        warehouses.find(({ id }) => id === exception.warehouseId) ?? { name: '' },
      );
      return {
        icon: 'package-variant-minus',
        title: exception.itemName,
        children: lotNumber !== '' && <Text variant="caption">{t('negativeBatch.lot', { lotNumber })}</Text>,
        subtitle: t('negativeBatch.message', {
          warehouse,
          quantity: format.formatQuantity(exception.quantityThousandths),
        }),
        actions: [{ label: t('negativeBatch.action'), onPress: () => navigation.navigate('StockCount') }],
      };
    }
    case 'duplicateBarcode':
      return {
        icon: 'barcode',
        title: exception.itemName,
        subtitle: t('duplicateBarcode.message', { otherItemName: exception.otherItemName }),
        actions: [
          {
            label: t('duplicateBarcode.action'),
            onPress: () => navigation.navigate('ItemForm', { itemId: exception.itemId }),
          },
        ],
      };
    case 'excessReturn':
      return {
        icon: 'undo',
        title: exception.number ?? '',
        subtitle: t('excessReturn.message'),
        actions: [{ label: t('excessReturn.action'), onPress: () => openDocument(exception.lastReturnId) }],
      };
    case 'excessPayment':
      return {
        icon: 'cash-multiple',
        title: exception.number ?? '',
        subtitle: t('excessPayment.message', { amount: format.formatMoney(exception.amount, exception.currency) }),
        actions: [
          {
            label: t('excessPayment.action'),
            onPress: () => navigation.navigate('PartyDetail', { partyId: exception.partyId }),
          },
        ],
      };
    case 'chequeOutcome': {
      const { number, documentId, effectiveNumber, effectiveId } = exception;
      return {
        icon: 'checkbook',
        title: number ?? '',
        subtitle: t('chequeOutcome.message', { effectiveNumber }),
        actions: [
          { label: t('chequeOutcome.action', { number }), onPress: () => openDocument(documentId) },
          { label: t('chequeOutcome.action', { number: effectiveNumber }), onPress: () => openDocument(effectiveId) },
        ],
      };
    }
    case 'closedPeriod':
      return {
        icon: 'calendar-lock-outline',
        title: exception.number ?? translateCommon('documentTypes.void'),
        subtitle: t('closedPeriod.message', { date: format.formatDate(exception.businessDate) }),
        actions: [
          { label: t('closedPeriod.action'), onPress: () => openDocument(exception.documentId) },
          { label: t('closedPeriod.accept'), onPress: () => acceptDocument({ documentId: exception.documentId }) },
        ],
      };
    case 'deadLetter':
      return {
        icon: 'file-alert-outline',
        title: exception.number ?? t('deadLetter.title'),
        subtitle: t('deadLetter.message', { time: format.formatInstant(exception.receivedAt) }),
        actions: [],
      };
  }
}

function ExceptionRow({ exception }: { exception: SyncException }): ReactElement {
  const { actions, ...rowProps } = useExceptionView(exception);
  return (
    <Column gap="sm" style={{ paddingBottom: SPACING.md }}>
      <ListRow {...rowProps} boldTitle iconColor="warning" />
      {actions.map((action) => (
        <Button key={action.label} variant="tonal" {...action} />
      ))}
    </Column>
  );
}

export function SyncExceptionsScreen(): ReactElement {
  const { t } = useTranslation('sync', { keyPrefix: 'exceptions' });
  return (
    <Screen title={t('title')} scrolls={false}>
      <QueryView query={useServiceQuery(listSyncExceptions, undefined)}>
        {(exceptions) => (
          <VirtualList
            rows={exceptions}
            getKey={(_, index) => String(index)}
            renderRow={(exception) => <ExceptionRow exception={exception} />}
            emptyState={<EmptyState icon="check" title={t('emptyTitle')} message={t('emptyMessage')} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
