import { ApprovalRequiredError, ConfirmationRequiredError, toMajorUnits } from '@retail/core/domain';
import { createId, getMasterRecord, type Approval, type Session } from '@retail/core/services/framework';
import { formatValue } from '../EventLog';
import { DOLLAR } from '../model/catalog';
import { answerQuestion } from './answers';
import { isQuestionExpected } from './questions';
import type { Clerk, Device, Simulation, User } from './simulation';

type Command<Input, Result> = (session: Session, input: Input, approvals?: readonly Approval[]) => Promise<Result>;

const COMMAND_DURATION_MS = 60_000;

export function createClerk(simulation: Simulation, device: Device, user: User): Clerk {
  return { simulation, device, user, session: { ...device.session, userId: user.id } };
}

export function getDevice({ devices }: Simulation, deviceCode: string): Device {
  const device = devices.find(({ code }) => code === deviceCode);
  if (!device) throw new Error(`Unknown device: deviceCode=${deviceCode}`);
  return device;
}

export function pickOtherDevice({ random, devices }: Simulation, device: Device): Device {
  return random.pickElement(devices.filter((other) => other !== device));
}

/** The clerk's name for the log, and with several devices the device's code. */
export function formatClerk({ simulation, device, user }: Clerk): string {
  return simulation.devices.length > 1 ? `${user.name} at ${device.code}` : user.name;
}

/** The cashier whose shift is open on `device`, or else the owner. */
export function getSalesClerk(simulation: Simulation, device: Device): Clerk {
  return createClerk(simulation, device, device.shift?.cashier ?? simulation.owner);
}

export function getOfficeClerk(simulation: Simulation, device: Device): Clerk {
  return createClerk(simulation, device, simulation.random.pickElement([simulation.owner, simulation.manager]));
}

/** Runs a command as `useCommand` does. A question that the real shop gives no reason for is a failure. */
export async function runCommand<Input, Result>(
  clerk: Clerk,
  command: Command<Input, Result>,
  input: Input,
): Promise<Result> {
  const { simulation, session } = clerk;
  const approvals: Approval[] = [];
  for (const { clock } of simulation.devices) clock.advanceBy(COMMAND_DURATION_MS);
  for (;;) {
    try {
      const result = await command(session, input, approvals);
      simulation.hasUnsyncedChanges = simulation.devices.length > 1;
      return result;
    } catch (error) {
      if (!(error instanceof ApprovalRequiredError || error instanceof ConfirmationRequiredError)) throw error;
      const { code, parameters } = error;
      const question = `${code} ${formatValue(parameters)}`;
      if (approvals.some((approval) => `${approval.code} ${formatValue(approval.parameters)}` === question))
        throw new Error(`The app repeated a question: ${question}`, { cause: error });
      if (!isQuestionExpected(clerk, code)) throw new Error(`Unexpected question: ${question}`, { cause: error });
      simulation.log.incrementCount(`question: ${code}`);
      const answer = answerQuestion(clerk, error);
      simulation.log.addLine(`      the app asks ${question}: ${formatValue(answer)}`);
      const approver = error instanceof ApprovalRequiredError ? simulation.manager : clerk.user;
      const user = await getMasterRecord(session.database.reader, 'user', approver.id);
      approvals.push({ code, parameters, user, ...answer });
    }
  }
}

export function createDocumentId({ session }: Clerk): string {
  return createId(session.platform);
}

/** The app's ID of a drawer or bank of the model. */
export function getAccountId({ devices }: Simulation, modelAccountId: string): string {
  return devices.find(({ drawerId }) => drawerId === modelAccountId)?.cashRegisterId ?? modelAccountId;
}

export function typeAmount({ shop }: Simulation, amount: number, currency: string = shop.settings.currency): string {
  return toMajorUnits(amount, { decimals: currency === DOLLAR ? 2 : shop.settings.decimals });
}

export function typeQuantity(quantityThousandths: number): string {
  return String(quantityThousandths / 1000);
}

export function typeDollarRate(simulation: Simulation, date: string): { foreign: string; base: string } {
  return { foreign: '1', base: typeAmount(simulation, simulation.shop.getDollarRate(date)) };
}
