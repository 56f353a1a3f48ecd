import { getHttpStatus } from '../../api/apiErrors';

const REFUSAL_STATUSES = [400, 404, 409];

/** True when repeating the request would fail in the same way. */
export function isRefusal(error: unknown): boolean {
  return REFUSAL_STATUSES.includes(getHttpStatus(error) ?? 0);
}
