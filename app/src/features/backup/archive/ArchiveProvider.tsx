import type { Archive } from '@retail/core/services/backup';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { ArchivedYearContext } from '../../../hooks/useInitialRange';
import { SessionContext, useLock, useShop } from '../../../hooks/useSession';
import { OpenShopProvider, SessionProvider } from '../../session';
import { ArchiveFrame } from './ArchiveFrame';
import { ArchiveContext } from './useArchive';

/** Renders `children` on the open archive, if any. The lock screen, jobs and sync stay on the active database. */
export function ArchiveProvider({ children }: { children: ReactNode }): ReactElement {
  const { reopenShop } = useShop();
  const { isLocked, lockApp } = useLock();
  const [archive, setArchive] = useState<Archive | null>(null);
  const controls = useMemo(() => ({ isArchiveOpen: archive !== null, showArchive: setArchive }), [archive]);
  useEffect(() => () => void archive?.session.database.close().catch(console.error), [archive]);

  return (
    <ArchiveContext value={controls}>
      {archive ? (
        <ArchiveFrame manifest={archive.manifest} onLeave={() => setArchive(null)}>
          <OpenShopProvider shop={archive.session} reopenShop={reopenShop}>
            <SessionContext value={archive.session}>
              <SessionProvider isLocked={isLocked} lockApp={lockApp}>
                <ArchivedYearContext value={archive.manifest.fiscalYear ?? null}>{children}</ArchivedYearContext>
              </SessionProvider>
            </SessionContext>
          </OpenShopProvider>
        </ArchiveFrame>
      ) : (
        children
      )}
    </ArchiveContext>
  );
}
