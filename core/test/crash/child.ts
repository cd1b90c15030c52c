import { writeSync } from 'node:fs';
import { inspect } from 'node:util';
import { findOwnerSession } from '../../src/services/startup';
import { runCleanups } from '../cleanup';
import { openTestShop } from '../testShop';
import { observeWrites } from './observeWrites';
import { OPERATIONS, type OperationContext } from './operations';
import type { ChildMessage, ChildTask, CrashOutcome, CrashRun } from './protocol';
import { createDevicePlatform, createTemplate } from './template';
import { verifyShop } from './verifyShop';

// The process that `tools/crashTest` kills. Its argument is a JSON array of tasks.

/** A child whose parent has died exits after this time. */
const KILL_TIMEOUT_MS = 60_000;

/** Synchronous, so that a kill loses no acknowledgement. */
function sendMessage(message: ChildMessage) {
  writeSync(process.stdout.fd, `${JSON.stringify(message)}\n`);
}

function waitForKill() {
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, KILL_TIMEOUT_MS);
  process.exit(1);
}

async function openContext(getPlatform: OperationContext['getPlatform']) {
  return { getPlatform, session: await findOwnerSession(await openTestShop(getPlatform('host'))) };
}

async function runOperation({ operationName, directory, killPoint, pausesAtKillPoint }: CrashRun) {
  let isStarted = false;
  let writeCount = 0;
  function countWrite() {
    if (!isStarted) return;
    writeCount += 1;
    if (writeCount !== killPoint) return;
    sendMessage({ type: 'killPoint' });
    if (pausesAtKillPoint) waitForKill();
  }

  const context = await openContext((name) => observeWrites(createDevicePlatform(directory, name), countWrite));
  isStarted = true;
  await OPERATIONS[operationName].run(context, (ids) => sendMessage({ type: 'acknowledged', ids }));
  sendMessage({ type: 'finished', writeCount });
  waitForKill();
}

async function verifyOutcome(outcome: CrashOutcome) {
  try {
    const context = await openContext((name) => createDevicePlatform(outcome.directory, name));
    await verifyShop(context.session, outcome.acknowledgedIds);
    await OPERATIONS[outcome.operationName].verify(context, outcome);
    sendMessage({ type: 'verified', failure: null });
  } catch (error) {
    sendMessage({ type: 'verified', failure: inspect(error).slice(0, 2000) });
  }
}

async function runTasks(tasks: ChildTask[]) {
  for (const task of tasks) {
    if (task.type === 'createTemplate') await createTemplate(task.directory);
    if (task.type === 'verify') await verifyOutcome(task.outcome);
    if (task.type === 'run') await runOperation(task.run);
    await runCleanups();
  }
}

void runTasks(JSON.parse(process.argv[2]));
