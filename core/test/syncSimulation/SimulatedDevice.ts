import { webcrypto } from 'node:crypto';
import type fc from 'fast-check';
import type { Session } from '../../src/services/framework';
import { getSyncRole } from '../../src/services/sync';
import { addSqlFaults, InjectedFailure, interceptTraffic, startTestHost, type TestHost } from '../syncFixtures';
import { createTestCorePlatform, openTestShop } from '../testShop';

export const REQUEST_FAULTS = ['dropRequest', 'dropResponse', 'repeatRequest'] as const;
const WRITE_STATEMENT = /^\s*(insert|replace|update|delete|commit)/i;

/** Seeded random bytes make the IDs, and so the order of ties, reproducible. */
function createSeededCrypto(random: fc.Random) {
  return {
    subtle: webcrypto.subtle,
    getRandomValues(bytes: Uint8Array) {
      bytes.set(bytes.map(() => random.nextInt(0, 255)));
      return bytes;
    },
  };
}

/** One phone: a data directory, a clock, and a disk and a network that fail on demand. */
export class SimulatedDevice {
  readonly platform;
  session: Session;
  /** Defined only while this device is the host. */
  host: TestHost | undefined;
  isPartitioned = false;
  backupPath: string | undefined;
  readonly unexpectedHostErrors: unknown[] = [];
  private requestFault: { type: (typeof REQUEST_FAULTS)[number]; remainingCount: number } | undefined;

  readonly network = interceptTraffic({
    onRequest: (bytes, forward, socket) => {
      if (this.requestFault) this.requestFault.remainingCount--;
      if (this.hasDueFault('dropRequest')) return socket.close();
      forward(this.hasDueFault('repeatRequest') ? Buffer.concat([bytes, bytes]) : bytes);
    },
    onResponse: (bytes, forward, socket) => (this.hasDueFault('dropResponse') ? socket.close() : forward(bytes)),
  });

  constructor(random: fc.Random) {
    this.platform = addSqlFaults({ ...createTestCorePlatform(), crypto: createSeededCrypto(random) });
  }

  /** Schedules the fault `type` for the `requestCount`-th request from now. */
  injectRequestFault(type: (typeof REQUEST_FAULTS)[number], requestCount: number) {
    this.requestFault = { type, remainingCount: requestCount };
  }

  /** Makes the `statementCount`-th write statement from now fail. */
  injectWriteFault(statementCount: number) {
    let remainingCount = statementCount;
    this.platform.faults.shouldFail = (statement) => WRITE_STATEMENT.test(statement) && --remainingCount === 0;
  }

  clearFaults() {
    this.requestFault = undefined;
    this.platform.faults.shouldFail = () => false;
  }

  async start(userId: string) {
    this.session = { ...(await openTestShop(this.platform)), userId };
    if ((await getSyncRole(this.session.database.reader)).type === 'host') await this.startHosting();
  }

  async stop() {
    await this.stopHosting();
    await this.session.database.close();
  }

  async startHosting() {
    const onError = (error) => error instanceof InjectedFailure || this.unexpectedHostErrors.push(error);
    this.host = await startTestHost(this.session, { onError });
  }

  async stopHosting() {
    await this.host?.server.stop();
    this.host = undefined;
  }

  private hasDueFault(type: string) {
    return this.requestFault?.type === type && this.requestFault.remainingCount === 0;
  }
}
