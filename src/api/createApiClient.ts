import axios from 'axios';
import type { AxiosInstance } from 'axios';
import type { Transport } from '../services/Transport';

const REQUEST_TIMEOUT_MS = 30_000;

export function formatAuthorization(token: string): string {
  return `Bearer ${token}`;
}

export function createApiClient(
  transport: Transport,
  getToken: () => string | null,
): AxiosInstance {
  const client = axios.create({
    baseURL: transport.serverUrl,
    adapter: transport.sendRequest,
    timeout: REQUEST_TIMEOUT_MS,
  });
  client.interceptors.request.use(request => {
    const token = getToken();
    if (token !== null) {
      request.headers.Authorization = formatAuthorization(token);
    }
    return request;
  });
  return client;
}
