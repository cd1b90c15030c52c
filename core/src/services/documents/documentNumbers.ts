import { normalizeSearchText } from '@retail/common/text';
import { HLC_MARK_NAME, type Db } from '../../database';
import { convertArabicKeys } from '../../domain';

/**
 * The whole document numbers that `text` can mean: `1042` is that sequence under every prefix, and `s-1042` under the
 * prefixes that contain S.
 */
export async function expandDocumentNumber(db: Db, text: string): Promise<string[]> {
  const match = /^([a-z]*)0*(\d{1,15})$/.exec(normalizeSearchText(convertArabicKeys(text)).replace(/[\s#-]/g, ''));
  if (!match) return [];
  const [, letters = '', sequence] = match;
  const prefixes = await db.selectFrom('high_water_marks').select('name').where('name', '<>', HLC_MARK_NAME).execute();
  return prefixes
    .filter(({ name }) => name.replace('-', '').includes(letters.toUpperCase()))
    .map(({ name }) => `${name}-${sequence}`);
}
