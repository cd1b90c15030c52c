import { hasPermission, type AccessRule } from '@retail/core/domain';
import type { Session, Shop } from '@retail/core/services/framework';
import type { SessionState } from '@retail/core/services/startup';
import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export interface ShopControls {
  shop: Shop;
  /** Closes the database, opens the active one and shows its lock screen. Call it after switching files. */
  reopenShop: () => void;
}

export interface LockControls {
  isLocked: boolean;
  lockApp: () => void;
  /** Postpones auto-lock. Touches and typing already call it; other input, such as a camera scan, must too. */
  reportActivity: () => void;
}

export const ShopContext = createContext<ShopControls | null>(null);
export const SessionContext = createContext<Session | null>(null);
export const SessionStateContext = createContext<SessionState | null>(null);
export const LockContext = createContext<LockControls | null>(null);

export function useShop(): ShopControls {
  return useRequiredContext(ShopContext, 'ShopContext');
}

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}

/** The current user, shop settings, device, currencies, warehouses and money accounts. */
export function useSessionState(): SessionState {
  return useRequiredContext(SessionStateContext, 'SessionStateContext');
}

export function useLock(): LockControls {
  return useRequiredContext(LockContext, 'LockContext');
}

export function usePermission(rule: AccessRule): boolean {
  return hasPermission(useSessionState().user, rule);
}
