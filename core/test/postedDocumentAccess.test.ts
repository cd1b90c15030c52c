import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, it } from 'vitest';

const SERVICES_DIRECTORY = path.join(import.meta.dirname, '../src/services');

function listServiceFilesContaining(text: string): string[] {
  return readdirSync(SERVICES_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.ts') && !fileName.endsWith('.test.ts'))
    .filter((fileName) => readFileSync(path.join(SERVICES_DIRECTORY, fileName), 'utf8').includes(text))
    .sort();
}

// To read a document, call `loadDocuments`. To filter or sum by one of its fields, add the field to its summary.
it('mentions posted_documents only in the services that write, copy or replicate its rows', () => {
  expect(listServiceFilesContaining('posted_documents')).toEqual([
    'backup/backupFormat.ts',
    'backup/firstFormat.ts',
    'backup/reuseDocumentBlocks.ts',
    'backup/rowBlocks.ts',
    'framework/writeDocument.ts',
    'sync/checkpoints.ts',
  ]);
});
