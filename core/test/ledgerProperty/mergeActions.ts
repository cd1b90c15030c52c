import fc from 'fast-check';
import { addItemMerge, addPartyMerge, addUndo } from '../mergeFixtures';
import { defineAction, indexArbitrary, pickDocumentId, pickElement } from './ledgerAction';

/** Not part of `actionArbitrary`, whose other users follow each party and item by its ID. */
export const mergeActionArbitrary = fc.oneof(
  defineAction('partyMerge', { index: indexArbitrary }, ({ session, parties }, { index }) =>
    addPartyMerge(session, pickElement(parties, index).id, pickElement(parties, index + 1).id),
  ),
  defineAction(
    'itemMerge',
    { index: indexArbitrary, factor: fc.constantFrom('1', '1', '4') },
    ({ session, items }, { index, factor }) => {
      const goods = items.filter(({ isService }) => !isService);
      return addItemMerge(session, pickElement(goods, index).id, pickElement(goods, index + 1).id, factor);
    },
  ),
  defineAction('undoMerge', { index: indexArbitrary }, async (scenario, { index }) =>
    addUndo(scenario.session, await pickDocumentId(scenario, ['partyMerge', 'itemMerge'], index)),
  ),
);
