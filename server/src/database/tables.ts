import type { PaymentStatus } from '@retail/common/api';
import type { Generated, Kysely } from 'kysely';

export interface Tables {
  accounts: { id: Generated<string>; email: string };
  loginCodes: { email: string; codeHash: Buffer; expiresAt: Date; attempts: number };
  sessions: { id: Generated<string>; accountId: string; deviceId: string; role: 'owner' | 'device' };
  devices: { accountId: string; deviceId: string; deviceName: string; registeredAt: Generated<Date> };
  licenses: {
    accountId: string;
    /** `active` is reported as `expired` after `expiresAt`. */
    state: Generated<'trial' | 'active'>;
    activatedAt: Date | null;
    expiresAt: Date | null;
    deviceCount: Generated<number>;
    deviceLimit: number;
  };
  aiUsage: { accountId: string; month: string; scans: Generated<number>; chats: Generated<number> };
  payments: {
    ref: string;
    accountId: string;
    status: Generated<PaymentStatus>;
    licenseDays: number;
    refusalReason: string | null;
    createdAt: Generated<Date>;
    settledAt: Date | null;
  };
}

export type Database = Kysely<Tables>;
