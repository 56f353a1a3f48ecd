import { listDatabases } from './postgres';
import { runRedisCommand } from './redis';
import { DATABASE_URL, REDIS_URL } from './settings';

async function checkService(
  serviceName: string,
  variable: string,
  address: string,
  probe: () => Promise<unknown>,
): Promise<void> {
  try {
    await probe();
  } catch (error) {
    const { stderr, message } = error as Error & { stderr?: string };
    const addressWithoutPassword = address.replace(/:[^:/@]*@/, ':***@');
    const [cause] = (stderr || message).split('\n');
    throw new Error(
      `${serviceName} is unreachable at ${variable}=${addressWithoutPassword} (${cause})`,
    );
  }
}

export async function checkPrerequisites(): Promise<void> {
  await checkService('PostgreSQL', 'DATABASE_URL', DATABASE_URL, listDatabases);
  await checkService('Redis', 'REDIS_URL', REDIS_URL, () =>
    runRedisCommand('PING'),
  );
}
