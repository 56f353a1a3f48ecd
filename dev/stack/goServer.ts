import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, openSync, closeSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { CACHE_DIRECTORY, LOOPBACK_HOST, PROJECT_DIRECTORY } from './settings';
import { waitUntil } from './waitUntil';

const SERVER_BINARY = path.join(CACHE_DIRECTORY, 'bin', 'chevet-server');

export type ServerEnvironment = Record<string, string>;

interface ServerOptions {
  environment: ServerEnvironment;
  host: string;
  port: number;
  logPath: string;
}

export interface RunningServer {
  url: string;
  port: number;
  processId: number | undefined;
  /** SIGTERM drains; SIGKILL is a crash. */
  stop(signal?: 'SIGTERM' | 'SIGKILL'): Promise<void>;
}

export async function buildServer(): Promise<void> {
  await promisify(execFile)('go', [
    '-C',
    path.join(PROJECT_DIRECTORY, 'server'),
    'build',
    '-o',
    SERVER_BINARY,
    './cmd/chevet-server',
  ]);
}

/** Runs a subcommand of the built server and returns its standard output. */
export async function runServerCommand(
  environment: ServerEnvironment,
  args: string[],
  standardInput = '',
): Promise<string> {
  const execution = promisify(execFile)(SERVER_BINARY, args, {
    env: { ...process.env, ...environment },
  });
  execution.child.stdin?.end(standardInput);
  return (await execution).stdout;
}

async function isReady(url: string): Promise<boolean> {
  const response = await fetch(`${url}/readyz`).catch(() => null);
  return response?.ok === true;
}

export async function startServer({
  environment,
  host,
  port,
  logPath,
}: ServerOptions): Promise<RunningServer> {
  mkdirSync(path.dirname(logPath), { recursive: true });
  const logFile = openSync(logPath, 'a');
  const child = spawn(SERVER_BINARY, ['serve'], {
    env: { ...process.env, ...environment, LISTEN_ADDRESS: `${host}:${port}` },
    stdio: ['ignore', logFile, logFile],
  });
  closeSync(logFile);
  const exit = once(child, 'exit');
  const url = `http://${LOOPBACK_HOST}:${port}`;

  await waitUntil(`the server is ready at ${url}`, () => {
    if (child.exitCode !== null) {
      const lastLogLine = readFileSync(logPath, 'utf8')
        .trim()
        .split('\n')
        .at(-1);
      throw new Error(
        `the server exited with status ${child.exitCode}: ${lastLogLine}`,
      );
    }
    return isReady(url);
  });

  return {
    url,
    port,
    processId: child.pid,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exit;
    },
  };
}
