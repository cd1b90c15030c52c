import { getToday } from '@retail/core/domain';
import { confirmDeviceDate } from '@retail/core/services/deviceDate';
import { runWithOwnerSession, type DataOptions } from './dataDirectory';
import { printLine, type Terminal } from './terminal';

export function runConfirmDate(terminal: Terminal, date: string, options: DataOptions): Promise<void> {
  return runWithOwnerSession(options, async (session) => {
    const today = getToday(session.platform.clock);
    if (date !== today) throw new Error(`The computer's clock shows another date: date=${date}, today=${today}`);
    await confirmDeviceDate(session, { date });
    printLine(terminal.stdout, `Confirmed the date ${date}.`);
  });
}
