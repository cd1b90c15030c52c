import assert from 'node:assert/strict';
import { range } from 'es-toolkit';
import { sql } from 'kysely';
import type { CorePlatform } from '../../src/platform';
import { inspectBackup, listLocalBackups, listReplacedDatabases, restoreBackup } from '../../src/services/backup';
import { closeFiscalYear, findYearArchivePath } from '../../src/services/fiscalYears';
import { getPeriodLock, type Session } from '../../src/services/framework';
import { runImport } from '../../src/services/spreadsheets';
import { openShop } from '../../src/services/startup';
import { syncOnce } from '../../src/sync';
import { BACKUP_PASSWORD } from '../backupFixtures';
import { registerCleanup } from '../cleanup';
import { addVoid } from '../fixtures';
import { readCollection } from '../secondDevice';
import { encodeLines, previewFile } from '../spreadsheetFixtures';
import { listDocumentNumbers, loopbackNetwork, startTestHost } from '../syncFixtures';
import { openTestShop } from '../testShop';
import type { CrashOutcome, OperationName } from './protocol';
import { purchaseItem, sellItem, type DeviceName } from './template';
import { listDocumentIds, verifyShop } from './verifyShop';

export interface OperationContext {
  /** The owner's session on the host. */
  session: Session;
  getPlatform(deviceName: DeviceName): CorePlatform;
}

interface Operation {
  run(context: OperationContext, acknowledgeDocuments: (ids: string[]) => void): Promise<unknown>;
  /** The operation's own checks, which follow `verifyShop` on the host. */
  verify(context: OperationContext, outcome: CrashOutcome): Promise<void>;
}

const HOST_NUMBERS = ['M-P-1', 'M-S-1', 'M-S-2', 'M-S-3'];
const YEAR = { from: '2026-01-01', to: '2026-12-31' };
/** More rows than one import transaction writes. */
const IMPORT_LINES = range(105).map((index) => `Imported ${index},500,300,10`);

/** Connects to a free port instead of the one stored in the template, which another process may be using. */
async function syncWithHost(client, host) {
  const { server } = await startTestHost(host, { port: 0 });
  const connect = (address) => loopbackNetwork.sockets.connect({ ...address, port: server.port });
  await syncOnce(client, { ...loopbackNetwork, sockets: { ...loopbackNetwork.sockets, connect } });
}

export const OPERATIONS: Record<OperationName, Operation> = {
  post: {
    async run({ session }, acknowledgeDocuments) {
      for (const businessDate of ['2027-04-10', '2027-04-01']) {
        const sale = await sellItem(session);
        acknowledgeDocuments([sale.id]);
        acknowledgeDocuments([(await purchaseItem(session, businessDate)).id]);
        acknowledgeDocuments([(await sellItem(session, businessDate)).id]);
        acknowledgeDocuments([(await addVoid(session, sale.id)).id]);
      }
    },
    // One command writes a back-dated invoice and its audit event, so a kill must keep both or neither.
    async verify({ session }) {
      const documents = await readCollection(session, 'posted_documents');
      assert.deepEqual(
        documents.filter(({ event }) => event === 'backdating').map(({ documentId }) => documentId),
        documents.filter(({ number, businessDate }) => number && businessDate < '2027-04-15').map(({ id }) => id),
      );
    },
  },

  sync: {
    run: async ({ session, getPlatform }) => syncWithHost(await openTestShop(getPlatform('client')), session),
    async verify({ session, getPlatform }, { isFinished }) {
      const client = await openTestShop(getPlatform('client'));
      await verifyShop(client);
      if (!isFinished) await syncWithHost(client, session);
      for (const shop of [session, client])
        assert.deepEqual(await listDocumentNumbers(shop), ['A-S-1', 'A-S-2', ...HOST_NUMBERS]);
    },
  },

  import: {
    async run({ session }, acknowledgeDocuments) {
      const { plan } = await previewFile(session, 'items', encodeLines('Name,Price,Cost,Quantity', ...IMPORT_LINES));
      await runImport(session, { plan });
      acknowledgeDocuments(await listDocumentIds(session));
    },
    async verify({ session: { database } }, { isFinished }) {
      const items = await database.reader
        .selectFrom('items')
        .leftJoin('item_balances', 'item_balances.itemId', 'items.id')
        .select('balanceThousandths')
        .where('name', 'like', 'Imported %')
        .execute();
      for (const { balanceThousandths } of items) assert.equal(balanceThousandths, 10_000);
      if (isFinished) assert.equal(items.length, IMPORT_LINES.length);
    },
  },

  restore: {
    async run({ session }) {
      const [{ path }] = await listLocalBackups(session);
      await restoreBackup(session.platform, { path, password: BACKUP_PASSWORD }, session);
    },
    async verify({ session }, { isFinished }) {
      const [replaced] = await listReplacedDatabases(session);
      assert.deepEqual(await listDocumentNumbers(session), replaced || isFinished ? ['M-P-1', 'M-S-1'] : HOST_NUMBERS);
      assert.equal((await sellItem(session)).number, 'M-S-4');
      if (!replaced) return;
      const replacedShop = await openShop(session.platform, replaced.fileName);
      registerCleanup(() => replacedShop.database.close());
      assert.deepEqual(await listDocumentNumbers(replacedShop), HOST_NUMBERS);
    },
  },

  // A new file runs every migration.
  migrate: {
    run: ({ getPlatform }) => openTestShop(getPlatform('new')),
    verify: async ({ getPlatform }) => verifyShop(await openTestShop(getPlatform('new'))),
  },

  rebuild: {
    async run({ session: { database, platform } }) {
      await database.runTransaction(({ db }) => sql`UPDATE projection_version SET version = 0`.execute(db));
      await database.close();
      await openTestShop(platform);
    },
    verify: async ({ session }) => assert.deepEqual(await listDocumentNumbers(session), HOST_NUMBERS),
  },

  closeYear: {
    run: ({ session }) => closeFiscalYear(session, YEAR.to),
    async verify({ session }, { isFinished }) {
      const isClosed = (await getPeriodLock(session.database.reader)).closedThrough === YEAR.to;
      const isAudited = (await readCollection(session, 'posted_documents')).some(({ event }) => event === 'yearClose');
      assert.equal(isAudited, isClosed);
      const path = isClosed ? await findYearArchivePath(session, YEAR) : null;
      if (isFinished) assert.notEqual(path, null);
      if (path) assert.equal((await inspectBackup(session.platform, { path, password: BACKUP_PASSWORD })).saleCount, 3);
    },
  },
};
