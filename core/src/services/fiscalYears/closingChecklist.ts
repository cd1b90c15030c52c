import { addCalendarDays, fromIsoDate, getLocalDateTime, type IsoDate } from '../../domain';
import { listRecurringExpenses } from '../expenses';
import { defineQuery, findOpenShift, listMasterRecords, type Session } from '../framework';
import { listInvoiceReviews } from '../invoiceReading';
import { listPurchaseDrafts } from '../purchases';
import { listHeldSales } from '../sales';
import { findCountProgress } from '../stock';
import { listUnsyncedDevices } from '../sync';

/** Counts of unfinished work. Held sales, drafts, reviews and stocktakes are counted on this device only. */
export interface ClosingChecklist {
  openShiftCount: number;
  heldSaleCount: number;
  draftCount: number;
  reviewCount: number;
  openStocktakeCount: number;
  dueExpenseCount: number;
  unsyncedDeviceCount: number;
}

/** Counts the open shifts of all devices that were opened by `endDate`. */
const countOpenShifts = defineQuery({
  permission: 'fiscalYears.manage',
  async run({ db, platform }, endDate: IsoDate): Promise<number> {
    const devices = await listMasterRecords(db, 'device');
    const shifts = await Promise.all(devices.map(({ id }) => findOpenShift(db, id)));
    return shifts.filter((shift) => shift && getLocalDateTime(platform.clock, shift.postedAt).date <= endDate).length;
  },
});

export async function getClosingChecklist(session: Session, endDate: IsoDate): Promise<ClosingChecklist> {
  const yearEndedAt = fromIsoDate(addCalendarDays(endDate, 1)).getTime();
  return {
    openShiftCount: await countOpenShifts(session, endDate),
    heldSaleCount: (await listHeldSales(session)).length,
    draftCount: (await listPurchaseDrafts(session, {})).length,
    reviewCount: (await listInvoiceReviews(session)).length,
    openStocktakeCount: (await findCountProgress(session)) ? 1 : 0,
    dueExpenseCount: (await listRecurringExpenses(session)).filter(({ nextDate }) => nextDate && nextDate <= endDate)
      .length,
    unsyncedDeviceCount: (await listUnsyncedDevices(session, { since: yearEndedAt })).length,
  };
}
