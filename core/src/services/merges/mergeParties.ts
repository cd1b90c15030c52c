import { pick, pickBy } from 'es-toolkit';
import type { Db } from '../../database';
import { CONTACT_FIELDS, type DocumentOf, type Party } from '../../domain';
import { reallocateCredit } from '../debts';
import { definePostingCommand, defineQuery, postDocument, saveMasterRecord } from '../framework';
import { loadMergedPair, mergeInputSchema, type MergePair } from './mergePair';
import { loadPartyFigures, type PartyFigures } from './recordFigures';

export interface PartyMergePreview {
  source: PartyFigures;
  target: PartyFigures;
  merged: PartyFigures;
}

function findCopiedFields(source: Party, target: Party): DocumentOf<'partyMerge'>['copiedFields'] {
  return pickBy(pick(source, CONTACT_FIELDS), (value, field) => value !== '' && target[field] === '');
}

/** `target` keeps its terms. It takes the role and the contact details that only `source` has. */
function buildMergedParty(source: Party, target: Party): Party {
  return { ...target, ...findCopiedFields(source, target), type: source.type === target.type ? target.type : 'both' };
}

async function loadPreview(db: Db, pair: MergePair): Promise<PartyMergePreview> {
  const { source, target } = await loadMergedPair(db, 'party', pair);
  return {
    source: await loadPartyFigures(db, source),
    target: await loadPartyFigures(db, target),
    merged: await loadPartyFigures(db, buildMergedParty(source, target), [source.id, target.id]),
  };
}

export const previewPartyMerge = defineQuery({
  permission: 'parties.manage',
  run: ({ db }, pair: MergePair) => loadPreview(db, pair),
});

/** Makes `sourceId` part of `targetId`, with its debts, cheques and documents. The documents stay as they are. */
export const mergeParties = definePostingCommand({
  documentType: 'partyMerge',
  permission: 'parties.manage',
  inputSchema: mergeInputSchema,
  async run(context, input) {
    const { source, target } = await loadMergedPair(context.db, 'party', input);
    const copiedFields = findCopiedFields(source, target);
    const merge = await postDocument(context, 'partyMerge', { id: input.id, source, target, copiedFields });
    await saveMasterRecord(context, 'party', buildMergedParty(source, target));
    await reallocateCredit(context, target.id, merge);
    return merge;
  },
});
