import type { ByteSink } from '../src/formats/reports';
import { readSheets, type PartyReadOptions, type TableKind } from '../src/formats/spreadsheets';
import type { Session } from '../src/services/framework';
import { previewImport, runImport } from '../src/services/spreadsheets';
import type { SetupInput } from '../src/services/startup';
import { activateTestShop } from './licenseFixtures';
import { createTestSession } from './testShop';

export function encodeLines(...lines: string[]) {
  return new TextEncoder().encode(lines.join('\n'));
}

export async function collectBytes(writeFile: (sink: ByteSink) => Promise<void>) {
  const chunks: Uint8Array[] = [];
  await writeFile(async (bytes) => void chunks.push(bytes));
  return Buffer.concat(chunks);
}

export async function createActivatedSession(setup: Partial<SetupInput> = {}) {
  const session = await createTestSession(setup);
  await activateTestShop(session);
  return session;
}

export async function previewFile(session: Session, kind: TableKind, bytes: Uint8Array, options?: PartyReadOptions) {
  return previewImport(session, { kind, sheets: await readSheets(bytes), options, language: 'en' });
}

/** Imports a file, and returns the preview that the import followed. */
export async function importFile(session: Session, kind: TableKind, bytes: Uint8Array, options?: PartyReadOptions) {
  const preview = await previewFile(session, kind, bytes, options);
  await runImport(session, { plan: preview.plan });
  return preview;
}
