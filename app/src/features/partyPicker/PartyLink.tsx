import type { Party } from '@retail/core/domain';
import { VIEW_PARTIES } from '@retail/core/services/parties';
import type { ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { usePermission } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/screenDefinition';

/** A document's party. It opens the party's screen for a user who may see it. */
export function PartyLink({ party, subtitle }: { party: Pick<Party, 'id' | 'name'>; subtitle?: string }): ReactElement {
  const navigation = useAppNavigation();
  const canOpenParty = usePermission(VIEW_PARTIES);
  return (
    <ListRow
      title={party.name}
      boldTitle
      subtitle={subtitle}
      showsChevron={canOpenParty}
      onPress={canOpenParty ? () => navigation.push('PartyDetail', { partyId: party.id }) : undefined}
    />
  );
}
