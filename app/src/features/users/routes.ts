import type { ScreenDefinitions } from '../../navigation/screenDefinition';
import { AuditLogScreen } from './AuditLogScreen';
import { ResetPinScreen } from './ResetPinScreen';
import { UserDetailScreen } from './UserDetailScreen';
import { EditUserScreen, NewUserScreen } from './UserFormScreens';
import { UserPermissionsScreen } from './UserPermissionsScreen';
import { UsersScreen } from './UsersScreen';

export type UsersRoutes = {
  Users: undefined;
  NewUser: undefined;
  UserDetail: { userId: string };
  EditUser: { userId: string };
  UserPermissions: { userId: string };
  ResetPin: { userId: string; userName: string };
  AuditLog: { userId?: string } | undefined;
};

export const usersScreens: ScreenDefinitions<UsersRoutes> = {
  Users: {
    getComponent: () => UsersScreen,
    permission: 'users.manage',
    menuEntry: { section: 'management', order: 40, icon: 'account-key-outline', getLabel: (t) => t('users:title') },
  },
  NewUser: { getComponent: () => NewUserScreen, permission: 'users.manage' },
  UserDetail: { getComponent: () => UserDetailScreen, permission: 'users.manage' },
  EditUser: { getComponent: () => EditUserScreen, permission: 'users.manage' },
  UserPermissions: { getComponent: () => UserPermissionsScreen, permission: 'users.manage' },
  ResetPin: { getComponent: () => ResetPinScreen, permission: 'users.manage' },
  AuditLog: {
    getComponent: () => AuditLogScreen,
    permission: 'audit.view',
    menuEntry: { section: 'management', order: 45, icon: 'shield-search', getLabel: (t) => t('users:audit.title') },
  },
};
