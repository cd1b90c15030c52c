import { isPlainObject, mapValues, memoize, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { hasPermission, type User } from '../masterData';
import { ANY_KEY, listSchemaFields, numberRegistry } from '../values';
import { postedDocumentSchema, type PostedDocument } from './postedDocument';

interface CostField {
  path: string[];
  redactedValue: unknown;
}

const listCostFields = memoize((schema: z.ZodType): CostField[] => {
  const costFields = listSchemaFields(schema).flatMap(({ path, schema: fieldSchema }) => {
    const metadata = numberRegistry.get(fieldSchema);
    return metadata?.isCost ? [{ path, redactedValue: metadata.redactedValue }] : [];
  });
  return uniqBy(costFields, ({ path }) => path.join('.'));
});

/** Returns a copy of `value` with `replacement` at `path`. An absent or null field stays as it is. */
function replaceAtPath(value: unknown, [key, ...restPath]: string[], replacement: unknown): unknown {
  if (value === undefined || value === null) return value;
  if (key === undefined) return replacement;
  if (Array.isArray(value)) return value.map((element) => replaceAtPath(element, restPath, replacement));
  if (!isPlainObject(value)) return value;
  return mapValues(value, (child: unknown, childKey) =>
    key === childKey || key === ANY_KEY ? replaceAtPath(child, restPath, replacement) : child,
  );
}

/** Replaces the fields that `schema` declares as costs, unless `user` has `costs.view`. */
export function redactCosts<Value>(user: User, schema: z.ZodType, value: Value): Value {
  if (hasPermission(user, 'costs.view')) return value;
  let redacted: unknown = value;
  for (const { path, redactedValue } of listCostFields(schema)) redacted = replaceAtPath(redacted, path, redactedValue);
  return redacted as Value;
}

export function redactDocumentCosts<Document extends PostedDocument>(user: User, document: Document): Document {
  return redactCosts(user, z.getDiscriminatedOption(postedDocumentSchema, document.type), document);
}
