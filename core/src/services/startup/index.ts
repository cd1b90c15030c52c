export { findAutosave, saveAutosave } from './autosave';
export {
  CATALOG_KEY,
  createDatabaseFileName,
  deleteDatabaseFile,
  deleteDisposableDatabases,
  getActiveDatabaseFileName,
  getDatabaseKeyName,
  loadCatalog,
  markDatabaseDisposable,
  replaceActiveDatabase,
  setActiveDatabaseFileName,
  updateCatalog,
  type DatabaseCatalog,
} from './databaseCatalog';
export { hasMarker } from './markerFiles';
export { createRandomDeviceCode, generateDeviceCodes, markOriginalDatabase } from './generateDeviceCodes';
export {
  createDatabaseKey,
  findDeviceId,
  findReadableEntry,
  getDatabaseKey,
  getDeviceId,
  openShop,
  removeUnreadableEntries,
} from './openShop';
export { findOwnerSession } from './ownerSession';
export { hashPin, PIN_LENGTH, pinField, savePin } from './pin';
export { getSessionState, type SessionState } from './sessionState';
export { findSetupDraft, saveSetupDraft, type SetupDraft } from './setupDraft';
export { deviceCodeField, findShopSettings, registerDevice, setUpShop, type SetupInput } from './setUpShop';
export { findStorageErrorCode, isDatabaseUnreadable, isDecryptionError } from './storageErrors';
export { enforceAttemptLimit, getLockoutSeconds, listUserChoices, verifyPin, type UserChoice } from './unlock';
