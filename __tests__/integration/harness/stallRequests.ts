import { once } from 'node:events';
import { createNetworkError } from '../../../dev/fakes/createFakeTransport';
import type { NodePhone } from '../../../dev/node/createNodePhone';

/** Holds each matching request until the app aborts it. Returns the list of those requests, which grows. */
export function stallRequests(phone: NodePhone, isStalled = _request => true) {
  const stalledRequests = [];
  phone.services.transport.interceptRequests(
    async (request, forwardRequest) => {
      if (!isStalled(request)) {
        return forwardRequest();
      }
      stalledRequests.push(request);
      await once(request.signal, 'abort');
      throw createNetworkError(request);
    },
  );
  return stalledRequests;
}
