import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { createTemporaryDirectory } from '@retail/core/test/cleanup';
import { expect, it } from 'vitest';
import { readNewPassword } from './backupPassword';

function readFromFile(content: Buffer) {
  const passwordFile = path.join(createTemporaryDirectory(), 'password.txt');
  writeFileSync(passwordFile, content);
  return readNewPassword({ environment: {} }, { passwordFile });
}

it('reads a UTF-8 file with a byte order mark and a Windows line ending', async () => {
  expect(await readFromFile(Buffer.from('\uFEFFتمر وشاي 2027\r\n'))).toBe('تمر وشاي 2027');
});

it.each([
  { name: 'UTF-16', content: Buffer.from('\uFEFFdates and tea\r\n', 'utf16le') },
  { name: 'Windows-1256', content: Buffer.from('cae3d120e6d4c7ed2032303237', 'hex') },
  { name: 'two lines', content: Buffer.from('dates and tea\nfor the backups\n') },
])('refuses a file in $name', async ({ content }) => {
  await expect(readFromFile(content)).rejects.toThrow('Save --password-file as UTF-8');
});
