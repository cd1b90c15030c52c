import type { z } from 'zod';
import type { AccessRule } from '../../domain';
import { authorizeUser, parseInput, type ServiceContext, type Session } from '../framework';
import type { RequestOptions, Server } from './serverRequests';

export interface ServerCall extends Pick<RequestOptions, 'signal' | 'onUploadProgress'> {
  server: Server;
}

export interface ServerContext extends ServiceContext, ServerCall {
  session: Session;
}

export interface ServerCommand<Input, Result> {
  (session: Session, input: Input, call: ServerCall): Promise<Result>;
  permission: AccessRule;
}

/** A command that waits for the server. It holds no transaction, so a slow network never delays a sale. */
export function defineServerCommand<Schema extends z.ZodType, Result>(definition: {
  permission: AccessRule;
  inputSchema: Schema;
  run: (context: ServerContext, input: z.output<Schema>) => Promise<Result>;
}): ServerCommand<z.input<Schema>, Result> {
  const { permission, inputSchema, run } = definition;
  async function runCommand(session: Session, input: z.input<Schema>, call: ServerCall): Promise<Result> {
    const context = await authorizeUser(session, permission);
    return run({ ...context, ...call, session }, parseInput(inputSchema, input));
  }
  return Object.assign(runCommand, { permission });
}
