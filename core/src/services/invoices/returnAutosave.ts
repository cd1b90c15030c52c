import { z } from 'zod';
import { idSchema, normalizeLotNumber, parseDecimalText, RETURN_TYPE_BY_SOURCE } from '../../domain';
import { rescaleFactor } from '../../domain/items';
import {
  defineCommand,
  defineQuery,
  findDocument,
  getAutosaveId,
  listLocalValues,
  removeLocalValue,
  saveLocalValue,
  type ServiceContext,
} from '../framework';
import { POST_ANY_RETURN, type ReturnInput, type UnlinkedReturnInput } from './returnInput';

export type AnyReturnInput = ReturnInput | UnlinkedReturnInput;

type LineInput = ReturnInput['lines'][number];

const returnAutosaveSchema = z.object({
  type: z.enum(RETURN_TYPE_BY_SOURCE),
  /** Null for a return without an invoice. */
  sourceId: idSchema.nullable(),
  /** The form's values as typed, which need not be valid. */
  input: z.custom<AnyReturnInput>(),
});

export interface UnfinishedReturn extends z.infer<typeof returnAutosaveSchema> {
  sourceNumber: string | null;
}

function getIdPrefix(context: ServiceContext): string {
  return getAutosaveId(context, 'return:');
}

/** A user has one autosave for each invoice, and one for each type without an invoice. A null `input` removes it. */
export const saveReturnAutosave = defineCommand({
  permission: POST_ANY_RETURN,
  inputSchema: returnAutosaveSchema.extend({ input: returnAutosaveSchema.shape.input.nullable() }),
  run(context, autosave) {
    const id = getIdPrefix(context) + (autosave.sourceId ?? autosave.type);
    return autosave.input ? saveLocalValue(context, id, autosave) : removeLocalValue(context, id);
  },
});

/**
 * The user's autosaved returns. Omits one that was posted just before the process ended, or whose invoice is voided.
 */
export const listUnfinishedReturns = defineQuery({
  permission: POST_ANY_RETURN,
  async run(context): Promise<UnfinishedReturn[]> {
    const { db } = context;
    const unfinishedReturns: UnfinishedReturn[] = [];
    for (const autosave of await listLocalValues(db, getIdPrefix(context), returnAutosaveSchema)) {
      const source = autosave.sourceId === null ? null : await findDocument(db, autosave.sourceId);
      if (source?.status === 'voided' || (await findDocument(db, autosave.input.id))) continue;
      unfinishedReturns.push({ ...autosave, sourceNumber: source?.document.number ?? null });
    }
    return unfinishedReturns;
  },
});

/** An autosave of schema version 2 has the lot number in its `batchKey` as it was typed. */
function getLineKey({ sourceLineIndex, batchKey }: LineInput): string {
  return `${sourceLineIndex}|${normalizeLotNumber(batchKey ?? '')}`;
}

function restoreLine(blank: LineInput, autosaved: LineInput | undefined): LineInput {
  if (!autosaved) return blank;
  const { batchKey, unitScale } = blank;
  const parsed = parseDecimalText(autosaved.quantity ?? '');
  const isConverted = autosaved.usesBaseUnit && autosaved.unitScale !== unitScale && 'value' in parsed;
  const quantity = isConverted ? rescaleFactor(parsed.value, autosaved.unitScale, unitScale) : autosaved.quantity;
  return { ...autosaved, batchKey, unitScale, quantity };
}

/**
 * `autosaved` with only the lines that `blank` has. `blank` omits a line that was fully returned after the autosave.
 */
export function restoreReturnInput(blank: AnyReturnInput, autosaved: AnyReturnInput): AnyReturnInput {
  if (!('sourceId' in blank && 'sourceId' in autosaved)) return autosaved;
  const autosavedLines = new Map(autosaved.lines.map((line) => [getLineKey(line), line]));
  const lines = blank.lines.map((line) => restoreLine(line, autosavedLines.get(getLineKey(line))));
  return { ...autosaved, lines };
}
