export {
  BRANCH_LINK_ID_PREFIX,
  branchLinkSchema,
  findOtherWarehouseId,
  getBranchLink,
  getDeviceWarehouseId,
  getOwnWarehouseId,
  getPairingWarehouseId,
  isOnSameNetwork,
  loadBranchLinks,
  mergeBranchLinks,
  saveBranchLink,
  type BranchLink,
} from './branchLinks';
export { cancelJoin } from './cancelJoin';
export {
  countUnsentChanges,
  createInitialCheckpoints,
  getCheckpoints,
  getLastSequences,
  saveCheckpoints,
  sequencesSchema,
  sumSequences,
  SYNCED_COLLECTIONS,
  syncedCollectionSchema,
  type Checkpoints,
  type Sequences,
  type SyncedCollection,
  type UnsentChanges,
} from './checkpoints';
export {
  countUnreviewedConflicts,
  hasActiveOwner,
  hasReviewableDifference,
  restoreLastActiveOwner,
  listDecimalsConflicts,
  listSyncConflicts,
  logConflicts,
  resolveSyncConflict,
  type ConflictVersions,
  type SyncConflict,
} from './conflictLog';
export { listDeadLetters, removeDeadLetter, saveDeadLetter, type DeadLetter } from './deadLetters';
export {
  disableSync,
  enableHosting,
  getSyncOverview,
  getUnsentChanges,
  listSyncDevices,
  listUnsyncedDevices,
  revokeDevice,
  switchToHostRole,
  type SyncDevice,
  type SyncOverview,
} from './devices';
export { flagReceivedDocuments, listFlaggedDocumentIds } from './flaggedDocuments';
export {
  addPeer,
  calculateRevocationProof,
  findPeer,
  findPeerKey,
  findRevocationProof,
  isRevoked,
  listPeers,
  recordCompletedSync,
  removeRevokedPeers,
  REVOCATION_PROOF_ID_PREFIX,
  switchSyncRole,
  type Peer,
} from './peers';
export { canKeepRestored, listReappliedChanges, type ReappliedChange } from './reappliedChanges';
export {
  readReappliedChanges,
  removeReappliedChanges,
  saveReappliedChanges,
  type ReappliedVersions,
} from './reappliedChangeStorage';
export type { FieldDifference } from './recordDifferences';
export { restoreRecordsInUse } from './recordsInUse';
export {
  countUnknownRows,
  fileMarkSchema,
  findAddressee,
  findFileExchange,
  listBranchStatuses,
  loadBranchStatuses,
  updateFileExchange,
  type BranchStatus,
  type FileExchange,
  type FilePeer,
} from './fileExchanges';
export { findRange, mergeRanges, type SequenceRange } from './sequenceRanges';
export { separateCashRegisters } from './sharedRegisters';
export {
  getEpoch,
  getSyncRole,
  isJoiningRole,
  isReceivingShop,
  isRemovedRole,
  isRestoredDatabase,
  requireSyncRole,
  saveIsRestored,
  saveSyncRole,
  SYNC_ID_PREFIX,
  SYNC_ROLE_ID,
  type SyncRole,
} from './syncState';
