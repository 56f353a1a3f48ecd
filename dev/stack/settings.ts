import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const CACHE_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache');

/** Without a host or a user, libpq's defaults and the PG* variables apply. */
export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres:///chevet_dev';
export const REDIS_URL = process.env.REDIS_URL ?? 'redis://127.0.0.1:6379';

export const LOOPBACK_HOST = '127.0.0.1';
export const JWT_SECRET = 'dev-only-7Qm2xVb9Lk4Tz8Rw1Yc6Hn3Pj5Fs0DgAeUi';
export const GATEWAY_TOKEN = 'dev-only-gateway-token';
