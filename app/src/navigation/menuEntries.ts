import { createContext, use } from 'react';
import type { MenuEntry, RouteName } from './screenDefinition';

export interface PermittedMenuEntry extends MenuEntry {
  routeName: RouteName;
}

/** Provided by the navigator, so that a screen can list entries without importing every other screen. */
export const MenuEntriesContext = createContext<PermittedMenuEntry[]>([]);

/** The entries of `section` that the current user may open, in order. */
export function useMenuEntries(section: MenuEntry['section']): PermittedMenuEntry[] {
  return use(MenuEntriesContext).filter((entry) => entry.section === section);
}
