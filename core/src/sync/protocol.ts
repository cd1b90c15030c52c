import { z } from 'zod';
import { timestampSchema } from '../domain';
import { sequencesSchema, syncedCollectionSchema } from '../services/sync';
import type { ConnectionLimits } from './transport/HttpConnection';

export const MAX_CONNECTION_COUNT = 64;
export const MAX_PAGE_DOCUMENT_COUNT = 200;
export const PAIRING_TIMEOUT_MS = 5 * 60_000;
/** The host answers `wait` after this time even without a change, so that both sides detect a lost connection. */
export const HEARTBEAT_INTERVAL_MS = 20_000;

export const UNAUTHENTICATED_LIMITS: ConnectionLimits = { maxBytes: 4096, timeoutMs: 5000 };
export const AUTHENTICATED_LIMITS: ConnectionLimits = { maxBytes: 8 * 1024 * 1024, timeoutMs: 60_000 };
/** Applies while the owner decides whether to confirm a device. */
export const CONFIRMATION_LIMITS: ConnectionLimits = { maxBytes: 4096, timeoutMs: PAIRING_TIMEOUT_MS };

export const PATH_PREFIX = '/v1/';
export const PAIRING_PATH = `${PATH_PREFIX}pair`;
export const CONFIRMATION_PATH = `${PATH_PREFIX}confirm`;

export function getSessionPath(hostId: string, deviceId: string): string {
  return `${PATH_PREFIX}session/${hostId}/${deviceId}`;
}

const documentEnvelopeSchema = z.object({ id: z.string(), _deleted: z.boolean() });

/** A document of either collection as RxDB replicates it. Its content is validated when it is written. */
export type ReplicatedDocument = z.infer<typeof documentEnvelopeSchema> & Record<string, unknown>;

// An object schema would return a copy with reordered keys, and devices must store identical rows.
export const documentSchema = z.custom<ReplicatedDocument>((value) => documentEnvelopeSchema.safeParse(value).success);
const checkpointSchema = z.object({ sequence: z.int().nonnegative() });
const writeRowSchema = z.object({ newDocumentState: documentSchema, assumedMasterState: documentSchema.optional() });
export type WriteRow = z.infer<typeof writeRowSchema>;

/** The requests of a paired device. Each is a POST to `PATH_PREFIX` plus its name. */
export const ENDPOINTS = {
  status: { input: z.null(), output: z.object({ epoch: z.string(), sequences: sequencesSchema }) },
  /** Exchanges the two devices' times. `isPlausible` is false if the host distrusts its own. */
  clock: { input: z.object({ time: z.int() }), output: z.object({ time: timestampSchema, isPlausible: z.boolean() }) },
  masterChangesSince: {
    input: z.object({
      collection: syncedCollectionSchema,
      checkpoint: checkpointSchema,
      batchSize: z.int().min(1).max(MAX_PAGE_DOCUMENT_COUNT),
    }),
    output: z.object({ documents: z.array(documentSchema), checkpoint: checkpointSchema, hasMore: z.boolean() }),
  },
  masterWrite: {
    input: z.object({ collection: syncedCollectionSchema, rows: z.array(writeRowSchema).max(MAX_PAGE_DOCUMENT_COUNT) }),
    output: z.array(documentSchema),
  },
  /** Reports that the device has exchanged everything. */
  complete: {
    input: z.null(),
    output: z.object({
      hostTime: z.int(),
      lastSyncAtByDevice: z.record(z.string(), z.int().nullable()),
      deadLetterCount: z.int(),
    }),
  },
  /** A long poll that ends when the host's last sequences differ from the given ones. */
  wait: { input: sequencesSchema, output: sequencesSchema },
};

export type EndpointName = keyof typeof ENDPOINTS;
export type EndpointInput<Name extends EndpointName> = z.infer<(typeof ENDPOINTS)[Name]['input']>;
export type EndpointOutput<Name extends EndpointName> = z.infer<(typeof ENDPOINTS)[Name]['output']>;
