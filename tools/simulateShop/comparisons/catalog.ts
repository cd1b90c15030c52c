import { getItems, toItemInput } from '@retail/core/services/items';
import { getParty } from '@retail/core/services/parties';
import { PARTIES } from '../model/catalog';
import { typeAmount } from '../staff/clerks';
import type { Comparison, Figure } from './comparison';

/** No edit is lost, and no party is deleted. */
export const compareCatalog: Comparison = async ({ simulation, session }, date) => {
  const { shop } = simulation;
  if (date !== shop.today) return [];
  const figures: Figure[] = [];
  for (const item of await getItems(
    session,
    shop.items.map(({ id }) => id),
  )) {
    const form = toItemInput(item);
    const { retailPrice, wholesalePrice, packSize, unitScale } = shop.getItem(item.id);
    const typePrice = (price: number): number => Number(typeAmount(simulation, Math.ceil(price / unitScale)));
    const pack = item.units.find(({ id }) => id === 'pack');
    figures.push(
      { name: `retail price of ${item.id}`, model: typePrice(retailPrice), books: Number(form.retailPrice) },
      { name: `wholesale price of ${item.id}`, model: typePrice(wholesalePrice), books: Number(form.wholesalePrice) },
      { name: `pack size of ${item.id}`, model: packSize * unitScale, books: Number(pack?.factor) },
    );
  }
  for (const { id } of PARTIES) {
    const { party } = await getParty(session, id);
    figures.push({ name: `state of ${id}`, model: 'listed', books: party.isDeleted ? 'deleted' : 'listed' });
  }
  return figures;
};
