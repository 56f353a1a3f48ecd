import { dequal } from 'dequal';
import { Router } from 'express';
import type { Eligibility, EligibilityRequest } from '../../src/api/schema';
import { GATEWAY_TOKEN } from '../stack/settings';
import type { EventPage, Submission } from './contract';
import type { GatewayState, ReceivedClaim } from './gatewayState';
import { emitDueEvents } from './payerEvents';

const EVENT_PAGE_SIZE = 500;

function storeClaim(
  state: GatewayState,
  key: string,
  submission: Submission,
): ReceivedClaim {
  const rejection = state.settings.replyRejection;
  const claim: ReceivedClaim = {
    submission,
    reply: rejection
      ? { outcome: 'rejected', ...rejection }
      : { outcome: 'accepted' },
    receivedAtMs: Date.now(),
    callCount: 0,
    shareStatuses: Object.fromEntries(
      submission.shares.map(({ payer }) => [
        payer,
        rejection ? 'rejected' : 'received',
      ]),
    ),
    isAutomatic: true,
  };
  state.claims[key] = claim;
  state.keysByInvoiceId[submission.invoiceId] = key;
  return claim;
}

function listEvents(state: GatewayState, startIndex: number): EventPage {
  if (state.settings.holdsEvents) {
    return { events: [], cursor: String(startIndex), hasMore: false };
  }
  emitDueEvents(state);
  const events = state.events.slice(startIndex, startIndex + EVENT_PAGE_SIZE);
  const endIndex = startIndex + events.length;
  return {
    events,
    cursor: String(endIndex),
    hasMore: endIndex < state.events.length,
  };
}

function findRights(
  state: GatewayState,
  { patient }: EligibilityRequest,
): Eligibility {
  const { fundCode, fundScheme, fullExemption, complementaryId, memberNo } =
    patient;
  return {
    fund: fundCode === null ? null : { fundCode, fundScheme, fullExemption },
    complementary: { complementaryId, memberNo },
    ...state.rightsBySsn[patient.ssn],
  };
}

/** Serves server/api/gateway.openapi.yaml. */
export function createContractRouter(state: GatewayState): Router {
  const router = Router();

  router.use((request, response, next) => {
    if (request.get('Authorization') !== `Bearer ${GATEWAY_TOKEN}`) {
      response.sendStatus(401);
    } else if (state.settings.availability === 'down') {
      response.sendStatus(503);
    } else {
      next();
    }
  });

  router.post('/submissions', (request, response) => {
    const submission: Submission = request.body;
    if (state.settings.blockedInvoiceIds.includes(submission.invoiceId)) {
      response.sendStatus(503);
      return;
    }
    const key = String(request.get('Idempotency-Key'));
    const claim = state.claims[key] ?? storeClaim(state, key, submission);
    claim.callCount += 1;
    if (!dequal(claim.submission, submission)) {
      response.sendStatus(422);
    } else if (state.settings.availability === 'up') {
      response.json(claim.reply);
    }
  });

  router.get('/events', (request, response) => {
    response.json(listEvents(state, Number(request.query.since)));
  });

  router.post('/eligibility', (request, response) => {
    response.json(findRights(state, request.body));
  });

  router.get('/nurses/:nurseId/numbers', (request, response) => {
    const invoiceIdsByNumber = new Map(
      Object.values(state.claims)
        .map(claim => claim.submission)
        .filter(
          ({ nurseId, number }) =>
            nurseId === request.params.nurseId &&
            number > Number(request.query.above),
        )
        .map(({ number, invoiceId }) => [number, invoiceId]),
    );
    response.json(
      [...invoiceIdsByNumber].map(([number, invoiceId]) => ({
        number,
        invoiceId,
      })),
    );
  });

  return router;
}
