export type { PairingCandidate, PairingOffer, PairingOptions } from './pairing/PairingOffer';
export * from './pairing/pairWithHost';
export { PAIRING_TIMEOUT_MS } from './protocol';
export { resolveRestoreReview, type RestoreDecision } from './replication/restoreReview';
export * from './syncClient';
export * from './SyncHost';
