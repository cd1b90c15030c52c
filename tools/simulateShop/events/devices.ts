import { BusinessRuleError, getLocalDateTime } from '@retail/core/domain';
import { checkDeviceDate, confirmDeviceDate } from '@retail/core/services/deviceDate';
import { listDocumentNumbers } from '@retail/core/test/syncFixtures';
import { xor } from 'es-toolkit';
import { exchangeFiles } from '../devices/changeFiles';
import { backUpDevice, restoreDevice, syncClient } from '../devices/network';
import { acceptRepair, syncAndReview } from '../devices/review';
import { expenseForm, type ExpenseEntry } from '../forms/moneyForms';
import { addDays } from '../model/arithmetic';
import { LOCAL_BANK } from '../model/catalog';
import { createClerk, getOfficeClerk, pickOtherDevice, runCommand } from '../staff/clerks';
import type { Device, Simulation } from '../staff/simulation';
import { postDueRent } from './rent';
import { recordEnteredTransaction, type ShopEvents } from './shopEvent';

const FUTURE_DATE = '2037-04-15';
const WRONG_DATE_CODES = ['deviceDateImplausible', 'syncClockMismatch', 'periodLocked'];

/** Runs what a device does on a wrong date. Whatever it writes instead of refusing shows in the comparison. */
async function ignoreDateRefusal(operation: () => Promise<unknown>): Promise<void> {
  try {
    await operation();
  } catch (error) {
    if (!(error instanceof BusinessRuleError && WRONG_DATE_CODES.includes(error.code))) throw error;
  }
}

function setClockRight(device: Device, otherDevice: Device): void {
  const { date, time } = getLocalDateTime(otherDevice.clock, otherDevice.clock.now());
  device.clock.jumpTo(`${date}T${time}`);
}

async function setWrongDate({ log }: Simulation, device: Device, date: string): Promise<void> {
  log.addLine(`  the clock of ${device.code} jumps to ${date}`);
  device.clock.jumpTo(`${date}T09:00`);
  if (!(await checkDeviceDate(device.session))) throw new Error(`The app accepts a wrong date: date=${date}`);
}

function buildBankExpense({ shop }: Simulation, date: string): ExpenseEntry {
  return { date, accountId: LOCAL_BANK, currency: shop.settings.currency, amount: 250, vatPercent: 0 };
}

/** The staff try to work, see the warning, and set the clock right. */
async function jumpClock(simulation: Simulation, device: Device): Promise<boolean> {
  const { random, shop, devices } = simulation;
  const wrongDate = random.pickElement([FUTURE_DATE, '1970-01-02', addDays(shop.today, 6), addDays(shop.today, -3)]);
  const otherDevice = pickOtherDevice(simulation, device);
  const clerk = getOfficeClerk(simulation, device);
  // The app checks the date when it opens.
  await checkDeviceDate(device.session);
  await setWrongDate(simulation, device, wrongDate);
  await ignoreDateRefusal(() => expenseForm.post(clerk, buildBankExpense(simulation, wrongDate)));
  await ignoreDateRefusal(() => postDueRent(clerk));
  await ignoreDateRefusal(() => syncClient(device === devices[0] ? otherDevice : device));
  setClockRight(device, otherDevice);
  return true;
}

/** The owner confirms a wrong date and enters an expense. The rent's job runs too. Then someone notices. */
async function confirmWrongDate(simulation: Simulation, device: Device): Promise<boolean> {
  const { shop, owner, conflicts } = simulation;
  const expense = buildBankExpense(simulation, FUTURE_DATE);
  const moneyMoves = [{ ...expense, amount: -expense.amount }];
  if (!shop.hasFunds(moneyMoves)) return false;
  const clerk = createClerk(simulation, device, owner);
  await setWrongDate(simulation, device, FUTURE_DATE);
  await runCommand(clerk, confirmDeviceDate, { date: FUTURE_DATE });
  recordEnteredTransaction(simulation, 'expense', { moneyMoves, amounts: { expenses: expense.amount } });
  await expenseForm.post(clerk, expense);
  await postDueRent(clerk);
  setClockRight(device, pickOtherDevice(simulation, device));
  await runCommand(clerk, confirmDeviceDate, { date: shop.today });
  conflicts.push({ findRepair: (entry) => (entry.kind === 'misdatedDocuments' ? acceptRepair(entry) : null) });
  await syncAndReview(simulation);
  return true;
}

async function syncOneDevice({ devices, log }: Simulation, device: Device): Promise<boolean> {
  if (device === devices[0]) return false;
  log.addLine(`  ${device.code} syncs with the host`);
  await syncClient(device);
  return true;
}

/** Backs a device up, and the next time restores it. The other devices have its newer documents. */
async function backUpOrRestore(simulation: Simulation, randomDevice: Device): Promise<boolean> {
  const { devices, log } = simulation;
  const device = devices.find(({ backupPath }) => backupPath) ?? randomDevice;
  const { backupPath } = device;
  log.addLine(`  ${device.code} ${backupPath ? 'restores its backup' : 'makes a backup'}`);
  if (!backupPath) {
    await backUpDevice(device);
    return true;
  }
  log.incrementCount('event: restore');
  await syncAndReview(simulation);
  await restoreDevice(simulation, device, backupPath);
  device.backupPath = undefined;
  await syncAndReview(simulation);
  return true;
}

/** The last device exchanges files with the host instead of syncing, and must then have the same documents. */
async function syncByFile(simulation: Simulation): Promise<boolean> {
  const [hostDevice, ...clients] = simulation.devices;
  const van = clients.pop();
  if (!van) return false;
  simulation.log.addLine(`  ${van.code} exchanges files with the host`);
  for (const client of clients) await syncClient(client);
  await exchangeFiles(simulation, van);
  const [hostNumbers, vanNumbers] = [
    await listDocumentNumbers(hostDevice.session),
    await listDocumentNumbers(van.session),
  ];
  const missingNumbers = xor(hostNumbers, vanNumbers);
  if (missingNumbers.length > 0) throw new Error(`Documents are missing after the files: ${missingNumbers.join(', ')}`);
  await syncAndReview(simulation, van);
  return true;
}

export const DEVICE_EVENTS: ShopEvents = {
  'sync of all devices': {
    weight: 8,
    needsSeveralDevices: true,
    async run(simulation) {
      await syncAndReview(simulation);
      return true;
    },
  },
  'sync of one device': { weight: 10, needsSeveralDevices: true, run: syncOneDevice },
  'exchange of files': { weight: 2, needsSeveralDevices: true, run: syncByFile },
  'clock jump': { weight: 4, needsSeveralDevices: true, run: jumpClock },
  'confirmation of a wrong date': { weight: 2, needsSeveralDevices: true, run: confirmWrongDate },
  'backup or restore': { weight: 5, needsSeveralDevices: true, run: backUpOrRestore },
};
