import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import type { AddressInfo, Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { runSql } from '../../../dev/stack/postgres';
import { LOOPBACK_HOST } from '../../../dev/stack/settings';

/** A TCP proxy to PostgreSQL. Stopping it is an outage for its clients only. */
export async function startDatabaseProxy(databaseUrl: string) {
  const [host, port] = (await runSql(databaseUrl, '\\echo :HOST :PORT')).split(
    ' ',
  );
  const target = host.startsWith('/')
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port: Number(port) };
  const clients: Socket[] = [];
  const server = createServer(client => {
    clients.push(client);
    pipeline(client, connect(target), client, () => {});
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');

  const proxiedUrl = new URL(databaseUrl);
  proxiedUrl.searchParams.set('host', LOOPBACK_HOST);
  proxiedUrl.searchParams.set(
    'port',
    String((server.address() as AddressInfo).port),
  );
  return {
    databaseUrl: proxiedUrl.href,
    stop() {
      server.close();
      clients.forEach(client => client.destroy());
    },
  };
}
