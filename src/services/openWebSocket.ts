import type { Socket, SocketListeners } from './Transport';

/** Opens a websocket to an http(s) URL with the platform's WebSocket class. */
export function openWebSocket(
  httpUrl: string,
  protocols: string[],
  listeners: SocketListeners,
): Socket {
  const webSocket = new WebSocket(httpUrl.replace(/^http/, 'ws'), protocols);
  webSocket.onopen = () => listeners.onOpen();
  webSocket.onmessage = event => listeners.onMessage(String(event.data));
  webSocket.onclose = () => listeners.onClose();
  // Every error is followed by a close event.
  webSocket.onerror = () => {};
  return {
    send: text => webSocket.send(text),
    close: () => webSocket.close(),
  };
}
