import { z } from 'zod';
import {
  defineCommand,
  defineQuery,
  findLocalValue,
  removeLocalValue,
  saveLocalValue,
  type ServiceContext,
} from '../framework';

/** An autosave is the unfinished state of one user's form or cart, kept across process death. */
export const AUTOSAVE_ID_PREFIX = 'autosave:';

function getAutosaveId({ user }: ServiceContext, name: string): string {
  return `${AUTOSAVE_ID_PREFIX}${user.id}:${name}`;
}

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
