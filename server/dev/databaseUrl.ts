/** For development and tests. The production server has no default. */
export const DEV_DATABASE_URL = process.env.DATABASE_URL || 'postgres://postgres:postgres@127.0.0.1:5432/postgres';
