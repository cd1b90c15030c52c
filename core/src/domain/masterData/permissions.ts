/** The permissions that the owner can grant to other users. */
export const GRANTABLE_PERMISSIONS = [
  'sales.create',
  'sales.changePrice',
  'sales.return',
  'shifts.operate',
  'purchases.manage',
  'items.manage',
  'stock.manage',
  'parties.manage',
  'debts.collect',
  'debts.pay',
  'expenses.manage',
  'cheques.manage',
  'accounts.manage',
  'currencies.manage',
  'reports.view',
  'costs.view',
  'documents.viewAll',
  'documents.void',
  'documents.backdate',
  'overrides.approve',
  'audit.view',
  'settings.manage',
  'files.exchange',
  'ai.scan',
  'ai.assist',
] as const;
export type GrantablePermission = (typeof GRANTABLE_PERMISSIONS)[number];

type OwnerPermission =
  | 'users.manage'
  | 'ownerBox.access'
  | 'fiscalYears.manage'
  | 'backup.manage'
  | 'sync.manage'
  | 'license.manage'
  | 'deviceDate.confirm';

export type Permission = GrantablePermission | OwnerPermission;

/** A permission, any one of several permissions, or any active user. */
export type AccessRule = Permission | readonly Permission[] | 'anyUser';

export const ROLES = ['owner', 'manager', 'accountant', 'cashier'] as const;
export type Role = (typeof ROLES)[number];

export const ROLE_DEFAULTS: Record<Role, { permissions: GrantablePermission[]; maxDiscountPercent: string }> = {
  owner: { permissions: [...GRANTABLE_PERMISSIONS], maxDiscountPercent: '100' },
  manager: { permissions: [...GRANTABLE_PERMISSIONS], maxDiscountPercent: '100' },
  accountant: {
    permissions: [
      'parties.manage',
      'debts.collect',
      'debts.pay',
      'expenses.manage',
      'cheques.manage',
      'accounts.manage',
      'currencies.manage',
      'reports.view',
      'costs.view',
      'documents.viewAll',
      'documents.backdate',
      'files.exchange',
      'ai.assist',
    ],
    maxDiscountPercent: '0',
  },
  cashier: { permissions: ['sales.create', 'sales.return', 'shifts.operate', 'ai.assist'], maxDiscountPercent: '10' },
};

export function hasPermission(user: { role: Role; permissions: readonly Permission[] }, rule: AccessRule): boolean {
  if (rule === 'anyUser' || user.role === 'owner') return true;
  const acceptedPermissions = typeof rule === 'string' ? [rule] : rule;
  return acceptedPermissions.some((permission) => user.permissions.includes(permission));
}
