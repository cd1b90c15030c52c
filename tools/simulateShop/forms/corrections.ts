import type { PostedDocument } from '@retail/core/domain';
import { buildCorrectionInput, correctDocument, queryDuringCorrection } from '@retail/core/services/corrections';
import type { Command, Query } from '@retail/core/services/framework';
import { isEqual } from 'es-toolkit';
import { runCommand } from '../staff/clerks';
import type { Clerk } from '../staff/simulation';

/** Posts a form's input, as the replacement of `clerk.correctedId` if the clerk is correcting a document. */
export function submitForm<Input extends { id: string }>(
  clerk: Clerk,
  command: Command<Input, PostedDocument>,
  input: Input,
): Promise<PostedDocument> {
  const { correctedId: documentId, moneyAnswer } = clerk;
  if (documentId === undefined) return runCommand(clerk, command, input);
  return runCommand(clerk, correctDocument, buildCorrectionInput({ documentId, command, input, moneyAnswer }));
}

/** Runs a form's query. In a correction it sees the books without the corrected document. */
export function queryForm<Input, Result>(clerk: Clerk, query: Query<Input, Result>, input: Input): Promise<Result> {
  const { session, correctedId: documentId } = clerk;
  return documentId === undefined
    ? query(session, input)
    : queryDuringCorrection(session, { documentId, query, input });
}

/** The values of a correction's form after the clerk has retyped the fields in which `actual` differs from `posted`. */
export function editChangedFields<Values extends object>(
  initialValues: Values,
  posted: Partial<Values>,
  actual: Partial<Values>,
): Values {
  const changes = Object.entries(actual).filter(([key, value]) => !isEqual(value, posted[key as keyof Values]));
  return { ...initialValues, ...Object.fromEntries(changes) };
}
