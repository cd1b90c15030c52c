import { findKnownRecoveryCode } from '@retail/core/services/backup';
import type { Session } from '@retail/core/services/framework';
import { useQuery } from '@tanstack/react-query';
import { usePlatform } from '../../../hooks/usePlatform';

/** Undefined while it is being checked. Null if the user must type one, which also reports an unreadable file. */
export function useKnownRecoveryCode(path: string, session?: Session): string | null | undefined {
  const platform = usePlatform();
  return useQuery({
    queryKey: ['knownRecoveryCode', path],
    queryFn: () => findKnownRecoveryCode(platform, path, session).catch(() => null),
    staleTime: 'static',
    gcTime: 0,
  }).data;
}
