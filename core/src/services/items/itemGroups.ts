import { normalizeSearchText } from '@retail/common/text';
import { sortBy } from 'es-toolkit';
import type { ItemGroup } from '../../domain';
import { defineQuery, listMasterRecords } from '../shared';

export const listItemGroups = defineQuery({
  permission: 'anyUser',
  async run({ db }): Promise<ItemGroup[]> {
    return sortBy(await listMasterRecords(db, 'itemGroup'), [(group) => normalizeSearchText(group.name)]);
  },
});
