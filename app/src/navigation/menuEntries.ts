import { createContext, use } from 'react';
import type { MenuEntry, RouteName } from './screenDefinition';

export interface PermittedMenuEntry extends MenuEntry {
  routeName: RouteName;
}

/** Provided by `AppNavigator`, so that a feature can list menu entries without importing the route registry. */
export const MenuEntriesContext = createContext<PermittedMenuEntry[]>([]);

/** The entries of `section` that the current user may open, sorted by `order`. */
export function useMenuEntries(section: MenuEntry['section']): PermittedMenuEntry[] {
  return use(MenuEntriesContext).filter((entry) => entry.section === section);
}
