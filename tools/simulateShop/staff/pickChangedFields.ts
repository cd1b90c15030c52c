import { isEqual } from 'es-toolkit';

/** The fields of `after` that differ from those of `before`. */
export function pickChangedFields<Values extends object>(before: Values, after: Values): Partial<Values> {
  const fields = Object.entries(after).filter(([key, value]) => !isEqual(value, before[key as keyof Values]));
  return Object.fromEntries(fields) as Partial<Values>;
}
