import { listItemGroups } from '@retail/core/services/items';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../components/Chip';
import { useServiceQuery } from '../../hooks/useServiceQuery';

interface GroupChipsProps {
  groupId: string | null;
  onChange: (groupId: string | null) => void;
}

/** Renders nothing in a shop without groups. */
export function GroupChips({ groupId, onChange }: GroupChipsProps): ReactElement | null {
  const { t } = useTranslation();
  const { data: groups } = useServiceQuery(listItemGroups, undefined);
  const isSelectionDeleted = groupId !== null && groups?.every(({ id }) => id !== groupId);
  useEffect(() => {
    if (isSelectionDeleted) onChange(null);
  }, [isSelectionDeleted, onChange]);

  if (!groups?.length) return null;
  const options = [{ value: null, label: t('all') }, ...groups.map(({ id, name }) => ({ value: id, label: name }))];
  return <ChipGroup<string | null> scrolls options={options} value={groupId} onChange={onChange} />;
}
