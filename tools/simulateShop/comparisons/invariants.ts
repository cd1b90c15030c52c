import { checkData } from '@retail/core/services/backup';
import type { Comparison } from './comparison';

/** "Check data", which compares the books with themselves. It is slow, so only one device runs it. */
export const compareInvariants: Comparison = async ({ simulation, device, session }, date) =>
  date === simulation.shop.today && device === simulation.devices.at(-1)
    ? [{ name: 'broken invariants', model: 'none', books: (await checkData(session)).join(', ') || 'none' }]
    : [];
