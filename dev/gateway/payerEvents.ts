import { toLocalDate } from '../../src/domain/dates';
import { createId } from '../../src/domain/identifiers/recordIds';
import type { GatewayEvent, Insurer, RemittanceItem } from './contract';
import type { GatewayState, ReceivedClaim, Rejection } from './gatewayState';

function emitEvent(
  state: GatewayState,
  fields: Omit<GatewayEvent, 'id' | 'occurredAt'>,
): void {
  state.events.push({
    ...fields,
    id: createId(),
    occurredAt: new Date().toISOString(),
  });
}

/** Emits an acknowledgement, or a rejection when one is given. */
export function emitVerdict(
  state: GatewayState,
  claim: ReceivedClaim,
  payer: Insurer,
  rejection?: Rejection,
): void {
  const { nurseId, number, revision } = claim.submission;
  const type = rejection ? 'rejected' : 'acknowledged';
  claim.shareStatuses[payer] = type;
  emitEvent(state, { type, nurseId, payer, number, revision, ...rejection });
}

export interface RemittanceFields {
  nurseId: string;
  payer: Insurer;
  items: RemittanceItem[];
  /** Defaults to today. */
  paidOn?: string;
}

export function emitRemittance(
  state: GatewayState,
  { nurseId, payer, items, paidOn = toLocalDate(new Date()) }: RemittanceFields,
): void {
  const prefix = payer === 'fund' ? 'CPAM' : 'MUT';
  emitEvent(state, {
    type: 'remittance',
    nurseId,
    payer,
    remittance: {
      reference: `${prefix}-${String(state.events.length + 1).padStart(6, '0')}`,
      paidOn,
      amountCents: items.reduce((sum, item) => sum + item.amountCents, 0),
      items,
    },
  });
}

export interface PaymentOptions {
  /** Paid for each claim in place of its share. Negative for a recovery. */
  amountCents?: number;
  paidOn?: string;
}

/** Pays the claims that bill payer, in one transfer per nurse. */
export function payShares(
  state: GatewayState,
  claims: ReceivedClaim[],
  payer: Insurer,
  { amountCents, paidOn }: PaymentOptions = {},
): void {
  const itemsByNurseId: Record<string, RemittanceItem[]> = {};
  for (const claim of claims) {
    const { nurseId, number, revision, shares } = claim.submission;
    const share = shares.find(candidate => candidate.payer === payer);
    if (share) {
      claim.shareStatuses[payer] = 'paid';
      (itemsByNurseId[nurseId] ??= []).push({
        number,
        revision,
        amountCents: amountCents ?? share.amountCents,
      });
    }
  }
  for (const [nurseId, items] of Object.entries(itemsByNurseId)) {
    emitRemittance(state, { nurseId, payer, items, paidOn });
  }
}

export const INSURERS: Insurer[] = ['fund', 'complementary'];

/** Acknowledges and pays the automatic claims whose delay has passed. */
export function emitDueEvents(state: GatewayState): void {
  const listOlderThan = (delayMs: number): ReceivedClaim[] =>
    Object.values(state.claims).filter(
      claim => claim.isAutomatic && Date.now() - claim.receivedAtMs >= delayMs,
    );
  for (const payer of INSURERS) {
    listOlderThan(state.settings.acknowledgeAfterMs)
      .filter(claim => claim.shareStatuses[payer] === 'received')
      .forEach(claim => emitVerdict(state, claim, payer));
    const payableClaims = listOlderThan(state.settings.payAfterMs).filter(
      claim => claim.shareStatuses[payer] === 'acknowledged',
    );
    payShares(state, payableClaims, payer);
  }
}
