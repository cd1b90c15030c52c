import { z } from 'zod';
import {
  defineCommand,
  defineQuery,
  findLocalValue,
  getAutosaveId,
  removeLocalValue,
  saveLocalValue,
} from '../framework';

export const findAutosave = defineQuery({
  permission: 'anyUser',
  run: (context, name: string) => findLocalValue(context.db, getAutosaveId(context, name), z.unknown()),
});

/** A null `value` removes the autosave. */
export const saveAutosave = defineCommand({
  permission: 'anyUser',
  inputSchema: z.object({ name: z.string(), value: z.unknown() }),
  run(context, { name, value }) {
    const id = getAutosaveId(context, name);
    return value === null ? removeLocalValue(context, id) : saveLocalValue(context, id, value);
  },
});
