import { isAxiosError } from 'axios';
import type { ErrorBody } from './schema';

/** True when a request got no response: offline, unreachable or timed out. */
export function isNetworkFailure(error: unknown): boolean {
  return isAxiosError(error) && error.response === undefined;
}

export function getHttpStatus(error: unknown): number | null {
  return isAxiosError(error) ? (error.response?.status ?? null) : null;
}

/** Returns the `code` of the server's error body, or null for any other failure. */
export function getErrorCode(error: unknown): string | null {
  return isAxiosError<ErrorBody | undefined>(error)
    ? (error.response?.data?.code ?? null)
    : null;
}
