import { hasPermission, type Party } from '@retail/core/domain';
import { VOUCHER_PERMISSIONS } from '@retail/core/services/debts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Layout';
import { useSessionState } from '../../hooks/useSession';
import { VoucherButton } from './VoucherButton';

/** One button for each voucher that the user may post. A payment is first for a supplier, and a receipt otherwise. */
export function PartyVoucherButtons({ party }: { party: Party }): ReactElement {
  const { t } = useTranslation('debts');
  const { user } = useSessionState();
  const directions = party.type === 'supplier' ? (['out', 'in'] as const) : (['in', 'out'] as const);
  return (
    <Row>
      {directions
        .filter((direction) => hasPermission(user, VOUCHER_PERMISSIONS[direction]))
        .map((direction, index) => (
          <VoucherButton
            key={direction}
            variant={index === 0 ? 'primary' : 'tonal'}
            grow
            label={t(`shortActions.${direction}`)}
            request={{ direction, partyId: party.id }}
          />
        ))}
    </Row>
  );
}
