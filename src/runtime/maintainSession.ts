import { HttpStatusCode, isAxiosError } from 'axios';
import { formatAuthorization } from '../api/createApiClient';
import type { SessionGrant } from '../api/schema';
import type { Runtime } from './Runtime';
import { clearSession, saveSession } from './sessionStorage';

const RENEWAL_INTERVAL_MS = 24 * 60 * 60 * 1000;

async function renewSessionIfDue(runtime: Runtime): Promise<void> {
  const { session } = runtime.authStore.getState();
  const nowMs = runtime.services.clock.getNow().getTime();
  // The absolute value covers a clock that was set back.
  if (
    session === null ||
    Math.abs(nowMs - session.receivedAtMs) < RENEWAL_INTERVAL_MS
  ) {
    return;
  }
  const { data: grant } = await runtime.api.post<SessionGrant>('/auth/renew');
  if (runtime.authStore.getState().session === session) {
    await saveSession(runtime, grant);
  }
}

/** A late 401 for an earlier token says nothing about the current session. */
function isCurrentTokenRefused(runtime: Runtime, error: unknown): boolean {
  const { session } = runtime.authStore.getState();
  return (
    session !== null &&
    isAxiosError(error) &&
    error.response?.status === HttpStatusCode.Unauthorized &&
    error.config?.headers.Authorization === formatAuthorization(session.token)
  );
}

/** Renews the token once a day, after any successful request, and ends the session on a 401. */
export function maintainSession(runtime: Runtime): void {
  let renewal: Promise<void> | null = null;

  runtime.api.interceptors.response.use(
    response => {
      renewal ??= renewSessionIfDue(runtime)
        // The next successful request tries again.
        .catch(() => {})
        .finally(() => {
          renewal = null;
        });
      return response;
    },
    async error => {
      if (isCurrentTokenRefused(runtime, error)) {
        await clearSession(runtime);
      }
      throw error;
    },
  );
}
