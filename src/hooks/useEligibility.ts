import { useEffect, useState } from 'react';
import type { Eligibility, EligibilityRequest } from '../api/schema';
import { useIsOnline } from './useIsOnline';
import { useRuntime } from './useRuntime';
import { useStableValue } from './useStableValue';

/** Returns the patient's rights once the payers have answered. Offline or after a failure it stays null: billing never waits for it. */
export function useEligibility(
  currentRequest: EligibilityRequest,
): Eligibility | null {
  const { api } = useRuntime();
  const isOnline = useIsOnline();
  const request = useStableValue(currentRequest);
  const [reply, setReply] = useState<{
    request: EligibilityRequest;
    eligibility: Eligibility;
  } | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    if (isOnline) {
      api
        .post<Eligibility>('/eligibility', request, {
          signal: controller.signal,
        })
        .then(
          ({ data }) => setReply({ request, eligibility: data }),
          () => {},
        );
    }
    return () => controller.abort();
  }, [api, isOnline, request]);

  return reply?.request === request ? reply.eligibility : null;
}
