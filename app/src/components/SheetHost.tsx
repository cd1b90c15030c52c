import { createContext, use, useId, useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';

interface OpenSheets {
  /** In the order in which they opened. */
  ids: readonly string[];
  setIds: (update: (ids: readonly string[]) => readonly string[]) => void;
}

const OpenSheetsContext = createContext<OpenSheets | null>(null);

/**
 * The portal in which the sheets of `children` render. It hides `children` from screen readers while one is open:
 * `accessibilityViewIsModal` exists only on iOS and hides only siblings, of which a portal's content has none.
 */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [ids, setIds] = useState<readonly string[]>([]);
  return (
    <OpenSheetsContext value={{ ids, setIds }}>
      <Portal.Host>
        {/* Without `collapsable`, each change of `aria-hidden` would move the native children to another parent. */}
        <View collapsable={false} aria-hidden={ids.length > 0} style={{ flex: 1 }}>
          {children}
        </View>
      </Portal.Host>
    </OpenSheetsContext>
  );
}

/** Registers a sheet with its host while it is mounted. */
export function useOpenSheet(): { isCovered: boolean } {
  const id = useId();
  const { ids = [], setIds } = use(OpenSheetsContext) ?? {};
  useLayoutEffect(() => {
    setIds?.((openIds) => [...openIds, id]);
    return () => setIds?.((openIds) => openIds.filter((openId) => openId !== id));
  }, [id, setIds]);
  return { isCovered: ids.slice(0, -1).includes(id) };
}
