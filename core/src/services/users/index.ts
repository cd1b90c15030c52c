export * from './auditLog';
export * from './pinCommands';
export * from './saveUserPermissions';
export * from './userCommands';
export * from './userQueries';
