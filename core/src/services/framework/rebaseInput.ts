import { isEqual, isPlainObject, pick, union } from 'es-toolkit';

type Fields = Record<string, unknown>;

/** One value as a form opened it, as the user left it, and as it is stored now. */
export interface InputVersions<Value> {
  opened: Value;
  edited: Value;
  current: Value;
}

export interface RebasedInput<Value> {
  value: Value;
  /** True if `value` replaces a change that was stored after the form opened. */
  overwritesChange: boolean;
}

function combineResults<Value>(results: readonly RebasedInput<unknown>[], value: Value): RebasedInput<Value> {
  return { value, overwritesChange: results.some(({ overwritesChange }) => overwritesChange) };
}

/** Keeps the elements that either side added, and drops those that either side removed. */
function rebaseList(lists: InputVersions<unknown[]>): RebasedInput<unknown[]> {
  const getKey = (element: unknown): unknown => (isPlainObject(element) ? element.id : element);
  const results = union(lists.edited.map(getKey), lists.current.map(getKey)).map((key) => {
    const [opened, edited, current] = [lists.opened, lists.edited, lists.current].map((list) =>
      list.find((element) => getKey(element) === key),
    );
    return isPlainObject(opened) && isPlainObject(edited) && isPlainObject(current)
      ? rebaseFields({ opened, edited, current })
      : rebaseValue({ opened, edited, current });
  });
  const elements = results.map(({ value }) => value).filter((element) => element !== undefined);
  return combineResults(results, elements);
}

function rebaseValue({ opened, edited, current }: InputVersions<unknown>): RebasedInput<unknown> {
  if (isEqual(edited, opened)) return { value: current, overwritesChange: false };
  if (isEqual(current, opened) || isEqual(current, edited)) return { value: edited, overwritesChange: false };
  if (Array.isArray(opened) && Array.isArray(edited) && Array.isArray(current))
    return rebaseList({ opened, edited, current });
  return { value: edited, overwritesChange: true };
}

function rebaseFields({ opened, edited, current }: InputVersions<Fields>): RebasedInput<Fields> {
  const names = union(Object.keys(edited), Object.keys(current));
  const results = names.map((name) =>
    rebaseValue({ opened: opened[name], edited: edited[name], current: current[name] }),
  );
  return combineResults(results, Object.fromEntries(names.map((name, index) => [name, results[index]?.value])));
}

/**
 * `current` with the user's changes. `dependentFields` lists for a field the others whose meaning depends on it, such as
 * the prices for their currency. If the user and the stored record disagree on that field, one side supplies them all.
 */
export function rebaseInput(
  versions: InputVersions<Fields>,
  dependentFields: Readonly<Record<string, readonly string[] | undefined>> = {},
): RebasedInput<Fields> {
  const { opened, edited, current } = versions;
  const groupResults = Object.entries(dependentFields)
    .filter(([name]) => !isEqual(edited[name], current[name]))
    .map(([name, dependents = []]) => {
      const names = [name, ...dependents];
      return rebaseValue({ opened: pick(opened, names), edited: pick(edited, names), current: pick(current, names) });
    });
  const results = [rebaseFields(versions), ...groupResults];
  return combineResults(results, Object.assign({}, ...results.map(({ value }) => value)) as Fields);
}
