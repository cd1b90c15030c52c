import { copyFile, readFile } from 'node:fs/promises';
import path from 'node:path';
import { normalizeSearchText } from '@retail/common/text';
import { ApprovalRequiredError } from '@retail/core/domain';
import { createTemporaryFilePath } from '@retail/core/platform';
import { getMasterRecord, type Session } from '@retail/core/services/framework';
import { listBranchStatuses, type BranchStatus } from '@retail/core/services/sync';
import { receiveChangeFile, writeChangeFile, type ChangeFileReceipt, type ReceiveRequest } from '@retail/core/sync';
import { runWithOwnerSession, type DataOptions, type OutputOptions } from './dataDirectory';
import { throwOptionError } from './describeError';
import { formatTime, printLine, writeLines, type Terminal } from './terminal';

export const RESTORE_CHOICES = ['keep-restored', 'apply-newer'] as const;

export interface SendOptions extends OutputOptions {
  complete?: boolean;
}

export interface ReceiveOptions extends DataOptions {
  codeFile?: string;
  afterRestore?: (typeof RESTORE_CHOICES)[number];
  yes?: boolean;
}

const ERROR_BY_OUTCOME = {
  replyRequired:
    "The file was made for another device, or for this one before a restore, so nothing was stored. Run send-changes: the other side's next file then has everything",
  reviewRequired: `The file would change restored records, so nothing was stored. Pass --after-restore ${RESTORE_CHOICES.join(' or ')}`,
};

function getBranchName({ warehouseName }: BranchStatus): string {
  return warehouseName === null ? 'unknown' : warehouseName || 'main';
}

export function runListBranches(terminal: Terminal, options: OutputOptions): Promise<void> {
  return runWithOwnerSession(options, async (session) => {
    const rows = (await listBranchStatuses(session)).map((status) => {
      const times = [status.lastReceivedAt, status.lastSentAt, status.acknowledgedAt].map(formatTime);
      return [getBranchName(status), ...times, status.unacknowledgedCount].join('\t');
    });
    await writeLines(terminal, options.output, ['NAME\tRECEIVED\tSENT\tCONFIRMED THROUGH\tUNCONFIRMED', ...rows]);
  });
}

async function getLinkId(session: Session, name: string | undefined): Promise<string> {
  const statuses = await listBranchStatuses(session);
  if (statuses.length === 0) throw new Error("No branch yet. Add one on the owner's phone, and let that phone sync");
  const [match, ...others] = statuses.filter(
    (status) => name === undefined || normalizeSearchText(getBranchName(status)) === normalizeSearchText(name),
  );
  if (match && others.length === 0) return match.linkId;
  throw new Error(`Expected the name of one branch: names=${statuses.map(getBranchName).join(', ')}`);
}

export function runSendChanges(terminal: Terminal, name: string | undefined, options: SendOptions): Promise<void> {
  return runWithOwnerSession(options, async (session) => {
    const file = await writeChangeFile(session, {
      linkId: await getLinkId(session, name),
      isComplete: options.complete,
    });
    const output = options.output ?? path.basename(file.path);
    await copyFile(file.path, output)
      .catch(throwOptionError('--output', output))
      .finally(() => session.platform.files.remove(path.dirname(file.path)));
    printLine(terminal.stdout, output);
  });
}

async function receiveWithApproval(session: Session, request: ReceiveRequest, isApproved: boolean) {
  try {
    return await receiveChangeFile(session, request);
  } catch (error) {
    if (!isApproved || !(error instanceof ApprovalRequiredError)) throw error;
    const user = await getMasterRecord(session.database.reader, 'user', session.userId);
    return receiveChangeFile(session, request, [{ code: error.code, parameters: error.parameters, user }]);
  }
}

function describeReceipt(receipt: ChangeFileReceipt): string[] {
  if (receipt.outcome === 'outdated') return ['Nothing new: this file or a newer one is already stored.'];
  if (receipt.outcome !== 'stored') throw new Error(ERROR_BY_OUTCOME[receipt.outcome]);
  return [
    `Stored the file of ${formatTime(receipt.createdAt)}.`,
    ...receipt.documentCounts.map(({ type, count }) => `${type}\t${count}`),
    `records\t${receipt.recordCount}`,
    `conflicts\t${receipt.conflictCount}`,
    `dead letters\t${receipt.deadLetterCount}`,
  ];
}

export function runReceiveChanges(terminal: Terminal, filePath: string, options: ReceiveOptions): Promise<void> {
  const { codeFile, afterRestore, yes = false } = options;
  return runWithOwnerSession(options, async (session) => {
    const code = codeFile && (await readFile(codeFile, 'utf8').catch(throwOptionError('--code-file', codeFile)));
    const restoreDecision = afterRestore && { keepsRestored: afterRestore === 'keep-restored' };
    const copyPath = await createTemporaryFilePath(session.platform, 'changes');
    try {
      await copyFile(filePath, copyPath).catch(throwOptionError('file', filePath));
      const receipt = await receiveWithApproval(session, { path: copyPath, code, restoreDecision }, yes);
      await writeLines(terminal, undefined, describeReceipt(receipt));
    } finally {
      await session.platform.files.remove(path.dirname(copyPath));
    }
  });
}
