import { z } from 'zod';
import { counterSchema, idSchema } from '../values';

/** The format version of new documents and master records. Each version only adds types and optional fields. */
export const SCHEMA_VERSION = 3;

export const schemaVersionSchema = counterSchema.min(1).max(SCHEMA_VERSION);

export const recordHeaderSchema = z.object({
  id: idSchema,
  schemaVersion: schemaVersionSchema,
  /** Hybrid logical clock of the last write. `domain/recordMerge` keeps one for each field as well. */
  hlc: counterSchema,
  deviceId: idSchema,
  isDeleted: z.boolean(),
});
