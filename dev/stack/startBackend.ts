import { randomBytes } from 'node:crypto';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import getPort from 'get-port';
import { startFakeGateway } from '../gateway/startFakeGateway';
import type {
  FakeGateway,
  FakeGatewayOptions,
} from '../gateway/startFakeGateway';
import { startServer } from './goServer';
import type { RunningServer, ServerEnvironment } from './goServer';
import {
  createDatabaseIfAbsent,
  dropDatabase,
  getDatabaseUrl,
} from './postgres';
import { flushRedisNamespace } from './redis';
import {
  CACHE_DIRECTORY,
  GATEWAY_TOKEN,
  JWT_SECRET,
  LOOPBACK_HOST,
  REDIS_URL,
} from './settings';
import { startSmtpSink } from './startSmtpSink';
import type { ReceivedMail, SmtpSink } from './startSmtpSink';

export interface BackendOptions {
  host?: string;
  port?: number;
  environment?: ServerEnvironment;
  gateway?: FakeGatewayOptions;
  onMail?: (mail: ReceivedMail) => void;
}

/** The Go server with its database, Redis namespace, fake gateway and SMTP sink. */
export interface Backend {
  /** The name of the database and of the Redis namespace. */
  name: string;
  url: string;
  databaseUrl: string;
  logPath: string;
  environment: ServerEnvironment;
  /** The first instance, which answers at url. */
  server: RunningServer;
  gateway: FakeGateway;
  smtpSink: SmtpSink;
  /** Starts another instance. Passing the port of a stopped instance restarts it. */
  startInstance(
    port?: number,
    overrides?: ServerEnvironment,
  ): Promise<RunningServer>;
  stop(): Promise<void>;
}

export function getDataDirectory(backendName: string): string {
  return path.join(CACHE_DIRECTORY, 'backends', backendName);
}

/** Requires buildServer to have run. */
export async function startBackend(
  name: string,
  options: BackendOptions,
): Promise<Backend> {
  await createDatabaseIfAbsent(name);
  const gateway = await startFakeGateway(options.gateway);
  const smtpSink = await startSmtpSink(options.onMail);
  const databaseUrl = getDatabaseUrl(name);
  const logPath = path.join(getDataDirectory(name), 'server.log');
  const environment = {
    DATABASE_URL: databaseUrl,
    REDIS_URL,
    REDIS_NAMESPACE: name,
    JWT_SECRET,
    GATEWAY_URL: gateway.url,
    GATEWAY_TOKEN,
    GATEWAY_POLL_INTERVAL: '1s',
    SMTP_HOST: LOOPBACK_HOST,
    SMTP_PORT: String(smtpSink.port),
    MAIL_FROM: 'Chevet <no-reply@chevet.example>',
    FILE_DIRECTORY: path.join(getDataDirectory(name), 'files'),
    SUPPORT_PHONE: '+33199001234',
    SUPPORT_EMAIL: 'support@chevet.example',
    SUPPORT_SOCIAL_LINKS:
      'Facebook=https://social.example/facebook/chevet,Instagram=https://social.example/instagram/chevet',
    // Every client of a development backend has the loopback address.
    AUTH_REQUESTS_PER_ADDRESS: '100000',
    ...options.environment,
  };
  const instances: RunningServer[] = [];

  async function startInstance(
    port?: number,
    overrides: ServerEnvironment = {},
  ): Promise<RunningServer> {
    const instance = await startServer({
      environment: { ...environment, ...overrides },
      host: options.host ?? LOOPBACK_HOST,
      port: port ?? (await getPort({ host: LOOPBACK_HOST })),
      logPath,
    });
    instances.push(instance);
    return instance;
  }

  async function stop(): Promise<void> {
    await Promise.all(instances.map(instance => instance.stop()));
    await Promise.all([gateway.stop(), smtpSink.stop()]);
  }

  try {
    const server = await startInstance(options.port);
    return {
      name,
      url: server.url,
      databaseUrl,
      logPath,
      environment,
      server,
      gateway,
      smtpSink,
      startInstance,
      stop,
    };
  } catch (error) {
    await stop();
    throw error;
  }
}

/** A backend on free ports whose database, Redis keys and files are deleted when it stops. */
export async function startTemporaryBackend(
  options: BackendOptions = {},
): Promise<Backend> {
  const name = `chevet_test_${randomBytes(6).toString('hex')}`;

  async function deleteData(): Promise<void> {
    await Promise.all([
      dropDatabase(name),
      flushRedisNamespace(name),
      rm(getDataDirectory(name), { recursive: true, force: true }),
    ]);
  }

  try {
    const backend = await startBackend(name, options);
    return { ...backend, stop: () => backend.stop().then(deleteData) };
  } catch (error) {
    await deleteData();
    throw error;
  }
}
