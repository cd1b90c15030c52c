import { z } from 'zod';
import {
  deviceIdRequestSchema,
  deviceRequestSchema,
  devicesResponseSchema,
  licenseResponseSchema,
  loginCodeRequestSchema,
  loginCodeResponseSchema,
  paymentRequestSchema,
  paymentResponseSchema,
  signInRequestSchema,
  tokenResponseSchema,
} from './accounts';
import { assistRequestSchema, assistResponseSchema } from './assistant';
import { scanWithPagesSchema } from './scan';

export interface Endpoint {
  method: 'GET' | 'POST';
  path: string;
  /** The JSON body. */
  request: z.ZodType;
  /** The JSON body of status 200. Every other status has an `ErrorResponse`. */
  response: z.ZodType;
}

const emptySchema = z.object({});

/** All but `getHealth`, `requestLoginCode` and `signIn` need the header `Authorization: Bearer <token>`. */
export const ENDPOINTS = {
  getHealth: { method: 'GET', path: '/health', request: emptySchema, response: z.object({ status: z.literal('ok') }) },
  requestLoginCode: {
    method: 'POST',
    path: '/auth/code',
    request: loginCodeRequestSchema,
    response: loginCodeResponseSchema,
  },
  /** Returns an owner token, and registers the device if the limit allows. */
  signIn: { method: 'POST', path: '/auth/sign-in', request: signInRequestSchema, response: tokenResponseSchema },
  /** Returns a token of the same session with a later expiry. */
  refreshToken: { method: 'POST', path: '/auth/refresh', request: emptySchema, response: tokenResponseSchema },
  signOut: { method: 'POST', path: '/auth/sign-out', request: emptySchema, response: emptySchema },
  getLicense: { method: 'GET', path: '/license', request: emptySchema, response: licenseResponseSchema },
  /** Owner only. */
  listDevices: { method: 'GET', path: '/devices', request: emptySchema, response: devicesResponseSchema },
  /** Owner only. Returns a device token, valid for AI and the licence, and revokes the device's previous one. */
  registerDevice: { method: 'POST', path: '/devices', request: deviceRequestSchema, response: tokenResponseSchema },
  /** Owner only. Revokes every token of the device. */
  removeDevice: { method: 'POST', path: '/devices/remove', request: deviceIdRequestSchema, response: emptySchema },
  /** Owner only. Returns the pending payment if there is one. */
  createPayment: { method: 'POST', path: '/payments', request: paymentRequestSchema, response: paymentResponseSchema },
  /** The body is `multipart/form-data`: see `SCAN_FILE_FIELD` and `scanQuerySchema`. */
  scan: { method: 'POST', path: '/scan', request: emptySchema, response: scanWithPagesSchema },
  assist: { method: 'POST', path: '/assist', request: assistRequestSchema, response: assistResponseSchema },
} as const satisfies Record<string, Endpoint>;

export type EndpointName = keyof typeof ENDPOINTS;
export type EndpointRequest<Name extends EndpointName> = z.input<(typeof ENDPOINTS)[Name]['request']>;
export type EndpointResponse<Name extends EndpointName> = z.output<(typeof ENDPOINTS)[Name]['response']>;
