import type { DrillDownTarget } from '@retail/core/domain/reports';
import { useAppNavigation } from '../../navigation/screenDefinition';

/** Returns the function that navigates to a row's `target`. `title` is the row's title. */
export function useDrillDown(): (target: DrillDownTarget, title: string) => void {
  const navigation = useAppNavigation();
  return (target, title) => {
    switch (target.kind) {
      case 'documents':
        return navigation.push('DocumentList', { ...target.filter, title });
      case 'report':
        return navigation.push('Report', {
          ...target.selection,
          title: target.selection.groupId === undefined ? undefined : title,
        });
      case 'document':
        return navigation.push('DocumentDetail', { documentId: target.documentId });
      case 'item':
        return navigation.push('ItemDetail', { itemId: target.itemId });
      case 'party':
        return navigation.push('PartyStatement', { partyId: target.partyId, currency: target.currency });
      case 'shift':
        return navigation.push('ShiftReport', { shiftId: target.shiftId });
    }
  };
}
