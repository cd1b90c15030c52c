import { sql } from 'kysely';
import type { Migration } from 'kysely/migration';

/** Applied in the order of their names. Append a migration; never edit a released one. */
export const MIGRATIONS: Record<string, Migration> = {
  '001_create_tables': {
    async up(database) {
      await sql`
        CREATE TABLE accounts (
          id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
          email text NOT NULL UNIQUE
        );
        CREATE TABLE login_codes (
          email text PRIMARY KEY,
          code_hash bytea NOT NULL,
          expires_at timestamptz NOT NULL,
          attempts integer NOT NULL
        );
        CREATE INDEX login_codes_by_expiry ON login_codes (expires_at);
        CREATE TABLE sessions (
          id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
          account_id uuid NOT NULL REFERENCES accounts,
          device_id uuid NOT NULL,
          role text NOT NULL CHECK (role IN ('owner', 'device')),
          UNIQUE (account_id, device_id, role)
        );
        CREATE TABLE devices (
          account_id uuid REFERENCES accounts,
          device_id uuid,
          device_name text NOT NULL,
          registered_at timestamptz NOT NULL DEFAULT now(),
          PRIMARY KEY (account_id, device_id)
        );
        CREATE TABLE licenses (
          account_id uuid PRIMARY KEY REFERENCES accounts,
          state text NOT NULL DEFAULT 'trial' CHECK (state IN ('trial', 'active')),
          activated_at timestamptz,
          expires_at timestamptz,
          device_count integer NOT NULL DEFAULT 0,
          device_limit integer NOT NULL
        );
        CREATE TABLE ai_usage (
          account_id uuid REFERENCES accounts,
          month text,
          scans integer NOT NULL DEFAULT 0,
          chats integer NOT NULL DEFAULT 0,
          PRIMARY KEY (account_id, month)
        );
        CREATE TABLE payments (
          ref text PRIMARY KEY,
          account_id uuid NOT NULL REFERENCES accounts,
          status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'confirmed', 'refused')),
          license_days integer NOT NULL,
          refusal_reason text,
          created_at timestamptz NOT NULL DEFAULT now(),
          settled_at timestamptz
        );
        CREATE INDEX payments_by_account ON payments (account_id, created_at);
        CREATE UNIQUE INDEX pending_payment_by_account ON payments (account_id) WHERE status = 'pending';
        -- The columns that rate-limiter-flexible expects, in its order.
        CREATE TABLE rate_limits (
          key text PRIMARY KEY,
          points integer NOT NULL DEFAULT 0,
          expire bigint
        );
      `.execute(database);
    },
  },
};
