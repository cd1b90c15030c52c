import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../hooks/format/useFormat';
import { useSessionState } from '../hooks/useSession';
import { ChipGroup } from './Chip';

interface BranchFilterProps {
  /** Undefined for the whole shop. */
  value: string | undefined;
  onChange: (branchId: string | undefined) => void;
}

/** Renders nothing in a shop with one branch. */
export function BranchFilter({ value, onChange }: BranchFilterProps): ReactElement | null {
  const { t } = useTranslation();
  const { getWarehouseName } = useFormat();
  const { branches } = useSessionState();
  if (branches.length === 0) return null;
  const options = branches.map((branch) => ({ value: branch.id, label: getWarehouseName(branch) }));
  return (
    <ChipGroup
      scrolls
      options={[{ value: undefined, label: t('allBranches') }, ...options]}
      value={value}
      onChange={onChange}
    />
  );
}
