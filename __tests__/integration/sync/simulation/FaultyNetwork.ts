import { createNetworkError } from '../../../../dev/fakes/createFakeTransport';
import type { HeadlessApp } from '../../../../dev/node/startHeadlessApp';
import { isNetworkFailure } from '../../../../src/api/apiErrors';

/** Drops, repeats and delays the requests and replies of sync cycles. */
export class FaultyNetwork {
  private delayedRequests: (() => Promise<unknown>)[] = [];

  /** Each request of the cycle gets the next of faults. onDelayedReply runs before a delayed reply arrives. */
  async synchronizeApp(app: HeadlessApp, faults: string[], onDelayedReply) {
    const { transport } = app.services;
    const remainingFaults = [...faults];
    let lastRequest: Promise<unknown> = Promise.resolve();
    // Concurrent requests run one at a time, so that a seed repeats.
    transport.interceptRequests((request, forwardRequest) => {
      const fault = remainingFaults.shift();
      const response = lastRequest.then(() =>
        this.sendRequest(request, forwardRequest, fault, onDelayedReply),
      );
      lastRequest = response.catch(() => {});
      return response;
    });
    await app.runtime.sync.synchronize().catch(error => {
      if (!isNetworkFailure(error)) {
        throw error;
      }
    });
    await lastRequest;
    transport.interceptRequests(null);
  }

  async deliverDelayedRequests() {
    for (const forwardRequest of this.delayedRequests.splice(0)) {
      await forwardRequest();
    }
  }

  private async sendRequest(request, forwardRequest, fault, onDelayedReply) {
    if (fault === 'delayRequest') {
      // The request outlives the app, as it does in a congested network.
      request.signal = undefined;
      this.delayedRequests.push(forwardRequest);
    }
    if (fault === 'dropReply' || fault === 'repeatRequest') {
      await forwardRequest();
    }
    if (['dropRequest', 'dropReply', 'delayRequest'].includes(fault)) {
      throw createNetworkError(request);
    }
    const response = await forwardRequest();
    if (fault === 'delayReply') {
      await onDelayedReply();
      await this.deliverDelayedRequests();
    }
    return response;
  }
}
