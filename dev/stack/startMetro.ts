import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { PROJECT_DIRECTORY } from './settings';

export interface Metro {
  stop(): Promise<void>;
}

/** Serves the bundle to debug builds of the native projects. */
export function startMetro(host: string, port: number): Metro {
  const cliPath = path.join(
    PROJECT_DIRECTORY,
    'node_modules/react-native/cli.js',
  );
  const child = spawn(
    process.execPath,
    [
      cliPath,
      'start',
      '--no-interactive',
      '--host',
      host,
      '--port',
      String(port),
    ],
    {
      cwd: PROJECT_DIRECTORY,
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  const exit = once(child, 'exit');
  return {
    async stop() {
      child.kill();
      await exit;
    },
  };
}
