import { z } from 'zod';
import { idSchema } from '../values';

/** The format version of posted documents and master records. */
export const SCHEMA_VERSION = 1;

export const recordHeaderSchema = z.object({
  id: idSchema,
  schemaVersion: z.literal(SCHEMA_VERSION),
  /** Hybrid logical clock of the last write. The highest `hlc`, then `deviceId`, wins a conflict. */
  hlc: z.int(),
  deviceId: idSchema,
  isDeleted: z.boolean(),
});
