import { checkData } from '@retail/core/services/backup';
import type { Comparison } from './comparison';

/** "Check data", which compares the books with themselves. */
export const compareInvariants: Comparison = async ({ simulation, session }, date) =>
  date === simulation.shop.today
    ? [{ name: 'broken invariants', model: 'none', books: (await checkData(session)).join(', ') || 'none' }]
    : [];
