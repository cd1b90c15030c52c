import { describe, expect, it } from 'vitest';
import { createTestSession } from '../../test/testShop';
import type { User } from '../domain';
import { runWrite, saveLocalValue } from '../services/framework';
import { createJsonFieldSelector } from './jsonFields';

describe('createJsonFieldSelector', () => {
  it('reads a string as text and a boolean as a number', async () => {
    const session = await createTestSession();
    const selectUserField = createJsonFieldSelector<User>('master_data.data');

    const rows = await session.database.reader
      .selectFrom('master_data')
      .select([selectUserField('name').as('name'), selectUserField('isActive').as('isActive')])
      .where('kind', '=', 'user')
      .execute();

    expect(rows).toEqual([{ name: 'Omar', isActive: 1 }]);
  });

  it('reads a field of the object at objectPath', async () => {
    const session = await createTestSession();
    await runWrite(session, (context) => saveLocalValue(context, 'draft', { lineCount: 3 }));
    const selectDraftField = createJsonFieldSelector<{ lineCount: number }>('local_data.data', '$.value');

    const rows = await session.database.reader
      .selectFrom('local_data')
      .select(selectDraftField('lineCount').as('lineCount'))
      .where('id', '=', 'draft')
      .execute();

    expect(rows).toEqual([{ lineCount: 3 }]);
  });
});
