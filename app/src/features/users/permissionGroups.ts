import { GRANTABLE_PERMISSIONS, type GrantablePermission } from '@retail/core/domain';

export const PERMISSION_GROUPS = ['selling', 'stock', 'money', 'visibility', 'supervision', 'tools'] as const;
type PermissionGroup = (typeof PERMISSION_GROUPS)[number];

const GROUP_BY_PERMISSION: Record<GrantablePermission, PermissionGroup> = {
  'sales.create': 'selling',
  'sales.changePrice': 'selling',
  'sales.return': 'selling',
  'shifts.operate': 'selling',
  'purchases.manage': 'stock',
  'items.manage': 'stock',
  'stock.manage': 'stock',
  'parties.manage': 'money',
  'debts.collect': 'money',
  'debts.pay': 'money',
  'expenses.manage': 'money',
  'cheques.manage': 'money',
  'accounts.manage': 'money',
  'currencies.manage': 'money',
  'reports.view': 'visibility',
  'costs.view': 'visibility',
  'documents.viewAll': 'visibility',
  'audit.view': 'visibility',
  'documents.void': 'supervision',
  'documents.backdate': 'supervision',
  'overrides.approve': 'supervision',
  'settings.manage': 'supervision',
  'files.exchange': 'tools',
  'ai.scan': 'tools',
  'ai.assist': 'tools',
};

export function listGroupPermissions(group: PermissionGroup): GrantablePermission[] {
  return GRANTABLE_PERMISSIONS.filter((permission) => GROUP_BY_PERMISSION[permission] === group);
}
