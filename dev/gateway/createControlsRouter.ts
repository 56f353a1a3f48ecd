import { Router } from 'express';
import type { GatewayCommands } from './createGatewayCommands';
import type {
  GatewaySettings,
  GatewayState,
  ReceivedClaim,
} from './gatewayState';

const RECENT_CLAIM_COUNT = 12;

export interface GatewaySummary {
  settings: GatewaySettings;
  claimCount: number;
  callCount: number;
  /** The latest revision of the most recent invoices, newest first. */
  recentClaims: ReceivedClaim[];
}

export function countCalls(claims: ReceivedClaim[]): number {
  return claims.reduce((sum, claim) => sum + claim.callCount, 0);
}

function summarizeState(state: GatewayState): GatewaySummary {
  const claims = Object.values(state.claims);
  return {
    settings: state.settings,
    claimCount: claims.length,
    callCount: countCalls(claims),
    recentClaims: Object.entries(state.claims)
      .filter(
        ([key, { submission }]) =>
          state.keysByInvoiceId[submission.invoiceId] === key,
      )
      .map(([, claim]) => claim)
      .slice(-RECENT_CLAIM_COUNT)
      .reverse(),
  };
}

/** Serves the preview's controls: GET /summary, and POST /<command> with its argument as the body. */
export function createControlsRouter(
  state: GatewayState,
  commands: GatewayCommands,
): Router {
  const router = Router();
  router.get('/summary', (_request, response) => {
    response.json(summarizeState(state));
  });
  for (const [name, runCommand] of Object.entries(commands)) {
    router.post(`/${name}`, (request, response) => {
      runCommand(request.body);
      response.json(summarizeState(state));
    });
  }
  return router;
}
