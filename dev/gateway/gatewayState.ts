import type { Eligibility, SendReply } from '../../src/api/schema';
import type { GatewayEvent, Insurer, Submission } from './contract';

/** An unresponsive gateway stores a submission and never answers it. */
export type Availability = 'up' | 'down' | 'unresponsive';

export type ShareStatus = 'received' | 'acknowledged' | 'rejected' | 'paid';

export interface Rejection {
  rejectCode: string;
  rejectText?: string;
}

export interface GatewaySettings {
  availability: Availability;
  /** Events are listed only once the hold ends. */
  holdsEvents: boolean;
  /** When set, new submissions get this rejection as their reply. */
  replyRejection: Rejection | null;
  /** Submissions of these invoices get a 503, so they stay queued. */
  blockedInvoiceIds: string[];
  acknowledgeAfterMs: number;
  payAfterMs: number;
}

export interface ReceivedClaim {
  submission: Submission;
  reply: SendReply;
  receivedAtMs: number;
  /** Requests made with this claim's key, repeats included. */
  callCount: number;
  shareStatuses: Partial<Record<Insurer, ShareStatus>>;
  /** False once a control has acted on the claim: the payers then do nothing by themselves. */
  isAutomatic: boolean;
}

export interface GatewayState {
  settings: GatewaySettings;
  /** By idempotency key, oldest first. */
  claims: Record<string, ReceivedClaim>;
  /** The key of each invoice's latest revision. */
  keysByInvoiceId: Record<string, string>;
  events: GatewayEvent[];
  /** A patient who is not listed has the rights that the request states. */
  rightsBySsn: Record<string, Partial<Eligibility>>;
}

const MINUTE_MS = 60_000;

const DEFAULT_SETTINGS: GatewaySettings = {
  availability: 'up',
  holdsEvents: false,
  replyRejection: null,
  blockedInvoiceIds: [],
  acknowledgeAfterMs: 2 * MINUTE_MS,
  payAfterMs: 5 * MINUTE_MS,
};

export function createGatewayState(): GatewayState {
  return {
    settings: DEFAULT_SETTINGS,
    claims: {},
    keysByInvoiceId: {},
    events: [],
    rightsBySsn: {},
  };
}
