import type { Signal } from '../api/schema';
import type { Socket, Transport } from '../services/Transport';
import { createTimer, getRetryDelayMs } from './timers';

export interface SignalListener {
  /** Keeps a websocket open with token, or closes it when token is null. */
  setToken(token: string | null): void;
}

export function createSignalListener(
  transport: Transport,
  onSignal: (signal: Signal) => void,
): SignalListener {
  const reconnectTimer = createTimer(connect);
  let currentToken: string | null = null;
  let currentSocket: Socket | null = null;
  let failureCount = 0;

  function connect(): void {
    if (currentToken === null) {
      return;
    }
    // Subprotocols keep the token out of the URL, and so out of access logs.
    const socket = transport.openSocket('/signals', ['bearer', currentToken], {
      onOpen() {
        failureCount = 0;
      },
      onMessage(text) {
        if (socket === currentSocket) {
          onSignal(JSON.parse(text));
        }
      },
      onClose() {
        if (socket === currentSocket) {
          failureCount += 1;
          reconnectTimer.start(getRetryDelayMs(failureCount));
        }
      },
    });
    currentSocket = socket;
  }

  return {
    setToken(token) {
      if (token === currentToken) {
        return;
      }
      const previousSocket = currentSocket;
      currentSocket = null;
      currentToken = token;
      failureCount = 0;
      reconnectTimer.cancel();
      previousSocket?.close();
      connect();
    },
  };
}
