import type { MasterRecord } from '../../domain';

/** `versionVector[deviceId]` is the `hlc` of the last edit on that other device from which this version descends. */
export type VersionedRecord = MasterRecord & { versionVector?: Record<string, number> };

/** The `versionVector` of `edited`, a local edit of `stored`. A record that only one device has edited has none. */
export function inheritVersionVector(edited: VersionedRecord, stored: VersionedRecord): Partial<VersionedRecord> {
  if (edited.deviceId === stored.deviceId) return { versionVector: stored.versionVector };
  return { versionVector: { ...stored.versionVector, [stored.deviceId]: stored.hlc } };
}

/** True if `winner` does not descend from `loser`: its device had not received `loser` at the time of the edit. */
export function areConcurrentVersions(winner: VersionedRecord, loser: VersionedRecord): boolean {
  return winner.deviceId !== loser.deviceId && (winner.versionVector?.[loser.deviceId] ?? 0) < loser.hlc;
}

function getUnitConversionHlc(record: MasterRecord): number {
  return (record.kind === 'item' && record.unitConversionHlc) || 0;
}

export function isNewerVersion(a: MasterRecord, b: MasterRecord): boolean {
  // The stock is kept in the units of the latest conversion, so a later edit in the old units must not replace them.
  if (getUnitConversionHlc(a) !== getUnitConversionHlc(b)) return getUnitConversionHlc(a) > getUnitConversionHlc(b);
  if (a.hlc !== b.hlc) return a.hlc > b.hlc;
  if (a.deviceId !== b.deviceId) return a.deviceId > b.deviceId;
  // A restored device can assign an `hlc` for the second time.
  return JSON.stringify(a) > JSON.stringify(b);
}
