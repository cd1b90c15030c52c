import { z } from 'zod';
import { numberRegistry } from './storedNumbers';

/** The path segment that stands for every element of an array, and for every undeclared key of an object. */
export const ANY_KEY = '*';

export interface SchemaField {
  path: string[];
  schema: z.core.$ZodType;
}

const SCALAR_TYPES = ['string', 'number', 'boolean', 'enum', 'literal'];

/** Lists the scalar fields of a stored schema. A union has the fields of all its options, so a path can repeat. */
export function listSchemaFields(schema: z.core.$ZodType, path: string[] = []): SchemaField[] {
  const listChildFields = (key: string, child: z.core.$ZodType | null | undefined): SchemaField[] =>
    child ? listSchemaFields(child, [...path, key]) : [];

  if (numberRegistry.get(schema)) return [{ path, schema }];
  if (schema instanceof z.ZodOptional || schema instanceof z.ZodNullable)
    return listSchemaFields(schema.unwrap(), path);
  if (schema instanceof z.ZodUnion) return schema.options.flatMap((option) => listSchemaFields(option, path));
  if (schema instanceof z.ZodArray) return listChildFields(ANY_KEY, schema.element);
  if (schema instanceof z.ZodTuple)
    return [...schema.def.items, schema.def.rest].flatMap((item) => listChildFields(ANY_KEY, item));
  if (schema instanceof z.ZodObject) {
    const fields = Object.entries<z.core.$ZodType>(schema.shape).flatMap(([key, child]) => listChildFields(key, child));
    return [...fields, ...listChildFields(ANY_KEY, schema.def.catchall)];
  }
  const type = schema instanceof z.ZodType ? schema.type : 'unknown';
  if (!SCALAR_TYPES.includes(type)) throw new Error(`Unsupported schema: type=${type}, path=${path.join('.')}`);
  return [{ path, schema }];
}
