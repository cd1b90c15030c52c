import type { AccountEntry } from '@retail/core/services/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Touchable } from '../../components/Touchable';
import { EntryRow } from '../accounts';

interface UnclearedEntryRowProps {
  entry: AccountEntry;
  currency: string;
  isSelected: boolean;
  onToggle: () => void;
}

export function UnclearedEntryRow({ entry, currency, isSelected, onToggle }: UnclearedEntryRowProps): ReactElement {
  const { t } = useTranslation('accounts');
  return (
    <Touchable role="checkbox" aria-checked={isSelected} onPress={onToggle}>
      <EntryRow
        entry={entry}
        currency={currency}
        icon={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
        iconColor={isSelected ? 'primary' : 'secondaryText'}
      >
        {entry.status !== 'effective' && <Badge tone="warning" label={t('reconciliation.voidedAfterClearing')} />}
      </EntryRow>
    </Touchable>
  );
}
