import type { Archive } from '@retail/core/services/backup';
import { createContext } from 'react';
import { useRequiredContext } from '../../../hooks/useRequiredContext';

export interface ArchiveControls {
  isArchiveOpen: boolean;
  /** Shows the whole app on `archive`, and closes it when the user leaves. */
  showArchive: (archive: Archive) => void;
}

export const ArchiveContext = createContext<ArchiveControls | null>(null);

export function useArchive(): ArchiveControls {
  return useRequiredContext(ArchiveContext, 'ArchiveContext');
}
