export { listDeletedRecords, MANAGE_DELETED_RECORDS, type DeletedRecord } from './listDeletedRecords';
export { undeleteRecord } from './undeleteRecord';
