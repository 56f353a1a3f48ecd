import type { Eligibility } from '../../src/api/schema';
import type { Insurer } from './contract';
import type {
  GatewaySettings,
  GatewayState,
  ReceivedClaim,
  Rejection,
} from './gatewayState';
import {
  emitRemittance,
  emitVerdict,
  INSURERS,
  payShares,
} from './payerEvents';
import type { PaymentOptions, RemittanceFields } from './payerEvents';

/** The latest revision of each invoice. Without payer, a command acts for every payer that it bills. */
interface ClaimSelection {
  invoiceIds: string[];
  payer?: Insurer;
}

/** What tests, the seed and the preview's controls can make the gateway and the payers do. */
export interface GatewayCommands {
  updateSettings(changes: Partial<GatewaySettings>): void;
  /** The payers leave these claims unanswered until another command. */
  holdClaims(selection: Pick<ClaimSelection, 'invoiceIds'>): void;
  acknowledgeClaims(selection: ClaimSelection): void;
  rejectClaims(selection: ClaimSelection & Rejection): void;
  /** Emits one transfer per payer for all the selected claims. */
  payClaims(selection: ClaimSelection & PaymentOptions): void;
  /** Emits a transfer whose items may name any number. */
  emitRemittance(fields: RemittanceFields): void;
  setRights(rights: { ssn: string } & Partial<Eligibility>): void;
}

export function createGatewayCommands(state: GatewayState): GatewayCommands {
  function takeOverClaims(invoiceIds: string[]): ReceivedClaim[] {
    return invoiceIds.map(invoiceId => {
      const claim = state.claims[state.keysByInvoiceId[invoiceId] ?? ''];
      if (claim === undefined) {
        throw new Error(`no submission has invoiceId ${invoiceId}`);
      }
      claim.isAutomatic = false;
      return claim;
    });
  }

  function emitVerdicts(
    { invoiceIds, payer }: ClaimSelection,
    rejection?: Rejection,
  ): void {
    for (const claim of takeOverClaims(invoiceIds)) {
      claim.submission.shares
        .filter(share => payer === undefined || share.payer === payer)
        .forEach(share => emitVerdict(state, claim, share.payer, rejection));
    }
  }

  return {
    updateSettings(changes) {
      state.settings = { ...state.settings, ...changes };
    },
    holdClaims: ({ invoiceIds }) => takeOverClaims(invoiceIds),
    acknowledgeClaims: selection => emitVerdicts(selection),
    rejectClaims: ({ rejectCode, rejectText, ...selection }) =>
      emitVerdicts(selection, { rejectCode, rejectText }),
    payClaims({ invoiceIds, payer, ...options }) {
      for (const insurer of payer ? [payer] : INSURERS) {
        payShares(state, takeOverClaims(invoiceIds), insurer, options);
      }
    },
    emitRemittance: fields => emitRemittance(state, fields),
    setRights({ ssn, ...rights }) {
      state.rightsBySsn[ssn] = rights;
    },
  };
}
