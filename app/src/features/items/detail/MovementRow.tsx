import { isolateLeftToRight } from '@retail/common/text';
import type { ItemMovement } from '@retail/core/services/items';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/format/useFormat';
import { useStockFormat } from '../../../hooks/format/useStockFormat';
import { useAppNavigation } from '../../../navigation/screenDefinition';

interface MovementRowProps {
  movement: ItemMovement;
  /** Adds the running balance, the party, the lot and the warehouse. */
  isDetailed?: boolean;
}

export function MovementRow({ movement, isDetailed }: MovementRowProps): ReactElement {
  const { t } = useTranslation('items');
  const navigation = useAppNavigation();
  const { formatChange, findWarehouseName } = useStockFormat();
  const { formatQuantity, formatPostingTime } = useFormat();
  const { kind, document, lotNumber, quantityThousandths } = movement;
  const details = compact([
    document?.partyName,
    lotNumber && t('detail.lot', { lotNumber }),
    findWarehouseName(movement.warehouseId),
  ]);

  return (
    <ListRow
      title={compact([t(`moveKinds.${kind}`), document?.number && isolateLeftToRight(document.number)]).join(' ')}
      subtitle={formatPostingTime(movement)}
      value={formatChange(quantityThousandths)}
      valueColor={quantityThousandths > 0 ? 'primary' : 'text'}
      valueCaption={
        isDetailed ? t('detail.balance', { quantity: formatQuantity(movement.balanceThousandths) }) : undefined
      }
      onPress={document ? () => navigation.push('DocumentDetail', { documentId: document.id }) : undefined}
    >
      {(isDetailed || kind === 'transfer') && details.length > 0 && (
        <Text variant="caption" color="secondaryText">
          {details.join(' · ')}
        </Text>
      )}
    </ListRow>
  );
}
