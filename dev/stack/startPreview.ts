import type { AddressInfo } from 'node:net';
import path from 'node:path';
import type { InlineConfig, ProxyOptions } from 'vite';
import { CACHE_DIRECTORY, LOOPBACK_HOST, PROJECT_DIRECTORY } from './settings';
import type { Backend } from './startBackend';

export interface Preview {
  /** The phone beside its controls. `${url}/phone.html` is the phone alone. */
  url: string;
  stop(): Promise<void>;
}

function proxyPrefix(
  prefix: string,
  target: string,
): Record<string, ProxyOptions> {
  return {
    [`${prefix}/`]: {
      target,
      ws: true,
      rewrite: url => url.slice(prefix.length),
    },
  };
}

export async function createViteConfig(
  backend: Backend,
  port: number,
): Promise<InlineConfig> {
  const { default: react } = await import('@vitejs/plugin-react');
  return {
    configFile: false,
    root: path.join(PROJECT_DIRECTORY, 'dev/preview'),
    cacheDir: path.join(CACHE_DIRECTORY, 'node_modules/.vite'),
    logLevel: 'warn',
    plugins: [react()],
    define: { global: 'globalThis' },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    },
    optimizeDeps: {
      // Applies to dependencies only, some of which ship JSX and browser variants in .js files.
      rolldownOptions: {
        resolve: { extensions: ['.web.js', '.mjs', '.js', '.json'] },
        moduleTypes: { '.js': 'jsx' },
      },
    },
    server: {
      host: LOOPBACK_HOST,
      port,
      proxy: {
        ...proxyPrefix('/api', backend.url),
        ...proxyPrefix('/gateway', backend.gateway.url),
      },
    },
  };
}

/** Serves the app's screens to a browser. Takes the next free port if port is in use. */
export async function startPreview(
  backend: Backend,
  port: number,
): Promise<Preview> {
  const { createServer } = await import('vite');
  const server = await createServer(await createViteConfig(backend, port));
  await server.listen();
  const address = server.httpServer?.address() as AddressInfo;
  return {
    url: `http://${LOOPBACK_HOST}:${address.port}`,
    stop: () => server.close(),
  };
}
