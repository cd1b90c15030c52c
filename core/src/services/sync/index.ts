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
} from './checkpoints';
export {
  countUnreviewedConflicts,
  restoreLastActiveOwner,
  listSyncConflicts,
  logConflict,
  resolveSyncConflict,
  type ConflictVersions,
  type SyncConflict,
} from './conflictLog';
export { listDeadLetters, removeDeadLetter, saveDeadLetter, type DeadLetter } from './deadLetters';
export {
  disableSync,
  enableHosting,
  getSyncOverview,
  listSyncDevices,
  listUnsyncedDevices,
  revokeDevice,
  switchToHostRole,
  type SyncDevice,
  type SyncOverview,
} from './devices';
export { acceptLateDocument, flagReceivedDocuments, listFlaggedDocumentIds } from './flaggedDocuments';
export {
  addPeer,
  findPeer,
  findPeerKey,
  isPaired,
  listPeers,
  recordCompletedSync,
  removeRevokedPeers,
  switchSyncRole,
  type Peer,
} from './peers';
export type { FieldDifference } from './recordDifferences';
export { countSyncReviews, listSyncExceptions, type SyncException } from './syncExceptions';
export {
  getEpoch,
  getSyncRole,
  isJoiningRole,
  requireSyncRole,
  saveSyncRole,
  SYNC_ID_PREFIX,
  type SyncRole,
} from './syncState';
