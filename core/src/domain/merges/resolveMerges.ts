import { sortBy } from 'es-toolkit';
import type { RecordMerge, UnitRatio } from '../ledger';
import type { MergeDocument } from './mergeDocuments';

const SAME_UNIT: UnitRatio = { numerator: 1, denominator: 1 };

function findGreatestCommonDivisor(a: number, b: number): number {
  return b === 0 ? a : findGreatestCommonDivisor(b, a % b);
}

function multiplyRatios(a: UnitRatio, b: UnitRatio): UnitRatio {
  const [numerator, denominator] = [a.numerator * b.numerator, a.denominator * b.denominator];
  const divisor = findGreatestCommonDivisor(numerator, denominator);
  return { numerator: numerator / divisor, denominator: denominator / divisor };
}

function invertRatio({ numerator, denominator }: UnitRatio): UnitRatio {
  return { numerator: denominator, denominator: numerator };
}

function getStatedRatio(merge: MergeDocument): UnitRatio {
  if (merge.type === 'partyMerge') return SAME_UNIT;
  return { numerator: Number(merge.factor) * merge.source.unitScale, denominator: merge.target.unitScale };
}

/**
 * One result for each record that `documents` merge away. They apply in move order, each to the records that the earlier
 * ones have left. One whose two records are already the same changes nothing, so A into B and B into A keep B.
 */
export function resolveMerges(documents: readonly MergeDocument[]): RecordMerge[] {
  const mergeBySource = new Map<string, RecordMerge>();
  const findKeptRecord = (id: string): UnitRatio & { keptId: string } =>
    mergeBySource.get(id) ?? { keptId: id, ...SAME_UNIT };

  for (const document of sortBy(documents, ['businessDate', 'hlc', 'id'])) {
    const [source, target] = [findKeptRecord(document.source.id), findKeptRecord(document.target.id)];
    if (source.keptId === target.keptId) continue;
    const ratio = multiplyRatios(multiplyRatios(invertRatio(source), getStatedRatio(document)), target);
    for (const merge of mergeBySource.values()) {
      if (merge.keptId === source.keptId) Object.assign(merge, { keptId: target.keptId }, multiplyRatios(merge, ratio));
    }
    mergeBySource.set(source.keptId, {
      sourceId: source.keptId,
      targetId: target.keptId,
      keptId: target.keptId,
      recordKind: document.type === 'partyMerge' ? 'party' : 'item',
      documentId: document.id,
      businessDate: document.businessDate,
      hlc: document.hlc,
      ...ratio,
    });
  }
  return [...mergeBySource.values()];
}
