import { createId, type Session } from '../src/services/framework';
import { mergeItems, mergeParties, undoMerge } from '../src/services/merges';
import { runApproved } from './fixtures';
import { copyMissingData } from './secondDevice';

export function addPartyMerge(session: Session, sourceId: string, targetId: string) {
  return runApproved(mergeParties, session, { id: createId(session.platform), sourceId, targetId });
}

export function addItemMerge(session: Session, sourceId: string, targetId: string, factor = '') {
  return runApproved(mergeItems, session, { id: createId(session.platform), sourceId, targetId, factor });
}

export function addUndo(session: Session, mergeId: string) {
  return runApproved(undoMerge, session, { id: createId(session.platform), mergeId });
}

export async function exchangeData(first: Session, second: Session) {
  await copyMissingData(first, second);
  await copyMissingData(second, first);
}
