import { compact, groupBy, keyBy, sortBy, uniq, uniqBy } from 'es-toolkit';
import { sql } from 'kysely';
import { loadCorrectionRows, loadDocumentsByIds, type CorrectionRow, type Db } from '../../../database';
import type { PostedDocument } from '../../../domain';
import { getDocument } from '../../framework';
import { replaceWithCopy, voidForRepair } from '../repairs';
import { haveSameFigures, toReviewDocument, type ReviewDocument } from '../reviewDocument';
import type { KeyedEntry, ReviewKind } from '../reviewKind';

interface OverruledCorrection extends KeyedEntry {
  firstVersion: ReviewDocument;
  /** The version that counts. Null if the document is voided. */
  counted: ReviewDocument | null;
  /** The version that the other device made. Null if it voided the document. */
  overruled: ReviewDocument | null;
  /** The latest version that is not overruled, even if it is voided. */
  latestId: string;
}

/** What one void or correction made of a document. */
interface Outcome extends Pick<CorrectionRow, 'path' | 'isOverruled'> {
  /** Null for a void. */
  replacement: PostedDocument | null;
}

/** The outcomes of each document that has an overruled correction, in order of `path`, by its first version's ID. */
async function loadOutcomes(db: Db): Promise<[firstVersionId: string, outcomes: Outcome[]][]> {
  const overruledRows = await db
    .selectFrom('correction_documents')
    .select('firstVersionId')
    .where('isOverruled', '=', sql.lit(1))
    .execute();
  const rows = await loadCorrectionRows(db, uniq(overruledRows.map((row) => row.firstVersionId)));
  const replacementRows = rows.filter(({ replacedId }) => replacedId !== null);
  const replacementIds = replacementRows.map(({ documentId }) => documentId);
  const replacementById = keyBy(await loadDocumentsByIds(db, replacementIds), ({ id }) => id);
  return Object.entries(groupBy(rows, (row) => row.firstVersionId)).map(([firstVersionId, documentRows]) => {
    const outcomes = sortBy(
      uniqBy(documentRows, (row) => row.path),
      ['path'],
    ).map(({ path, isOverruled }) => {
      const row = documentRows.find((other) => other.path === path && other.replacedId !== null);
      return { path, isOverruled, replacement: replacementById[row?.documentId ?? ''] ?? null };
    });
    return [firstVersionId, outcomes];
  });
}

function isSameOutcome({ replacement }: Outcome, { replacement: other }: Outcome): boolean {
  if (!replacement || !other) return replacement === other;
  return replacement.businessDate === other.businessDate && haveSameFigures(replacement, other);
}

/** The last outcome of each overruled device, unless a correction that counts has arrived at the same since they parted. */
function listUnmatchedOutcomes(outcomes: readonly Outcome[]): Outcome[] {
  return outcomes.filter(
    (outcome) =>
      outcome.isOverruled &&
      !outcomes.some((other) => other !== outcome && other.path.startsWith(outcome.path)) &&
      !outcomes.some(
        (other) => !other.isOverruled && !outcome.path.startsWith(other.path) && isSameOutcome(outcome, other),
      ),
  );
}

/** Two devices corrected or voided one document differently. Only the earlier correction counts. */
export const overruledCorrection: ReviewKind<OverruledCorrection> = {
  needsSeveralDevices: true,
  async listEntries({ db }) {
    const entries: OverruledCorrection[] = [];
    for (const [firstVersionId, outcomes] of await loadOutcomes(db)) {
      const versions = outcomes.filter(({ isOverruled }) => !isOverruled).map(({ replacement }) => replacement);
      const counted = versions.at(-1) ?? null;
      for (const { path, replacement } of listUnmatchedOutcomes(outcomes)) {
        entries.push({
          key: `${firstVersionId}:${path}`,
          firstVersion: toReviewDocument((await getDocument(db, firstVersionId)).document),
          counted: counted && toReviewDocument(counted),
          overruled: replacement && toReviewDocument(replacement),
          latestId: compact(versions).at(-1)?.id ?? firstVersionId,
        });
      }
    }
    return entries;
  },
  async repairEntry(context, { latestId, overruled }) {
    if (overruled) await replaceWithCopy(context, latestId, (await getDocument(context.db, overruled.id)).document);
    else await voidForRepair(context, latestId);
  },
};
