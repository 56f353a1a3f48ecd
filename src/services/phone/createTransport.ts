import { getAdapter } from 'axios';
import { openWebSocket } from '../openWebSocket';
import type { Transport } from '../Transport';

export function createTransport(serverUrl: string): Transport {
  return {
    serverUrl,
    sendRequest: getAdapter('xhr'),
    openSocket: (path, protocols, listeners) =>
      openWebSocket(serverUrl + path, protocols, listeners),
  };
}
