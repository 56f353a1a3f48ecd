import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { REDIS_URL } from './settings';

export async function runRedisCommand(...args: string[]): Promise<void> {
  await promisify(execFile)('redis-cli', [
    '-e',
    '--no-auth-warning',
    '-u',
    REDIS_URL,
    ...args,
  ]);
}

/** Deletes the keys of one REDIS_NAMESPACE, and no other key of the Redis server. */
export function flushRedisNamespace(namespace: string): Promise<void> {
  const script =
    "for _, key in ipairs(redis.call('KEYS', ARGV[1])) do redis.call('DEL', key) end";
  return runRedisCommand('EVAL', script, '0', `*${namespace}*`);
}
