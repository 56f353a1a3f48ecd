import { AxiosError, getAdapter } from 'axios';
import type {
  AxiosAdapter,
  AxiosPromise,
  InternalAxiosRequestConfig,
} from 'axios';
import { openWebSocket } from '../../src/services/openWebSocket';
import type {
  Socket,
  SocketListeners,
  Transport,
} from '../../src/services/Transport';
import { subscribeToField } from './fakeDeviceState';
import type { FakeDevice } from './fakeDeviceState';

/** Stands between the app and the network, to observe, drop, delay or repeat a request. */
export type RequestInterceptor = (
  request: InternalAxiosRequestConfig,
  forwardRequest: () => AxiosPromise,
) => AxiosPromise;

export interface FakeTransport extends Transport {
  /** Null removes the interceptor. */
  interceptRequests(interceptor: RequestInterceptor | null): void;
}

export function createNetworkError(
  request: InternalAxiosRequestConfig,
): AxiosError {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
}

/** Real HTTP and websockets, cut while the fake phone is offline. */
export function createFakeTransport(
  device: FakeDevice,
  serverUrl: string,
): FakeTransport {
  const sendOverHttp: AxiosAdapter = getAdapter('fetch');
  let currentInterceptor: RequestInterceptor | null = null;

  function openSocket(
    path: string,
    protocols: string[],
    listeners: SocketListeners,
  ): Socket {
    if (!device.getState().isOnline) {
      Promise.resolve().then(listeners.onClose);
      return { send: () => {}, close: () => {} };
    }
    const unsubscribe = subscribeToField(device, 'isOnline', () =>
      socket.close(),
    );
    const socket = openWebSocket(serverUrl + path, protocols, {
      ...listeners,
      onClose() {
        unsubscribe();
        listeners.onClose();
      },
    });
    return socket;
  }

  return {
    serverUrl,
    openSocket,
    async sendRequest(request) {
      if (!device.getState().isOnline) {
        throw createNetworkError(request);
      }
      return currentInterceptor
        ? currentInterceptor(request, () => sendOverHttp(request))
        : sendOverHttp(request);
    },
    interceptRequests(interceptor) {
      currentInterceptor = interceptor;
    },
  };
}
