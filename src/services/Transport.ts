import type { AxiosAdapter } from 'axios';

export interface SocketListeners {
  onOpen(): void;
  onMessage(text: string): void;
  /** Called once, also when the connection could not be opened. */
  onClose(): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

/** The connection to Chevet's server. */
export interface Transport {
  /** Base URL without a trailing slash. */
  serverUrl: string;
  sendRequest: AxiosAdapter;
  openSocket(
    path: string,
    protocols: string[],
    listeners: SocketListeners,
  ): Socket;
}
