import type { PostedDocument } from './postedDocument';

type PartyIdMapper = (partyId: string) => string;

function mapParty<Holder extends { party: { id: string } | null }>(holder: Holder, mapId: PartyIdMapper): Holder {
  return { ...holder, party: holder.party && { ...holder.party, id: mapId(holder.party.id) } };
}

/** `document` with other IDs for its parties. It keeps the names that it states. */
export function mapPartyIds<Document extends PostedDocument>(document: Document, mapId: PartyIdMapper): Document {
  const stated: PostedDocument = document;
  if ('party' in stated) return mapParty(stated, mapId) as Document;
  if (!('cheque' in stated)) return document;
  const endorsement = stated.type === 'chequeBounce' && stated.endorsement;
  return {
    ...document,
    cheque: mapParty(stated.cheque, mapId),
    ...(endorsement && { endorsement: mapParty(endorsement, mapId) }),
  };
}

/** The document's own party, and for a bounce also the one to which the cheque was endorsed. */
export function listPartyIds(document: PostedDocument): string[] {
  if ('party' in document) return document.party ? [document.party.id] : [];
  if (!('cheque' in document)) return [];
  const endorsement = document.type === 'chequeBounce' && document.endorsement;
  return [document.cheque.party.id, ...(endorsement ? [endorsement.party.id] : [])];
}

/** The items that the document's lines, stock moves and amendments name. */
export function listItemIds(document: PostedDocument): string[] {
  if (document.type === 'itemMerge') return [document.target.id];
  const parts = [document, ...('lines' in document ? document.lines : []), ...(document.stockCountAdjustments ?? [])];
  return parts.flatMap((part) => ('itemId' in part ? part.itemId : []));
}
