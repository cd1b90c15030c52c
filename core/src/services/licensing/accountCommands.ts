import { emailSchema, languageSchema, loginCodeSchema } from '@retail/common/api';
import { z } from 'zod';
import { idSchema, type ErrorCode } from '../../domain';
import { getCurrentDevice, getMasterRecord } from '../framework';
import { saveAccountState } from './accountState';
import { registerWithAccount, removeFromAccount, toDeviceRequest } from './pairedDevices';
import { refreshAccount } from './refreshAccount';
import { defineServerCommand } from './serverCommand';
import { callServer, ignoreRefusal } from './serverRequests';
import { callServerWithToken, saveOwnerToken } from './tokens';

/** Applies the API's own rule, and reports a violation as `errorCode`. */
function createApiField(schema: z.ZodType<string, string>, errorCode: ErrorCode): z.ZodType<string, string> {
  return z
    .string('required')
    .refine((text) => schema.safeParse(text).success, errorCode)
    .pipe(schema);
}

const emailField = createApiField(emailSchema, 'invalidEmail');

export const requestLoginCode = defineServerCommand({
  permission: 'license.manage',
  inputSchema: z.object({ email: emailField, language: languageSchema }),
  run: async ({ server }, input) => ({ email: input.email, ...(await callServer(server, 'requestLoginCode', input)) }),
});

export const signIn = defineServerCommand({
  permission: 'license.manage',
  inputSchema: z.object({ email: emailField, code: createApiField(loginCodeSchema, 'invalidLoginCode') }),
  async run(context, input): Promise<void> {
    const device = toDeviceRequest(await getCurrentDevice(context));
    const token = await callServer(context.server, 'signIn', { ...input, ...device });
    await saveOwnerToken(context.platform, { ...token, email: input.email });
    await saveAccountState(context.session, null);
  },
});

/** Works offline too. The cached licence lasts until its grace period ends. */
export const signOut = defineServerCommand({
  permission: 'license.manage',
  inputSchema: z.void(),
  async run(context): Promise<void> {
    await callServerWithToken(context, 'signOut', {}).catch(ignoreRefusal);
    await saveOwnerToken(context.platform, null);
    await saveAccountState(context.session, null);
  },
});

export const startPayment = defineServerCommand({
  permission: 'license.manage',
  inputSchema: z.object({ language: languageSchema }),
  async run(context, input) {
    const payment = await callServerWithToken(context, 'createPayment', input);
    // Stores the pending payment, so `refreshAccountIfDue` polls its status even if the app is closed now.
    await refreshAccount(context.session, undefined, context);
    return payment;
  },
});

export const addAccountDevice = defineServerCommand({
  permission: 'license.manage',
  inputSchema: idSchema,
  async run(context, deviceId): Promise<void> {
    const { accountId } = await callServerWithToken(context, 'getLicense', {});
    await registerWithAccount(context, await getMasterRecord(context.db, 'device', deviceId), accountId);
    await refreshAccount(context.session, undefined, context);
  },
});

export const removeAccountDevice = defineServerCommand({
  permission: 'license.manage',
  inputSchema: idSchema,
  async run(context, deviceId): Promise<void> {
    await removeFromAccount(context, deviceId);
    await refreshAccount(context.session, undefined, context);
  },
});
