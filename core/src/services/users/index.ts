export { listAuditedUsers, listAuditEvents, type AuditSearch } from './auditLog';
export { changeOwnPin, newPinSchema, resetUserPin } from './pinCommands';
export { saveUserPermissions } from './saveUserPermissions';
export { createUser, setUserActive, updateUser, type UserInput } from './userCommands';
export { getUser, listUsers } from './userQueries';
