import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { LOOPBACK_HOST } from '../stack/settings';

export interface FakeGatewayOptions {
  /** Where the gateway keeps its state between runs. Without it, the state is in memory. */
  statePath?: string;
}

export interface FakeGateway {
  url: string;
  stop(): Promise<void>;
}

export async function startFakeGateway(
  _options: FakeGatewayOptions = {},
): Promise<FakeGateway> {
  const server = express().listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  return {
    url: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
