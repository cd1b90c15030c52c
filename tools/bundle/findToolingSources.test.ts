import { expect, it } from 'vitest';
import { findToolingSources } from './findToolingSources';

it.each(['app/dev/main.tsx', 'core/test/fixtures.ts', 'core/src/node/nodeFiles.ts', 'app/src/App.test.tsx'])(
  'reports %s',
  (sourcePath) => {
    expect(findToolingSources(['app/index.js', sourcePath])).toEqual([sourcePath]);
  },
);

it('reports a Windows path', () => {
  expect(findToolingSources(['app\\dev\\main.tsx'])).toEqual(['app/dev/main.tsx']);
});

it("accepts a library's own dev directory", () => {
  expect(findToolingSources(['node_modules/library/dev/index.js'])).toEqual([]);
});
