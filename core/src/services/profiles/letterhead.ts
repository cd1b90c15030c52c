import { normalizeDigits } from '@retail/common/text';
import { base64 } from '@scure/base';
import { z } from 'zod';
import type { Db } from '../../database';
import { noteField, optionalTextField } from '../../domain';
import type { Files } from '../../platform';
import { isActivated, requireActivation } from '../licensing';
import { defineCommand, defineQuery, getFeatureSetting, parseInput, saveFeatureSetting } from '../framework';

/** The printable width of a 58 mm receipt. */
export const LOGO_MAX_SIDE_PIXELS = 384;
const MAX_LOGO_URI_LENGTH = 150_000;
const LETTERHEAD_SETTING = 'letterhead';

// `/9j/` is the JPEG signature in base64.
const logoUriField = z
  .string()
  .max(MAX_LOGO_URI_LENGTH, 'invalidLogo')
  .regex(/^data:image\/jpeg;base64,\/9j\/[A-Za-z0-9+/]*={0,2}$/, 'invalidLogo');

const letterheadSchema = z.object({
  /** A JPEG as a `data:` URI. */
  logoUri: logoUriField.nullable().default(null),
  address: optionalTextField,
  phone: optionalTextField.transform(normalizeDigits),
  footer: noteField,
});
export type Letterhead = z.output<typeof letterheadSchema>;
export type LetterheadInput = z.input<typeof letterheadSchema>;

export function loadLetterhead(db: Db): Promise<Letterhead> {
  return getFeatureSetting(db, LETTERHEAD_SETTING, letterheadSchema.prefault({}));
}

/** Empty without activation. The stored values return when the app is activated again. */
export const getLetterhead = defineQuery({
  permission: 'anyUser',
  async run(context): Promise<Letterhead> {
    if (!(await isActivated(context))) return letterheadSchema.parse({});
    return loadLetterhead(context.db);
  },
});

export const saveLetterhead = defineCommand({
  permission: 'settings.manage',
  inputSchema: letterheadSchema,
  loadCurrentInput: ({ db }) => loadLetterhead(db),
  async run(context, letterhead) {
    await requireActivation(context);
    await saveFeatureSetting(context, LETTERHEAD_SETTING, letterhead);
  },
});

export async function readLogoUri(files: Files, jpegPath: string): Promise<string> {
  return parseInput(logoUriField, `data:image/jpeg;base64,${base64.encode(await files.readFile(jpegPath))}`);
}
