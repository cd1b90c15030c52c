import type { MasterRecord } from '../../domain';

/** `versionVector` holds, for each other device, the `hlc` of its last version that this version is based on. */
export type VersionedRecord = MasterRecord & { versionVector?: Record<string, number> };

/** Records that a local edit is based on the stored version. A record that only one device edits has no vector. */
export function inheritVersionVector(edited: VersionedRecord, stored: VersionedRecord): Partial<VersionedRecord> {
  if (edited.deviceId === stored.deviceId) return { versionVector: stored.versionVector };
  return { versionVector: { ...stored.versionVector, [stored.deviceId]: stored.hlc } };
}

/** Whether `winner` was written without knowledge of `loser`. */
export function areConcurrentVersions(winner: VersionedRecord, loser: VersionedRecord): boolean {
  return winner.deviceId !== loser.deviceId && (winner.versionVector?.[loser.deviceId] ?? 0) < loser.hlc;
}

export function isNewerVersion(a: MasterRecord, b: MasterRecord): boolean {
  if (a.hlc !== b.hlc) return a.hlc > b.hlc;
  if (a.deviceId !== b.deviceId) return a.deviceId > b.deviceId;
  // A restored device can assign an `hlc` for the second time.
  return JSON.stringify(a) > JSON.stringify(b);
}
